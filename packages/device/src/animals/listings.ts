import { relisted } from '@stockbook/domain/animals/identity';
import { type Reading, readingsOf } from '@stockbook/domain/animals/readings';
import type { Animal } from '@stockbook/domain/model/animal';
import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { KINDS } from '@stockbook/domain/records/kinds';
import { withWholeDockets } from '../dockets/whole-dockets';
import type { FarmChange } from '../farm-change';
import { LISTINGS } from '../ledger/read-records';
import type { FarmCopy } from '../store/farm-copy';
import { readRows } from '../store/rows';
import { selectBodies } from '../store/sqlite';

/** The records that list an animal, or any, deleted ones too. */
export function readListings({ sql, copy }: FarmCopy, animalId = ''): Promise<StockRecord[]> {
  return selectBodies(sql, `SELECT body FROM ${LISTINGS} AND instr(body, ?2)`, [copy, animalId]);
}

/** Of the animals on any record that is not deleted. With `animalId`, it reads only that one's records. */
export async function readListedIds(farm: FarmCopy, animalId?: string): Promise<Set<string>> {
  const listed = new Set<string>();
  for (const record of await readListings(farm, animalId))
    if (!record.deletedAt) for (const { id } of readingsOf(record)) listed.add(id);
  return listed;
}

/** For a change to who the animals are. No head, weight or money changes, so locks do not hold. */
export async function relist(
  change: FarmChange,
  records: readonly StockRecord[],
  next: (reading: Reading) => Reading,
): Promise<void> {
  const edits = records.flatMap((before) => {
    const animals = relisted(before, next);
    return animals === before.animals
      ? []
      : { before, after: change.version(RECORDS, before, { animals }) };
  });
  const live = edits.filter(({ after }) => !after.deletedAt);
  const deleted = edits.filter(({ after }) => after.deletedAt);
  await change.write(RECORDS, [...(await withWholeDockets(change, live)), ...deleted]);
}

function isArrival({ kind }: Partial<StockRecord>): boolean {
  return !!kind && KINDS[kind].effect === 'in';
}

/** The list of an arrival with each animal's birth date, which gives it its age in the ledger. */
export async function withBirthDates(
  farm: FarmCopy,
  record: Partial<StockRecord>,
): Promise<Pick<StockRecord, 'animals'>> {
  if (!record.animals || !isArrival(record)) return {};
  const ids = readingsOf(record).map(({ id }) => id);
  const born = new Map(
    (await readRows(farm, 'animals', ids)).map(({ id, bornOn }) => [id, bornOn]),
  );
  return { animals: relisted(record, (reading) => ({ ...reading, bornOn: born.get(reading.id) })) };
}

/** Copies each birth date that has changed to the record that brought the animal in. */
export async function noteBirthDates(
  change: FarmChange,
  edits: readonly { before: Animal; after: Animal }[],
): Promise<void> {
  const changed = edits.filter(({ before, after }) => before.bornOn !== after.bornOn);
  if (changed.length === 0) return;
  const born = new Map(changed.map(({ after: { id, bornOn } }) => [id, { bornOn }]));
  const records = await readListings(change, changed.length === 1 ? changed[0]?.after.id : '');
  await relist(change, records.filter(isArrival), (each) => ({ ...each, ...born.get(each.id) }));
}
