import type { Farm } from '@stockbook/domain/model/farm';
import type { Row } from '@stockbook/domain/model/row';
import type { TableName } from '@stockbook/domain/model/tables';
import { type RawBuilder, sql } from 'kysely';
import { copyQuery, quoteForCopy } from '../db/copy';
import type { Database } from '../db/database';
import { type Column, LAYOUTS, perTable } from './columns';
import { derivedColumns } from './derived-columns';

const EXTRA: Column = { field: 'extra', name: 'extra', type: 'jsonb', required: false };

const STORED = perTable((table) => [...LAYOUTS[table].columns, ...derivedColumns(table), EXTRA]);

const PLACES = perTable(
  (table) => new Map(LAYOUTS[table].columns.map(({ field }, at) => [field, at])),
);

/** With its field names, a row's JSON is about this many times as long as its CSV. */
const JSON_PER_CSV = 1.5;

export interface Target {
  db: Database;
  farmId: string;
  ownerId: string;
  writeId: number;
}

/** A value for each of `STORED`. Fields that have no column are gathered under `extra`. */
function valuesOf(table: TableName, row: Row & Record<string, unknown>): unknown[] {
  const places = PLACES[table];
  const values = new Array<unknown>(STORED[table].length);
  const unknown: [string, unknown][] = [];
  for (const field in row) {
    const place = places.get(field);
    if (place === undefined) unknown.push([field, row[field]]);
    else values[place] = row[field];
  }
  let next = places.size;
  for (const column of derivedColumns(table)) values[next++] = column.of(row);
  if (unknown.length > 0) values[next] = Object.fromEntries(unknown);
  return values;
}

function listOf(table: TableName, write: (column: Column) => string): RawBuilder<unknown> {
  return sql.raw(STORED[table].map(write).join());
}

function insertion(target: Target, table: TableName, json: string): RawBuilder<unknown> {
  const [parent, parentId] =
    table === 'farms' ? ['owner_id', target.ownerId] : ['farm_id', target.farmId];
  return sql`
    INSERT INTO ${sql.table(LAYOUTS[table].name)}
      (${sql.ref(parent)}, write_id, ${listOf(table, ({ name }) => `"${name}"`)})
    SELECT ${parentId}, ${target.writeId}, * FROM json_to_recordset(${json})
      AS incoming (${listOf(table, ({ field, type }) => `"${field}" ${type}`)})`;
}

function jsonOf(table: TableName, rows: readonly Row[]): string {
  const stored = rows.map((row) => {
    const values = valuesOf(table, row);
    return Object.fromEntries(STORED[table].map(({ field }, at) => [field, values[at]]));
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
    ON CONFLICT (farm_id, id) DO UPDATE SET write_id = excluded.write_id,
      ${listOf(table, ({ name }) => `"${name}" = excluded."${name}"`)}
  `.execute(target.db);
  return json.length;
}

function csvLine(table: TableName, row: Row): string {
  const values = valuesOf(table, row);
  STORED[table].forEach(({ type }, at) => {
    if (values[at] === undefined) return;
    if (type === 'jsonb') values[at] = quoteForCopy(JSON.stringify(values[at]));
    else if (type === 'text') values[at] = quoteForCopy(values[at] as string);
  });
  return values.join();
}

/** Like `upsertRows`, for rows of which none is stored yet. */
export async function addRows(
  { db, farmId, writeId }: Target,
  table: TableName,
  rows: readonly Row[],
): Promise<number> {
  const names = [...STORED[table].map(({ name }) => name), 'farm_id', 'write_id'];
  const ending = `,${farmId},${writeId}\n`;
  const text = rows.map((row) => csvLine(table, row)).join(ending) + ending;
  await db.executeQuery(copyQuery(LAYOUTS[table].name, names, text));
  return Math.round(text.length * JSON_PER_CSV);
}

/** False when there is already a farm with its id, whoever's it is. */
export async function insertFarm(db: Database, ownerId: string, farm: Farm): Promise<boolean> {
  const target = { db, farmId: farm.id, ownerId, writeId: 0 };
  const { rows } = await sql`
    ${insertion(target, 'farms', jsonOf('farms', [farm]))} ON CONFLICT DO NOTHING RETURNING id
  `.execute(db);
  return rows.length > 0;
}
