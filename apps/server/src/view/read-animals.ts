import { type AnimalNow, herdAsAt } from '@stockbook/domain/animals/herd';
import { type AnimalLife, lifeOf } from '@stockbook/domain/animals/life';
import { listAnimals } from '@stockbook/domain/animals/list';
import { MOVEMENT_KINDS } from '@stockbook/domain/animals/movements';
import { readingsOf } from '@stockbook/domain/animals/readings';
import type { LedgerSource } from '@stockbook/domain/ledger/source';
import type { Passage } from '@stockbook/domain/ledger/tagged/passage';
import type { Animal } from '@stockbook/domain/model/animal';
import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { replayRange } from '@stockbook/domain/reports/replay-range';
import type { Day } from '@stockbook/domain/values/day';
import { ANIMALS_PER_PAGE, type AnimalsQuery } from '@stockbook/protocol/animals';
import { ApiError } from '@stockbook/protocol/api-error';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { readRows, readRowsById, readSetup } from '../farms/read-rows';
import { readKnownPassages, readLedger } from './checkpoints';

/** Told `deleted_at IS NULL`, PostgreSQL would read all of a farm that it has no statistics on yet. */
const LISTINGS = sql`animals IS NOT NULL AND num_nulls(deleted_at) = 1`;

export function readAnimalsPage(
  db: Database,
  farmId: string,
  { day, offset = 0, ...query }: AnimalsQuery,
): Promise<{ animals: AnimalNow[]; total: number }> {
  return readLedger(db, farmId, day, async (source, snapshot) => {
    const setup = await readSetup(snapshot, farmId);
    const found = listAnimals(await herdAsAt(source, day), query, setup, day);
    return { animals: found.slice(offset, offset + ANIMALS_PER_PAGE), total: found.length };
  });
}

async function readPassages(
  snapshot: Database,
  farmId: string,
  source: LedgerSource,
  [from, to]: [Day, Day],
): Promise<Passage[]> {
  const { day, passages } = await readKnownPassages(snapshot, farmId, { from, to });
  await replayRange(source, { from: day, to }, { passed: (passage) => passages.push(passage) });
  return passages;
}

export function readLife(db: Database, farmId: string, id: string, day: Day): Promise<AnimalLife> {
  return readLedger(db, farmId, day, async (source, snapshot) => {
    let passages: Passage[] | undefined;
    const listing = sql`AND ${LISTINGS} AND date <= ${day}
      AND strpos(animals, ${id}) > 0`;
    const life = await lifeOf(id, await herdAsAt(source, day), {
      listings: () => readRows(snapshot, farmId, RECORDS, listing),
      async passages(stockTypeId, { from }) {
        passages ??= await readPassages(snapshot, farmId, source, [from, day]);
        return passages.filter((passage) => passage.stockTypeId === stockTypeId);
      },
      records: (ids) => readRowsById(snapshot, farmId, RECORDS, ids),
    });
    if (!life) throw new ApiError('notFound', 'This animal has not been backed up.');
    return life;
  });
}

export async function readListed(
  db: Database,
  farmId: string,
  recordId: string,
): Promise<{ record: StockRecord; listed: { animal: Animal; weightMilli?: number }[] }> {
  const [record] = await readRowsById(db, farmId, RECORDS, [recordId]);
  if (!record) throw new ApiError('notFound', 'This record has not been backed up.');
  const readings = readingsOf(record);
  const animals = await readRowsById(
    db,
    farmId,
    'animals',
    readings.map(({ id }) => id),
  );
  const byId = new Map(animals.map((animal) => [animal.id, animal]));
  const listed = readings.flatMap(({ id, weightMilli }) => {
    const animal = byId.get(id);
    return animal ? { animal, weightMilli } : [];
  });
  return { record, listed };
}

export async function readToReport(db: Database, farmId: string): Promise<StockRecord[]> {
  const [farm] = await readRows(db, farmId, 'farms');
  const waiting = sql`AND ${LISTINGS} AND reported_on IS NULL
    AND kind = ANY(${MOVEMENT_KINDS}::text[]) ORDER BY date, day_order`;
  return farm?.propertyNumber ? readRows(db, farmId, RECORDS, waiting) : [];
}
