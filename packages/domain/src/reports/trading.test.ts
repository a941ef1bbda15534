import { expect, test } from 'vitest';
import { day, paperSetup, paperSource } from '../../../../test/support/paper-farm';
import { buildReport } from './catalogue';
import { tradingReport } from './trading';

const range = { from: day(0), to: day(70) };
const forTotal = (dollars, fields) => ({
  priceMode: 'total',
  totalCents: dollars * 100,
  ...fields,
});
const commission = [{ label: 'Commission', basis: 'percent', valueE4: 50_000 }];

const source = paperSource([
  [0, 'opening', 500],
  [1, 'purchase', 10, forTotal(9000, { fees: commission })],
  [2, 'sale', 10, forTotal(12_000, { average: 400, contactId: 'Saleyards', fees: commission })],
  [3, 'sale', 10, forTotal(15_000, { carcassWeightMilli: 2_500_000, contactId: 'Works' })],
  [65, 'sale', 10, forTotal(10_000, { contactId: 'Saleyards' })],
  [66, 'sale', 20, { average: 450 }],
  [67, 'sale', 2.5, forTotal(1000, { stockTypeId: 'Wool', total: 400, contactId: 'Saleyards' })],
  [71, 'sale', 1, forTotal(999)],
]);

test('averages leave out the records that lack a price or that weight', async () => {
  const { sale } = await tradingReport(source, range, paperSetup());
  expect(sale.byStockType[0]).toEqual({
    stockTypeId: 'Steers',
    records: 4,
    unpriced: 1,
    quantityMilli: 50_000,
    grossCents: 3_700_000,
    feesCents: 60_000,
    fees: [{ label: 'Commission', cents: 60_000, taxCents: 0 }],
    netCents: 3_640_000,
    taxCents: 0,
    payableCents: 3_640_000,
    perHeadCents: 123_333,
    live: { weight: 13_000, perWeightCents: 300 },
    carcass: { weight: 2500, perWeightCents: 600 },
  });
  expect((await buildReport('trading', source, range, paperSetup())).warnings).toEqual([
    '1 sale has no price yet, so it is in no money total or average.',
  ]);
});

test('other stock adds to the money of a contact and a total, but not to their head', async () => {
  const { sale } = await tradingReport(source, range, paperSetup());
  expect(sale.byContact).toMatchObject([
    { contactId: 'Saleyards', quantityMilli: 20_000, grossCents: 2_300_000, perHeadCents: 110_000 },
    { contactId: 'Works', live: undefined },
    { contactId: undefined, perHeadCents: undefined },
  ]);
  expect(sale.total).toMatchObject({
    quantityMilli: 50_000,
    grossCents: 3_800_000,
    live: { weight: 13_000 },
  });
});

test('every month of the range has its net, even a quiet one', async () => {
  const { months } = await tradingReport(source, range, paperSetup());
  expect(months.map(({ range, netCents }) => [range.to, netCents.sale, netCents.purchase])).toEqual(
    [
      ['2024-01-31', 2_640_000, 945_000],
      ['2024-02-29', 0, 0],
      ['2024-03-11', 1_100_000, 0],
    ],
  );
});

test('a farm in pounds is quoted per 100 lb', async () => {
  const price = { priceMode: 'perKg', pricePerWeightE4: 2_485_000, perHundredweight: true };
  const sold = paperSource([[0, 'sale', 144, { average: 845, ...price }]]);
  expect((await tradingReport(sold, range, paperSetup('lb'))).sale.total).toMatchObject({
    grossCents: 30_237_480,
    live: { weight: 121_680, perWeightCents: 24_850 },
  });
});
