import type { BackupProgress } from '@stockbook/device/backup/back-up-farm';
import type { BackupState } from '@stockbook/device/backup/backups';
import type { FarmSummary } from '@stockbook/device/store/farm-summary';
import { describeWhen } from '@stockbook/domain/alarms/agenda';
import { type Format, plural } from '@stockbook/domain/values/format';
import { useFormat } from '@/services/device';
import { useOnline } from '@/services/online';
import { cappedCount } from '@/ui/capped-count';
import type { IconName } from '@/ui/icon';
import type { Status } from '@/ui/theme';
import { useAccount } from '../account/session-context';
import { useMinute } from '../alarms/use-agenda';
import { useBackupState } from './backups-context';

export const WILL_BACK_UP = 'Offline, will back up when connected';

export interface BackupStatus {
  status: Status;
  icon: IconName;
  title: string;
  detail: string;
}

interface Circumstances extends BackupState {
  online: boolean;
  expired: boolean;
  format: Format;
  nowMs: number;
}

function describeProgress(progress: BackupProgress, format: Format): string {
  if (progress.step === 'sending') {
    return `Sent ${format.count(progress.done)} of ${format.count(progress.total)}`;
  }
  return progress.step === 'photos' ? 'Sending photos' : 'Checking for changes from other phones';
}

function statusOf(
  { farm, unsent }: FarmSummary,
  { histories, progress, schedule, online, expired, format, nowMs }: Circumstances,
): BackupStatus {
  const { runs = [], syncedAt, deletedOnServer } = histories[farm.id] ?? {};
  const [run] = runs;
  const underWay = progress[farm.id];
  const last = syncedAt ? `Last backup: ${describeWhen(syncedAt, nowMs, format)}` : 'No backup yet';
  const saved = (status: Status, ...details: (string | false | undefined)[]): BackupStatus => ({
    status,
    icon: 'cellphone-check',
    title: 'Saved on this phone',
    detail: details.filter(Boolean).join('\n'),
  });
  const waiting =
    unsent > 0 && `${cappedCount(unsent, format)} ${plural(unsent, 'change')} to back up`;

  if (deletedOnServer) return saved('attention', 'Its backup was deleted from another phone');
  // A routine look for changes is over too soon to be worth a flicker.
  if (underWay && (underWay.step !== 'receiving' || schedule.requested)) {
    const detail = describeProgress(underWay, format);
    return { status: 'neutral', icon: 'cloud-sync-outline', title: 'Backing up', detail };
  }
  if (waiting && expired) return saved('attention', waiting, 'Sign in again to send them');
  if (waiting && online && run?.error) return saved('attention', waiting, run.error.message);
  if (waiting || !syncedAt) return saved('neutral', waiting, last);
  if (run?.waitingMedia) {
    const detail = `${run.waitingMedia}\n${last}`;
    return { status: 'neutral', icon: 'cloud-upload-outline', title: 'Records backed up', detail };
  }
  return { status: 'good', icon: 'cloud-check-outline', title: 'Backed up', detail: last };
}

/** Gives the function that says where a farm's backup stands. */
export function useBackupStatus(): (summary: FarmSummary) => BackupStatus {
  const circumstances = {
    ...useBackupState(),
    online: useOnline(),
    expired: useAccount().expired,
    format: useFormat(),
    nowMs: useMinute(),
  };
  return (summary) => statusOf(summary, circumstances);
}
