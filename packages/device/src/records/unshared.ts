import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies } from '../store/sqlite';

/*
 * A record is unshared from when it is made here until it has been sent and a fetch has caught up.
 * Of two records made apart, the one sent later is still unshared when its device fetches the other.
 */

export async function noteUnshared({ sql, copy }: FarmCopy, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql.run('REPLACE INTO unshared_records SELECT ?, value FROM json_each(?)', [
    copy,
    JSON.stringify(ids),
  ]);
}

export async function hasUnshared({ sql, copy }: FarmCopy): Promise<boolean> {
  return (
    (await sql.all('SELECT 1 FROM unshared_records WHERE copy = ? LIMIT 1', [copy])).length > 0
  );
}

/** Those with the date of one of `others`, and the quantity of one. */
export async function readUnsharedLike(
  farm: FarmCopy,
  others: readonly StockRecord[],
): Promise<StockRecord[]> {
  if (others.length === 0 || !(await hasUnshared(farm))) return [];
  const valuesOf = (field: keyof StockRecord): string =>
    JSON.stringify([...new Set(others.map((record) => record[field]))]);
  return selectBodies(
    farm.sql,
    `SELECT body FROM records INDEXED BY records_by_date CROSS JOIN unshared_records USING (copy, id)
     WHERE copy = ? AND deleted_at IS NULL AND date IN (SELECT value FROM json_each(?))
       AND body ->> '$.quantityMilli' IN (SELECT value FROM json_each(?))`,
    [farm.copy, valuesOf('date'), valuesOf('quantityMilli')],
  );
}

export function forgetUnshared({ sql, copy }: FarmCopy, ids: readonly string[]): Promise<void> {
  return sql.run(
    'DELETE FROM unshared_records WHERE copy = ? AND id IN (SELECT value FROM json_each(?))',
    [copy, JSON.stringify(ids)],
  );
}

export function markSentAsShared({ sql, copy }: FarmCopy): Promise<void> {
  return sql.run(
    `DELETE FROM unshared_records WHERE copy = ?1
       AND id NOT IN (SELECT row_id FROM outbox WHERE copy = ?1 AND table_name = '${RECORDS}')`,
    [copy],
  );
}
