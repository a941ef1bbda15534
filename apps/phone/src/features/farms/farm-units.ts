import type { Scheme, WeightUnit } from '@stockbook/domain/model/farm';
import { SCHEMES } from '@stockbook/domain/species/stock-units';
import countryToCurrency from 'country-to-currency';
import { data as currencies } from 'currency-codes';
import type { Option } from '@/ui/option';

const CURRENCY_OF: Partial<Record<string, string>> = countryToCurrency;
const LISTED_FIRST = ['NZD', 'AUD', 'USD', 'CAD', 'GBP', 'EUR', 'ZAR'];

export const WEIGHT_UNITS: Option<WeightUnit>[] = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
];

export const SCHEME_OPTIONS = Object.entries(SCHEMES).map(
  ([scheme, { name, basis }]): Option<Scheme> => ({
    value: scheme as Scheme,
    label: `${name} (${scheme})`,
    detail: basis,
  }),
);

export function monthOptions(locale: string): Option[] {
  const names = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, month) => ({
    value: String(month + 1),
    label: names.format(Date.UTC(2000, month)),
  }));
}

/** A first guess from the region that the phone is set to. */
export function usualCurrency(locale: string): string {
  return CURRENCY_OF[/-([A-Z]{2})\b/.exec(locale)?.[1] ?? ''] ?? 'USD';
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
