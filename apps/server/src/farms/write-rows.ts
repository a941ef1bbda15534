import type { Farm } from '@stockbook/domain/model/farm';
import type { Row } from '@stockbook/domain/model/row';
import type { TableName } from '@stockbook/domain/model/tables';
import { type RawBuilder, sql } from 'kysely';
import { COPY_NULL, copyQuery, escapeForCopy } from '../db/copy';
import type { Database } from '../db/database';
import { type Column, type Layout, LAYOUTS } from './columns';

const EXTRA: Column = { field: 'extra', name: 'extra', type: 'jsonb', required: false };

/** Gathers the fields that have no column under `extra`. */
function withExtra(row: Row, { fields }: Layout): Record<string, unknown> {
  if (Object.keys(row).every((field) => fields.has(field))) return row;
  const entries = Object.entries(row);
  const part = (known: boolean): object =>
    Object.fromEntries(entries.filter(([field]) => fields.has(field) === known));
  return { ...part(true), extra: part(false) };
}

function listOf({ columns }: Layout, write: (column: Column) => string): RawBuilder<unknown> {
  return sql.raw([...columns, EXTRA].map(write).join());
}

export interface Target {
  db: Database;
  farmId: string;
  ownerId: string;
  changeNumber: number;
}

function insertion(target: Target, table: TableName, json: string): RawBuilder<unknown> {
  const layout = LAYOUTS[table];
  const [parent, parentId] =
    table === 'farms' ? ['owner_id', target.ownerId] : ['farm_id', target.farmId];
  return sql`
    INSERT INTO ${sql.table(layout.name)}
      (${sql.ref(parent)}, change_number, ${listOf(layout, ({ name }) => `"${name}"`)})
    SELECT ${parentId}, ${target.changeNumber}, * FROM json_to_recordset(${json})
      AS incoming (${listOf(layout, ({ field, type }) => `"${field}" ${type}`)})`;
}

function jsonOf(table: TableName, rows: readonly Row[]): string {
  return JSON.stringify(rows.map((row) => withExtra(row, LAYOUTS[table])));
}

/** One statement for all the rows. Gives their size in characters. */
export async function upsertRows(
  target: Target,
  table: TableName,
  rows: readonly Row[],
): Promise<number> {
  const json = jsonOf(table, rows);
  await sql`
    ${insertion(target, table, json)}
    ON CONFLICT (farm_id, id) DO UPDATE SET change_number = excluded.change_number,
      ${listOf(LAYOUTS[table], ({ name }) => `"${name}" = excluded."${name}"`)}
  `.execute(target.db);
  return json.length;
}

function copyValue({ type }: Column, value: unknown): string {
  if (type === 'jsonb') return escapeForCopy(JSON.stringify(value));
  return type === 'text' ? escapeForCopy(String(value)) : String(value);
}

/** The quotes, colon and comma around a member of a JSON object. */
const MEMBER_PUNCTUATION = 5;

/** Like `upsertRows`, for checked rows of which none is stored yet. */
export async function addRows(
  { db, farmId, changeNumber }: Target,
  table: TableName,
  rows: readonly Row[],
): Promise<number> {
  const layout = LAYOUTS[table];
  const columns = [...layout.columns, EXTRA];
  const places = new Map(columns.map((column, place) => [column.field, { column, place }]));
  const blank = [...columns.map(() => COPY_NULL), farmId, String(changeNumber)];
  let size = 0;
  const lines = rows.map((row) => {
    const fields = withExtra(row, layout);
    const values = blank.slice();
    for (const field in fields) {
      const found = places.get(field);
      if (!found || fields[field] === undefined) continue;
      const value = (values[found.place] = copyValue(found.column, fields[field]));
      size += field.length + value.length + MEMBER_PUNCTUATION;
    }
    return values.join('\t');
  });
  const names = [...columns.map(({ name }) => name), 'farm_id', 'change_number'];
  await db.executeQuery(copyQuery(layout.name, names, lines));
  return size;
}

/** False when there is already a farm with its id, whoever's it is. */
export async function insertFarm(db: Database, ownerId: string, farm: Farm): Promise<boolean> {
  const target = { db, farmId: farm.id, ownerId, changeNumber: 1 };
  const { rows } = await sql`
    ${insertion(target, 'farms', jsonOf('farms', [farm]))} ON CONFLICT DO NOTHING RETURNING id
  `.execute(db);
  return rows.length > 0;
}
