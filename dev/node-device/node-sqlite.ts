import type { Sqlite, SqlValue } from '@stockbook/device/store/sqlite';
import Database from 'better-sqlite3';

/** Real SQLite for the device's code when it runs in Node: tests, benchmarks and tools. */
export function openNodeSqlite(pathOrBytes: string | Buffer = ':memory:'): Sqlite {
  const database = new Database(pathOrBytes);
  const statements = new Map<string, Database.Statement>();
  const prepare = (sql: string): Database.Statement => {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  };
  // better-sqlite3 treats ?1 as a parameter named "1".
  const bound = (sql: string, params: SqlValue[]): unknown =>
    sql.includes('?1') ? Object.fromEntries(params.map((value, at) => [at + 1, value])) : params;
  const later = <Result>(work: () => Result): Promise<Result> => Promise.resolve().then(work);

  return {
    exec: (script) => later(() => void database.exec(script)),
    run: (sql, params = []) => later(() => void prepare(sql).run(bound(sql, params))),
    all: <Result>(sql: string, params: SqlValue[] = []) =>
      later(() => prepare(sql).all(bound(sql, params)) as Result[]),
    close: () => later(() => void database.close()),
  };
}
