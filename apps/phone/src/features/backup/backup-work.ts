import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../account/session-context';
import { useBackups } from './backups-context';

/** Keeps to the backup schedule while the app is open. Signing in again starts it afresh. */
export function BackupWork(): null {
  const backups = useBackups();
  const { expired } = useAccount();
  useEffect(() => backups.start(), [backups, expired]);
  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'active') backups.appOpened();
      if (state === 'background') backups.appLeft();
    });
    return () => watching.remove();
  }, [backups]);
  return null;
}
