import { attachMedia, type Parent } from '@stockbook/device/attachments/save-attachment';
import type { Device } from '@stockbook/device/device';
import { setting } from '@stockbook/device/store/settings';
import { interruptedPhotos } from '@/platform/pick-media';

type Target = Parent & { farmId: string };

const storedTarget = setting<Target>('photoTarget');

/** Android may end the app while the camera is open, so what the photo is for is noted first. */
export function notePhotoTarget(device: Device, target: Target | undefined): void {
  // A failure here must not keep the camera from opening.
  device.store.write((sql) => storedTarget.write(sql, target)).catch(() => undefined);
}

export async function attachInterruptedPhotos(device: Device): Promise<void> {
  const target = await device.store.read((sql) => storedTarget.read(sql));
  if (!target) return;
  notePhotoTarget(device, undefined);
  for (const photo of await interruptedPhotos()) {
    await attachMedia(device, target.farmId, target, await photo.load());
  }
}
