import type { LedgerSource } from '../ledger/source';
import { type StockOnHand, stockOnHand } from '../ledger/stock-on-hand';
import type { Setup } from '../model/setup';
import { type DayRange, startOfMonth } from '../values/day';
import { type HeadOnDay, headOverTime } from './head-over-time';
import { summariseRange } from './summarise-range';

export interface StockReport {
  /** As the range ends. */
  onHand: StockOnHand;
  headOverTime: HeadOnDay[];
}

export async function stockReport(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
): Promise<StockReport> {
  // Only a whole month's summary is kept, and its earlier days do no harm.
  const { summaries, closing } = await summariseRange(source, {
    ...range,
    from: startOfMonth(range.from),
  });
  const onHand = stockOnHand((await closing()).holdings(), range.to, setup);
  const history = { head: onHand.head, summaries, firstRecordOn: (await source.span())?.from };
  return { onHand, headOverTime: headOverTime(history, range, setup) };
}
