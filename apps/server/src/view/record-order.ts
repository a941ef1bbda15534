import type { Position } from '@stockbook/domain/ledger/placement';
import { day, id } from '@stockbook/domain/model/fields';
import { RECORD_KINDS, type StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { tradeAmounts } from '@stockbook/domain/pricing/price';
import { refuse } from '@stockbook/domain/values/refusal';
import type { RecordSort } from '@stockbook/protocol/view';
import { type } from 'arktype';
import { type RawBuilder, sql } from 'kysely';

export type Order = 'asc' | 'desc';

/** A record's place in a sorted list: by rank, and then in the order that records apply. */
export interface PageMark extends Position {
  rank: number;
}

/** The same number, as PostgreSQL and as JavaScript find it. */
export interface Rank {
  sql: RawBuilder<unknown>;
  of: (record: StockRecord) => number;
  /** The records that have a rank, as its index states them. */
  only?: RawBuilder<unknown>;
  /** A plain condition for the records of one rank, or of the list's first. */
  sharing?: (rank?: number) => RawBuilder<unknown> | undefined;
}

/** A record that names none of `ordered` comes last, whichever way the list runs. */
function placeIn(
  order: Order,
  ordered: readonly string[],
  column: string,
  field: 'kind' | 'stockTypeId' | 'locationId' | 'contactId',
): Rank {
  const [first, none] = order === 'asc' ? [1, ordered.length + 1] : [ordered.length, 0];
  return {
    sql: sql`coalesce(array_position(${ordered}, ${sql.ref(column)}), ${none})`,
    of: (record) => ordered.indexOf(record[field] ?? '') + 1 || none,
    sharing(rank = first) {
      const value = ordered[rank - 1];
      return value ? sql`${sql.ref(column)} = ${value}` : undefined;
    },
  };
}

export function rankBy(sort: RecordSort, order: Order, setup: Setup): Rank | undefined {
  const ids = (rows: readonly { id: string }[]): string[] => rows.map((row) => row.id);
  switch (sort) {
    case 'date':
      return undefined;
    case 'kind':
      return placeIn(order, [...RECORD_KINDS].sort(), 'kind', 'kind');
    case 'stockType':
      return placeIn(order, ids(setup.stockTypes), 'stock_type_id', 'stockTypeId');
    case 'location':
      return placeIn(order, ids(setup.locations), 'location_id', 'locationId');
    case 'contact':
      return placeIn(order, ids(setup.contacts), 'contact_id', 'contactId');
    case 'quantity':
      return {
        sql: sql`quantity_milli`,
        of: (record) => record.quantityMilli,
        only: sql`quantity_milli >= 0`,
      };
    case 'net':
      return {
        sql: sql`net_cents`,
        of: (record) => tradeAmounts(record).netCents,
        only: sql`net_cents IS NOT NULL`,
      };
  }
}

const whole = type('number.integer & number.safe');
const markSchema = type({ rank: whole, date: day, dayOrder: whole, id });

export function writePageMark(mark: PageMark): string {
  return [mark.rank, mark.date, mark.dayOrder, mark.id].join('_');
}

export function readPageMark(text: string): PageMark {
  const [rank, date, dayOrder, recordId] = text.split('_');
  const mark = { rank: Number(rank), date, dayOrder: Number(dayOrder), id: recordId };
  if (!markSchema.allows(mark)) refuse('after', 'There is no such page. Start from the first.');
  return mark;
}
