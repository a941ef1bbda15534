import { ApiError } from '@stockbook/protocol/api-error';
import type { Updateable } from 'kysely';
import type { Database } from '../db/database';
import { Books } from './api/books';
import { XeroConnectionLost, XeroRejection, XeroUnavailable } from './api/errors';
import type { XeroParts } from './service';
import type { Link, XeroTables } from './tables';
import { xeroUser } from './tokens';

export type ChosenLink = Link & { tenant_id: string };

export function readLink(db: Database, farmId: string): Promise<Link | undefined> {
  return db.selectFrom('xero_links').selectAll().where('farm_id', '=', farmId).executeTakeFirst();
}

export async function updateLink(
  db: Database,
  farmId: string,
  fields: Updateable<XeroTables['xero_links']>,
): Promise<void> {
  await db.updateTable('xero_links').set(fields).where('farm_id', '=', farmId).execute();
}

export async function requireConnected(db: Database, farmId: string): Promise<ChosenLink> {
  const link = await readLink(db, farmId);
  if (link?.status === 'connected' && link.tenant_id) return { ...link, tenant_id: link.tenant_id };
  const verb = link?.status === 'expired' ? 'Reconnect' : 'Connect';
  throw new ApiError('conflict', `${verb} this farm to Xero first.`);
}

/** Xero's limits belong to the organisation, which several farms may share. */
export async function pauseOrganisation(
  { db, clock }: XeroParts,
  tenantId: string,
  waitMs: number,
): Promise<void> {
  const until = clock() + waitMs;
  await db
    .updateTable('xero_links')
    .set({ paused_until: until })
    .where('tenant_id', '=', tenantId)
    .where('paused_until', '<', until)
    .execute();
}

/** Works in a farm's organisation, and notes on the link when Xero is lost or asks for a pause. */
export async function withBooks<Result>(
  parts: XeroParts,
  link: ChosenLink,
  work: (books: Books) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(new Books(xeroUser(parts, link.xero_user_id), link.tenant_id));
  } catch (error) {
    if (error instanceof XeroUnavailable) {
      await pauseOrganisation(parts, link.tenant_id, error.waitMs);
    } else if (error instanceof XeroConnectionLost) {
      await parts.db
        .updateTable('xero_links')
        .set({ status: 'expired', problem: error.message })
        .where('farm_id', '=', link.farm_id)
        // The user may have reconnected while this call was failing.
        .where('connected_at', '=', link.connected_at)
        .execute();
    }
    throw error;
  }
}

/** Words Xero's failures for a user who is waiting on the answer. */
export function tellUser(error: unknown): never {
  if (error instanceof XeroUnavailable) {
    const message = 'Xero is busy or not answering. Try again in a few minutes.';
    throw new ApiError('unavailable', message, { cause: error });
  }
  if (error instanceof XeroConnectionLost || error instanceof XeroRejection) {
    throw new ApiError('conflict', error.message || 'Xero turned this down, and gave no reason.');
  }
  throw error;
}
