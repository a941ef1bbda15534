import { type } from 'arktype';
import { day, id, safeInteger } from '../fields';
import { A_DAY, type FieldDescriptions, other, someText, UNSEEN } from './description';

const invoiceSchema = type({
  document: "'invoice' | 'bill'",
  date: day,
  contactName: 'string',
  /** The farm's contact that Xero's is known to stand for. */
  'contactId?': id,
  lines: type({ description: 'string', cents: safeInteger }).array(),
  totalCents: safeInteger,
  dueCents: safeInteger,
});

const copySchema = type({
  tenantId: 'string',
  organisation: 'string',
  /** `missing`: that organisation was asked, and does not have it. */
  status: "'draft' | 'approved' | 'paid' | 'deleted' | 'voided' | 'missing'",
  'invoice?': invoiceSchema,
  'paidOn?': day,
});

export type XeroInvoice = typeof invoiceSchema.infer;
export type XeroCopy = typeof copySchema.infer;

/** Only the server sets these, on a docket's first line. A device's values for them are ignored. */
export const XERO_FIELDS = {
  xeroStatus: { label: 'Xero', ...other(type("'pending' | 'sent' | 'failed'")), ...UNSEEN },
  xeroId: { label: 'Invoice in Xero', ...someText(64), ...UNSEEN },
  xeroError: { label: 'Xero’s answer', ...someText(1000), ...UNSEEN },
  /** The net that Xero holds, to show when the record has since come to differ. */
  xeroNetCents: { label: 'Net in Xero', ...other(safeInteger), ...UNSEEN },
  xeroCopy: { label: 'Copy in Xero', ...other(copySchema), ...UNSEEN },
  /** These two are on every line, as a docket's own payment is. */
  xeroUnpaid: { label: 'Unpaid in Xero', ...other(type('boolean')), ...UNSEEN },
  xeroPaidOn: { label: 'Paid in Xero', ...A_DAY, ...UNSEEN },
} as const satisfies FieldDescriptions;
