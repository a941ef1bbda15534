import { hasCode } from '@stockbook/protocol/api-error';
import type { Cursor } from '@stockbook/protocol/sync/cursor';
import pg from 'pg';
import type { Database } from '../db/database';
import { beginAdding, takeChangeNumber } from '../farms/farm-write';
import { holdsAny } from '../farms/read-rows';
import { addRows } from '../farms/write-rows';
import type { FeatureParts } from '../feature';
import type { CheckedBatch } from './check-rows';
import { requireCursors } from './cursors';
import { announceLedgerChange, type Written } from './ledger-change';
import { isStoredAsSent } from './merge-rows';

/** A unique violation, and the deadlock of two writes that add the same rows in different orders. */
const LOST_RACE = ['23505', '40P01'];

async function isAllNew(db: Database, { farmId, rows }: CheckedBatch): Promise<boolean> {
  for (const [table, sent] of rows) {
    if (!sent.every((row) => isStoredAsSent(table, row))) return false;
    const ids = sent.map(({ id }) => id);
    if (await holdsAny(db, farmId, table, ids)) return false;
  }
  return rows.size > 0;
}

/**
 * The quick way to store a batch that has nothing to merge, as nearly all of a first backup's have.
 * Undefined, with nothing stored, for any other, or if another write gets to its rows or farm first.
 */
export async function addBatch(
  { db: pool, farmHooks }: FeatureParts,
  batch: CheckedBatch,
): Promise<Cursor | undefined> {
  const { userId, farmId, cursors, rows } = batch;
  if (batch.farm || rows.has('farms') || !(await isAllNew(pool, batch))) return undefined;
  try {
    return await pool.transaction().execute(async (db) => {
      const target = { db, farmId, ownerId: userId, writeId: await beginAdding(db, farmId) };
      await requireCursors(db, farmId, cursors);
      const written: Written = new Map();
      let size = 0;
      for (const [table, sent] of rows) {
        size += await addRows(target, table, sent);
        const changes = sent.map((after) => ({ after }));
        written.set(table, changes);
      }
      await announceLedgerChange(target, written, farmHooks);
      // Last, since from here to the commit the farm's other batches wait.
      return takeChangeNumber(target, size);
    });
  } catch (error) {
    const lostRace = error instanceof pg.DatabaseError && LOST_RACE.includes(error.code ?? '');
    if (lostRace || hasCode(error, 'notFound')) return undefined;
    throw error;
  }
}
