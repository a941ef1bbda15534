import type { Condition } from '@stockbook/domain/records/conditions';
import {
  addMonths,
  type Day,
  type DayRange,
  earlierDay,
  laterDay,
  startOfMonth,
} from '@stockbook/domain/values/day';
import { type Device, readFarm } from '../device';
import { readSpan } from '../ledger/read-records';
import { liveCopy } from '../store/farm-copy';
import { StorageError } from '../store/store';
import { readMonthsThatMayMatch, writeMonthContents } from './month-contents';

const MONTHS_PER_TURN = 6;

/** Gives false on a full disk, where a search must still work, by reading every record. */
async function learnContents(
  device: Device,
  farmId: string,
  months: Day[],
  conditions: Condition[],
): Promise<boolean> {
  try {
    await device.store.writeRepeatable(async (sql) => {
      const farm = await liveCopy(sql, farmId);
      for (const month of months) await writeMonthContents(farm, month, conditions);
    });
    return true;
  } catch (error) {
    if (error instanceof StorageError) return false;
    throw error;
  }
}

/** The latest month of the range that may hold a match, or undefined if none does. */
export async function nextMonthToSearch(
  device: Device,
  farmId: string,
  conditions: Condition[],
  range: DayRange,
): Promise<Day | undefined> {
  const span = await readFarm(device, farmId, readSpan);
  if (!span) return undefined;
  const first = startOfMonth(laterDay(range.from, span.from));
  const verdictsUpTo = (to: Day): Promise<Map<Day, boolean>> =>
    readFarm(device, farmId, (farm) =>
      readMonthsThatMayMatch(farm, { from: first, to }, conditions),
    );

  let mayMatch = await verdictsUpTo(range.to);
  for (
    let month = startOfMonth(earlierDay(range.to, span.to));
    month >= first;
    month = addMonths(month, -1)
  ) {
    if (!mayMatch.has(month)) {
      const coming = Array.from({ length: MONTHS_PER_TURN }, (_, back) => addMonths(month, -back));
      const unknown = coming.filter((each) => each >= first && !mayMatch.has(each));
      if (!(await learnContents(device, farmId, unknown, conditions))) return month;
      mayMatch = await verdictsUpTo(month);
    }
    if (mayMatch.get(month) !== false) return month;
  }
  return undefined;
}
