import { ledgerAsAt } from '@stockbook/domain/ledger/source';
import { type StockOnHand, stockOnHand } from '@stockbook/domain/ledger/stock-on-hand';
import type { Day } from '@stockbook/domain/values/day';
import type { Database } from '../db/database';
import { readSetup } from '../farms/read-rows';
import { readLedger } from './checkpoints';
import { readListings } from './farm-listings';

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
  const counts: Record<string, number> = {};
  for (const { farm } of await readListings(db, 'owner_id', userId)) {
    counts[farm.id] = (await readStock(db, farm.id, day)).head;
  }
  return counts;
}
