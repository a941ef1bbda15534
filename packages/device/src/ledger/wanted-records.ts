import { comparePositions } from '@stockbook/domain/ledger/placement';
import type { Wanted } from '@stockbook/domain/ledger/source';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { DayRange } from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies } from '../store/sqlite';
import { LISTINGS, readInOrder } from './read-records';

/** In the order that they apply. */
export async function readWanted(
  farm: FarmCopy,
  { from, to }: DayRange,
  wanted?: Wanted,
): Promise<StockRecord[]> {
  if (!wanted || wanted === 'ledgerFields') return readInOrder(farm, { from, to });
  const { sql, copy } = farm;
  const among =
    wanted === 'listings'
      ? LISTINGS
      : `records INDEXED BY records_by_date WHERE copy = ?1 AND kind IN ('${wanted.join(`', '`)}')`;
  const query = `SELECT body FROM ${among} AND deleted_at IS NULL AND date BETWEEN ?2 AND ?3`;
  return (await selectBodies<StockRecord>(sql, query, [copy, from, to])).sort(comparePositions);
}
