import { recentRecords } from '@stockbook/device/records/recent-records';
import {
  keepUnfinished,
  readUnfinished,
  type Unfinished,
} from '@stockbook/device/records/unfinished';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Day } from '@stockbook/domain/values/day';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Banner } from '@/ui/banner';
import { WaitingScreen } from '@/ui/waiting-screen';
import type { Given } from './start-values';

/** What a new form needs from the store before it can be drawn. */
export interface Stored<Values> {
  recent: StockRecord[];
  unfinished?: Unfinished<Values>;
}

interface WithStoredProps<Values> {
  form: string;
  title: string;
  children: (stored: Stored<Values>) => ReactElement;
}

export function WithStored<Values>({
  form,
  title,
  children,
}: WithStoredProps<Values>): ReactElement {
  const stored = useFarmQuery(['new-record', form], async (device, farmId) => ({
    unfinished: await readUnfinished<Values>(device, farmId, form),
    recent: await recentRecords(device, farmId),
  }));
  if (stored.data) return children(stored.data);
  return <WaitingScreen title={title} query={stored} />;
}

interface Start<Values> extends Unfinished<Values> {
  /** The form that was waiting when the screen opened: this one, or one about other stock. */
  earlier?: Unfinished<Values>;
  followsSave?: true;
}

interface Sources<Values> {
  given: Given;
  unfinished: Unfinished<Values> | undefined;
  fresh: () => Values;
  resume?: (values: Values) => Values;
}

/** Decides what a form starts from: an unfinished one, the defaults, or the record just saved. */
export function useStart<Values extends { date: Day }>(
  form: string,
  { given, unfinished, fresh, resume = (values) => values }: Sources<Values>,
): { start: Start<Values>; notice: ReactNode; startNext: (values: Values) => void } {
  const { farmId, device } = useFarm();
  const { stockTypeId, locationId, toLocationId, mob, startedFromId, animals } = given;
  const openedFor = [stockTypeId, locationId, toLocationId, mob, startedFromId, animals]
    .join(' ')
    .trim();
  const begun = (values: Values): Start<Values> => ({
    recordId: device.newId(),
    openedFor,
    values,
  });
  const resumed = (earlier: Unfinished<Values>): Start<Values> => ({
    recordId: earlier.recordId,
    openedFor,
    values: resume(earlier.values),
    earlier,
  });
  const [start, setStart] = useState<Start<Values>>(() =>
    unfinished && ['', unfinished.openedFor].includes(openedFor)
      ? resumed(unfinished)
      : { ...begun(fresh()), earlier: unfinished },
  );

  const { earlier } = start;
  const discard = (): Promise<void> =>
    keepUnfinished(device, farmId, form, undefined).then(() => setStart(begun(fresh())));
  const notice = earlier && (
    <Banner
      status="attention"
      icon="pencil-outline"
      {...(earlier.recordId === start.recordId
        ? {
            message: `Begun for ${device.format.day(earlier.values.date)}, and not saved yet.`,
            action: { label: 'Start again', onPress: discard },
          }
        : {
            message: 'Typing here replaces one that you have not finished.',
            action: { label: 'Open that one', onPress: () => setStart(resumed(earlier)) },
          })}
    />
  );
  return {
    start,
    notice,
    startNext: (values) => setStart({ ...begun(values), followsSave: true }),
  };
}
