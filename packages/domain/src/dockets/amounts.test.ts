import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paperSetup } from '../../../../test/support/paper-farm';
import { footOf } from '../pricing/foot';
import { priceFigures, tradeAmounts } from '../pricing/price';
import { sumOf } from '../values/decimal';
import { createFormat } from '../values/format';
import { shareOut } from '../values/share';
import { docketAmounts } from './amounts';

const e4 = (value) => Math.round(value * 10_000);
const fee = (label, basis, value, more) => ({ label, basis, valueE4: e4(value), ...more });
const head = (count, price) => ({ quantityMilli: count * 1000, pricePerHeadE4: e4(price) });
const lot = (totalCents) => ({ quantityMilli: 1000, totalCents });
const byKg = (count, kg, price) => ({
  quantityMilli: count * 1000,
  totalWeightMilli: kg * 1000,
  pricePerWeightE4: e4(price),
});
const sale = (lines, terms) => lines.map((line) => ({ kind: 'sale', ...line, ...terms }));

const lambs = (terms) =>
  sale([head(250, 118.5), head(200, 104)], {
    taxRateE4: e4(15),
    docketFees: [
      fee('Commission', 'percent', 5.5),
      fee('Freight', 'amount', 960),
      fee('Levy', 'perHead', 0.75),
    ],
    ...terms,
  });
const cattle = sale([byKg(12, 5130, 3.852), head(8, 1150)], {
  taxRateE4: e4(10),
  docketFees: [
    fee('Commission', 'percent', 5),
    fee('Yard dues', 'amount', 250),
    fee('Levy', 'perHead', 5, { untaxed: true }),
  ],
});
const killed = {
  quantityMilli: 412_000,
  averageWeightMilli: 42_000,
  carcassWeightMilli: 7_498_400,
  weightBasis: 'carcass',
  pricePerWeightE4: e4(8.2),
};

test.each([
  ['two lines of lambs at 15%', lambs(), [50_425, 4070.88, 6953.11, 53_307.23]],
  ['cattle with an untaxed levy', cattle, [28_960.76, 1798.04, 2726.28, 29_889]],
  [
    'tax that rounds on each line',
    sale([2506, 2561, 2563].map(lot), { taxRateE4: e4(15) }),
    [76.3, 0, 11.44, 87.74],
  ],
  ['lines that each round', sale(Array(3).fill(byKg(1, 100.5, 3.33))), [1004.01, 0, 0, 1004.01]],
  ['a kill sheet', sale([killed]), [61_486.88, 0, 0, 61_486.88]],
  [
    'prices that include tax',
    sale([lot(115_000)], {
      taxRateE4: e4(15),
      pricesIncludeTax: true,
      fees: [fee('Freight', 'amount', 115)],
    }),
    [1000, 100, 135, 1035],
  ],
  [
    'an untaxed line',
    sale([lot(10_000), { ...lot(5000), untaxed: true }], { taxRateE4: e4(10) }),
    [150, 0, 10, 160],
  ],
  [
    'a premium',
    sale([head(10, 100)], {
      taxRateE4: e4(15),
      docketFees: [fee('Presentation', 'perHead', -0.05)],
    }),
    [1000, -0.5, 150.08, 1150.58],
  ],
  [
    'lines that were all condemned',
    sale([head(2, 0), byKg(1, 0, 0)], { docketFees: [fee('Freight', 'amount', 90)] }),
    [0, 90, 0, -90],
  ],
  ['a purchase', lambs({ kind: 'purchase' }), [50_425, 4070.88, 8174.39, 62_670.27]],
])('%s gives its gross, fees, tax and payable', (_, lines, expected) => {
  const { grossCents, feesCents, taxCents, payableCents } = docketAmounts(lines);
  expect([grossCents, feesCents, taxCents, payableCents].map((cents) => cents / 100)).toEqual(
    expected,
  );
});

test('a kill sheet keeps its live weight, and shows the yield', () => {
  expect(priceFigures(killed)).toMatchObject({
    averageWeight: 42,
    averageCarcassWeight: 18.2,
    yieldE4: e4(43.3),
  });
});

test('flat and percentage fees are shared by gross, and per-head fees by head', () => {
  expect(docketAmounts(lambs()).lines.map(({ fees }) => fees.map(({ cents }) => cents))).toEqual([
    [162_938, 56_401, 18_750],
    [114_400, 39_599, 15_000],
  ]);
});

test('shares add up exactly, and each is within a cent of its due', () => {
  const weights = fc
    .array(fc.integer({ min: 0, max: 1e9 }), { minLength: 1 })
    .filter((all) => all.some(Boolean));
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), weights, (total, all) => {
      const shares = shareOut(total, all);
      expect(sumOf(shares, Number)).toBe(total);
      shares.forEach((share, at) =>
        expect(Math.abs(share - (total * all[at]) / sumOf(all, Number))).toBeLessThan(1),
      );
    }),
    { seed: 15 },
  );
});

test.each([
  [53_307.23, 0, 0],
  [53_307.28, 5, 0],
  [53_307.18, -5, 0],
  [53_307.29, 0, 6],
])(
  'paid %d is %d cents of rounding and %d of difference',
  (paid, roundingCents, differenceCents) => {
    expect(docketAmounts(lambs({ amountPaidCents: Math.round(paid * 100) }))).toMatchObject({
      roundingCents,
      differenceCents,
      payableCents: 5_330_723 + roundingCents,
    });
  },
);

test('a long docket may round by a cent a line', () => {
  const eight = (amountPaidCents) =>
    docketAmounts(sale(Array(8).fill(lot(100)), { amountPaidCents }));
  expect([eight(808).differenceCents, eight(809).differenceCents]).toEqual([0, 9]);
});

test('a trade with no price comes to nothing, and so do its fees', () => {
  const waiting = { kind: 'sale', quantityMilli: 5000, fees: [fee('Freight', 'amount', 80)] };
  expect(tradeAmounts(waiting)).toMatchObject({ feesCents: 0, netCents: 0, payableCents: 0 });
});

test('the foot reads as the paper does', () => {
  const { steps, total } = footOf(
    lambs({ amountPaidCents: 5_330_725 }),
    paperSetup(),
    createFormat('en-NZ'),
  );
  expect([...steps, total].map(({ label, value }) => `${label} ${value}`)).toEqual([
    'Gross $50,425.00',
    'Commission, 5.5% −$2,773.38',
    'Freight −$960.00',
    'Levy, $0.75 each −$337.50',
    'GST, 15% +$6,953.11',
    'Rounding +$0.02',
    'Payable $53,307.25',
  ]);
});
