import { addAnimal } from '@stockbook/device/animals/save-animal';
import * as yard from '@stockbook/device/animals/yard-run';
import { reviewRun } from '@stockbook/domain/animals/yard-run';
import { expect, test } from 'vitest';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { inShort } from '../corrections/support';
import { asked, taggedFarm, TODAY } from './support';

async function inTheYard(kind) {
  const farm = await taggedFarm();
  const at = [farm.device, farm.farmId];
  await farm.tag('2025-12-21', 'opening', 'A=40 B=50 C=60', { quantityMilli: 5000 });
  await farm.tag('2025-12-21', 'opening', 'D=44', { locationId: farm.south });
  await yard.startRun(...at, { kind, stockTypeId: farm.ewes, locationId: farm.north });
  return {
    ...farm,
    read: (tag, kg?) => yard.takeReading(...at, { tag, weightMilli: kg && kg * 1000 }),
    run: () => yard.readRun(...at),
    finish: (ending?) => yard.finishRun(...at, ending),
    madeToday: async () =>
      inShort(await farm.records()).flatMap((each) => each.split(`${TODAY} `)[1] ?? []),
  };
}

test('readings queue in order, a repeat replaces, and all are there when the app starts again', async () => {
  const farm = await inTheYard('weighing');
  const taken = await Promise.all(
    [['A', 43], ['982000124529577', 30], ['77'], ['3D6.00076C2BA9', 31], ['A'], ['77', 35]].map(
      (each) => farm.read(...each),
    ),
  );
  expect(taken[0].reading).toMatchObject({
    isNew: false,
    gainMilli: 100,
    now: { weightMilli: 40_000 },
  });
  expect(taken.map(({ repeat }) => repeat)).toEqual([false, false, false, true, true, true]);

  const sqlite = await farm.device.store.read(async (sql) => sql);
  const { readings } = await yard.readRun(await openNodeDevice({ sqlite }), farm.farmId);
  expect(readings.map(({ isNew, weightMilli }) => [isNew, weightMilli])).toEqual([
    [true, 31_000],
    [false, 43_000],
    [true, 35_000],
  ]);
  expect(await farm.finish()).toMatchObject({ quantityMilli: 3000, totalWeightMilli: 109_000 });
  expect([await farm.run(), await farm.where('77')]).toEqual([undefined, 'North']);
});

test('it lists the unseen and those from elsewhere, mends that, and drafts by weight', async () => {
  const farm = await inTheYard('weighing');
  for (const each of [
    ['A', 43],
    ['B', 55],
    ['D', 47],
  ])
    await farm.read(...each);
  expect(reviewRun(await farm.run(), await farm.herd())).toMatchObject({
    unseen: [{ animal: { vid: 'C' } }],
    elsewhere: [{ locationId: farm.south, animals: [{ animal: { vid: 'D' } }] }],
  });
  await farm.finish({
    mend: true,
    drafts: [{ fromMilli: 50_000, toLocationId: farm.south, toMob: 'Tops' }],
  });
  expect(await farm.madeToday()).toEqual(['transfer 1', 'weighing 3', 'transfer 1']);
  expect(await farm.now('B')).toMatchObject({ mob: 'Tops', locationId: farm.south });
  expect((await farm.at(farm.south)).averageWeight.weight).toBe(55);
});

test('a sale that is stopped keeps the run, and a drafted animal is not sold', async () => {
  const farm = await inTheYard('sale');
  await farm.tag('2026-01-10', 'treatment', 'A');
  for (const each of [
    ['A', 43],
    ['B', 55],
    ['New', 58],
  ])
    await farm.read(...each);
  expect((await asked(farm.finish())).text).toContain('A is under withholding');
  expect((await farm.herd()).all).toHaveLength(4);
  await farm.finish({ drafts: [{ belowMilli: 45_000 }] });
  expect(await farm.madeToday()).toEqual(['sale 2', 'weighing 1']);
});

test('a shared VID is asked about, and a bad tag or weight is refused', async () => {
  const farm = await inTheYard('count');
  for (const vidColour of ['red', 'blue'])
    await addAnimal(farm.device, farm.farmId, { vid: '12', vidColour });
  expect((await farm.read('12')).among).toHaveLength(2);
  expect((await farm.read('red 12')).reading.now.animal.vidColour).toBe('red');
  await expect(farm.read('9.82E+14')).rejects.toThrow('spoilt by a spreadsheet');
  await expect(farm.read('A', 20_000)).rejects.toThrow('up to 10,000');
  expect((await farm.run()).readings).toHaveLength(1);
});
