import { hasCode } from '@stockbook/protocol/api-error';
import { type Address, type CallInput, createClient } from '@stockbook/protocol/client';
import type { Checked, Route } from '@stockbook/protocol/route';
import {
  keepPreviousData,
  MutationCache,
  QueryCache,
  QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

export const api = createClient({ serverUrl: '', fetch: (url, init) => fetch(url, init) });

export const PROFILE_KEY = ['profile'];

function checkSession(error: Error): void {
  if (hasCode(error, 'unauthorized', 'subscriptionRequired')) {
    void queries.invalidateQueries({ queryKey: PROFILE_KEY });
  }
}

const MOST_TRIES_WHILE_BUSY = 3;

/** Other tabs may be holding the account's places, and they soon finish. */
const whileBusy = (failures: number, error: Error): boolean =>
  hasCode(error, 'busy') && failures < MOST_TRIES_WHILE_BUSY;

/** The only place that the website holds farm data, and it is in memory alone. */
export const queries = new QueryClient({
  queryCache: new QueryCache({ onError: checkSession }),
  mutationCache: new MutationCache({ onError: checkSession }),
  defaultOptions: {
    // With no connection, a call fails and says so, where it would otherwise wait in silence.
    queries: {
      staleTime: 15_000,
      retry: whileBusy,
      networkMode: 'always',
      refetchOnReconnect: true,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Reads a route. When its address changes, the last answer stays until the next one comes. */
export function useRead<Of extends Route>(
  route: Of,
  address: Address<Of>,
  { enabled = true } = {},
): UseQueryResult<Checked<Of, 'reply'>> {
  return useQuery({
    queryKey: [api.url(route, address)],
    queryFn: ({ signal }) => api.call(route, { ...(address as object), signal } as CallInput<Of>),
    placeholderData: keepPreviousData,
    enabled,
  });
}
