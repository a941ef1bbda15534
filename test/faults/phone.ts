import { openFarm } from '@stockbook/device/device';
import { memoryMediaFiles } from '../../dev/node-device/memory-media-files';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { seededRandom } from '../../dev/seeded-random';

export const NOW_MS = Date.UTC(2026, 3, 15, 12);

/** Its clock stands still and each `attempt` draws the same ids, so that outcomes can be compared. */
export async function openPhone(sqlite, client, facts) {
  const randomBytes = seededRandom(1).bytes;
  const { mediaFiles = memoryMediaFiles() } = facts;
  const device = await openNodeDevice({ sqlite, mediaFiles, now: () => NOW_MS, randomBytes });
  for (const { farm } of device.workingSet.farms()) await openFarm(device, farm.id);
  const idStart = device.newId().slice(0, -3);
  return {
    device,
    attempt(operation) {
      let idEnd = 100;
      device.newId = () => `${idStart}${idEnd++}`;
      return operation({ ...facts, device, client });
    },
  };
}
