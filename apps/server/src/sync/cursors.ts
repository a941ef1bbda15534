import { ApiError } from '@stockbook/protocol/api-error';
import type { Cursor } from '@stockbook/protocol/sync/cursor';
import type { Database } from '../db/database';
import { farmNotFound } from '../farms/read-rows';

export function serverIsBehind(): ApiError {
  return new ApiError('conflict', 'The server has lost some of its latest changes. Try again.');
}

/** Refuses a device that was told of changes which this database does not have. */
export async function requireCursors(
  db: Database,
  farmId: string,
  cursors: readonly Cursor[],
): Promise<void> {
  if (cursors.length === 0) return;
  const known = await db
    .selectFrom('farm_changes')
    .select('token')
    .where('farm_id', '=', farmId)
    .where(
      'change_number',
      'in',
      cursors.map(({ changeNumber }) => changeNumber),
    )
    .execute();
  const tokens = new Set(known.map(({ token }) => token));
  if (!cursors.every(({ token }) => tokens.has(token))) throw serverIsBehind();
}

export function latestCursor(db: Database, farmId: string): Promise<Cursor> {
  return db
    .selectFrom('farm_changes')
    .select(['change_number as changeNumber', 'token'])
    .where('farm_id', '=', farmId)
    .orderBy('change_number', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(farmNotFound);
}
