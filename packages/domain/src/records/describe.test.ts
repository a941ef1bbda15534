import { expect, test } from 'vitest';
import { createSetup } from '../model/setup';
import { createFormat } from '../values/format';
import { describeCountDifference, describeRecord, singleUnit } from './describe';

const format = createFormat('en-NZ');
const named = (name, more = {}) => ({ id: name, name, ...more });
const other = (name, unit) => named(name, { category: 'other', unit });
const setup = createSetup({
  farm: { currency: 'NZD', weightUnit: 'kg' },
  stockTypes: [
    ...['Lambs', 'Hoggets', 'Calves', 'Angus'].map((name) =>
      named(name, { category: 'livestock' }),
    ),
    ...[other('Hay', 'bales'), other('Hay bales', 'bales'), other('Diesel', 'L')],
  ],
  locations: [named('North'), named('South')],
  contacts: [named('Valley Meats')],
});
const docket = {
  contactId: 'Valley Meats',
  reference: 'KS-7',
  priceMode: 'total',
  totalCents: 300_000,
  fees: [{ label: 'Levy', basis: 'perHead', valueE4: 7500 }],
};

test.each([
  ['sale', docket, 'Sold 20 Lambs', 'North · Valley Meats · KS-7', '$2,985.00'],
  ['death', { cause: 'Weather', locationId: undefined }, '20 Lambs died', 'Weather'],
  ['death', { quantityMilli: 1000 }, '1 Lamb died', 'North'],
  ['birth', { quantityMilli: 1000, stockTypeId: 'Calves' }, '1 Calf born', 'North'],
  ['birth', { quantityMilli: 1000, stockTypeId: 'Angus' }, '1 Angus born', 'North'],
  ['transfer', {}, 'Moved 20 Lambs', 'North to On farm'],
  [
    'reclass',
    { toStockTypeId: 'Hoggets', toLocationId: 'North' },
    'Reclassed 20 Lambs',
    'Now Hoggets · North',
  ],
  ['weighing', { totalWeightMilli: 790_000 }, 'Weighed 20 Lambs', '39.5 kg average · North'],
  ['used', {}, 'Home kill of 20 Lambs', 'North'],
  [
    'used',
    { stockTypeId: 'Diesel', quantityMilli: 1_250_500 },
    'Used 1,250.5 L of Diesel',
    'North',
  ],
  ['produced', { stockTypeId: 'Hay' }, 'Produced 20 bales of Hay', 'North'],
  ['used', { stockTypeId: 'Hay', quantityMilli: 1000 }, 'Used 1 bale of Hay', 'North'],
  ['count', { stockTypeId: 'Hay bales' }, 'Counted 20 Hay bales', 'North'],
])('a %s of %j reads "%s"', (kind, fields, title, detail, amount = undefined) => {
  const record = {
    kind,
    stockTypeId: 'Lambs',
    locationId: 'North',
    quantityMilli: 20_000,
    ...fields,
  };
  expect(describeRecord(record, setup, format)).toEqual({ title, detail, amount });
});

test('a count says what is missing or found, in the stock’s own unit', () => {
  expect(describeCountDifference(2000, setup.stockType('Lambs'), format)).toBe('2 found');
  expect(describeCountDifference(-37_500, setup.stockType('Diesel'), format)).toBe(
    '37.5 L missing',
  );
});

test('a price is for one of the unit', () => {
  const units = ['bales', 'boxes', 'L', 'lbs', 'gross'].map((unit) => singleUnit(other('', unit)));
  expect(units).toEqual(['bale', 'box', 'L', 'lb', 'gross']);
});
