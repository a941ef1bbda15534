import { ApiError, hasCode } from '@stockbook/protocol/api-error';
import type { Client } from '@stockbook/protocol/client';
import { getMediaUsage, quotaFull, upload } from '@stockbook/protocol/media';
import { type Device, readFarm } from '../device';
import { changeFarm } from '../farm-change';
import { compareMedia, writeMediaState } from './media-state';
import { type MediaState, readWaitingMedia } from './waiting-media';

/** Saves sending a whole photo, over and over, only to hear that there is no room for it. */
async function requireRoom(api: Client, byteCount: number): Promise<void> {
  const { usedBytes, quotaBytes } = await api.call(getMediaUsage, {});
  if (usedBytes + byteCount > quotaBytes) throw quotaFull(quotaBytes);
}

/**
 * Sends what the server lacks. It passes over a file that the server turns down, and stops at a
 * failure that the rest would share. Each file keeps its reason, and is tried again next time.
 */
export async function uploadMedia(
  device: Device,
  api: Client,
  farmId: string,
  giveWay: () => boolean = () => false,
): Promise<void> {
  await compareMedia(device, api, farmId);
  for (const { mediaId, kind, problem } of await readFarm(device, farmId, readWaitingMedia)) {
    if (giveWay()) return;
    const key = { farmId, mediaId };
    const mark = (state: MediaState, reason?: string): Promise<void> =>
      changeFarm(device, farmId, ({ sql }) => writeMediaState(sql, key, state, reason));
    const body = await device.mediaFiles.read(key);
    if (!body) {
      await mark('failed', `This ${kind} is no longer on this phone.`);
      continue;
    }
    try {
      if (problem) await requireRoom(api, body.length);
      await api.call(upload, { query: { ...key, kind }, body });
      await mark('done');
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await mark('failed', error.message);
      if (!hasCode(error, 'invalid', 'conflict', 'tooLarge', 'unsupportedType')) return;
    }
  }
}
