import { defaultPlace } from '@stockbook/domain/records/defaults';
import { expect, test } from 'vitest';
import { testFarm } from '../../../../test/support/test-farm';
import { changeFarm } from '../farm-change';
import { balancesForForm } from './balances-before';
import { keepUnfinished, readUnfinished } from './unfinished';
import { lotKey, moveWholePaddock } from './move-all';
import { recentRecords } from './recent-records';

async function heldOn({ device, farmId }, date, edited?) {
  const setup = device.workingSet.setup(farmId);
  return (await balancesForForm(device, farmId, date, edited))
    .map(
      (held) =>
        `${held.quantityMilli / 1000} ${setup.stockTypeName(held.stockTypeId)} ${setup.locationName(held.locationId)}`,
    )
    .sort();
}

test('a form sees the stock as at its date, without the record that it edits', async () => {
  const farm = await testFarm();
  await farm.record('2025-03-01', 'purchase', 20);
  const move = await farm.record('2025-05-01', 'transfer', 20, { toLocationId: farm.south });
  expect(await heldOn(farm, '2025-04-15')).toEqual(['20 Ewes North']);
  expect(await heldOn(farm, '2025-05-01')).toEqual(['20 Ewes South']);
  expect(await heldOn(farm, '2025-05-01', move)).toEqual(['20 Ewes North']);
  expect(await heldOn(farm, '2025-08-01', move)).toEqual(['20 Ewes North']);
});

test('a whole paddock moves together or not at all, and leaves the diesel', async () => {
  const farm = await testFarm();
  await farm.record('2025-03-01', 'opening', 20);
  await farm.record('2025-03-01', 'birth', 30, { stockTypeId: farm.lambs });
  await farm.record('2025-03-01', 'opening', 9.5, { stockTypeId: farm.diesel });
  await farm.record('2025-04-01', 'death', 1, { stockTypeId: farm.lambs });
  const move = (date, more = {}) =>
    moveWholePaddock(farm.device, farm.farmId, {
      date,
      locationId: farm.north,
      toLocationId: farm.south,
      ...more,
    });

  await expect(move('2025-03-15')).rejects.toThrow(
    'Only 29 on hand at North for the transfer of 30 Lambs',
  );
  await expect(move('2025-04-02', { toLocationId: farm.north })).rejects.toThrow('two different');
  expect(await heldOn(farm, '2025-04-02')).toEqual([
    '20 Ewes North',
    '29 Lambs North',
    '9.5 Diesel North',
  ]);
  await move('2025-04-02');
  expect(await heldOn(farm, '2025-04-02')).toEqual([
    '20 Ewes South',
    '29 Lambs South',
    '9.5 Diesel North',
  ]);
  await expect(move('2025-04-02')).rejects.toThrow('no livestock to move');
});

test('a whole paddock moves with its mobs’ names, and one mob can stay behind', async () => {
  const { device, farmId, record, stockOf, ewes, north, south } = await testFarm();
  const tail = await record('2025-03-01', 'purchase', 30, { mob: 'Tail' });
  await record('2025-03-02', 'purchase', 20, { mob: 'Tops' });
  await record('2025-03-03', 'purchase', 5);
  const move = { date: '2025-04-01', locationId: north, toLocationId: south };
  await moveWholePaddock(device, farmId, { ...move, staying: [lotKey(tail)] });
  expect((await stockOf(ewes)).locations).toMatchObject([
    { quantityMilli: 30_000, mobs: [{ mob: 'Tail', quantityMilli: 30_000 }] },
    { mobs: [{ mob: 'Tops', quantityMilli: 20_000 }], unnamed: { quantityMilli: 5000 } },
  ]);
});

test('a new record starts where the last one entered left its stock, if that suits its kind', async () => {
  const { device, farmId, record, ...ids } = await testFarm();
  const placeFor = async (kind, given = {}) =>
    defaultPlace(kind, given, {
      setup: device.workingSet.setup(farmId),
      recent: await recentRecords(device, farmId),
      balances: device.workingSet.list(farmId, 'balances'),
    });
  const at = (stockType, location) => ({ stockTypeId: ids[stockType], locationId: ids[location] });

  expect(await placeFor('sale')).toEqual({});
  await record('2025-03-01', 'opening', 20);
  await record('2025-06-01', 'opening', 50, { stockTypeId: ids.steers });
  await record('2025-04-01', 'transfer', 5, { toLocationId: ids.south });
  expect(await placeFor('death')).toEqual(at('ewes', 'south'));
  expect(await placeFor('sale', { stockTypeId: ids.steers })).toEqual(at('steers', 'north'));
  expect(await placeFor('produced')).toEqual(at('diesel', 'nowhere'));
  await record('2025-07-01', 'sale', 50, { stockTypeId: ids.steers });
  expect(await placeFor('sale')).toEqual(at('ewes', 'south'));
  expect(await placeFor('purchase')).toEqual(at('steers', 'north'));

  await record('2025-07-02', 'purchase', 900, { stockTypeId: ids.diesel });
  expect(await placeFor('sale')).toEqual(at('ewes', 'south'));
  expect(await placeFor('transfer')).toEqual(at('ewes', 'south'));
  expect(await placeFor('purchase')).toEqual(at('diesel', 'north'));
  await record('2025-07-03', 'death', 1);
  expect(await placeFor('used')).toEqual(at('diesel', 'north'));

  expect(await placeFor('birth')).toEqual(at('lambs', 'north'));
  expect(await placeFor('birth', { stockTypeId: ids.ewes })).toEqual(at('lambs', 'north'));
  expect(await placeFor('birth', { stockTypeId: ids.steers })).toEqual(at('no calves', 'north'));
  await changeFarm(device, farmId, (change) =>
    change.edit('locations', ids.north, { archived: true }),
  );
  expect(await placeFor('death')).toEqual(at('ewes', 'south'));
});

test('an unfinished form lasts until its record is saved, and saving it twice makes one record', async () => {
  const farm = await testFarm();
  const { device, farmId } = farm;
  const unfinished = { recordId: device.newId(), values: { quantity: '12' } };
  await keepUnfinished(device, farmId, 'birth', unfinished);
  expect(await readUnfinished(device, farmId, 'birth')).toEqual(unfinished);
  expect(await readUnfinished(device, farmId, 'sale')).toBeUndefined();

  const save = () => farm.record('2025-03-01', 'birth', 12, {}, { id: unfinished.recordId });
  await Promise.all([save(), save()]);
  expect(await readUnfinished(device, farmId, 'birth')).toBeUndefined();
  expect(await heldOn(farm, '2025-03-01')).toEqual(['12 Ewes North']);
});
