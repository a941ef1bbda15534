import type { MediaKey } from '@stockbook/domain/model/media';
import type { Client } from '@stockbook/protocol/client';
import { listMedia } from '@stockbook/protocol/media';
import type { Device } from '../device';
import { changeFarm } from '../farm-change';
import { farmSetting, type Setting } from '../store/settings';
import type { Sqlite } from '../store/sqlite';
import type { MediaState } from './waiting-media';

/** The digest of the server's list, while the states here are known to agree with it. */
export const agreedDigest = (farmId: string): Setting<string> => farmSetting(farmId, 'mediaDigest');

export async function writeMediaState(
  sql: Sqlite,
  { farmId, mediaId }: MediaKey,
  state: MediaState,
  problem?: string,
): Promise<void> {
  await sql.run(
    `INSERT INTO media (farm_id, media_id, state, problem) VALUES (?1, ?2, ?3, ?4)
     ON CONFLICT DO UPDATE SET state = ?3, problem = ?4, tries = iif(?3 = 'failed', tries + 1, 0)`,
    [farmId, mediaId, state, problem ?? null],
  );
  // Otherwise a server put back to just before it had this file would look unchanged.
  if (state === 'done') await agreedDigest(farmId).write(sql, undefined);
}

/** Learns what other devices have uploaded, and what the server has lost. */
export async function compareMedia(device: Device, api: Client, farmId: string): Promise<void> {
  const known = await device.store.read((sql) => agreedDigest(farmId).read(sql));
  const { digest, mediaIds } = await api.call(listMedia, { params: { farmId }, query: { known } });
  if (!mediaIds) return;
  await changeFarm(device, farmId, async ({ sql }) => {
    const params = [farmId, JSON.stringify(mediaIds)];
    const lost = 'farm_id = ?1 AND media_id NOT IN (SELECT value FROM json_each(?2))';
    await sql.run(`DELETE FROM media WHERE state = 'remote' AND ${lost}`, params);
    await sql.run(`UPDATE media SET state = 'local' WHERE state = 'done' AND ${lost}`, params);
    await sql.run(
      `INSERT INTO media (farm_id, media_id, state)
       SELECT ?1, value, 'remote' FROM json_each(?2) WHERE true
       ON CONFLICT DO UPDATE SET state = 'done', problem = NULL, tries = 0
       WHERE state IN ('local', 'failed')`,
      params,
    );
    await agreedDigest(farmId).write(sql, digest);
  });
}
