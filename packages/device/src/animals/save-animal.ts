import type { AnimalNow, Herd } from '@stockbook/domain/animals/herd';
import { checkedFields, formerTags } from '@stockbook/domain/animals/identity';
import { TagIndex } from '@stockbook/domain/animals/tag-index';
import type { Tags } from '@stockbook/domain/animals/tags';
import type { Animal, AnimalFields } from '@stockbook/domain/model/animal';
import { refuse } from '@stockbook/domain/values/refusal';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import type { Device } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import { noteBirthDates, readListedIds } from './listings';
import { newAnimal, writeNewAnimals } from './new-animals';
import { herdOf, noteAdded, readHerd } from './read-herd';

export function requireAnimal(herd: Herd, id: string): AnimalNow {
  return herd.get(id) ?? refuse('', 'That animal is no longer in the book.');
}

export function changeHerd<Result>(
  device: Device,
  farmId: string,
  work: (change: FarmChange, herd: Herd) => Promise<Result>,
): Promise<Result> {
  return changeFarm(device, farmId, async (change) => work(change, await herdOf(device, change)));
}

export function addAnimal(device: Device, farmId: string, typed: AnimalFields): Promise<Animal> {
  return changeHerd(device, farmId, async (change, herd) => {
    const animal = newAnimal(device, herd, checkedFields(typed, undefined, herd, device.today()));
    return (await writeNewAnimals(change, herd, [animal]))[0] as Animal;
  });
}

/** A tag that is corrected here is forgotten. `opened` is the version that the form was filled from. */
export function editAnimal(
  device: Device,
  farmId: string,
  id: string,
  patch: AnimalFields,
  opened?: Animal,
): Promise<Animal> {
  return changeHerd(device, farmId, async (change, herd) => {
    const before = requireAnimal(herd, id).animal;
    const fields = checkedFields(patch, before, herd, device.today());
    const after = await change.edit('animals', id, fields, opened);
    await noteBirthDates(change, [{ before, after }]);
    return after;
  });
}

/** The tag that it replaces stays findable. */
export function replaceTag(
  device: Device,
  farmId: string,
  id: string,
  tags: Tags,
): Promise<Animal> {
  return changeHerd(device, farmId, (change, herd) => {
    const before = requireAnimal(herd, id).animal;
    const worn = checkedFields(withoutUndefined(tags), before, herd, device.today());
    return change.edit('animals', id, { ...worn, ...formerTags([before], worn) });
  });
}

export function deleteAnimal(device: Device, farmId: string, id: string): Promise<void> {
  return changeHerd(device, farmId, async (change, herd) => {
    if ((await readListedIds(change, id)).has(id))
      refuse('', 'This animal is on a record. Take it off its records first, or merge it.');
    if (herd.all.some(({ animal }) => animal.damId === id || animal.sireId === id))
      refuse('', 'This animal has offspring in the book, so it cannot be deleted.');
    await change.remove('animals', id);
  });
}

export interface Found {
  animal?: Animal;
  /** Several wear that VID, so the user must say which. */
  among?: AnimalNow[];
}

function foundAmong(among: AnimalNow[]): Found {
  return among.length > 1 ? { among } : { animal: among[0]?.animal };
}

/** An unknown tag becomes a new animal. */
export async function animalsForTags(
  device: Device,
  farmId: string,
  read: readonly (AnimalFields & { weightMilli?: number })[],
): Promise<Found[]> {
  const known = await readHerd(device, farmId);
  const matches = read.map((tags) => known.match(tags));
  if (matches.every(({ length }) => length > 0)) return matches.map(foundAmong);

  const { found, herd, added } = await changeHerd(device, farmId, async (change, herd) => {
    const made = new TagIndex<{ animal: Animal }>([]);
    const animals: Animal[] = [];
    const make = (fields: AnimalFields): Found => {
      const animal = newAnimal(device, herd, fields);
      animals.push(animal);
      made.add({ animal });
      return { animal };
    };
    const found = read.map((tags) => {
      const among = herd.match(tags);
      const fields = { ...tags, weightMilli: undefined };
      return among.length > 0
        ? foundAmong(among)
        : (made.match(tags, () => true)[0] ?? make(fields));
    });
    return { found, herd, added: await writeNewAnimals(change, herd, animals) };
  });
  noteAdded(device, herd, added);
  const saved = new Map(added.map((animal) => [animal.id, { animal }]));
  return found.map((each) => saved.get(each.animal?.id ?? '') ?? each);
}
