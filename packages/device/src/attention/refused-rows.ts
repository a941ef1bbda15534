import { isTableName, type RowOf, type TableName } from '@stockbook/domain/model/tables';
import type { Client } from '@stockbook/protocol/client';
import { isSameVersion } from '@stockbook/protocol/sync/conflict';
import { fetchRow } from '@stockbook/protocol/sync/routes';
import { refuse } from '@stockbook/domain/values/refusal';
import { withFarmLock } from '../backup/sync-target';
import { QUEUED_BODY } from '../backup/outbox';
import { readSyncState, senderOf } from '../backup/sync-state';
import { type Device, readFarm } from '../device';
import { changeFarm } from '../farm-change';
import type { FarmCopy } from '../store/farm-copy';
import { requireRow } from '../store/rows';
import { selectBodies, selectValue } from '../store/sqlite';

/** A row that is saved here, and that the server would not store. */
export interface RefusedChange {
  table: TableName;
  row: RowOf<TableName>;
  reason: string;
}

const REFUSED = 'outbox AS queued INDEXED BY refused WHERE copy = ? AND refusal IS NOT NULL';

export async function countRefused({ sql, copy }: FarmCopy): Promise<number> {
  return (await selectValue<number>(sql, `SELECT count(*) AS value FROM ${REFUSED}`, [copy])) ?? 0;
}

export async function readRefused({ sql, copy }: FarmCopy, most: number): Promise<RefusedChange[]> {
  const refused = await selectBodies<RefusedChange>(
    sql,
    `SELECT json_object('table', table_name, 'row', json(${QUEUED_BODY}), 'reason', refusal) AS body
     FROM ${REFUSED} ORDER BY entry LIMIT ?`,
    [copy, most],
  );
  return refused.filter(({ table }) => isTableName(table));
}

/** Puts every refused row back in line. Editing one does the same for it. */
export function retryRefused(device: Device, farmId: string): Promise<void> {
  return changeFarm(device, farmId, ({ sql, copy }) =>
    sql.run(
      `REPLACE INTO outbox (copy, table_name, row_id) SELECT copy, table_name, row_id FROM ${REFUSED}`,
      [copy],
    ),
  );
}

/** Gives up a refused change for the backed-up version. With none, the row is deleted here. */
export function discardRefused(
  device: Device,
  client: Client,
  farmId: string,
  { table, row }: RefusedChange,
): Promise<void> {
  return withFarmLock({ device, client, farmId }, async () => {
    const sender = senderOf(await readFarm(device, farmId, readSyncState));
    const body = { ...sender, table, id: row.id };
    const backedUp = await client.call(fetchRow, { params: { farmId }, body });
    await changeFarm(device, farmId, async (change) => {
      const before = await requireRow(change, table, row.id);
      if (!isSameVersion(before, row)) refuse('', 'This has been changed since it was refused.');
      const after = (backedUp.row ?? { ...before, deletedAt: device.now() }) as typeof before;
      await change.accept(table, [{ before, after }]);
      await change.sql.run('DELETE FROM outbox WHERE copy = ? AND table_name = ? AND row_id = ?', [
        change.copy,
        table,
        row.id,
      ]);
    });
  });
}
