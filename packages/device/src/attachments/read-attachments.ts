import type { Attachment } from '@stockbook/domain/model/attachment';
import { type Device, readFarm } from '../device';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies } from '../store/sqlite';

const NO_LIMIT = -1;

/** Newest first. */
export function readAttachments(
  { sql, copy }: FarmCopy,
  parentId: string,
  most = NO_LIMIT,
): Promise<Attachment[]> {
  return selectBodies(
    sql,
    `SELECT body FROM farm_rows INDEXED BY rows_by_parent
     WHERE copy = ? AND parent_id = ? AND table_name = 'attachments' AND deleted_at IS NULL
     ORDER BY body ->> '$.createdAt' DESC, id DESC LIMIT ?`,
    [copy, parentId, most],
  );
}

export function attachmentsOf(
  device: Device,
  farmId: string,
  parentId: string,
  most?: number,
): Promise<Attachment[]> {
  return readFarm(device, farmId, (farm) => readAttachments(farm, parentId, most));
}
