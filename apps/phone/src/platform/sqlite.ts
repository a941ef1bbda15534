import type { Sqlite } from '@stockbook/device/store/sqlite';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const fileOf = (name: string): string => `${name}.db`;

export const deleteSqlite = (name: string): Promise<void> => deleteDatabaseAsync(fileOf(name));

export async function openSqlite(name: string): Promise<Sqlite> {
  // A shared connection could be closed by a sign-out that is still finishing.
  const database = await openDatabaseAsync(fileOf(name), { useNewConnection: true });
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
