import type { MediaKey } from '@stockbook/domain/model/media';
import { quotaFull } from '@stockbook/protocol/media';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database';

/** The least that a file counts for, since a tiny one still takes a block of the disk and a row. */
const BLOCK_BYTES = 4096;

const ownedBy = (userId: string): RawBuilder<boolean> =>
  sql`farm_id IN (SELECT id FROM farms WHERE owner_id = ${userId})`;

const deletedBy = (userId: string): RawBuilder<boolean> => sql`(farm_id, id) IN (
  SELECT farm_id, media_id FROM (
    SELECT farm_id, media_id, deleted_at FROM attachments
    UNION ALL SELECT farm_id, media_id, deleted_at FROM farm_images
  ) AS uses
  WHERE ${ownedBy(userId)} GROUP BY farm_id, media_id HAVING every(deleted_at IS NOT NULL))`;

async function bytesOf(db: Database, which: RawBuilder<boolean>): Promise<number> {
  const { rows } = await sql<{ bytes: number | null }>`
    SELECT sum(greatest(byte_count, ${BLOCK_BYTES})) AS bytes FROM media WHERE ${which}
  `.execute(db);
  return rows[0]?.bytes ?? 0;
}

export async function usedBytes(db: Database, userId: string): Promise<number> {
  return (await bytesOf(db, ownedBy(userId))) - (await bytesOf(db, deletedBy(userId)));
}

/**
 * Refuses an account that is over its quota. Deleted photos and files are kept, for undo and
 * history, until their room is needed. It gives those that it let go.
 */
export async function holdToQuota(
  db: Database,
  userId: string,
  quotaBytes: number,
): Promise<MediaKey[]> {
  if ((await bytesOf(db, ownedBy(userId))) <= quotaBytes) return [];
  const { rows } = await sql<MediaKey>`
    DELETE FROM media WHERE ${deletedBy(userId)} RETURNING farm_id AS "farmId", id AS "mediaId"
  `.execute(db);
  if ((await bytesOf(db, ownedBy(userId))) > quotaBytes) throw quotaFull(quotaBytes);
  return rows;
}
