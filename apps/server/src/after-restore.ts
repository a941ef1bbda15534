import { readDeletions } from './access/deletion-log';
import { afterRestore } from './auth/after-restore';
import { ConfigError, readConfig } from './config/config';
import { realParts } from './config/real-parts';
import { migrate, TooOldError } from './migrations/migrate';

try {
  const parts = await realParts(readConfig(process.env));
  const logged = await readDeletions(parts.deletionLog).catch(() => {
    throw new ConfigError(
      `Cannot read ${parts.deletionLog}. Put the newest log of deletions there, or set DELETION_LOG. If it is lost, make an empty file.`,
    );
  });
  await migrate(parts.db);
  await afterRestore(parts, logged);
  await parts.db.destroy();
  const count = (wanted: string): number => logged.filter(({ what }) => what === wanted).length;
  console.log(`Every sign-in and password is ended, and the server can be started.
Deleted, as the log says: accounts ${count('account-deleted')}, farms ${count('farm-deleted')}.`);
} catch (error) {
  if (!(error instanceof ConfigError || error instanceof TooOldError)) throw error;
  console.error(`The database is not yet safe to serve.\n${error.message}`);
  process.exit(1);
}
