import { type } from 'arktype';
import { aFigure, type FieldDescriptions, IN_LEDGER, NOTED, other } from './description';

const WEIGHT = { ...IN_LEDGER, sheet: 'own' } as const;
/** A carcass weight prices a sale, and does nothing else. */
const CARCASS = { ...NOTED, sheet: 'own' } as const;

const A_TOTAL = aFigure('weight', 1, 1e11, 'Enter a weight above 0, up to 100,000,000.');
const A_MEAN = aFigure('weight', 1, 1e7, 'Enter a weight above 0, up to 10,000.');
const A_BASIS = other(type("'live' | 'carcass'"));

export const WEIGHT_FIELDS = {
  totalWeightMilli: { label: 'Total weight', ...A_TOTAL, ...WEIGHT, formName: 'totalWeight' },
  averageWeightMilli: { label: 'Average weight', ...A_MEAN, ...WEIGHT, formName: 'averageWeight' },
  carcassWeightMilli: {
    label: 'Carcass weight',
    ...A_TOTAL,
    ...CARCASS,
    formName: 'carcassWeight',
  },
  averageCarcassWeightMilli: {
    label: 'Average carcass weight',
    ...A_MEAN,
    ...CARCASS,
    formName: 'averageCarcassWeight',
  },
  /** The weight that a trade's price is on. Absent is live. */
  weightBasis: { label: 'Priced on', ...A_BASIS, ...CARCASS, detail: 'none', form: 'own' },
} as const satisfies FieldDescriptions;
