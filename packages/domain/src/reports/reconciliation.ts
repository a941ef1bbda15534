import type { LedgerSource } from '../ledger/source';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { isOwnStock } from '../model/stock-type';
import { KINDS, RECONCILIATION_LINES, type ReconciliationLine } from '../records/kinds';
import type { DayRange } from '../values/day';
import { MapOf } from '../values/map-of';
import { inStockOrder, replayRange } from './replay-range';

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
  visit?: (record: StockRecord) => void,
): Promise<ReconciliationOfType[]> {
  const types = new MapOf(nothingOf);
  const add = (stockTypeId: string, line: ReconciliationLine, quantityMilli: number): void => {
    types.at(stockTypeId).milli[line] += quantityMilli;
  };
  const closing = await replayRange(source, range, {
    opened(ledger) {
      for (const { stockTypeId, quantityMilli } of ledger.holdings()) {
        add(stockTypeId, 'opening', quantityMilli);
        types.at(stockTypeId).broughtForwardMilli += quantityMilli;
      }
    },
    counted({ stockTypeId }, differenceMilli) {
      add(stockTypeId, differenceMilli > 0 ? 'found' : 'missing', Math.abs(differenceMilli));
    },
    applied(record) {
      visit?.(record);
      if (record.kind === 'treatment') return;
      const { line } = KINDS[record.kind];
      if (line !== 'none') add(record.stockTypeId, line, record.quantityMilli);
      if (record.toStockTypeId) add(record.toStockTypeId, 'reclassedIn', record.quantityMilli);
    },
  });
  for (const held of closing.holdings()) add(held.stockTypeId, 'closing', held.quantityMilli);

  const rows = inStockOrder(types.made.values(), setup);
  return rows.filter(
    ({ stockTypeId, milli }) =>
      isOwnStock(setup.stockType(stockTypeId)) && Object.values(milli).some(Boolean),
  );
}
