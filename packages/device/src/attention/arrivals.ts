import type { StockRecord } from '@stockbook/domain/model/record';
import { idsOf, type Row } from '@stockbook/domain/model/row';
import { NAMED_TABLES } from '@stockbook/domain/model/setup';
import { RECORDS, type RowOf, type TableName } from '@stockbook/domain/model/tables';
import { FARM_UNITS, isInOtherUnit } from '@stockbook/domain/setup/farm-units';
import { deletedAnimalsAmong, keepListed, readDeletedAnimalIds } from '../animals/keep-listed';
import { type Device, readFarm } from '../device';
import { docketsInDoubt, mendDockets } from '../dockets/mend-docket';
import { changeFarm, type FarmChange } from '../farm-change';
import type { RowChange } from '../ledger/upkeep';
import { hasUnshared, markSentAsShared } from '../records/unshared';
import { type FarmCopy, liveCopy } from '../store/farm-copy';
import { requireRow } from '../store/rows';
import { farmSetting, type Setting } from '../store/settings';
import { checkClosedYears, noteClosings, noteLateRecords } from '../year-end/late-changes';
import { noteDoubles } from './doubles';
import { keepUnits } from './keep-units';
import { keepUsed } from './keep-used';
import { noteLifted } from './lifted';

/** Rows to look at once the fetch has caught up, since a later page may yet explain them. */
const inDoubt = (farmId: string): Setting<string[]> => farmSetting(farmId, 'inDoubt');

/** The copy of the farm that has been looked over whole. A restore makes another. */
const checkedCopy = (farmId: string): Setting<number> => farmSetting(farmId, 'checkedCopy');

async function addDoubts({ sql, farmId }: FarmCopy, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const earlier = (await inDoubt(farmId).read(sql)) ?? [];
  await inDoubt(farmId).write(sql, [...new Set([...earlier, ...ids])]);
}

/** Of types, locations and contacts. */
async function readDeletedIds({ sql, copy }: FarmCopy): Promise<string[]> {
  const deleted = await sql.all<{ id: string }>(
    `SELECT id FROM farm_rows
     WHERE copy = ? AND table_name IN (SELECT value FROM json_each(?)) AND deleted_at IS NOT NULL`,
    [copy, JSON.stringify(NAMED_TABLES)],
  );
  return idsOf(deleted);
}

/** Those that these rows are, or refer to. */
async function deletedAmong(farm: FarmCopy, rows: readonly Row[]): Promise<string[]> {
  const deleted = await readDeletedIds(farm);
  const json = deleted.length > 0 ? JSON.stringify(rows) : '';
  return deleted.filter((id) => json.includes(id));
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
    await noteLateRecords(change, changes as RowChange<StockRecord>[]);
  }
  if (table === 'farms') await noteClosings(change, changes[0] as RowChange<RowOf<'farms'>>);
  const rows = changes.map(({ after }) => after);
  const ids = (await deletedAmong(change, rows)).concat(await deletedAnimalsAmong(change, rows));
  if (await unitsMayDiffer(change, table, changes)) ids.push(change.farmId);
  if (table === RECORDS) ids.push(...docketsInDoubt(changes as RowChange<StockRecord>[]));
  await addDoubts(change, ids);
}

async function isChecked({ sql, farmId, copy }: FarmCopy): Promise<boolean> {
  return (await checkedCopy(farmId).read(sql)) === copy;
}

async function noteCaughtUp(farm: FarmCopy): Promise<void> {
  await markSentAsShared(farm);
  if (await isChecked(farm)) return;
  const { id, seen: wasEdited } = await requireRow(farm, 'farms', farm.farmId);
  await addDoubts(farm, [
    ...(await readDeletedIds(farm)),
    ...(await readDeletedAnimalIds(farm)),
    ...(wasEdited ? [id] : []),
  ]);
  await checkedCopy(id).write(farm.sql, farm.copy);
}

/** Called when a fetch has caught up. What it writes is backed up like any change. */
export async function putRightAfterFetch(device: Device, farmId: string): Promise<void> {
  if (
    await readFarm(
      device,
      farmId,
      async (farm) => (await hasUnshared(farm)) || !(await isChecked(farm)),
    )
  ) {
    await device.store.writeRepeatable(async (sql) => noteCaughtUp(await liveCopy(sql, farmId)));
  }
  const ids = await device.store.read((sql) => inDoubt(farmId).read(sql));
  if (ids)
    await changeFarm(device, farmId, async (change) => {
      if (ids.includes(farmId)) await keepUnits(change);
      await keepUsed(change, ids);
      await mendDockets(change, ids);
      await keepListed(change, ids);
      await inDoubt(farmId).write(change.sql, undefined);
    });
  await checkClosedYears(device, farmId);
}
