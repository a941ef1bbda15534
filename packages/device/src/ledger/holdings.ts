import { type Balance, balanceOf } from '@stockbook/domain/ledger/balance';
import { decodeHoldings, encodeHoldings } from '@stockbook/domain/ledger/encode-holdings';
import type { Place } from '@stockbook/domain/ledger/entry';
import type { Holding } from '@stockbook/domain/ledger/holding';
import type { FarmCopy } from '../store/farm-copy';
import { STOCKED } from '../store/farm-summary';
import { selectBodies, selectValue } from '../store/sqlite';

export type { Balance };

const HOLDINGS_PER_STATEMENT = 100;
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
