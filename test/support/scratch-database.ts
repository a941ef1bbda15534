import { randomBytes } from 'node:crypto';
import { openDatabase } from '@stockbook/server/db/database';
import { migrate } from '@stockbook/server/migrations/migrate';
import {
  configuredDatabaseUrl,
  createDatabaseIfMissing,
  dropDatabase,
  siblingUrl,
} from '../../dev/database';

/** A new, migrated database on the server at DATABASE_URL. */
export async function createScratchDatabase() {
  const name = `stockbook_test_${randomBytes(6).toString('hex')}`;
  const url = siblingUrl(configuredDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  const db = openDatabase(url, 6);
  const drop = async () => {
    await db.destroy();
    await dropDatabase(url);
  };
  await migrate(db).catch(async (error: unknown) => {
    await drop();
    throw error;
  });
  return { url, db, drop };
}
