import { type } from 'arktype';
import { messagesSchema } from './http';

export interface InvoiceLine {
  Description: string;
  Quantity: number;
  UnitAmount: number;
  AccountCode: string;
}

export interface NewInvoice {
  Type: 'ACCREC' | 'ACCPAY';
  Status: 'DRAFT';
  Contact: { ContactID: string } | { Name: string };
  Date: string;
  DueDate: string;
  CurrencyCode: string;
  LineAmountTypes: 'Exclusive' | 'Inclusive' | 'NoTax';
  /** Sales invoices only. */
  Reference?: string;
  /** What Xero shows as a bill's reference. */
  InvoiceNumber?: string;
  LineItems: InvoiceLine[];
}

// Xero's documents give amounts both as numbers and as text.
const amount = type('number | string.numeric');

export const invoiceSchema = type({
  InvoiceID: 'string',
  Type: 'string',
  LineAmountTypes: 'string',
  SubTotal: amount,
  Total: amount,
  'Status?': 'string',
  'Reference?': 'string | null',
  'InvoiceNumber?': 'string | null',
  'Contact?': { 'ContactID?': 'string' },
  'HasAttachments?': 'boolean',
});

export const invoicesSchema = type({ Invoices: invoiceSchema.array() });

/** A rejected invoice comes back inside a 200, and may lack any other field. */
export const verdictsSchema = type({
  Invoices: type({
    'StatusAttributeString?': 'string',
    'HasErrors?': 'boolean',
    'ValidationErrors?': messagesSchema,
  }).array(),
});

const accountSchema = type({
  Name: 'string',
  'Code?': 'string | null',
  'Type?': 'string',
  'Class?': 'string',
  'Status?': 'string',
  'SystemAccount?': 'string | null',
});

export const accountsSchema = type({ Accounts: accountSchema.array() });
export const currenciesSchema = type({ Currencies: type({ Code: 'string' }).array() });
export const attachmentsSchema = type({ Attachments: type({ FileName: 'string' }).array() });

export type Invoice = typeof invoiceSchema.infer;
export type Account = typeof accountSchema.infer;
