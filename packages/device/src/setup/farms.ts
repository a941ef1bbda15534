import type { Farm } from '@stockbook/domain/model/farm';
import type { Fields } from '@stockbook/domain/model/row';
import type { StockType } from '@stockbook/domain/model/stock-type';
import { FARM_UNITS, type FarmUnit, FIELDS_IN } from '@stockbook/domain/setup/farm-units';
import { withLikelyTraits } from '@stockbook/domain/species/propose';
import { schemeOf } from '@stockbook/domain/species/stock-units';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm, startFarm } from '../farm-change';
import { type FarmCopy, findLiveCopy, removeCopy } from '../store/farm-copy';
import { requireRow } from '../store/rows';
import { removeFarmSettings } from '../store/settings';
import { hasRecordWith } from './usage';

export function createFarm(
  device: Device,
  fields: Fields<Farm>,
  starters: readonly Pick<StockType, 'name' | 'species'>[] = [],
): Promise<Farm> {
  return startFarm(device, async (change) => {
    const farm = await change.add('farms', { ...fields, name: fields.name.trim() }, change.farmId);
    const named = starters.map((starter) =>
      change.version('stockTypes', undefined, { ...starter, category: 'livestock' }),
    );
    for (const stockType of withLikelyTraits(named, schemeOf(farm))) {
      await change.add('stockTypes', stockType, stockType.id);
    }
    return farm;
  });
}

const FIXED_ONCE_USED: Record<FarmUnit, string> = {
  currency: 'The currency is fixed, since records have prices in it.',
  weightUnit: 'The weight unit is fixed, since records have weights in it.',
};

export async function checkFarmUnits(farm: FarmCopy, before: Farm, after: Farm): Promise<void> {
  for (const unit of FARM_UNITS) {
    const changed = after[unit] !== before[unit];
    if (changed && (await hasRecordWith(farm, FIELDS_IN[unit])))
      refuse(unit, FIXED_ONCE_USED[unit]);
  }
}

export function editFarm(
  device: Device,
  farmId: string,
  patch: Partial<Fields<Farm>>,
  opened?: Farm,
): Promise<Farm> {
  return changeFarm(device, farmId, async (change) => {
    const before = await requireRow(change, 'farms', farmId);
    const name = (patch.name ?? before.name).trim();
    const after = await change.edit('farms', farmId, { ...patch, name }, opened);
    await checkFarmUnits(change, before, after);
    return after;
  });
}

/** Takes the farm off this device alone, with whatever has not been backed up. */
export async function removeFarm(device: Device, farmId: string): Promise<void> {
  await device.store.write(
    async (sql) => {
      const farm = await findLiveCopy(sql, farmId);
      if (farm) await removeCopy(farm);
      await removeFarmSettings(sql, farmId);
      await sql.run('DELETE FROM media WHERE farm_id = ?', [farmId]);
    },
    () => {
      device.workingSet.forget(farmId);
    },
  );
  await device.mediaFiles.removeFarm(farmId);
}
