import type { StockRecord } from '@stockbook/domain/model/record';
import type { Day, DayRange } from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies } from '../store/sqlite';

const VALUATIONS = `records INDEXED BY valuations
  WHERE kind = 'valuation' AND deleted_at IS NULL AND copy = ?1`;

export function readValuesOn({ sql, copy }: FarmCopy, day: Day): Promise<StockRecord[]> {
  return selectBodies(
    sql,
    `SELECT body FROM ${VALUATIONS} AND (stock_type_id, date) IN
       (SELECT stock_type_id, max(date) FROM ${VALUATIONS} AND date <= ?2 GROUP BY 1)`,
    [copy, day],
  );
}

export function readBreeding(
  { sql, copy }: FarmCopy,
  { from, to }: DayRange,
  birthsFrom = from,
): Promise<StockRecord[]> {
  return selectBodies(
    sql,
    `SELECT body FROM records INDEXED BY breeding
     WHERE (kind = 'mating' OR kind = 'scanning' OR kind = 'birth' OR kind = 'weaning'
         OR kind IN ('purchase', 'sale') AND body ->> '$.inYoung')
       AND deleted_at IS NULL AND copy = ? AND date BETWEEN ? AND ?
       AND (kind <> 'birth' OR date >= ?)`,
    [copy, from, to, birthsFrom],
  );
}
