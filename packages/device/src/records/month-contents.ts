import type { Condition, Test } from '@stockbook/domain/records/conditions';
import { FILTERED_FIELDS } from '@stockbook/domain/records/filter';
import { type Day, type DayRange, endOfMonth, startOfMonth } from '@stockbook/domain/values/day';
import { searchKey } from '@stockbook/domain/values/search';
import type { FarmCopy } from '../store/farm-copy';
import { type Clause, clause } from './clause';
import { contains, fieldSql, narrowing, OWN_WORDS } from './list-sql';

/*
 * A month's contents are the kinds, ids and words that occur in its records, so that a search can
 * pass over years without reading them. They are worked out when first wanted, where an index
 * would slow every restore.
 */

const allOf = (column: string): string => `group_concat(DISTINCT ${column})`;

/** Each field that occurs, and its values, with a comma after each. */
const TAGS = FILTERED_FIELDS.map((field) => `'${field},' || ${allOf(fieldSql(field))} || ','`);

export async function writeMonthContents({ sql, copy }: FarmCopy, month: Day): Promise<void> {
  const [found] = await sql.all<{ tags: string; words: string | null }>(
    `SELECT concat(',', ${TAGS.join()}) AS tags, ${allOf(OWN_WORDS)} AS words
     FROM records INDEXED BY records_by_date
     WHERE copy = ? AND deleted_at IS NULL AND date BETWEEN ? AND ?`,
    [copy, month, endOfMonth(month)],
  );
  const contents = [found?.tags ?? '', searchKey(found?.words ?? '')];
  await sql.run('REPLACE INTO month_contents VALUES (?, ?, ?, ?)', [copy, month, ...contents]);
}

/** For the days of records that have just been written. */
export function forgetMonthContents({ sql, copy }: FarmCopy, days: readonly Day[]): Promise<void> {
  return sql.run(
    'DELETE FROM month_contents WHERE copy = ? AND month IN (SELECT value FROM json_each(?))',
    [copy, JSON.stringify([...new Set(days.map(startOfMonth))])],
  );
}

function monthMayPass(test: Test): Clause {
  if ('word' in test) return contains('words', test.word);
  if (!FILTERED_FIELDS.includes(test.field) || ('given' in test && !test.given))
    return clause('TRUE');
  const tags = JSON.stringify('among' in test ? test.among : [test.field]);
  return clause(`EXISTS (SELECT 1 FROM json_each(?) WHERE instr(tags, ',' || value || ','))`, tags);
}

/** Whether each month may hold a match. One whose contents are not worked out is left out. */
export async function readMonthsThatMayMatch(
  { sql, copy }: FarmCopy,
  { from, to }: DayRange,
  conditions: Condition[],
): Promise<Map<Day, boolean>> {
  const { text, params } = narrowing(conditions, monthMayPass);
  const months = await sql.all<{ month: Day; may: number }>(
    `SELECT month, ${text} AS may FROM month_contents WHERE copy = ? AND month BETWEEN ? AND ?`,
    [...params, copy, startOfMonth(from), to],
  );
  return new Map(months.map(({ month, may }) => [month, may > 0]));
}
