import type { Row } from '@stockbook/domain/model/row';
import { TABLE_NAMES } from '@stockbook/domain/model/tables';
import { SYNC_LIMITS } from '@stockbook/protocol/sync/limits';
import { packRows } from '@stockbook/protocol/sync/packed-rows';
import type { Page, PageRequest } from '@stockbook/protocol/sync/routes';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { LAYOUTS } from '../farms/columns';
import { latestCursor } from '../farms/latest-cursor';
import { rowJson } from '../farms/read-rows';
import { requireCursors } from './cursors';

const MOST_CHANGES_IN_PAGE = 10_000;

/** The range is for the index. IS TRUE keeps the rest a filter, not a look-up for each write. */
const OF_WRITES = sql`
  write_id BETWEEN (SELECT min(write_id) FROM writes) AND (SELECT max(write_id) FROM writes)
  AND (write_id IN (SELECT write_id FROM writes)) IS TRUE`;

interface Range {
  after: number;
  until: number;
  except?: readonly number[];
}

interface TableRows {
  table: string;
  rows: Row[];
}

/** Runs of whole changes, each of at most `mostSize` unless it is a single change. */
export async function planPages(
  db: Database,
  farmId: string,
  { after, until, except = [] }: Range,
  mostSize: number = SYNC_LIMITS.pageSize,
): Promise<{ last: number; size: number }[]> {
  const changes = await db
    .selectFrom('farm_changes')
    .select(['change_number as last', 'size'])
    .where('farm_id', '=', farmId)
    .where('change_number', '>', after)
    .where('change_number', '<=', until)
    .orderBy('change_number')
    .execute();
  const pages: typeof changes = [];
  for (const { last, size: stored } of changes) {
    const size = except.includes(last) ? 0 : stored;
    const page = pages.at(-1);
    if (page && page.size + size <= mostSize) Object.assign(page, { last, size: page.size + size });
    else pages.push({ last, size });
  }
  return pages;
}

async function readTables(
  db: Database,
  farmId: string,
  { after, until, except = [] }: Range,
): Promise<TableRows[]> {
  const perTable = TABLE_NAMES.map(
    (table) => sql`
      SELECT ${sql.lit(table)} AS "table", '[' || string_agg(${rowJson(table)}, ',') || ']' AS json
      FROM ${sql.table(LAYOUTS[table].name)}
      WHERE farm_id = ${farmId} AND ${OF_WRITES}
      HAVING count(*) > 0`,
  );
  const query = sql<{ table: string; json: string }>`
    WITH writes AS (
      SELECT write_id FROM farm_changes
      WHERE farm_id = ${farmId} AND change_number > ${after} AND change_number <= ${until}
        AND change_number <> ALL(${except}::bigint[])
    ) ${sql.join(perTable, sql` UNION ALL `)}`;
  const found = await query.execute(db);
  return found.rows.map(({ table, json }) => ({ table, rows: JSON.parse(json) as Row[] }));
}

/**
 * A version that lost goes in the same part as its row. A phone that had only the winner could not
 * send the loser again to a server that was put back.
 */
function placeInChange(row: Row & { rowId?: string }): string {
  return row.rowId ?? row.id;
}

/** The part of one change that fits, in order of id. With no `lastId`, it is the last part. */
function partOf(
  tables: readonly TableRows[],
  afterId: string,
  mostSize: number,
): { lastId?: string; size: number } {
  const rest = tables.flatMap(({ rows }) => rows.filter((row) => placeInChange(row) > afterId));
  let size = 0;
  let lastId = afterId;
  for (const row of rest.sort((a, b) => (placeInChange(a) < placeInChange(b) ? -1 : 1))) {
    const { length } = JSON.stringify(row);
    const id = placeInChange(row);
    if (size > 0 && size + length > mostSize && id !== lastId) return { lastId, size };
    size += length;
    lastId = id;
  }
  return { size };
}

/** From one snapshot, so that a row rewritten meanwhile is in this page or after its cursor. */
export async function readChanges(
  db: Database,
  farmId: string,
  { cursors, after, afterId = '', until = Infinity, except, size = Infinity }: PageRequest,
): Promise<Page> {
  const mostSize = Math.min(size, SYNC_LIMITS.pageSize);
  const { cursor, whole, tables } = await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      await requireCursors(snapshot, farmId, cursors);
      const cursor = await latestCursor(snapshot, farmId);
      const last = Math.min(until, cursor.changeNumber, after + MOST_CHANGES_IN_PAGE);
      const range = { after, until: afterId ? Math.min(last, after + 1) : last, except };
      const [whole] = await planPages(snapshot, farmId, range, mostSize);
      const tables = whole
        ? await readTables(snapshot, farmId, { ...range, until: whole.last })
        : [];
      return { cursor, whole: whole ?? { last: after, size: 0 }, tables };
    });

  const part = afterId || whole.size > mostSize ? partOf(tables, afterId, mostSize) : undefined;
  const lastId = part?.lastId;
  const rows: Page['rows'] = {};
  for (const each of tables) {
    const inPage = each.rows.filter(
      (row) => placeInChange(row) > afterId && (!lastId || placeInChange(row) <= lastId),
    );
    if (inPage.length > 0) rows[each.table] = packRows(inPage);
  }
  const next = lastId ? { after, afterId: lastId } : { after: whole.last };
  return { cursor, next, size: (part ?? whole).size, rows };
}
