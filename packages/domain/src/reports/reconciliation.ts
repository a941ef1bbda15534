import { ledgerAsAt, type LedgerSource } from '../ledger/source';
import type { Setup } from '../model/setup';
import { isOwnStock } from '../model/stock-type';
import { RECONCILIATION_LINES, type ReconciliationLine } from '../records/kinds';
import { addDays, type DayRange } from '../values/day';
import { MapOf } from '../values/map-of';
import { inStockOrder } from './replay-range';
import { type RecordVisitor, summariseRange } from './summarise-range';

export { RECONCILIATION_LINES, type ReconciliationLine };

export interface ReconciliationOfType {
  stockTypeId: string;
  milli: Record<ReconciliationLine, number>;
  /** The part of the opening figure that comes from before the range. */
  broughtForwardMilli: number;
}

function nothingOf(stockTypeId: string): ReconciliationOfType {
  const zeros = Object.fromEntries(RECONCILIATION_LINES.map((line) => [line, 0]));
  return { stockTypeId, milli: zeros as ReconciliationOfType['milli'], broughtForwardMilli: 0 };
}

/** Closing is read from the ledger, not added up, so that a page that balances proves something. */
export async function reconciliationReport(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
  visitor?: RecordVisitor,
): Promise<ReconciliationOfType[]> {
  const types = new MapOf(nothingOf);
  const add = (stockTypeId: string, line: ReconciliationLine, quantityMilli: number): void => {
    types.at(stockTypeId).milli[line] += quantityMilli;
  };
  const opening = await ledgerAsAt(source, addDays(range.from, -1));
  for (const { stockTypeId, quantityMilli } of opening.holdings()) {
    add(stockTypeId, 'opening', quantityMilli);
    types.at(stockTypeId).broughtForwardMilli += quantityMilli;
  }
  const { summaries, closing } = await summariseRange(source, range, { visitor, opening });
  for (const { changes } of summaries) {
    for (const [stockTypeId, { milliByLine }] of Object.entries(changes)) {
      for (const line of RECONCILIATION_LINES) add(stockTypeId, line, milliByLine[line] ?? 0);
    }
  }
  for (const { stockTypeId, quantityMilli } of (await closing()).holdings()) {
    add(stockTypeId, 'closing', quantityMilli);
  }

  const rows = inStockOrder(types.made.values(), setup);
  return rows.filter(
    ({ stockTypeId, milli }) =>
      isOwnStock(setup.stockType(stockTypeId)) && Object.values(milli).some(Boolean),
  );
}
