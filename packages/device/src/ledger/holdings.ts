import { readingsOf } from '@stockbook/domain/animals/readings';
import type { StockRecord } from '@stockbook/domain/model/record';
import { type Balance, balanceOf } from '@stockbook/domain/ledger/balance';
import { decodeHoldings, encodeHoldings } from '@stockbook/domain/ledger/encode-holdings';
import { destinationOf, type Place, placeKey } from '@stockbook/domain/ledger/placement';
import { ANY_LOT } from '@stockbook/domain/ledger/tagged/lot';
import type { Holding } from '@stockbook/domain/ledger/holding';
import { forEachInSteps } from '@stockbook/domain/values/steps';
import type { FarmCopy } from '../store/farm-copy';
import { STOCKED } from '../store/farm-summary';
import { selectBodies, selectValue } from '../store/sqlite';

export type { Balance };

const HOLDINGS_PER_STATEMENT = 100;
/** Past this many animals, reading every tagged holding is quicker than searching for each. */
const MOST_SOUGHT = 10;
const AT_PLACE = 'copy = ? AND stock_type_id = ? AND location_id = ?';

export function readBalances({ sql, copy }: FarmCopy): Promise<Balance[]> {
  return selectBodies(sql, `SELECT balance AS body FROM ${STOCKED}`, [copy]);
}

/** With the places that stock has left. */
export function readBalancesEverHeld({ sql, copy }: FarmCopy): Promise<Balance[]> {
  return selectBodies(sql, 'SELECT balance AS body FROM holdings WHERE copy = ?', [copy]);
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

/** With the places that stock has left. `containing` keeps those with one of these in their stored text. */
export async function readHoldings(
  { sql, copy }: FarmCopy,
  containing: readonly string[] = [''],
): Promise<Holding[]> {
  const held = await sql.all<{ state: string }>(
    `SELECT state FROM holdings
     WHERE copy = ? AND EXISTS (SELECT 1 FROM json_each(?) WHERE instr(state, value))`,
    [copy, JSON.stringify(containing)],
  );
  return held.flatMap(({ state }) => decodeHoldings(state));
}

/** The places that these records name, and wherever the book has the animals that they list. */
export async function readHoldingsFor(
  farm: FarmCopy,
  records: readonly StockRecord[],
): Promise<{ places: Place[]; holdings: Holding[] }> {
  const listing = records.filter(({ animals }) => animals).slice(0, MOST_SOUGHT + 1);
  const ids = listing.flatMap(readingsOf).map(({ id }) => id);
  const sought = ids.length > MOST_SOUGHT ? [ANY_LOT] : ids;
  const holdings = ids.length > 0 ? await readHoldings(farm, sought) : [];
  const places = new Map<string, Place>(holdings.map((held) => [placeKey(held), held]));
  const unread: Place[] = [];
  await forEachInSteps(records, (record) => {
    for (const place of [record, destinationOf(record)]) {
      if (places.has(placeKey(place))) continue;
      places.set(placeKey(place), place);
      unread.push(place);
    }
  });
  for (const place of unread) holdings.push(...(await readHolding(farm, place)));
  return { places: [...places.values()], holdings };
}

export async function writeHoldings(
  { sql, copy }: FarmCopy,
  holdings: readonly Holding[],
): Promise<void> {
  for (let start = 0; start < holdings.length; start += HOLDINGS_PER_STATEMENT) {
    const some = holdings.slice(start, start + HOLDINGS_PER_STATEMENT);
    await sql.run(
      `REPLACE INTO holdings VALUES ${some.map(() => '(?, ?, ?, ?, ?, ?)').join()}`,
      some.flatMap((holding) => [
        copy,
        holding.stockTypeId,
        holding.locationId ?? '',
        holding.quantityMilli,
        JSON.stringify(balanceOf(holding)),
        encodeHoldings([holding]),
      ]),
    );
  }
}
