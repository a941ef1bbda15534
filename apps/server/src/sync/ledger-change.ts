import { Outdated } from '@stockbook/domain/ledger/outdated';
import type { TableName } from '@stockbook/domain/model/tables';
import type { Day } from '@stockbook/domain/values/day';
import { type Expression, sql } from 'kysely';
import type { FarmHooks } from '../farms/hooks';
import { spanning } from '../farms/read-rows';
import type { Target } from '../farms/write-rows';
import type { Merged } from './merge-rows';

export type Written = Map<TableName, Merged['changes']>;

/** A treatment covers what its record covers, so it changes when the record does. */
function firstTreatmentOf(farmId: string, recordIds: string[]): Expression<Day | null> {
  return sql`(
    SELECT min(health ->> 'date')::date FROM attachments WHERE farm_id = ${farmId}
    AND parent_type = 'transaction' AND ${spanning('parent_id', recordIds)})`;
}

/** Call it with the farm's row locked, so that listeners see all that came before. */
export async function announceLedgerChange(
  { db, farmId }: Target,
  written: Written,
  hooks: FarmHooks,
): Promise<void> {
  const outdated = new Outdated();
  for (const [table, changes] of written) outdated.note(table, changes);
  if (!outdated.from) return;
  const recordIds = outdated.records.map(({ after }) => after.id);
  const from = sql<Day>`least(${outdated.from}::date, ${firstTreatmentOf(farmId, recordIds)})`;
  for (const tell of hooks.ledgerChanged) await tell(db, farmId, from);
}
