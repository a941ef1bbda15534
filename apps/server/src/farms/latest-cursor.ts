import type { Cursor } from '@stockbook/protocol/sync/cursor';
import type { Database } from '../db/database';
import { farmNotFound } from './read-rows';

export function latestCursor(db: Database, farmId: string): Promise<Cursor> {
  return db
    .selectFrom('farm_changes')
    .select(['change_number as changeNumber', 'token'])
    .where('farm_id', '=', farmId)
    .orderBy('change_number', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(farmNotFound);
}
