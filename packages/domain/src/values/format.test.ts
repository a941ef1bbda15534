import { expect, test } from 'vitest';
import { createFormat } from './format';

test.each([
  ['en-NZ', 'NZD'],
  ['en-AU', 'NZD'],
  ['en-GB', 'USD'],
  ['en-US', 'GBP'],
  ['en-ZA', 'ZAR'],
  ['de-DE', 'EUR'],
  ['fr-CA', 'CAD'],
])('in %s, %s reads as with its narrow symbol', (locale, currency) => {
  const narrow = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  for (const cents of [123_456, -50]) {
    expect(createFormat(locale).money(cents, currency)).toBe(narrow.format(cents / 100));
  }
});
