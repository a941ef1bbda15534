import { DAY_MS } from '@stockbook/domain/values/day';
import type { Client } from '@stockbook/protocol/client';
import type { Network } from '../backup/schedule';
import { type Device, readFarm } from '../device';
import { downloadMedia } from './download-media';
import { writeMediaState } from './media-state';
import type { MediaInUse } from './waiting-media';

const MONTH_MS = 30 * DAY_MS;

/** Frees the room of photos and files that were deleted over a month ago. */
export async function removeDeletedMedia(device: Device, farmId: string): Promise<void> {
  const deleted = await readFarm(device, farmId, ({ sql, copy }) =>
    sql.all<{ mediaId: string }>(
      `SELECT media_id AS mediaId FROM farm_rows INDEXED BY rows_by_media JOIN media USING (media_id)
       WHERE copy = ? AND media_id IS NOT NULL AND deleted_at < ?
         AND farm_id = ? AND state <> 'remote'`,
      [copy, device.now() - MONTH_MS, farmId],
    ),
  );
  for (const { mediaId } of deleted) {
    await device.mediaFiles.remove({ farmId, mediaId });
    await device.store.write((sql) => writeMediaState(sql, { farmId, mediaId }, 'remote'));
  }
}

/**
 * Brings every farm's photos onto the device, beside backups and never in their way, until the
 * function that it gives is called. Mobile data is spent only on the last month's, and the map's.
 */
export function keepMediaAtHand(device: Device, api: Client, network: Network): () => void {
  const now = { stopped: false, working: false, askedAgain: false };
  const wanted = ({ table, updatedAt }: MediaInUse): boolean => {
    if (now.stopped || network.get() === 'offline') return false;
    return (
      network.get() === 'wifi' || table === 'farmImages' || updatedAt > device.now() - MONTH_MS
    );
  };
  // Whatever fails is still listed as it was, for the next time.
  const forEachFarm = async (work: (farmId: string) => Promise<void>): Promise<void> => {
    for (const { farm } of device.workingSet.farms()) await work(farm.id).catch(() => undefined);
  };

  const look = (): void => {
    now.askedAgain = now.working;
    if (now.working || now.stopped || network.get() === 'offline') return;
    now.working = true;
    void forEachFarm((farmId) => downloadMedia(device, api, farmId, wanted)).then(() => {
      now.working = false;
      if (now.askedAgain) look();
    });
  };

  const stops = [network.subscribe(look), device.workingSet.subscribe(look)];
  void forEachFarm((farmId) => removeDeletedMedia(device, farmId)).then(look);
  return () => {
    now.stopped = true;
    for (const stop of stops) stop();
  };
}
