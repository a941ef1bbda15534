// In a browser, calls that carry no token carry the website's cookie.
import { hasCode } from '@stockbook/protocol/api-error';
import * as auth from '@stockbook/protocol/auth';
import { keepSignIn, refreshProfile, type Session, SIGN_OUT_WAIT_MS } from './session';

/** Signs in as whoever is signed in to the website, unless the app's own sign-in still holds. */
export async function signInFromWebsite(session: Session): Promise<void> {
  const accountId = session.stored.current()?.accountId;
  try {
    if (accountId) {
      await refreshProfile(session, accountId);
      return;
    }
  } catch (error) {
    if (!hasCode(error, 'unauthorized')) throw error;
  }
  await keepSignIn(
    session,
    await session.anonymous.call(auth.signInFromWebsite, { credentials: 'include' }),
  );
}

/** Someone else's sign-in is left alone, and with no connection so is this account's. */
export async function signOutOfWebsite({ anonymous }: Session, email: string): Promise<void> {
  const timeoutMs = SIGN_OUT_WAIT_MS;
  const profile = await anonymous.call(auth.getProfile, { timeoutMs }).catch(() => undefined);
  if (profile?.email !== email) return;
  const body = { everywhere: false };
  await anonymous.call(auth.signOut, { body, timeoutMs }).catch(() => undefined);
}
