import { skipToken, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { errorMessage } from '@/ui/error-message';
import { useXeroActions } from './use-xero-actions';

/** Completes the connection when Xero's consent page has just returned to this screen. */
export function useConsentAnswer(): { finishing: boolean; problem?: string } {
  const { state, code, error } = useLocalSearchParams<{
    state?: string;
    code?: string;
    error?: string;
  }>();
  const { finishConnecting } = useXeroActions();
  // A query, so that the single-use code is spent once however often the screen mounts.
  const finish = useQuery({
    queryKey: ['xero', 'consent', state],
    queryFn: state && code ? () => finishConnecting({ state, code }).then(() => true) : skipToken,
    staleTime: Infinity,
    retryOnMount: false,
    refetchOnWindowFocus: false,
  });
  useEffect(() => {
    if (finish.isSuccess) router.setParams({ state: undefined, code: undefined, error: undefined });
  }, [finish.isSuccess]);

  if (finish.isError) return { finishing: false, problem: errorMessage(finish.error) };
  if (code || !error) return { finishing: finish.isLoading };
  const problem =
    error === 'access_denied'
      ? 'Access was not allowed in Xero, so nothing has changed.'
      : 'Xero could not complete the sign-in. Try again.';
  return { finishing: false, problem };
}
