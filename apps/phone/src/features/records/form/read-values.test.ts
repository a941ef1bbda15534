import { listRecords } from '@stockbook/device/records/list-records';
import { editNamed } from '@stockbook/device/setup/named-rows';
import { createFormat } from '@stockbook/domain/values/format';
import { expect, test } from 'vitest';
import { buildDemoFarm } from '../../../../../../dev/demo/demo-farm';
import { testFarm } from '../../../../../../test/support/test-farm';
import { readValues } from './read-values';
import { BLANK_VALUES, valuesOf } from './record-values';

const farm = await testFarm();
const { device, farmId } = farm;
const [score, oldTag] = [device.newId(), device.newId()];
await editNamed(device, farmId, 'stockTypes', farm.ewes, {
  customFields: [
    { key: score, label: 'Score', type: 'number' },
    { key: oldTag, label: 'Tag', type: 'text', archived: true },
  ],
});

function read(kind, typed, edited?) {
  const filled = {
    date: '2025-03-01',
    stockTypeId: farm.ewes,
    locationId: farm.north,
    quantity: '20',
  };
  const subject = { kind, edited, setup: device.workingSet.setup(farmId), format: device.format };
  return readValues({ ...BLANK_VALUES, ...filled, ...typed }, subject);
}

test('opening any record and saving it untouched changes nothing, with either decimal mark', async () => {
  const demo = await buildDemoFarm(device);
  const setup = device.workingSet.setup(demo.farmId);
  const { records } = await listRecords(device, demo.farmId, {}, { size: 3000 });
  expect(records.length).toBeGreaterThan(500);
  for (const format of ['en-NZ', 'de-DE'].map(createFormat)) {
    for (const edited of records) {
      const subject = { kind: edited.kind, edited, setup, format };
      const { input, problems } = readValues(valuesOf(edited, setup, format), subject);
      expect({ ...edited, ...input, problems }).toEqual({ ...edited, problems: [] });
    }
  }
});

test.each([
  ['birth', { quantity: ' ' }, 'quantity', 'Enter how many.'],
  ['used', { quantity: '', stockTypeId: farm.diesel }, 'quantity', 'Enter how much.'],
  ['birth', { quantity: '2o' }, 'quantity', 'That cannot be read as a number.'],
  ['birth', { age: '1.5' }, 'age', 'Enter a whole number.'],
  ['birth', { locationId: '' }, 'locationId', 'Choose a location.'],
  ['transfer', {}, 'toLocationId', 'Choose where to.'],
  ['reclass', {}, 'toStockTypeId', 'Choose a stock type.'],
  ['sale', { priceMode: 'total', totalPrice: '10.005' }, 'totalPrice', 'Use at most 2 decimals.'],
  ['sale', { pricePerHead: '-5' }, 'pricePerHead', 'That cannot be read as a number.'],
  [
    'sale',
    { fees: [{ label: 'Levy', basis: 'amount', value: '' }] },
    'fees.0.value',
    'Enter the fee, or remove it.',
  ],
  [
    'death',
    { customValues: { [score]: 'fat' } },
    `customValues.${score}`,
    'That cannot be read as a number.',
  ],
])('a %s with %j is refused beside its field', (kind, typed, field, message) => {
  expect(read(kind, typed).problems).toEqual([{ field, message }]);
});

test('only the price of the chosen mode is kept', () => {
  const prices = { totalPrice: '50,000', pricePerHead: '144,1' };
  expect(read('sale', { ...prices, priceMode: 'total' }).input).toMatchObject({
    totalCents: 5_000_000,
    pricePerHeadE4: undefined,
  });
  expect(read('sale', prices).input).toMatchObject({
    totalCents: undefined,
    pricePerHeadE4: 1_441_000,
  });
  expect(read('sale', { ...prices, priceMode: 'perKg' }).input.priceMode).toBeUndefined();
});

test('an edit keeps the value of an archived custom field', () => {
  const edited = { customValues: { [score]: '3', [oldTag]: 'Red' } };
  const after = (typed) =>
    read('death', { customValues: { [score]: typed } }, edited).input.customValues;
  expect(after('3,5')).toEqual({ [score]: '3.5', [oldTag]: 'Red' });
  expect(after('')).toEqual({ [oldTag]: 'Red' });
});

test.each([
  ['en-NZ', ['140.50', '3.455', '50000.10', '41.5', '0.90', '220', '5.5']],
  ['de-DE', ['140,50', '3,455', '50000,10', '41,5', '0,90', '220', '5,5']],
])('in %s, money reopens with both digits of its cents', (locale, expected) => {
  const record = {
    pricePerHeadE4: 1_405_000,
    pricePerWeightE4: 34_550,
    totalCents: 5_000_010,
    averageWeightMilli: 41_500,
    fees: [
      { basis: 'perHead', valueE4: 9_000 },
      { basis: 'amount', valueE4: 2_200_000 },
      { basis: 'percent', valueE4: 55_000 },
    ],
  };
  const values = valuesOf(record, device.workingSet.setup(farmId), createFormat(locale));
  const { pricePerHead, pricePerWeight, totalPrice, averageWeight } = values;
  const fees = values.fees.map(({ value }) => value);
  expect([pricePerHead, pricePerWeight, totalPrice, averageWeight, ...fees]).toEqual(expected);
});
