import type { Device } from '@stockbook/device/device';
import type { SaveOptions } from '@stockbook/device/records/save-record';
import type { Place } from '@stockbook/domain/ledger/placement';
import {
  type Fee,
  fieldsWith,
  type FieldWith,
  type FormName,
  type PriceMode,
  RECORD_FIELDS,
  type RecordInput,
  type StockRecord,
} from '@stockbook/domain/model/record';
import { DECIMALS } from '@stockbook/domain/model/record-fields/description';
import type { Setup } from '@stockbook/domain/model/setup';
import { NONE } from '@stockbook/domain/records/filter';
import { E4 } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { asTyped, typedFigure, typedMoney } from '@stockbook/domain/values/typed-number';

export interface FeeValues {
  label: string;
  basis: Fee['basis'];
  value: string;
  /** A keypad has no minus. */
  premium?: boolean;
  untaxed?: boolean;
}

export type PlainField = FieldWith<{ form: 'plain' }>;

type PlainValues = { [Field in PlainField as FormName<Field>]: string };

export function formNameOf(field: PlainField): keyof PlainValues {
  return (RECORD_FIELDS[field].formName ?? field) as keyof PlainValues;
}

/** The fields that the form holds as one piece of text each. */
export const PLAIN_FIELDS = fieldsWith({ form: 'plain' }).map((field) => ({
  ...RECORD_FIELDS[field],
  field,
  name: formNameOf(field),
}));

/** A form as typed. '' is not filled in, and a location of NONE is the implicit place. */
export const BLANK_VALUES = {
  ...(Object.fromEntries(PLAIN_FIELDS.map(({ name }) => [name, ''])) as PlainValues),
  locationId: '',
  toLocationId: '',
  weightBasis: 'live' as 'live' | 'carcass',
  priceMode: 'perHead' as PriceMode,
  /** Set while the price stands as it was typed, in another mode than the one on show. */
  priceTypedAs: '' as PriceMode | '',
  pricedPer: 'one' as 'one' | 'hundred',
  /** The user has said which ones, so that no longer follows the head typed. */
  whichChosen: false,
  alarm: false,
  /** The supply that a treatment's product came out of. */
  shedStock: null as Place | null,
  shedQuantity: '',
  /** What there was before a first sale. */
  openingQuantity: '',
  /** Another of the account's farms, and the place there, that a sale is to. */
  buyerFarmId: '',
  buyerLocationId: '',
  fees: [] as FeeValues[],
  customValues: {} as Record<string, string | undefined>,
};

export type RecordValues = typeof BLANK_VALUES;

/** Saves a form that makes more than its one record. */
export type OwnWrite<Options = SaveOptions & { id: string }> = (
  device: Device,
  farmId: string,
  input: RecordInput,
  values: RecordValues,
  options: Options,
) => Promise<StockRecord>;

export const PRICE_OF_MODE = {
  total: 'totalPrice',
  perHead: 'pricePerHead',
  perKg: 'pricePerWeight',
  weightPerKg: 'pricePerWeight',
} as const satisfies Record<PriceMode, keyof PlainValues>;

export function whichValues({
  mob = '',
  groupId = '',
  evenMix,
}: Pick<StockRecord, 'mob' | 'groupId' | 'evenMix'>): Partial<RecordValues> {
  return { mob, groupId, evenMix: evenMix ? 'true' : '', treatedOnes: '' };
}

export function typedMode({ priceTypedAs, priceMode }: RecordValues): PriceMode {
  return priceTypedAs || priceMode;
}

/** The form's field that shows a problem with one of the record's. */
export function formFieldFor(recordField: string, priceMode: PriceMode): string {
  if (recordField === 'totalCents') return PRICE_OF_MODE[priceMode];
  if (recordField === 'productUse.quantityMilli') return 'shedQuantity';
  const plain = PLAIN_FIELDS.find(({ field }) => field === recordField);
  return plain?.name ?? recordField.replace(/\.valueE4$/, '.value');
}

export function feeValues({ label, basis, valueE4, untaxed }: Fee, format: Format): FeeValues {
  const typed = basis === 'percent' ? typedFigure : typedMoney;
  return {
    label,
    basis,
    value: typed(Math.abs(valueE4), E4, format),
    premium: valueE4 < 0 || undefined,
    untaxed,
  };
}

export function valuesOf(record: StockRecord, setup: Setup, format: Format): RecordValues {
  const staysPut = record.kind === 'reclass' && record.toLocationId === record.locationId;
  const values: RecordValues = {
    ...BLANK_VALUES,
    locationId: record.locationId ?? NONE,
    toLocationId: staysPut ? '' : (record.toLocationId ?? NONE),
    weightBasis: record.weightBasis ?? 'live',
    priceMode: record.priceMode ?? 'total',
    pricedPer: record.perHundredweight ? 'hundred' : 'one',
    fees: (record.fees ?? []).map((fee) => feeValues(fee, format)),
    customValues: { ...record.customValues },
  };
  for (const plain of PLAIN_FIELDS) {
    const value = record[plain.field];
    if (typeof value === 'number' && plain.holds === 'figure') {
      const typed = ['money', 'rate'].includes(plain.unit) ? typedMoney : typedFigure;
      values[plain.name] = typed(value, DECIMALS[plain.unit], format);
    } else if (value) values[plain.name] = String(value);
  }
  if (record.kind === 'treatment' && !record.quantityMilli) values.quantity = '';
  for (const { key, type } of setup.stockType(record.stockTypeId)?.customFields ?? []) {
    const value = record.customValues?.[key] ?? '';
    values.customValues[key] = type === 'number' ? asTyped(value, format) : value;
  }
  return values;
}
