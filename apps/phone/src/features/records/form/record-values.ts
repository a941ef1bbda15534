import type { CountOrder } from '@stockbook/device/records/day-order';
import type { Fee, PriceMode, StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { NONE } from '@stockbook/domain/records/filter';
import { CENTS, E4, MILLI } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { asTyped, typedFigure, typedMoney } from '@stockbook/domain/values/typed-number';

export interface FeeValues {
  label: string;
  basis: Fee['basis'];
  value: string;
}

/** A form as typed. '' is not filled in, and a location of NONE is the implicit place. */
export const BLANK_VALUES = {
  date: '',
  /** Set when an edit moves the record across that day's count. */
  countOrder: '' as CountOrder | '',
  stockTypeId: '',
  locationId: '',
  toStockTypeId: '',
  toLocationId: '',
  quantity: '',
  age: '',
  totalWeight: '',
  averageWeight: '',
  weightBasis: 'live' as 'live' | 'carcass',
  priceMode: 'perHead' as PriceMode,
  totalPrice: '',
  pricePerHead: '',
  pricePerWeight: '',
  pricedPer: 'one' as 'one' | 'hundred',
  fees: [] as FeeValues[],
  contactId: '',
  reference: '',
  cause: '',
  notes: '',
  customValues: {} as Record<string, string | undefined>,
};

export type RecordValues = typeof BLANK_VALUES;

/** Each typed figure, with the record's field that holds it and that field's decimals. */
export const FIGURES = {
  quantity: ['quantityMilli', MILLI],
  age: ['ageMonths', 0],
  totalWeight: ['totalWeightMilli', MILLI],
  averageWeight: ['averageWeightMilli', MILLI],
  totalPrice: ['totalCents', CENTS],
  pricePerHead: ['pricePerHeadE4', E4],
  pricePerWeight: ['pricePerWeightE4', E4],
} as const;

export type FigureName = keyof typeof FIGURES;

export const FIGURE_NAMES = Object.keys(FIGURES) as FigureName[];

export const PRICE_OF_MODE = {
  total: 'totalPrice',
  perHead: 'pricePerHead',
  perKg: 'pricePerWeight',
  weightPerKg: 'pricePerWeight',
} as const satisfies Record<PriceMode, FigureName>;

const PRICES: FigureName[] = Object.values(PRICE_OF_MODE);

/** The form's field that shows a problem with one of the record's. */
export function formFieldFor(recordField: string, priceMode: PriceMode): string {
  if (recordField === 'totalCents') return PRICE_OF_MODE[priceMode];
  const figure = FIGURE_NAMES.find((name) => FIGURES[name][0] === recordField);
  return figure ?? recordField.replace(/\.valueE4$/, '.value');
}

export function feeValues({ label, basis, valueE4 }: Fee, format: Format): FeeValues {
  const typed = basis === 'percent' ? typedFigure : typedMoney;
  return { label, basis, value: typed(valueE4, E4, format) };
}

export function valuesOf(record: StockRecord, setup: Setup, format: Format): RecordValues {
  const { date, stockTypeId, toStockTypeId = '', contactId = '' } = record;
  const { reference = '', cause = '', notes = '' } = record;
  const staysPut = record.kind === 'reclass' && record.toLocationId === record.locationId;
  const values: RecordValues = {
    ...BLANK_VALUES,
    ...{ date, stockTypeId, toStockTypeId, contactId, reference, cause, notes },
    locationId: record.locationId ?? NONE,
    toLocationId: staysPut ? '' : (record.toLocationId ?? NONE),
    weightBasis: record.weightBasis ?? 'live',
    priceMode: record.priceMode ?? 'total',
    pricedPer: record.perHundredweight ? 'hundred' : 'one',
    fees: (record.fees ?? []).map((fee) => feeValues(fee, format)),
    customValues: { ...record.customValues },
  };
  for (const name of FIGURE_NAMES) {
    const [field, decimals] = FIGURES[name];
    const typed = PRICES.includes(name) ? typedMoney : typedFigure;
    values[name] = typed(record[field], decimals, format);
  }
  for (const { key, type } of setup.stockType(stockTypeId)?.customFields ?? []) {
    const value = record.customValues?.[key] ?? '';
    values.customValues[key] = type === 'number' ? asTyped(value, format) : value;
  }
  return values;
}
