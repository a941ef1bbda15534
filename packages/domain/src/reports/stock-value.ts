import { ledgerAsAt, type LedgerSource } from '../ledger/source';
import type { Setup } from '../model/setup';
import { isOwnStock } from '../model/stock-type';
import { type Valuation, valuesAsAt, worthCents } from '../value/values';
import type { DayRange } from '../values/day';
import { sumOf } from '../values/decimal';
import { groupBy } from '../values/group-by';
import { inStockOrder } from './replay-range';

export interface ValueOfType {
  stockTypeId: string;
  quantityMilli: number;
  valuation: Valuation | undefined;
  cents: number | undefined;
}

/** The farm's own stock as the range ends, wherever it is. */
export async function stockValueReport(
  source: LedgerSource,
  { to }: DayRange,
  setup: Setup,
): Promise<ValueOfType[]> {
  const values = await valuesAsAt(source, to);
  const byType = groupBy((await ledgerAsAt(source, to)).holdings(), (held) => held.stockTypeId);
  const rows = [...byType].map(([stockTypeId, holdings]) => {
    const quantityMilli = sumOf(holdings, (held) => held.quantityMilli);
    const valuation = values.get(stockTypeId);
    return {
      stockTypeId,
      quantityMilli,
      valuation,
      cents: worthCents(quantityMilli, valuation?.valueE4),
    };
  });
  return inStockOrder(rows, setup).filter(
    ({ stockTypeId, quantityMilli }) =>
      quantityMilli !== 0 && isOwnStock(setup.stockType(stockTypeId)),
  );
}
