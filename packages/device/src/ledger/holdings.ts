import { decodeHoldings, encodeHoldings } from '@stockbook/domain/ledger/checkpoint';
import { type Place, placeKey } from '@stockbook/domain/ledger/entry';
import type { Holding } from '@stockbook/domain/ledger/holding';
import { type WithheldPart, withheldParts } from '@stockbook/domain/ledger/withheld-stock';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies, selectValue } from '../store/sqlite';

/** A holding after every entry, without its cohorts: all that Home, pickers and the map need. */
export interface Balance extends Place {
  /** Its `placeKey`. */
  id: string;
  quantityMilli: number;
  /** For `withheldOn`. */
  withheldParts: WithheldPart[];
}

const AT_PLACE = 'copy = ? AND stock_type_id = ? AND location_id = ?';

export function readBalances({ sql, copy }: FarmCopy): Promise<Balance[]> {
  return selectBodies(sql, 'SELECT balance AS body FROM holdings WHERE copy = ?', [copy]);
}

export function readQuantities(
  { sql, copy }: FarmCopy,
  stockTypeIds: readonly string[],
): Promise<(Place & { quantityMilli: number })[]> {
  return sql.all(
    `SELECT stock_type_id AS stockTypeId, location_id AS locationId, quantity_milli AS quantityMilli
     FROM holdings WHERE copy = ? AND stock_type_id IN (SELECT value FROM json_each(?))`,
    [copy, JSON.stringify(stockTypeIds)],
  );
}

/** The current holding, as a list of one or none. */
export async function readHolding({ sql, copy }: FarmCopy, place: Place): Promise<Holding[]> {
  const state = await selectValue<string>(
    sql,
    `SELECT state AS value FROM holdings WHERE ${AT_PLACE}`,
    [copy, place.stockTypeId, place.locationId ?? ''],
  );
  return state ? decodeHoldings(state) : [];
}

export async function writeHolding({ sql, copy }: FarmCopy, holding: Holding): Promise<Balance> {
  const { stockTypeId, locationId, quantityMilli } = holding;
  const place = [copy, stockTypeId, locationId ?? ''];
  const balance = {
    id: placeKey(holding),
    stockTypeId,
    locationId,
    quantityMilli,
    withheldParts: withheldParts(holding),
  };
  if (quantityMilli === 0) {
    await sql.run(`DELETE FROM holdings WHERE ${AT_PLACE}`, place);
  } else {
    const figures = [quantityMilli, JSON.stringify(balance), encodeHoldings([holding])];
    await sql.run('REPLACE INTO holdings VALUES (?, ?, ?, ?, ?, ?)', [...place, ...figures]);
  }
  return balance;
}
