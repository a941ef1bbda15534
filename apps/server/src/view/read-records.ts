import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { RECORDS } from '@stockbook/domain/model/tables';
import { type RecordFilter, recordMatcher } from '@stockbook/domain/records/filter';
import { RECORDS_PER_PAGE, type RecordsQuery } from '@stockbook/protocol/view';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database';
import { readRows } from '../farms/read-rows';
import { candidatesOf } from './record-candidates';
import {
  type PageMark,
  type Order,
  type Rank,
  rankBy,
  readPageMark,
  writePageMark,
} from './record-order';

interface Walk {
  order: Order;
  rank?: Rank;
  after?: PageMark;
  batchSize?: number;
}

interface Ranked extends PageMark {
  record: StockRecord;
}

function ranked(record: StockRecord, rank = 0): Ranked {
  return { rank, date: record.date, dayOrder: record.dayOrder, id: record.id, record };
}

function pastCursor({ order, rank, after }: Walk): RawBuilder<unknown> {
  if (!after) return sql`TRUE`;
  const past = sql.raw(order === 'asc' ? '>' : '<');
  const position = sql`${after.date}::date, ${after.dayOrder}::bigint, ${after.id}::uuid`;
  return rank
    ? sql`(${rank.sql}, date, day_order, id) ${past} (${after.rank}::bigint, ${position})`
    : sql`date ${past}= ${after.date} AND (date, day_order, id) ${past} (${position})`;
}

/** The records that match, a batch at a time, each batch starting where the last one ended. */
export async function* walkRecords(
  db: Database,
  setup: Setup,
  filter: RecordFilter,
  { order, rank, after, batchSize = 1000 }: Walk,
): AsyncGenerator<StockRecord[]> {
  const matches = recordMatcher(filter, setup);
  const candidates = candidatesOf(filter, setup);
  const read = (walk: Walk, only: RawBuilder<unknown> = sql`TRUE`): Promise<StockRecord[]> => {
    const keys = [...(walk.rank ? [walk.rank.sql] : []), sql`date`, sql`day_order`, sql`id`];
    const orderBy = sql.join(keys.map((key) => sql`${key} ${sql.raw(order)}`));
    const next = sql`AND ${only} AND ${candidates} AND ${pastCursor(walk)}
      ORDER BY ${orderBy} LIMIT ${batchSize}`;
    return readRows(db, setup.farm.id, RECORDS, next);
  };
  for (let mark = after; ;) {
    // In a large farm one rank fills the batch, and the date index finds that with no sorting.
    const sharing = rank?.sharing?.(mark?.rank);
    let batch = sharing ? await read({ order, after: mark }, sharing) : [];
    if (batch.length < batchSize) batch = await read({ order, rank, after: mark }, rank?.only);
    yield batch.filter(matches);
    const last = batch[batchSize - 1];
    if (!last) return;
    mark = ranked(last, rank?.of(last));
  }
}

/** One more than a page, to learn whether there is another. */
const WANTED = RECORDS_PER_PAGE + 1;

async function firstByRank(
  db: Database,
  setup: Setup,
  filter: RecordFilter,
  walk: Walk,
): Promise<Ranked[]> {
  const found: Ranked[] = [];
  // A search can pass over many candidates, which are better fetched together.
  const batchSize = filter.search ? WANTED * 4 : WANTED;
  for await (const batch of walkRecords(db, setup, filter, { ...walk, batchSize })) {
    found.push(...batch.map((record) => ranked(record, walk.rank?.of(record))));
    if (found.length >= WANTED) break;
  }
  return found;
}

export async function readRecordsPage(
  db: Database,
  setup: Setup,
  { sort = 'date', order = 'desc', after, ...filter }: RecordsQuery,
): Promise<{ records: StockRecord[]; next?: string }> {
  const walk = { order, after: after ? readPageMark(after) : undefined };
  const found = await firstByRank(db, setup, filter, { ...walk, rank: rankBy(sort, order, setup) });
  const last = found.length >= WANTED ? found[RECORDS_PER_PAGE - 1] : undefined;
  return {
    records: found.slice(0, RECORDS_PER_PAGE).map(({ record }) => record),
    next: last && writePageMark(last),
  };
}
