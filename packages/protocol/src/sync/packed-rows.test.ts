import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packedRowsSchema, packRows, unpackRows } from './packed-rows';

const throughJson = (value) => JSON.parse(JSON.stringify(value));

test('any rows come back as they were, with their fields in order', () => {
  const moment = fc.integer({ min: 0, max: 1e6 }).map((at) => Number.MAX_SAFE_INTEGER - at * 9e9);
  const row = fc.record(
    {
      updatedAt: moment,
      from: fc.constantFrom('North', 'South', ''),
      to: fc.oneof(fc.constant('North'), fc.string({ unit: 'binary' })),
      mixed: fc.oneof(fc.nat(3), fc.string(), moment),
      constructor: fc.jsonValue({ maxDepth: 2 }),
    },
    { requiredKeys: [] },
  );
  const shuffled = row.chain((each) => fc.shuffledSubarray(Object.entries(each)));
  fc.assert(
    fc.property(fc.array(shuffled.map(Object.fromEntries)), (rows) => {
      const packed = packedRowsSchema.assert(throughJson(packRows(rows)));
      expect(JSON.stringify(unpackRows(packed))).toBe(JSON.stringify(rows));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['a shape that is not there', { rows: [1] }],
  ['a column that is not there', { shapes: [[0.5]] }],
  ['too few values', { rows: [0, 0] }],
  ['a text that is not there', { columns: [{ field: 'id', kind: 'texts', values: [0] }] }],
  ['a step that is no number', { columns: [{ field: 'id', kind: 'steps', values: ['1'] }] }],
])('rows with %s are refused', (_, fault) => {
  expect(() => unpackRows({ ...packRows([{ id: 'a' }]), ...fault })).toThrow('not packed properly');
});
