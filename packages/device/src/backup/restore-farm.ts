import { RECORDS } from '@stockbook/domain/model/tables';
import { ApiError, hasCode } from '@stockbook/protocol/api-error';
import type { Client } from '@stockbook/protocol/client';
import { countRefused } from '../attention/refused-rows';
import { type Device, newWriterId, readFarm, readFarmUpdate } from '../device';
import { buildLedger, type OldYears } from '../ledger/whole-farm';
import { compareMedia } from '../media/media-state';
import { describeWaiting, readWaitingMedia } from '../media/waiting-media';
import { type FarmCopy, findLiveCopy, removeCopy } from '../store/farm-copy';
import type { Sqlite } from '../store/sqlite';
import { carryOutbox, discardUnsent } from './carry-over';
import {
  type Download,
  DOWNLOAD_SHARE,
  downloadedTo,
  downloadRanges,
  readyDownload,
  requireDownload,
  storedDownload,
} from './download';
import { askForOldYears } from './old-years';
import { withFarmLock, type SyncTarget, refreshOutboxCounts } from './sync-target';
import { countWaiting, hasQueued, readLastEntry, type RowCounts, rowCounts } from './outbox';
import { updateBackupHistory } from './runs';
import { mayPass } from './schedule';
import { checkServer } from './send';
import { retryIfServerIsBehind, readSyncState, senderOf, storedSyncState } from './sync-state';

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
  discard?: Pick<Unsent, 'lastEntry'>;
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
  oldYears: OldYears | undefined,
  { onProgress }: RestoreOptions,
): Promise<void> {
  await device.store.write(
    async (sql) => {
      const download = await requireDownload(sql, farmId);
      const { copy, discardTo } = download;
      const restored = { sql, farmId, copy };
      const replaced = await findLiveCopy(sql, farmId);
      if (replaced) {
        if (discardTo) await discardUnsent(replaced, discardTo);
        await carryOutbox(replaced, restored);
      }
      await sql.run('UPDATE farm_copies SET live = 0 WHERE farm_id = ?', [farmId]);
      await sql.run('UPDATE farm_copies SET live = 1 WHERE copy = ?', [copy]);
      // The server's figures know nothing of records that it has not been sent.
      const hasUnsent = await hasQueued(restored, RECORDS);
      await buildLedger(restored, hasUnsent ? undefined : oldYears, (done) =>
        onProgress?.(DOWNLOAD_SHARE + done * (1 - DOWNLOAD_SHARE)),
      );
      const fetchedTo = downloadedTo(download);
      await storedSyncState(farmId).write(sql, {
        ...senderOf(download),
        fetchedTo,
        ownChanges: [],
      });
      await storedDownload(farmId).write(sql, undefined);
      await updateBackupHistory(restored, {
        syncedAt: device.now(),
        deletedOnServer: false,
        failure: undefined,
      });
      return readFarmUpdate(
        restored,
        device.today(),
        device.workingSet.isOpen(farmId) ? undefined : [],
      );
    },
    (update) => {
      // This device may have written versions that it no longer holds. Under its old name, its
      // next edit would claim to have seen them.
      device.writerId = newWriterId(device.newId);
      device.workingSet.show(update);
    },
  );
}

function readSpareCopies(sql: Sqlite): Promise<{ copy: number; farmId: string }[]> {
  return sql.all('SELECT copy, farm_id AS farmId FROM farm_copies WHERE NOT live');
}

/** The restores that have begun and not ended, by farm. */
export function readDownloads({ store }: Device): Promise<Map<string, Download>> {
  return store.read(async (sql) => {
    const downloads = new Map<string, Download>();
    for (const { farmId } of await readSpareCopies(sql)) {
      const download = await storedDownload(farmId).read(sql);
      if (download) downloads.set(farmId, download);
    }
    return downloads;
  });
}

/** Frees the space of the copies that a restore has replaced or given up. */
export function removeSpareCopies({ store }: Device): Promise<void> {
  return store.writeRepeatable(async (sql) => {
    for (const spare of await readSpareCopies(sql)) {
      const download = await storedDownload(spare.farmId).read(sql);
      if (download?.copy !== spare.copy) await removeCopy({ sql, ...spare });
    }
  });
}

export async function stopRestore(device: Device, farmId: string): Promise<void> {
  await device.store.write((sql) => storedDownload(farmId).write(sql, undefined));
  await removeSpareCopies(device);
}

async function downloadAndSwap(target: SyncTarget, options: RestoreOptions): Promise<void> {
  const { device, farmId } = target;
  await readyDownload(target, options.discard?.lastEntry);
  await downloadRanges(target, 'planned', options.onProgress);
  // Until here the farm's backups go on, and what they have sent is in the open range.
  await withFarmLock(target, async () => {
    await downloadRanges(target, 'open');
    const oldYears = await askForOldYears(target);
    // What the server has lost since it was last asked counts as unsent, and so survives.
    if (await device.store.read((sql) => findLiveCopy(sql, farmId))) {
      await retryIfServerIsBehind(target, () => checkServer(target));
    }
    await swapIn(target, oldYears, options);
  });
}

/**
 * Downloads a farm, onto a new phone or over the one here, one call at a time. If it rejects, no
 * farm has changed. After a failure that may pass, the next call goes on from where it stopped.
 */
export async function restoreFarm(
  device: Device,
  client: Client,
  farmId: string,
  options: RestoreOptions = {},
): Promise<void> {
  const target = { device, client, farmId };
  try {
    await downloadAndSwap(target, options).catch(async (error: unknown) => {
      // The server was put back, so what has been downloaded is of a history that it has lost.
      if (!hasCode(error, 'conflict')) throw error;
      await stopRestore(device, farmId);
      await downloadAndSwap(target, options);
    });
  } catch (error) {
    // Above all on a full phone, where half a download would leave no room for a record.
    const goesOn = error instanceof ApiError && mayPass(error);
    if (!goesOn) await stopRestore(device, farmId).catch(() => undefined);
    throw error;
  }
  // Neither must change the outcome: the next start frees the space, and the next backup compares.
  await removeSpareCopies(device).catch(() => undefined);
  await compareMedia(device, client, farmId).catch(() => undefined);
  options.onProgress?.(1);
}
