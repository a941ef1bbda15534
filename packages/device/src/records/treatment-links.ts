import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import type { FarmChange, Patch } from '../farm-change';
import { readRow } from '../store/rows';

interface Edit {
  before?: StockRecord;
  patch: Patch<typeof RECORDS>;
}

/** The product that a treatment took from the shed is re-dated, deleted and brought back with it. */
export async function productUseEdits(change: FarmChange, edits: readonly Edit[]): Promise<Edit[]> {
  const edited = new Set(edits.map(({ before }) => before?.id));
  const following: Edit[] = [];
  for (const { before, patch } of edits) {
    if (!before?.productUseId || edited.has(before.productUseId)) continue;
    const { date, deletedAt } = { ...before, ...patch };
    if (date === before.date && deletedAt === before.deletedAt) continue;
    const use = await readRow(change, RECORDS, before.productUseId);
    const inStep = use?.date === before.date && use.deletedAt === before.deletedAt;
    if (inStep) following.push({ before: use, patch: { date, deletedAt } });
  }
  return following;
}
