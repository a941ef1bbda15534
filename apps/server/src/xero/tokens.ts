import { EncryptJWT, jwtDecrypt } from 'jose';
import { deriveKey } from '../access/keys';
import { SIGN_IN_AGAIN, XeroConnectionLost } from './api/errors';
import { refreshTokens, type TokenSet } from './api/identity';
import type { XeroUser } from './api/user';
import type { XeroParts } from './service';

const REFRESH_EARLY_MS = 60_000;

type HeldTokens = Omit<TokenSet, 'lastsMs'> & { expiresAt: number };

const keyOf = ({ secret }: XeroParts): Uint8Array => deriveKey(secret, 'xero tokens');

export async function saveTokens(
  parts: XeroParts,
  xeroUserId: string,
  { lastsMs, ...tokens }: TokenSet,
): Promise<HeldTokens> {
  const held = { ...tokens, expiresAt: parts.clock() + lastsMs };
  const sealed = new EncryptJWT(held).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' });
  const row = { tokens: await sealed.encrypt(keyOf(parts)), refreshed_at: parts.clock() };
  await parts.db
    .insertInto('xero_users')
    .values({ id: xeroUserId, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return held;
}

/** Reads a user's tokens under their row lock, so `parts.db` must be a transaction. */
export async function lockTokens(
  parts: XeroParts,
  xeroUserId: string,
): Promise<HeldTokens | undefined> {
  const row = await parts.db
    .selectFrom('xero_users')
    .select('tokens')
    .where('id', '=', xeroUserId)
    .forUpdate()
    .executeTakeFirst();
  if (!row?.tokens) return undefined;
  // Tokens sealed before the server's secret was changed are as good as dead.
  const opened = await jwtDecrypt<HeldTokens>(row.tokens, keyOf(parts)).catch(() => undefined);
  return opened?.payload;
}

async function expireUser({ db }: XeroParts, xeroUserId: string): Promise<undefined> {
  await db.updateTable('xero_users').set({ tokens: null }).where('id', '=', xeroUserId).execute();
  await db
    .updateTable('xero_links')
    .set({ status: 'expired', problem: SIGN_IN_AGAIN })
    .where('xero_user_id', '=', xeroUserId)
    .execute();
}

/** Each refresh replaces the refresh token, so one process does it, and saves it before use. */
function usableTokens(
  outer: XeroParts,
  xeroUserId: string,
  isUsable: (tokens: HeldTokens) => boolean,
): Promise<HeldTokens | undefined> {
  return outer.db.transaction().execute(async (db) => {
    const parts = { ...outer, db };
    const held = await lockTokens(parts, xeroUserId);
    if (held && isUsable(held)) return held;
    const fresh = held && (await refreshTokens(parts.xero.app, held.refreshToken));
    return fresh ? saveTokens(parts, xeroUserId, fresh) : expireUser(parts, xeroUserId);
  });
}

export function xeroUser(parts: XeroParts, xeroUserId: string): XeroUser {
  let held: HeldTokens | undefined;
  return {
    apiAddress: parts.xero.app.addresses.api,
    async accessToken(refused) {
      const isUsable = ({ accessToken, expiresAt }: HeldTokens): boolean =>
        accessToken !== refused && expiresAt > parts.clock() + REFRESH_EARLY_MS;
      if (!held || !isUsable(held)) held = await usableTokens(parts, xeroUserId, isUsable);
      if (!held) throw new XeroConnectionLost(SIGN_IN_AGAIN);
      return held.accessToken;
    },
  };
}
