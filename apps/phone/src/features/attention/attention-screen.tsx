import { retryRefused } from '@stockbook/device/attention/refused-rows';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '@/services/device';
import { useFarm, useFarmSummary } from '@/services/farm';
import type { Action } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Empty, Loaded } from '@/ui/states';
import { useBackups } from '../backup/backups-context';
import { ConflictSection } from './conflict-section';
import { DeletedFarmSection } from './deleted-farm-section';
import { RefusedSection } from './refused-section';
import { ShortfallSection } from './shortfall-section';
import { type Disputes, useDeletedOnServer, useDisputes, useShortfalls } from './use-attention';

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
  return useFarmSummary().unsent > 0 ? (
    <Empty
      status="neutral"
      icon="cloud-clock-outline"
      title="Waiting to back up"
      message="Your changes are saved on this phone. If the server refuses one, it will show here."
    />
  ) : (
    <Empty
      icon="check-circle-outline"
      title="All settled"
      message="If two phones ever disagree, both versions are kept and shown here."
    />
  );
}

function Topics({ conflicts, ...disputes }: Disputes): ReactElement {
  const device = useDevice();
  const { farmId } = useFarm();
  const backups = useBackups();
  const shortfalls = useShortfalls();
  const deleted = useDeletedOnServer();
  // Rows that are back in line no longer count as refused, but stay listed until the server answers.
  const [beingRetried, setBeingRetried] = useState<Disputes['refused']>();
  const refused = beingRetried ?? disputes.refused;
  const retry = (): Promise<unknown> => {
    setBeingRetried(refused);
    return retryRefused(device, farmId)
      .then(() => backups.send(farmId))
      .finally(() => setBeingRetried(undefined));
  };

  if (!deleted && shortfalls.length + conflicts.length + refused.length === 0) {
    return <NothingToSettle />;
  }
  return (
    <>
      {deleted && (
        <Topic
          title="Deleted on another phone"
          note="Its backup is gone. Everything is still on this phone."
        >
          <DeletedFarmSection />
        </Topic>
      )}
      {shortfalls.length > 0 && (
        <Topic
          title="Below zero"
          note="Two phones recorded the same stock going out. Correct or delete a record, or count what is there."
        >
          {shortfalls.map((balance) => (
            <ShortfallSection key={balance.id} balance={balance} />
          ))}
        </Topic>
      )}
      {conflicts.length > 0 && (
        <Topic
          title="Changed on two phones"
          note="Whichever you choose, the other stays in the history."
        >
          {conflicts.map((conflict) => (
            <ConflictSection key={conflict.id} conflict={conflict} />
          ))}
        </Topic>
      )}
      {refused.length > 0 && (
        <Topic
          title="Not backed up"
          note="The server refused these. They are still on this phone."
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
      <Loaded query={useDisputes()}>{(disputes) => <Topics {...disputes} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ topic: { gap: 12 } });
