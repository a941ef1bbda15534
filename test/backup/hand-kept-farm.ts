import { farmSetup } from '@stockbook/device/device';
import { changeFarm } from '@stockbook/device/farm-change';
import { isTrade } from '@stockbook/domain/records/kinds';
import { localDay } from '@stockbook/domain/values/day';
import { v7 as uuidV7 } from 'uuid';
import { generateFarm } from '../../bench/farm/generate';
import { RecordInventor } from '../../bench/farm/records';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { seededRandom } from '../../dev/seeded-random';

/**
 * The benchmark's farm as people would enter it: minutes between records, and a few to each run of
 * the app. Their ids and stamps compress far worse than those of records that are made in bulk.
 */
export async function handKeptFarm(size, parts = {}) {
  const random = seededRandom(1);
  const device = await openNodeDevice(parts);
  const farmId = await generateFarm(device, 0, 1);
  const inventor = new RecordInventor(await farmSetup(device, farmId), random);
  let msecs = Date.UTC(2015, 0, 1);
  let seq, updatedBy;
  const records = Array.from({ length: size }, () => {
    if (!updatedBy || random.chance(0.25)) {
      msecs += random.between(0, 24 * 3_600_000);
      seq = random.between(0, 2 ** 24);
      updatedBy = Buffer.from(random.bytes(6)).toString('hex');
    }
    const id = uuidV7({ msecs, seq: seq++, random: random.bytes(16) });
    msecs += random.between(20_000, 200_000);
    const input = inventor.next(localDay(msecs));
    const reconciledAt = isTrade(input.kind) ? msecs : undefined;
    return {
      after: {
        ...input,
        id,
        dayOrder: msecs,
        reconciledAt,
        updatedAt: msecs + random.between(0, 9),
        updatedBy,
      },
    };
  });
  await changeFarm(device, farmId, (change) => change.write('transactions', records));
  return { device, farmId };
}
