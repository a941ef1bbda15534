import { type Format, plural } from '@stockbook/domain/values/format';
import type { ErrorCode } from '@stockbook/protocol/api-error';
import type { FarmCopy } from '../store/farm-copy';
import { farmSetting, type Setting } from '../store/settings';
import type { RowCounts } from './outbox';

const RUNS_KEPT = 30;

/** With no code, it happened on the phone. */
export interface Failure {
  code?: ErrorCode;
  message: string;
}

export interface BackupRun {
  id: string;
  startedAt: number;
  finishedAt?: number;
  /** A run that the app's closing cut short stays `partial`, with no `finishedAt`. */
  status: 'ok' | 'partial' | 'failed';
  automatic: boolean;
  sent: RowCounts;
  received: RowCounts;
  /** Rows that the server has refused, in this run or before, and that still wait for the user. */
  refused: number;
  /** "1 photo waiting". */
  waitingMedia?: string;
  error?: Failure;
}

export interface BackupHistory {
  /** Newest first. */
  runs: BackupRun[];
  /** When the device and the server last agreed, by this device's clock. */
  syncedAt?: number;
  /** Why the latest try failed, even if it had nothing to send and so is not among the runs. */
  failure?: Failure;
  /** Another device deleted the farm, so this copy has nowhere to go. */
  deletedOnServer?: boolean;
}

function storedHistory(farmId: string): Setting<BackupHistory> {
  return farmSetting(farmId, 'backupHistory');
}

export async function readBackupHistory({ sql, farmId }: FarmCopy): Promise<BackupHistory> {
  return (await storedHistory(farmId).read(sql)) ?? { runs: [] };
}

export async function updateBackupHistory(
  farm: FarmCopy,
  patch: Partial<BackupHistory>,
): Promise<void> {
  await storedHistory(farm.farmId).write(farm.sql, {
    ...(await readBackupHistory(farm)),
    ...patch,
  });
}

export function totalOf({ records, attachments, setupChanges }: RowCounts): number {
  return records + attachments + setupChanges;
}

function isFruitlessRetry(run: BackupRun): boolean {
  return run.status !== 'ok' && totalOf(run.sent) === 0;
}

/** Adds the run or brings it up to date. A day of retries with no signal takes up one line. */
export async function saveRun(farm: FarmCopy, run: BackupRun): Promise<void> {
  const earlier = (await readBackupHistory(farm)).runs.filter(({ id }) => id !== run.id);
  const repeats = earlier[0] && isFruitlessRetry(earlier[0]) && isFruitlessRetry(run);
  await updateBackupHistory(farm, {
    runs: [run, ...earlier.slice(repeats ? 1 : 0)].slice(0, RUNS_KEPT),
  });
}

const COUNT_NOUNS = [
  ['records', 'record'],
  ['attachments', 'attachment'],
  ['setupChanges', 'setup change'],
] as const;

/** "3 records and 2 setup changes", or undefined when there are none. */
export function describeCounts(counts: RowCounts, format: Format): string | undefined {
  const parts = COUNT_NOUNS.filter(([kind]) => counts[kind] > 0).map(
    ([kind, noun]) => `${format.count(counts[kind])} ${plural(counts[kind], noun)}`,
  );
  const last = parts.pop();
  return last && parts.length > 0 ? `${parts.join(', ')} and ${last}` : last;
}

export function describeRun(run: BackupRun, format: Format): string {
  const sent = describeCounts(run.sent, format);
  const received = describeCounts(run.received, format);
  const sentences = [
    sent && `Sent ${sent}.`,
    received && `Received ${received}.`,
    run.refused > 0 &&
      `The server refused ${format.count(run.refused)} ${plural(run.refused, 'change')}.`,
    run.waitingMedia && `${run.waitingMedia}.`,
    run.error?.message,
    run.finishedAt === undefined && 'Stopped before the end.',
  ];
  return sentences.filter(Boolean).join(' ') || 'Everything is backed up.';
}
