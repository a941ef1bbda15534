import type { Device } from '@stockbook/device/device';
import type { FarmSummary } from '@stockbook/device/store/farm-summary';
import type { WorkingSet } from '@stockbook/device/store/working-set';
import type { Format } from '@stockbook/domain/values/format';
import { createContext, useSyncExternalStore } from 'react';
import { useProvided } from './provided';

export const DeviceContext = createContext<Device | undefined>(undefined);

/** The signed-in account's data on this phone. */
export function useDevice(): Device {
  return useProvided(DeviceContext, 'a signed-in account');
}

export function useFormat(): Format {
  return useDevice().format;
}

/** `read` must give the same value until the data changes, as the working set's getters do. */
export function useWorkingSet<Value>(read: (workingSet: WorkingSet) => Value): Value {
  const { workingSet } = useDevice();
  return useSyncExternalStore(workingSet.subscribe, () => read(workingSet));
}

/** Every farm on this phone, in name order. */
export function useFarms(): readonly FarmSummary[] {
  return useWorkingSet((workingSet) => workingSet.farms());
}
