import { refuse } from '@stockbook/domain/values/refusal';
import { selectValue, type Sqlite } from './sqlite';

/** Every table whose rows belong to a copy of a farm. */
const COPY_TABLES = [
  'records',
  'farm_rows',
  'outbox',
  'holdings',
  'month_contents',
  'checkpoints',
  'summaries',
  'findings',
  'passages',
  'unshared_records',
  'farm_copies',
];

/** One farm's rows in SQLite. It is good only for the turn of the store that it was made in. */
export interface FarmCopy {
  sql: Sqlite;
  farmId: string;
  copy: number;
}

export async function liveCopies(sql: Sqlite): Promise<FarmCopy[]> {
  const copies = await sql.all<Omit<FarmCopy, 'sql'>>(
    'SELECT copy, farm_id AS farmId FROM farm_copies WHERE live',
  );
  return copies.map((each) => ({ sql, ...each }));
}

export async function findLiveCopy(sql: Sqlite, farmId: string): Promise<FarmCopy | undefined> {
  const query = 'SELECT copy AS value FROM farm_copies WHERE farm_id = ? AND live';
  const copy = await selectValue<number>(sql, query, [farmId]);
  return copy === undefined ? undefined : { sql, farmId, copy };
}

export async function liveCopy(sql: Sqlite, farmId: string): Promise<FarmCopy> {
  return (await findLiveCopy(sql, farmId)) ?? refuse('', 'That farm is not on this device.');
}

export async function addCopy(sql: Sqlite, farmId: string, live: boolean): Promise<FarmCopy> {
  await sql.run('INSERT INTO farm_copies (farm_id, live) VALUES (?, ?)', [farmId, Number(live)]);
  return {
    sql,
    farmId,
    copy: Number(await selectValue(sql, 'SELECT last_insert_rowid() AS value')),
  };
}

export async function removeCopy({ sql, copy }: FarmCopy): Promise<void> {
  for (const table of COPY_TABLES) await sql.run(`DELETE FROM ${table} WHERE copy = ?`, [copy]);
}
