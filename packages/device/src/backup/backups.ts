import { refuse } from '@stockbook/domain/values/refusal';
import { ApiError } from '@stockbook/protocol/api-error';
import type { Client } from '@stockbook/protocol/client';
import equal from 'fast-deep-equal';
import type { Device } from '../device';
import { liveCopies } from '../store/farm-copy';
import { type BackupOptions, type BackupProgress, backUpFarm } from './back-up-farm';
import { hasWaitingRows, readLastEntry } from './outbox';
import { removeSpareCopies } from './restore-farm';
import { type BackupHistory, type BackupRun, readBackupHistory } from './runs';
import {
  type BackupSchedule,
  type Connection,
  delayBeforeCheck,
  isDue,
  SETTLE_MS,
  storedSchedule,
  USUAL_SCHEDULE,
  wasCutShort,
} from './schedule';

export interface BackupState {
  schedule: BackupSchedule;
  histories: Partial<Record<string, BackupHistory>>;
  /** By farm, for those being backed up now. */
  progress: Partial<Record<string, BackupProgress>>;
}

interface Network {
  get: () => Connection;
  subscribe: (listener: () => void) => () => void;
}

/** Backs up every farm on a device, when it is due or asked to, and tells screens how that goes. */
export class Backups {
  private state: BackupState = { schedule: USUAL_SCHEDULE, histories: {}, progress: {} };
  private readonly listeners = new Set<() => void>();
  private round: Promise<unknown> = Promise.resolve();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private started = false;
  private newlyOpened = false;
  private checksSinceChange = 0;
  private lastEntry = 0;
  private timesAsked = 0;
  /** Farms with rows that are waiting their turn. Photos give way to them. */
  private withRowsWaiting = new Set<string>();

  constructor(
    private readonly device: Device,
    private readonly client: Client,
    private readonly network: Network,
  ) {}

  readonly get = (): BackupState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Keeps to the schedule until the function that it gives is called. */
  start(): () => void {
    this.started = true;
    const stops = [
      this.network.subscribe(() => this.restartSchedule(0)),
      this.device.workingSet.subscribe(() => runInBackground(this.noticeChanges())),
    ];
    runInBackground(this.readStored().then(() => removeSpareCopies(this.device, this.client)));
    this.appOpened();
    return () => {
      this.started = false;
      clearTimeout(this.timer);
      for (const stop of stops) stop();
    };
  }

  appOpened(): void {
    this.newlyOpened = true;
    this.restartSchedule(SETTLE_MS / 3);
  }

  /** A phone goes into a pocket straight after Save, and its timers stop there. */
  appLeft(): void {
    if (this.withRowsWaiting.size > 0) runInBackground(this.backUpWhatIsDue());
  }

  async setSchedule(patch: Partial<BackupSchedule>): Promise<void> {
    await this.device.store.write(async (sql) => {
      const stored = await storedSchedule.read(sql);
      await storedSchedule.write(sql, { ...USUAL_SCHEDULE, ...stored, ...patch });
    });
    await this.readStored();
    if (patch.requested === undefined) this.restartSchedule(SETTLE_MS);
  }

  /** Every farm. Offline it gives no runs, and the request stands until it gets through. */
  async backUpNow(): Promise<BackupRun[]> {
    this.timesAsked++;
    await this.setSchedule({ requested: true });
    this.checksSinceChange = 0;
    return this.backUpWhatIsDue();
  }

  /** Backs one farm up at once, whatever the schedule. It rejects if that does not get through. */
  async send(farmId: string): Promise<BackupRun> {
    const run = await this.backUp(farmId, { automatic: true });
    if (run.error) throw new ApiError(run.error.code ?? 'unavailable', run.error.message);
    return run;
  }

  /** For work that the server does from the backup. It rejects unless every row is there. */
  async backUpAndWait(farmId: string): Promise<void> {
    const { refused } = await this.send(farmId);
    if (refused > 0) refuse('', 'The server refused some changes. See Needs attention first.');
  }

  backUpWhatIsDue(): Promise<BackupRun[]> {
    const next = (): Promise<BackupRun[]> =>
      this.runRound().finally(() => {
        if (this.timer === undefined)
          this.scheduleCheck(delayBeforeCheck(this.checksSinceChange++));
      });
    const round = this.round.then(next, next);
    this.round = round;
    return round;
  }

  private async runRound(): Promise<BackupRun[]> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const { timesAsked } = this;
    const waiting = await this.readStored();
    const { schedule, histories } = this.state;
    const now = {
      nowMs: this.device.now(),
      connection: this.network.get(),
      newlyOpened: this.newlyOpened,
    };
    const due = Object.keys(histories).filter((farmId) =>
      isDue(schedule, histories[farmId] ?? { runs: [] }, now),
    );
    this.withRowsWaiting = new Set(due.filter((farmId) => waiting.includes(farmId)));

    const runs: BackupRun[] = [];
    const photos = { gaveWay: false };
    const giveWay = (): boolean => (photos.gaveWay ||= this.withRowsWaiting.size > 0);
    for (const farmId of due) {
      this.withRowsWaiting.delete(farmId);
      runs.push(await this.backUp(farmId, { automatic: !schedule.requested, giveWay }));
    }
    if (runs.length > 0 && !photos.gaveWay && !runs.some(wasCutShort)) {
      this.newlyOpened = false;
      // A request made during this round may be for changes that the round has missed.
      const answered = schedule.requested && timesAsked === this.timesAsked;
      if (answered) await this.setSchedule({ requested: false });
    }
    return runs;
  }

  private async backUp(farmId: string, options: BackupOptions): Promise<BackupRun> {
    const onProgress = (progress?: BackupProgress): void =>
      this.show({ progress: { ...this.state.progress, [farmId]: progress } });
    try {
      return await backUpFarm(this.device, this.client, farmId, { ...options, onProgress });
    } finally {
      await this.readStored().finally(() => onProgress());
    }
  }

  /** Gives the farms that have rows to send. */
  private readStored(): Promise<string[]> {
    return this.device.store.read(async (sql) => {
      const histories: BackupState['histories'] = {};
      const waiting: string[] = [];
      for (const farm of await liveCopies(sql)) {
        histories[farm.farmId] = await readBackupHistory(farm);
        if (await hasWaitingRows(farm)) waiting.push(farm.farmId);
      }
      this.show({
        histories,
        schedule: { ...USUAL_SCHEDULE, ...(await storedSchedule.read(sql)) },
      });
      return waiting;
    });
  }

  private async noticeChanges(): Promise<void> {
    const waiting = await this.readStored();
    const lastEntry = await this.device.store.read(readLastEntry);
    if (lastEntry === this.lastEntry || waiting.length === 0) return;
    this.lastEntry = lastEntry;
    for (const farmId of waiting) this.withRowsWaiting.add(farmId);
    this.restartSchedule(SETTLE_MS);
  }

  private restartSchedule(delayMs: number): void {
    this.checksSinceChange = 0;
    this.scheduleCheck(delayMs);
  }

  private scheduleCheck(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.started)
      this.timer = setTimeout(() => runInBackground(this.backUpWhatIsDue()), delayMs);
  }

  private show(news: Partial<BackupState>): void {
    const state = { ...this.state, ...news };
    if (equal(state, this.state)) return;
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}

/** If storage fails here, the changes still show as not backed up, and the next check tries again. */
function runInBackground(work: Promise<unknown>): void {
  work.catch(() => undefined);
}
