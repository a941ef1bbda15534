import type { Attachment } from '@stockbook/domain/model/attachment';
import { RECORDS } from '@stockbook/domain/model/tables';
import { type Device, readFarm } from '../device';
import { readLines } from '../dockets/read-docket';
import type { FarmCopy } from '../store/farm-copy';
import { readRow } from '../store/rows';
import { selectBodies } from '../store/sqlite';

/** Newest first: up to `most` photos, and as many of the rest. The lines of a docket share theirs. */
export async function readAttachments(
  farm: FarmCopy,
  parentId: string,
  most = Number.MAX_SAFE_INTEGER,
): Promise<Attachment[]> {
  const docketId = (await readRow(farm, RECORDS, parentId))?.docketId;
  const parentIds = docketId ? (await readLines(farm, docketId)).map(({ id }) => id) : [parentId];
  return selectBodies(
    farm.sql,
    `SELECT body FROM (
       SELECT body, id, body ->> '$.createdAt' AS made, row_number() OVER (
         PARTITION BY body ->> '$.kind' = 'photo' ORDER BY body ->> '$.createdAt' DESC, id DESC
       ) AS place
       FROM farm_rows INDEXED BY rows_by_parent
       WHERE copy = ? AND parent_id IN (SELECT value FROM json_each(?)) AND parent_id IS NOT NULL
         AND table_name = 'attachments' AND deleted_at IS NULL
     ) WHERE place <= ? ORDER BY made DESC, id DESC`,
    [farm.copy, JSON.stringify(parentIds), most],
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
