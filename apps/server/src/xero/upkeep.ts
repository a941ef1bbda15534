import { DAY_MS } from '@stockbook/domain/values/day';
import { XeroConnectionLost } from './api/errors';
import { revokeTokens } from './api/identity';
import { dropOrganisation } from './api/user';
import type { XeroParts } from './service';
import { lockTokens, xeroUser } from './tokens';

/** An unused refresh token dies at 60 days, and farms go quiet for longer. */
const REFRESH_IDLE_AFTER_MS = 7 * DAY_MS;

export function idleUsers({
  db,
  clock,
}: XeroParts): Promise<{ id: string; refreshed_at: number }[]> {
  return db
    .selectFrom('xero_users')
    .select(['id', 'refreshed_at'])
    .where('tokens', 'is not', null)
    .where('refreshed_at', '<', clock() - REFRESH_IDLE_AFTER_MS)
    .execute();
}

/** The organisations that farms use through this user. With none, the user is revoked for good. */
function tenantsOrRevoke(parts: XeroParts, xeroUserId: string): Promise<(string | null)[]> {
  return parts.db.transaction().execute(async (db) => {
    const tokens = await lockTokens({ ...parts, db }, xeroUserId);
    const links = await db
      .selectFrom('xero_links')
      .select('tenant_id')
      .where('xero_user_id', '=', xeroUserId)
      .execute();
    if (links.length === 0) {
      if (tokens) await revokeTokens(parts.xero.app, tokens.refreshToken);
      await db.deleteFrom('xero_users').where('id', '=', xeroUserId).execute();
    }
    return links.map((connection) => connection.tenant_id);
  });
}

/** Keeps a user's tokens alive while a farm needs them, and gives back what none does. */
export async function refreshIdleUser(
  parts: XeroParts,
  xeroUserId: string,
  leftTenantId: string | null,
): Promise<void> {
  const tenants = await tenantsOrRevoke(parts, xeroUserId);
  if (tenants.length === 0) return;
  const user = xeroUser(parts, xeroUserId);
  try {
    await user.accessToken();
    if (leftTenantId && !tenants.includes(leftTenantId)) await dropOrganisation(user, leftTenantId);
  } catch (error) {
    if (!(error instanceof XeroConnectionLost)) throw error;
  }
}
