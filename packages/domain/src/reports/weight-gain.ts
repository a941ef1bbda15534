import type { LedgerSource } from '../ledger/source';
import { combineWeights, liveWeightOf, type Weight } from '../ledger/weight';
import type { Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { type Day, type DayRange, toDayNumber } from '../values/day';
import { multiplyDivide, ONE_MILLI } from '../values/decimal';
import { FractionSum } from '../values/fraction-sum';
import { MapOf } from '../values/map-of';
import { GainPerHead } from './gain-per-head';
import { inStockOrder, replayRange } from './replay-range';

/** One date's live weights, at their head-weighted mean. */
export interface WeightOnDay {
  day: Day;
  head: number;
  /** In the farm's unit, to 1 decimal. */
  weight: number;
}

/** Gains are in the farm's unit per day, to 3 decimals, and absent without enough weighings. */
export interface WeightGainOfType {
  stockTypeId: string;
  gainPerDay?: number;
  averageChangePerDay?: number;
  weights: WeightOnDay[];
}

function changePerDay(weights: readonly Weight[]): number | undefined {
  const first = weights[0];
  const last = weights[weights.length - 1];
  if (!first || !last || first === last) return undefined;
  const changeMilli = new FractionSum();
  changeMilli.add(1, last.totalMilli, last.head);
  changeMilli.add(-1, first.totalMilli, first.head);
  return changeMilli.dividedBy(last.dayNumber - first.dayNumber) / ONE_MILLI;
}

/** Has every type of livestock that was on hand or recorded in the range. */
export async function weightGainReport(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
): Promise<WeightGainOfType[]> {
  const gains = new GainPerHead(toDayNumber(range.from));
  const weightsByDay = new MapOf<string, Map<Day, Weight>>(() => new Map());

  await replayRange(source, range, {
    weighed: gains.weighed.bind(gains),
    drawn: gains.drawn.bind(gains),
    opened(ledger) {
      for (const { stockTypeId } of ledger.holdings()) weightsByDay.at(stockTypeId);
    },
    applied(entry) {
      if (entry.kind === 'treatment') return;
      if (entry.toStockTypeId) weightsByDay.at(entry.toStockTypeId);
      const days = weightsByDay.at(entry.stockTypeId);
      const weight = liveWeightOf(entry);
      if (!weight) return;
      const earlier = days.get(entry.date);
      days.set(entry.date, earlier ? combineWeights(earlier, weight) : weight);
    },
  });

  const rows = [...weightsByDay.made]
    .filter(([stockTypeId]) => isLivestock(setup.stockType(stockTypeId)))
    .map(([stockTypeId, days]) => ({
      stockTypeId,
      gainPerDay: gains.perDay(stockTypeId),
      averageChangePerDay: changePerDay([...days.values()]),
      weights: [...days].map(([day, { totalMilli, head }]) => ({
        day,
        head,
        weight: multiplyDivide(totalMilli, 10, head * ONE_MILLI) / 10,
      })),
    }));
  return inStockOrder(rows, setup);
}
