import { createHash } from 'node:crypto';
import type { ServerParts } from '../parts';

/** The database and the disk can each be put back without the other, so a file must be in both. */
export async function readStoredMedia(
  { db, media }: ServerParts,
  farmId: string,
): Promise<{ digest: string; mediaIds: string[] }> {
  const rows = await db
    .selectFrom('media')
    .select('id')
    .where('farm_id', '=', farmId)
    .orderBy('id')
    .execute();
  const onDisk = new Set(await media.mediaIds(farmId));
  const mediaIds = rows.map(({ id }) => id).filter((id) => onDisk.has(id));
  return { digest: createHash('sha256').update(mediaIds.join()).digest('base64url'), mediaIds };
}
