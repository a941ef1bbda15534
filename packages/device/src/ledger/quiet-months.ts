import type { QuietMonths } from '@stockbook/domain/ledger/quiet-months';
import type { StockRecord } from '@stockbook/domain/model/record';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import {
  addDays,
  addMonths,
  type Day,
  FIRST_DAY,
  LAST_DAY,
  laterDay,
  monthsOf,
  startOfMonth,
} from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { checkpointGap, checkpointMonth, readCheckpoint } from './checkpoints';
import { readInOrder, readLastListingDay } from './read-records';

/** Both are months with a checkpoint: the first quiet one, and the one after the last. */
type Ends = Record<'from' | 'until', Day>;

function unlessAll(typeIds: readonly string[]): readonly string[] | undefined {
  return typeIds.includes(ALL_LIVESTOCK) ? undefined : typeIds;
}

/** Those after these versions, and before the month of `lastDay`. Undefined if there are none. */
export async function readQuietMonths(
  farm: FarmCopy,
  versions: readonly StockRecord[],
  relatedTypeIds: readonly string[] | undefined,
  lastDay = LAST_DAY,
): Promise<(QuietMonths & Ends) | undefined> {
  const until = await checkpointMonth(farm, lastDay);
  const changedOn = versions.reduce((day, { date }) => laterDay(day, date), FIRST_DAY);
  if (changedOn >= until) return undefined;
  const busyOn = (await readLastListingDay(farm, changedOn, relatedTypeIds)) ?? changedOn;
  const gap = await checkpointGap(farm).read(farm.sql);
  const from = laterDay(addMonths(startOfMonth(busyOn), 1), gap?.to ?? FIRST_DAY);
  if (from >= until) return undefined;
  return {
    from,
    until,
    months: monthsOf({ from, to: addDays(until, -1) }),
    records: (month, typeIds) => readInOrder(farm, month, unlessAll(typeIds)),
    holdings: async (month, typeIds, wanted) =>
      (await readCheckpoint(farm, month, unlessAll(typeIds), 'everHeld', wanted)).holdings,
  };
}
