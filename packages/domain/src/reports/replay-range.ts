import type { Ledger, LedgerObserver } from '../ledger/ledger';
import { forEachRecord, ledgerAsAt, type LedgerSource } from '../ledger/source';
import type { StockRecord } from '../model/record';
import { compareNames, type Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { addDays, type DayRange } from '../values/day';

/** Gives the ledger as the range ends. The observer may use only the fields that the ledger reads. */
export async function replayRange(
  source: LedgerSource,
  range: DayRange,
  observer: LedgerObserver,
  matters: (record: StockRecord) => boolean = () => true,
): Promise<Ledger> {
  const ledger = await ledgerAsAt(source, addDays(range.from, -1));
  const apply = (record: StockRecord): void => {
    if (matters(record)) ledger.apply(record, observer);
  };
  await forEachRecord(source, range, apply, 'ledgerFields');
  return ledger;
}

/** Livestock first, then other stock, each in name order. */
export function inStockOrder<Line extends { stockTypeId: string }>(
  rows: Iterable<Line>,
  setup: Setup,
): Line[] {
  const rank = (row: Line): number => Number(!isLivestock(setup.stockType(row.stockTypeId)));
  return [...rows].sort(
    (a, b) =>
      rank(a) - rank(b) ||
      compareNames(setup.stockTypeName(a.stockTypeId), setup.stockTypeName(b.stockTypeId)),
  );
}
