import type { Session } from '@stockbook/device/account/session';
import type { Profile } from '@stockbook/protocol/auth';
import type { Client } from '@stockbook/protocol/client';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { useProvided } from '@/services/provided';

export interface Account extends Profile {
  id: string;
  /** The server has ended the sign-in. Everything but the server still works. */
  expired: boolean;
}

export interface SessionState {
  session: Session;
  account: Account | undefined;
}

const SessionContext = createContext<SessionState | undefined>(undefined);

export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session }>): ReactElement {
  const signedIn = useSyncExternalStore(session.stored.subscribe, session.stored.current);
  const { accountId: id, profile, tokens } = signedIn ?? {};
  const expired = !tokens;
  const state = useMemo(() => {
    const account = id && profile ? { id, ...profile, expired } : undefined;
    return { session, account };
  }, [session, id, profile, expired]);
  return <SessionContext value={state}>{children}</SessionContext>;
}

export function useSession(): SessionState {
  return useProvided(SessionContext, 'a session');
}

export function useAccount(): Account {
  const { account } = useSession();
  if (!account) throw new Error('This needs a signed-in account.');
  return account;
}

/** A client that acts for the signed-in account, and for no other. */
export function useApi(): Client {
  return useSession().session.apiFor(useAccount().id);
}
