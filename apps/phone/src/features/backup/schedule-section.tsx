import type { BackupSchedule } from '@stockbook/device/backup/schedule';
import { type ReactElement, startTransition, useOptimistic } from 'react';
import { ListItem } from '@/ui/list-item';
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
  // A switch that waited for the disk would spring back under the finger.
  const [automatic, showAutomatic] = useOptimistic(schedule.automatic);
  const setAutomatic = (on: boolean): void =>
    startTransition(() => {
      showAutomatic(on);
      return backups.setSchedule({ automatic: on }).catch(toastError);
    });
  const note = 'Until you back up, your changes are on this device alone.';
  return (
    <Section title="When to back up" note={automatic ? undefined : note}>
      <Toggle ruled label="Back up automatically" value={automatic} onChange={setAutomatic} />
      {automatic &&
        INTERVALS.map(([interval, title]) => (
          <ListItem
            key={interval}
            title={title}
            selected={schedule.interval === interval}
            onPress={() => backups.setSchedule({ interval })}
          />
        ))}
    </Section>
  );
}
