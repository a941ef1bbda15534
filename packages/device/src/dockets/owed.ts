import type { StockRecord } from '@stockbook/domain/model/record';
import type { Day } from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies } from '../store/sqlite';

/** The word "unpaid" sorts after every date. */
export function readOwedOn({ sql, copy }: FarmCopy, day: Day): Promise<StockRecord[]> {
  return selectBodies(
    sql,
    `SELECT body FROM records INDEXED BY payments
     WHERE kind IN ('purchase', 'sale') AND deleted_at IS NULL AND copy = ?
       AND coalesce(body ->> '$.paidOn', body ->> '$.xeroPaidOn',
         iif(body ->> '$.unpaid' OR body ->> '$.xeroUnpaid', 'unpaid', NULL)) > ?`,
    [copy, day],
  );
}
