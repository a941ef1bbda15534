import { refuse } from '@stockbook/domain/values/refusal';
import { ApiError } from '@stockbook/protocol/api-error';
import type { Client } from '@stockbook/protocol/client';
import type { Device } from '../device';
import { liveCopies } from '../store/farm-copy';
import { type BackupProgress, describeFailure, FarmBackup, hasPhotosToSend } from './back-up-farm';
import { readLastEntry } from './outbox';
import { readDownloads } from './restore-farm';
import type { BackupRun } from './runs';
import {
  type BackupSchedule,
  delayBeforeCheck,
  isDue,
  type Network,
  runInBackground,
  SETTLE_MS,
  storedSchedule,
  USUAL_SCHEDULE,
  wasCutShort,
} from './schedule';
import { type BackupFacts, readBackupFacts } from './status';
import { findUnchangedFarms } from './unchanged-farms';
import { Watched } from './watched';

export interface BackupState {
  schedule: BackupSchedule;
  farms: Record<string, BackupFacts>;
  /** By farm, for those being backed up now. */
  progress: Partial<Record<string, BackupProgress>>;
}

/** Backs up every farm on a device, when it is due or asked to, and tells screens how that goes. */
export class Backups extends Watched<BackupState> {
  private lastTurn: Promise<unknown> = Promise.resolve();
  /** Aborted when there are new rows to send, which go before all else. */
  private giveWay = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private started = false;
  private newlyOpened = false;
  private checksSinceChange = 0;
  private lastEntry = 0;
  private timesAsked = 0;
  /** The working set's revision of each farm when its facts were last read. */
  private readonly revisions = new Map<string, number>();

  constructor(
    private readonly device: Device,
    private readonly client: Client,
    private readonly network: Network,
  ) {
    super({ schedule: USUAL_SCHEDULE, farms: {}, progress: {} });
  }

  /** Keeps to the schedule until the function that it gives is called. */
  start(): () => void {
    this.started = true;
    const stops = [
      this.network.subscribe(() => this.restartSchedule(0)),
      this.device.workingSet.subscribe(() => runInBackground(this.noticeChanges())),
    ];
    runInBackground(this.readStored());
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
    if (this.hasRowsToSend()) runInBackground(this.backUpWhatIsDue());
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

  /**
   * Backs one farm's rows up at once, whatever the schedule, and rejects if they do not get
   * through. Its photos follow.
   */
  async send(farmId: string): Promise<BackupRun> {
    const backup = this.newBackup(farmId, true);
    const run = await this.showing(backup, backup.exchangeRows());
    if (run.error) throw new ApiError(run.error.code ?? 'unavailable', run.error.message);
    if (hasPhotosToSend(run)) {
      runInBackground(this.inTurn((giveWay) => this.showing(backup, backup.sendPhotos(giveWay))));
    }
    return run;
  }

  /** For work that the server does from the backup. It rejects unless every row is there. */
  async backUpAndWait(farmId: string): Promise<void> {
    const { refused } = await this.send(farmId);
    if (refused > 0) refuse('', 'The server refused some changes. See Needs attention first.');
  }

  backUpWhatIsDue(): Promise<BackupRun[]> {
    return this.inTurn((giveWay) => this.runRound(giveWay)).finally(() => {
      if (this.timer === undefined) this.scheduleCheck(delayBeforeCheck(this.checksSinceChange++));
    });
  }

  private inTurn<Result>(work: (giveWay: AbortSignal) => Promise<Result>): Promise<Result> {
    const next = (): Promise<Result> => work((this.giveWay = new AbortController()).signal);
    const turn = this.lastTurn.then(next, next);
    this.lastTurn = turn;
    return turn;
  }

  private async runRound(giveWay: AbortSignal): Promise<BackupRun[]> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const { timesAsked, device, newlyOpened } = this;
    this.lastEntry = await device.store.read(readLastEntry);
    await this.readStored();
    const { schedule, farms } = this.get();
    const now = { nowMs: device.now(), connection: this.network.get(), newlyOpened };
    // A restore that is giving up unsent changes must not have them sent meanwhile.
    const downloads = await readDownloads(device);
    const due = Object.entries(farms)
      .filter(([id, facts]) => isDue(schedule, facts, now) && !downloads.get(id)?.discardTo)
      .map(([id]) => this.newBackup(id, !schedule.requested));

    const runs = await this.backUpAll(due, schedule.requested, giveWay);
    if (runs.length > 0 && !giveWay.aborted && !runs.some(wasCutShort)) {
      this.newlyOpened = false;
      // A request made during this round may be for changes that the round has missed.
      const answered = schedule.requested && timesAsked === this.timesAsked;
      if (answered) await this.setSchedule({ requested: false });
    }
    return runs;
  }

  /** Farms with rows to send go first, then those that changed on the server, and photos last. */
  private async backUpAll(
    due: FarmBackup[],
    requested: boolean,
    giveWay: AbortSignal,
  ): Promise<BackupRun[]> {
    const { farms } = this.get();
    const runs = new Map<FarmBackup, BackupRun>();
    const exchange = async (backup: FarmBackup): Promise<unknown> =>
      runs.set(backup, await this.showing(backup, backup.exchangeRows()));
    for (const backup of due) if (farms[backup.target.farmId]?.unsent) await exchange(backup);

    const rest = due.filter((backup) => !runs.has(backup));
    const ids = rest.map(({ target }) => target.farmId);
    if (rest.length > 0) {
      const finding = findUnchangedFarms(this.device, this.client, requested ? ids : []);
      const found = await finding.catch(describeFailure);
      for (const backup of rest) {
        if (!(found instanceof Set)) runs.set(backup, await backup.conclude(found));
        else if (found.has(backup.target.farmId)) runs.set(backup, await backup.conclude());
      }
      await this.readStored(ids);
    }
    for (const backup of rest) if (!runs.has(backup) && !giveWay.aborted) await exchange(backup);
    for (const [backup, run] of runs) {
      if (!hasPhotosToSend(run) || giveWay.aborted) continue;
      runs.set(backup, await this.showing(backup, backup.sendPhotos(giveWay)));
    }
    return [...runs.values()];
  }

  private newBackup(farmId: string, automatic: boolean): FarmBackup {
    const onProgress = (progress: BackupProgress): void => {
      // A run that gets some way is tried again soon, however often it is cut.
      if (progress.done > 0) this.checksSinceChange = 0;
      // A routine look for changes is over too soon to be worth a flicker.
      const isRoutine = automatic && progress.step === 'receiving' && !this.get().progress[farmId];
      if (!isRoutine) this.showProgress(farmId, progress);
    };
    const { device, client } = this;
    return new FarmBackup({ device, client, farmId }, { automatic, onProgress });
  }

  private showing({ target }: FarmBackup, step: Promise<BackupRun>): Promise<BackupRun> {
    return step
      .finally(() => this.readStored([target.farmId]))
      .finally(() => this.showProgress(target.farmId, undefined));
  }

  private showProgress(farmId: string, progress: BackupProgress | undefined): void {
    this.show({ progress: { ...this.get().progress, [farmId]: progress } });
  }

  /** Reads again the farms that have been written to, and those that have just had a run. */
  private readStored(justRun: readonly string[] = []): Promise<void> {
    return this.device.store.read(async (sql) => {
      const farms: BackupState['farms'] = {};
      const revisionOf = (farmId: string): number => this.device.workingSet.revision(farmId);
      for (const farm of await liveCopies(sql)) {
        const { farmId } = farm;
        const isStale =
          justRun.includes(farmId) || this.revisions.get(farmId) !== revisionOf(farmId);
        farms[farmId] = (!isStale && this.get().farms[farmId]) || (await readBackupFacts(farm));
      }
      this.show({ farms, schedule: { ...USUAL_SCHEDULE, ...(await storedSchedule.read(sql)) } });
      for (const farmId in farms) this.revisions.set(farmId, revisionOf(farmId));
    });
  }

  private hasRowsToSend(): boolean {
    return Object.values(this.get().farms).some(({ unsent }) => unsent > 0);
  }

  private async noticeChanges(): Promise<void> {
    await this.readStored();
    const lastEntry = await this.device.store.read(readLastEntry);
    if (lastEntry === this.lastEntry || !this.hasRowsToSend()) return;
    this.lastEntry = lastEntry;
    this.giveWay.abort();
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
}
