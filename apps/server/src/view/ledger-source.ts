import { LEDGER_VERSION, loadCheckpoint } from '@stockbook/domain/ledger/checkpoint';
import { comparePositions } from '@stockbook/domain/ledger/placement';
import type { LedgerSource } from '@stockbook/domain/ledger/source';
import { RECORDS } from '@stockbook/domain/model/tables';
import { type DayRange, FIRST_DAY } from '@stockbook/domain/values/day';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database';
import { readRows } from '../farms/read-rows';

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

    valuesOn(day) {
      const valuations = sql`kind = 'valuation' AND deleted_at IS NULL`;
      const latest = sql`AND ${valuations} AND (stock_type_id, date) IN (
        SELECT stock_type_id, max(date) FROM transactions
        WHERE farm_id = ${farmId} AND ${valuations} AND date <= ${day} GROUP BY 1)`;
      return readRows(snapshot, farmId, RECORDS, latest);
    },

    async checkpoint(day, extent) {
      const upToDay = snapshot
        .selectFrom('ledger_checkpoints')
        .where('farm_id', '=', farmId)
        .where('ledger_version', '=', LEDGER_VERSION)
        .where('month', '<=', day);
      const latest = await upToDay
        .select('month')
        .orderBy('month', 'desc')
        .limit(1)
        .executeTakeFirst();
      return loadCheckpoint(latest?.month ?? FIRST_DAY, extent, (part, from) =>
        upToDay.where('month', '>=', from).orderBy('month').select(`${part} as text`).execute(),
      );
    },

    async records(range) {
      const inRange = sql`AND deleted_at IS NULL AND date BETWEEN ${range.from} AND ${range.to}
        ORDER BY date`;
      return (await readRows(snapshot, farmId, RECORDS, inRange)).sort(comparePositions);
    },
  };
}
