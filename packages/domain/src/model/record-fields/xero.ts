import { type } from 'arktype';
import { RECORD_KINDS } from '../../records/kinds';
import { type FieldDescriptions, someText, UNSEEN } from './description';

/** Only the server sets these. A device's values for them are ignored. */
export const XERO_FIELDS = {
  xeroStatus: {
    holds: 'other',
    schema: type("'pending' | 'sent' | 'failed'"),
    label: 'Xero',
    kinds: RECORD_KINDS,
    ...UNSEEN,
  },
  xeroId: { ...someText(64), label: 'Invoice in Xero', kinds: RECORD_KINDS, ...UNSEEN },
  xeroError: { ...someText(1000), label: 'Xero’s answer', kinds: RECORD_KINDS, ...UNSEEN },
  /** The net that Xero holds, to show when the record has since come to differ. */
  xeroNetCents: {
    holds: 'other',
    schema: type('number.integer & number.safe'),
    label: 'Net in Xero',
    kinds: RECORD_KINDS,
    ...UNSEEN,
  },
} as const satisfies FieldDescriptions;
