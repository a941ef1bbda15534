import { type } from 'arktype';
import { isTrade, RECORD_KINDS } from '../../records/kinds';
import { moment, requiredText, wholeNumber } from '../fields';
import { aFigure, type FieldDescriptions } from './description';

/** The largest line that Xero accepts. */
export const MOST_CENTS = 999_999_999_999;
export const MOST_FEES = 20;

const TRADES = RECORD_KINDS.filter(isTrade);
const A_RATE = aFigure('rate', 0, 1e12, 'Enter a price from 0 to 100,000,000.');

const feeSchema = type({
  label: requiredText(60, 'Say what the fee is for.'),
  basis: "'amount' | 'perHead' | 'percent'",
  valueE4: wholeNumber(0, 1e12, 'Enter a fee from 0 to 100,000,000.'),
});

export type Fee = typeof feeSchema.infer;

export const TRADE_FIELDS = {
  priceMode: {
    holds: 'other',
    schema: type("'total' | 'perHead' | 'perKg' | 'weightPerKg'"),
    label: 'Priced by',
    kinds: TRADES,
    ledger: false,
    searched: false,
    detail: 'none',
    form: 'own',
    sheet: 'own',
  },
  totalCents: {
    ...aFigure('money', 0, MOST_CENTS, 'Enter a total from 0 to 9,999,999,999.99.'),
    label: 'Total',
    kinds: TRADES,
    ledger: false,
    searched: false,
    detail: 'apart',
    form: 'plain',
    sheet: 'own',
    formName: 'totalPrice',
  },
  pricePerHeadE4: {
    ...A_RATE,
    label: 'Price per head',
    kinds: TRADES,
    ledger: false,
    searched: false,
    detail: 'none',
    form: 'plain',
    sheet: 'own',
    formName: 'pricePerHead',
  },
  /** Per kg or lb, or per 100 of them when `perHundredweight` is set. */
  pricePerWeightE4: {
    ...A_RATE,
    label: 'Price per weight',
    kinds: TRADES,
    ledger: false,
    searched: false,
    detail: 'none',
    form: 'plain',
    sheet: 'own',
    formName: 'pricePerWeight',
  },
  perHundredweight: {
    holds: 'flag',
    schema: type('boolean'),
    label: 'Priced per 100 lb',
    kinds: TRADES,
    ledger: false,
    searched: false,
    detail: 'none',
    form: 'own',
    sheet: 'own',
  },
  fees: {
    holds: 'other',
    schema: feeSchema.array().atMostLength(MOST_FEES),
    label: 'Fees',
    kinds: TRADES,
    ledger: false,
    searched: false,
    detail: 'apart',
    form: 'own',
    sheet: 'own',
  },
  /** Set while the record is reconciled, and so locked. */
  reconciledAt: {
    holds: 'other',
    schema: moment,
    label: 'Reconciled on',
    kinds: TRADES,
    ledger: false,
    searched: false,
    detail: 'listed',
    form: 'none',
    sheet: 'own',
  },
} as const satisfies FieldDescriptions;
