import type { FarmImage } from '@stockbook/domain/model/map';
import type { Device } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import { keepMedia } from '../media/keep-media';
import type { Bytes } from '../media/media-files';
import { readTable } from '../store/rows';

async function removeImages(change: FarmChange): Promise<void> {
  for (const { id, deletedAt } of await readTable(change, 'farmImages')) {
    if (!deletedAt) await change.remove('farmImages', id);
  }
}

/** Pins are fractions of the image, so they keep their places on a newer copy of the same map. */
export function setFarmImage(
  device: Device,
  farmId: string,
  { bytes, width, height }: { bytes: Bytes; width: number; height: number },
): Promise<FarmImage> {
  return keepMedia(device, farmId, { kind: 'photo', bytes }, async (change, mediaId) => {
    await removeImages(change);
    return change.add('farmImages', { mediaId, width, height });
  });
}

/** Its pins are kept, and show again on the next image. */
export function removeFarmImage(device: Device, farmId: string): Promise<void> {
  return changeFarm(device, farmId, removeImages);
}
