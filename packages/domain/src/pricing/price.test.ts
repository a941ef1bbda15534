import { expect, test } from 'vitest';
import { priceFigures, tradeAmounts } from './price';

const sale = (head, fields) => ({ kind: 'sale', quantityMilli: head * 1000, ...fields });

test('a price per kg fills in the total, the price per head and the average weight', () => {
  expect(priceFigures(sale(20, { totalWeightMilli: 1_000_000, pricePerWeightE4: 55_000 }))).toEqual(
    {
      totalCents: 550_000,
      perHeadE4: 2_750_000,
      perWeightE4: 55_000,
      totalWeight: 1000,
      averageWeight: 50,
    },
  );
});

test('144 head averaging 845 lb at 248.50 per 100 lb come to 302,374.80', () => {
  const fields = {
    averageWeightMilli: 845_000,
    pricePerWeightE4: 2_485_000,
    perHundredweight: true,
  };
  expect(priceFigures(sale(144, fields)).totalCents).toBe(30_237_480);
});

test('1 kg at 1.005 rounds half up to 1.01', () => {
  expect(
    priceFigures(sale(1, { totalWeightMilli: 1000, pricePerWeightE4: 10_050 })).totalCents,
  ).toBe(101);
});

test('a typed total stays as typed when the price per head is rounded', () => {
  expect(priceFigures(sale(347, { totalCents: 5_000_000 }))).toMatchObject({
    totalCents: 5_000_000,
    perHeadE4: 1_440_900,
  });
});

test('the price per head comes from the unrounded total', () => {
  const figures = priceFigures(sale(2, { totalWeightMilli: 1000, pricePerWeightE4: 10_050 }));
  expect(figures).toMatchObject({ totalCents: 101, perHeadE4: 5000 });
});

test('fees come off a sale and go on a purchase', () => {
  const trade = sale(200, {
    pricePerHeadE4: 1_425_000,
    fees: [
      { label: 'Commission', basis: 'percent', valueE4: 55_000 },
      { label: 'Yard fees', basis: 'perHead', valueE4: 11_000 },
      { label: 'Levy', basis: 'perHead', valueE4: 7500 },
      { label: 'Cartage', basis: 'amount', valueE4: 6_000_000 },
    ],
  });
  expect(tradeAmounts(trade)).toMatchObject({ grossCents: 2_850_000, netCents: 2_596_250 });
  expect(tradeAmounts({ ...trade, kind: 'purchase' }).netCents).toBe(3_103_750);
});
