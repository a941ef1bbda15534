import { retryRefused } from '@stockbook/device/attention/refused-rows';
import { useLocalSearchParams } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFarm } from '@/services/farm';
import type { Action } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Empty, Loaded } from '@/ui/states';
import { useBackups, useBackupState } from '../backup/backups-context';
import { DeletedFarmSection } from './deleted-farm-section';
import { RefusedSection } from './refused-section';
import { type Attention, useDeletedOnServer, useAttention } from './use-attention';

function Topic({
  children,
  ...heading
}: PropsWithChildren<{ title: string; note: string; action?: Action }>): ReactElement {
  return (
    <View style={styles.topic}>
      <Section {...heading} />
      {children}
    </View>
  );
}

/** A change that was corrected or tried again is not settled until the server has taken it. */
function NothingToSettle(): ReactElement {
  return useBackupState().farms[useFarm().farmId]?.unsent ? (
    <Empty
      status="neutral"
      icon="cloud-clock-outline"
      title="Waiting to back up"
      message="Your changes are saved on this device. If the server refuses one, it will show here."
    />
  ) : (
    <Empty
      icon="check-circle-outline"
      title="All settled"
      message="If two devices ever disagree, both versions are kept and shown here."
    />
  );
}

function Topics({ listings, ...attention }: Attention): ReactElement {
  const { farmId, device } = useFarm();
  const backups = useBackups();
  // The topic that was tapped on Home leads.
  const { first } = useLocalSearchParams();
  const ordered = [...listings].sort(
    (a, b) => Number(b.title === first) - Number(a.title === first),
  );
  const deleted = useDeletedOnServer();
  // Rows that are back in line no longer count as refused, but stay listed until the server answers.
  const [beingRetried, setBeingRetried] = useState<Attention['refused']>();
  const refused = beingRetried ?? attention.refused;
  const retry = (): Promise<unknown> => {
    setBeingRetried(refused);
    return retryRefused(device, farmId)
      .then(() => backups.send(farmId))
      .finally(() => setBeingRetried(undefined));
  };

  if (!deleted && listings.length + refused.length === 0) {
    return <NothingToSettle />;
  }
  return (
    <>
      {deleted && (
        <Topic
          title="Deleted on another device"
          note="Its backup is gone. Everything is still on this device."
        >
          <DeletedFarmSection />
        </Topic>
      )}
      {ordered.map(({ title, note, draw }) => (
        <Topic key={title} title={title} note={note}>
          {draw()}
        </Topic>
      ))}
      {refused.length > 0 && (
        <Topic
          title="Not backed up"
          note="The server refused these. They are still on this device."
          action={{ label: 'Try again', onPress: retry }}
        >
          <RefusedSection changes={refused} />
        </Topic>
      )}
    </>
  );
}

export function AttentionScreen(): ReactElement {
  return (
    <Screen title="Needs attention">
      <Loaded query={useAttention()}>{(attention) => <Topics {...attention} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ topic: { gap: 12 } });
