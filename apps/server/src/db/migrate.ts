import { type Migration, Migrator } from 'kysely';
import { authMigration } from '../auth/tables';
import { billingMigration } from '../billing/tables';
import { farmsMigration } from '../farms/migration';
import { mediaMigration } from '../media/tables';
import { viewMigration } from '../view/tables';
import type { Database } from './database';
import { xeroMigration } from '../xero/tables';

/** Applied in the order of their names. */
const MIGRATIONS: Record<string, Migration> = {
  '010-auth': authMigration,
  '020-billing': billingMigration,
  '030-farms': farmsMigration,
  '040-media': mediaMigration,
  '050-xero': xeroMigration,
  '060-view': viewMigration,
};

/** Safe to run from several processes at once: the migrator takes a lock. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated.', { cause: error });
}
