import {
  type Unfinished,
  keepUnfinished,
  readUnfinished,
} from '@stockbook/device/records/unfinished';
import { recentRecords } from '@stockbook/device/records/recent-records';
import type { RecordKind, StockRecord } from '@stockbook/domain/model/record';
import { KINDS } from '@stockbook/domain/records/kinds';
import { type ReactElement, useState } from 'react';
import { useDevice } from '@/services/device';
import { useFarm, useHeld } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Banner } from '@/ui/banner';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { NewRecordForm } from './new-record-form';
import type { RecordValues } from './record-values';
import { type Given, resumedValues, startValues, valuesAfter } from './start-values';

interface NewRecordProps {
  kind: RecordKind;
  given: Given;
}

interface Stored {
  recent: StockRecord[];
  unfinished?: Unfinished<RecordValues>;
}

interface Start extends Unfinished<RecordValues> {
  /** The form that was waiting when the screen opened: this one, or one about other stock. */
  earlier?: Unfinished<RecordValues>;
  followsSave?: true;
}

/** Decides what the form starts from: an unfinished one, the defaults, or the record just saved. */
function FormStarter({ kind, given, recent, unfinished }: NewRecordProps & Stored): ReactElement {
  const device = useDevice();
  const { farmId, setup } = useFarm();
  const sources = { setup, balances: useHeld('balances'), recent };
  const openedFor = [given.stockTypeId, given.locationId, given.toLocationId].join(' ').trim();
  const fresh = (values = startValues(kind, given, device.today(), sources)): Start => ({
    recordId: device.newId(),
    openedFor,
    values,
  });
  const resumed = (earlier: Unfinished<RecordValues>): Start => ({
    recordId: earlier.recordId,
    openedFor,
    values: resumedValues(earlier.values, setup),
    earlier,
  });
  const [start, setStart] = useState<Start>(() =>
    unfinished && ['', unfinished.openedFor].includes(openedFor)
      ? resumed(unfinished)
      : { ...fresh(), earlier: unfinished },
  );

  const { earlier } = start;
  const discard = (): Promise<void> =>
    keepUnfinished(device, farmId, kind, undefined).then(() => setStart(fresh()));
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
  return (
    <NewRecordForm
      key={start.recordId}
      {...{ kind, start, notice }}
      followsSave={start.followsSave}
      onAddAnother={(saved) => setStart({ ...fresh(valuesAfter(saved)), followsSave: true })}
    />
  );
}

export function NewRecordScreen({ kind, given }: NewRecordProps): ReactElement {
  const start = useFarmQuery(['new-record', kind], async (device, farmId) => ({
    unfinished: await readUnfinished<RecordValues>(device, farmId, kind),
    recent: await recentRecords(device, farmId),
  }));
  if (start.data) return <FormStarter kind={kind} given={given} {...start.data} />;
  return (
    <Screen title={KINDS[kind].label}>
      <Loaded query={start}>{() => null}</Loaded>
    </Screen>
  );
}
