import type { Setup } from '@stockbook/domain/model/setup';
import { NONE, type RecordFilter, searchTerms } from '@stockbook/domain/records/filter';
import { type Day, type DayRange, endOfMonth, startOfMonth } from '@stockbook/domain/values/day';
import { searchKey } from '@stockbook/domain/values/search';
import type { FarmCopy } from '../store/farm-copy';
import { type Clause, clause, join } from './clause';
import { asStored, bodyField, OWN_WORDS } from './list-sql';

/*
 * A month's contents are the kinds, ids and words that occur in its records, so that a search can
 * pass over years without reading them. They are worked out when first wanted, where an index
 * would slow every restore.
 */

const RECONCILED = 'reconciled';

const TAGS = [
  ...[
    'kind',
    'stock_type_id',
    'to_stock_type_id',
    `iif(reconciled_at IS NULL, NULL, '${RECONCILED}')`,
  ],
  ...(['locationId', 'toLocationId', 'contactId'] as const).map(bodyField),
];

const allOf = (column: string): string => `group_concat(DISTINCT ${column})`;

export async function writeMonthContents({ sql, copy }: FarmCopy, month: Day): Promise<void> {
  const [found] = await sql.all<{ tags: string; words: string | null }>(
    `SELECT concat_ws(',', ${TAGS.map(allOf).join()}) AS tags, ${allOf(OWN_WORDS)} AS words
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

function mayMatch(filter: RecordFilter, setup: Setup): Clause {
  const { kind, stockTypeId, locationId, contactId, reconciled } = filter;
  const tagged = (tag: string): Clause => clause('instr(tags, ?)', tag);
  return join('AND', [
    ...[kind, stockTypeId, locationId, contactId, reconciled && RECONCILED].map(
      (tag) => tag && tag !== NONE && tagged(tag),
    ),
    ...searchTerms(filter.search, setup).map(({ word, ...named }) =>
      join('OR', [
        clause('words GLOB ?', `*${asStored(word).replace(/[*?[]/g, '[$&]')}*`),
        clause(
          'EXISTS (SELECT 1 FROM json_each(?) WHERE instr(tags, value))',
          JSON.stringify(Object.values(named).flat()),
        ),
      ]),
    ),
  ]);
}

/** Whether each month may hold a match. One whose contents are not worked out is left out. */
export async function readMonthsThatMayMatch(
  { sql, copy }: FarmCopy,
  { from, to }: DayRange,
  filter: RecordFilter,
  setup: Setup,
): Promise<Map<Day, boolean>> {
  const { text, params } = mayMatch(filter, setup);
  const months = await sql.all<{ month: Day; may: number }>(
    `SELECT month, ${text} AS may FROM month_contents WHERE copy = ? AND month BETWEEN ? AND ?`,
    [...params, copy, startOfMonth(from), to],
  );
  return new Map(months.map(({ month, may }) => [month, may > 0]));
}
