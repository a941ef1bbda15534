import type { Asking } from '@stockbook/domain/corrections/question';
import { SERVER_OWNED_FIELDS, type StockRecord } from '@stockbook/domain/model/record';
import type { Revision } from '@stockbook/domain/model/revision';
import {
  RECORDS,
  isTableName,
  type RowOf,
  type TableName,
  TABLES,
} from '@stockbook/domain/model/tables';
import { refuse } from '@stockbook/domain/values/refusal';
import { isSameVersion } from '@stockbook/protocol/sync/conflict';
import type { Device } from '../device';
import { changeFarm, type FarmChange, type Patch } from '../farm-change';
import { writeRecords } from '../records/write-records';
import type { FarmCopy } from '../store/farm-copy';
import { readRow, requireRow } from '../store/rows';
import { selectBodies } from '../store/sqlite';

/** Two devices changed one row while apart. */
export interface Conflict {
  id: string;
  table: TableName;
  lost: RowOf<TableName>;
  current: RowOf<TableName>;
}

/** Newest first. */
export async function readConflicts(farm: FarmCopy, most: number): Promise<Conflict[]> {
  const revisions = await selectBodies<Revision>(
    farm.sql,
    `SELECT body FROM farm_rows INDEXED BY open_conflicts
     WHERE copy = ? AND table_name = 'revisions'
       AND body ->> '$.outcome' = 'conflict' AND body ->> '$.settledAt' IS NULL
     ORDER BY rowid DESC LIMIT ?`,
    [farm.copy, most],
  );
  const conflicts: Conflict[] = [];
  for (const { id, rowTable: table, rowId, version } of revisions) {
    if (!isTableName(table)) continue;
    const current = await readRow(farm, table, rowId);
    // A server that was put back may have ruled the other way the second time.
    if (!current || isSameVersion(current, version)) continue;
    conflicts.push({ id, table, lost: version as RowOf<TableName>, current });
  }
  return conflicts;
}

async function settle(change: FarmChange, { id }: Conflict): Promise<void> {
  await change.edit('revisions', id, { settledAt: change.device.now() });
}

/** The version that lost stays in the row's history. */
export function keepCurrent(device: Device, farmId: string, conflict: Conflict): Promise<void> {
  return changeFarm(device, farmId, (change) => settle(change, conflict));
}

/** Every field as the lost version had it, but for the server's own. */
function patchTo({ table, lost }: Conflict): Patch<TableName> {
  const cleared = Object.fromEntries(TABLES[table].schema.props.map(({ key }) => [key, undefined]));
  const serverOwned: readonly string[] = SERVER_OWNED_FIELDS;
  return Object.fromEntries(
    Object.entries({ ...cleared, ...lost }).filter(([field]) => !serverOwned.includes(field)),
  );
}

/** Makes the lost version current, as a new edit. A reconciled record must be unlocked on purpose. */
export function bringBack(
  device: Device,
  farmId: string,
  conflict: Conflict,
  { unreconcile, answer }: Asking & { unreconcile?: boolean } = {},
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const { table, lost } = conflict;
    const before = await requireRow(change, table, lost.id);
    const patch = patchTo(conflict);
    if (table === RECORDS) {
      await writeRecords(change, [{ before: before as StockRecord, patch, unreconcile }], {
        answer,
      });
    } else await change.edit(table, lost.id, patch);
    await settle(change, conflict);
  });
}
