import { ApiError } from '@stockbook/protocol/api-error';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { ServerParts } from '../parts';

/*
 * A deleted farm leaves a marker with no content in its place. Without it, the next device to back
 * up would take the farm for one that the server had lost, and send it all again.
 */

export function farmDeleted(): ApiError {
  return new ApiError('farmDeleted', 'This farm has been deleted.');
}

/** Part of a transaction. It leaves a farm of another account's alone. */
export async function eraseFarm(
  db: Database,
  userId: string,
  farmId: string,
  at: number,
): Promise<void> {
  await db.deleteFrom('farms').where('id', '=', farmId).where('owner_id', '=', userId).execute();
  await sql`
    INSERT INTO farms (id, owner_id, name, currency, weight_unit, updated_at, updated_by, deleted_at, write_id)
    VALUES (${farmId}, (SELECT id FROM users WHERE id = ${userId}), '', '', 'kg', ${at}, 'server', ${at}, 0)
    ON CONFLICT DO NOTHING`.execute(db);
}

/** Part of a transaction. All of an account's data hangs from its user. Gives its farms' ids. */
export async function eraseUser(db: Database, userId: string, at: number): Promise<string[]> {
  // With the user locked, no farm can be added.
  await db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
  const farmIds = await farmIdsOf(db, userId);
  await db.deleteFrom('users').where('id', '=', userId).execute();
  for (const farmId of farmIds) await eraseFarm(db, userId, farmId, at);
  return farmIds;
}

export async function farmIdsOf(db: Database, userId: string): Promise<string[]> {
  const farms = await db.selectFrom('farms').select('id').where('owner_id', '=', userId).execute();
  return farms.map(({ id }) => id);
}

/** False if there was no marker that this account may remove. */
export async function removeMarker(db: Database, userId: string, farmId: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('farms')
    .where('id', '=', farmId)
    .where((where) => where('owner_id', '=', userId).or('owner_id', 'is', null))
    .where('deleted_at', 'is not', null)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function removeFilesOfDeleted(
  { db, media }: Pick<ServerParts, 'db' | 'media'>,
  since: number,
): Promise<void> {
  const deleted = db.selectFrom('farms').select('id').where('deleted_at', '>=', since);
  for (const { id } of await deleted.execute()) await media.removeFarm(id);
}
