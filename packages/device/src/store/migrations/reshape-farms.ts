import {
  type Reshaped,
  reshapeFarm,
  type StoredFarm,
} from '@stockbook/protocol/reshape/reshape-farm';
import type { Reshaping } from '@stockbook/protocol/reshape/reshaping';
import { selectBodies, type Sqlite } from '../sqlite';

const RECORDS = 'transactions';
const AMONG_IDS = 'id IN (SELECT value FROM json_each(?))';

/** An outbox entry follows its row, and keeps its place and its refusal. */
async function moveOutboxEntries(
  sql: Sqlite,
  copy: number,
  [table, toTable]: [string, string],
  rows: Reshaped[],
): Promise<void> {
  const moves = JSON.stringify(rows.map(({ oldId, row }) => [oldId, row.id]));
  await sql.run(
    `REPLACE INTO outbox (entry, copy, table_name, row_id, refusal)
     SELECT entry, copy, ?, value ->> 1, refusal FROM json_each(?) CROSS JOIN outbox
     WHERE copy = ? AND table_name = ? AND row_id = value ->> 0`,
    [toTable, moves, copy, table],
  );
}

/** The server made its own copy of these rows without the version of the parent that is here. */
async function queueWithUnsentParents(
  sql: Sqlite,
  copy: number,
  table: string,
  rows: Reshaped[],
): Promise<void> {
  const parents = JSON.stringify(rows.map(({ row, parentId }) => [row.id, parentId]));
  await sql.run(
    `INSERT OR IGNORE INTO outbox (copy, table_name, row_id)
     SELECT copy, ?, value ->> 0 FROM json_each(?) CROSS JOIN outbox
     WHERE copy = ? AND table_name = '${RECORDS}' AND row_id = value ->> 1`,
    [table, parents, copy],
  );
}

function storedFarm(sql: Sqlite, copy: number): StoredFarm {
  const rowsOf = (table: string): string =>
    table === RECORDS
      ? `records WHERE copy = ${copy}`
      : `farm_rows WHERE copy = ${copy} AND table_name = '${table}'`;
  const into = (table: string): string =>
    table === RECORDS
      ? `records (copy, body) SELECT ${copy}`
      : `farm_rows (copy, table_name, body) SELECT ${copy}, '${table}'`;

  return {
    find: (table, path, afterId, most) =>
      selectBodies(
        sql,
        `SELECT body FROM ${rowsOf(table)} AND body -> ? IS NOT NULL AND id > ? ORDER BY id LIMIT ?`,
        [`$.${path.join('.')}`, afterId, most],
      ),
    readRecords: (ids) =>
      selectBodies(sql, `SELECT body FROM ${rowsOf(RECORDS)} AND ${AMONG_IDS}`, [
        JSON.stringify(ids),
      ]),
    async replace(table, toTable, rows) {
      const oldIds = JSON.stringify(rows.map(({ oldId }) => oldId));
      await sql.run(`DELETE FROM ${rowsOf(table)} AND ${AMONG_IDS}`, [oldIds]);
      const bodies = JSON.stringify(rows.map(({ row }) => row));
      await sql.run(`INSERT INTO ${into(toTable)}, value FROM json_each(?)`, [bodies]);
      await moveOutboxEntries(sql, copy, [table, toTable], rows);
      await queueWithUnsentParents(sql, copy, toTable, rows);
    },
  };
}

/** The copy that a restore left half filled is passed over, since it is only ever removed. */
export async function reshapeFarms(sql: Sqlite, steps: readonly Reshaping[]): Promise<void> {
  for (const { copy } of await sql.all<{ copy: number }>(
    'SELECT copy FROM farm_copies WHERE live',
  )) {
    await reshapeFarm(storedFarm(sql, copy), steps);
  }
}
