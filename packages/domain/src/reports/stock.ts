import type { LedgerSource } from '../ledger/source';
import { type StockOnHand, stockOnHand } from '../ledger/stock-on-hand';
import type { Setup } from '../model/setup';
import type { Day, DayRange } from '../values/day';
import { type HeadOnDay, headOverTime, noteChanges, type StockChanges } from './head-over-time';
import { replayRange } from './replay-range';

export interface StockReport {
  /** As the range ends. */
  onHand: StockOnHand;
  headOverTime: HeadOnDay[];
}

/** The changes before `day`, for a caller that has kept them. Those days are then not replayed. */
export interface KnownChanges {
  day: Day;
  changes: readonly StockChanges[];
}

export async function stockReport(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
  known: KnownChanges = { day: range.from, changes: [] },
): Promise<StockReport> {
  const since: StockChanges = {};
  const observer = noteChanges(() => since);
  const closing = await replayRange(source, { from: known.day, to: range.to }, observer);
  const onHand = stockOnHand(closing.holdings(), range.to, setup);
  const history = {
    head: onHand.head,
    changes: [...known.changes, since],
    firstRecordOn: (await source.span())?.from,
  };
  return { onHand, headOverTime: headOverTime(history, range, setup) };
}
