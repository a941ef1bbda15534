import { backupStatus, type BackupStatus, NO_BACKUP } from '@stockbook/device/backup/status';
import { useFormat } from '@/services/device';
import { useOnline } from '@/services/online';
import type { IconName } from '@/ui/icon';
import { useAccount } from '../account/session-context';
import { useMinute } from '../alarms/use-agenda';
import { useBackupState } from './backups-context';

const ICONS: Record<BackupStatus['state'], IconName> = {
  running: 'cloud-sync-outline',
  onPhone: 'cellphone-check',
  unchecked: 'cloud-alert-outline',
  photosWaiting: 'cloud-upload-outline',
  backedUp: 'cloud-check-outline',
};

/** Gives the function that says where a farm's backup stands. */
export function useBackupStatus(): (farmId: string) => BackupStatus & { icon: IconName } {
  const { farms, progress } = useBackupState();
  const now = {
    online: useOnline(),
    signInEnded: useAccount().expired,
    format: useFormat(),
    nowMs: useMinute(),
  };
  return (farmId) => {
    const status = backupStatus(farms[farmId] ?? NO_BACKUP, { ...now, progress: progress[farmId] });
    return { ...status, icon: ICONS[status.state] };
  };
}
