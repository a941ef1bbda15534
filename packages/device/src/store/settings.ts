import { selectBodies, type Sqlite } from './sqlite';

/** A JSON value that stays on this device and is never backed up. */
export interface Setting<Value> {
  read(sql: Sqlite): Promise<Value | undefined>;
  /** Undefined removes it. */
  write(sql: Sqlite, value: Value | undefined): Promise<void>;
}

export function setting<Value>(key: string): Setting<Value> {
  return {
    read: async (sql) =>
      (await selectBodies<Value>(sql, 'SELECT body FROM settings WHERE key = ?', [key]))[0],
    write: (sql, value) =>
      value === undefined
        ? sql.run('DELETE FROM settings WHERE key = ?', [key])
        : sql.run('REPLACE INTO settings VALUES (?, ?)', [key, JSON.stringify(value)]),
  };
}

/** A setting that goes when its farm is removed from the device. */
export function farmSetting<Value>(farmId: string, key: string): Setting<Value> {
  return setting(`${farmId}/${key}`);
}

export function removeFarmSettings(sql: Sqlite, farmId: string): Promise<void> {
  return sql.run('DELETE FROM settings WHERE key GLOB ?', [`${farmId}/*`]);
}
