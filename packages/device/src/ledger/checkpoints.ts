import {
  type Checkpoint,
  type CheckpointOfType,
  encodeByType,
  type EncodedCheckpoint,
  type Extent,
  loadCheckpoint,
} from '@stockbook/domain/ledger/checkpoint';
import { replaceHoldings } from '@stockbook/domain/ledger/encode-holdings';
import type { Holding } from '@stockbook/domain/ledger/holding';
import type { PlaceSet, PlaceTest } from '@stockbook/domain/ledger/place-set';
import {
  type Day,
  type DayRange,
  earlierDay,
  FIRST_DAY,
  startOfMonth,
} from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { farmSetting, type Setting } from '../store/settings';
import { selectValue, type SqlValue } from '../store/sqlite';

/*
 * Every month up to the copy's `ledger_month` has a checkpoint: one row for each stock type that
 * had ever had stock as the month began.
 */

/** After a restore or an upgrade, the months between these two have none yet. */
export const checkpointGap = ({ farmId }: FarmCopy): Setting<DayRange> =>
  farmSetting(farmId, 'checkpointGap');

export function isInGap(gap: DayRange | undefined, month: Day): gap is DayRange {
  return !!gap && gap.from < month && month < gap.to;
}

/** A condition on `stock_type_id`, for the value that `stockTypeFilter` gives as `?2`. */
export const OF_STOCK_TYPES = '(?2 IS NULL OR stock_type_id IN (SELECT value FROM json_each(?2)))';

export function stockTypeFilter(stockTypeIds: readonly string[] | undefined): SqlValue {
  return stockTypeIds ? JSON.stringify(stockTypeIds) : null;
}

export async function readLedgerMonth({ sql, copy }: FarmCopy): Promise<Day> {
  const query = 'SELECT ledger_month AS value FROM farm_copies WHERE copy = ?';
  return (await selectValue<Day>(sql, query, [copy])) ?? FIRST_DAY;
}

export async function checkpointMonth(farm: FarmCopy, day: Day): Promise<Day> {
  const month = earlierDay(startOfMonth(day), await readLedgerMonth(farm));
  const gap = await checkpointGap(farm).read(farm.sql);
  return isInGap(gap, month) ? gap.from : month;
}

/** The latest checkpoint on or before `day`. */
export async function readCheckpoint(
  farm: FarmCopy,
  day: Day,
  stockTypeIds?: readonly string[],
  extent?: Extent,
  wanted?: PlaceTest,
): Promise<Checkpoint> {
  const month = await checkpointMonth(farm, day);
  const read = (part: keyof EncodedCheckpoint, from: Day): Promise<{ text: string }[]> =>
    farm.sql.all(
      `SELECT ${part} AS text FROM checkpoints
       WHERE copy = ?1 AND ${OF_STOCK_TYPES} AND month BETWEEN ?3 AND ?4 ORDER BY month`,
      [farm.copy, stockTypeFilter(stockTypeIds), from, month],
    );
  return loadCheckpoint(month, extent, read, wanted);
}

async function writeRows(
  { sql, copy }: FarmCopy,
  month: Day,
  rows: CheckpointOfType[],
): Promise<void> {
  if (rows.length === 0) return;
  await sql.run(
    `REPLACE INTO checkpoints VALUES ${rows.map(() => '(?, ?, ?, ?, ?)').join()}`,
    rows.flatMap(({ stockTypeId, emptied, stocked }) => [
      copy,
      month,
      stockTypeId,
      emptied,
      stocked,
    ]),
  );
}

export function writeCheckpoint(
  farm: FarmCopy,
  month: Day,
  holdings: readonly Holding[],
): Promise<void> {
  return writeRows(farm, month, encodeByType(holdings, month));
}

/** Puts `patch` in a stored checkpoint, instead of what it has at these places. */
export async function patchCheckpoint(
  farm: FarmCopy,
  month: Day,
  places: PlaceSet,
  patch: readonly CheckpointOfType[],
): Promise<void> {
  const stored = await farm.sql.all<CheckpointOfType>(
    `SELECT stock_type_id AS stockTypeId, emptied, stocked FROM checkpoints
     WHERE copy = ?1 AND ${OF_STOCK_TYPES} AND month = ?3`,
    [farm.copy, stockTypeFilter(places.stockTypeIds()), month],
  );
  const rows = patch.map((row) => ({ ...row }));
  for (const row of rows) {
    const was = stored.find(({ stockTypeId }) => stockTypeId === row.stockTypeId);
    for (const part of ['emptied', 'stocked'] as const)
      row[part] = replaceHoldings(was?.[part] ?? '[]', places, row[part]);
  }
  await writeRows(farm, month, rows);
}
