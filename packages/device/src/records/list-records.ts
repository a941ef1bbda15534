import type { Position } from '@stockbook/domain/ledger/placement';
import type { StockRecord } from '@stockbook/domain/model/record';
import {
  conditionsOf,
  type RecordFilter,
  recordMatcher,
  SEARCH_LENGTH,
} from '@stockbook/domain/records/filter';
import { endOfMonth, FIRST_DAY, LAST_DAY } from '@stockbook/domain/values/day';
import { refuse } from '@stockbook/domain/values/refusal';
import { type Device, farmSetup, readFarm } from '../device';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies, type SqlValue } from '../store/sqlite';
import { endOfDay } from './balances-before';
import type { Clause } from './clause';
import { indexFor, narrowing, recordMayPass } from './list-sql';
import { nextMonthToSearch } from './search-ahead';

export interface RecordPage {
  /** Newest first. */
  records: StockRecord[];
  /** Pass this as `after` for the next page. Absent at the end of the list. */
  next?: Position;
}

export interface PageOptions {
  after?: Position;
  size?: number;
  /** Gives up a long search that nobody is waiting for. */
  signal?: AbortSignal;
}

/** How many records one turn of the store looks through, so that a save never waits on a search. */
const STRETCH = 1000;
const NEWEST_FIRST = 'ORDER BY date DESC, day_order DESC';

const positionOf = ({ date, dayOrder, id }: Position): Position => ({ date, dayOrder, id });

/** The candidates in the next stretch of the index. */
async function readStretch(
  { sql, copy }: FarmCopy,
  { index, narrowed, from }: { index: string; narrowed: Clause; from: string },
  after: Position,
  size: number,
): Promise<RecordPage> {
  const within = `${index} AND copy = ?
    AND (date, day_order) <= (?, ?) AND (date, day_order) >= (?, ?)`;
  const bounds = (floor = { date: from, dayOrder: Number.MIN_SAFE_INTEGER }): SqlValue[] => [
    copy,
    after.date,
    after.dayOrder,
    floor.date,
    floor.dayOrder,
  ];
  const [floor] = await sql.all<Position>(
    `SELECT date, day_order AS dayOrder, '' AS id FROM ${within} AND (date, day_order) <> (?, ?)
     ${NEWEST_FIRST} LIMIT 1 OFFSET ?`,
    [...bounds(), after.date, after.dayOrder, Math.max(STRETCH, size)],
  );
  const records = await selectBodies<StockRecord>(
    sql,
    `SELECT body FROM ${within} AND (+date, day_order, id) < (?, ?, ?) AND ${narrowed.text}
     ${NEWEST_FIRST}, id DESC LIMIT ?`,
    [...bounds(floor), after.date, after.dayOrder, after.id, ...narrowed.params, size],
  );
  const last = records[size - 1];
  return { records, next: last ? positionOf(last) : floor };
}

/**
 * One page of the farm's records. A page can be short: what a stretch of the history holds is
 * given at once, without waiting for the search of the years before it.
 */
export async function listRecords(
  device: Device,
  farmId: string,
  filter: RecordFilter = {},
  { after, size = 50, signal }: PageOptions = {},
): Promise<RecordPage> {
  if ((filter.search?.length ?? 0) > SEARCH_LENGTH) {
    refuse('search', `Keep a search to ${SEARCH_LENGTH} characters.`);
  }
  const setup = await farmSetup(device, farmId);
  const matches = recordMatcher(filter, setup);
  const { from = FIRST_DAY, to = LAST_DAY } = filter;
  const conditions = conditionsOf(filter, setup);
  const query = { index: indexFor(filter), narrowed: narrowing(conditions, recordMayPass), from };

  let start = after ?? endOfDay(to);
  for (;;) {
    const stretch = await readFarm(device, farmId, (farm) => readStretch(farm, query, start, size));
    const records = stretch.records.filter(matches);
    if (records.length > 0 || !stretch.next || signal?.aborted) return { ...stretch, records };
    start = stretch.next;
    // The months' contents leave deleted records out.
    if (filter.deleted) continue;
    const left = { from, to: start.date };
    const month = await nextMonthToSearch(device, farmId, conditions, left);
    if (!month) return { records };
    const monthEnd = endOfMonth(month);
    if (monthEnd < start.date) start = endOfDay(monthEnd);
  }
}
