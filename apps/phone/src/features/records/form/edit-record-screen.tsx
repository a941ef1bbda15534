import { editRecord } from '@stockbook/device/records/save-record';
import type { StockRecord } from '@stockbook/domain/model/record';
import { kindLabel } from '@stockbook/domain/records/describe';
import type { ReactElement } from 'react';
import { useDevice } from '@/services/device';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { LockNotice } from '../detail/lock';
import { RecordFields } from './record-fields';
import { SaveBar } from './save-bar';
import { useEditForm } from './use-edit-form';
import { useSave } from './use-save';

export function EditRecordScreen({ record }: { record: StockRecord }): ReactElement {
  const device = useDevice();
  const { farmId } = useFarm();
  const form = useEditForm(record);
  const save = useSave(form, {
    write: (input, options) => editRecord(device, farmId, record.id, input, options),
    onSaved: () => {
      toast('Saved');
      goBack();
    },
  });
  const locked = record.reconciledAt !== undefined;
  return (
    <Screen
      padded
      title={`Edit ${kindLabel(record.kind, form.stockType).toLowerCase()}`}
      footer={!locked && <SaveBar form={form} onSave={save} />}
    >
      {locked ? <LockNotice record={record} /> : <RecordFields form={form} />}
    </Screen>
  );
}
