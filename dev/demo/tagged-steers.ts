import { readHerd } from '@stockbook/device/animals/read-herd';
import { animalsForTags } from '@stockbook/device/animals/save-animal';
import { packReadings, withReadings } from '@stockbook/domain/animals/readings';
import { type Animal, TAG_COLOURS } from '@stockbook/domain/model/animal';
import { seededRandom } from '../seeded-random';
import type { Diary, Extras } from './diary';

const BOUGHT_AT_KG = 305;

/** Each steer has a size and a rate of growth of its own, and a little gut fill on the day. */
function weighed(steers: readonly Animal[], averageKg: number): Extras {
  const fill = seededRandom(Math.round(averageKg));
  const readings = steers.map(({ id, eid = '' }) => {
    const { between } = seededRandom(Number(eid.slice(-6)));
    const [size, thrift] = [between(-22, 22) + between(-22, 22), between(80, 120) / 100];
    const kg = BOUGHT_AT_KG + size + (averageKg - BOUGHT_AT_KG) * thrift + fill.between(-3, 3);
    return { id, weightMilli: Math.round(kg * 2) * 500 };
  });
  return withReadings(readings);
}

/** The tags and weights of a line that has just been bought. EIDs from 999 are kept for tests. */
export async function tagSteers(diary: Diary, head: number, averageKg: number): Promise<Extras> {
  const year = Number(diary.date.slice(2, 4));
  const tags = Array.from({ length: head }, (_, at) => ({
    eid: String(999_000_031_000_000 + year * 10_000 + at * 7),
    vid: String(at + 1),
    vidColour: TAG_COLOURS[year % TAG_COLOURS.length],
    sex: 'castrate' as const,
    breed: 'Angus × Hereford',
  }));
  const found = await animalsForTags(diary.device, diary.farm.farmId, tags);
  return weighed(
    found.flatMap(({ animal }) => animal ?? []),
    averageKg,
  );
}

async function steersOnHand({ device, farm }: Diary): Promise<Animal[]> {
  const { all } = await readHerd(device, farm.farmId);
  return all.flatMap(({ animal, status }) => (status === 'onHand' ? animal : []));
}

export async function weighSteers(diary: Diary, kg: number): Promise<void> {
  const steers = await steersOnHand(diary);
  await diary.record('weighing', steers.length, 'Steers', weighed(steers, diary.about(kg, 0.015)));
}

export async function loseSteer(diary: Diary, cause: string): Promise<void> {
  const lost = (await steersOnHand(diary)).slice(-diary.roughly(1, 0.4));
  await diary.record('death', lost.length, 'Steers', { cause, animals: packReadings(lost) });
}
