import { encodeCheckpoint, LEDGER_VERSION } from '@stockbook/domain/ledger/checkpoint';
import type { Holding } from '@stockbook/domain/ledger/holding';
import { bothObservers, type LedgerObserver } from '@stockbook/domain/ledger/observer';
import { buildCheckpoints, type LedgerSource, readingAhead } from '@stockbook/domain/ledger/source';
import { emptySummary, summaryObserver } from '@stockbook/domain/ledger/summary';
import type { Passage } from '@stockbook/domain/ledger/tagged/passage';
import { watchTrail } from '@stockbook/domain/ledger/trail';
import {
  addDays,
  addMonths,
  type Day,
  type DayRange,
  earlierDay,
  laterDay,
  startOfMonth,
} from '@stockbook/domain/values/day';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { holdOffWrites } from '../farms/farm-write';
import { farmNotFound } from '../farms/read-rows';
import { ledgerSource } from './ledger-source';
import { inSnapshot } from './snapshot';
import { savedCheckpoints } from './tables';

/** Checkpoints are built and saved this many at a time, so that memory stays flat. */
const MONTHS_AT_ONCE = 6;
const MOST_REPLAYED = 2000;
/** This much of a list of animals takes as long to replay as a record does. */
const LISTED_BYTES_PER_RECORD = 300;

interface Built {
  /** The farm's change number in the snapshot that they were built from. */
  changeNumber: number;
  checkpoints: Tables['ledger_checkpoints'][];
}

/** Runs inside a backup's transaction. A month's own checkpoint is from before any of its days. */
export async function dropCheckpoints(db: Database, farmId: string, changed: Day): Promise<void> {
  await db
    .deleteFrom('ledger_checkpoints')
    .where('farm_id', '=', farmId)
    .where('month', '>', changed)
    .execute();
}

/** Whether the next page would have to replay enough records to be felt. */
export async function lacksCheckpoints(db: Database, farmId: string): Promise<boolean> {
  const { rows } = await sql`
    SELECT 1 FROM (
      SELECT coalesce(octet_length(animals), 0) AS listed FROM transactions
      WHERE farm_id = ${farmId} AND deleted_at IS NULL AND date >= (
        SELECT coalesce(max(month), '-infinity') FROM ledger_checkpoints
        WHERE farm_id = ${farmId} AND ledger_version = ${LEDGER_VERSION})
      LIMIT ${MOST_REPLAYED + 1}
    ) AS waiting
    HAVING sum(1 + listed / ${LISTED_BYTES_PER_RECORD}) > ${MOST_REPLAYED}`.execute(db);
  return rows.length > 0;
}

/** The passages that a range's checkpoints each hold of the month before, and the day that they reach. */
export async function readKnownPassages(
  db: Database,
  farmId: string,
  { from, to }: DayRange,
): Promise<{ day: Day; passages: Passage[] }> {
  const saved = await savedCheckpoints(db, farmId)
    .select(['month', 'passages'])
    .where((where) => where.between('month', from, to))
    .orderBy('month')
    .execute();
  return {
    day: saved.at(-1)?.month ?? from,
    passages: saved.flatMap(({ passages }) => JSON.parse(passages) as Passage[]),
  };
}

/** The next few missing checkpoints on the way to `day`'s month. Undefined once that has one. */
async function buildNext(snapshot: Database, farmId: string, day: Day): Promise<Built | undefined> {
  const source = ledgerSource(snapshot, farmId);
  const span = await source.span();
  const wanted = span && startOfMonth(earlierDay(day, span.to));
  if (!wanted || wanted <= span.from) return undefined;

  const farm = await snapshot
    .selectFrom('farms')
    .leftJoin('ledger_checkpoints as saved', (join) =>
      join
        .onRef('saved.farm_id', '=', 'farms.id')
        .on('month', '=', wanted)
        .on('ledger_version', '=', LEDGER_VERSION),
    )
    .select(['last_change', 'month'])
    .where('id', '=', farmId)
    .executeTakeFirstOrThrow(farmNotFound);
  if (farm.month) return undefined;

  const start = await source.checkpoint(wanted, 'everHeld');
  const first = startOfMonth(laterDay(start.day, span.from));
  const next = { from: first, to: earlierDay(addMonths(first, MONTHS_AT_ONCE), wanted) };
  const checkpoints: Built['checkpoints'] = [];
  let summary = emptySummary();
  const trail = watchTrail();
  const keep = (month: Day, held: Holding[]): void => {
    const { findings, passages } = trail.take();
    const parts = {
      ...encodeCheckpoint(held, month),
      summary: JSON.stringify(summary),
      findings: JSON.stringify(findings),
      passages: JSON.stringify(passages),
    };
    checkpoints.push({ farm_id: farmId, month, ledger_version: LEDGER_VERSION, ...parts });
    summary = emptySummary();
  };
  const observerOf = (): LedgerObserver => bothObservers(trail.observer, summaryObserver(summary));
  const records = readingAhead(
    (month) => source.records(month, 'ledgerFields'),
    addDays(next.to, -1),
  );
  await buildCheckpoints(start, next, records, keep, observerOf);
  return { changeNumber: farm.last_change, checkpoints };
}

class FarmChanged extends Error {}

/**
 * False, with nothing saved, if a backup has changed the farm since the snapshot or is doing so
 * now. The farm's lock is taken last, so a backup waits only for the commit. One that starts after
 * that sees these checkpoints, and drops those that it outdates.
 */
async function save(db: Database, farmId: string, built: Built): Promise<boolean> {
  try {
    await db.transaction().execute(async (transaction) => {
      await transaction
        .insertInto('ledger_checkpoints')
        .values(built.checkpoints)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      if (!(await holdOffWrites(transaction, farmId))) throw new FarmChanged();
      await transaction
        .selectFrom('farms')
        .select('id')
        .where('id', '=', farmId)
        .where('last_change', '=', built.changeNumber)
        .executeTakeFirstOrThrow(() => new FarmChanged());
    });
    return true;
  } catch (error) {
    if (error instanceof FarmChanged) return false;
    throw error;
  }
}

/**
 * Reads a farm's ledger in one snapshot, after building the checkpoints that lead up to
 * `day`. While a backup is arriving, it replays from the latest one that still holds.
 */
export async function readLedger<Result>(
  db: Database,
  farmId: string,
  day: Day,
  read: (source: LedgerSource, snapshot: Database) => Promise<Result>,
): Promise<Result> {
  let built: Built | undefined;
  do built = await inSnapshot(db, (snapshot) => buildNext(snapshot, farmId, day));
  while (built && (await save(db, farmId, built)));
  return inSnapshot(db, (snapshot) => read(ledgerSource(snapshot, farmId), snapshot));
}
