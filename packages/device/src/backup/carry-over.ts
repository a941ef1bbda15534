import { ID_LENGTH } from '@stockbook/domain/animals/readings';
import type { Row } from '@stockbook/domain/model/row';
import { isTableName, TABLE_NAMES } from '@stockbook/domain/model/tables';
import { groupBy } from '@stockbook/domain/values/group-by';
import { readWaitingMedia } from '../media/waiting-media';
import type { FarmCopy } from '../store/farm-copy';
import { putRows, readRows } from '../store/rows';
import { QUEUED_BODY } from './outbox';
import { keepUnsent } from './receive';

const ROWS_AT_ONCE = 1000;

/** As a JSON array. A reference is one id, and each word of a list of animals starts with one. */
const WORDS_OF_FIELD = `'[' || replace(json_quote(field.atom), ' ', '","') || ']'`;

/**
 * Drops the outbox entries up to `lastEntry`. It spares refused rows, the rows of waiting photos,
 * changes made since, whatever unsent rows any of those refer to, and the history of them all.
 */
export async function discardUnsent(farm: FarmCopy, lastEntry: number): Promise<void> {
  const withMedia = (await readWaitingMedia(farm)).map(({ rowId }) => rowId);
  await farm.sql.run(
    `WITH RECURSIVE spared (entry, copy, table_name, row_id) AS (
       SELECT entry, copy, table_name, row_id FROM outbox
       WHERE copy = ?1
         AND (entry > ?2 OR refusal IS NOT NULL OR row_id IN (SELECT value FROM json_each(?3)))
       UNION
       SELECT parent.entry, parent.copy, parent.table_name, parent.row_id
       FROM spared AS queued CROSS JOIN json_each(${QUEUED_BODY}) AS field
       CROSS JOIN json_each(${WORDS_OF_FIELD}) AS word
       CROSS JOIN outbox AS parent ON parent.copy = ?1
         AND parent.row_id = substr(word.value, 1, ${ID_LENGTH})
         AND parent.table_name IN (SELECT value FROM json_each(?4))
       WHERE field.type = 'text' AND field.key <> 'id'
     )
     DELETE FROM outbox AS queued
     WHERE copy = ?1 AND entry NOT IN (SELECT entry FROM spared) AND NOT (
       table_name = 'revisions' AND ${QUEUED_BODY} ->> '$.rowId' IN (SELECT row_id FROM spared)
     )`,
    [farm.copy, lastEntry, JSON.stringify(withMedia), JSON.stringify(TABLE_NAMES)],
  );
}

async function carryRows(to: FarmCopy, table: string, unsent: Row[]): Promise<void> {
  const ids = unsent.map(({ id }) => id);
  const fetched: Row[] = isTableName(table) ? await readRows(to, table, ids) : [];
  const fetchedById = new Map(fetched.map((row) => [row.id, row]));
  const kept = unsent.map((row) => keepUnsent(fetchedById.get(row.id) ?? row, row));
  await putRows(to, table, JSON.stringify(kept));
}

/** Moves the outbox, with its rows, from the copy that a restore replaces to the new one. */
export async function carryOutbox({ sql, copy }: FarmCopy, to: FarmCopy): Promise<void> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const queued: { entry: number; table: string; body: string }[] = await sql.all(
      `SELECT entry, table_name AS "table", ${QUEUED_BODY} AS body FROM outbox AS queued NOT INDEXED
       WHERE copy = ? AND entry > ? ORDER BY entry LIMIT ${ROWS_AT_ONCE}`,
      [copy, after],
    );
    for (const [table, rows] of groupBy(queued, (row) => row.table)) {
      await carryRows(
        to,
        table,
        rows.map(({ body }) => JSON.parse(body) as Row),
      );
    }
    after = queued.pop()?.entry;
  }
  await sql.run('UPDATE outbox SET copy = ? WHERE copy = ?', [to.copy, copy]);
}
