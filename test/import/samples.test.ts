import { ledgerSource } from '@stockbook/device/ledger/source';
import { expect, test } from 'vitest';
import { farmersSheet, opening } from './farmers-sheets';
import { farmWith, stockOf } from './records-read';

const IN_LB = { weightUnit: 'lb', currency: 'USD' };

const animalsOf = async ({ device, farmId }) =>
  (await ledgerSource(device, farmId).animals()).toSorted((a, b) => a.vid.localeCompare(b.vid));

test('a tally gives its stock with no question', async () => {
  expect(await stockOf(farmersSheet('tally-columns'))).toEqual({ Cows: 69, Calves: 68 });
});

test('In and Out are a purchase, a death and a sale, and Balance is only checked', async () => {
  const farm = await farmWith();
  expect(await farm.read(farmersSheet('in-and-out'))).toEqual([
    '2025-08-14 · Bought 80 Cows',
    '2025-09-20 · 1 Cow died',
    '2025-10-20 · Sold 10 Cows',
  ]);
});

test('dittos, blank dates and minuses are read, and said to have been', async () => {
  const farm = await farmWith();
  const { remarks } = await farm.add(farmersSheet('ditto-and-minus'));
  expect(await farm.stock()).toEqual({ Cows: 69, Bulls: 2 });
  expect(remarks).toContain('Dates were carried down into 2 rows.');
});

test('a running Total is not money', async () => {
  const farm = await farmWith([farmersSheet('running-total')]);
  expect(await farm.stock()).toEqual({ Cows: 90 });
  expect((await farm.records()).filter(({ priceMode }) => priceMode)).toEqual([]);
});

test('hay and diesel are other stock, whose units are asked even with --yes', async () => {
  const farm = await farmWith();
  const sheet = farmersSheet('hay-with-no-unit');
  await expect(farm.add(sheet, {}, { yes: true })).rejects.toThrow(
    'What is “Hay” counted in?\nWhat is “Diesel” counted in?',
  );
  expect(await farm.read(sheet, { 'unit:hay': 'bales', 'unit:diesel': 'L' })).toEqual([
    '2025-10-20 · Bought 400 bales of Hay',
    '2025-10-21 · Bought 1,000 L of Diesel',
    '2025-10-22 · Bought 50 Ewes',
  ]);
  expect(farm.device.workingSet.farms()[0].head).toBe(50);
});

test.each(['lb', 'kg'])(
  'a price can be said to be per 100 lb, on a farm in %s',
  async (weightUnit) => {
    const farm = await farmWith([], { weightUnit });
    const sheet = farmersSheet('price-per-100-lb');
    await expect(farm.add(sheet)).rejects.toThrow(/“weight”[^]*“price”/);
    await farm.add(sheet, {
      'column:weight': 'averageWeight',
      'column:price': 'pricePerWeight:100 lb',
      'all:kind': 'purchase',
    });
    expect((await farm.figures()).trading).toMatchObject([
      { stockType: 'heifer', total: 8128.58 },
      { stockType: 'steer', total: 14_028.8 },
    ]);
  },
);

test('a scale’s Mob column makes a weighing of each, where the farm has them', async () => {
  const farm = await farmWith([opening('Steers,2,River', 'Heifers,2,Hill')]);
  expect(await farm.read(farmersSheet('scale-two-mobs'))).toEqual([
    '2025-12-22 · Weighed 2 Steers · 650.0 kg average · River',
    '2025-12-22 · Weighed 2 Heifers · 350.0 kg average · Hill',
  ]);
});

test('a scale’s field codes name its columns in any language', async () => {
  const farm = await farmWith([opening('Steers,3')]);
  const { id } = await farm.add(farmersSheet('scale-with-field-codes'), {
    'all:stockType': 'Steers',
  });
  expect(await farm.records(id)).toMatchObject([
    { kind: 'weighing', date: '2025-09-14', quantityMilli: 3000, totalWeightMilli: 1_515_500 },
  ]);
});

test.each([
  ['sale', {}, 'Sold 2 Steers'],
  ['transfer', { 'all:toLocation': 'Hill' }, 'Moved 2 Steers · On farm to Hill'],
  ['treatment', { 'all:product': 'Pour-on', 'all:meatDays': '28' }, 'Treated 2 Steers · Pour-on'],
])('a reader’s tags are two animals, for a %s', async (kind, answers, words) => {
  const farm = await farmWith([opening('Steers,3')]);
  const sheet = farmersSheet('reader-no-weights');
  await expect(farm.add(sheet)).rejects.toThrow('What happened to these animals?');
  expect(
    await farm.read(sheet, { 'all:kind': kind, 'all:stockType': 'Steers', ...answers }),
  ).toEqual([`2025-07-22 · ${words}`]);
});

test('a row for each death keeps its cause', async () => {
  const farm = await farmWith([opening('Lambs,10')]);
  const told = { 'all:kind': 'death', 'all:stockType': 'Lambs' };
  expect(await farm.read(farmersSheet('a-row-per-death'), told)).toEqual([
    '2025-12-01 · 1 Lamb died · pneumonia',
    '2025-12-04 · 1 Lamb died · unknown',
    '2025-12-15 · 1 Lamb died · pneumonia',
  ]);
  expect((await animalsOf(farm)).map(({ vid }) => vid)).toEqual(['2018', '416', 'ab 101']);
});

test('a column for each weighing asks only the year', async () => {
  const farm = await farmWith([opening('Calves,2')], IN_LB);
  const sheet = farmersSheet('a-column-per-weighing');
  await expect(farm.add(sheet)).rejects.toThrow(/^In which year was “wt. 4\/14”\?$/);
  const { recordCount, leftOut } = await farm.add(sheet, { year: '2025' });
  expect([recordCount, leftOut]).toEqual([2, [{ row: 4, message: 'There is no weight.' }]]);
  expect((await farm.figures()).weightGain).toMatchObject([{ gainPerDay: 2.5 }]);
});

test('a herd list is opening stock of those still there', async () => {
  const farm = await farmWith([], IN_LB);
  expect(await farm.read(farmersSheet('herd-list'))).toEqual([
    '2021-06-16 · Started with 1 Cow',
    '2023-03-21 · Started with 1 BULL',
    '2024-04-18 · Started with 1 Heifer',
  ]);
  const [bull, cow, heifer] = await animalsOf(farm);
  expect([bull, cow, heifer]).toMatchObject([
    { vid: 'B1', breed: 'Hereford' },
    { vid: 'P43', formerVids: ['Y64'] },
    { vid: 'P90', damId: cow.id },
  ]);
  expect(cow).not.toHaveProperty('damName');
});

test('a treatment log is two treatments, once told the stock', async () => {
  const farm = await farmWith([opening('Ewes,10')]);
  const sheet = farmersSheet('treatment-log');
  await expect(farm.add(sheet)).rejects.toThrow(/^Which stock type was treated\?$/);
  const { id } = await farm.add(sheet, { 'all:stockType': 'Ewes' });
  expect(await farm.records(id)).toMatchObject([
    {
      date: '2025-04-19',
      product: 'Triple oral',
      reason: 'Drench',
      dose: '10mL',
      meatDays: 14,
      givenBy: 'AB',
    },
    { date: '2025-08-18', product: '6-in-1', batch: '7001-2', meatDays: 0, quantityMilli: 0 },
  ]);
});
