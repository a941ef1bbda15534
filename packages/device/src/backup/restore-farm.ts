import type { Client } from '@stockbook/protocol/client';
import { countRefused } from '../attention/refused-rows';
import { type Device, newWriterId, readFarm, readFarmUpdate } from '../device';
import { rebuildLedger } from '../ledger/rebuild';
import { compareMedia } from '../media/media-state';
import { describeWaiting, readWaitingMedia } from '../media/waiting-media';
import { addCopy, type FarmCopy, findLiveCopy, removeCopy } from '../store/farm-copy';
import { carryOutbox, discardUnsent } from './carry-over';
import { downloadFarm } from './download';
import { withFarmLock, type SyncTarget, refreshOutboxCounts } from './sync-target';
import { countWaiting, readLastEntry, type RowCounts, rowCounts } from './outbox';
import { updateBackupHistory } from './runs';
import { checkServer } from './send';
import {
  retryIfServerIsBehind,
  readSyncState,
  storedSyncState,
  type SyncState,
} from './sync-state';

/** The download's share of the progress bar. Working out the stock takes the rest. */
const DOWNLOAD_SHARE = 0.7;

/** What this device has of a farm and the server lacks. */
export interface Unsent {
  counts: RowCounts;
  /** The server lost changes, and the counts are of all that could be among them. */
  uncertain: boolean;
  refused: number;
  waitingMedia?: string;
  lastEntry: number;
}

export interface RestoreOptions {
  /** What the user was shown and chose to give up. Any other unsent change survives. */
  discard?: Unsent;
  onProgress?: (fraction: number) => void;
}

async function readUnsent(farm: FarmCopy): Promise<Unsent> {
  return {
    counts: rowCounts(await countWaiting(farm)),
    uncertain: (await readSyncState(farm)).resending ?? false,
    refused: await countRefused(farm),
    waitingMedia: describeWaiting(await readWaitingMedia(farm)),
    lastEntry: await readLastEntry(farm.sql),
  };
}

/** For a restore's confirmation. It asks the server first, which may have lost what it once had. */
export function findUnsent(device: Device, client: Client, farmId: string): Promise<Unsent> {
  const target = { device, client, farmId };
  return withFarmLock(target, async () => {
    await retryIfServerIsBehind(target, () => checkServer(target));
    await compareMedia(device, client, farmId);
    await refreshOutboxCounts(target);
    return readFarm(device, farmId, readUnsent);
  });
}

/** The one transaction in which the downloaded copy becomes the farm. */
async function swapIn(
  { device, farmId }: SyncTarget,
  copy: number,
  state: SyncState,
  { discard, onProgress }: RestoreOptions,
): Promise<void> {
  await device.store.write(
    async (sql) => {
      const restored = { sql, farmId, copy };
      const replaced = await findLiveCopy(sql, farmId);
      if (replaced) {
        if (discard) await discardUnsent(replaced, discard.lastEntry);
        await carryOutbox(replaced, restored);
      }
      await sql.run('UPDATE farm_copies SET live = 0 WHERE farm_id = ?', [farmId]);
      await sql.run('UPDATE farm_copies SET live = 1 WHERE copy = ?', [copy]);
      await rebuildLedger(restored, {
        onProgress: (done) => onProgress?.(DOWNLOAD_SHARE + done * (1 - DOWNLOAD_SHARE)),
      });
      await storedSyncState(farmId).write(sql, state);
      await updateBackupHistory(restored, { syncedAt: device.now(), deletedOnServer: false });
      return readFarmUpdate(restored, device.workingSet.isOpen(farmId) ? undefined : []);
    },
    (update) => {
      // This device may have written versions that it no longer holds. Under its old name, its
      // next edit would claim to have seen them.
      device.writerId = newWriterId(device.newId);
      device.workingSet.show(update);
    },
  );
}

const SPARE_COPIES = 'SELECT copy, farm_id AS farmId FROM farm_copies WHERE NOT live';

function removeSpareCopiesOf({ device, farmId }: SyncTarget): Promise<void> {
  return device.store.write(async (sql) => {
    const spare = await sql.all<{ copy: number }>(`${SPARE_COPIES} AND farm_id = ?`, [farmId]);
    for (const { copy } of spare) await removeCopy({ sql, farmId, copy });
  });
}

/** Frees the space of any restore that the app's closing cut short. */
export async function removeSpareCopies(device: Device, client: Client): Promise<void> {
  const spare = await device.store.read((sql) => sql.all<{ farmId: string }>(SPARE_COPIES));
  for (const { farmId } of spare) {
    const target = { device, client, farmId };
    await withFarmLock(target, () => removeSpareCopiesOf(target));
  }
}

/** Downloads a farm, onto a new phone or over the one here. If it rejects, nothing has changed. */
export function restoreFarm(
  device: Device,
  client: Client,
  farmId: string,
  { discard, onProgress }: RestoreOptions = {},
): Promise<void> {
  const target = { device, client, farmId };
  return withFarmLock(target, async () => {
    try {
      const { copy } = await device.store.write((sql) => addCopy(sql, farmId, false));
      const state = await downloadFarm(target, copy, (done) => onProgress?.(done * DOWNLOAD_SHARE));
      // What the server has lost since it was last asked counts as unsent, and so survives.
      if (await device.store.read((sql) => findLiveCopy(sql, farmId))) {
        await retryIfServerIsBehind(target, () => checkServer(target));
      }
      await swapIn(target, copy, state, { discard, onProgress });
      // This starts the photos on their way. If it fails, the next backup does the same.
      await compareMedia(device, client, farmId).catch(() => undefined);
      onProgress?.(1);
    } finally {
      // Failing to free the space must not change the outcome. The next start tries again.
      await removeSpareCopiesOf(target).catch(() => undefined);
    }
  });
}
