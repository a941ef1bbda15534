import { readingsOf } from '@stockbook/domain/animals/readings';
import type { Animal } from '@stockbook/domain/model/animal';
import { idsOf, type Row } from '@stockbook/domain/model/row';
import { deletedInOrder } from '@stockbook/domain/setup/deleted-rows';
import { readListedIds } from './listings';
import { repointAnimal } from './merge-animals';
import type { FarmChange } from '../farm-change';
import type { FarmCopy } from '../store/farm-copy';
import { readRow, readRows } from '../store/rows';

export async function readDeletedAnimalIds({ sql, copy }: FarmCopy): Promise<string[]> {
  const deleted = await sql.all<{ id: string }>(
    `SELECT id FROM farm_rows INDEXED BY deleted_animals
     WHERE copy = ? AND table_name = 'animals' AND deleted_at IS NOT NULL`,
    [copy],
  );
  return idsOf(deleted);
}

/** The deleted animals that these rows are, or list. */
export async function deletedAnimalsAmong(
  farm: FarmCopy,
  rows: readonly (Row & { animals?: string })[],
): Promise<string[]> {
  const deleted = await readDeletedAnimalIds(farm);
  if (deleted.length === 0) return [];
  const named = new Set(rows.flatMap((row) => [row, ...readingsOf(row)]).map(({ id }) => id));
  return deleted.filter((id) => named.has(id));
}

/** Undefined for one that was deleted, or where two phones merged a pair into each other. */
async function survivorOf(farm: FarmCopy, from: Animal): Promise<Animal | undefined> {
  const passed = new Set<string>();
  let animal: Animal | undefined = from;
  while (animal?.deletedAt && animal.mergedIntoId && !passed.has(animal.id)) {
    passed.add(animal.id);
    animal = await readRow(farm, 'animals', animal.mergedIntoId);
  }
  return animal?.deletedAt ? undefined : animal;
}

/** For deleted or merged animals that a record from another device, or from history, may list. */
export async function keepListed(change: FarmChange, ids: readonly string[]): Promise<void> {
  const deleted = deletedInOrder(await readRows(change, 'animals', ids));
  if (deleted.length === 0) return;
  const listed = await readListedIds(change, deleted.length === 1 ? deleted[0]?.id : undefined);
  for (const from of deleted.filter(({ id }) => listed.has(id))) {
    const into = await survivorOf(change, from);
    if (into) await repointAnimal(change, from.id, into.id);
    else await change.undelete('animals', from.id);
  }
}
