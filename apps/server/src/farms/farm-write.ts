import type { Row } from '@stockbook/domain/model/row';
import type { TableName } from '@stockbook/domain/model/tables';
import { ApiError } from '@stockbook/protocol/api-error';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { farmNotFound } from './read-rows';
import { addRows, type EncodedRows, type Target, upsertRows } from './write-rows';

/** A transaction that holds the farm's row lock. */
export interface FarmWrite extends Target {
  put(table: TableName, rows: readonly Row[]): Promise<void>;
  /** A quicker `put`, for rows of which none is stored. */
  add(rows: EncodedRows): Promise<void>;
}

/**
 * Whatever `work` puts takes the farm's next change number. The lock makes those numbers commit in
 * order, so a device that fetches by them misses nothing. It joins `db` if that is a transaction.
 */
export async function writeFarm<Result>(
  db: Database,
  farmId: string,
  work: (write: FarmWrite) => Promise<Result>,
): Promise<Result> {
  if (!db.isTransaction) return db.transaction().execute((open) => writeFarm(open, farmId, work));

  const farm = await db
    .selectFrom('farms')
    .select(['owner_id', 'last_change', 'deleted_at'])
    .where('id', '=', farmId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(farmNotFound);
  if (farm.deleted_at !== null) throw new ApiError('farmDeleted', 'This farm has been deleted.');

  const target = { db, farmId, ownerId: farm.owner_id, changeNumber: farm.last_change + 1 };
  let size = 0;
  const result = await work({
    ...target,
    async put(table, rows) {
      if (rows.length > 0) size += await upsertRows(target, table, rows);
    },
    async add(rows) {
      size += await addRows(target, rows);
    },
  });
  if (size === 0) return result;
  await sql`
    WITH numbered AS (UPDATE farms SET last_change = ${target.changeNumber} WHERE id = ${farmId})
    INSERT INTO farm_changes (farm_id, change_number, size)
    VALUES (${farmId}, ${target.changeNumber}, ${size})
  `.execute(db);
  return result;
}
