import { deleteFromServer } from '@stockbook/device/backup/delete-farm';
import { type BackedUpFarm, listBackups } from '@stockbook/protocol/sync/routes';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFarms, useFormat } from '@/services/device';
import { useOnline } from '@/services/online';
import { Banner } from '@/ui/banner';
import { Button, ButtonRow } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { useApi } from '../account/session-context';
import { useSubscriptionGate } from '../account/subscription-gate';
import { DeleteButton } from './delete-farm';
import { RestoreState } from './restore-state';
import { useRestore } from './use-restore';

interface Restorable {
  /** Backed up, and not on this phone. */
  farms: BackedUpFarm[];
  /** Why a phone with no farms could not look for any. */
  problem?: string;
  retry: () => Promise<unknown>;
}

export function useRestorableFarms(): Restorable {
  const client = useApi();
  const here = useFarms().map(({ farm }) => farm.id);
  const { data, error, refetch } = useQuery({
    queryKey: ['backups', useOnline(), here],
    queryFn: () => client.call(listBackups, {}),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    farms: data?.farms.filter(({ id }) => !here.includes(id)) ?? [],
    problem: error && here.length === 0 ? errorMessage(error) : undefined,
    retry: () => refetch(),
  };
}

type OnRestored = (farmId: string) => Promise<void>;

function RestorableRow({
  farm,
  onRestored,
  onDeleted,
}: {
  farm: BackedUpFarm;
  onRestored?: OnRestored;
  onDeleted: () => Promise<unknown>;
}): ReactElement {
  const client = useApi();
  const format = useFormat();
  const { restore, ...state } = useRestore(farm);
  const restoreAndOpen = async (): Promise<void> => {
    if (await restore()) await onRestored?.(farm.id);
  };
  return (
    <ListItem title={farm.name} detail={`Backed up ${format.moment(farm.backedUpAt)}`}>
      <RestoreState {...state} />
      {!state.progress && (
        <ButtonRow>
          <Button
            label="Restore"
            spokenLabel={`Restore ${farm.name}`}
            icon="cloud-download-outline"
            variant="secondary"
            onPress={restoreAndOpen}
          />
          <DeleteButton
            label="Delete"
            spokenLabel={`Delete ${farm.name}`}
            variant="quiet"
            name={farm.name}
            from="the backup and the website"
            onDelete={() => deleteFromServer(client, farm.id).then(onDeleted)}
          />
        </ButtonRow>
      )}
    </ListItem>
  );
}

/** Someone with several farms to restore stays on the list until the last is done. */
export function RestorableFarms({
  farms,
  problem,
  retry,
  onRestored,
}: Restorable & { onRestored: OnRestored }): ReactElement | null {
  const { unlocked } = useSubscriptionGate();
  if (problem) {
    return (
      <Banner
        inset
        icon="cloud-off-outline"
        title="Could not look for backed-up farms"
        message={problem}
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (farms.length === 0) return null;
  return (
    <Section
      title="Not on this device"
      note={unlocked ? undefined : 'Your records are safe. Restoring them needs a subscription.'}
    >
      {farms.map((farm) => (
        <RestorableRow
          key={farm.id}
          farm={farm}
          onDeleted={retry}
          onRestored={farms.length === 1 ? onRestored : undefined}
        />
      ))}
    </Section>
  );
}
