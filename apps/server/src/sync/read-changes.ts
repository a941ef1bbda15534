import { TABLE_NAMES } from '@stockbook/domain/model/tables';
import type { Cursor } from '@stockbook/protocol/sync/cursor';
import { SYNC_LIMITS } from '@stockbook/protocol/sync/limits';
import type { Page } from '@stockbook/protocol/sync/page';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { LAYOUTS } from '../farms/columns';
import { rowJson } from '../farms/read-rows';
import { latestCursor, requireCursors } from './cursors';

const MOST_CHANGES_IN_PAGE = 10_000;

/** The range is for the index. IS TRUE keeps the rest a filter, not a look-up for each write. */
const OF_WRITES = sql`
  write_id BETWEEN (SELECT min(write_id) FROM writes) AND (SELECT max(write_id) FROM writes)
  AND (write_id IN (SELECT write_id FROM writes)) IS TRUE`;

interface Range {
  after: number;
  until: number;
}

/** The change numbers at which the range's pages end. */
export async function readPageEnds(
  db: Database,
  farmId: string,
  { after, until }: Range,
): Promise<number[]> {
  const { rows } = await sql<{ last: number }>`
    SELECT max(change_number) AS last FROM (
      SELECT change_number,
        (sum(size) OVER (ORDER BY change_number) - size) / ${SYNC_LIMITS.pageSize} AS page
      FROM farm_changes
      WHERE farm_id = ${farmId} AND change_number > ${after} AND change_number <= ${until}
    ) AS changes GROUP BY page ORDER BY page
  `.execute(db);
  return rows.map(({ last }) => last);
}

async function readTables(
  db: Database,
  farmId: string,
  { after, until }: Range,
): Promise<Page['tables']> {
  const perTable = TABLE_NAMES.map(
    (table) => sql`
      SELECT ${sql.lit(table)} AS "table", '[' || string_agg(${rowJson(table)}, ',') || ']' AS json
      FROM ${sql.table(LAYOUTS[table].name)}
      WHERE farm_id = ${farmId} AND ${OF_WRITES}
      HAVING count(*) > 0`,
  );
  const query = sql<Page['tables'][number]>`
    WITH writes AS (
      SELECT write_id FROM farm_changes
      WHERE farm_id = ${farmId} AND change_number > ${after} AND change_number <= ${until}
    ) ${sql.join(perTable, sql` UNION ALL `)}`;
  return (await query.execute(db)).rows;
}

/** From one snapshot, so that a row rewritten meanwhile is in this page or after its cursor. */
export function readChanges(
  db: Database,
  farmId: string,
  { cursors, after, until = Infinity }: { cursors: Cursor[]; after: number; until?: number },
): Promise<Page> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      await requireCursors(snapshot, farmId, cursors);
      const cursor = await latestCursor(snapshot, farmId);
      const last = Math.min(until, cursor.changeNumber, after + MOST_CHANGES_IN_PAGE);
      if (last <= after) return { cursor, fetchedTo: after, tables: [] };
      const [fetchedTo = last] = await readPageEnds(snapshot, farmId, { after, until: last });
      const tables = await readTables(snapshot, farmId, { after, until: fetchedTo });
      return { cursor, fetchedTo, tables };
    });
}
