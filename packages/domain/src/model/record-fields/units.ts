import { farmSchema } from '../farm';
import { type FieldDescriptions, other, UNSEEN } from './description';

/** The farm's units as the record's own phone had them, since another may change them meanwhile. */
export const UNIT_FIELDS = {
  currency: { label: 'Currency', ...other(farmSchema.get('currency')), ...UNSEEN },
  weightUnit: { label: 'Weight unit', ...other(farmSchema.get('weightUnit')), ...UNSEEN },
} as const satisfies FieldDescriptions;
