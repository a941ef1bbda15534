import { ApiError } from '@stockbook/protocol/api-error';
import type { Cursor } from '@stockbook/protocol/sync/cursor';
import type { Database } from '../db/database';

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
