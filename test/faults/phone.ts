import { openFarm } from '@stockbook/device/device';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { seededRandom } from '../../dev/seeded-random';

export const NOW_MS = Date.UTC(2026, 3, 15, 12);

/** Its clock stands still and each `attempt` draws the same ids, so that outcomes can be compared. */
export async function openPhone(sqlite, client, facts) {
  let random = seededRandom(1);
  const device = await openNodeDevice({
    sqlite,
    now: () => NOW_MS,
    randomBytes: (count) => random.bytes(count),
  });
  for (const { farm } of device.workingSet.farms()) await openFarm(device, farm.id);
  return {
    device,
    attempt(operation) {
      random = seededRandom(2);
      return operation({ ...facts, device, client });
    },
  };
}
