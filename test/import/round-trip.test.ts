import { readFarm } from '@stockbook/device/device';
import { changeFarm } from '@stockbook/device/farm-change';
import { editFarm } from '@stockbook/device/setup/farms';
import { addNamed, editNamed } from '@stockbook/device/setup/named-rows';
import { readTable } from '@stockbook/device/store/rows';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { recordsSheetOf } from '../../bench/farm/records-sheet';
import { farmFigures } from '../../dev/replay/figures';
import { importFile } from '../../dev/replay/import-file';
import { FARM_YEAR } from '../support/farm-year';
import { testFarm } from '../support/test-farm';
import { importingFarm, sorted } from './support';

const DAY = '2026-01-05';

/** The copy has the same reports, and the export adds nothing to the farm that it came from. */
async function expectRoundTrip({ device, farmId }, weightUnit = 'kg') {
  const file = await recordsSheetOf(device, farmId);
  const copy = await importingFarm({ weightUnit });
  await copy.add(file);
  expect(await copy.figures()).toEqual(sorted(await farmFigures(device, farmId, FARM_YEAR)));
  expect((await importFile(device, farmId, file)).recordCount).toBe(0);
  const records = await readFarm(copy.device, copy.farmId, (farm) =>
    readTable(farm, 'transactions'),
  );
  return { cells: Papa.parse(String(file)).data.flat(), records };
}

test('text comes back as it was, and none of it is a formula in the file', async () => {
  const farm = await testFarm();
  const texts = [
    '=1+1',
    "'=1+1",
    '+64 21',
    '-',
    '@home',
    'N/A',
    '#REF!',
    'Total',
    'a, "b"; c',
    '007',
  ];
  for (const name of texts) {
    const add = async (table, fields = {}) =>
      (await addNamed(farm.device, farm.farmId, table, { name, ...fields })).id;
    await farm.record(DAY, 'birth', 1, {
      stockTypeId: await add('stockTypes', { category: 'livestock' }),
      locationId: await add('locations'),
      reference: name,
      notes: `${name}\n${name}`,
    });
  }
  const { cells, records } = await expectRoundTrip(farm);
  expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  expect(records.map(({ reference, notes }) => [reference, notes]).sort()).toEqual(
    texts.map((text) => [text, `${text}\n${text}`]).sort(),
  );
});

test('a farm in lb keeps its rates, fees, custom values and archived places', async () => {
  const farm = await testFarm();
  const { device, farmId, record, ewes, lambs, diesel, north } = farm;
  await editFarm(device, farmId, { weightUnit: 'lb' });
  const score = async (stockTypeId, type, value) => {
    const key = device.newId();
    await editNamed(device, farmId, 'stockTypes', stockTypeId, {
      customFields: [{ key, label: 'Score', type }],
    });
    return { stockTypeId, customValues: { [key]: value } };
  };
  await record(DAY, 'purchase', 144, {
    ...(await score(ewes, 'number', '3.125')),
    averageWeightMilli: 845_125,
    priceMode: 'perKg',
    pricePerWeightE4: 2_485_025,
    perHundredweight: true,
    fees: [
      { label: 'Commission', basis: 'percent', valueE4: 55_000 },
      { label: 'Checkoff', basis: 'perHead', valueE4: 10_050 },
    ],
  });
  await record(DAY, 'birth', 5, await score(lambs, 'text', 'fair, thin'));
  await record(DAY, 'purchase', 1.125, {
    stockTypeId: diesel,
    priceMode: 'perHead',
    pricePerHeadE4: 10_050,
  });
  await editNamed(device, farmId, 'locations', north, { archived: true });

  const { records } = await expectRoundTrip(farm, 'lb');
  const values = records.flatMap(({ customValues = {} }) => Object.values(customValues));
  expect(values.sort()).toEqual(['3.125', 'fair, thin']);
});

test('two places that two phones gave one name stay two, so a count sets only its own', async () => {
  const { device, farmId, record, south } = await testFarm();
  await changeFarm(device, farmId, (change) => change.edit('locations', south, { name: 'North' }));
  await record(DAY, 'opening', 100);
  await record(DAY, 'count', 20, { locationId: south });
  const file = await recordsSheetOf(device, farmId);
  const copy = await importingFarm();
  await copy.add(file);
  const held = (await copy.figures()).onHand.map(({ location, quantity }) => [location, quantity]);
  expect(Object.fromEntries(held)).toEqual({ North: 100, 'North (2)': 20 });
  expect((await importFile(device, farmId, file)).recordCount).toBe(0);
});

test('other stock cannot be counted in head, which would come back as livestock', async () => {
  const { device, farmId } = await testFarm();
  const dogs = { name: 'Dogs', category: 'other', unit: 'Head' };
  await expect(addNamed(device, farmId, 'stockTypes', dogs)).rejects.toThrow('is livestock');
});
