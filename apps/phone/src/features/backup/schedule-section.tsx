import type { BackupSchedule } from '@stockbook/device/backup/schedule';
import type { ReactElement } from 'react';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { toastError } from '@/ui/toast';
import { Toggle } from '@/ui/toggle';
import { useBackups, useBackupState } from './backups-context';

const INTERVALS: [BackupSchedule['interval'], string][] = [
  ['afterChange', 'Soon after each change'],
  ['daily', 'Once a day'],
  ['onOpenWifi', 'On opening the app, on Wi-Fi'],
];

export function ScheduleSection(): ReactElement {
  const backups = useBackups();
  const { schedule } = useBackupState();
  const note = 'Until you back up, your changes are on this phone alone.';
  return (
    <Section title="When to back up" note={schedule.automatic ? undefined : note}>
      <Toggle
        ruled
        label="Back up automatically"
        value={schedule.automatic}
        onChange={(automatic) => void backups.setSchedule({ automatic }).catch(toastError)}
      />
      {schedule.automatic &&
        INTERVALS.map(([interval, title]) => (
          <Row
            key={interval}
            title={title}
            selected={schedule.interval === interval}
            onPress={() => backups.setSchedule({ interval })}
          />
        ))}
    </Section>
  );
}
