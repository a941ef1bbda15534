import { expect, test } from 'vitest';
import { resolve } from '../sync/conflict';
import { carcassWeights } from './carcass-weights';
import { treatmentsToRecords } from './treatments-to-records';

const stamp = { id: 'row', updatedAt: 7, updatedBy: 'a', seen: { b: 5 } };
const health = { date: '2026-03-01', dayOrder: 9, product: 'Oral', withholdDays: 14 };
const treatmentOn = (parentType, parent?) =>
  treatmentsToRecords.reshape(
    { ...stamp, kind: 'health', parentType, parentId: 'parent', health },
    parent,
  );

test.each([
  ['stockType', undefined, { stockTypeId: 'parent', everywhere: true }],
  [
    'location',
    undefined,
    { stockTypeId: '00000000-0000-0000-0000-000000000000', locationId: 'parent' },
  ],
  ['transaction', { kind: 'purchase' }, { stockTypeId: 'lambs', locationId: 'north' }],
  [
    'transaction',
    { kind: 'transfer', toLocationId: 'south' },
    { stockTypeId: 'lambs', locationId: 'south' },
  ],
  ['transaction', { kind: 'reclass', toStockTypeId: 'hoggets' }, { stockTypeId: 'hoggets' }],
])('a treatment on a %s (%o) holds its own stock', (parentType, parent, covered) => {
  expect(
    treatmentOn(parentType, parent && { stockTypeId: 'lambs', locationId: 'north', ...parent }),
  ).toEqual({
    ...{ ...stamp, kind: 'treatment', date: '2026-03-01', dayOrder: 9, quantityMilli: 0 },
    ...{ product: 'Oral', meatDays: 14, startedFromId: parent && 'parent', ...covered },
  });
});

test('a treatment reshaped without its record gives way to one reshaped with it', () => {
  const without = treatmentOn('transaction');
  const whole = { ...treatmentOn('transaction', { stockTypeId: 'lambs' }), reshapedWith: stamp };
  expect(resolve(without, whole)).toEqual({ current: whole });
  expect(resolve(whole, without)).toEqual({ current: whole });
});

test.each([
  [{ weightBasis: 'carcass', totalWeightMilli: 5 }, { carcassWeightMilli: 5 }],
  [{ weightBasis: 'carcass', averageWeightMilli: 5 }, { averageCarcassWeightMilli: 5 }],
  [
    { kind: 'sale', weightBasis: 'carcass', totalWeightMilli: 5 },
    { kind: 'sale', weightBasis: 'carcass', carcassWeightMilli: 5 },
  ],
  [{ weightBasis: 'live', totalWeightMilli: 5 }, { totalWeightMilli: 5 }],
])('%o becomes %o', (before, after) => {
  expect(carcassWeights.reshape({ ...stamp, ...before })).toEqual({ ...stamp, ...after });
});
