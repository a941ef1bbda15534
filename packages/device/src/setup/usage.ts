import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS, TABLE_NAMES, type TableName, TABLES } from '@stockbook/domain/model/tables';
import type { FarmCopy } from '../store/farm-copy';

/*
 * These read every record when the answer is no, so they are for commands and not for screens. A
 * search of the text is several times faster than parsing it. Quotes in a user's own words are
 * escaped there, so those cannot match.
 */

/** Whether any record has one of these fields set. */
export async function hasRecordWith(
  { sql, copy }: FarmCopy,
  fields: readonly (keyof StockRecord)[],
  only = 'TRUE',
): Promise<boolean> {
  const found = await sql.all(
    `SELECT 1 FROM records WHERE copy = ? AND deleted_at IS NULL
       AND (${fields.map((field) => `body GLOB '*${field}":*'`).join(' OR ')}) AND ${only} LIMIT 1`,
    [copy],
  );
  return found.length > 0;
}

/** History and notices tell of what was, and so hold nothing in use. */
const REFERRING_TABLES = TABLE_NAMES.filter((name) => name !== 'revisions' && name !== 'notices');
const GROWING_TABLES = REFERRING_TABLES.filter((name) => TABLES[name].size === 'grows');

const REFERRING_ROWS = `
  SELECT '${RECORDS}' AS "table", id, body, deleted_at FROM records WHERE copy = ?1 AND body GLOB ?2
  UNION ALL SELECT table_name, id, body, deleted_at FROM farm_rows
  WHERE copy = ?1 AND table_name IN (SELECT value FROM json_each(?3)) AND body GLOB ?2`;

export interface RowName {
  table: TableName;
  id: string;
}

/** Every row that has the id anywhere in it, deleted ones too. */
export function readReferringRows({ sql, copy }: FarmCopy, id: string): Promise<RowName[]> {
  const params = [copy, `*${id}*`, JSON.stringify(REFERRING_TABLES), id];
  return sql.all(`SELECT "table", id FROM (${REFERRING_ROWS}) WHERE id <> ?4`, params);
}

/** A table that has a use for it. Being named in the farm's setup, as by a map pin, is no use. */
export async function findUse({ sql, copy }: FarmCopy, id: string): Promise<TableName | undefined> {
  const [use] = await sql.all<RowName>(
    `SELECT "table" FROM (${REFERRING_ROWS}) WHERE deleted_at IS NULL LIMIT 1`,
    [copy, `*${id}*`, JSON.stringify(GROWING_TABLES)],
  );
  return use?.table;
}

/** Past this many ids, parsing every row once is quicker than searching the text for each. */
const MOST_SEARCHES = 20;

export async function usedAmong(farm: FarmCopy, ids: readonly string[]): Promise<string[]> {
  if (ids.length <= MOST_SEARCHES) {
    const used: string[] = [];
    for (const id of ids) if (await findUse(farm, id)) used.push(id);
    return used;
  }
  const used = await farm.sql.all<{ atom: string }>(
    `SELECT DISTINCT atom FROM (${REFERRING_ROWS}), json_tree(body)
     WHERE deleted_at IS NULL AND atom IN (SELECT value FROM json_each(?4))`,
    [farm.copy, '*', JSON.stringify(GROWING_TABLES), JSON.stringify(ids)],
  );
  return used.map(({ atom }) => atom);
}

export async function hasCustomValues(
  { sql, copy }: FarmCopy,
  stockTypeId: string,
  key: string,
): Promise<boolean> {
  const found = await sql.all(
    `SELECT 1 FROM records
     WHERE copy = ? AND stock_type_id = ? AND deleted_at IS NULL AND instr(body, ?) LIMIT 1`,
    [copy, stockTypeId, `"${key}":`],
  );
  return found.length > 0;
}
