import type { Farm, WeightUnit } from '@stockbook/domain/model/farm';
import countryToCurrency from 'country-to-currency';
import { data as currencies } from 'currency-codes';
import type { Option } from '@/ui/option';

const CURRENCY_OF: Partial<Record<string, string>> = countryToCurrency;
const LISTED_FIRST = ['NZD', 'AUD', 'USD', 'CAD', 'GBP', 'EUR', 'ZAR'];

export const WEIGHT_UNITS: Option<WeightUnit>[] = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
];

/** A first guess from the region that the phone is set to. */
export function usualUnits(locale: string): Pick<Farm, 'currency' | 'weightUnit'> {
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1] ?? '';
  return { currency: CURRENCY_OF[region] ?? 'USD', weightUnit: region === 'US' ? 'lb' : 'kg' };
}

/** The currencies that countries use, without ISO 4217's metals and bank units. */
export function currencyOptions(first: string): Option[] {
  const codes = new Set([first, ...LISTED_FIRST, ...Object.values(countryToCurrency).sort()]);
  const names = new Map(currencies.map(({ code, currency }) => [code, currency]));
  return [...codes].map((code) => ({
    value: code,
    label: [code, names.get(code)].filter(Boolean).join(' · '),
  }));
}
