import { balanceEffects } from '@stockbook/domain/ledger/balance-check';
import { compareEntries, type Place, placeKey } from '@stockbook/domain/ledger/entry';
import type { StockRecord } from '@stockbook/domain/model/record';
import { monthsOf } from '@stockbook/domain/values/day';
import { readRecords, readSpan } from '../ledger/entries';
import type { FarmCopy } from '../store/farm-copy';

/** Devices that were apart took more from a place than it held. */
export interface Shortfall extends Place {
  quantityMilli: number;
}

/** How many of the records that left the place just before it ran out are worth showing. */
const MOST_BEFORE_RUNNING_OUT = 4;

/**
 * The records that took the place below zero, and those just before them that drew on the same
 * stock, oldest first. It reads backwards from today, and no further than it must.
 */
export async function recordsBehind(farm: FarmCopy, shortfall: Shortfall): Promise<StockRecord[]> {
  const span = await readSpan(farm);
  const place = placeKey(shortfall);
  const behind: StockRecord[] = [];
  let balanceMilli = shortfall.quantityMilli;
  let beforeRunningOut = 0;

  for (const month of span ? monthsOf(span).reverse() : []) {
    const records = await readRecords(farm, month, [shortfall.stockTypeId]);
    for (const record of records.sort(compareEntries).reverse()) {
      const effectMilli = balanceEffects(record).find(([touched]) => touched === place)?.[1];
      if (effectMilli === undefined) continue;
      const leftEnough = balanceMilli >= 0;
      if (leftEnough && (effectMilli >= 0 || ++beforeRunningOut > MOST_BEFORE_RUNNING_OUT)) {
        return behind;
      }
      if (effectMilli < 0) behind.unshift(record);
      balanceMilli -= effectMilli;
    }
  }
  return behind;
}
