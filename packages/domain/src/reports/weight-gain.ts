import type { LedgerSource } from '../ledger/source';
import { compareNames, type Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { type DayRange, toDayNumber } from '../values/day';
import { bearingOnGain, GainPerHead } from './gain-per-head';
import { inStockOrder, replayRange } from './replay-range';
import type { WeightGain } from './weight-series';

export interface WeightGainOfType extends WeightGain {
  stockTypeId: string;
  /** Those with a weight in the range, in name order. */
  mobs: (WeightGain & { mob: string })[];
}

/** Has every type of livestock that was on hand or recorded in the range. */
export async function weightGainReport(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
): Promise<WeightGainOfType[]> {
  const gains = new GainPerHead(toDayNumber(range.from));
  const closing = await replayRange(
    source,
    range,
    gains,
    await bearingOnGain(source, range, setup),
  );
  for (const { stockTypeId } of closing.holdings()) gains.byStockType.at(stockTypeId);

  const rows = [...gains.byStockType.made]
    .filter(([stockTypeId]) => isLivestock(setup.stockType(stockTypeId)))
    .map(([stockTypeId, ofType]) => ({
      stockTypeId,
      ...ofType.figures(),
      mobs: [...ofType.mobs.values()]
        .map(({ mob, series }) => ({ mob, ...series.figures() }))
        .sort((a, b) => compareNames(a.mob, b.mob)),
    }));
  return inStockOrder(rows, setup);
}
