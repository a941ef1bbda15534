import { id } from '../fields';
import {
  A_DAY,
  A_FLAG,
  aFigure,
  type FieldDescriptions,
  IN_LEDGER,
  NOTED,
  SEARCHED,
  someText,
  UNSEEN,
} from './description';

export const MOST_WITHHOLD_DAYS = 3650;
export const ENTER_DAYS = 'Enter whole days, from 0 to 3,650.';

const kinds = ['treatment'] as const;
const A_PERIOD = { ...aFigure('day', 0, MOST_WITHHOLD_DAYS, ENTER_DAYS), ...IN_LEDGER, kinds };
const A_RECORD = { holds: 'text', schema: id, ...UNSEEN, kinds, sheet: 'own' } as const;

/** A treatment's quantity is the head treated, or 0 for all that were there. */
export const TREATMENT_FIELDS = {
  everywhere: { label: 'Everywhere', ...A_FLAG, ...IN_LEDGER, kinds, detail: 'none' },
  product: { label: 'Product', ...someText(120), ...IN_LEDGER, kinds, searched: true },
  reason: { label: 'Treated for', ...someText(120), ...SEARCHED, kinds },
  dose: { label: 'Dose', ...someText(60), ...NOTED, kinds },
  batch: { label: 'Batch', ...someText(60), ...SEARCHED, kinds, headers: 'batch no|batch number' },
  expiresOn: { label: 'Expiry', ...A_DAY, ...NOTED, kinds, headers: 'expiry date|expires' },
  givenBy: { label: 'Given by', ...someText(120), ...SEARCHED, kinds, headers: 'treated by' },
  /** For a course. The periods run from this day. */
  lastDoseOn: { label: 'Last dose', ...A_DAY, ...IN_LEDGER, kinds },
  meatDays: { label: 'Withholding days', ...A_PERIOD, headers: 'whp|whp days|meat days' },
  /** The export slaughter interval. */
  esiDays: { label: 'ESI days', ...A_PERIOD, headers: 'esi' },
  milkDays: { label: 'Milk days', ...A_PERIOD },
  /** The record that it is shown on. That has no say in what it covers. */
  startedFromId: { label: 'Started from', ...A_RECORD, form: 'plain' },
  /** The record that took the product out of the shed. */
  productUseId: { label: 'Product used', ...A_RECORD },
} as const satisfies FieldDescriptions;
