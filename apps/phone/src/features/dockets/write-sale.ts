import { addSale } from '@stockbook/device/dockets/add-sale';
import { MILLI } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { readTyped } from '@stockbook/domain/values/typed-number';
import type { OwnWrite } from '@/features/records/form/record-values';

export const writeSale: OwnWrite = (device, farmId, input, values, options) => {
  const { openingQuantity, buyerFarmId, buyerLocationId } = values;
  const openingMilli = openingQuantity.trim()
    ? (readTyped(openingQuantity, MILLI, device.format) ??
      refuse('openingQuantity', 'That cannot be read as a number.'))
    : undefined;
  const isHere = device.workingSet.farms().some(({ farm }) => farm.id === buyerFarmId);
  const buyer = isHere
    ? { farmId: buyerFarmId, locationId: buyerLocationId || undefined }
    : undefined;
  return addSale(device, farmId, input, { ...options, openingMilli, buyer });
};
