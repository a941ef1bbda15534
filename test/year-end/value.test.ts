import { addNamed } from '@stockbook/device/setup/named-rows';
import { tradingAccount } from '@stockbook/domain/reports/trading-account';
import { averageCost } from '@stockbook/domain/value/average-cost';
import { beforeEach, expect, test } from 'vitest';
import { breedingFarm, total } from './support';

let farm, record, value, cows;
beforeEach(async () => {
  farm = await breedingFarm();
  ({ record, value } = farm);
  cows = { stockTypeId: farm.cows };
});

const account = async (range?) => (await farm.figures(tradingAccount, range)).species[0];

test('average cost is 192.50, closing 103,950 and gross profit 254,335', async () => {
  await record('2024-07-01', 'opening', 500, cows);
  await value('2024-07-01', farm.cows, 120);
  await record('2024-08-01', 'purchase', 100, { ...cows, ...total(90_000) });
  await record('2024-10-01', 'birth', 200, cows);
  await record('2025-02-01', 'sale', 250, { ...cows, ...total(300_000) });
  await record('2025-03-01', 'used', 2, cows);
  await record('2025-04-01', 'death', 8, cows);
  expect(averageCost(await account(), undefined).lacking).toBe('Enter a cost for each one born.');
  expect(averageCost(await account(), 200_000)).toEqual({ valueE4: 1_925_000 });

  await value('2025-06-30', farm.cows, 192.5);
  expect(await farm.table('trading-account', 'Beef cattle')).toEqual([
    { name: 'Sales', head: 250_000, amount: 30_000_000 },
    { name: 'Rations', head: 2000, amount: 38_500 },
    { name: 'Deaths', head: 8000 },
    { name: 'Closing stock', head: 540_000, amount: 10_395_000 },
    { name: 'Less opening stock', head: 500_000, amount: -6_000_000 },
    { name: 'Less purchases', head: 100_000, amount: -9_000_000 },
    { name: 'Less births', head: 200_000 },
    { name: 'Gross profit', amount: 25_433_500 },
  ]);
});

test('100 cows at 1,090 that become 110 at 1,138 gain 4,800 from values and 11,380 from numbers', async () => {
  await record('2024-01-01', 'opening', 100, cows);
  await value('2024-06-30', farm.cows, 1090);
  await record('2024-10-01', 'birth', 10, cows);
  await value('2025-06-30', farm.cows, 1138);
  await value('2025-07-01', farm.cows, 2000);
  expect((await account()).cents).toMatchObject({ fromValues: 480_000, fromNumbers: 1_138_000 });
});

test('a range opens at the day before’s value, and an opening record at its own date’s', async () => {
  await record('2024-06-01', 'opening', 10);
  await value('2024-05-01', farm.ewes, 100);
  await value('2024-07-01', farm.ewes, 110);
  await record('2024-09-01', 'opening', 5, { locationId: farm.south });
  await value('2024-09-01', farm.ewes, 119);
  await value('2024-09-01', farm.ewes, 120);
  await value('2024-09-02', farm.ewes, 130);
  expect((await account()).cents).toMatchObject({
    opening: 160_000,
    closing: 195_000,
    fromNumbers: 0,
  });
});

test('tax and fees are not in the gross profit, and fees are listed by name', async () => {
  const fee = (label, dollars) => ({ label, basis: 'amount', valueE4: dollars * 10_000 });
  const taxed = { taxRateE4: 150_000 };
  await record('2024-08-01', 'purchase', 10, {
    ...total(1000),
    ...taxed,
    fees: [fee('Freight', 40)],
  });
  await record('2024-12-01', 'sale', 10, {
    ...total(1500),
    ...taxed,
    fees: [fee('freight', 50), fee('Commission', 75)],
  });
  expect((await farm.report('trading-account')).headlines).toMatchObject([
    { label: 'Gross profit', value: 50_000 },
    { label: 'After fees', value: 33_500 },
    { label: 'Closing value', value: 0 },
  ]);
  expect(await farm.table('trading-account', 'Sheep: fees')).toEqual([
    { name: 'Commission', amount: 7500 },
    { name: 'Freight', amount: 9000 },
    { name: 'All fees', amount: 16_500 },
  ]);
});

test('stock with no value is named, and is never worth 0', async () => {
  await record('2024-01-01', 'opening', 100);
  await record('2024-09-01', 'birth', 30, { stockTypeId: farm.lambs });
  await record('2024-09-01', 'opening', 962.5, { stockTypeId: farm.diesel });
  await value('2024-01-01', farm.ewes, 150);
  await value('2024-09-01', farm.diesel, 1.9876);

  expect(await farm.table('value', 'By type')).toMatchObject([
    { name: 'Ewes', value: 1_500_000 },
    { name: 'Lambs', value: 'No value' },
    { name: 'Diesel', value: 191_307 },
    { name: 'All that has a value', value: 1_691_307 },
  ]);
  expect((await farm.report('value')).warnings).toEqual([expect.stringContaining('Lambs')]);
  const { headlines, warnings } = await farm.report('trading-account');
  expect(headlines.map((each) => each.value)).toEqual(['Needs values', 'Needs values']);
  expect(warnings).toEqual([expect.stringContaining('No closing value: Lambs.')]);
});

test('other people’s stock is in no value, and the farm’s own is valued wherever it grazes', async () => {
  const add = async (table, fields) => (await addNamed(farm.device, farm.farmId, table, fields)).id;
  const ownerId = await add('contacts', { name: 'Neighbour', role: 'buyer' });
  const grazers = await farm.addType('Grazers', { species: 'sheep', ownerId });
  await record('2024-08-01', 'arrived', 150, { stockTypeId: grazers });
  await record('2024-09-01', 'death', 1, { stockTypeId: grazers });
  await record('2024-01-01', 'opening', 10, {
    locationId: await add('locations', { name: 'Run-off', offFarm: true }),
  });
  await value('2024-01-01', farm.ewes, 150);

  await expect(value('2024-08-01', grazers, 100)).rejects.toThrow('Grazers');
  expect(await farm.report('value')).toMatchObject({
    headlines: [{ value: 150_000 }],
    warnings: [],
  });
  expect((await account()).types).toMatchObject([{ stockTypeId: farm.ewes }]);
  expect((await farm.report('breeding')).sections).toEqual([]);
});
