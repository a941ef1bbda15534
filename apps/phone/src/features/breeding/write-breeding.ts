import { addMating, addWeaning } from '@stockbook/device/breeding/breeding';
import type { OwnWrite } from '@/features/records/form/record-values';
import { toastError } from '@/ui/toast';
import { askPermissionOnce } from '../alarms/alarm-state';
import { locationIdOf } from '../records/form/read-values';

export const writeMating: OwnWrite = async (device, farmId, input, { alarm }, options) => {
  const saved = await addMating(device, farmId, input, { ...options, alarm });
  if (alarm) askPermissionOnce(device).catch(toastError);
  return saved;
};

export const writeWeaning: OwnWrite = (device, farmId, input, values, options) => {
  const to = {
    stockTypeId: values.toStockTypeId || input.stockTypeId,
    locationId: locationIdOf(values.toLocationId || values.locationId),
  };
  return addWeaning(device, farmId, input, { ...options, to });
};
