import { type Draft, keepDraft, readDraft } from '@stockbook/device/records/draft';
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
  draft?: Draft<RecordValues>;
}

interface Start extends Draft<RecordValues> {
  /** The draft that was waiting when the screen opened: this one, or one about other stock. */
  earlier?: Draft<RecordValues>;
  followsSave?: true;
}

/** Decides what the form starts from: a draft, the defaults, or the record just saved. */
function FormStarter({ kind, given, recent, draft }: NewRecordProps & Stored): ReactElement {
  const device = useDevice();
  const { farmId, setup } = useFarm();
  const sources = { setup, balances: useHeld('balances'), recent };
  const openedFor = [given.stockTypeId, given.locationId, given.toLocationId].join(' ').trim();
  const fresh = (values = startValues(kind, given, device.today(), sources)): Start => ({
    recordId: device.newId(),
    openedFor,
    values,
  });
  const resumed = (earlier: Draft<RecordValues>): Start => ({
    recordId: earlier.recordId,
    openedFor,
    values: resumedValues(earlier.values, setup),
    earlier,
  });
  const [start, setStart] = useState<Start>(() =>
    draft && ['', draft.openedFor].includes(openedFor)
      ? resumed(draft)
      : { ...fresh(), earlier: draft },
  );

  const { earlier } = start;
  const discard = (): Promise<void> =>
    keepDraft(device, farmId, kind, undefined).then(() => setStart(fresh()));
  const notice = earlier && (
    <Banner
      status="attention"
      icon="pencil-outline"
      {...(earlier.recordId === start.recordId
        ? {
            message: `A draft for ${device.format.day(earlier.values.date)}, not saved yet.`,
            action: { label: 'Start again', onPress: discard },
          }
        : {
            message: 'Typing here replaces a draft that you have not saved.',
            action: { label: 'Open the draft', onPress: () => setStart(resumed(earlier)) },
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
    draft: await readDraft<RecordValues>(device, farmId, kind),
    recent: await recentRecords(device, farmId),
  }));
  if (start.data) return <FormStarter kind={kind} given={given} {...start.data} />;
  return (
    <Screen title={KINDS[kind].label}>
      <Loaded query={start}>{() => null}</Loaded>
    </Screen>
  );
}
