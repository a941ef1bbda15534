import { destinationOf, type Place, placeKey } from '@stockbook/domain/ledger/entry';
import { RECORD_KINDS, type StockRecord } from '@stockbook/domain/model/record';
import { KINDS } from '@stockbook/domain/records/kinds';
import type { Day } from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies } from '../store/sqlite';

const PAGE = 20;

const ARRIVALS = RECORD_KINDS.filter((kind) => ['in', 'move', 'set'].includes(KINDS[kind].effect));

/** The record that last brought this stock to this place, up to the end of a day. */
export async function readLatestArrival(
  { sql, copy }: FarmCopy,
  place: Place,
  upTo: Day,
): Promise<StockRecord | undefined> {
  for (let offset = 0; ; offset += PAGE) {
    // The text search only narrows the page. `destinationOf` decides.
    const page = await selectBodies<StockRecord>(
      sql,
      `SELECT body FROM records INDEXED BY records_by_date
       WHERE copy = ?1 AND deleted_at IS NULL AND date <= ?3
         AND coalesce(to_stock_type_id, stock_type_id) = ?2
         AND kind IN (SELECT value FROM json_each(?4)) AND instr(body, ?5)
       ORDER BY date DESC, day_order DESC LIMIT ${PAGE} OFFSET ?6`,
      [copy, place.stockTypeId, upTo, JSON.stringify(ARRIVALS), place.locationId ?? '', offset],
    );
    const found = page.find((record) => placeKey(destinationOf(record)) === placeKey(place));
    if (found || page.length < PAGE) return found;
  }
}
