import {
  type Reshaped,
  reshapeFarm,
  type StoredFarm,
} from '@stockbook/protocol/reshape/reshape-farm';
import type { Reshaping, StoredRow } from '@stockbook/protocol/reshape/reshaping';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database';

const RECORDS = 'transactions';
const NOT_FIELDS = ['farm_id', 'write_id', 'extra'];

/** Each table's columns as this migration finds them, which may not be today's. */
type ColumnNames = Map<string, Set<string>>;
type Columns = Record<string, unknown>;

interface Farm {
  db: Database;
  farmId: string;
  columnNames: ColumnNames;
}

const columnOf = (field: string): string => field.replace(/[A-Z]/g, '_$&').toLowerCase();
const fieldOf = (column: string): string =>
  column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
const tableOf = (table: string): RawBuilder<unknown> => sql.table(columnOf(table));

function fromColumns(columns: Columns): StoredRow {
  const fields = Object.entries(columns)
    .filter(([name, value]) => value !== null && !NOT_FIELDS.includes(name))
    .map(([name, value]) => [fieldOf(name), value]);
  return { ...Object.fromEntries(fields), ...(columns.extra as object | null) } as StoredRow;
}

function toColumns(row: StoredRow, names: Set<string> | undefined): Columns {
  // A new record's derived columns are filled in once every migration has run.
  const columns: Columns & { extra?: object } = { words: '' };
  for (const [field, value] of Object.entries(row)) {
    if (names?.has(columnOf(field))) columns[columnOf(field)] = value;
    else if (value !== undefined) columns.extra = { ...columns.extra, [field]: value };
  }
  return columns;
}

async function select(
  { db, farmId }: Farm,
  table: string,
  rest: RawBuilder<unknown>,
): Promise<StoredRow[]> {
  const { rows } = await sql<Columns>`
    SELECT * FROM ${tableOf(table)} WHERE farm_id = ${farmId} AND ${rest}`.execute(db);
  return rows.map(fromColumns);
}

/** Gives the id of a write that every phone will fetch. It does not count as a backup of the farm. */
async function addChange({ db, farmId }: Farm, size: number): Promise<number | undefined> {
  const { rows } = await sql<{ write_id: number }>`
    WITH farm AS (
      UPDATE farms SET last_change = last_change + 1 WHERE id = ${farmId} RETURNING last_change
    )
    INSERT INTO farm_changes (farm_id, change_number, write_id, size, made_at)
    SELECT farm_id, last_change, nextval('write_ids'), ${size}, made_at FROM farm, farm_changes
    WHERE farm_id = ${farmId} AND change_number = last_change - 1
    RETURNING write_id`.execute(db);
  return rows[0]?.write_id;
}

/** A row that rests on a parent is fetched again, since a phone may have made it from an older one. */
async function replace(
  farm: Farm,
  table: string,
  toTable: string,
  rows: Reshaped[],
): Promise<void> {
  const { db, farmId, columnNames } = farm;
  const removed = await sql<{ id: string; write_id: number }>`
    DELETE FROM ${tableOf(table)}
    WHERE farm_id = ${farmId} AND id = ANY(${rows.map(({ oldId }) => oldId)}::uuid[])
    RETURNING id, write_id`.execute(db);
  const oldWrites = new Map(removed.rows.map(({ id, write_id }) => [id, write_id]));
  const toFetch = rows.flatMap(({ row, parentId }) => (parentId ? row : []));
  const newWrite = toFetch.length > 0 && (await addChange(farm, JSON.stringify(toFetch).length));
  const stored = rows.map(({ oldId, row, parentId }) => ({
    ...toColumns(row, columnNames.get(columnOf(toTable))),
    farm_id: farmId,
    write_id: parentId ? newWrite : oldWrites.get(oldId),
  }));
  await sql`
    INSERT INTO ${tableOf(toTable)}
    SELECT * FROM json_populate_recordset(NULL::${tableOf(toTable)}, ${JSON.stringify(stored)})
  `.execute(db);
}

function storedFarm(farm: Farm): StoredFarm {
  return {
    find(table, [field, ...within], afterId, most) {
      const column = sql.ref(columnOf(field));
      const value = within.length > 0 ? sql`${column} #> ${within}` : column;
      const rest = sql`${value} IS NOT NULL AND id > ${afterId} ORDER BY id LIMIT ${most}`;
      return select(farm, table, rest);
    },
    readRecords: (ids) => select(farm, RECORDS, sql`id = ANY(${ids}::uuid[])`),
    replace: (...change) => replace(farm, ...change),
  };
}

export async function reshapeFarms(db: Database, steps: readonly Reshaping[]): Promise<void> {
  const farms = await sql<{ id: string }>`SELECT id FROM farms`.execute(db);
  if (farms.rows.length === 0) return;
  const columnNames: ColumnNames = new Map();
  const found = await sql<{ name: string; columns: string[] }>`
    SELECT table_name AS name, json_agg(column_name) AS columns FROM information_schema.columns
    WHERE table_schema = current_schema() GROUP BY table_name`.execute(db);
  for (const { name, columns } of found.rows) columnNames.set(name, new Set(columns));
  // A database just loaded from a dump has no statistics, and would read a whole farm for each lot.
  await sql`ANALYZE transactions, attachments, revisions`.execute(db);
  for (const { id: farmId } of farms.rows) {
    await reshapeFarm(storedFarm({ db, farmId, columnNames }), steps);
  }
}
