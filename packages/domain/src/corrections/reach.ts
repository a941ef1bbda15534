import { destinationOf, type Reach } from '../ledger/placement';
import type { StockRecord } from '../model/record';
import { ALL_LIVESTOCK } from '../model/stock-type';
import { KINDS } from '../records/kinds';

/** A move has two. */
export function placesOf(record: StockRecord): Reach[] {
  return KINDS[record.kind].effect === 'move' ? [record, destinationOf(record)] : [record];
}

/** The stock types that these records take from or add to. */
export function stockTypeIdsOf(records: readonly StockRecord[]): Set<string> {
  const ids = new Set<string>();
  for (const { stockTypeId, toStockTypeId = stockTypeId } of records)
    ids.add(stockTypeId).add(toStockTypeId);
  return ids;
}

export function meets(a: Reach, b: Reach): boolean {
  const types = [a.stockTypeId, b.stockTypeId];
  return (
    (a.stockTypeId === b.stockTypeId || types.includes(ALL_LIVESTOCK)) &&
    (a.locationId === b.locationId || a.everywhere === true || b.everywhere === true)
  );
}

export function touches(record: StockRecord, reach: Reach): boolean {
  return placesOf(record).some((place) => meets(place, reach));
}
