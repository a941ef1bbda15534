import { randomBytes } from 'node:crypto';
import { ApiError } from '@stockbook/protocol/api-error';
import { xeroCallback } from '@stockbook/protocol/xero';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { isAppOrigin } from '../access/app-origin';
import { deriveKey, keyedHash } from '../access/keys';
import { consentUrl, exchangeCode, type TokenSet } from './api/identity';
import type { XeroParts } from './service';

const CONSENT_LASTS_MS = 30 * 60_000;
const APP_SCHEME = 'stockbook:';

export const CONSENT_SPENT =
  'This Xero sign-in has expired or was already used. Start again from the app.';

export interface Connector {
  userId: string;
  farmId: string;
}

const hashOf = ({ secret }: XeroParts, state: string): string =>
  keyedHash(secret, 'xero state', state);

const redirectUri = ({ publicUrl }: XeroParts): string => publicUrl + xeroCallback.path;

/** The app gets Xero's code sealed to its state, so another app that overhears it cannot spend it. */
const codeKey = ({ secret }: XeroParts, state: string): Uint8Array =>
  deriveKey(secret, `xero code ${state}`);

function leadsToApp(parts: XeroParts, returnUrl: string): boolean {
  if (!URL.canParse(returnUrl)) return false;
  const { protocol, origin } = new URL(returnUrl);
  return protocol === APP_SCHEME || isAppOrigin(parts, origin);
}

export async function beginConsent(
  parts: XeroParts,
  { userId, farmId }: Connector,
  returnUrl: string,
): Promise<string> {
  if (!leadsToApp(parts, returnUrl)) {
    throw new ApiError('invalid', 'The return address does not belong to the app.');
  }
  const state = randomBytes(32).toString('base64url');
  const consent = {
    user_id: userId,
    state_hash: hashOf(parts, state),
    return_url: returnUrl,
    expires_at: parts.clock() + CONSENT_LASTS_MS,
  };
  await parts.db
    .insertInto('xero_consents')
    .values({ farm_id: farmId, ...consent })
    .onConflict((conflict) => conflict.column('farm_id').doUpdateSet(consent))
    .execute();
  return consentUrl(parts.xero.app, state, redirectUri(parts));
}

/**
 * Xero's answer goes on to the app, which spends it while signed in. If the callback spent it,
 * someone tricked into opening another's consent page would hand their books to that farm.
 */
export async function addressInApp(
  parts: XeroParts,
  { state = '', code, error = 'unknown' }: { state?: string; code?: string; error?: string },
): Promise<string | undefined> {
  const consent = await parts.db
    .selectFrom('xero_consents')
    .select('return_url')
    .where('state_hash', '=', hashOf(parts, state))
    .executeTakeFirst();
  if (!consent) return undefined;
  const url = new URL(consent.return_url);
  const sealing = new EncryptJWT({ code }).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' });
  const answer = code ? ['code', await sealing.encrypt(codeKey(parts, state))] : ['error', error];
  url.search = new URLSearchParams([['state', state], answer]).toString();
  return url.href;
}

export async function spendConsent(
  parts: XeroParts,
  { userId, farmId }: Connector,
  { state, code }: { state: string; code: string },
): Promise<TokenSet> {
  const consent = await parts.db
    .deleteFrom('xero_consents')
    .where('state_hash', '=', hashOf(parts, state))
    .where('user_id', '=', userId)
    .where('farm_id', '=', farmId)
    .where('expires_at', '>', parts.clock())
    .returning('farm_id')
    .executeTakeFirst();
  const opened =
    consent &&
    (await jwtDecrypt<{ code: string }>(code, codeKey(parts, state)).catch(() => undefined));
  const tokens =
    opened && (await exchangeCode(parts.xero.app, opened.payload.code, redirectUri(parts)));
  if (!tokens) throw new ApiError('invalid', CONSENT_SPENT);
  return tokens;
}
