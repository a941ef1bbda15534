import { goAhead } from '@stockbook/domain/corrections/question';
import { expect, test } from 'vitest';
import { testFarm } from '../../../../test/support/test-farm';
import { saveDraft } from './draft';
import { listRecords } from './list-records';

/** 300 two-year-olds and 100 five-year-olds at North. */
async function mixedAges(mob?) {
  const farm = await testFarm();
  const { device, farmId, ewes, north } = farm;
  await farm.record('2025-03-01', 'purchase', 300, { ageMonths: 24, mob });
  const old = await farm.record('2025-03-01', 'purchase', 100, { ageMonths: 60, mob });
  const place = { date: '2025-03-02', stockTypeId: ewes, locationId: north };
  return {
    ...farm,
    old,
    way: (head, toLocationId, toMob?, kg?) => ({
      quantityMilli: head * 1000,
      toLocationId,
      toMob,
      averageWeightMilli: kg && kg * 1000,
      evenMix: true,
    }),
    draft: (ways, id?) => saveDraft(device, farmId, { ...place, ways }, { id, answer: goAhead }),
    records: async () => (await listRecords(device, farmId)).records,
    mobs: async () =>
      (await farm.stockOf(ewes, place.date)).locations.flatMap((here) =>
        (here.mobs ?? [here]).map(({ mob, quantityMilli, averageWeight, ageMonths }) =>
          [
            mob,
            quantityMilli / 1000,
            averageWeight?.weight,
            ageMonths.youngest,
            ageMonths.oldest,
          ].join(),
        ),
      ),
  };
}

test('each way gets its place, name and weight, and a second tap saves nothing more', async () => {
  const { device, north, south, way, draft, mobs, records } = await mixedAges();
  const id = device.newId();
  const ways = [way(300, north, undefined, 55), way(100, south, 'Tops', 70)];
  await draft(ways, id);
  await draft(ways, id);
  expect(await mobs()).toEqual([',300,55,24,60', 'Tops,100,70,24,60']);
  expect(await records()).toHaveLength(4);
});

test.each([undefined, 'Tops'])('ways that stay do not draw on each other, from %s', async (mob) => {
  const { north, way, draft, mobs } = await mixedAges(mob);
  await draft([
    way(101, north, 'Tops', 70),
    way(199, north, 'Middles', 60),
    way(100, north, 'Tail', 50),
  ]);
  expect(await mobs()).toEqual(['Middles,199,60,24,60', 'Tail,100,50,24,60', 'Tops,101,70,24,60']);
});

test('a group that stays under a name is left out of an even mix that goes', async () => {
  const { north, south, old, way, draft, mobs } = await mixedAges();
  await draft([way(300, south, 'Young'), { ...way(100, north, 'Culls'), groupId: old.id }]);
  expect(await mobs()).toEqual(['Culls,100,,60,60', 'Young,300,,24,24']);
});

test('a draft that is refused saves no way, and names the one at fault', async () => {
  const { north, south, way, draft, record, records } = await mixedAges();
  await expect(draft([way(300, south), way(101, north, 'Tail')])).rejects.toThrow(
    /^Only 400 on hand/,
  );
  await expect(draft([way(100, south), way(100, north, undefined, 50)])).rejects.toMatchObject({
    problems: [{ field: 'toMob', line: 1 }],
  });
  await expect(draft([way(100, north, 'Tail', 20_000), way(100, south)])).rejects.toMatchObject({
    problems: [{ field: 'averageWeightMilli', line: 0 }],
  });
  await record('2025-04-01', 'sale', 350);
  await expect(draft([way(40, south, 'Tops'), way(40, south, 'Tail')])).rejects.toThrow(
    /1 Apr 2025/,
  );
  expect(await records()).toHaveLength(3);
});
