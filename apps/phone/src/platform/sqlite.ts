import type { Sqlite } from '@stockbook/device/store/sqlite';
import { openDatabaseAsync } from 'expo-sqlite';
import { claimStorage } from './storage-claim';

export async function openSqlite(name: string): Promise<Sqlite> {
  await claimStorage();
  // A shared connection could be closed by a sign-out that is still finishing.
  const database = await openDatabaseAsync(`${name}.db`, { useNewConnection: true });
  // On an iPhone a plain fsync stops at the drive's cache, which a loss of power empties.
  await database.execAsync('PRAGMA fullfsync = ON');
  return {
    exec: (script) => database.execAsync(script),
    run: async (sql, params = []) => {
      await database.runAsync(sql, params);
    },
    all: (sql, params = []) => database.getAllAsync(sql, params),
    close: () => database.closeAsync(),
  };
}
