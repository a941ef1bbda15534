import { RECORDS } from '@stockbook/domain/model/tables';
import { SYNC_LIMITS } from '@stockbook/protocol/sync/limits';
import type { RefusedRow } from '@stockbook/protocol/sync/routes';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies, selectValue, type Sqlite } from '../store/sqlite';

/** Rows as the user counts them. History travels too, but is not counted. */
export interface RowCounts {
  records: number;
  attachments: number;
  setupChanges: number;
}

export interface TableCount {
  table: string;
  count: number;
}

/** The outbox entries after `after`, up to `last`, with their rows' JSON joined by commas. */
export interface OutboxBatch {
  after: number;
  last: number;
  size: number;
  tables: (TableCount & { rows: string })[];
}

export function rowCounts(tables: readonly TableCount[]): RowCounts {
  const counts = { records: 0, attachments: 0, setupChanges: 0 };
  for (const { table, count } of tables) {
    if (table === RECORDS) counts.records += count;
    else if (table === 'attachments') counts.attachments += count;
    else if (table !== 'revisions') counts.setupChanges += count;
  }
  return counts;
}

/** What is waiting to be sent. Refused rows wait for the user instead. */
export function countWaiting({ sql, copy }: FarmCopy): Promise<TableCount[]> {
  return sql.all(
    `SELECT table_name AS "table", count(*) AS count FROM outbox
     WHERE copy = ? AND refusal IS NULL GROUP BY table_name`,
    [copy],
  );
}

export async function hasWaitingRows({ sql, copy }: FarmCopy): Promise<boolean> {
  const query = 'SELECT 1 FROM outbox WHERE copy = ? AND refusal IS NULL LIMIT 1';
  return (await sql.all(query, [copy])).length > 0;
}

/** Refused rows count too. */
export async function hasQueued({ sql, copy }: FarmCopy, table: string): Promise<boolean> {
  const query = 'SELECT 1 FROM outbox WHERE copy = ? AND table_name = ? LIMIT 1';
  return (await sql.all(query, [copy, table])).length > 0;
}

/** It rises with every change made on this device, and never falls. */
export async function readLastEntry(sql: Sqlite): Promise<number> {
  const query = `SELECT seq AS value FROM sqlite_sequence WHERE name = 'outbox'`;
  return (await selectValue<number>(sql, query)) ?? 0;
}

const ofQueuedRow = (value: string): string => `iif(queued.table_name = '${RECORDS}',
  (SELECT ${value} FROM records WHERE copy = queued.copy AND id = queued.row_id),
  (SELECT ${value} FROM farm_rows
   WHERE copy = queued.copy AND table_name = queued.table_name AND id = queued.row_id))`;

/** The JSON of the row that the outbox entry `queued` stands for. */
export const QUEUED_BODY = ofQueuedRow('body');

const NEXT_ENTRIES = `(
  SELECT * FROM outbox NOT INDEXED
  WHERE copy = ? AND entry > ? AND refusal IS NULL ORDER BY entry LIMIT ?
) AS queued`;

const NEXT_SIZES = `SELECT ${ofQueuedRow('octet_length(body)')} AS body FROM ${NEXT_ENTRIES}`;

const NEXT_BATCH = `
  SELECT table_name AS "table", count(*) AS count, max(entry) AS last,
    group_concat(${QUEUED_BODY}) AS rows
  FROM ${NEXT_ENTRIES} GROUP BY table_name`;

/** As many rows as fit in `mostSize`, and at least one. */
export async function readBatch(
  { sql, copy }: FarmCopy,
  after: number,
  mostSize: number,
): Promise<OutboxBatch> {
  let [count, size] = [0, 0];
  const sizes = await selectBodies<number>(sql, NEXT_SIZES, [copy, after, SYNC_LIMITS.batchRows]);
  for (const next of sizes) {
    if (count > 0 && size + next > mostSize) break;
    count++;
    size += next;
  }
  type Part = OutboxBatch['tables'][number] & { last: number };
  const tables = count > 0 ? await sql.all<Part>(NEXT_BATCH, [copy, after, count]) : [];
  return { after, last: Math.max(after, ...tables.map(({ last }) => last)), size, tables };
}

/** A row that was written again meanwhile has a later entry, which this leaves alone. */
export async function acknowledge(
  { sql, copy }: FarmCopy,
  { after, last }: OutboxBatch,
  refused: readonly RefusedRow[],
): Promise<void> {
  const inBatch = 'copy = ? AND entry > ? AND entry <= ?';
  for (const { table, id, message } of refused) {
    await sql.run(
      `UPDATE outbox SET refusal = ? WHERE ${inBatch} AND table_name = ? AND row_id = ?`,
      [message, copy, after, last, table, id],
    );
  }
  await sql.run(`DELETE FROM outbox NOT INDEXED WHERE ${inBatch} AND refusal IS NULL`, [
    copy,
    after,
    last,
  ]);
}

/** History goes first, as it does after an edit, so that the server has it by when a row arrives. */
export async function queueEverything({ sql, copy }: FarmCopy): Promise<void> {
  const queue = 'REPLACE INTO outbox (copy, table_name, row_id)';
  await sql.run(
    `${queue} SELECT copy, table_name, id FROM farm_rows
     WHERE copy = ? ORDER BY table_name <> 'revisions'`,
    [copy],
  );
  await sql.run(`${queue} SELECT copy, '${RECORDS}', id FROM records WHERE copy = ?`, [copy]);
}
