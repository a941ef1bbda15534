import type { Farm } from '../model/farm';
import type { RecordInput } from '../model/record';
import { multiplyDivide, WHOLE_PERCENT_E4 } from '../values/decimal';

export type TaxTerms = Pick<RecordInput, 'taxRateE4' | 'pricesIncludeTax'>;

/** A line's or a fee's amount before tax, and the tax on it. */
export interface Taxed {
  cents: number;
  taxCents: number;
}

export function withTax(typedCents: number, terms: TaxTerms, untaxed = false): Taxed {
  const { taxRateE4, pricesIncludeTax } = terms;
  if (!taxRateE4 || untaxed) return { cents: typedCents, taxCents: 0 };
  const typedE4 = WHOLE_PERCENT_E4 + (pricesIncludeTax ? taxRateE4 : 0);
  const taxCents = multiplyDivide(typedCents, taxRateE4, typedE4);
  return { cents: pricesIncludeTax ? typedCents - taxCents : typedCents, taxCents };
}

type FarmTax = Pick<Farm, 'taxName' | 'taxRateE4'>;

/** The euro's countries each have a rate of their own. */
const USUAL_TAXES: Partial<Record<string, FarmTax>> = {
  AUD: { taxName: 'GST', taxRateE4: 100_000 },
  CAD: { taxName: 'GST', taxRateE4: 50_000 },
  EUR: { taxName: 'VAT' },
  GBP: { taxName: 'VAT', taxRateE4: 200_000 },
  NZD: { taxName: 'GST', taxRateE4: 150_000 },
  ZAR: { taxName: 'VAT', taxRateE4: 150_000 },
};

/** The farm's own name and rate, or else those that its currency suggests. */
export function farmTax(farm: Farm): FarmTax & { taxName: string } {
  const usual = USUAL_TAXES[farm.currency];
  return {
    taxName: farm.taxName ?? usual?.taxName ?? 'Tax',
    taxRateE4: farm.taxRateE4 ?? usual?.taxRateE4,
  };
}
