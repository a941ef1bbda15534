import { DAY_MS } from '@stockbook/domain/values/day';
import { setting } from '../store/settings';
import type { BackupHistory, BackupRun, Failure } from './runs';

/** `wifi` is any connection but mobile data. */
export type Connection = 'offline' | 'cellular' | 'wifi';

export interface Network {
  get: () => Connection;
  subscribe: (listener: () => void) => () => void;
}

export interface BackupSchedule {
  automatic: boolean;
  interval: 'afterChange' | 'daily' | 'onOpenWifi';
  /** The user asked for a backup that has not got through yet. */
  requested: boolean;
}

export const USUAL_SCHEDULE: BackupSchedule = {
  automatic: true,
  interval: 'afterChange',
  requested: false,
};

export const storedSchedule = setting<BackupSchedule>('backupSchedule');

/** Long enough to gather a run of quick entries into one backup. */
export const SETTLE_MS = 3000;
const FIRST_RETRY_MS = 5000;
const LONGEST_CHECK_DELAY_MS = 5 * 60_000;

interface Occasion {
  nowMs: number;
  connection: Connection;
  /** No backup has got through since the app was last opened. */
  newlyOpened: boolean;
}

export function isDue(
  { automatic, interval, requested }: BackupSchedule,
  { syncedAt, deletedOnServer, failure, runs: [last] }: BackupHistory,
  { nowMs, connection, newlyOpened }: Occasion,
): boolean {
  if (connection === 'offline') return false;
  if (requested) return true;
  if (!automatic || (deletedOnServer && !newlyOpened)) return false;
  if (interval === 'onOpenWifi') return newlyOpened && connection === 'wifi';
  if (last?.waitingMedia || (failure && mayPass(failure))) return true;
  // Either way round, since the clock may have been put back.
  if (interval === 'daily') return Math.abs(nowMs - (syncedAt ?? -Infinity)) >= DAY_MS;
  return true;
}

/** Whether trying again later could help. */
export function mayPass({ code }: Failure): boolean {
  const lasting = ['farmDeleted', 'subscriptionRequired', 'notFound', 'invalid', 'tooLarge'];
  return !lasting.includes(code ?? '');
}

export function wasCutShort({ error }: BackupRun): boolean {
  return error !== undefined && mayPass(error);
}

/**
 * Checks come quickly after a change, to retry it or to fetch the server's answer to it, and then
 * further and further apart.
 */
export function delayBeforeCheck(checksSinceChange: number): number {
  return Math.min(FIRST_RETRY_MS * 3 ** checksSinceChange, LONGEST_CHECK_DELAY_MS);
}

/** If storage fails here, the work still shows as not done, and the next check tries again. */
export function runInBackground(work: Promise<unknown>): void {
  work.catch(() => undefined);
}
