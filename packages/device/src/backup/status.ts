import { describeWhen } from '@stockbook/domain/alarms/agenda';
import { sumOf } from '@stockbook/domain/values/decimal';
import { type Format, plural } from '@stockbook/domain/values/format';
import { countRefused } from '../attention/refused-rows';
import type { Device } from '../device';
import { describeWaiting, type MediaInUse, readWaitingMedia } from '../media/waiting-media';
import { type FarmCopy, liveCopies } from '../store/farm-copy';
import { cappedCount, readFarmSummary } from '../store/farm-summary';
import type { BackupProgress } from './back-up-farm';
import { hasWaitingRows } from './outbox';
import { type BackupHistory, readBackupHistory } from './runs';

/** All that the device knows of a farm's backup. Every line about it in the app comes from this. */
export interface BackupFacts extends BackupHistory {
  /** Changes that the next backup will send. */
  unsent: number;
  /** Changes that no backup will send until the user deals with them. */
  refused: number;
  waitingMedia: Pick<MediaInUse, 'kind'>[];
}

export const NO_BACKUP: BackupFacts = { runs: [], unsent: 0, refused: 0, waitingMedia: [] };

export async function readBackupFacts(farm: FarmCopy): Promise<BackupFacts> {
  const { unsent } = await readFarmSummary(farm);
  return {
    ...(await readBackupHistory(farm)),
    // History is not counted, but may be all that is waiting, as when a conflict is settled.
    unsent: unsent || Number(await hasWaitingRows(farm)),
    refused: await countRefused(farm),
    waitingMedia: (await readWaitingMedia(farm)).map(({ kind }) => ({ kind })),
  };
}

export interface Circumstances {
  online: boolean;
  signInEnded: boolean;
  progress?: BackupProgress;
  format: Format;
  nowMs: number;
}

const TITLES = {
  running: 'Backing up',
  onPhone: 'Saved on this device',
  unchecked: 'Could not check the backup',
  photosWaiting: 'Records backed up',
  backedUp: 'Backed up',
} as const;

export interface BackupStatus {
  state: keyof typeof TITLES;
  tone: 'good' | 'neutral' | 'attention';
  title: string;
  detail: string;
}

function describeChanges(count: number, format: Format, noun = 'change'): string | undefined {
  return count > 0 ? `${cappedCount(count, format)} ${plural(count, noun)}` : undefined;
}

function describeProgress(progress: BackupProgress, format: Format): string {
  if (progress.step === 'receiving') return 'Checking for changes from other devices';
  const { step, done, total } = progress;
  if (step === 'sending') return `Sent ${format.count(done)} of ${format.count(total)}`;
  const current = Math.min(Math.floor(done) + 1, total);
  return `Sending photos and files: ${format.count(current)} of ${format.count(total)}`;
}

/** What stands in the way of the next backup. With no connection, a failure is only to be expected. */
function describeObstacle({ failure }: BackupFacts, now: Circumstances): string | undefined {
  if (now.signInEnded) return 'Your sign-in has ended. Sign in again to back up.';
  return now.online && failure?.code !== 'unauthorized' ? failure?.message : undefined;
}

export function backupStatus(facts: BackupFacts, now: Circumstances): BackupStatus {
  const { syncedAt } = facts;
  const { format, progress } = now;
  const status = (
    state: BackupStatus['state'],
    tone: BackupStatus['tone'],
    lines: (string | false | undefined)[],
  ): BackupStatus => ({
    state,
    tone,
    title: TITLES[state],
    detail: lines.filter(Boolean).join('\n'),
  });

  if (facts.deletedOnServer) {
    return status('onPhone', 'attention', ['Its backup was deleted from another device']);
  }
  if (progress) return status('running', 'neutral', [describeProgress(progress, format)]);

  const unsent = describeChanges(facts.unsent, format);
  const refused = describeChanges(facts.refused, format);
  const photos = describeWaiting(facts.waitingMedia);
  const obstacle = describeObstacle(facts, now);
  const lines = [
    unsent && `${unsent} to back up`,
    refused && `The server refused ${refused}`,
    photos,
    obstacle ?? (!now.online && 'No connection just now'),
    syncedAt ? `Last backup: ${describeWhen(syncedAt, now.nowMs, format)}` : 'No backup yet',
  ];
  const tone = obstacle || refused ? 'attention' : 'neutral';
  if (unsent || refused || !syncedAt) return status('onPhone', tone, lines);
  if (obstacle) return status('unchecked', tone, lines);
  if (photos) return status('photosWaiting', tone, lines);
  return status('backedUp', now.online && !facts.failure ? 'good' : tone, lines);
}

/** What the server is known to lack of these farms: "3 changes, 1 photo waiting". */
export function describeLacking(farms: readonly BackupFacts[], format: Format): string {
  const kept = farms.filter(({ deletedOnServer }) => !deletedOnServer);
  const deleted = describeChanges(farms.length - kept.length, format, 'whole farm');
  return [
    deleted && `${deleted} whose backup was deleted`,
    describeChanges(
      sumOf(kept, ({ unsent }) => unsent),
      format,
    ),
    describeChanges(
      sumOf(kept, ({ refused }) => refused),
      format,
      'refused change',
    ),
    describeWaiting(kept.flatMap(({ waitingMedia }) => waitingMedia)),
  ]
    .filter(Boolean)
    .join(', ');
}

/** From the store itself, since what screens know of backups may not have loaded yet. */
export function readLacking({ store, format }: Device): Promise<string> {
  return store.read(async (sql) =>
    describeLacking(await Promise.all((await liveCopies(sql)).map(readBackupFacts)), format),
  );
}
