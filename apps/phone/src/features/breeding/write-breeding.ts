import { addMating, addWeaning } from '@stockbook/device/breeding/breeding';
import type { Device } from '@stockbook/device/device';
import type { SaveOptions } from '@stockbook/device/records/save-record';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import { toastError } from '@/ui/toast';
import { askPermissionOnce } from '../alarms/alarm-state';
import { locationIdOf } from '../records/form/read-values';
import type { RecordValues } from '../records/form/record-values';

export async function writeMating(
  device: Device,
  farmId: string,
  input: RecordInput,
  { alarm }: RecordValues,
  options: SaveOptions,
): Promise<StockRecord> {
  const saved = await addMating(device, farmId, input, { ...options, alarm });
  if (alarm) askPermissionOnce(device).catch(toastError);
  return saved;
}

export function writeWeaning(
  device: Device,
  farmId: string,
  input: RecordInput,
  values: RecordValues,
  options: SaveOptions,
): Promise<StockRecord> {
  const to = {
    stockTypeId: values.toStockTypeId || input.stockTypeId,
    locationId: locationIdOf(values.toLocationId || values.locationId),
  };
  return addWeaning(device, farmId, input, { ...options, to });
}
