import { ApiError } from '@stockbook/protocol/api-error';
import type { Updateable } from 'kysely';
import type { Database } from '../db/database';
import { Books } from './api/books';
import { XeroConnectionLost, XeroRejection, XeroUnavailable } from './api/errors';
import type { XeroParts } from './service';
import type { Tables } from '../db/tables';
import type { XeroConnection } from './tables';
import { xeroUser } from './tokens';

export type ChosenConnection = XeroConnection & { tenant_id: string };

export function readConnection(db: Database, farmId: string): Promise<XeroConnection | undefined> {
  return db.selectFrom('xero_links').selectAll().where('farm_id', '=', farmId).executeTakeFirst();
}

export async function updateConnection(
  db: Database,
  farmId: string,
  fields: Updateable<Tables['xero_links']>,
): Promise<void> {
  await db.updateTable('xero_links').set(fields).where('farm_id', '=', farmId).execute();
}

export async function requireConnected(db: Database, farmId: string): Promise<ChosenConnection> {
  const connection = await readConnection(db, farmId);
  if (connection?.status === 'connected' && connection.tenant_id)
    return { ...connection, tenant_id: connection.tenant_id };
  const verb = connection?.status === 'expired' ? 'Reconnect' : 'Connect';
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

/** Works in a farm's organisation, and notes on the connection when Xero is lost or asks for a pause. */
export async function withBooks<Result>(
  parts: XeroParts,
  connection: ChosenConnection,
  work: (books: Books) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(new Books(xeroUser(parts, connection.xero_user_id), connection.tenant_id));
  } catch (error) {
    if (error instanceof XeroUnavailable) {
      await pauseOrganisation(parts, connection.tenant_id, error.waitMs);
    } else if (error instanceof XeroConnectionLost) {
      await parts.db
        .updateTable('xero_links')
        .set({ status: 'expired', problem: error.message })
        .where('farm_id', '=', connection.farm_id)
        // The user may have reconnected while this call was failing.
        .where('connected_at', '=', connection.connected_at)
        .execute();
    }
    throw error;
  }
}

/** Words Xero's failures for a user who is waiting on the answer. */
export function throwForUser(error: unknown): never {
  if (error instanceof XeroUnavailable) {
    const message = 'Xero is busy or not answering. Try again in a few minutes.';
    throw new ApiError('unavailable', message, { cause: error });
  }
  if (error instanceof XeroConnectionLost || error instanceof XeroRejection) {
    throw new ApiError('conflict', error.message || 'Xero turned this down, and gave no reason.');
  }
  throw error;
}
