import { type MediaKind, MOST_MEDIA_BYTES, tooLargeMessage } from '@stockbook/domain/model/media';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import { StorageError } from '../store/store';
import type { Bytes } from './media-files';
import { writeMediaState } from './media-state';

export interface NewMedia {
  kind: MediaKind;
  bytes: Bytes;
}

/**
 * Stores the bytes, then commits their place in the upload queue together with the row that
 * `writeRow` makes for them. In that order, no row ever names bytes that were not kept.
 */
export async function keepMedia<Result>(
  device: Device,
  farmId: string,
  { kind, bytes }: NewMedia,
  writeRow: (change: FarmChange, mediaId: string) => Promise<Result>,
): Promise<Result> {
  if (bytes.length === 0) refuse('', `That ${kind} is empty.`);
  if (bytes.length > MOST_MEDIA_BYTES[kind]) refuse('', tooLargeMessage(kind));

  const key = { farmId, mediaId: device.newId() };
  await device.mediaFiles.write(key, bytes).catch((error: unknown) => {
    throw new StorageError(error);
  });
  try {
    return await changeFarm(device, farmId, async (change) => {
      await writeMediaState(change.sql, key, 'local');
      return writeRow(change, key.mediaId);
    });
  } catch (error) {
    // The reason for the failed save matters more than a stray file.
    await device.mediaFiles.remove(key).catch(() => undefined);
    throw error;
  }
}
