import type { Unfinished } from '@stockbook/device/records/unfinished';
import { addRecord, type SaveOptions } from '@stockbook/device/records/save-record';
import type { RecordInput, RecordKind, StockRecord } from '@stockbook/domain/model/record';
import { kindLabel, recordTitle } from '@stockbook/domain/records/describe';
import type { ReactElement, ReactNode } from 'react';
import { useFarm } from '@/services/farm';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { writeMating, writeWeaning } from '../../breeding/write-breeding';
import { writeSale } from '../../dockets/write-sale';
import { writeTreatment } from '../../health/write-treatment';
import { AlreadyRecorded } from './already-recorded';
import { RecordFields } from './record-fields';
import type { OwnWrite, RecordValues } from './record-values';
import { SaveBar } from './save-bar';
import { hasTyping, isAnother, useKeepUnfinished } from './use-unfinished';
import { useRecordForm } from './use-record-form';
import { useSave } from './use-save';

/** The kinds whose forms can make more than their one record. */
const OWN_WRITES: Partial<Record<RecordKind, OwnWrite>> = {
  sale: writeSale,
  treatment: writeTreatment,
  mating: writeMating,
  weaning: writeWeaning,
};

interface NewRecordFormProps {
  kind: RecordKind;
  start: Unfinished<RecordValues>;
  notice: ReactNode;
  /** It was opened by "Save and add another". */
  followsSave?: boolean;
  leave: () => void;
  onAddAnother: (saved: RecordValues) => void;
}

/** One filling-in of the form, which makes at most one record. */
export function NewRecordForm({
  kind,
  start,
  notice,
  followsSave,
  leave,
  onAddAnother,
}: NewRecordFormProps): ReactElement {
  const { farmId, setup, device } = useFarm();
  const form = useRecordForm(kind, start.values, { placeSettled: start.openedFor !== '' });
  const carried = followsSave ? start.values : undefined;
  useKeepUnfinished(kind, form.fields, start, (values) => hasTyping(values, carried));

  const write = async (input: RecordInput, options: SaveOptions): Promise<StockRecord> => {
    const withId = { ...options, id: start.recordId };
    const writeOwn = OWN_WRITES[kind];
    const saved = await (writeOwn
      ? writeOwn(device, farmId, input, form.fields.getValues(), withId)
      : addRecord(device, farmId, input, withId));
    toast(`Saved: ${recordTitle(saved, setup, device.format)}`);
    return saved;
  };
  const save = useSave(form, { write, onSaved: leave });
  const saveAndAdd = useSave(form, { write, onSaved: onAddAnother });
  // "Not saved" here would be taken to mean the last record, which would then be entered twice.
  const nothingMore = (): boolean =>
    carried !== undefined && !isAnother(form.fields.getValues(), carried);

  return (
    <Screen
      padded
      title={kindLabel(kind, form.stockType)}
      subtitle={setup.farm.name}
      footer={
        <>
          {!followsSave && <AlreadyRecorded form={form} ownId={start.recordId} />}
          <SaveBar
            form={form}
            onSave={async () => (nothingMore() ? leave() : save())}
            onSaveAndAdd={async () =>
              nothingMore() ? form.fields.setFocus('quantity') : saveAndAdd()
            }
          />
        </>
      }
    >
      {notice}
      <RecordFields form={form} />
    </Screen>
  );
}
