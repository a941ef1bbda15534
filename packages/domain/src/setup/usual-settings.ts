import type { Farm } from '../model/farm';

type Usual = Required<Pick<Farm, 'weightUnit' | 'yearStartMonth' | 'scheme'>>;

const ELSEWHERE: Usual = { weightUnit: 'kg', yearStartMonth: 1, scheme: 'LU' };

const BY_CURRENCY: Partial<Record<string, Partial<Usual>>> = {
  NZD: { yearStartMonth: 7, scheme: 'SU' },
  AUD: { yearStartMonth: 7, scheme: 'DSE' },
  USD: { weightUnit: 'lb', scheme: 'AU' },
  CAD: { weightUnit: 'lb', scheme: 'AU' },
  GBP: { yearStartMonth: 4 },
  ZAR: { yearStartMonth: 3 },
};

/** What farms that deal in this currency mostly use. */
export function usualSettings(currency: string): Usual {
  return { ...ELSEWHERE, ...BY_CURRENCY[currency] };
}
