import { createSetup, type Setup, type SetupRows } from '@stockbook/domain/model/setup';
import type { RowOf, TableName } from '@stockbook/domain/model/tables';
import { ApiError } from '@stockbook/protocol/api-error';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database';
import { type Column, LAYOUTS, perTable } from './columns';

/** NULL when the column is, which `concat_ws` then leaves out. */
function memberSql({ field, name, type }: Column, table: string): string {
  const column = `${table}."${name}"`;
  if (type === 'uuid') return `'"${field}":"' || ${column} || '"'`;
  return `'"${field}":' || ${type === 'bigint' ? column : `to_json(${column})::text`}`;
}

function objectSql(members: readonly string[]): RawBuilder<string> {
  return sql.raw<string>(`('{' || concat_ws(',', ${members.join()}) || '}')`);
}

const ROW_JSON = perTable((table) => {
  const { name, columns } = LAYOUTS[table];
  const members = columns.map((column) => memberSql(column, name));
  const unknownMembers = `left(right(${name}.extra::text, -1), -1)`;
  return objectSql([...members, unknownMembers]);
});

/** A row as the JSON text that a device holds. The query must not give the table an alias. */
export function rowJson(table: TableName): RawBuilder<string> {
  return ROW_JSON[table];
}

/** As `rowJson`, with only these fields, which is quicker. */
export function fieldsJson(table: TableName, fields: readonly string[]): RawBuilder<string> {
  const { name, columns } = LAYOUTS[table];
  const wanted = columns.filter(({ field }) => fields.includes(field));
  return objectSql(wanted.map((column) => memberSql(column, name)));
}

/**
 * A farm's rows, deleted ones included. `rest` follows the condition on the farm:
 * sql`AND date >= ${from} ORDER BY date LIMIT 50`.
 */
export async function readRows<Table extends TableName>(
  db: Database,
  farmId: string,
  table: Table,
  rest: RawBuilder<unknown> = sql``,
  json = rowJson(table),
): Promise<RowOf<Table>[]> {
  const { rows } = await sql<{ body: string }>`
    SELECT ${json} AS body FROM ${sql.table(LAYOUTS[table].name)}
    WHERE farm_id = ${farmId} ${rest}
  `.execute(db);
  return rows.map(({ body }) => JSON.parse(body) as RowOf<Table>);
}

export async function readRowsById<Table extends TableName>(
  db: Database,
  farmId: string,
  table: Table,
  ids: readonly string[],
): Promise<RowOf<Table>[]> {
  // The LIMIT holds the planner to one look-up an id. With no statistics on a new farm yet, it
  // would rather scan the whole farm for every batch.
  const { rows } = await sql<{ body: string }>`
    SELECT body FROM unnest(${ids}::uuid[]) AS wanted (id), LATERAL (
      SELECT ${rowJson(table)} AS body FROM ${sql.table(LAYOUTS[table].name)}
      WHERE farm_id = ${farmId} AND id = wanted.id LIMIT 1
    ) AS found
  `.execute(db);
  return rows.map(({ body }) => JSON.parse(body) as RowOf<Table>);
}

/** A condition that every one of `ids` meets. Ids rise with time, so few others do. */
export function spanning(column: string, ids: readonly string[]): RawBuilder<unknown> {
  const sorted = [...ids].sort();
  return sql`${sql.ref(column)} BETWEEN ${sorted[0]} AND ${sorted.at(-1)}`;
}

/** For a batch of new rows, this nearly always takes one look. */
export async function holdsAny(
  db: Database,
  farmId: string,
  table: TableName,
  ids: readonly string[],
): Promise<boolean> {
  const { rows } = await sql`
    SELECT 1 FROM ${sql.table(LAYOUTS[table].name)}
    WHERE farm_id = ${farmId} AND ${spanning('id', ids)} ORDER BY id LIMIT 1
  `.execute(db);
  return rows.length > 0 && (await readRowsById(db, farmId, table, ids)).length > 0;
}

export function farmNotFound(): ApiError {
  const message = 'This farm is not on the server.';
  return new ApiError('notFound', message, { problems: [{ field: 'farmId', message }] });
}

export async function readSetupRows(db: Database, farmId: string): Promise<SetupRows> {
  const [farm] = await readRows(db, farmId, 'farms');
  if (!farm) throw farmNotFound();
  return {
    farm,
    stockTypes: await readRows(db, farmId, 'stockTypes'),
    locations: await readRows(db, farmId, 'locations'),
    contacts: await readRows(db, farmId, 'contacts'),
  };
}

export async function readSetup(db: Database, farmId: string): Promise<Setup> {
  return createSetup(await readSetupRows(db, farmId));
}
