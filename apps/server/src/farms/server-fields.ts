import { isDeepStrictEqual } from 'node:util';
import { SERVER_OWNED_FIELDS, type StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import type { Database } from '../db/database';
import { type FarmWrite, writeFarm } from './farm-write';
import { readRowsById } from './read-rows';

export type ServerFields = Pick<StockRecord, 'id' | (typeof SERVER_OWNED_FIELDS)[number]>;

/**
 * Sets server-owned fields, which devices get by their ordinary fetch. An undefined field is
 * cleared, and one that is left out is kept. It makes no new version, so it conflicts with no edit.
 */
export async function putServerFields(
  write: FarmWrite,
  patches: readonly ServerFields[],
): Promise<void> {
  const byId = new Map(patches.map((patch) => [patch.id, patch]));
  const stored = await readRowsById(write.db, write.farmId, RECORDS, [...byId.keys()]);
  const changed = stored.flatMap((before) => {
    const after = { ...before, ...byId.get(before.id) };
    return SERVER_OWNED_FIELDS.some((field) => !isDeepStrictEqual(after[field], before[field]))
      ? after
      : [];
  });
  await write.put(RECORDS, changed);
}

/** The same, as a write of its own. */
export function writeServerFields(
  db: Database,
  farmId: string,
  patches: readonly ServerFields[],
): Promise<void> {
  return writeFarm(db, farmId, (write) => putServerFields(write, patches));
}
