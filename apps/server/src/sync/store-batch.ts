import type { Farm } from '@stockbook/domain/model/farm';
import type { Row } from '@stockbook/domain/model/row';
import { TABLE_NAMES, type TableName } from '@stockbook/domain/model/tables';
import { ApiError } from '@stockbook/protocol/api-error';
import type { Batch, BatchReply } from '@stockbook/protocol/sync/routes';
import type { Database } from '../db/database';
import { type FarmWrite, writeFarm } from '../farms/farm-write';
import type { FarmHooks } from '../farms/hooks';
import { farmNotFound, mayHoldAny, readRowsById } from '../farms/read-rows';
import { type EncodedRows, encodeRows, insertFarm } from '../farms/write-rows';
import type { FeatureParts } from '../feature';
import { type CheckedRows, checkRows, rowProblem } from './check-rows';
import { latestCursor, requireCursors } from './cursors';
import { enrolDevice, isEnrolled, passFor } from './devices';
import { missingHistory, type PastVersion } from './keep-versions';
import { firstChangedDay } from './ledger-change';
import { type Merged, mergeRows } from './merge-rows';

interface BatchCall {
  userId: string;
  farmId: string;
  body: Batch;
}

async function createIfNew(db: Database, { userId, farmId, body }: BatchCall): Promise<void> {
  const problem = rowProblem(farmId, 'farms', body.farm);
  if (problem) {
    // Where the farm exists, a bad version of its row is refused like any other.
    if ((await readRowsById(db, farmId, 'farms', [farmId])).length > 0) return;
    throw new ApiError('invalid', problem);
  }
  const farm = body.farm as Farm;
  if (!(await insertFarm(db, userId, farm))) return;
  await writeFarm(db, farmId, (write) => write.put('farms', [farm]));
  await enrolDevice(db, farmId, body.deviceId);
}

/** True when it wrote something, and only rows just as they were sent. */
async function mergeBatch(
  write: FarmWrite,
  accepted: CheckedRows['accepted'],
  encoded: readonly EncodedRows[],
  hooks: FarmHooks,
): Promise<boolean> {
  const { db, farmId } = write;
  const written = new Map<TableName, Merged['changes']>();
  const conflicts: Row[] = [];
  const outdated: PastVersion[] = [];
  let asSent = true;
  // Revisions come last, by when every other table's conflicts are known.
  for (const table of TABLE_NAMES) {
    const sent = accepted.get(table) ?? [];
    const rows =
      table === 'revisions'
        ? [...sent, ...conflicts, ...(await missingHistory(write, outdated, sent))]
        : sent;
    if (rows.length === 0) continue;
    const ids = rows.map(({ id }) => id);
    const stored = (await mayHoldAny(db, farmId, table, ids))
      ? await readRowsById(db, farmId, table, ids)
      : [];
    const merged = mergeRows(table, stored, rows);
    conflicts.push(...merged.conflicts);
    outdated.push(...merged.outdated);
    if (merged.changes.length === 0) continue;

    const changed = merged.changes.map(({ after }) => after);
    const untouched = new Set(sent);
    const tableAsSent = changed.every((row) => untouched.has(row));
    const allNew = tableAsSent && stored.length === 0 && changed.length === sent.length;
    const ready = allNew && encoded.find((each) => each.table === table);
    await (ready ? write.add(ready) : write.put(table, changed));
    written.set(table, merged.changes);
    asSent &&= tableAsSent;
  }
  const from = firstChangedDay(farmId, written);
  if (from) for (const tell of hooks.ledgerChanged) await tell(db, farmId, from);
  return asSent && written.size > 0;
}

/** One transaction: the batch is stored whole, but for the rows that it reports as refused. */
export async function storeBatch(
  { db, secret, farmHooks }: FeatureParts,
  call: BatchCall,
): Promise<BatchReply> {
  const { userId, farmId, body } = call;
  const { accepted, refused } = await checkRows(farmId, body.rows);
  // A farm's batches take turns at its lock, so all that can be done ahead of it is.
  const encoded = await Promise.all([...accepted].map(([table, rows]) => encodeRows(table, rows)));
  const stored = await db.transaction().execute(async (open) => {
    if (body.farm) await createIfNew(open, call);
    await requireCursors(open, farmId, body.cursors);
    const storedAsSent = await writeFarm(open, farmId, (write) => {
      // Another account may have taken a new farm's id since this call was admitted.
      if (write.ownerId !== userId) throw farmNotFound();
      return mergeBatch(write, accepted, encoded, farmHooks);
    });
    return { storedAsSent, cursor: await latestCursor(open, farmId) };
  });
  const needsPass = !body.pass && (await isEnrolled(db, farmId, body.deviceId));
  return { ...stored, refused, ...(needsPass && { pass: passFor(secret, farmId, body.deviceId) }) };
}
