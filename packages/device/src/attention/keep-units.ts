import type { Farm } from '@stockbook/domain/model/farm';
import type { StockRecord } from '@stockbook/domain/model/record';
import { idsOf } from '@stockbook/domain/model/row';
import { RECORDS } from '@stockbook/domain/model/tables';
import { FARM_UNITS, type FarmUnit, FIELDS_IN } from '@stockbook/domain/setup/farm-units';
import type { FarmChange } from '../farm-change';
import { hasRecordWith } from '../setup/usage';
import { selectBodies } from '../store/sqlite';
import { tellPutRight } from './notices';

const WHAT_WAS_DONE: Record<FarmUnit, (farm: Farm) => string> = {
  weightUnit: ({ weightUnit }) =>
    `It was weighed on a device that had another unit. Its weights have been converted to ${weightUnit}.`,
  currency: ({ currency }) =>
    `It was priced on a device that had another currency. That price is now in its notes: enter it in ${currency}.`,
};

/**
 * One device changed a unit while another recorded in it. The unit goes back, unless both have been
 * used by now: then the records are written again, which puts them in the farm's unit.
 */
export async function keepUnits(change: FarmChange): Promise<void> {
  const { farm } = await change.setup();
  const stale = new Map<string, StockRecord>();
  for (const unit of FARM_UNITS) {
    const inOther = `ifnull(body ->> '$.${unit}' <> (SELECT body ->> '$.${unit}' FROM farm_rows
      WHERE copy = ${change.copy} AND table_name = 'farms'), FALSE)`;
    const records = await selectBodies<StockRecord>(
      change.sql,
      `SELECT body FROM records WHERE copy = ? AND deleted_at IS NULL AND ${inOther} ORDER BY id`,
      [change.copy],
    );
    const theirs = records[0]?.[unit];
    if (!theirs) continue;
    const goesBack = !(await hasRecordWith(change, FIELDS_IN[unit], `NOT ${inOther}`));
    const kept = goesBack ? await change.edit('farms', farm.id, { [unit]: theirs }) : farm;
    if (goesBack) {
      const detail = `One device changed to ${farm[unit]} while another recorded in ${theirs}, so the farm stays in ${theirs}.`;
      await tellPutRight(change, [farm.id], detail);
    }
    const others = records.filter((record) => record[unit] !== kept[unit]);
    for (const record of others) stale.set(record.id, record);
    await tellPutRight(change, idsOf(others), WHAT_WAS_DONE[unit](kept));
  }
  const edits = [...stale.values()].map((before) => ({
    before,
    after: change.version(RECORDS, before, {}),
  }));
  await change.write(RECORDS, edits);
}
