import type { Setup } from '../model/setup';
import { isOwnLivestock } from '../model/stock-type';
import type { StockRecord } from '../model/record';
import { KINDS } from '../records/kinds';
import { addDays, type Day, type DayRange, daysBetween, laterDay } from '../values/day';
import { ONE_MILLI } from '../values/decimal';
import type { RangeObserver } from './replay-range';

export interface HeadOnDay {
  day: Day;
  head: number;
}

/** By stock type and then by day, how much came onto the farm, less what left it. */
export type StockChanges = Record<string, Record<Day, number>>;

const MOST_STEPS = 366;

/** Adds what it is shown to `changes`. */
export function noteChanges(changes: () => StockChanges): RangeObserver {
  const add = ({ stockTypeId, date }: StockRecord, quantityMilli: number): void => {
    const byDay = (changes()[stockTypeId] ??= {});
    byDay[date] = (byDay[date] ?? 0) + quantityMilli;
  };
  return {
    counted: add,
    applied(record) {
      if (record.kind === 'treatment') return;
      const { effect } = KINDS[record.kind];
      if (effect === 'in') add(record, record.quantityMilli);
      if (effect === 'out') add(record, -record.quantityMilli);
    },
  };
}

interface History {
  /** As the range ends. */
  head: number;
  /** Between them, every change in the range. Earlier ones do no harm. */
  changes: readonly StockChanges[];
  /** The years before a farm's first record are not years with no stock. */
  firstRecordOn: Day | undefined;
}

/** Own livestock as each day ends: every day of a short range, and evenly spaced days of a long one. */
export function headOverTime(history: History, range: DayRange, setup: Setup): HeadOnDay[] {
  const { to } = range;
  const from = laterDay(range.from, history.firstRecordOn ?? to);
  const step = Math.max(1, Math.ceil(daysBetween(from, to) / MOST_STEPS));
  const days: Day[] = [];
  for (let day = from; day < to; day = addDays(day, step)) days.push(day);

  const milliByDay = new Map<Day, number>();
  for (const [stockTypeId, byDay] of history.changes.flatMap((each) => Object.entries(each))) {
    if (!isOwnLivestock(setup.stockType(stockTypeId))) continue;
    for (const [day, milli] of Object.entries(byDay)) {
      milliByDay.set(day, (milliByDay.get(day) ?? 0) + milli);
    }
  }

  const toUndo = [...milliByDay.keys()].sort();
  let { head } = history;
  const backwards = [...days, to].reverse().map((day) => {
    while ((toUndo.at(-1) ?? day) > day)
      head -= (milliByDay.get(toUndo.pop() ?? day) ?? 0) / ONE_MILLI;
    return { day, head };
  });
  return backwards.reverse();
}
