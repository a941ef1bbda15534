import { comparePositions, type Position } from '@stockbook/domain/ledger/placement';
import type { StockRecord } from '@stockbook/domain/model/record';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import type { Day, DayRange } from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies, selectValue } from '../store/sqlite';
import { OF_STOCK_TYPES, stockTypeFilter } from './checkpoints';

const RECORDS = 'records INDEXED BY records_by_date WHERE copy = ?1 AND deleted_at IS NULL';
const RECLASSES = `records INDEXED BY reclasses
  WHERE copy = ?1 AND to_stock_type_id IS NOT NULL AND deleted_at IS NULL`;
export const LISTINGS = `records INDEXED BY listings
  WHERE copy = ?1 AND json_type(body, '$.animals') IS NOT NULL`;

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

/** In the order that they apply. */
export async function readInOrder(
  farm: FarmCopy,
  range: DayRange,
  stockTypeIds?: readonly string[],
): Promise<StockRecord[]> {
  return (await readRecords(farm, range, stockTypeIds)).sort(comparePositions);
}

/** The dates of the first and last records. */
export async function readSpan({ sql, copy }: FarmCopy): Promise<DayRange | undefined> {
  const [span] = await sql.all<DayRange | { from: null }>(
    `SELECT (SELECT min(date) FROM ${RECORDS}) AS "from", (SELECT max(date) FROM ${RECORDS}) AS "to"`,
    [copy],
  );
  return span?.from ? span : undefined;
}

/** The day order of the last record of `day`. */
export function readLastOrder({ sql, copy }: FarmCopy, day: Day): Promise<number | undefined> {
  const query = `SELECT max(day_order) AS value FROM ${RECORDS} AND date = ?2`;
  return selectValue<number>(sql, query, [copy, day]);
}

/** The pairs of stock types that animals have moved between in the range. */
export function readReclassPairs(
  { sql, copy }: FarmCopy,
  { from, to }: DayRange,
): Promise<[string, string][]> {
  return selectBodies(
    sql,
    `SELECT DISTINCT json_array(stock_type_id, to_stock_type_id) AS body
     FROM ${RECLASSES} AND date BETWEEN ?2 AND ?3`,
    [copy, from, to],
  );
}

/** The stock types of the records that have listed animals since `from`. */
export function readListingTypes({ sql, copy }: FarmCopy, from: Day): Promise<string[]> {
  const query = `SELECT DISTINCT json_quote(stock_type_id) AS body
    FROM ${LISTINGS} AND deleted_at IS NULL AND date >= ?2`;
  return selectBodies(sql, query, [copy, from]);
}

export function readLastListingDay(
  { sql, copy }: FarmCopy,
  from: Day,
  stockTypeIds?: readonly string[],
): Promise<Day | undefined> {
  const query = `SELECT max(date) AS value
    FROM ${LISTINGS} AND deleted_at IS NULL AND ${OF_STOCK_TYPES} AND date >= ?3`;
  return selectValue<Day>(sql, query, [copy, stockTypeFilter(stockTypeIds), from]);
}

/** How many records stand at or after a place in the order. It stops at `most`. */
export async function countRecordsFrom(
  { sql, copy }: FarmCopy,
  point: Position,
  most = 2,
): Promise<number> {
  const query = `SELECT 1 FROM ${RECORDS} AND (date, day_order) >= (?2, ?3) LIMIT ?4`;
  return (await sql.all(query, [copy, point.date, point.dayOrder, most])).length;
}
