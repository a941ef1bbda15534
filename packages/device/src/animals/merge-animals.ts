import { mergedAnimal } from '@stockbook/domain/animals/identity';
import { RECORDS } from '@stockbook/domain/model/tables';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import type { FarmChange } from '../farm-change';
import { readReferringRows } from '../setup/usage';
import { requireRow } from '../store/rows';
import { readListings, relist } from './listings';
import { changeHerd, requireAnimal } from './save-animal';

/** Its records, photos and offspring become the other's. */
export async function repointAnimal(
  change: FarmChange,
  fromId: string,
  intoId: string,
): Promise<void> {
  await relist(change, await readListings(change, fromId), (reading) =>
    reading.id === fromId ? { ...reading, id: intoId } : reading,
  );
  for (const { table, id } of await readReferringRows(change, fromId)) {
    if (table === RECORDS) continue;
    const json = JSON.stringify(await requireRow(change, table, id)).replaceAll(fromId, intoId);
    await change.edit(table, id, JSON.parse(json) as object);
  }
}

/** For two entries of one animal. No head count changes. */
export function mergeAnimals(
  device: Device,
  farmId: string,
  fromId: string,
  intoId: string,
): Promise<void> {
  return changeHerd(device, farmId, async (change, herd) => {
    if (fromId === intoId) refuse('', 'Choose another animal to merge it with.');
    const [from, into] = [requireAnimal(herd, fromId), requireAnimal(herd, intoId)];
    await change.edit('animals', intoId, mergedAnimal(from.animal, into.animal));
    await repointAnimal(change, fromId, intoId);
    await change.edit('animals', fromId, { deletedAt: device.now(), mergedIntoId: intoId });
  });
}
