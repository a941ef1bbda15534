import type { FencedLocation } from '@stockbook/domain/model/location';
import { nameKey } from '@stockbook/domain/model/setup';
import { refuse } from '@stockbook/domain/values/refusal';
import { mapInSteps } from '@stockbook/domain/values/steps';
import type { Device } from '../device';
import { changeFarm } from '../farm-change';
import { preferLayer } from './preferences';

/** Gives locations their boundaries, and creates those without an id: all of them, or none. */
export function saveBoundaries(
  device: Device,
  farmId: string,
  fenced: readonly FencedLocation[],
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const setup = await change.setup();
    const names = new Set(setup.locations.map(({ name }) => nameKey(name)));
    const changes = await mapInSteps(fenced, ({ id, name, boundary, areaSquareMetres }) => {
      const before = setup.location(id);
      if (id && (!before || before.deletedAt))
        refuse('', `${name} has been deleted. Choose the file again.`);
      if (!id && names.has(nameKey(name)))
        refuse('', `There is already a location called ${name}.`);
      names.add(nameKey(name));
      const fields = { name: before?.name ?? name.trim(), boundary, areaSquareMetres };
      return { before, after: change.version('locations', before, fields) };
    });
    await change.write('locations', changes);
    await preferLayer(change, 'provider');
  });
}
