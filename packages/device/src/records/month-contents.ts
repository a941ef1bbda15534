import type { StockRecord } from '@stockbook/domain/model/record';
import {
  type Condition,
  searchedTotals,
  type Test,
  type TestedField,
} from '@stockbook/domain/records/conditions';
import { FILTERED_FIELDS } from '@stockbook/domain/records/filter';
import { AMOUNT_FIELDS } from '@stockbook/domain/records/search';
import {
  addMonths,
  type Day,
  type DayRange,
  endOfMonth,
  startOfMonth,
} from '@stockbook/domain/values/day';
import { searchKey } from '@stockbook/domain/values/search';
import { readSpan } from '../ledger/read-records';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies } from '../store/sqlite';
import { type Clause, clause } from './clause';
import { contains, fieldSql, narrowing, OWN_WORDS } from './list-sql';

/*
 * A month's contents are the kinds, ids, words and amounts of its records, so that a search can
 * pass over years without reading them. They are worked out in idle time or when first wanted,
 * where an index would slow every restore.
 */

const allOf = (column: string): string => `group_concat(DISTINCT ${column})`;

/** Each field that occurs, and its values, all between commas. */
function tagsOf(fields: TestedField[]): string {
  return `concat(',', ${fields.map((field) => `'${field},' || ${allOf(fieldSql(field))} || ','`).join()})`;
}

const OF_MONTH = `records INDEXED BY records_by_date
  WHERE copy = ? AND deleted_at IS NULL AND date BETWEEN ? AND ?`;

const wholeAmount = (cents: number): number => Math.trunc(cents / 100);

function isAmount(test: Test): boolean {
  return 'fromCents' in test || ('among' in test && AMOUNT_FIELDS.includes(test.field));
}

/** Pricing every trade is slow, so the amounts wait for a search that has one. */
export async function writeMonthContents(
  { sql, copy }: FarmCopy,
  month: Day,
  conditions: Condition[],
): Promise<void> {
  const ofMonth = [copy, month, endOfMonth(month)];
  const withAmounts = conditions.flat().some(isAmount);
  const [found] = await sql.all<Record<'tags' | 'words' | 'typed', string | null>>(
    `SELECT ${tagsOf(FILTERED_FIELDS)} AS tags, ${allOf(OWN_WORDS)} AS words,
       ${withAmounts ? tagsOf(AMOUNT_FIELDS) : 'NULL'} AS typed FROM ${OF_MONTH}`,
    ofMonth,
  );
  let amounts = found?.typed ?? null;
  if (amounts) {
    const priced = `SELECT body FROM ${OF_MONTH} AND body GLOB '*priceMode*'`;
    const trades = await selectBodies<StockRecord>(sql, priced, ofMonth);
    amounts += `${trades.flatMap(searchedTotals).map(wholeAmount).join()},`;
  }
  const contents = [found?.tags ?? '', searchKey(found?.words ?? ''), amounts];
  await sql.run('REPLACE INTO month_contents VALUES (?, ?, ?, ?, ?)', [copy, month, ...contents]);
}

/** Of the latest month that lacks them, but for the last, which each save would undo. False when none does. */
export async function learnNextMonth(farm: FarmCopy): Promise<boolean> {
  const span = await readSpan(farm);
  if (!span) return false;
  const query = 'SELECT json_quote(month) AS body FROM month_contents WHERE copy = ?';
  const known = new Set(await selectBodies<Day>(farm.sql, query, [farm.copy]));
  let month = addMonths(startOfMonth(span.to), -1);
  while (known.has(month)) month = addMonths(month, -1);
  if (month < startOfMonth(span.from)) return false;
  await writeMonthContents(farm, month, []);
  return true;
}

/** For the days of records that have just been written. */
export function forgetMonthContents({ sql, copy }: FarmCopy, days: readonly Day[]): Promise<void> {
  return sql.run(
    'DELETE FROM month_contents WHERE copy = ? AND month IN (SELECT value FROM json_each(?))',
    [copy, JSON.stringify([...new Set(days.map(startOfMonth))])],
  );
}

function tagged(column: 'tags' | 'amounts', values: readonly (string | number)[]): Clause {
  const found = `instr(${column}, ',' || value || ',')`;
  return clause(`(SELECT max(${found}) FROM json_each(?))`, JSON.stringify(values));
}

/** NULL where it depends on amounts that are not worked out. */
function monthMayPass(test: Test): Clause {
  if ('word' in test) return contains('words', test.word);
  if ('fromCents' in test) return tagged('amounts', [wholeAmount(test.fromCents)]);
  if ('among' in test && isAmount(test)) return tagged('amounts', test.among);
  if (!FILTERED_FIELDS.includes(test.field)) return clause('TRUE');
  if ('among' in test) return tagged('tags', test.among);
  return test.given ? tagged('tags', [test.field]) : clause('TRUE');
}

/** Whether each month may hold a match. One whose contents are not worked out is left out. */
export async function readMonthsThatMayMatch(
  { sql, copy }: FarmCopy,
  { from, to }: DayRange,
  conditions: Condition[],
): Promise<Map<Day, boolean>> {
  const { text, params } = narrowing(conditions, monthMayPass);
  const months = await sql.all<{ month: Day; may: number }>(
    `SELECT month, ${text} AS may FROM month_contents
     WHERE copy = ? AND month BETWEEN ? AND ? AND may IS NOT NULL`,
    [...params, copy, startOfMonth(from), to],
  );
  return new Map(months.map(({ month, may }) => [month, may > 0]));
}
