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

/** With its field names, a row's JSON is about this many times as long as its CSV. */
const JSON_PER_CSV = 1.5;

export interface Target {
  db: Database;
  farmId: string;
  ownerId: string;
  writeId: number;
}

/** The fields that have no column. */
function extraOf(table: TableName, row: Row): object | undefined {
  const unknown = Object.entries(row).filter(([field]) => !LAYOUTS[table].fields.has(field));
  return unknown.length > 0 ? Object.fromEntries(unknown) : undefined;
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
    const whole: Record<string, unknown> = { ...row, extra: extraOf(table, row) };
    for (const column of derivedColumns(table)) whole[column.field] = column.of(row);
    return whole;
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

function cellOf({ type }: Column, value: unknown): string {
  if (value === undefined) return '';
  if (type === 'jsonb') return quoteForCopy(JSON.stringify(value));
  return type === 'text' ? quoteForCopy(value as string) : `${value as string | number}`;
}

/** With only the columns that some row has, since a batch uses few of the many. */
function csvOf(table: TableName, rows: readonly Row[]): { columns: Column[]; lines: string[] } {
  const derived = derivedColumns(table);
  const columns: Column[] = [...derived, EXTRA];
  const blanks = columns.map(() => '');
  const places = new Map<string, number>();
  function addPlace(field: string): number {
    const column = LAYOUTS[table].columns.find((each) => each.field === field);
    const place = column ? columns.push(column) - 1 : derived.length;
    places.set(field, place);
    blanks[place] = '';
    return place;
  }

  const cellsByRow = rows.map((row: Row & Record<string, unknown>) => {
    const cells = blanks.slice();
    derived.forEach((column, place) => (cells[place] = cellOf(column, column.of(row))));
    for (const field in row) {
      const place = places.get(field) ?? addPlace(field);
      const column = columns[place] ?? EXTRA;
      cells[place] ||= cellOf(column, column === EXTRA ? extraOf(table, row) : row[field]);
    }
    return cells;
  });
  const lines = cellsByRow.map((cells) => cells.join() + ','.repeat(columns.length - cells.length));
  return { columns, lines };
}

/** Like `upsertRows`, for rows of which none is stored yet. */
export async function addRows(
  { db, farmId, writeId }: Target,
  table: TableName,
  rows: readonly Row[],
): Promise<number> {
  const { columns, lines } = csvOf(table, rows);
  const names = [...columns.map(({ name }) => name), 'farm_id', 'write_id'];
  const ending = `,${farmId},${writeId}\n`;
  const text = lines.join(ending) + ending;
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
