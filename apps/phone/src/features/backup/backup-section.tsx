import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { useBackupStatus } from './backup-status';

/** Home's line on whether the open farm is backed up. */
export function BackupSection(): ReactElement {
  const { tone, icon, title, detail } = useBackupStatus()(useFarm().farmId);
  return (
    <Section title="Backup">
      <ListItem
        icon={icon}
        title={title}
        detail={detail}
        colour={tone === 'attention' ? 'amber' : undefined}
        href="/backup"
      />
    </Section>
  );
}
