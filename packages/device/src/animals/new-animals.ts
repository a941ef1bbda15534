import type { Herd } from '@stockbook/domain/animals/herd';
import { idOfEid } from '@stockbook/domain/animals/tags';
import {
  type Animal,
  type AnimalFields,
  MOST_ANIMALS,
  TOO_MANY_ANIMALS,
} from '@stockbook/domain/model/animal';
import { idsOf } from '@stockbook/domain/model/row';
import { merged } from '@stockbook/domain/values/merged';
import { refuse } from '@stockbook/domain/values/refusal';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import { saysTheSame } from '@stockbook/protocol/sync/conflict';
import type { Device } from '../device';
import type { FarmChange } from '../farm-change';
import { readRows } from '../store/rows';

/**
 * An animal that is only an EID is the same version on every device, and whatever says more is made
 * from that version. So scanning a tag never conflicts with, or undoes, what another phone knows.
 */
const FIRST_STAMP = { updatedAt: 0, updatedBy: '0' };

export function unsaved(fields: AnimalFields & Pick<Animal, 'id'>): Animal {
  return withoutUndefined(merged(fields, FIRST_STAMP));
}

/** Not yet saved. Its EID's own id is taken if that number was once entered for another animal. */
export function newAnimal(device: Device, herd: Herd, fields: AnimalFields): Animal {
  const ownId = fields.eid && idOfEid(fields.eid);
  const id = ownId && !herd.get(ownId) ? ownId : device.newId();
  return unsaved({ ...fields, id });
}

export function refuseTooMany(herd: Herd, adding: number): void {
  if (adding > 0 && herd.all.length + adding > MOST_ANIMALS) refuse('', TOO_MANY_ANIMALS);
}

/** Saves what `newAnimal` gave, over any deleted entry for the same EID. */
export async function writeNewAnimals(
  change: FarmChange,
  herd: Herd,
  animals: readonly Animal[],
): Promise<Animal[]> {
  refuseTooMany(herd, animals.length);
  const ids = idsOf(animals);
  const deleted = new Map((await readRows(change, 'animals', ids)).map((row) => [row.id, row]));
  const edits = animals.map((animal) => {
    const { id, eid } = animal;
    const [before, bare] = [deleted.get(id), { id, eid, ...FIRST_STAMP }];
    if (!before && saysTheSame(animal, bare)) return { after: bare };
    const patch = merged(animal, { deletedAt: undefined, mergedIntoId: undefined });
    return {
      before,
      after: change.version('animals', before ?? (eid ? bare : undefined), patch, id),
    };
  });
  await change.write('animals', edits);
  return edits.map(({ after }) => after);
}
