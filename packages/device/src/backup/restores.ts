import { isLostSignal } from '@stockbook/protocol/api-error';
import type { Client } from '@stockbook/protocol/client';
import type { Device } from '../device';
import { downloadedShare } from './download';
import {
  readDownloads,
  removeSpareCopies,
  type RestoreOptions,
  restoreFarm,
  stopRestore,
} from './restore-farm';
import { delayBeforeCheck, type Network, runInBackground } from './schedule';
import { Watched } from './watched';

export interface RestoreProgress {
  fraction: number;
  /** Why it is waiting to go on. */
  pausedBy?: string;
}

/** Sees each restore through lost signal and restarts, and tells screens how it goes, by farm. */
export class Restores extends Watched<Partial<Record<string, RestoreProgress>>> {
  private readonly running = new Map<string, AbortController>();
  private onEnded: ((failure?: unknown) => void) | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private triesSinceProgress = 0;

  constructor(
    private readonly device: Device,
    private readonly client: Client,
    private readonly network: Network,
  ) {
    super({});
  }

  /** Resumes restores until the function that it gives is called. `onEnded` hears how those end. */
  start(onEnded: (failure?: unknown) => void): () => void {
    this.onEnded = onEnded;
    const stop = this.network.subscribe(() => runInBackground(this.resumeAll()));
    runInBackground(removeSpareCopies(this.device).finally(() => this.resumeAll()));
    return () => {
      this.onEnded = undefined;
      clearTimeout(this.timer);
      stop();
    };
  }

  /** True once the farm is restored. False if it was stopped, or will go on by itself later. */
  async restore(farmId: string, discard?: RestoreOptions['discard']): Promise<boolean> {
    if (this.running.has(farmId)) return false;
    const stopping = new AbortController();
    this.running.set(farmId, stopping);
    const client: Client = {
      ...this.client,
      call: (route, input) => this.client.call(route, { ...input, signal: stopping.signal }),
    };
    const shown = (): RestoreProgress | undefined => this.get()[farmId];
    this.show({ [farmId]: { fraction: shown()?.fraction ?? 0 } });
    const onProgress = (fraction: number): void => {
      this.triesSinceProgress = 0;
      if (shown()) this.show({ [farmId]: { fraction } });
    };
    let paused: RestoreProgress | undefined;
    try {
      await restoreFarm(this.device, client, farmId, { discard, onProgress });
      return true;
    } catch (error) {
      const goesOn = (await readDownloads(this.device)).has(farmId);
      const progress = shown();
      if (progress && !goesOn) throw error;
      const pausedBy = isLostSignal(error) ? 'Waiting for signal.' : (error as Error).message;
      paused = progress && { ...progress, pausedBy };
      if (paused) this.scheduleRetry();
      return false;
    } finally {
      this.running.delete(farmId);
      this.show({ [farmId]: paused });
    }
  }

  async stop(farmId: string): Promise<void> {
    this.show({ [farmId]: undefined });
    this.running.get(farmId)?.abort();
    await stopRestore(this.device, farmId);
  }

  private async resumeAll(): Promise<void> {
    for (const [farmId, download] of await readDownloads(this.device)) {
      if (this.running.has(farmId)) continue;
      const { discardTo } = download;
      this.show({ [farmId]: { fraction: downloadedShare(download) } });
      const discard = discardTo === undefined ? undefined : { lastEntry: discardTo };
      this.restore(farmId, discard).then(
        (restored) => restored && this.onEnded?.(),
        (failure: unknown) => this.onEnded?.(failure),
      );
    }
  }

  private scheduleRetry(): void {
    clearTimeout(this.timer);
    if (!this.onEnded) return;
    const delayMs = delayBeforeCheck(this.triesSinceProgress++);
    this.timer = setTimeout(() => runInBackground(this.resumeAll()), delayMs);
  }
}
