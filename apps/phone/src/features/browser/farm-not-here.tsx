import { type BackedUpFarm, listBackups } from '@stockbook/protocol/sync/routes';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { useAccount, useApi } from '../account/session-context';
import { useSignOut } from '../account/sign-out';
import { useSubscriptionGate } from '../account/subscription-gate';
import { RestoreState } from '../backup/restore-state';
import { useRestore } from '../backup/use-restore';

function RestoreOffer({ farm }: { farm: BackedUpFarm }): ReactElement {
  const { restore, ...state } = useRestore(farm);
  const { unlocked } = useSubscriptionGate();
  return (
    <Screen
      title={farm.name}
      footer={
        <>
          <RestoreState {...state} />
          {!state.progress && (
            <Button
              label={unlocked ? 'Put it on this computer' : 'See the plan'}
              icon={unlocked ? 'cloud-download-outline' : 'lock-outline'}
              onPress={() => restore()}
            />
          )}
        </>
      }
    >
      <Empty
        icon="laptop"
        title="This farm is not on this computer yet"
        message={
          unlocked
            ? 'The app keeps its own copy, so that it works with no signal. On a shared computer, remove it afterwards under Account.'
            : 'Putting it here is a restore, which needs a subscription. Viewing it on the website stays free.'
        }
      />
    </Screen>
  );
}

export function FarmNotHere({ farmId }: { farmId: string }): ReactElement {
  const [client, signOut] = [useApi(), useSignOut()];
  const { email, expired } = useAccount();
  const backups = useQuery({
    queryKey: ['backups', expired],
    queryFn: () => client.call(listBackups, {}),
  });
  const farm = backups.data?.farms.find(({ id }) => id === farmId);
  if (farm) return <RestoreOffer farm={farm} />;
  return (
    <Screen title="Open a farm">
      {expired ? (
        <Empty
          icon="key-outline"
          title="Your sign-in has ended"
          action={{ label: 'Sign in again', onPress: () => router.push('/sign-in') }}
        />
      ) : (
        <Loaded query={backups}>
          {() => (
            <Empty
              icon="account-switch-outline"
              title="That farm is not in this account"
              message={`The app is signed in as ${email}. Sign out of it to go on with the website’s account.`}
              action={{ label: 'Sign out', onPress: () => signOut('here') }}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
