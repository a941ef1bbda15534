import type { StockRecord } from '@stockbook/domain/model/record';
import type { Row } from '@stockbook/domain/model/row';
import { NAMED_TABLES } from '@stockbook/domain/model/setup';
import { RECORDS, type RowOf, type TableName } from '@stockbook/domain/model/tables';
import { FARM_UNITS, isInOtherUnit } from '@stockbook/domain/setup/farm-units';
import { type Device, readFarm } from '../device';
import { docketsInDoubt, mendDockets } from '../dockets/mend-docket';
import { changeFarm, type FarmChange } from '../farm-change';
import type { RowChange } from '../ledger/upkeep';
import { hasUnshared, markSentAsShared } from '../records/unshared';
import { type FarmCopy, liveCopy } from '../store/farm-copy';
import { requireRow } from '../store/rows';
import { farmSetting, type Setting } from '../store/settings';
import { noteDoubles } from './doubles';
import { keepUnits } from './keep-units';
import { keepUsed } from './keep-used';
import { noteLifted } from './lifted';

/** Rows to look at once the fetch has caught up, since a later page may yet explain them. */
const inDoubt = (farmId: string): Setting<string[]> => farmSetting(farmId, 'inDoubt');

/** The deleted types, locations and contacts that these rows are, or refer to. */
async function deletedAmong({ sql, copy }: FarmCopy, rows: readonly Row[]): Promise<string[]> {
  const deleted = await sql.all<{ id: string }>(
    `SELECT id FROM farm_rows
     WHERE copy = ? AND table_name IN (SELECT value FROM json_each(?)) AND deleted_at IS NOT NULL`,
    [copy, JSON.stringify(NAMED_TABLES)],
  );
  const json = deleted.length > 0 ? JSON.stringify(rows) : '';
  return deleted.flatMap(({ id }) => (json.includes(id) ? id : []));
}

async function unitsMayDiffer(
  farm: FarmCopy,
  table: TableName,
  changes: readonly RowChange<Row>[],
): Promise<boolean> {
  if (table === 'farms') {
    return (changes as RowChange<RowOf<'farms'>>[]).some(({ before, after }) =>
      FARM_UNITS.some((unit) => before?.[unit] !== after[unit]),
    );
  }
  if (table !== RECORDS) return false;
  const settings = await requireRow(farm, 'farms', farm.farmId);
  return changes.some(({ after }) =>
    FARM_UNITS.some((unit) => isInOtherUnit(after as StockRecord, settings, unit)),
  );
}

/** Called with the rows of each fetched page, in its transaction. */
export async function noteArrivals(
  change: FarmChange,
  table: TableName,
  changes: readonly RowChange<Row>[],
): Promise<void> {
  if (changes.length === 0 || table === 'revisions') return;
  if (table === RECORDS) {
    const added = changes.flatMap(({ before, after }) =>
      (before ?? after.deletedAt) ? [] : after,
    );
    await noteDoubles(change, added as StockRecord[]);
    await noteLifted(change, changes as RowChange<StockRecord>[]);
  }
  const ids = await deletedAmong(
    change,
    changes.map(({ after }) => after),
  );
  if (await unitsMayDiffer(change, table, changes)) ids.push(change.farmId);
  if (table === RECORDS) ids.push(...docketsInDoubt(changes as RowChange<StockRecord>[]));
  if (ids.length === 0) return;
  const setting = inDoubt(change.farmId);
  await setting.write(change.sql, [
    ...new Set([...((await setting.read(change.sql)) ?? []), ...ids]),
  ]);
}

/** Called when a fetch has caught up. What it writes is backed up like any change. */
export async function putRightAfterFetch(device: Device, farmId: string): Promise<void> {
  const [ids, unshared] = await readFarm(
    device,
    farmId,
    async (farm) => [await inDoubt(farmId).read(farm.sql), await hasUnshared(farm)] as const,
  );
  if (unshared) {
    await device.store.writeRepeatable(async (sql) =>
      markSentAsShared(await liveCopy(sql, farmId)),
    );
  }
  if (!ids) return;
  await changeFarm(device, farmId, async (change) => {
    if (ids.includes(farmId)) await keepUnits(change);
    await keepUsed(change, ids);
    await mendDockets(change, ids);
    await inDoubt(farmId).write(change.sql, undefined);
  });
}
