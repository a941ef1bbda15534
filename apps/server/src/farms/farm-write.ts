import type { Row } from '@stockbook/domain/model/row';
import type { TableName } from '@stockbook/domain/model/tables';
import type { Cursor } from '@stockbook/protocol/sync/cursor';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database';
import { farmDeleted } from './deleted-farms';
import { farmNotFound } from './read-rows';
import { type Target, upsertRows } from './write-rows';

/*
 * A write's rows carry its id, which it takes as it begins. It takes the farm's next change number
 * only as it ends, so writes that only add rows can do most of their work side by side. Any other
 * has the farm to itself: each lower id has then ended, and each later write gets a higher one.
 */

export const NEXT_WRITE_ID = sql<number>`nextval('write_ids')`;

const lockOf = (farmId: string): RawBuilder<unknown> =>
  sql`hashtextextended(${`farm/${farmId}`}, 0)`;

/** A transaction that has the farm to itself. */
export interface FarmWrite extends Target {
  put(table: TableName, rows: readonly Row[]): Promise<void>;
}

/**
 * Numbers a write of `size` characters. The farm's row lock makes the numbers commit in order, so a
 * device that fetches by them misses nothing.
 */
export async function takeChangeNumber(
  { db, farmId, ownerId, writeId }: Target,
  size: number,
): Promise<Cursor> {
  const { rows } = await sql<Cursor>`
    WITH farm AS (
      UPDATE farms SET last_change = last_change + 1
      WHERE id = ${farmId} AND owner_id = ${ownerId} AND deleted_at IS NULL
      RETURNING id, last_change
    )
    INSERT INTO farm_changes (farm_id, change_number, write_id, size)
    SELECT id, last_change, ${writeId}, ${size} FROM farm
    RETURNING change_number AS "changeNumber", token
  `.execute(db);
  if (!rows[0]) throw farmNotFound();
  return rows[0];
}

/** Gives the id for a transaction that will add rows, and change none. */
export async function beginAdding(db: Database, farmId: string): Promise<number> {
  const { writeId } = await db
    .selectFrom(sql`pg_advisory_xact_lock_shared(${lockOf(farmId)})`.as('lock'))
    .select(NEXT_WRITE_ID.as('writeId'))
    .executeTakeFirstOrThrow();
  return writeId;
}

/** Keeps writes out until the transaction ends. False, without waiting, if one is under way. */
export async function holdOffWrites(db: Database, farmId: string): Promise<boolean> {
  const { held } = await db
    .selectNoFrom(sql<boolean>`pg_try_advisory_xact_lock(${lockOf(farmId)})`.as('held'))
    .executeTakeFirstOrThrow();
  return held;
}

/** Whatever `work` puts becomes the farm's next change. It joins `db` if that is a transaction. */
export async function writeFarm<Result>(
  db: Database,
  farmId: string,
  work: (write: FarmWrite) => Promise<Result>,
): Promise<Result> {
  if (!db.isTransaction) return db.transaction().execute((open) => writeFarm(open, farmId, work));

  await sql`SELECT pg_advisory_xact_lock(${lockOf(farmId)})`.execute(db);
  const farm = await db
    .selectFrom('farms')
    .select(['owner_id', 'deleted_at', NEXT_WRITE_ID.as('writeId')])
    .where('id', '=', farmId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(farmNotFound);
  if (farm.deleted_at !== null || !farm.owner_id) throw farmDeleted();

  const target = { db, farmId, ownerId: farm.owner_id, writeId: farm.writeId };
  let size = 0;
  const result = await work({
    ...target,
    async put(table, rows) {
      if (rows.length > 0) size += await upsertRows(target, table, rows);
    },
  });
  if (size > 0) await takeChangeNumber(target, size);
  return result;
}
