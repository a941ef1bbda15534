import { aFigure, type FieldDescriptions, NOTED } from './description';

/** A valuation is of a stock type everywhere, so its quantity is 0 and it has no location. */
export const VALUATION_FIELDS = {
  /** Per head, or per unit of other stock. */
  valueE4: {
    label: 'Value of each',
    ...aFigure('rate', 0, 1e12, 'Enter a value from 0 to 100,000,000.'),
    ...NOTED,
    kinds: ['valuation'],
    sheet: 'own',
  },
} as const satisfies FieldDescriptions;
