import type { Scheme } from '@stockbook/domain/model/farm';
import type { Traits } from '@stockbook/domain/species/propose';
import type { Device } from '../device';
import { changeFarm } from '../farm-change';
import { farmSetting, type Setting } from '../store/settings';

/** The scheme and its factors change together. Only what differs is written. */
export function saveTraits(
  device: Device,
  farmId: string,
  scheme: Scheme,
  types: readonly (Traits & { id: string })[],
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const setup = await change.setup();
    if (setup.farm.scheme !== scheme) await change.edit('farms', farmId, { scheme });
    for (const { id, species, stockUnitsMilli, bornAsId, growsIntoId } of types) {
      const traits = { species, stockUnitsMilli, bornAsId, growsIntoId };
      const differs = Object.entries(traits).some(
        ([field, value]) => Reflect.get(setup.stockType(id) ?? {}, field) !== value,
      );
      if (differs) await change.edit('stockTypes', id, traits);
    }
  });
}

/** Set once the user has put the offer of species away on this device. */
export function speciesOfferDeclined(farmId: string): Setting<true> {
  return farmSetting(farmId, 'speciesOfferDeclined');
}
