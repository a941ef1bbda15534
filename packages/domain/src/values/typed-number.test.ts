import { expect, test } from 'vitest';
import { createFormat } from './format';
import { asTyped, readTyped } from './typed-number';

test.each([
  ['en-NZ', '5.50', 5_500],
  ['en-NZ', '5,50', 5_500],
  ['en-NZ', '0,125', 125],
  ['en-NZ', '1.005', 1_005],
  ['en-NZ', '6,786', 6_786_000],
  ['en-NZ', ' 50,000 ', 50_000_000],
  ['en-NZ', '1,250.5', 1_250_500],
  ['en-NZ', '1250,125', 1_250_125],
  ['en-NZ', '1,25,000', undefined],
  ['en-NZ', '1.250,5', undefined],
  ['en-NZ', '-4', undefined],
  ['en-NZ', '1e3', undefined],
  ['de-DE', '1,005', 1_005],
  ['de-DE', '5.5', 5_500],
  ['de-DE', '6.786', 6_786_000],
  ['fr-FR', '1\u202f250,5', 1_250_500],
])('in %s, "%s" is %s thousandths', (locale, typed, expected) => {
  expect(readTyped(typed, 3, createFormat(locale))).toBe(expected);
});

test.each(['en-NZ', 'de-DE'])('a figure put back into a field reads the same in %s', (locale) => {
  const format = createFormat(locale);
  expect(readTyped(asTyped('1.005', format), 3, format)).toBe(1_005);
});
