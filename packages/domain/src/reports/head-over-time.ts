import type { Summary } from '../ledger/summary';
import type { Setup } from '../model/setup';
import { isOwnLivestock } from '../model/stock-type';
import { addDays, type Day, type DayRange, daysBetween, laterDay } from '../values/day';
import { ONE_MILLI } from '../values/decimal';

export interface HeadOnDay {
  day: Day;
  head: number;
}

const MOST_STEPS = 366;

interface History {
  /** As the range ends. */
  head: number;
  summaries: readonly Summary[];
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
  const changes = history.summaries.flatMap((summary) => Object.entries(summary.changes));
  for (const [stockTypeId, ofType] of changes) {
    if (!isOwnLivestock(setup.stockType(stockTypeId))) continue;
    for (const [day, milli] of Object.entries(ofType.milliByDay)) {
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
