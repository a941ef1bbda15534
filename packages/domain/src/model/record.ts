import { type } from 'arktype';
import { day, id, moment, NOTE_LENGTH, requiredText, text, wholeNumber } from './fields';
import { type Fields, rowSchema } from './row';
import { MOST_CUSTOM_FIELDS } from './stock-type';

export const RECORD_KINDS = [
  'purchase',
  'sale',
  'birth',
  'death',
  'transfer',
  'weighing',
  'opening',
  'reclass',
  'count',
  'produced',
  'used',
] as const;

/** The largest line that Xero accepts. */
export const MOST_CENTS = 999_999_999_999;
export const MOST_FEES = 20;

const rateE4 = wholeNumber(0, 1e12, 'Enter a price from 0 to 100,000,000.');
const customValue = text(500);

const feeSchema = type({
  label: requiredText(60, 'Say what the fee is for.'),
  basis: "'amount' | 'perHead' | 'percent'",
  valueE4: wholeNumber(0, 1e12, 'Enter a fee from 0 to 100,000,000.'),
});

export const recordSchema = rowSchema.merge({
  kind: type.enumerated(...RECORD_KINDS),
  date: day,
  /** The record's place among those of its date. */
  dayOrder: 'number.integer & number.safe',
  stockTypeId: id,
  /** Head or units. For a count, the number counted; for a weighing, the sample weighed. */
  quantityMilli: wholeNumber(0, 1e11, 'Enter a quantity from 0 to 100,000,000.'),
  /** Where it happened, or where the stock came from. Absent is the implicit place. */
  'locationId?': id,
  /** Where a transfer or reclass leaves the stock. Absent is the implicit place. */
  'toLocationId?': id,
  'toStockTypeId?': id,
  'ageMonths?': wholeNumber(0, 600, 'Enter an age in whole months, from 0 to 600.'),

  'totalWeightMilli?': wholeNumber(1, 1e11, 'Enter a weight above 0, up to 100,000,000.'),
  'averageWeightMilli?': wholeNumber(1, 1e7, 'Enter a weight above 0, up to 10,000.'),
  /** Absent is live. */
  'weightBasis?': "'live' | 'carcass'",

  'priceMode?': "'total' | 'perHead' | 'perKg' | 'weightPerKg'",
  'totalCents?': wholeNumber(0, MOST_CENTS, 'Enter a total from 0 to 9,999,999,999.99.'),
  'pricePerHeadE4?': rateE4,
  /** Per kg or lb, or per 100 of them when `perHundredweight` is set. */
  'pricePerWeightE4?': rateE4,
  'perHundredweight?': 'boolean',
  'fees?': feeSchema.array().atMostLength(MOST_FEES),

  'contactId?': id,
  'reference?': text(120),
  'cause?': text(120),
  'notes?': text(NOTE_LENGTH),
  /** By custom field key. Numbers are plain decimals with a point, and dates YYYY-MM-DD. */
  'customValues?': type({ '[string]': customValue }).narrow((values) => {
    const keys = Object.keys(values);
    return keys.length <= MOST_CUSTOM_FIELDS && keys.every((key) => id.allows(key));
  }),
  /** Set while the record is reconciled, and so locked. */
  'reconciledAt?': moment,
  /** The import that made this record. */
  'importId?': id,

  'xeroStatus?': "'pending' | 'sent' | 'failed'",
  'xeroId?': text(64),
  'xeroError?': text(1000),
  /** The net that Xero holds, to show when the record has since come to differ. */
  'xeroNetCents?': 'number.integer & number.safe',
});

/** Only the server sets these. A device's values for them are ignored. */
export const SERVER_OWNED_FIELDS = ['xeroStatus', 'xeroId', 'xeroError', 'xeroNetCents'] as const;

export type StockRecord = typeof recordSchema.infer;
export type RecordKind = StockRecord['kind'];
export type PriceMode = NonNullable<StockRecord['priceMode']>;
export type Fee = typeof feeSchema.infer;

/** A record as a form or an import gives it. */
export type RecordInput = Omit<
  Fields<StockRecord>,
  'dayOrder' | (typeof SERVER_OWNED_FIELDS)[number]
>;
