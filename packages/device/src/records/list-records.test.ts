import { comparePositions } from '@stockbook/domain/ledger/placement';
import { recordMatcher } from '@stockbook/domain/records/filter';
import { addDays } from '@stockbook/domain/values/day';
import { describe, expect, test } from 'vitest';
import { seededRandom } from '../../../../dev/seeded-random';
import { reconcileRecord } from '../../../../test/support/reconcile-record';
import { testFarm } from '../../../../test/support/test-farm';
import { farmSetup } from '../device';
import { changeFarm } from '../farm-change';
import { addNamed, editNamed } from '../setup/named-rows';
import { listRecords } from './list-records';
import { deleteRecord } from './save-record';
import { listUnreconciled } from './unreconciled';

async function everyPage({ device, farmId }, filter, size = 50) {
  const found = [];
  let after;
  do {
    const page = await listRecords(device, farmId, filter, { after, size });
    found.push(...page.records);
    after = page.next;
  } while (after);
  return found;
}

describe('a small farm', async () => {
  const farm = await testFarm();
  const { device, farmId, record } = farm;
  const flat = await addNamed(device, farmId, 'locations', { name: 'Kōwhai Flat' });
  const agent = await addNamed(device, farmId, 'contacts', { name: 'Hill Stock', role: 'agent' });
  const tag = device.newId();
  const price = { priceMode: 'total', totalCents: 100 };
  const records = {
    bought: await record('2025-03-01', 'purchase', 100, {
      ...price,
      contactId: agent.id,
      reference: 'WB-1042',
    }),
    moved: await record('2025-03-02', 'transfer', 10, {
      toLocationId: flat.id,
      notes: 'By the TŌTARA',
    }),
    died: await record('2025-03-02', 'death', 1, {
      cause: 'Bloat',
      notes: `50% "sure" a_b\\c' OR 1=1 --`,
    }),
    reclassed: await record('2025-04-01', 'reclass', 5, {
      toStockTypeId: farm.lambs,
      customValues: { [tag]: 'Purple' },
    }),
    sold: await record('2025-05-01', 'sale', 5, {
      notes: 'Neighbour’s truck',
      priceMode: 'perHead',
      pricePerHeadE4: 11_005_000,
      averageWeightMilli: 62_500,
      fees: [{ label: 'Cartage', basis: 'amount', valueE4: 2_200_000 }],
    }),
    deleted: await record('2025-05-02', 'death', 1, { cause: 'Bloat' }),
  };
  await reconcileRecord(device, farmId, records.bought.id);
  await deleteRecord(device, farmId, records.deleted.id);
  const namesOf = async (filter) =>
    (await everyPage(farm, filter, 2))
      .map(({ id }) => Object.keys(records).find((name) => records[name].id === id))
      .join(' ');

  test.each([
    [{}, 'sold reclassed died moved bought'],
    [{ kind: 'death' }, 'died'],
    [{ stockTypeId: farm.lambs }, 'reclassed'],
    [{ locationId: flat.id }, 'moved'],
    [{ contactId: agent.id }, 'bought'],
    [{ from: '2025-03-02', to: '2025-04-01' }, 'reclassed died moved'],
    [{ contactId: 'none' }, 'sold reclassed died moved'],
    [{ locationId: 'none' }, 'reclassed'],
    [{ reconciled: true }, 'bought'],
    [{ reconciled: false }, 'sold'],
    [{ search: 'wb-10' }, 'bought'],
    [{ search: 'kowhai' }, 'moved'],
    [{ search: 'totara' }, 'moved'],
    [{ search: 'BLÖAT' }, 'died'],
    [{ search: 'purple' }, 'reclassed'],
    [{ search: ' ewes  hill ' }, 'bought'],
    [{ search: 'sale' }, 'sold'],
    [{ search: "neighbour's" }, 'sold'],
    [{ search: '%' }, 'died'],
    [{ search: '"sure" _b\\c' }, 'died'],
    [{ search: "' OR 1=1 --" }, 'died'],
    [{ search: 'sold ewes' }, 'sold'],
    [{ search: 'died' }, 'died'],
    [{ search: 'shifted' }, 'moved'],
    [{ search: 'bought 100' }, 'bought'],
    [{ search: '$5,502.50' }, 'sold'],
    [{ search: '5.502,50' }, 'sold'],
    [{ search: '5502' }, 'sold'],
    [{ search: '5282.5' }, 'sold'],
    [{ search: '1100.50' }, 'sold'],
    [{ search: '62.5kg' }, 'sold'],
    [{ search: '5502.00' }, ''],
    [{ search: '550' }, ''],
    [{ search: '9'.repeat(30) }, ''],
    [{ deleted: true }, 'deleted'],
    [{ deleted: true, search: 'bloat' }, 'deleted'],
    [{ deleted: true, reconciled: false }, ''],
    [{ search: 'quantityMilli' }, ''],
    [{ search: 'bloat', kind: 'sale' }, ''],
  ])('%j finds "%s"', async (filter, expected) => {
    expect(await namesOf(filter)).toBe(expected);
  });

  test('a search follows a rename', async () => {
    await editNamed(device, farmId, 'contacts', agent.id, { name: 'Coast Livestock' });
    expect(await namesOf({ search: 'coast' })).toBe('bought');
  });

  test('an overlong search is refused', async () => {
    await expect(namesOf({ search: 'a '.repeat(60) })).rejects.toThrow('100 characters');
  });
});

test('a mob is filtered by its whole name in any case, and treatments are searched', async () => {
  const farm = await testFarm();
  const bought = await farm.record('2025-03-01', 'purchase', 20, { mob: 'Tōp ewes' });
  await farm.record('2025-03-01', 'purchase', 20, { mob: 'Tōp ewes 2' });
  const drench = { mob: 'TŌP  EWES', product: 'Matrix', batch: 'B-771', meatDays: 7 };
  const treated = await farm.record('2025-03-02', 'treatment', 20, drench);
  expect(await everyPage(farm, { mob: 'tōp ewes' })).toEqual([treated, bought]);
  for (const search of ['matrix', 'b-771', 'treated top']) {
    expect(await everyPage(farm, { search })).toEqual([treated]);
  }
});

test('pages of a long history hold each match once, in order, even where places in the day tie', async () => {
  const farm = await testFarm();
  const random = seededRandom(7);
  const all = await changeFarm(farm.device, farm.farmId, async (change) => {
    const rows = Array.from({ length: 9000 }, () =>
      change.version('transactions', undefined, {
        kind: random.chance(0.0005) ? 'opening' : 'count',
        date: addDays('2024-01-01', 3 * random.between(0, 300)),
        dayOrder: random.between(0, 5),
        stockTypeId: random.pick([farm.ewes, farm.lambs]),
        quantityMilli: 1000,
        notes: random.chance(0.0005) ? 'a "NĒEDLE*["' : 'hay',
      }),
    );
    await change.accept(
      'transactions',
      rows.map((after) => ({ after })),
    );
    return rows.sort((a, b) => comparePositions(b, a));
  });
  const setup = await farmSetup(farm.device, farm.farmId);
  const ids = (records) => records.map(({ id }) => id);
  for (const filter of [
    {},
    { kind: 'opening' },
    { search: '"needle*[ count' },
    { stockTypeId: farm.lambs, from: '2024-01-05' },
  ]) {
    const expected = all.filter(recordMatcher(filter, setup));
    expect(expected).not.toHaveLength(0);
    expect(ids(await everyPage(farm, filter, 333))).toEqual(ids(expected));
  }

  // Months that were passed over are searched again once they change.
  const filters = [
    { search: 'kowhai' },
    { search: 'north' },
    { locationId: farm.north },
    { kind: 'purchase' },
    { search: '37' },
    { search: '4,070' },
  ];
  for (const filter of filters) expect(await everyPage(farm, filter)).toEqual([]);
  const late = await farm.record('2024-02-29', 'purchase', 37, {
    notes: 'Under the kōwhai',
    priceMode: 'perHead',
    pricePerHeadE4: 1_100_000,
  });
  await farm.device.store.read((sql) => sql.exec('PRAGMA query_only = ON'));
  expect(await everyPage(farm, filters[0])).toEqual([late]);
  await farm.device.store.read((sql) => sql.exec('PRAGMA query_only = OFF'));
  for (const filter of filters) expect(await everyPage(farm, filter)).toEqual([late]);
});

test('one Reconcile list spans thirty farms, newest first', async () => {
  const farms = [await testFarm()];
  const { device } = farms[0];
  while (farms.length < 30) farms.push(await testFarm(device));
  const bought = [];
  for (let day = 0; day < 120; day += 1) {
    const farm = farms[day % 30];
    bought.unshift([
      farm.farmId,
      (await farm.record(addDays('2025-01-01', day), 'purchase', 1)).id,
    ]);
  }

  const found = [];
  let after;
  do {
    const page = await listUnreconciled(
      device,
      farms.map(({ farmId }) => farmId),
      after,
    );
    found.push(...page.dockets.map(({ setup, lines }) => [setup.farm.id, lines[0].id]));
    after = page.next;
  } while (after);
  expect(found).toEqual(bought);
  expect((await listUnreconciled(device, [farms[3].farmId])).dockets).toHaveLength(4);
});
