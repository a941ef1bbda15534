import { Herd } from '@stockbook/domain/animals/herd';
import { AnimalBook, type PlannedAnimal } from '@stockbook/domain/import/animal-book';
import type { Answers } from '@stockbook/domain/import/file-question';
import type { ImportedRow } from '@stockbook/domain/import/imported-row';
import { idsOf } from '@stockbook/domain/model/row';
import type { OnProgress } from '@stockbook/domain/values/steps';
import { noteBirthDates, readListedIds } from '../animals/listings';
import { refuseTooMany, unsaved, writeNewAnimals } from '../animals/new-animals';
import { readHerd } from '../animals/read-herd';
import { type Device, farmSetup } from '../device';
import type { FarmChange } from '../farm-change';
import { readTable } from '../store/rows';
import { derivedId } from './derived-id';

export async function readAnimalBook(
  device: Device,
  farmId: string,
  rows: readonly ImportedRow[],
  { answers, stockTypeIdOf }: { answers: Answers; stockTypeIdOf: (name: string) => string },
): Promise<AnimalBook> {
  const herd = rows.some(({ animals }) => animals)
    ? await readHerd(device, farmId)
    : Herd.of([], []);
  const setup = await farmSetup(device, farmId);
  const book = new AnimalBook(herd, {
    answers,
    stockTypeIdOf,
    idFor: (key) => derivedId(farmId, key),
    describe(id) {
      const { stockTypeId, locationId } = herd.get(id) ?? {};
      return (
        stockTypeId && `${setup.stockTypeName(stockTypeId)} at ${setup.locationName(locationId)}`
      );
    },
  });
  await book.read(rows);
  return book;
}

const ANIMALS_PER_WRITE = 500;

/** Gives the ids of the new ones. */
export async function writeAnimals(
  change: FarmChange,
  herd: Herd,
  animals: readonly PlannedAnimal[],
  onProgress: OnProgress,
): Promise<string[]> {
  refuseTooMany(herd, animals.filter(({ id }) => !herd.get(id)).length);
  const newIds: string[] = [];
  for (let start = 0; start < animals.length; start += ANIMALS_PER_WRITE) {
    onProgress(start / animals.length);
    const some = animals.slice(start, start + ANIMALS_PER_WRITE);
    const edits = some.flatMap((animal) => {
      const before = herd.get(animal.id)?.animal;
      return before ? { before, after: change.version('animals', before, animal) } : [];
    });
    await change.write('animals', edits);
    await noteBirthDates(change, edits);
    const added = some.filter(({ id }) => !herd.get(id)).map(unsaved);
    newIds.push(...idsOf(await writeNewAnimals(change, herd, added)));
  }
  return newIds;
}

/** Deletes those that an import made, unless they have been used or edited since. */
export async function removeAnimals(
  change: FarmChange,
  ids: readonly string[],
  importedAt: number,
): Promise<void> {
  if (ids.length === 0) return;
  const [made, used] = [new Set(ids), new Set<string | undefined>(await readListedIds(change))];
  for (const { parentId } of await readTable(change, 'attachments')) used.add(parentId);
  const live = (await readTable(change, 'animals')).filter(({ deletedAt }) => !deletedAt);
  const goes = ({ id, updatedAt }: (typeof live)[number]): boolean =>
    made.has(id) && updatedAt <= importedAt && !used.has(id);
  for (const { damId, sireId } of live.filter((animal) => !goes(animal)))
    used.add(damId).add(sireId);
  const patch = { deletedAt: change.device.now() };
  await change.write(
    'animals',
    live
      .filter(goes)
      .map((before) => ({ before, after: change.version('animals', before, patch) })),
  );
}
