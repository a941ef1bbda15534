import type { Device } from '@stockbook/device/device';
import type { FarmSummary } from '@stockbook/device/store/farm-summary';
import type { HeldList, HeldRows } from '@stockbook/device/store/working-set';
import type { Setup } from '@stockbook/domain/model/setup';
import { createContext, useMemo } from 'react';
import { useDevice, useFarms, useWorkingSet } from './device';
import { useProvided } from './provided';

export interface OpenFarm {
  farmId: string;
  setup: Setup;
}

type SwitchFarm = (farmId: string) => Promise<void>;

export const FarmContext = createContext<OpenFarm | undefined>(undefined);
export const SwitchFarmContext = createContext<SwitchFarm | undefined>(undefined);

/** The open farm, with the device that holds it and the way its figures are written. */
export function useFarm(): OpenFarm & { device: Device; format: Device['format'] } {
  const farm = useProvided(FarmContext, 'an open farm');
  const device = useDevice();
  return useMemo(() => ({ ...farm, device, format: device.format }), [farm, device]);
}

export function useFarmSummary(): FarmSummary {
  const { farmId } = useFarm();
  const summary = useFarms().find(({ farm }) => farm.id === farmId);
  if (!summary) throw new Error('The open farm has no summary.');
  return summary;
}

/** Makes another farm the open one, now and at the next start. It does not navigate. */
export function useSwitchFarm(): SwitchFarm {
  return useProvided(SwitchFarmContext, 'a signed-in account');
}

/** One of the open farm's small tables, deleted rows included, or its current balances. */
export function useHeld<List extends HeldList>(list: List): readonly HeldRows[List][] {
  const { farmId } = useFarm();
  return useWorkingSet((workingSet) => workingSet.list(farmId, list));
}
