import { hasCode } from '@stockbook/protocol/api-error';
import {
  type Credentials,
  getProfile,
  type Profile,
  signInToWebsite,
  signOut,
} from '@stockbook/protocol/auth';
import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { api, PROFILE_KEY, queries } from '../api/client';

const tabs = new BroadcastChannel('session');

export const ProfileContext = createContext<Profile | undefined>(undefined);

export function useProfile(): Profile {
  return use(ProfileContext) as Profile;
}

function noSession(error: unknown): null {
  if (hasCode(error, 'unauthorized')) return null;
  throw error;
}

/** Nothing that was read for one account outlives its session. */
function forgetUnless(profile: Profile | null): void {
  if (profile?.email === queries.getQueryData<Profile | null>(PROFILE_KEY)?.email) return;
  queries.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== PROFILE_KEY[0] });
}

/** Null when nobody is signed in. */
export const profileQuery = queryOptions({
  queryKey: PROFILE_KEY,
  staleTime: 0,
  queryFn: async () => {
    const profile = await api.call(getProfile, {}).catch(noSession);
    forgetUnless(profile);
    return profile;
  },
});

export async function startSession(body: Credentials): Promise<void> {
  await api.call(signInToWebsite, { body });
  tabs.postMessage('signedIn');
  await queries.invalidateQueries(profileQuery, { throwOnError: true });
}

/** A new page load leaves nothing in memory. */
const startAfresh = (): void => location.replace('/');

export async function endSession(): Promise<void> {
  await api.call(signOut, { body: { everywhere: false } }).catch(noSession);
  tabs.postMessage('signedOut');
  startAfresh();
}

export function followOtherTabs(): void {
  tabs.addEventListener('message', ({ data }) => {
    if (data === 'signedOut') startAfresh();
    else void queries.invalidateQueries(profileQuery);
  });
  // A page that the back button brings out of the browser's memory may have missed a sign-out.
  addEventListener('pagehide', () => (document.body.hidden = true));
  addEventListener('pageshow', ({ persisted }) => {
    if (persisted) location.reload();
  });
}
