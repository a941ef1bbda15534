import { type } from 'arktype';
import { TRADES } from '../../records/kinds';
import { moment, requiredText, wholeNumber } from '../fields';
import { aFigure, type FieldDescriptions, NOTED, other } from './description';

/** The largest line that Xero accepts. */
export const MOST_CENTS = 999_999_999_999;
export const MOST_FEES = 20;

const TRADE = { ...NOTED, kinds: TRADES, sheet: 'own' } as const;
/** History shows the total that these come to. */
const PRICE = { ...TRADE, detail: 'none' } as const;

const A_MODE = other(type("'total' | 'perHead' | 'perKg' | 'weightPerKg'"));
const A_TOTAL = aFigure('money', 0, MOST_CENTS, 'Enter a total from 0 to 9,999,999,999.99.');
const A_RATE = aFigure('rate', 0, 1e12, 'Enter a price from 0 to 100,000,000.');

const feeSchema = type({
  label: requiredText(60, 'Say what the fee is for.'),
  basis: "'amount' | 'perHead' | 'percent'",
  /** Below zero, it is a premium. */
  valueE4: wholeNumber(-1e12, 1e12, 'Enter a fee of up to 100,000,000.'),
  'untaxed?': 'boolean',
});

export type Fee = typeof feeSchema.infer;

export const SOME_FEES = other(feeSchema.array().atMostLength(MOST_FEES));

export const TRADE_FIELDS = {
  priceMode: { label: 'Priced by', ...A_MODE, ...PRICE, form: 'own' },
  totalCents: { label: 'Total', ...A_TOTAL, ...TRADE, detail: 'apart', formName: 'totalPrice' },
  pricePerHeadE4: { label: 'Price per head', ...A_RATE, ...PRICE, formName: 'pricePerHead' },
  /** Per kg or lb, or per 100 of them when `perHundredweight` is set. */
  pricePerWeightE4: { label: 'Price per weight', ...A_RATE, ...PRICE, formName: 'pricePerWeight' },
  perHundredweight: { label: 'Per 100 lb', ...other(type('boolean')), ...PRICE, form: 'own' },
  fees: { label: 'Fees', ...SOME_FEES, ...TRADE, detail: 'apart', form: 'own' },
  /** Set while the record is reconciled, and so locked. */
  reconciledAt: { label: 'Reconciled on', ...other(moment), ...TRADE, form: 'none' },
} as const satisfies FieldDescriptions;
