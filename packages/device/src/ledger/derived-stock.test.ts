import { expect, test } from 'vitest';
import { openNodeDevice } from '../../../../dev/node-device/node-device';
import { testFarm } from '../../../../test/support/test-farm';
import { readFarm, showNewDay } from '../device';
import { changeFarm } from '../farm-change';
import { workWhileIdle } from '../idle-work';
import { readMapPlaces } from '../map/places';
import { rebuildLedger } from './rebuild';
import { buildLedger } from './whole-farm';

test('a record that a wrong clock dated ahead counts only once its day has come', async () => {
  let nowMs = new Date(2026, 2, 1, 12).getTime();
  const { device, farmId, record, north } = await testFarm(
    await openNodeDevice({ now: () => nowMs }),
  );
  const heads = async () => [
    device.workingSet.farms()[0].head,
    device.workingSet.list(farmId, 'balances')[0].quantityMilli / 1000,
    (await readMapPlaces(device, farmId)).get(north).head,
  ];
  const bought = await record('2026-02-01', 'purchase', 20);
  await changeFarm(device, farmId, (change) =>
    change.add('transactions', { ...bought, date: '2026-03-02' }),
  );
  expect(await heads()).toEqual([20, 20, 20]);
  await record('2026-03-01', 'death', 1);
  expect(await heads()).toEqual([19, 19, 19]);

  nowMs += 86_400_000;
  await showNewDay(device);
  expect(await heads()).toEqual([39, 39, 39]);
});

test('old dates read and correct rightly before their checkpoints are filled in, and after', async () => {
  const { device, farmId, record, stockOf, ewes, lambs, north, south } = await testFarm();
  await record('2021-03-01', 'birth', 50, { stockTypeId: lambs });
  await record('2022-04-01', 'reclass', 30, {
    stockTypeId: lambs,
    toStockTypeId: ewes,
    toLocationId: north,
  });
  await record('2022-09-01', 'transfer', 10, { toLocationId: south });
  await record('2026-01-05', 'death', 1);
  const checkpoints = () =>
    readFarm(device, farmId, ({ sql }) =>
      // A checkpoint's holdings are in no set order.
      sql.all(`SELECT month, stock_type_id, emptied, value
        FROM checkpoints LEFT JOIN json_each(stocked) ORDER BY month, stock_type_id, value`),
    );
  const { length } = await checkpoints();

  await changeFarm(device, farmId, (change) => buildLedger(change));
  expect((await checkpoints()).length).toBeLessThan(length / 2);
  await record('2022-08-10', 'death', 2);
  expect(await stockOf(ewes, '2022-10-15')).toMatchObject({
    quantityMilli: 28_000,
    ageMonths: { oldest: 19 },
  });

  await workWhileIdle(device);
  const filled = await checkpoints();
  await changeFarm(device, farmId, (change) => rebuildLedger(change));
  expect(filled).toHaveLength(length);
  expect(filled).toEqual(await checkpoints());
});
