import type { LoggedDeletion } from '../access/deletion-log';
import type { Database } from '../db/database';
import { eraseFarm, eraseUser, removeFilesOfDeleted, removeMarker } from '../farms/deleted-farms';
import type { ServerParts } from '../parts';

/** A dump cannot tell which were ended or changed since, so none is trusted. */
async function endSignIns(db: Database): Promise<void> {
  for (const table of ['sessions', 'sign_in_codes', 'xero_consents'] as const) {
    await db.deleteFrom(table).execute();
  }
  await db.updateTable('users').set({ password_hash: null }).execute();
}

async function repeatDeletions(db: Database, logged: readonly LoggedDeletion[]): Promise<void> {
  // Accounts go first, since a farm may have been kept after its account was deleted.
  for (const { at, what, userId } of logged) {
    if (what === 'account-deleted') await eraseUser(db, userId, at);
  }
  for (const { at, what, userId, farmId } of logged) {
    if (!farmId) continue;
    if (what === 'farm-kept') await removeMarker(db, userId, farmId);
    else await eraseFarm(db, userId, farmId, at);
  }
  await db
    .deleteFrom('xero_users')
    .where('id', 'not in', db.selectFrom('xero_links').select('xero_user_id'))
    .execute();
}

/** Makes a database that was put back from a dump safe to serve. It can be run again. */
export async function afterRestore(
  { db, media }: Pick<ServerParts, 'db' | 'media'>,
  logged: readonly LoggedDeletion[],
): Promise<void> {
  await db.transaction().execute(async (open) => {
    await endSignIns(open);
    await repeatDeletions(open, logged);
  });
  await removeFilesOfDeleted({ db, media }, 0);
}
