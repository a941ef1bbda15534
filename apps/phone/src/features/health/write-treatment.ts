import type { Device } from '@stockbook/device/device';
import { findRecord } from '@stockbook/device/records/recent-records';
import { saveTreatment, type TreatmentOptions } from '@stockbook/device/records/treatments';
import type { StockRecord } from '@stockbook/domain/model/record';
import { MILLI } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { readTyped, typedFigure } from '@stockbook/domain/values/typed-number';
import type { OwnWrite } from '@/features/records/form/record-values';
import { toastError } from '@/ui/toast';
import { askPermissionOnce } from '../alarms/alarm-state';
import type { RecordValues } from '../records/form/record-values';

/** The parts of a treatment's form that are kept in other rows: its alarm, and the product's use. */
export async function readLinkedValues(
  device: Device,
  farmId: string,
  { id, productUseId = '' }: StockRecord,
): Promise<Partial<RecordValues>> {
  const alarm = device.workingSet
    .list(farmId, 'alarms')
    .some((each) => each.id === id && !each.deletedAt);
  const use = await findRecord(device, farmId, productUseId);
  if (!use || use.deletedAt) return { alarm };
  const { stockTypeId, locationId, quantityMilli } = use;
  const shedQuantity = typedFigure(quantityMilli, MILLI, device.format);
  return { alarm, shedStock: { stockTypeId, locationId }, shedQuantity };
}

export const writeTreatment: OwnWrite<TreatmentOptions> = async (
  device,
  farmId,
  input,
  values,
  options,
) => {
  const { alarm, shedStock, shedQuantity } = values;
  const quantityMilli = readTyped(shedQuantity, MILLI, device.format) ?? 0;
  if (shedStock && !quantityMilli) refuse('shedQuantity', 'Enter how much was used.');
  const productUse = shedStock && { ...shedStock, quantityMilli };
  const saved = await saveTreatment(device, farmId, input, { ...options, alarm, productUse });
  if (alarm) askPermissionOnce(device).catch(toastError);
  return saved;
};
