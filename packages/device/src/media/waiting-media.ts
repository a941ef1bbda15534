import type { MediaKind } from '@stockbook/domain/model/media';
import { plural } from '@stockbook/domain/values/format';
import type { FarmCopy } from '../store/farm-copy';

export type MediaState = 'local' | 'failed' | 'done' | 'remote';

/** Bytes, with the row that shows them. */
export interface MediaInUse {
  mediaId: string;
  kind: MediaKind;
  table: 'attachments' | 'farmImages';
  rowId: string;
  updatedAt: number;
  /** Why the last try at uploading it failed. */
  problem: string | null;
}

/** Newest first, after those that have failed less, so that one bad file holds up no other. */
export function readMediaIn(
  { sql, copy, farmId }: FarmCopy,
  states: readonly MediaState[],
): Promise<MediaInUse[]> {
  return sql.all(
    `SELECT media.media_id AS mediaId, table_name AS "table", id AS rowId, problem,
       coalesce(body ->> '$.kind', 'photo') AS kind, body ->> '$.updatedAt' AS updatedAt
     FROM media INDEXED BY media_by_state
     CROSS JOIN farm_rows INDEXED BY rows_by_media
       ON copy = ? AND farm_rows.media_id = media.media_id AND deleted_at IS NULL
     WHERE farm_id = ? AND state IN (SELECT value FROM json_each(?))
     ORDER BY tries, media.media_id DESC`,
    [copy, farmId, JSON.stringify(states)],
  );
}

/** What is on this device and not yet on the server. */
export function readWaitingMedia(farm: FarmCopy): Promise<MediaInUse[]> {
  return readMediaIn(farm, ['local', 'failed']);
}

/** "1 photo waiting", "2 photos and 1 file waiting", or undefined when nothing is. */
export function describeWaiting(waiting: readonly { kind: MediaKind }[]): string | undefined {
  const counts = (['photo', 'file'] as const).flatMap((kind) => {
    const count = waiting.filter((each) => each.kind === kind).length;
    return count > 0 ? `${count} ${plural(count, kind)}` : [];
  });
  return counts.length > 0 ? `${counts.join(' and ')} waiting` : undefined;
}
