import { goAhead } from '@stockbook/domain/corrections/question';
import { areaAsTyped, toSquareMetres } from '@stockbook/domain/map/area';
import { countedAlike } from '@stockbook/domain/setup/unit-spelling';
import { expect, test } from 'vitest';
import { reconcileRecord } from '../../../../test/support/reconcile-record';
import { testFarm } from '../../../../test/support/test-farm';
import { readFarm } from '../device';
import { addPin } from '../map/pins';
import { deleteRecord, undoDeleteRecord } from '../records/save-record';
import { requireRow } from '../store/rows';
import { deleteCustomField, saveCustomField } from './custom-fields';
import { mergeNamed, planMerge } from './merge';
import { addNamed, editNamed } from './named-rows';

async function aFarm() {
  const farm = await testFarm();
  const { device, farmId } = farm;
  const read = (table, id) => readFarm(device, farmId, (copy) => requireRow(copy, table, id));
  const pair = async (table, from, into) => ({
    table,
    from: await read(table, from),
    into: await read(table, into),
  });
  return {
    ...farm,
    read,
    pair,
    run: (command, ...rest) => command(device, farmId, ...rest),
    record: (date, kind, head, fields) =>
      farm.record(date, kind, head, fields, { answer: goAhead }),
    current: ({ id }) => read('transactions', id),
    held: () => device.workingSet.list(farmId, 'balances').map((held) => held.quantityMilli / 1000),
  };
}

test.each([
  ['L', 'litres', true],
  ['bles', 'bales', true],
  ['Bale', 'bales', true],
  ['tonnes', 't', true],
  ['25kg bgs', '25 kg bags', true],
  ['bales', 't', false],
  ['bales', 'bags', false],
  ['L', 'mL', false],
  ['t', 'tons', false],
  ['25 kg bags', '20 kg bags', false],
  ['m3', 'm2', false],
])('%s to %s is only a spelling: %s', (from, to, alike) => {
  expect(countedAlike({ category: 'other', unit: from }, { category: 'other', unit: to })).toBe(
    alike,
  );
});

test('a unit with records can be respelled, and not changed', async () => {
  const { run, record, diesel } = await aFarm();
  await record('2025-03-01', 'purchase', 1000, { stockTypeId: diesel });
  await expect(run(editNamed, 'stockTypes', diesel, { unit: 'gal' })).rejects.toThrow(
    'Diesel has records in L',
  );
  expect(await run(editNamed, 'stockTypes', diesel, { unit: 'litres' })).toMatchObject({
    id: diesel,
    unit: 'litres',
  });
});

test('a type with no records changes its unit, and keeps its pin', async () => {
  const { run, read, diesel } = await aFarm();
  const pin = await run(addPin, diesel, 'provider', [175, -40]);
  const { id, name } = await run(editNamed, 'stockTypes', diesel, { unit: 'gal' });
  expect([name, (await read('mapPins', pin.id)).linkId]).toEqual(['Diesel', id]);
});

test('a name that an archived paddock holds is refused with that paddock', async () => {
  const { run, south } = await aFarm();
  await run(editNamed, 'locations', south, { archived: true });
  await expect(run(addNamed, 'locations', { name: 'south' })).rejects.toMatchObject({
    archived: { id: south },
  });
});

test('a deleted custom field can be put back in its place', async () => {
  const { run, read, device, ewes } = await aFarm();
  const fields = ['Breed', 'Tag'].map((label) => ({ key: device.newId(), label, type: 'text' }));
  for (const field of fields) await run(saveCustomField, ewes, field);
  await run(saveCustomField, ewes, fields[0], await run(deleteCustomField, ewes, fields[0].key));
  expect((await read('stockTypes', ewes)).customFields).toMatchObject(fields);
});

test('an area to 3 decimals comes back as it was typed', () => {
  for (const unit of ['acres', 'ha']) {
    for (const area of [40, 3.6, 0.25, 12.345, 99.999, 25_000]) {
      expect(areaAsTyped(toSquareMetres(area, unit), unit)).toBe(area);
    }
  }
});

test.each([
  [false, 146],
  [true, 68],
])(
  'merging paddocks whose counts were of both together (%s) leaves %i',
  async (countedTogether, head) => {
    const { run, record, current, pair, held, device, farmId, north, south } = await aFarm();
    await record('2025-03-01', 'opening', 100);
    const bought = await record('2025-03-02', 'purchase', 50, {
      locationId: south,
      priceMode: 'total',
      totalCents: 500_000,
    });
    const { reconciledAt } = await run(reconcileRecord, bought.id);
    const moved = await record('2025-04-01', 'transfer', 10, { toLocationId: south });
    const weighed = await record('2025-04-02', 'transfer', 10, {
      toLocationId: south,
      averageWeightMilli: 60_000,
    });
    await record('2025-05-01', 'count', 78);
    await record('2025-05-01', 'count', 68, { locationId: south });
    const death = await record('2025-06-01', 'death', 1, { locationId: south });
    await run(deleteRecord, death.id);

    const merge = await pair('locations', south, north);
    expect(await readFarm(device, farmId, (farm) => planMerge(farm, merge))).toEqual({
      records: 4,
      reconciled: 1,
      between: 2,
      counts: 2,
    });
    await run(mergeNamed, merge, { countedTogether });
    expect(held()).toEqual([head]);
    expect(await current(bought)).toMatchObject({
      locationId: north,
      reconciledAt,
      totalCents: 500_000,
    });
    expect((await current(moved)).deletedAt).toBeDefined();
    expect(await current(weighed)).toMatchObject({ kind: 'weighing', averageWeightMilli: 60_000 });
    await run(undoDeleteRecord, death.id);
    expect(held()).toEqual([head - 1]);
  },
);

test('merging types joins their custom fields, and a reclass between them keeps its move', async () => {
  const { run, record, current, pair, read, held, device, ewes, lambs, diesel, south } =
    await aFarm();
  const [kept, same, own] = ['Breed', 'breed', 'Tag'].map((label) => ({
    key: device.newId(),
    label,
    type: 'text',
  }));
  await run(saveCustomField, ewes, kept);
  for (const field of [same, own]) await run(saveCustomField, lambs, field);
  const born = await record('2025-03-01', 'birth', 30, {
    stockTypeId: lambs,
    customValues: { [same.key]: 'Romney', [own.key]: 'Red' },
  });
  const grown = await record('2025-04-01', 'reclass', 10, {
    stockTypeId: lambs,
    toStockTypeId: ewes,
    toLocationId: south,
  });

  await expect(run(mergeNamed, await pair('stockTypes', lambs, diesel))).rejects.toThrow(
    'cannot be merged',
  );
  await run(mergeNamed, await pair('stockTypes', lambs, ewes));
  expect((await read('stockTypes', ewes)).customFields).toMatchObject([kept, own]);
  expect((await current(born)).customValues).toEqual({ [kept.key]: 'Romney', [own.key]: 'Red' });
  expect(await current(grown)).toMatchObject({ kind: 'transfer', stockTypeId: ewes });
  expect(held().sort()).toEqual([10, 20]);
});

test('merged contacts keep the details of both', async () => {
  const { run, pair, read } = await aFarm();
  const one = await run(addNamed, 'contacts', {
    name: 'Hill',
    role: 'other',
    phone: '06 555 0100',
    notes: 'Mondays',
  });
  const other = await run(addNamed, 'contacts', {
    name: 'Hill Stock',
    role: 'agent',
    notes: 'Pays late',
  });
  await run(mergeNamed, await pair('contacts', one.id, other.id));
  expect(await read('contacts', other.id)).toMatchObject({
    name: 'Hill Stock',
    role: 'agent',
    phone: '06 555 0100',
    notes: 'Pays late\nMondays',
  });
});
