import { signInFromWebsite } from '@stockbook/device/account/website-session';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useFarms } from '@/services/device';
import { useSwitchFarm } from '@/services/farm';
import { startAt } from '@/services/navigation';
import { Loading } from '@/ui/states';
import { toastError } from '@/ui/toast';
import { useSession } from '../account/session-context';
import { SignInScreen } from '../account/sign-in/sign-in-screen';
import { useBackups } from '../backup/backups-context';
import { AccountGate } from '../shell/screen-gate';
import { FarmNotHere } from './farm-not-here';

const PATH_IN_APP = /^(\/[\w-]+)+$/;

function GoTo({ farmId, path }: { farmId: string; path: string }): ReactElement {
  const [backups, switchFarm] = [useBackups(), useSwitchFarm()];
  useEffect(() => {
    // The website may show what a phone has sent since this copy last looked.
    void Promise.allSettled([backups.send(farmId)])
      .then(() => switchFarm(farmId))
      .catch(toastError)
      .then(() => startAt(PATH_IN_APP.test(path) ? path : '/'));
  }, [backups, switchFarm, farmId, path]);
  return <Loading label="Bringing the farm up to date" />;
}

function OpenFarm(): ReactElement {
  const { farm: farmId = '', to = '' } = useLocalSearchParams<{ farm?: string; to?: string }>();
  const isHere = useFarms().some(({ farm }) => farm.id === farmId);
  return isHere ? <GoTo farmId={farmId} path={to} /> : <FarmNotHere farmId={farmId} />;
}

/** Where the website's links lead. It takes the website's sign-in, and then goes to the place. */
export function OpenScreen(): ReactElement {
  const { session, account } = useSession();
  const who = account?.id ?? 'nobody';
  const [triedFor, setTriedFor] = useState<string>();
  useEffect(() => {
    if (triedFor === who) return;
    // Failing that, what is already here still opens.
    void Promise.allSettled([signInFromWebsite(session)]).then(() =>
      setTriedFor(session.stored.current()?.accountId ?? 'nobody'),
    );
  }, [session, who, triedFor]);

  if (triedFor !== who) return <Loading label="Signing in" />;
  if (!account) return <SignInScreen />;
  return (
    <AccountGate>
      <OpenFarm />
    </AccountGate>
  );
}
