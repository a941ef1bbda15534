export type SqlValue = string | number | null;

/** The little that the device needs from SQLite: expo-sqlite in the app, better-sqlite3 in Node. */
export interface Sqlite {
  exec(script: string): Promise<void>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
  all<Result>(sql: string, params?: SqlValue[]): Promise<Result[]>;
  close(): Promise<void>;
}

/** The `value` column of the first row. NULL and no row are both undefined. */
export async function selectValue<Value extends string | number>(
  sql: Sqlite,
  query: string,
  params?: SqlValue[],
): Promise<Value | undefined> {
  const [row] = await sql.all<{ value: Value | null }>(query, params);
  return row?.value ?? undefined;
}

/**
 * Parses the `body` column of every row, in the query's order. SQLite joins the bodies first,
 * since one string crosses to JavaScript many times faster than a row at a time.
 */
export async function selectBodies<Body>(
  sql: Sqlite,
  query: string,
  params?: SqlValue[],
): Promise<Body[]> {
  const joined = `SELECT group_concat(body) AS value FROM (${query})`;
  return JSON.parse(`[${(await selectValue<string>(sql, joined, params)) ?? ''}]`) as Body[];
}
