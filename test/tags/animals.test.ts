import { mergeAnimals } from '@stockbook/device/animals/merge-animals';
import { recordForAnimals } from '@stockbook/device/animals/record-animals';
import * as animals from '@stockbook/device/animals/save-animal';
import { farmReport } from '@stockbook/device/reports/farm-report';
import { listAnimals } from '@stockbook/domain/animals/list';
import { countListed, withReadings } from '@stockbook/domain/animals/readings';
import { animalName, idOfEid } from '@stockbook/domain/animals/tags';
import { expect, test } from 'vitest';
import { enterDocket } from '../dockets/support';
import { choosing } from '../support/choosing';
import { taggedFarm, TODAY } from './support';

async function herdFarm() {
  const farm = await taggedFarm();
  const list = async (query) =>
    listAnimals(await farm.herd(), query, farm.setup(), TODAY).map(({ animal }) =>
      animalName(animal),
    );
  return { ...farm, list, on: [farm.device, farm.farmId] };
}

test('VID 12 dies, and later records mean the calf that is given 12', async () => {
  const farm = await herdFarm();
  await farm.tag('2025-10-01', 'opening', '12 001 1 891E3');
  await farm.tag('2025-11-01', 'death', '12');
  const [{ animal: calf }] = await animals.animalsForTags(...farm.on, [{ vid: '12' }]);
  await farm.add('2025-12-01', 'birth', 1, { animals: calf.id });
  expect((await farm.herd()).match({ vid: '12' })).toMatchObject([
    { animal: calf, status: 'onHand' },
  ]);
  expect(await farm.list({})).toEqual(['001', '1', '12', '12', '891E3']);
});

test('the list finds any part of a tag, old ones too, and filters and sorts', async () => {
  const farm = await herdFarm();
  await farm.tag('2025-10-01', 'opening', '112=50 12=40 9 30=45');
  await animals.editAnimal(...farm.on, await farm.idOf('9'), { eid: '982 000124529577' });
  await animals.replaceTag(...farm.on, await farm.idOf('9'), { eid: '982000000000044', vid: '8' });
  await farm.tag('2026-01-10', 'treatment', '30');
  expect(await farm.list({ search: '12' })).toEqual(['12', '8', '112']);
  expect(await farm.list({ search: '8000F580076C2BA9' })).toEqual(['8']);
  expect(await farm.list({ withheld: true })).toEqual(['30']);
  expect(await farm.list({ sort: 'weight', descending: true })).toEqual(['112', '30', '12', '8']);
  await expect(animals.addAnimal(...farm.on, { eid: '982000124529577' })).rejects.toThrow(
    '8 has that EID',
  );
});

test('merging two entries gives one life, and keeps its offspring and the head count', async () => {
  const farm = await herdFarm();
  await farm.tag('2025-10-01', 'opening', 'Old=40', { quantityMilli: 2000 });
  await farm.tag('2025-10-31', 'weighing', 'New=46');
  await animals.addAnimal(...farm.on, { vid: 'Lamb', damId: await farm.idOf('Old') });
  await mergeAnimals(...farm.on, await farm.idOf('Old'), await farm.idOf('New'));
  expect(await farm.life('New')).toMatchObject({
    lifeGainMilli: 200,
    offspring: [{ animal: { vid: 'Lamb' } }],
  });
  expect([await farm.list({ search: 'old' }), farm.head()]).toEqual([['New'], { North: 2 }]);
  await expect(animals.deleteAnimal(...farm.on, await farm.idOf('New'))).rejects.toThrow(
    'on a record',
  );
});

test('a birth date gives an animal its age, whenever it is entered', async () => {
  const farm = await herdFarm();
  await animals.addAnimal(...farm.on, { vid: 'A', bornOn: '2020-09-01' });
  await farm.tag('2025-10-01', 'opening', 'A B C');
  await animals.editAnimal(...farm.on, await farm.idOf('B'), { bornOn: '2025-09-01' });
  expect((await farm.at(farm.north)).ageBands).toEqual([1, 0, 0, 1, 1]);
});

test('bringing back a record brings back the animals that it lists', async () => {
  const farm = await herdFarm();
  const birth = await farm.tag('2025-10-01', 'birth', 'A');
  await farm.remove(birth);
  await animals.deleteAnimal(...farm.on, await farm.idOf('A'));
  await farm.restore(birth);
  expect((await farm.now('A')).status).toBe('onHand');
});

test('a selection from two paddocks makes a record for each', async () => {
  const farm = await herdFarm();
  await farm.tag('2025-10-01', 'opening', 'A B');
  await farm.tag('2025-10-01', 'opening', 'C', { locationId: farm.south });
  const dose = { kind: 'treatment', date: TODAY, product: 'Drench', meatDays: 7 };
  await recordForAnimals(...farm.on, [await farm.idOf('A'), await farm.idOf('C')], dose);
  expect(farm.withheld()).toEqual({ North: 1, South: 1 });
});

test('splitting a docket keeps every tag on the sale', async () => {
  const farm = await herdFarm();
  await farm.add('2025-10-01', 'opening', 9);
  const sale = await farm.tag('2025-11-01', 'sale', 'A B C D E');
  const short = [
    [2, 100],
    [2, 90],
  ];
  await expect(enterDocket(farm, [sale], short, { answer: choosing('home') })).rejects.toThrow(
    'take off the tags',
  );
  await enterDocket(farm, [sale], short, { answer: choosing('toCome') });
  expect((await farm.records()).map(countListed).sort()).toEqual([0, 1, 2, 2]);
  expect(await farm.list({ status: 'sold' })).toHaveLength(5);
});

test('a record lists no more than its head, and no more than 5,000', async () => {
  const farm = await herdFarm();
  await expect(farm.tag(TODAY, 'birth', 'A B', { quantityMilli: 1000 })).rejects.toThrow(
    'needs at least 2 head',
  );
  const many = Array.from({ length: 5001 }, (_, at) => ({ id: idOfEid(String(1e14 + at)) }));
  await expect(farm.add(TODAY, 'birth', 1, withReadings(many))).rejects.toThrow(
    'up to 5,000 animals',
  );
});

test('the report ranks the gains, and draws each mob’s spread', async () => {
  const farm = await herdFarm();
  await farm.tag('2025-10-01', 'opening', 'A=30 B=32 C=40 D=41');
  await farm.tag('2025-10-31', 'weighing', 'A=39 B=35 C=39.1');
  const { sections, charts } = await farmReport(...farm.on, 'animals', {
    from: '2025-01-01',
    to: TODAY,
  });
  const gains = ({ rows }) => rows.map(({ name, gain }) => [name.value, gain?.value]);
  expect(sections[0].tables.map(gains)).toEqual([[['A', 0.3]], [['C', -0.03]]]);
  expect(gains(sections[2].tables[0])).toEqual([
    ['A', 0.3],
    ['B', 0.1],
    ['C', -0.03],
    ['D', undefined],
  ]);
  expect([charts[0].bands[0], charts[0].series[0].values]).toEqual([
    '35–36',
    [1, 0, 0, 0, 2, 0, 1],
  ]);
});
