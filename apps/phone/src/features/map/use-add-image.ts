import { setFarmImage } from '@stockbook/device/map/farm-image';
import { choosePhotos } from '@/platform/pick-media';
import { useFarm } from '@/services/farm';

/** Picks a picture, from the library unless another picker is given, and makes it the farm image. */
export function useAddImage(
  onAdded: () => void,
): (pick?: () => ReturnType<typeof choosePhotos>) => Promise<void> {
  const { farmId, device } = useFarm();
  return async (pick = choosePhotos) => {
    const [picked] = await pick();
    if (!picked) return;
    await setFarmImage(device, farmId, await picked.load('fine'));
    onAdded();
  };
}
