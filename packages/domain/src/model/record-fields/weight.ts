import { type } from 'arktype';
import { RECORD_KINDS } from '../../records/kinds';
import { aFigure, type FieldDescriptions } from './description';

export const WEIGHT_FIELDS = {
  totalWeightMilli: {
    ...aFigure('weight', 1, 1e11, 'Enter a weight above 0, up to 100,000,000.'),
    label: 'Total weight',
    kinds: RECORD_KINDS,
    ledger: true,
    searched: false,
    detail: 'listed',
    form: 'plain',
    sheet: 'own',
    formName: 'totalWeight',
  },
  averageWeightMilli: {
    ...aFigure('weight', 1, 1e7, 'Enter a weight above 0, up to 10,000.'),
    label: 'Average weight',
    kinds: RECORD_KINDS,
    ledger: true,
    searched: false,
    detail: 'listed',
    form: 'plain',
    sheet: 'own',
    formName: 'averageWeight',
  },
  /** Absent is live. */
  weightBasis: {
    holds: 'choice',
    choices: { live: 'Live', carcass: 'Carcass' },
    schema: type("'live' | 'carcass'"),
    label: 'Weight basis',
    kinds: RECORD_KINDS,
    ledger: true,
    searched: false,
    detail: 'none',
    form: 'own',
    sheet: 'own',
  },
} as const satisfies FieldDescriptions;
