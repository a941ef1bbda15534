import { useEffect } from 'react';
import { AppState } from 'react-native';
import { errorMessage } from '@/ui/error-message';
import { toast } from '@/ui/toast';
import { useAccount } from '../account/session-context';
import { useBackups, useRestores } from './backups-context';

function tellHowRestoreEnded(failure?: unknown): void {
  toast(failure ? `Not restored. ${errorMessage(failure)}` : 'Restore finished');
}

/** Runs backups and resumes restores while the app is open. Signing in again starts both afresh. */
export function BackupWork(): null {
  const backups = useBackups();
  const { expired } = useAccount();
  useEffect(() => backups.start(), [backups, expired]);
  const restores = useRestores();
  useEffect(() => restores.start(tellHowRestoreEnded), [restores, expired]);
  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'active') backups.appOpened();
      if (state === 'background') backups.appLeft();
    });
    return () => watching.remove();
  }, [backups]);
  return null;
}
