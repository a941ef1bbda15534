import { Outdated } from '@stockbook/domain/ledger/outdated';
import type { TableName } from '@stockbook/domain/model/tables';
import type { FarmHooks } from '../farms/hooks';
import type { Target } from '../farms/write-rows';
import type { Merged } from './merge-rows';

export type Written = Map<TableName, Merged['changes']>;

export async function announceLedgerChange(
  { db, farmId }: Target,
  written: Written,
  hooks: FarmHooks,
): Promise<void> {
  const outdated = new Outdated();
  for (const [table, changes] of written) outdated.note(table, changes);
  if (!outdated.from) return;
  for (const tell of hooks.ledgerChanged) await tell(db, farmId, outdated.from);
}
