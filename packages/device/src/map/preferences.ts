import type { Layer } from '@stockbook/domain/map/pins';
import type { ShadeBy } from '@stockbook/domain/map/shading';
import type { Device } from '../device';
import type { FarmCopy } from '../store/farm-copy';
import { farmSetting, type Setting } from '../store/settings';

/** How this device last showed the farm's map. */
export interface MapPreferences {
  layer?: Layer;
  shadeBy?: ShadeBy;
}

const stored = (farmId: string): Setting<MapPreferences> => farmSetting(farmId, 'map');

export async function readMapPreferences(device: Device, farmId: string): Promise<MapPreferences> {
  return (await device.store.read((sql) => stored(farmId).read(sql))) ?? {};
}

/** Within a change, for when it adds something that only one layer shows. */
export async function preferLayer({ sql, farmId }: FarmCopy, layer: Layer): Promise<void> {
  await stored(farmId).write(sql, { ...(await stored(farmId).read(sql)), layer });
}

export function saveMapPreferences(
  device: Device,
  farmId: string,
  preferences: MapPreferences,
): Promise<void> {
  return device.store.write((sql) => stored(farmId).write(sql, preferences));
}
