import { type Migration, Migrator, sql } from 'kysely';
import type { Database } from '../db/database';
import { isTooOld, TOO_OLD } from '../db/format';
import { deriveRecords } from '../farms/derive-records';
import auth from './010-auth';
import billing from './020-billing';
import farms from './030-farms';
import media from './040-media';
import xero from './050-xero';
import view from './060-view';
import format from './065-format';
import farmRows from './070-farm-rows';
import accountsAndMedia from './080-accounts-and-media';
import moreXero from './090-xero';
import reshapeRows from './100-reshaped-rows';

const script = (text: string): Migration => ({
  async up(db) {
    await sql.raw(text).execute(db);
  },
});

/** Applied in the order of their names, in one transaction. A released one is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '010-auth': script(auth),
  '020-billing': script(billing),
  '030-farms': script(farms),
  '040-media': script(media),
  '050-xero': script(xero),
  '060-view': script(view),
  '065-format': script(format),
  '070-farm-rows': script(farmRows),
  '080-accounts-and-media': script(accountsAndMedia),
  '090-xero': script(moreXero),
  '100-reshaped-rows': { up: reshapeRows },
};

const DEADLOCK = '40P01';

export class TooOldError extends Error {}

/** Safe to run from several processes at once: the migrator takes a lock. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  // A request that an older process has under way may take the same locks in another order.
  if ((error as { code?: string } | undefined)?.code === DEADLOCK) return migrate(db);
  if (await isTooOld(db)) throw new TooOldError(TOO_OLD);
  if (error) throw new Error('The database could not be migrated.', { cause: error });
  await deriveRecords(db);
}
