import { type } from 'arktype';
import { type FieldDescriptions, other, someText, UNSEEN } from './description';

/** Only the server sets these. A device's values for them are ignored. */
export const XERO_FIELDS = {
  xeroStatus: { label: 'Xero', ...other(type("'pending' | 'sent' | 'failed'")), ...UNSEEN },
  xeroId: { label: 'Invoice in Xero', ...someText(64), ...UNSEEN },
  xeroError: { label: 'Xero’s answer', ...someText(1000), ...UNSEEN },
  /** The net that Xero holds, to show when the record has since come to differ. */
  xeroNetCents: { label: 'Net in Xero', ...other(type('number.integer & number.safe')), ...UNSEEN },
} as const satisfies FieldDescriptions;
