import { refreshProfile } from '@stockbook/device/account/session';
import { router, usePathname } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useOnline } from '@/services/online';
import { useSession } from './session-context';
import { useOnReturn } from './use-on-return';

const WITH_OWN_WAY_IN = ['/open', '/account'];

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

  const path = usePathname();
  const askToSignIn = useEffectEvent(() => {
    if (!WITH_OWN_WAY_IN.includes(path)) router.navigate('/sign-in');
  });
  useEffect(() => {
    if (expired) askToSignIn();
  }, [expired]);
  return null;
}
