import fc from 'fast-check';
import { expect, test } from 'vitest';
import { divideBig, multiplyDivide, parseDecimal } from './decimal';
import { FractionSum } from './fraction-sum';

test.each([
  ['5.50', 550],
  ['5,5', 550],
  [' 12 ', 1200],
  ['.5', 50],
  ['7.', 700],
  ['1.005', undefined],
  ['1,250.50', undefined],
  ['-1', undefined],
  ['1e3', undefined],
  ['.', undefined],
  ['', undefined],
])('%j typed as money is %s cents', (text, cents) => {
  expect(parseDecimal(text, 2)).toBe(cents);
});

test('the quick multiplication equals the BigInt one at every size', () => {
  const figure = fc.oneof(fc.integer({ min: -999, max: 999 }), fc.integer({ min: -1e9, max: 1e9 }));
  const property = fc.property(
    figure,
    figure,
    fc.integer({ min: 1000, max: 1e8 }),
    (a, b, divisor) => {
      expect(multiplyDivide(a, b, divisor) + 0).toBe(
        divideBig(BigInt(a) * BigInt(b), BigInt(divisor)),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('fractions that come to exactly a half round up, however large', () => {
  const sum = new FractionSum();
  sum.add(1, 1, 3);
  sum.add(1, 1, 6);
  expect(sum.dividedBy(1)).toBe(1);
  sum.add(1e11, 1e11, 7);
  sum.add(-1e11, 1e11, 7);
  expect(sum.dividedBy(1)).toBe(1);
});

test('a sum of fractions is rounded as its exact value is', () => {
  const whole = fc.oneof(fc.integer({ min: -9, max: 9 }), fc.integer());
  const over = fc.oneof(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 1, max: 100_000 }));
  const property = fc.property(fc.array(fc.tuple(whole, whole, over)), over, (terms, divisor) => {
    const sum = new FractionSum();
    for (const term of terms) sum.add(...term);
    const { numerator, denominator } = sum.toFraction();
    expect(sum.dividedBy(divisor)).toBe(divideBig(numerator, denominator * BigInt(divisor)));
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
});
