import type { Farm } from '@stockbook/domain/model/farm';
import type { Row } from '@stockbook/domain/model/row';
import { TABLE_NAMES } from '@stockbook/domain/model/tables';
import { ApiError } from '@stockbook/protocol/api-error';
import type { BatchReply } from '@stockbook/protocol/sync/routes';
import type { Database } from '../db/database';
import { type FarmWrite, writeFarm } from '../farms/farm-write';
import type { FarmHooks } from '../farms/hooks';
import { latestCursor } from '../farms/latest-cursor';
import { farmNotFound, readRowsById } from '../farms/read-rows';
import { insertFarm } from '../farms/write-rows';
import type { FeatureParts } from '../feature';
import { type CheckedBatch, rowProblem } from './check-rows';
import { requireCursors } from './cursors';
import { enrolDevice } from './devices';
import { missingHistory, type PastVersion } from './keep-versions';
import { announceLedgerChange, type Written } from './ledger-change';
import { mergeRows } from './merge-rows';

async function createIfNew(db: Database, batch: CheckedBatch): Promise<void> {
  const { userId, farmId, deviceId } = batch;
  const problem = rowProblem(farmId, 'farms', batch.farm);
  if (problem) {
    // Where the farm exists, a bad version of its row is refused like any other.
    if ((await readRowsById(db, farmId, 'farms', [farmId])).length > 0) return;
    throw new ApiError('invalid', problem);
  }
  const farm = batch.farm as Farm;
  if (!(await insertFarm(db, userId, farm))) return;
  await writeFarm(db, farmId, (write) => write.put('farms', [farm]));
  await enrolDevice(db, farmId, deviceId);
}

/** True when it wrote something, and only rows just as they were sent. */
async function mergeTables(
  write: FarmWrite,
  sentByTable: CheckedBatch['rows'],
  hooks: FarmHooks,
): Promise<boolean> {
  const { db, farmId } = write;
  const written: Written = new Map();
  const conflicts: Row[] = [];
  const outdated: PastVersion[] = [];
  let asSent = true;
  // Revisions come last, by when every other table's conflicts are known.
  for (const table of TABLE_NAMES) {
    const sent = sentByTable.get(table) ?? [];
    const rows =
      table === 'revisions'
        ? [...sent, ...conflicts, ...(await missingHistory(write, outdated, sent))]
        : sent;
    if (rows.length === 0) continue;
    const ids = rows.map(({ id }) => id);
    const merged = mergeRows(table, await readRowsById(db, farmId, table, ids), rows);
    conflicts.push(...merged.conflicts);
    outdated.push(...merged.outdated);
    if (merged.changes.length === 0) continue;

    const changed = merged.changes.map(({ after }) => after);
    await write.put(table, changed);
    written.set(table, merged.changes);
    const untouched = new Set(sent);
    asSent &&= changed.every((row) => untouched.has(row));
  }
  await announceLedgerChange(write, written, hooks);
  return asSent && written.size > 0;
}

/** Stores any batch: it creates the farm if need be, and decides between versions of a row. */
export function mergeBatch(
  { db, farmHooks }: FeatureParts,
  batch: CheckedBatch,
): Promise<Pick<BatchReply, 'cursor' | 'storedAsSent'>> {
  const { userId, farmId } = batch;
  return db.transaction().execute(async (open) => {
    if (batch.farm) await createIfNew(open, batch);
    await requireCursors(open, farmId, batch.cursors);
    const storedAsSent = await writeFarm(open, farmId, (write) => {
      // Another account may have taken a new farm's id since this call was admitted.
      if (write.ownerId !== userId) throw farmNotFound();
      return mergeTables(write, batch.rows, farmHooks);
    });
    return { storedAsSent, cursor: await latestCursor(open, farmId) };
  });
}
