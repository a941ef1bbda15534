import { expect, test } from 'vitest';
import { testFarm } from '../../../../test/support/test-farm';
import { changeFarm } from '../farm-change';

test('stock leaves oldest first, and a transfer carries its age and weight', async () => {
  const { record, stockOf, ewes, south } = await testFarm();
  await record('2025-01-10', 'purchase', 10, { ageMonths: 3, averageWeightMilli: 30_000 });
  await record('2025-01-11', 'purchase', 10, { ageMonths: 30, averageWeightMilli: 60_000 });
  await record('2025-01-12', 'death', 4);
  await record('2025-01-13', 'transfer', 8, { toLocationId: south });
  expect((await stockOf(ewes, '2025-01-13')).locations).toMatchObject([
    { ageBands: [8, 0, 0, 0, 0], averageWeight: { weight: 30 } },
    { ageBands: [2, 0, 0, 6, 0], averageWeight: { weight: 52.5 } },
  ]);
});

test('age is completed calendar months, clamped to the month’s end', async () => {
  const { record, stockOf, ewes } = await testFarm();
  await record('2024-08-31', 'birth', 1);
  await record('2024-09-01', 'purchase', 2);
  expect((await stockOf(ewes, '2025-02-27')).ageBands).toEqual([1, 0, 0, 0, 2]);
  expect((await stockOf(ewes, '2025-02-28')).ageBands).toEqual([0, 1, 0, 0, 2]);
  expect((await stockOf(ewes, '2025-08-30')).ageMonths.oldest).toBe(11);
  expect((await stockOf(ewes, '2025-08-31')).ageBands).toEqual([0, 0, 1, 0, 2]);
});

test('found stock joins the oldest cohort, or has no known age when there is none', async () => {
  const { record, stockOf, ewes, south } = await testFarm();
  await record('2025-01-10', 'birth', 5);
  await record('2025-01-10', 'opening', 5, { ageMonths: 30 });
  await record('2025-01-11', 'count', 12);
  await record('2025-01-11', 'count', 3, { locationId: south });
  expect((await stockOf(ewes, '2025-01-11')).ageBands).toEqual([5, 0, 0, 7, 3]);
});

test('weighings of one day count as one, until stock comes or goes', async () => {
  const { record, stockOf, ewes } = await testFarm();
  await record('2025-01-10', 'opening', 100);
  await record('2025-01-10', 'weighing', 10, { averageWeightMilli: 40_000 });
  await record('2025-01-10', 'weighing', 30, { averageWeightMilli: 60_000 });
  expect((await stockOf(ewes)).averageWeight.weight).toBe(55);
  await record('2025-01-10', 'sale', 1, { averageCarcassWeightMilli: 20_000 });
  await record('2025-01-10', 'weighing', 10, { averageWeightMilli: 50_000 });
  expect((await stockOf(ewes)).averageWeight.weight).toBe(50);
});

test('later arrivals fill a shortfall first', async () => {
  const { record, stockOf, device, farmId, ewes } = await testFarm();
  await record('2025-01-10', 'opening', 20);
  const sale = await record('2025-01-11', 'sale', 15);
  await changeFarm(device, farmId, (change) => change.add('transactions', sale));
  expect((await stockOf(ewes)).quantityMilli).toBe(-10_000);
  await expect(record('2025-01-12', 'death', 1)).rejects.toThrow('Only 0 on hand');
  await record('2025-01-12', 'birth', 4);
  await record('2025-01-13', 'birth', 10);
  expect(await stockOf(ewes, '2025-01-13')).toMatchObject({
    quantityMilli: 4000,
    ageBands: [4, 0, 0, 0, 0],
  });
});
