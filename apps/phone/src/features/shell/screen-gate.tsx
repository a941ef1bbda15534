import { type Href, useFocusEffect } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import {
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { OpenFailureContext } from '@/services/account-data';
import { DeviceContext } from '@/services/device';
import { FarmContext } from '@/services/farm';
import { startAt } from '@/services/navigation';
import { ErrorState, Loading } from '@/ui/states';
import { useColours } from '@/ui/theme';
import { useSession } from '../account/session-context';

const WITHOUT_A_FARM = ['farms/index', 'farms/new', 'account', 'subscribe'];

function StartAt({ href }: { href: Href }): null {
  useFocusEffect(useCallback(() => startAt(href), [href]));
  return null;
}

/** Moves on once someone else is signed in. Renewing an expired sign-in is left to the screen. */
function SignInGate({ children }: PropsWithChildren): ReactNode {
  const accountId = useSession().account?.id;
  const [arrivedAs, setArrivedAs] = useState(accountId);
  if (arrivedAs && !accountId) setArrivedAs(undefined);
  return accountId && accountId !== arrivedAs ? <StartAt href="/" /> : children;
}

function useOpening(): boolean {
  const { account } = useSession();
  return account !== undefined && !use(DeviceContext) && !use(OpenFailureContext);
}

const OPENING = <Loading label="Opening your records" />;

/** At launch the navigators mount together: the router forgets the address of tabs that mount late. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const opening = useOpening();
  const [launching, setLaunching] = useState(opening);
  if (launching && !opening) setLaunching(false);
  const backgroundColor = useColours().ground;
  return launching ? <View style={{ flex: 1, backgroundColor }}>{OPENING}</View> : children;
}

/** Waits for the signed-in account's database. */
export function AccountGate({ children }: PropsWithChildren): ReactNode {
  const failure = use(OpenFailureContext);
  const opening = useOpening();
  if (!failure) return opening ? OPENING : children;
  return (
    <ErrorState
      title="Your records could not be opened"
      error={failure.error}
      onRetry={failure.retry}
    />
  );
}

/** Shows a screen only once it has what it needs: an account, its database and an open farm. */
export function ScreenGate({ route, children }: PropsWithChildren<{ route: string }>): ReactNode {
  const { account } = useSession();
  const farm = use(FarmContext);
  const opening = useOpening();
  useEffect(() => {
    if (!opening) hideSplash();
  }, [opening]);

  if (route === 'open') return children;
  if (route === 'sign-in') return <SignInGate>{children}</SignInGate>;
  if (!account) return <StartAt href="/sign-in" />;
  const needsFarm = !WITHOUT_A_FARM.some((name) => route.startsWith(name));
  return <AccountGate>{needsFarm && !farm ? <StartAt href="/farms" /> : children}</AccountGate>;
}
