import { Refusal } from '@stockbook/domain/values/refusal';
import { ApiError } from '@stockbook/protocol/api-error';
import type { Client } from '@stockbook/protocol/client';
import { finishBackup } from '@stockbook/protocol/sync/routes';
import { countRefused } from '../attention/refused-rows';
import { type Device, readFarm } from '../device';
import { uploadMedia } from '../media/upload-media';
import { describeWaiting, readWaitingMedia } from '../media/waiting-media';
import { StorageError } from '../store/store';
import { withFarmLock, syncTransaction, type SyncTarget, refreshOutboxCounts } from './sync-target';
import { countWaiting, rowCounts, type TableCount } from './outbox';
import { receiveChanges } from './receive';
import { type BackupRun, saveRun, totalOf, updateBackupHistory } from './runs';
import { sendOutbox } from './send';
import { retryIfServerIsBehind, readSyncState, updateSyncState } from './sync-state';

export type BackupProgress =
  { step: 'sending'; done: number; total: number } | { step: 'photos' | 'receiving' };

export interface BackupOptions {
  automatic?: boolean;
  /** Asked between photos. True leaves the rest for the next run. */
  giveWay?: () => boolean;
  onProgress?: (progress: BackupProgress) => void;
}

function describeFailure(error: unknown): NonNullable<BackupRun['error']> {
  if (error instanceof ApiError) return { code: error.code, message: error.message };
  if (error instanceof StorageError || error instanceof Refusal) return { message: error.message };
  return { message: 'The backup stopped on this phone. Nothing is lost. Try again.' };
}

/** One backup of one farm, keeping count as it goes. */
class Run {
  private readonly sent: TableCount[] = [];
  private readonly received: TableCount[] = [];
  private readonly start: Pick<BackupRun, 'id' | 'startedAt' | 'automatic'>;
  private hadSomethingToSend = false;

  constructor(
    private readonly target: SyncTarget,
    private readonly options: BackupOptions,
  ) {
    const { automatic = false } = options;
    this.start = { id: target.device.newId(), startedAt: target.device.now(), automatic };
  }

  async run(): Promise<BackupRun> {
    const error = await retryIfServerIsBehind(this.target, async () => {
      await this.sendRows();
      await this.sendMedia();
      await this.finish();
      this.options.onProgress?.({ step: 'receiving' });
      await receiveChanges(this.target, (counts) => this.received.push(...counts));
    }).then(() => undefined, describeFailure);
    // What failed on the phone may have been the showing of the outbox itself.
    if (error && !error.code) await refreshOutboxCounts(this.target);
    return this.conclude(error);
  }

  private soFar(): BackupRun {
    const counts = { sent: rowCounts(this.sent), received: rowCounts(this.received), refused: 0 };
    return { ...this.start, ...counts, status: 'partial' };
  }

  private async sendRows(): Promise<void> {
    const waiting = await readFarm(this.target.device, this.target.farmId, countWaiting);
    if (waiting.length === 0) return;
    this.hadSomethingToSend ||= totalOf(rowCounts(waiting)) > 0;
    this.sent.length = 0;
    const report = (): void => {
      const [done = 0, total = 0] = [this.sent, waiting].map((each) => totalOf(rowCounts(each)));
      this.options.onProgress?.({ step: 'sending', done, total: Math.max(done, total) });
    };
    report();
    try {
      await sendOutbox(this.target, async (farm, stored) => {
        this.sent.push(...stored);
        if (this.hadSomethingToSend) await saveRun(farm, this.soFar());
        report();
      });
    } finally {
      await refreshOutboxCounts(this.target);
    }
  }

  private async sendMedia(): Promise<void> {
    const { device, client, farmId } = this.target;
    if ((await readFarm(device, farmId, readWaitingMedia)).length > 0) {
      this.hadSomethingToSend = true;
      this.options.onProgress?.({ step: 'photos' });
    }
    // Whatever is not uploaded shows as waiting, and holds nothing else back.
    await uploadMedia(device, client, farmId, this.options.giveWay).catch(() => undefined);
  }

  private async finish(): Promise<void> {
    const { device, client, farmId } = this.target;
    const { unfinished } = await readFarm(device, farmId, readSyncState);
    if (this.start.automatic && !unfinished) return;
    await client.call(finishBackup, { params: { farmId } });
    await syncTransaction(this.target, (farm) =>
      updateSyncState(farm, () => ({ unfinished: false, resending: undefined })),
    );
  }

  private conclude(error: BackupRun['error']): Promise<BackupRun> {
    return syncTransaction(this.target, async (farm) => {
      const finishedAt = this.target.device.now();
      const refused = await countRefused(farm);
      const waitingMedia = describeWaiting(await readWaitingMedia(farm));
      const run = { ...this.soFar(), finishedAt, refused, waitingMedia, error };
      // After a time-out, the server may well have the batch.
      if (error && error.code !== 'timeout' && totalOf(run.sent) === 0) run.status = 'failed';
      if (!error && refused === 0 && !waitingMedia) run.status = 'ok';

      if (this.hadSomethingToSend || !run.automatic) await saveRun(farm, run);
      if (!error) await updateBackupHistory(farm, { syncedAt: finishedAt, deletedOnServer: false });
      if (error?.code === 'farmDeleted') await updateBackupHistory(farm, { deletedOnServer: true });
      return run;
    });
  }
}

/**
 * Sends the farm's changes, then fetches those of other devices. A failure is reported in the run.
 * It rejects only when the device cannot even record that.
 */
export function backUpFarm(
  device: Device,
  client: Client,
  farmId: string,
  options: BackupOptions = {},
): Promise<BackupRun> {
  const target = { device, client, farmId };
  return withFarmLock(target, () => new Run(target, options).run());
}
