import type { StockRecord } from '@stockbook/domain/model/record';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useLeaveGuard } from '@/ui/form';
import { type RecordValues, valuesOf } from './record-values';
import { type RecordForm, useRecordForm } from './use-record-form';

/** The form of a stored record. It asks before it is left with changes. */
export function useEditForm(record: StockRecord, linked?: Partial<RecordValues>): RecordForm {
  const values = { ...valuesOf(record, useFarm().setup, useFormat()), ...linked };
  const form = useRecordForm(record.kind, values, { edited: record, placeSettled: true });
  useLeaveGuard(form.fields.control);
  return form;
}
