import type { Farm } from '../model/farm';
import type { RecordInput } from '../model/record';
import { TRADE_FIELDS } from '../model/record-fields/trade';
import { WEIGHT_FIELDS } from '../model/record-fields/weight';
import { tradeAmounts } from '../pricing/price';

const SHARED = [
  'date',
  'quantityMilli',
  'reference',
  'grade',
  ...Object.keys({ ...WEIGHT_FIELDS, ...TRADE_FIELDS }),
];

/** The buyer's side of a sale. The seller's fees are not the buyer's. */
export function purchaseOf(sale: RecordInput, buyer: Farm): Partial<RecordInput> {
  const shared = Object.fromEntries(
    Object.entries(sale).filter(([field]) => SHARED.includes(field)),
  );
  const purchase = {
    ...shared,
    kind: 'purchase',
    fees: undefined,
    reconciledAt: undefined,
  } as const;
  const { grossCents, grossTaxCents } = tradeAmounts(sale);
  if (buyer.taxRateE4 !== undefined) {
    const { taxRateE4, pricesIncludeTax, untaxed } = sale;
    return { ...purchase, taxRateE4, pricesIncludeTax, untaxed };
  }
  if (grossTaxCents === 0) return purchase;
  // A buyer who is not registered cannot claim the tax back, so it is part of their price.
  const unrated = {
    pricePerHeadE4: undefined,
    pricePerWeightE4: undefined,
    perHundredweight: undefined,
  };
  return { ...purchase, ...unrated, priceMode: 'total', totalCents: grossCents + grossTaxCents };
}
