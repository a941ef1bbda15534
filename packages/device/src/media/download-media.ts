import type { MediaKey } from '@stockbook/domain/model/media';
import { hasCode } from '@stockbook/protocol/api-error';
import type { Client } from '@stockbook/protocol/client';
import { getMedia } from '@stockbook/protocol/media';
import { type Device, readFarm } from '../device';
import { liveCopy } from '../store/farm-copy';
import { StorageError } from '../store/store';
import { writeMediaState } from './media-state';
import { type MediaInUse, readMediaIn } from './waiting-media';

/** Fetches bytes that are not on this device yet, and keeps them. */
export async function fetchMedia(device: Device, api: Client, key: MediaKey): Promise<void> {
  if (!(await device.mediaFiles.uri(key))) {
    // Only a reply that is not compressed gives its length, which shows that it came whole.
    const headers = { 'accept-encoding': 'identity' };
    const bytes = new Uint8Array(await api.call(getMedia, { params: key, headers }));
    // The farm may have been removed meanwhile, and then nothing would ever clear this file.
    await device.store.read((sql) => liveCopy(sql, key.farmId));
    await device.mediaFiles.write(key, bytes).catch((error: unknown) => {
      throw new StorageError(error);
    });
  }
  await device.store.write((sql) => writeMediaState(sql, key, 'done'));
}

/** Fetches, newest first, all that the last backup found on the server alone. */
export async function downloadMedia(
  device: Device,
  api: Client,
  farmId: string,
  wanted: (media: MediaInUse) => boolean = () => true,
): Promise<void> {
  const remote = await readFarm(device, farmId, (farm) => readMediaIn(farm, ['remote']));
  for (const media of remote) {
    if (!wanted(media)) continue;
    await fetchMedia(device, api, { farmId, mediaId: media.mediaId }).catch((error: unknown) => {
      if (!hasCode(error, 'notFound')) throw error;
    });
  }
}
