import { Refusal } from '@stockbook/domain/values/refusal';
import { ApiError, isLostSignal } from '@stockbook/protocol/api-error';
import type { Client } from '@stockbook/protocol/client';
import { finishBackup } from '@stockbook/protocol/sync/routes';
import { countRefused } from '../attention/refused-rows';
import { type Device, readFarm } from '../device';
import { compareMedia } from '../media/media-state';
import { uploadMedia } from '../media/upload-media';
import { describeWaiting, readWaitingMedia } from '../media/waiting-media';
import type { FarmCopy } from '../store/farm-copy';
import { StorageError } from '../store/store';
import { countWaiting, hasWaitingRows, rowCounts, type TableCount } from './outbox';
import { receiveChanges } from './receive';
import { type BackupRun, type Failure, saveRun, totalOf, updateBackupHistory } from './runs';
import { sendOutbox } from './send';
import { readSyncState, retryIfServerIsBehind, updateSyncState } from './sync-state';
import {
  refreshOutboxCounts,
  repeatableTransaction,
  type SyncTarget,
  withFarmLock,
} from './sync-target';
import { retryIfCut } from './transfer';

/** Photos count in part, as their pieces arrive. */
export type BackupProgress =
  { step: 'sending' | 'photos'; done: number; total: number } | { step: 'receiving'; done: number };

export interface BackupOptions {
  automatic?: boolean;
  onProgress?: (progress: BackupProgress) => void;
}

export function describeFailure(error: unknown): Failure {
  if (error instanceof ApiError) return { code: error.code, message: error.message };
  if (error instanceof StorageError || error instanceof Refusal) return { message: error.message };
  return { message: 'The backup stopped on this device. Nothing is lost. Try again.' };
}

/**
 * One backup of one farm, keeping count as it goes. Each step gives the run so far, with any
 * failure in it, and rejects only when the device cannot even record that.
 */
export class FarmBackup {
  private readonly sent: TableCount[] = [];
  private readonly received: TableCount[] = [];
  private readonly start: Pick<BackupRun, 'id' | 'startedAt' | 'automatic'>;
  private hadSomethingToSend = false;
  private reachedPhotos = false;
  /** What sending has shown the link to take, which saves fetching from feeling its way again. */
  private bytesAtOnce: number | undefined;

  constructor(
    readonly target: SyncTarget,
    private readonly options: BackupOptions,
  ) {
    const { automatic = false } = options;
    this.start = { id: target.device.newId(), startedAt: target.device.now(), automatic };
  }

  /** Sends the farm's rows, and fetches those of other devices. */
  exchangeRows(): Promise<BackupRun> {
    return this.exchange({ photosFollow: true });
  }

  /** It takes no lock, so nothing else waits for it. `giveWay` leaves the rest for the next run. */
  async sendPhotos(giveWay?: AbortSignal): Promise<BackupRun> {
    this.hadSomethingToSend = this.reachedPhotos = true;
    try {
      await uploadMedia(this.target, giveWay, (done, total) =>
        this.options.onProgress?.({ step: 'photos', done, total }),
      );
    } catch (error) {
      // After any other failure the photo shows as waiting, and holds nothing else back.
      if (isLostSignal(error)) return this.conclude(describeFailure(error));
    }
    if (giveWay?.aborted) return readFarm(this.target.device, this.target.farmId, this.result);
    return this.exchange({ photosFollow: false });
  }

  /** Records that the server was found to have every row, or else why it was not. */
  conclude(error?: Failure): Promise<BackupRun> {
    return repeatableTransaction(this.target, async (farm) => {
      const run = await this.result(farm, error);
      if (this.hadSomethingToSend || !run.automatic) await saveRun(farm, run);
      await updateBackupHistory(farm, {
        failure: error,
        ...(!error && { syncedAt: run.finishedAt, deletedOnServer: false }),
        ...(error?.code === 'farmDeleted' && { deletedOnServer: true }),
      });
      return run;
    });
  }

  private exchange({ photosFollow }: { photosFollow: boolean }): Promise<BackupRun> {
    const { device, client, farmId } = this.target;
    const steps = async (): Promise<void> => {
      await this.sendRows();
      // What follows a backup on the server, such as an invoice, may want the photos.
      const photos = photosFollow ? await readFarm(device, farmId, readWaitingMedia) : [];
      if (photos.length === 0) await this.finish();
      await this.receive();
      // What arrived may have called for a row of this device's own.
      if (await readFarm(device, farmId, hasWaitingRows)) await this.sendRows();
      await retryIfCut(() => compareMedia(device, client, farmId));
    };
    return withFarmLock(this.target, async () => {
      const sentBefore = this.sent.length;
      const error = await retryIfServerIsBehind(this.target, () => {
        this.sent.length = sentBefore;
        return steps();
      }).then(() => undefined, describeFailure);
      // What failed on the phone may have been the showing of the outbox itself.
      if (error && !error.code) await refreshOutboxCounts(this.target);
      return this.conclude(error);
    });
  }

  private soFar(): BackupRun {
    const counts = { sent: rowCounts(this.sent), received: rowCounts(this.received), refused: 0 };
    return { ...this.start, ...counts, status: 'partial' };
  }

  private readonly result = async (farm: FarmCopy, error?: Failure): Promise<BackupRun> => {
    const refused = await countRefused(farm);
    const waitingMedia = describeWaiting(await readWaitingMedia(farm));
    const finishedAt = this.target.device.now();
    const run = { ...this.soFar(), finishedAt, refused, waitingMedia, error };
    // After a time-out, the server may well have the batch.
    const gotSomeWay = this.reachedPhotos || totalOf(run.sent) > 0 || error?.code === 'timeout';
    if (error && !gotSomeWay) run.status = 'failed';
    if (!error && refused === 0 && !waitingMedia) run.status = 'ok';
    return run;
  };

  private async sendRows(): Promise<void> {
    const waiting = await readFarm(this.target.device, this.target.farmId, countWaiting);
    if (waiting.length === 0) return;
    const total = totalOf(rowCounts([...this.sent, ...waiting]));
    this.hadSomethingToSend ||= total > 0;
    const report = (): void => {
      const done = totalOf(rowCounts(this.sent));
      this.options.onProgress?.({ step: 'sending', done, total: Math.max(done, total) });
    };
    report();
    try {
      this.bytesAtOnce = await sendOutbox(this.target, async (farm, stored) => {
        this.sent.push(...stored);
        if (this.hadSomethingToSend) await saveRun(farm, this.soFar());
        report();
      });
    } finally {
      await refreshOutboxCounts(this.target);
    }
  }

  private async finish(): Promise<void> {
    const { device, client, farmId } = this.target;
    const { unfinished } = await readFarm(device, farmId, readSyncState);
    if (this.start.automatic && !unfinished) return;
    await retryIfCut(() => client.call(finishBackup, { params: { farmId } }));
    await repeatableTransaction(this.target, (farm) =>
      updateSyncState(farm, () => ({ unfinished: false, resending: undefined })),
    );
  }

  private receive(): Promise<void> {
    this.options.onProgress?.({ step: 'receiving', done: 0 });
    const onReceived = (counts: TableCount[]): void => {
      this.received.push(...counts);
      this.options.onProgress?.({ step: 'receiving', done: totalOf(rowCounts(this.received)) });
    };
    return receiveChanges(this.target, onReceived, this.bytesAtOnce);
  }
}

export function hasPhotosToSend({ waitingMedia, error }: BackupRun): boolean {
  // Fetching may need a subscription, and sending never does.
  return waitingMedia !== undefined && (!error || error.code === 'subscriptionRequired');
}

/** Sends the farm's changes, fetches those of other devices, and then sends its photos. */
export async function backUpFarm(
  device: Device,
  client: Client,
  farmId: string,
  options: BackupOptions = {},
): Promise<BackupRun> {
  const backup = new FarmBackup({ device, client, farmId }, options);
  const run = await backup.exchangeRows();
  return hasPhotosToSend(run) ? backup.sendPhotos() : run;
}
