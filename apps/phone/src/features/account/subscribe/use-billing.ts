import { checkSubscription, refreshProfile } from '@stockbook/device/account/session';
import type { createCheckout, manageSubscription } from '@stockbook/protocol/billing';
import { useMutation, useQuery } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import { useAccount, useApi, useSession } from '../session-context';
import { useOnReturn } from '../use-on-return';

const POLL_MS = 2000;

type HostedPage = typeof createCheckout | typeof manageSubscription;

interface Billing {
  /** Why the status on show may be out of date. */
  checkError: Error | null;
  check: () => Promise<unknown>;
  open: (page: HostedPage) => void;
  opening: boolean;
  openError: Error | null;
}

/** Opens the provider's pages, and checks the status on arriving here and on each return. */
export function useBilling(): Billing {
  const { session } = useSession();
  const { id } = useAccount();
  const api = useApi();
  const { error: checkError, refetch: check } = useQuery({
    queryKey: ['subscription', 'check'],
    queryFn: () => checkSubscription(session, id).then(() => null),
    gcTime: 0,
  });
  useOnReturn(check);

  const visit = useMutation({
    async mutationFn(page: HostedPage) {
      const { url } = await api.call(page, { body: { returnTo: 'app' } });
      await openBrowserAsync(url);
    },
    onSettled: () => void check(),
  });
  // A page in a window beside the app gives no sign of closing, and a payment can settle late.
  useQuery({
    queryKey: ['subscription', 'poll'],
    queryFn: () => refreshProfile(session, id).then(() => null),
    enabled: visit.isSuccess,
    refetchInterval: POLL_MS,
  });
  return {
    checkError,
    check,
    open: visit.mutate,
    opening: visit.isPending,
    openError: visit.error,
  };
}
