import { expect, test } from 'vitest';
import { tradeAmounts } from '../pricing/price';
import { inFarmUnits } from './farm-units';

test.each([
  [true, 115_000],
  [false, 132_250],
])(
  'a sale by the pound pays the same in kg, with tax included: %s',
  (pricesIncludeTax, payableCents) => {
    const sale = {
      kind: 'sale',
      quantityMilli: 1000,
      weightUnit: 'lb',
      totalWeightMilli: 1_000_000,
      priceMode: 'perKg',
      pricePerWeightE4: 11_500,
      taxRateE4: 150_000,
      pricesIncludeTax,
    };
    const converted = { ...sale, ...inFarmUnits(sale, { currency: 'NZD', weightUnit: 'kg' }) };

    expect(converted).toMatchObject({ totalWeightMilli: 453_592, priceMode: 'total' });
    expect(tradeAmounts(converted).payableCents).toBe(payableCents);
  },
);
