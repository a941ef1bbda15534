import { type } from 'arktype';
import { aFigure, type FieldDescriptions, IN_LEDGER, other } from './description';

const WEIGHT = { ...IN_LEDGER, sheet: 'own' } as const;

const A_TOTAL = aFigure('weight', 1, 1e11, 'Enter a weight above 0, up to 100,000,000.');
const A_MEAN = aFigure('weight', 1, 1e7, 'Enter a weight above 0, up to 10,000.');
const A_BASIS = other(type("'live' | 'carcass'"));

export const WEIGHT_FIELDS = {
  totalWeightMilli: { label: 'Total weight', ...A_TOTAL, ...WEIGHT, formName: 'totalWeight' },
  averageWeightMilli: { label: 'Average weight', ...A_MEAN, ...WEIGHT, formName: 'averageWeight' },
  /** Absent is live. */
  weightBasis: { label: 'Weight basis', ...A_BASIS, ...WEIGHT, detail: 'none', form: 'own' },
} as const satisfies FieldDescriptions;
