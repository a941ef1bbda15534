import type { Farm } from '@stockbook/domain/model/farm';
import type { Row } from '@stockbook/domain/model/row';
import type { TableName } from '@stockbook/domain/model/tables';
import { type RawBuilder, sql } from 'kysely';
import { COPY_NULL, copyQuery, escapeForCopy } from '../db/copy';
import type { Database } from '../db/database';
import { type Column, LAYOUTS, perTable } from './columns';
import { derivedColumns } from './derived-columns';

const EXTRA: Column = { field: 'extra', name: 'extra', type: 'jsonb', required: false };

const STORED = perTable((table) => [...LAYOUTS[table].columns, ...derivedColumns(table), EXTRA]);

/** The quotes, colon and comma around a member of a JSON object. */
const MEMBER_PUNCTUATION = 5;

export interface Target {
  db: Database;
  farmId: string;
  ownerId: string;
  changeNumber: number;
}

/** Gives each value of `STORED`. Fields that have no column are gathered under `extra`. */
function forEachValue(
  table: TableName,
  row: Row & Record<string, unknown>,
  take: (field: string, value: unknown) => void,
): void {
  const { fields } = LAYOUTS[table];
  const unknown: [string, unknown][] = [];
  for (const field in row) {
    if (fields.has(field)) take(field, row[field]);
    else unknown.push([field, row[field]]);
  }
  if (unknown.length > 0) take(EXTRA.field, Object.fromEntries(unknown));
  for (const column of derivedColumns(table)) take(column.field, column.of(row));
}

function listOf(table: TableName, write: (column: Column) => string): RawBuilder<unknown> {
  return sql.raw(STORED[table].map(write).join());
}

function insertion(target: Target, table: TableName, json: string): RawBuilder<unknown> {
  const [parent, parentId] =
    table === 'farms' ? ['owner_id', target.ownerId] : ['farm_id', target.farmId];
  return sql`
    INSERT INTO ${sql.table(LAYOUTS[table].name)}
      (${sql.ref(parent)}, change_number, ${listOf(table, ({ name }) => `"${name}"`)})
    SELECT ${parentId}, ${target.changeNumber}, * FROM json_to_recordset(${json})
      AS incoming (${listOf(table, ({ field, type }) => `"${field}" ${type}`)})`;
}

function jsonOf(table: TableName, rows: readonly Row[]): string {
  const stored = rows.map((row) => {
    const values: Record<string, unknown> = {};
    forEachValue(table, row, (field, value) => (values[field] = value));
    return values;
  });
  return JSON.stringify(stored);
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
      ${listOf(table, ({ name }) => `"${name}" = excluded."${name}"`)}
  `.execute(target.db);
  return json.length;
}

function copyValue({ type }: Column, value: unknown): string {
  if (type === 'jsonb') return escapeForCopy(JSON.stringify(value));
  return type === 'text' ? escapeForCopy(String(value)) : String(value);
}

/** Checked rows in COPY's text format, less the farm and the change number. */
export interface EncodedRows {
  table: TableName;
  lines: string[];
  size: number;
}

export function encodeRows(table: TableName, rows: readonly Row[]): EncodedRows {
  const columns = STORED[table];
  const places = new Map(columns.map((column, place) => [column.field, { column, place }]));
  const blank = columns.map(() => COPY_NULL);
  let size = 0;
  const lines = rows.map((row) => {
    const values = blank.slice();
    forEachValue(table, row, (field, value) => {
      const found = places.get(field);
      if (!found || value === undefined) return;
      const text = (values[found.place] = copyValue(found.column, value));
      size += field.length + text.length + MEMBER_PUNCTUATION;
    });
    return values.join('\t');
  });
  return { table, lines, size };
}

/** Like `upsertRows`, for rows of which none is stored yet. */
export async function addRows(
  { db, farmId, changeNumber }: Target,
  { table, lines, size }: EncodedRows,
): Promise<number> {
  const names = [...STORED[table].map(({ name }) => name), 'farm_id', 'change_number'];
  const ending = `\t${farmId}\t${changeNumber}\n`;
  await db.executeQuery(copyQuery(LAYOUTS[table].name, names, lines.join(ending) + ending));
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
