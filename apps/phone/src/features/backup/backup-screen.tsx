import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarms } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useOnline } from '@/services/online';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { toast } from '@/ui/toast';
import { useAccount } from '../account/session-context';
import { useSyncAttention } from '../attention/use-attention';
import { XeroSection } from '../xero/xero-section';
import { useBackupStatus } from './backup-status';
import { useBackups, useBackupState } from './backups-context';
import { RestoreSection } from './restore-section';
import { RunHistory } from './run-history';
import { ScheduleSection } from './schedule-section';

const WILL_BACK_UP = 'Offline, will back up when connected';

function Standing(): ReactElement {
  const { farmId } = useFarm();
  const { tone, icon, title, detail } = useBackupStatus()(farmId);
  const { schedule, progress, farms } = useBackupState();
  const underWay = progress[farmId];
  // One bar of signal can be a connection to the phone and none to the server.
  const unreachable = !underWay && farms[farmId]?.failure?.code === 'offline';
  const offline = !useOnline() || unreachable;
  return (
    <Block>
      {schedule.requested && offline && (
        <Banner status="attention" icon="cloud-off-outline" message={WILL_BACK_UP} />
      )}
      {underWay && underWay.step !== 'receiving' ? (
        <ProgressBar label={detail} fraction={underWay.done / underWay.total} />
      ) : (
        <Banner status={tone} icon={icon} title={title} message={detail} />
      )}
    </Block>
  );
}

function OtherFarms(): ReactElement | null {
  const { farmId } = useFarm();
  const statusOf = useBackupStatus();
  const others = useFarms().filter(({ farm }) => farm.id !== farmId);
  if (others.length === 0) return null;
  return (
    <Section title="Other farms" note="Each backup covers every farm on this device.">
      {others.map(({ farm: { id, name } }) => {
        const { icon, tone, title, detail } = statusOf(id);
        const colour = tone === 'attention' ? 'amber' : undefined;
        return (
          <ListItem
            key={id}
            icon={icon}
            colour={colour}
            title={name}
            detail={`${title}\n${detail}`}
          />
        );
      })}
    </Section>
  );
}

export function BackupScreen(): ReactElement {
  const { farmId, setup } = useFarm();
  const { expired } = useAccount();
  const backups = useBackups();
  const { farms, progress } = useBackupState();
  const attention = useSyncAttention();
  const runs = farms[farmId]?.runs ?? [];
  const stillRunning = progress[farmId] !== undefined && !runs[0]?.finishedAt;

  const backUp = async (): Promise<void> => {
    if (expired) router.push('/sign-in');
    const done = await backups.backUpNow();
    if (done.length > 0 && done.every(({ status }) => status === 'ok')) toast('Backup done');
  };

  return (
    <Screen
      title="Backup & Sync"
      subtitle={setup.farm.name}
      footer={<Button label="Back up now" icon="cloud-upload-outline" onPress={backUp} />}
    >
      <Standing />
      {attention.length > 0 && (
        <Section title="Needs attention">
          {attention.map((row) => (
            <ListItem key={row.title} colour="amber" {...row} />
          ))}
        </Section>
      )}
      <RunHistory runs={stillRunning ? runs.slice(1) : runs} />
      <ScheduleSection />
      <XeroSection />
      <RestoreSection />
      <OtherFarms />
    </Screen>
  );
}
