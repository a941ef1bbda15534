import type { Client } from '@stockbook/protocol/client';
import { checkBackups, type LatestOnServer } from '@stockbook/protocol/sync/routes';
import equal from 'fast-deep-equal';
import type { Device } from '../device';
import { agreedDigest } from '../media/media-state';
import type { Sqlite } from '../store/sqlite';
import { storedSyncState } from './sync-state';
import { retryIfCut } from './transfer';

async function isUnchanged(
  sql: Sqlite,
  { id, cursor, mediaDigest }: LatestOnServer,
): Promise<boolean> {
  const state = await storedSyncState(id).read(sql);
  return (
    state?.fetchedTo === cursor.changeNumber &&
    // The number alone would not show that the server was put back.
    equal(state.cursors, [cursor]) &&
    !state.unfinished &&
    (await agreedDigest(id).read(sql)) === mediaDigest
  );
}

/** In one request, the farms that the server holds just as this device last left them. */
export async function findUnchangedFarms(
  device: Device,
  client: Client,
  finishIds: string[],
): Promise<Set<string>> {
  const { farms } = await retryIfCut(() => client.call(checkBackups, { body: { finishIds } }));
  return device.store.read(async (sql) => {
    const unchanged = new Set<string>();
    for (const farm of farms) if (await isUnchanged(sql, farm)) unchanged.add(farm.id);
    return unchanged;
  });
}
