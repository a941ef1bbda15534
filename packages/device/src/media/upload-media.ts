import type { MediaKind } from '@stockbook/domain/model/media';
import { ApiError, hasCode } from '@stockbook/protocol/api-error';
import { uploadPiece } from '@stockbook/protocol/media';
import type { SyncTarget } from '../backup/sync-target';
import { Transfer } from '../backup/transfer';
import { readFarm } from '../device';
import { changeFarm } from '../farm-change';
import { writeMediaState } from './media-state';
import { type MediaState, readWaitingMedia } from './waiting-media';

const PIECES = {
  unitsPerByte: 1,
  mostSize: uploadPiece.bodyLimitBytes,
  fullSize: uploadPiece.bodyLimitBytes,
  mostAtOnce: 1,
};

/**
 * Sends what the server lacks, in pieces. It passes over a file that the server turns down, and
 * rejects at a failure that the rest would share. Each file keeps its reason, and is tried again
 * next time from where it stopped.
 */
export async function uploadMedia(
  { device, client, farmId }: SyncTarget,
  signal: AbortSignal | undefined,
  onProgress: (done: number, total: number) => void,
): Promise<void> {
  const waiting = await readFarm(device, farmId, readWaitingMedia);
  const transfer = new Transfer(device.now, PIECES);
  let done = 0;

  function send(mediaId: string, kind: MediaKind, bytes: Uint8Array): Promise<unknown> {
    let offset = 0;
    return transfer.run(async ({ size, timeoutMs }) => {
      if (offset >= bytes.length) return undefined;
      const query = { farmId, mediaId, kind, size: String(bytes.length), offset: String(offset) };
      const body = bytes.slice(offset, offset + size);
      offset = (await client.call(uploadPiece, { query, body, signal, timeoutMs })).received;
      onProgress(done + offset / bytes.length, waiting.length);
      return body.length;
    });
  }

  onProgress(done, waiting.length);
  for (const { mediaId, kind } of waiting) {
    const key = { farmId, mediaId };
    const mark = (state: MediaState, reason?: string): Promise<void> =>
      changeFarm(device, farmId, ({ sql }) => writeMediaState(sql, key, state, reason));
    const bytes = await device.mediaFiles.read(key);
    if (!bytes?.length) {
      await mark('failed', `This ${kind} is no longer on this device.`);
      continue;
    }
    try {
      await send(mediaId, kind, bytes);
      await mark('done');
      done++;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await mark('failed', error.message);
      if (error.code === 'quotaFull') return;
      if (!hasCode(error, 'invalid', 'conflict', 'tooLarge', 'unsupportedType')) throw error;
    }
  }
}
