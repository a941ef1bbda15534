import type { LedgerSource } from '../ledger/source';
import { type StockOnHand, stockOnHand } from '../ledger/stock-on-hand';
import type { Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { KINDS } from '../records/kinds';
import { addDays, type Day, type DayRange, daysBetween, laterDay } from '../values/day';
import { ONE_MILLI } from '../values/decimal';
import { replayRange } from './replay-range';

export interface HeadOnDay {
  day: Day;
  head: number;
}

export interface StockReport {
  /** As the range ends. */
  onHand: StockOnHand;
  /** Livestock as each day ends: every day of a short range, and evenly spaced days of a long one. */
  headOverTime: HeadOnDay[];
}

const MOST_STEPS = 366;

/** `changes` is in date order. Both ends of the range are always given. */
function sample(openingHead: number, changes: HeadOnDay[], { from, to }: DayRange): HeadOnDay[] {
  const step = Math.max(1, Math.ceil(daysBetween(from, to) / MOST_STEPS));
  const days: Day[] = [];
  for (let day = from; day < to; day = addDays(day, step)) days.push(day);

  let head = openingHead;
  let next = 0;
  return [...days, to].map((day) => {
    for (let change = changes[next]; change && change.day <= day; change = changes[++next]) {
      head = change.head;
    }
    return { day, head };
  });
}

export async function stockReport(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
): Promise<StockReport> {
  let head = 0;
  let openingHead = 0;
  const add = (stockTypeId: string, quantityMilli: number): void => {
    if (isLivestock(setup.stockType(stockTypeId))) head += quantityMilli / ONE_MILLI;
  };
  const headByDay = new Map<Day, number>();

  const closing = await replayRange(source, range, {
    opened(ledger) {
      for (const held of ledger.holdings()) add(held.stockTypeId, held.quantityMilli);
      openingHead = head;
    },
    counted: (record, differenceMilli) => add(record.stockTypeId, differenceMilli),
    applied(entry) {
      if (entry.kind === 'treatment') return;
      const { effect } = KINDS[entry.kind];
      if (effect === 'in') add(entry.stockTypeId, entry.quantityMilli);
      if (effect === 'out') add(entry.stockTypeId, -entry.quantityMilli);
      headByDay.set(entry.date, head);
    },
  });

  // The years before a farm's first record are not years with no stock.
  const from = laterDay(range.from, (await source.span())?.from ?? range.to);
  const changes = [...headByDay].map(([day, count]) => ({ day, head: count }));
  return {
    onHand: stockOnHand(closing.holdings(), range.to, setup),
    headOverTime: sample(openingHead, changes, { from, to: range.to }),
  };
}
