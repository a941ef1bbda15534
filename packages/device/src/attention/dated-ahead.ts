import type { StockRecord } from '@stockbook/domain/model/record';
import type { Day } from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies } from '../store/sqlite';

/** Records that a wrong clock dated after today, soonest first. */
export function readDatedAhead(
  { sql, copy }: FarmCopy,
  most: number,
  today: Day,
): Promise<StockRecord[]> {
  return selectBodies(
    sql,
    `SELECT body FROM records INDEXED BY records_by_date
     WHERE copy = ? AND deleted_at IS NULL AND date > ? ORDER BY date, day_order LIMIT ?`,
    [copy, today, most],
  );
}
