import {
  compareEntries,
  type Entry,
  type Position,
  treatmentOf,
} from '@stockbook/domain/ledger/entry';
import type { Attachment } from '@stockbook/domain/model/attachment';
import type { StockRecord } from '@stockbook/domain/model/record';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import type { Day, DayRange } from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies, selectValue } from '../store/sqlite';

const RECORDS = 'records INDEXED BY records_by_date WHERE copy = ?1 AND deleted_at IS NULL';
export const TREATMENTS = `farm_rows INDEXED BY treatments
  WHERE copy = ?1 AND treated_on IS NOT NULL AND deleted_at IS NULL`;
const RECLASSES = `records INDEXED BY reclasses
  WHERE copy = ?1 AND to_stock_type_id IS NOT NULL AND deleted_at IS NULL`;

/** In no set order. With `stockTypeIds`, only the records that touch those types. */
export function readRecords(
  { sql, copy }: FarmCopy,
  { from, to }: DayRange,
  stockTypeIds?: readonly string[],
): Promise<StockRecord[]> {
  const inRange = 'date BETWEEN ?2 AND ?3';
  if (!stockTypeIds) {
    return selectBodies(sql, `SELECT body FROM ${RECORDS} AND ${inRange}`, [copy, from, to]);
  }
  const types = '(SELECT value FROM json_each(?4))';
  return selectBodies(
    sql,
    `SELECT body FROM ${RECORDS} AND ${inRange}
       AND (stock_type_id IN ${types} OR to_stock_type_id IN ${types})`,
    [copy, from, to, JSON.stringify([...stockTypeIds, ALL_LIVESTOCK])],
  );
}

async function readTreatments(
  { sql, copy }: FarmCopy,
  { from, to }: DayRange,
): Promise<StockRecord[]> {
  const pairs = await selectBodies<[Attachment, StockRecord?]>(
    sql,
    `SELECT '[' || body || coalesce(
       (SELECT ',' || body FROM records WHERE copy = ?1 AND id = farm_rows.parent_id), ''
     ) || ']' AS body
     FROM ${TREATMENTS} AND treated_on BETWEEN ?2 AND ?3`,
    [copy, from, to],
  );
  return pairs.flatMap((pair) => treatmentOf(...pair) ?? []);
}

/** Records and treatments, in the order that they apply. */
export async function readEntries(
  farm: FarmCopy,
  range: DayRange,
  stockTypeIds?: readonly string[],
): Promise<Entry[]> {
  const records: Entry[] = await readRecords(farm, range, stockTypeIds);
  return records.concat(await readTreatments(farm, range)).sort(compareEntries);
}

/** The dates of the first and last entries. */
export async function readSpan({ sql, copy }: FarmCopy): Promise<DayRange | undefined> {
  const end = (pick: 'min' | 'max'): string => `(SELECT ${pick}(day) FROM (
    SELECT ${pick}(date) AS day FROM ${RECORDS}
    UNION ALL SELECT ${pick}(treated_on) FROM ${TREATMENTS}))`;
  const [span] = await sql.all<DayRange | { from: null }>(
    `SELECT ${end('min')} AS "from", ${end('max')} AS "to"`,
    [copy],
  );
  return span?.from ? span : undefined;
}

/** The day order of the last entry of `day`, or of the last before `below`. */
export function readLastOrder(
  { sql, copy }: FarmCopy,
  day: Day,
  below = Number.MAX_SAFE_INTEGER,
): Promise<number | undefined> {
  return selectValue<number>(
    sql,
    `SELECT max(last) AS value FROM (
       SELECT max(day_order) AS last FROM ${RECORDS} AND date = ?2 AND day_order < ?3
       UNION ALL SELECT max(day_order) FROM ${TREATMENTS} AND treated_on = ?2 AND day_order < ?3)`,
    [copy, day, below],
  );
}

/** The pairs of stock types that animals have moved between since `from`. */
export function readReclassPairs({ sql, copy }: FarmCopy, from: Day): Promise<[string, string][]> {
  return selectBodies(
    sql,
    `SELECT DISTINCT json_array(stock_type_id, to_stock_type_id) AS body
     FROM ${RECLASSES} AND date >= ?2`,
    [copy, from],
  );
}

/** How many stored entries stand at or after a record's place in the order. It stops at 2. */
export async function countEntriesFrom({ sql, copy }: FarmCopy, record: Position): Promise<number> {
  const fromThereOn = await sql.all(
    `SELECT 1 FROM ${RECORDS} AND (date, day_order) >= (?2, ?3)
     UNION ALL SELECT 1 FROM ${TREATMENTS} AND (treated_on, day_order) >= (?2, ?3)
     LIMIT 2`,
    [copy, record.date, record.dayOrder],
  );
  return fromThereOn.length;
}

/** The date of the earliest treatment attached to any of these records. */
export function readFirstTreatmentOf(
  { sql, copy }: FarmCopy,
  recordIds: readonly string[],
): Promise<Day | undefined> {
  return selectValue<Day>(
    sql,
    `SELECT min(treated_on) AS value FROM farm_rows INDEXED BY rows_by_parent
     WHERE copy = ? AND parent_id IS NOT NULL AND parent_id IN (SELECT value FROM json_each(?))`,
    [copy, JSON.stringify(recordIds)],
  );
}
