import type { Asking } from '@stockbook/domain/corrections/question';
import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import type { FarmChange, Patch } from '../farm-change';
import { checkAgainstLedger, writeRecord } from './save-record';

/** One record of a save: a new one, or a patch to `before`. */
export interface Line {
  before?: StockRecord;
  patch: Patch<typeof RECORDS>;
  id?: string;
  /** The version that an edit's form was filled from. */
  opened?: StockRecord;
}

export async function writeRecords(
  change: FarmChange,
  lines: readonly Line[],
  asking: Asking = {},
): Promise<StockRecord[]> {
  const saved: StockRecord[] = [];
  for (const { before, patch, id, opened } of lines) {
    const input = { ...before, ...patch } as StockRecord;
    if (input.deletedAt) {
      const edit = { before, after: change.version(RECORDS, before, patch) };
      await checkAgainstLedger(change, edit);
      await change.write(RECORDS, [edit]);
      saved.push(edit.after);
    } else saved.push(await writeRecord(change, before, input, { ...asking, id, opened }));
  }
  return saved;
}
