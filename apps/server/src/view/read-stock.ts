import { ledgerAsAt } from '@stockbook/domain/ledger/source';
import { type StockOnHand, stockOnHand } from '@stockbook/domain/ledger/stock-on-hand';
import type { Day } from '@stockbook/domain/values/day';
import pLimit from 'p-limit';
import type { Database } from '../db/database';
import { readSetup } from '../farms/read-rows';
import { readLedger } from './checkpoints';
import { readListings } from './farm-listings';

/** An agent's list must leave database connections for everyone else. */
const FARMS_AT_ONCE = 3;

export function readStock(db: Database, farmId: string, day: Day): Promise<StockOnHand> {
  return readLedger(db, farmId, day, async (source, snapshot) =>
    stockOnHand((await ledgerAsAt(source, day)).holdings(), day, await readSetup(snapshot, farmId)),
  );
}

export async function readHeadCounts(
  db: Database,
  userId: string,
  day: Day,
): Promise<Record<string, number>> {
  const inTurn = pLimit(FARMS_AT_ONCE);
  const counts = (await readListings(db, 'owner_id', userId)).map(async ({ farm }) => {
    const { head } = await inTurn(readStock, db, farm.id, day);
    return [farm.id, head] as const;
  });
  return Object.fromEntries(await Promise.all(counts));
}
