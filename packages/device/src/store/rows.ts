import { createSetup, type Setup } from '@stockbook/domain/model/setup';
import { RECORDS, type RowOf, type TableName } from '@stockbook/domain/model/tables';
import { RECORD_KINDS } from '@stockbook/domain/records/kinds';
import { refuse } from '@stockbook/domain/values/refusal';
import type { FarmCopy } from './farm-copy';
import { selectBodies } from './sqlite';

/** The start of a query for a table's rows in the copy `?1`, deleted ones included. */
function fromTable(table: TableName): string {
  return table === RECORDS
    ? 'SELECT body FROM records WHERE copy = ?1'
    : `SELECT body FROM farm_rows WHERE copy = ?1 AND table_name = '${table}'`;
}

export function readRows<Table extends TableName>(
  { sql, copy }: FarmCopy,
  table: Table,
  ids: readonly string[],
): Promise<RowOf<Table>[]> {
  const query = `${fromTable(table)} AND id IN (SELECT value FROM json_each(?2))`;
  return selectBodies(sql, query, [copy, JSON.stringify(ids)]);
}

export async function readRow<Table extends TableName>(
  farm: FarmCopy,
  table: Table,
  id: string,
): Promise<RowOf<Table> | undefined> {
  return (await readRows(farm, table, [id]))[0];
}

export async function requireRow<Table extends TableName>(
  farm: FarmCopy,
  table: Table,
  id: string,
): Promise<RowOf<Table>> {
  return (await readRow(farm, table, id)) ?? refuse('', 'That is no longer on this device.');
}

/** Deleted rows too. Not for a screen's path with a table that grows with the records. */
export function readTable<Table extends TableName>(
  { sql, copy }: FarmCopy,
  table: Table,
): Promise<RowOf<Table>[]> {
  return selectBodies(sql, fromTable(table), [copy]);
}

export async function readSetup(farm: FarmCopy): Promise<Setup> {
  return createSetup({
    farm: await requireRow(farm, 'farms', farm.farmId),
    stockTypes: await readTable(farm, 'stockTypes'),
    locations: await readTable(farm, 'locations'),
    contacts: await readTable(farm, 'contacts'),
  });
}

/** Looks at the records that the last statement stored, which are the last in the table. */
const UNKNOWN_KIND = `SELECT 1 FROM records
  WHERE rowid > (SELECT max(rowid) FROM records) - changes()
    AND kind NOT IN ('${RECORD_KINDS.join(`', '`)}') LIMIT 1`;

/** No stock figure could be trusted beside a record whose effect this app does not know. */
async function putRecords({ sql, copy }: FarmCopy, json: string): Promise<void> {
  await sql.run('REPLACE INTO records (copy, body) SELECT ?, value FROM json_each(?)', [
    copy,
    json,
  ]);
  if ((await sql.all(UNKNOWN_KIND)).length === 0) return;
  refuse('', 'Update the app: this farm has a newer kind of record. Nothing is lost.');
}

/**
 * Stores a JSON array of rows as they are, over any with the same ids. The table may be one that
 * only a newer app knows.
 */
export function putRows(farm: FarmCopy, table: string, json: string): Promise<void> {
  if (table === RECORDS) return putRecords(farm, json);
  return farm.sql.run(
    'REPLACE INTO farm_rows (copy, table_name, body) SELECT ?, ?, value FROM json_each(?)',
    [farm.copy, table, json],
  );
}

export function queueForBackup(
  { sql, copy }: FarmCopy,
  table: TableName,
  ids: readonly string[],
): Promise<void> {
  return sql.run(
    'REPLACE INTO outbox (copy, table_name, row_id) SELECT ?, ?, value FROM json_each(?)',
    [copy, table, JSON.stringify(ids)],
  );
}
