import { expect, test } from 'vitest';
import { farmFigures } from '../../dev/replay/figures';
import { FARM_YEAR } from '../support/farm-year';
import { testFarm } from '../support/test-farm';

const reportsOf = ({ device, farmId }) => farmFigures(device, farmId, FARM_YEAR);

test('deaths entered after a count explain some of what it found missing', async () => {
  const farm = await testFarm();
  await farm.record('2026-06-01', 'opening', 100);
  await farm.record('2026-06-30', 'count', 93);
  expect((await reportsOf(farm)).reconciliation).toMatchObject([{ missing: 7, closing: 93 }]);
  await farm.record('2026-06-20', 'death', 4);
  expect((await reportsOf(farm)).reconciliation).toMatchObject([{ missing: 3, closing: 93 }]);
});

test('a count of 962.5 L out of 1,000 leaves 37.5 missing', async () => {
  const farm = await testFarm();
  await farm.record('2026-06-01', 'opening', 1000, { stockTypeId: farm.diesel });
  await farm.record('2026-06-30', 'count', 962.5, { stockTypeId: farm.diesel });
  expect((await reportsOf(farm)).reconciliation).toMatchObject([{ missing: 37.5, closing: 962.5 }]);
});

test('a gain shows one to three decimals', async () => {
  const { format } = (await testFarm()).device;
  expect([format.gain(1, 'kg'), format.gain(0.215, 'kg')]).toEqual(['1.0 kg/day', '215 g/day']);
  expect(format.gain(0.215, 'lb')).toBe('0.215 lb/day');
});

test('replay lists the named mobs and the withheld stock', async () => {
  const farm = await testFarm();
  await farm.record('2026-06-01', 'opening', 500);
  await farm.record('2026-06-02', 'purchase', 50, {
    mob: 'Two-tooths',
    averageWeightMilli: 58_000,
  });
  await farm.record('2026-06-20', 'treatment', 1, { product: 'Penicillin', meatDays: 14 });
  const here = { stockType: 'Ewes', location: 'North' };
  expect(await reportsOf(farm)).toMatchObject({
    mobs: [{ ...here, mob: 'Two-tooths', quantity: 50, averageWeight: 58 }],
    withheld: [{ ...here, quantity: 1, clearOn: '2026-07-05' }],
  });
});
