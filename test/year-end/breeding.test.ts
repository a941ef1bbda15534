import { readHerd } from '@stockbook/device/animals/read-herd';
import { addAnimal } from '@stockbook/device/animals/save-animal';
import { addMating, addWeaning, seasonsForForm } from '@stockbook/device/breeding/breeding';
import { deleteRecord, editRecord } from '@stockbook/device/records/save-record';
import { withReadings } from '@stockbook/domain/animals/readings';
import { breedingReport } from '@stockbook/domain/reports/breeding';
import { addDays } from '@stockbook/domain/values/day';
import { beforeEach, expect, test } from 'vitest';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { breedingFarm } from './support';

const EVER = { from: '2020-01-01', to: '2027-12-31' };

let farm, record, cows, calves, lambs;
beforeEach(async () => {
  farm = await breedingFarm(await openNodeDevice({ now: () => Date.parse('2028-01-15') }));
  record = farm.record;
  [cows, calves, lambs] = [farm.cows, farm.calves, farm.lambs].map((stockTypeId) => ({
    stockTypeId,
  }));
});

const seasons = (species, range = EVER) => farm.table('breeding', species, range);

test('300 cows mated, 263 pregnant, 257 calves and 255 weaned are 87.7%, 85.7% and 85.0%', async () => {
  await record('2024-12-01', 'mating', 300, cows);
  await record('2025-03-10', 'scanning', 300, { ...cows, pregnantHead: 263 });
  await record('2025-10-01', 'birth', 257, { ...calves, lostHead: 4 });
  await record('2026-04-01', 'weaning', 155, { ...calves, averageWeightMilli: 240_000 });
  await record('2026-04-02', 'weaning', 100, { ...calves, totalWeightMilli: 22_000_000 });
  expect(await seasons('Beef cattle', { from: '2024-07-01', to: '2025-06-30' })).toEqual([
    {
      ...{ name: '2024-12-01', mated: 300, scanned: 300, pregnant: 263, pregnantRate: 87.7 },
      ...{ born: 257, bornRate: 85.7, lost: 4, weaned: 255, weanedRate: 85, weaningWeight: 232.2 },
    },
  ]);
  expect((await farm.stockOf(farm.calves)).quantityMilli).toBe(257_000);
});

test('100 ewes mated, 100 more bought in lamb and 240 lambs are 120%', async () => {
  await record('2025-04-01', 'mating', 100);
  await record('2025-06-20', 'scanning', 100, { pregnantHead: 95, foetuses: 150 });
  await record('2025-07-10', 'purchase', 100, { inYoung: true });
  await record('2025-07-11', 'purchase', 40);
  await record('2025-09-20', 'birth', 240, lambs);
  const scanning = { matedAtScanning: 100, pregnantRate: 95, foetusesRate: 150 };
  expect(await seasons('Sheep')).toMatchObject([
    { joined: 100, bought: 100, mated: 200, bornRate: 120, ...scanning },
  ]);

  await record('2025-08-01', 'sale', 40, { inYoung: true });
  expect(await seasons('Sheep')).toMatchObject([
    { sold: 40, mated: 160, bornRate: 150, ...scanning },
  ]);
});

test('ewes bought in lamb make a season on a farm that mated none', async () => {
  await record('2025-07-10', 'purchase', 100, { inYoung: true });
  await record('2025-08-20', 'birth', 130, lambs);
  expect(await seasons('Sheep')).toMatchObject([{ mated: 100, bornRate: 130 }]);
});

test('calves counted on 10 January 2027 and weaned in March belong to the 2025 mating', async () => {
  for (const year of [2024, 2025, 2026]) await record(`${year}-12-01`, 'mating', 100, cows);
  await record('2027-01-10', 'birth', 90, calves);
  await record('2027-02-20', 'scanning', 100, { ...cows, pregnantHead: 93 });
  await record('2027-03-15', 'weaning', 88, calves);
  expect(await seasons('Beef cattle')).toEqual([
    { name: '2026-12-01', mated: 100, scanned: 100, pregnant: 93, pregnantRate: 93 },
    { name: '2025-12-01', mated: 100, born: 90, bornRate: 90, weaned: 88, weanedRate: 88 },
    { name: '2024-12-01', mated: 100 },
  ]);
  const shown = await seasonsForForm(farm.device, farm.farmId, {
    kind: 'weaning',
    date: '2027-03-15',
  });
  expect(shown.of({ kind: 'weaning', date: '2027-03-15', ...calves }).begunOn).toBe('2025-12-01');
});

test('a birth needs a gestation less 14 days, and a season takes 120 days of matings', async () => {
  for (const days of [0, 120, 121]) await record(addDays('2025-01-01', days), 'mating', 100);
  await record(addDays('2025-05-02', 147 - 15), 'birth', 10, lambs);
  await record(addDays('2025-05-02', 147 - 14), 'birth', 7, lambs);
  expect(await seasons('Sheep')).toMatchObject([
    { name: '2025-05-02', mated: 100, born: 7 },
    { name: '2025-01-01', mated: 200, born: 10 },
  ]);
});

test('a chosen season stands, takes its weaning along, and outlasts a corrected mating date', async () => {
  const first = await record('2025-04-01', 'mating', 100);
  await record('2026-04-01', 'mating', 100);
  await record('2026-09-01', 'birth', 12, { ...lambs, seasonOf: '2025-04-01' });
  await record('2026-09-02', 'weaning', 12, lambs);
  await editRecord(farm.device, farm.farmId, first.id, { date: '2025-04-09' });
  expect((await seasons('Sheep'))[1]).toMatchObject({ name: '2025-04-09', born: 12, weaned: 12 });
});

test('the births of a year with no mating are named, and not added to the year before', async () => {
  await record('2025-04-01', 'mating', 100);
  await record('2025-09-20', 'birth', 130, lambs);
  await record('2026-09-20', 'birth', 140, lambs);
  expect(await seasons('Sheep')).toMatchObject([{ bornRate: 130 }]);
  expect((await farm.report('breeding', EVER)).warnings).toEqual([
    '1 birth belongs to no season. Record the mating that it came from.',
  ]);
});

test('stock mated all year round has the same seasons in any range', async () => {
  for (let day = 0; day < 2500; day += 50) await record(addDays('2020-01-01', day), 'mating', 5);
  const begun = async (range) =>
    (await farm.figures(breedingReport, range)).seasons
      .map((each) => each.begunOn)
      .filter((day) => day >= '2026-01-01');
  expect(await begun(EVER)).toHaveLength(2);
  for (const from of ['2025-10-01', '2025-11-15', '2026-01-01'])
    expect(await begun({ ...EVER, from })).toEqual(await begun(EVER));
});

test('each financial year has its deaths by cause, and its death rate', async () => {
  await record('2024-07-01', 'opening', 400);
  await record('2024-09-20', 'birth', 100, lambs);
  await record('2024-10-01', 'death', 6, { cause: 'Cast' });
  await record('2025-06-30', 'death', 4, lambs);
  await record('2025-07-01', 'death', 49, { cause: 'cast ' });
  expect(await farm.table('breeding', 'Death rate', EVER)).toEqual([
    { name: 'Sheep', year: '2024–25', carried: 500, died: 10, rate: 2 },
    { name: 'Sheep', year: '2025–26', carried: 490, died: 49, rate: 10 },
  ]);
  expect(await farm.table('breeding', 'Sheep: deaths by cause', EVER)).toEqual([
    { name: 'Cast', '2024–25': 6, '2025–26': 49, died: 55, share: 93.2 },
    { name: 'No cause given', '2024–25': 4, died: 4, share: 6.8 },
    { name: 'All causes', '2024–25': 10, '2025–26': 49, died: 59, share: 100 },
  ]);
});

test('a calf born dead is counted as lost, and never enters stock', async () => {
  await record('2024-12-01', 'mating', 10, cows);
  await record('2025-09-20', 'birth', 0, { ...calves, lostHead: 1 });
  expect(await seasons('Beef cattle')).toMatchObject([{ born: 0, lost: 1 }]);
  expect(await farm.stockOf(farm.calves)).toBeUndefined();
});

test.each([
  [{}, 'Enter how many were pregnant.'],
  [{ pregnantHead: 101 }, 'More cannot be pregnant than were scanned.'],
  [{ pregnantHead: 90, foetuses: 89 }, 'There is at least one foetus for each pregnant female.'],
])('a scanning of 100 with %j is refused', async (fields, message) => {
  await expect(record('2025-06-20', 'scanning', 100, fields)).rejects.toThrow(message);
});

test('a mating’s alarm is for the first births, and follows the mating', async () => {
  const { device, farmId } = farm;
  const mating = { kind: 'mating', date: '2027-12-01', quantityMilli: 80_000, ...cows };
  const { id } = await addMating(device, farmId, mating, { alarm: true });
  const alarms = () => device.workingSet.list(farmId, 'alarms').filter((each) => !each.deletedAt);
  expect(alarms()).toMatchObject([{ title: 'Cows: first calves due', dueOn: '2028-09-09' }]);
  await editRecord(device, farmId, id, { date: '2027-12-04' });
  expect(alarms()).toMatchObject([{ dueOn: '2028-09-12' }]);
  await deleteRecord(device, farmId, id);
  expect(alarms()).toEqual([]);
});

test('a weaning moves and reclasses in the same save, once, and whole or not at all', async () => {
  const { device, farmId, north, south, hoggets } = farm;
  await record('2025-09-20', 'birth', 130, lambs);
  const weaning = {
    kind: 'weaning',
    date: '2025-12-10',
    locationId: north,
    ...lambs,
    averageWeightMilli: 30_000,
  };
  const options = { to: { stockTypeId: hoggets, locationId: south }, id: device.newId() };
  const wean = (head) =>
    addWeaning(device, farmId, { ...weaning, quantityMilli: head * 1000 }, options);

  await expect(wean(131)).rejects.toThrow('Only 130 on hand');
  expect((await farm.stockOf(farm.lambs)).averageWeight).toBeUndefined();
  await wean(60);
  await wean(60);
  expect((await farm.stockOf(hoggets)).locations).toMatchObject([
    { locationId: south, quantityMilli: 60_000, averageWeight: { weight: 30 } },
  ]);
});

test('a weaning of tagged animals moves those same ones', async () => {
  const { device, farmId, north, south } = farm;
  const { id } = await addAnimal(device, farmId, { vid: '7' });
  await record('2025-09-01', 'birth', 20, calves);
  await record('2025-09-20', 'birth', 1, { ...calves, ...withReadings([{ id }]) });
  const weaning = {
    kind: 'weaning',
    date: '2026-04-01',
    locationId: north,
    ...calves,
    ...withReadings([{ id, weightMilli: 230_000 }]),
  };
  await addWeaning(device, farmId, weaning, { to: { ...calves, locationId: south } });
  expect((await readHerd(device, farmId)).get(id)).toMatchObject({
    locationId: south,
    weightMilli: 230_000,
  });
});
