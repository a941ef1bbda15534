import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarmSummary } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { useBackupStatus } from './backup-status';

/** Home's line on whether the open farm is backed up. */
export function BackupSection(): ReactElement {
  const { status, ...words } = useBackupStatus()(useFarmSummary());
  return (
    <Section title="Backup">
      <ListItem
        {...words}
        colour={status === 'attention' ? 'amber' : undefined}
        onPress={() => router.navigate('/backup')}
      />
    </Section>
  );
}
