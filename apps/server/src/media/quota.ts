import { describeSize, type MediaKey } from '@stockbook/domain/model/media';
import { ApiError } from '@stockbook/protocol/api-error';
import { sql } from 'kysely';
import type { Database } from '../db/database';

/** The least that a file counts for, since a tiny one still takes a block of the disk and a row. */
const BLOCK_BYTES = 4096;

export async function usedBytes(db: Database, userId: string): Promise<number> {
  const { rows } = await sql<{ used: number | null }>`
    SELECT sum(greatest(byte_count, ${BLOCK_BYTES})) AS used
    FROM media JOIN farms ON farms.id = media.farm_id
    WHERE owner_id = ${userId} AND deleted_at IS NULL
  `.execute(db);
  return rows[0]?.used ?? 0;
}

/** Deleted photos and files are kept, for undo and history, until their room is needed. */
async function forgetDeleted(db: Database, userId: string): Promise<MediaKey[]> {
  const { rows } = await sql<MediaKey>`
    DELETE FROM media WHERE (farm_id, id) IN (
      SELECT farm_id, media_id FROM (
        SELECT farm_id, media_id, deleted_at FROM attachments
        UNION ALL SELECT farm_id, media_id, deleted_at FROM farm_images
      ) AS uses
      WHERE farm_id IN (SELECT id FROM farms WHERE owner_id = ${userId})
      GROUP BY farm_id, media_id HAVING every(deleted_at IS NOT NULL)
    )
    RETURNING farm_id AS "farmId", id AS "mediaId"
  `.execute(db);
  return rows;
}

/** Refuses an account that is over its quota. Gives the files that were let go to avoid that. */
export async function holdToQuota(
  db: Database,
  userId: string,
  quotaBytes: number,
): Promise<MediaKey[]> {
  if ((await usedBytes(db, userId)) <= quotaBytes) return [];
  const forgotten = await forgetDeleted(db, userId);
  if ((await usedBytes(db, userId)) <= quotaBytes) return forgotten;
  throw new ApiError(
    'quotaFull',
    `Your ${describeSize(quotaBytes)} of backup space for photos and files is full. Delete some to make room.`,
  );
}
