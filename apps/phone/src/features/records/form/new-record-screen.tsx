import { type Draft, keepDraft, readDraft } from '@stockbook/device/records/draft';
import { recentRecords } from '@stockbook/device/records/recent-records';
import { addRecord, type SaveOptions } from '@stockbook/device/records/save-record';
import type { RecordInput, RecordKind, StockRecord } from '@stockbook/domain/model/record';
import { kindLabel, recordTitle } from '@stockbook/domain/records/describe';
import { KINDS } from '@stockbook/domain/records/kinds';
import { type ReactElement, useState } from 'react';
import { useDevice } from '@/services/device';
import { useFarm, useHeld } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { goBack, goHome } from '@/services/navigation';
import { Banner } from '@/ui/banner';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { RecordFields } from './record-fields';
import { BLANK_VALUES, type RecordValues } from './record-values';
import { SaveBar } from './save-bar';
import { type Given, startValues, valuesAfter } from './start-values';
import { useKeepDraft } from './use-draft';
import { useRecordForm } from './use-record-form';
import { useSave } from './use-save';

interface NewRecordProps {
  kind: RecordKind;
  given: Given;
}

/** One filling-in of the form, which makes at most one record. */
interface Sitting extends Draft<RecordValues> {
  resumed?: boolean;
}

interface FormProps {
  kind: RecordKind;
  sitting: Sitting;
  startAnother: (values?: RecordValues) => void;
}

function NewRecordForm({ kind, sitting, startAnother }: FormProps): ReactElement {
  const device = useDevice();
  const { farmId, setup } = useFarm();
  const form = useRecordForm(kind, sitting.values);
  useKeepDraft(form, sitting.recordId, sitting.openedFor);

  const write = async (input: RecordInput, options: SaveOptions): Promise<StockRecord> => {
    const saved = await addRecord(device, farmId, input, { ...options, id: sitting.recordId });
    toast(`Saved: ${recordTitle(saved, setup, device.format)}`);
    return saved;
  };
  // Someone who came from a paddock on the map, or a mob in Stock, is taken back there.
  const save = useSave(form, { write, onSaved: sitting.openedFor ? goBack : goHome });
  const saveAndAdd = useSave(form, {
    write,
    onSaved: (_, values) => startAnother(valuesAfter(values)),
  });
  const discard = (): Promise<void> =>
    keepDraft(device, farmId, kind, undefined).then(() => startAnother());

  return (
    <Screen
      padded
      title={kindLabel(kind, form.stockType)}
      subtitle={setup.farm.name}
      footer={<SaveBar form={form} onSave={save} onSaveAndAdd={saveAndAdd} />}
    >
      {sitting.resumed && (
        <Banner
          status="attention"
          icon="pencil-outline"
          message="You started this earlier. It is not saved yet."
          action={{ label: 'Start again', onPress: discard }}
        />
      )}
      <RecordFields form={form} />
    </Screen>
  );
}

function Sittings(
  props: NewRecordProps & { recent: StockRecord[]; draft?: Draft<RecordValues> },
): ReactElement {
  const { kind, given, recent, draft } = props;
  const device = useDevice();
  const sources = { setup: useFarm().setup, balances: useHeld('balances'), recent };
  const openedFor = [given.stockTypeId, given.locationId, given.toLocationId].join(' ').trim();
  const fresh = (values = startValues(kind, given, device.today(), sources)): Sitting => ({
    recordId: device.newId(),
    openedFor,
    values,
  });
  const [sitting, setSitting] = useState<Sitting>(() => {
    // A draft about one mob is not offered to someone who has just pointed at another.
    if (!draft || (openedFor && openedFor !== draft.openedFor)) return fresh();
    return { ...draft, openedFor, values: { ...BLANK_VALUES, ...draft.values }, resumed: true };
  });
  return (
    <NewRecordForm
      key={sitting.recordId}
      kind={kind}
      sitting={sitting}
      startAnother={(values) => setSitting(fresh(values))}
    />
  );
}

export function NewRecordScreen({ kind, given }: NewRecordProps): ReactElement {
  const start = useFarmQuery(['new-record', kind], async (device, farmId) => ({
    draft: await readDraft<RecordValues>(device, farmId, kind),
    recent: await recentRecords(device, farmId),
  }));
  if (start.data) return <Sittings kind={kind} given={given} {...start.data} />;
  return (
    <Screen title={KINDS[kind].label}>
      <Loaded query={start}>{() => null}</Loaded>
    </Screen>
  );
}
