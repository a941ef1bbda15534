import { expect, test } from 'vitest';
import { isUnlikelyWeight } from './unlikely-weight';

test.each([
  ['a usual gain', 380, 410, 1, false],
  ['a slipped nought', 380, 4100, undefined, true],
  ['too quick a gain', 380, 610, 7.7, true],
  ['under half of last year’s', 380, 141, -0.6, true],
  ['the correction of a slip', 4100, 410, undefined, false],
])('a steer’s weight: %s', (_, bookKg, kg, gainKg, unlikely) => {
  const reading = {
    now: { weightMilli: bookKg * 1000 },
    weightMilli: kg * 1000,
    gainMilli: gainKg && gainKg * 1000,
  };
  const steers = { category: 'livestock', species: 'beef' };
  expect(isUnlikelyWeight(reading, steers, { weightUnit: 'kg' })).toBe(unlikely);
});
