import { loadCheckpoint } from '@stockbook/domain/ledger/checkpoint';
import { comparePositions } from '@stockbook/domain/ledger/placement';
import type { LedgerSource, Wanted } from '@stockbook/domain/ledger/source';
import type { Summary } from '@stockbook/domain/ledger/summary';
import { fieldsWith } from '@stockbook/domain/model/record';
import { idsOf } from '@stockbook/domain/model/row';
import { RECORDS } from '@stockbook/domain/model/tables';
import {
  addDays,
  addMonths,
  type DayRange,
  FIRST_DAY,
  startOfMonth,
} from '@stockbook/domain/values/day';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database';
import { fieldsJson, readRows, readRowsById } from '../farms/read-rows';
import { savedCheckpoints } from './tables';

const LEDGER_FIELDS = fieldsJson(RECORDS, ['id', ...fieldsWith({ ledger: true })]);

async function readSpan(db: Database, farmId: string): Promise<DayRange | undefined> {
  // Asked for min or max, PostgreSQL scans a farm that it has no statistics on yet.
  const end = (order: 'ASC' | 'DESC'): RawBuilder<unknown> => sql`
    (SELECT date FROM transactions WHERE farm_id = ${farmId} AND deleted_at IS NULL
     ORDER BY 1 ${sql.raw(order)} LIMIT 1)`;
  const { rows } = await sql<DayRange | { from: null }>`
    SELECT ${end('ASC')} AS "from", ${end('DESC')} AS "to"`.execute(db);
  const [span] = rows;
  return span?.from ? span : undefined;
}

function isWanted(wanted: Wanted | undefined): RawBuilder<unknown> {
  if (wanted === 'listings') return sql`animals IS NOT NULL`;
  return Array.isArray(wanted) ? sql`kind = ANY(${wanted}::text[])` : sql`TRUE`;
}

/** `snapshot` must not change between reads, as `inSnapshot` ensures. */
export function ledgerSource(snapshot: Database, farmId: string): LedgerSource {
  let span: Promise<DayRange | undefined> | undefined;
  return {
    span: () => (span ??= readSpan(snapshot, farmId)),

    animals: () => readRows(snapshot, farmId, 'animals'),

    owedOn(day) {
      const owed = sql`AND (unpaid OR xero_unpaid OR coalesce(paid_on, xero_paid_on) IS NOT NULL)
        AND deleted_at IS NULL AND coalesce(paid_on, xero_paid_on, 'infinity') > ${day}`;
      return readRows(snapshot, farmId, RECORDS, owed);
    },

    breeding({ from, to }) {
      const bred = sql`AND (kind IN ('mating', 'scanning', 'birth', 'weaning') OR in_young)
        AND deleted_at IS NULL AND date BETWEEN ${from} AND ${to}`;
      return readRows(snapshot, farmId, RECORDS, bred);
    },

    async valuesOn(day) {
      // With no statistics on a new farm, PostgreSQL would make a join a loop within a loop.
      const { rows } = await sql<{ id: string }>`
        SELECT id FROM (
          SELECT id, date = max(date) OVER (PARTITION BY stock_type_id) AS latest FROM transactions
          WHERE farm_id = ${farmId} AND kind = 'valuation' AND deleted_at IS NULL AND date <= ${day}
        ) AS valuations WHERE latest`.execute(snapshot);
      return readRowsById(snapshot, farmId, RECORDS, idsOf(rows));
    },

    async checkpoint(day, extent) {
      const upToDay = savedCheckpoints(snapshot, farmId).where('month', '<=', day);
      const latest = await upToDay
        .select('month')
        .orderBy('month', 'desc')
        .limit(1)
        .executeTakeFirst();
      return loadCheckpoint(latest?.month ?? FIRST_DAY, extent, (part, from) =>
        upToDay.where('month', '>=', from).orderBy('month').select(`${part} as text`).execute(),
      );
    },

    async summaries({ from, to }) {
      const saved = await savedCheckpoints(snapshot, farmId)
        .select(['month', 'summary'])
        .where('month', '>', addMonths(startOfMonth(addDays(from, -1)), 1))
        .where('month', '<=', addDays(to, 1))
        .execute();
      return new Map(
        saved.map(({ month, summary }) => [addMonths(month, -1), JSON.parse(summary) as Summary]),
      );
    },

    async records(range, wanted) {
      const inRange = sql`AND deleted_at IS NULL AND date BETWEEN ${range.from} AND ${range.to}
        AND ${isWanted(wanted)} ORDER BY date`;
      const json = wanted === 'ledgerFields' ? LEDGER_FIELDS : undefined;
      return (await readRows(snapshot, farmId, RECORDS, inRange, json)).sort(comparePositions);
    },
  };
}
