import * as auth from '@stockbook/protocol/auth';
import { refreshSubscription } from '@stockbook/protocol/billing';
import { type Client, createClient, type Fetch } from '@stockbook/protocol/client';
import { v5 as uuidV5 } from 'uuid';
import type { Device } from '../device';
import { removeFarm } from '../setup/farms';
import { accountTokens } from './account-tokens';
import type { Secrets } from './secrets';
import { StoredSession } from './stored-session';

export const SIGN_OUT_WAIT_MS = 4000;

export interface SessionParts {
  secrets: Secrets;
  serverUrl: string;
  fetch: Fetch;
}

export interface Session {
  stored: StoredSession;
  anonymous: Client;
  /**
   * A client that acts for this account alone. It refreshes the token once on a 401, and fails as
   * 'unauthorized' while the sign-in has expired or someone else is signed in.
   */
  apiFor(accountId: string): Client;
}

export async function openSession({ secrets, serverUrl, fetch }: SessionParts): Promise<Session> {
  const stored = await StoredSession.open(secrets);
  const anonymous = createClient({ serverUrl, fetch });
  const clients = new Map<string, Client>();

  function apiFor(accountId: string): Client {
    const client =
      clients.get(accountId) ??
      createClient({ serverUrl, fetch, tokens: accountTokens(stored, anonymous, accountId) });
    clients.set(accountId, client);
    return client;
  }
  return { stored, anonymous, apiFor };
}

/** Made from the email, so that the records are found again even if the server lost the account. */
export function accountIdOf(email: string): string {
  return uuidV5(`mailto:${email}`, uuidV5.URL);
}

export function keepSignIn(
  session: Session,
  { profile, tokens }: { profile: auth.Profile; tokens: auth.Tokens },
): Promise<void> {
  return session.stored.change(() => ({ accountId: accountIdOf(profile.email), profile, tokens }));
}

export async function signIn(session: Session, credentials: auth.Credentials): Promise<void> {
  await keepSignIn(session, await session.anonymous.call(auth.signIn, { body: credentials }));
}

function forget(session: Session, accountId: string): Promise<void> {
  return session.stored.change((current) =>
    current?.accountId === accountId ? undefined : current,
  );
}

function remember(session: Session, accountId: string, news: Partial<auth.Profile>): Promise<void> {
  return session.stored.change((current) =>
    current?.accountId === accountId
      ? { ...current, profile: { ...current.profile, ...news } }
      : current,
  );
}

/** Works offline too, since the tokens are useless once forgotten. The records stay. */
export async function signOutHere(session: Session, accountId: string): Promise<void> {
  await session
    .apiFor(accountId)
    .call(auth.signOut, { body: { everywhere: false }, timeoutMs: SIGN_OUT_WAIT_MS })
    .catch(() => undefined);
  await forget(session, accountId);
}

export async function signOutEverywhere(session: Session, accountId: string): Promise<void> {
  await session.apiFor(accountId).call(auth.signOut, { body: { everywhere: true } });
  await forget(session, accountId);
}

export async function refreshProfile(session: Session, accountId: string): Promise<void> {
  await remember(session, accountId, await session.apiFor(accountId).call(auth.getProfile, {}));
}

/** Has the server ask the billing provider, whose event may not have reached it yet. */
export async function checkSubscription(session: Session, accountId: string): Promise<void> {
  const subscription = await session.apiFor(accountId).call(refreshSubscription, {});
  await remember(session, accountId, { subscription });
}

export async function setPassword(
  session: Session,
  accountId: string,
  body: { code: string; password: string },
): Promise<void> {
  const profile = await session.apiFor(accountId).call(auth.setPassword, { body });
  await remember(session, accountId, profile);
}

/** The phone's copy goes only once the server has deleted its own. */
export async function deleteAccount(
  session: Session,
  accountId: string,
  device: Device,
  code: string,
): Promise<void> {
  await session.apiFor(accountId).call(auth.deleteAccount, { body: { code } });
  for (const { farm } of device.workingSet.farms()) await removeFarm(device, farm.id);
  await forget(session, accountId);
}
