import { refreshProfile } from '@stockbook/device/account/session';
import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useOnline } from '@/services/online';
import { useSession } from './session-context';
import { useOnReturn } from './use-on-return';

/** Keeps the last known subscription fresh, and opens Sign-in once when the sign-in ends. */
export function SessionWatch(): null {
  const { session, account } = useSession();
  const { id, expired } = account ?? {};
  const online = useOnline();

  const refresh = useCallback(() => {
    // If this fails, the last status stands.
    if (online && id) refreshProfile(session, id).catch(() => undefined);
  }, [session, id, online]);
  useEffect(refresh, [refresh]);
  useOnReturn(refresh);

  useEffect(() => {
    if (expired) router.navigate('/sign-in');
  }, [expired]);
  return null;
}
