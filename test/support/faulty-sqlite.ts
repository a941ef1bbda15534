import type { Sqlite } from '@stockbook/device/store/sqlite';

/** Calls `beforeStep` with each statement. If that throws, the statement fails without running. */
export function faultySqlite(sqlite: Sqlite, beforeStep: (statement: string) => void): Sqlite {
  const step =
    (method) =>
    async (statement, ...rest) => {
      beforeStep(statement);
      return sqlite[method](statement, ...rest);
    };
  const steps = Object.fromEntries(Object.keys(sqlite).map((method) => [method, step(method)]));
  return { ...steps, close: () => sqlite.close() };
}
