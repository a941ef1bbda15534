import type { Device } from '@stockbook/device/device';
import { addSale, type SaleOptions } from '@stockbook/device/dockets/add-sale';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import { MILLI } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { readTyped } from '@stockbook/domain/values/typed-number';
import type { RecordValues } from '../records/form/record-values';

export function writeSale(
  device: Device,
  farmId: string,
  input: RecordInput,
  { openingQuantity, buyerFarmId, buyerLocationId }: RecordValues,
  options: SaleOptions,
): Promise<StockRecord> {
  const openingMilli = openingQuantity.trim()
    ? (readTyped(openingQuantity, MILLI, device.format) ??
      refuse('openingQuantity', 'That cannot be read as a number.'))
    : undefined;
  const isHere = device.workingSet.farms().some(({ farm }) => farm.id === buyerFarmId);
  const buyer = isHere
    ? { farmId: buyerFarmId, locationId: buyerLocationId || undefined }
    : undefined;
  return addSale(device, farmId, input, { ...options, openingMilli, buyer });
}
