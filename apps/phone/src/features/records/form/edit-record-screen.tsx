import { editRecord } from '@stockbook/device/records/save-record';
import type { StockRecord } from '@stockbook/domain/model/record';
import { kindLabel } from '@stockbook/domain/records/describe';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { goBack } from '@/services/navigation';
import { useLeaveGuard } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { WaitingScreen } from '@/ui/waiting-screen';
import { readLinkedValues, writeTreatment } from '../../health/write-treatment';
import { LockNotice } from '../detail/lock';
import { RecordFields } from './record-fields';
import { type RecordValues, valuesOf } from './record-values';
import { SaveBar } from './save-bar';
import { useRecordForm } from './use-record-form';
import { useSave } from './use-save';

function EditForm({
  record,
  linked,
}: {
  record: StockRecord;
  linked?: Partial<RecordValues>;
}): ReactElement {
  const { farmId, setup, device, format } = useFarm();
  const values = { ...valuesOf(record, setup, format), ...linked };
  const form = useRecordForm(record.kind, values, { edited: record, placeSettled: true });
  useLeaveGuard(form.fields.control);
  const save = useSave(form, {
    write: (input, options) =>
      record.kind === 'treatment'
        ? writeTreatment(device, farmId, input, form.fields.getValues(), options)
        : editRecord(device, farmId, record.id, input, options),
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

function EditTreatment({ record }: { record: StockRecord }): ReactElement {
  const linked = useFarmQuery(['treatment', record.id], (device, farmId) =>
    readLinkedValues(device, farmId, record),
  );
  if (linked.data) return <EditForm record={record} linked={linked.data} />;
  return <WaitingScreen title="Edit treatment" query={linked} />;
}

export function EditRecordScreen({ record }: { record: StockRecord }): ReactElement {
  return record.kind === 'treatment' ? (
    <EditTreatment record={record} />
  ) : (
    <EditForm record={record} />
  );
}
