import { type } from 'arktype';
import { messagesSchema } from './http';

export interface InvoiceLine {
  Description: string;
  Quantity: number;
  UnitAmount: number;
  AccountCode: string;
  TaxType?: string;
  TaxAmount?: number;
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
  Status: 'string',
  DateString: 'string',
  LineItems: type({ 'Description?': 'string', 'LineAmount?': amount }).array(),
  'AmountDue?': amount,
  /** As /Date(1552262400000+0000)/. */
  'FullyPaidOnDate?': 'string | null',
  'Reference?': 'string | null',
  'InvoiceNumber?': 'string | null',
  'Contact?': { 'ContactID?': 'string', 'Name?': 'string' },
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
  'TaxType?': 'string | null',
});

const flag = type("boolean | 'true' | 'false'");

const taxRateSchema = type({
  TaxType: 'string',
  Status: 'string',
  EffectiveRate: amount,
  'CanApplyToRevenue?': flag,
  'CanApplyToExpenses?': flag,
  'CanApplyToAssets?': flag,
  'CanApplyToLiabilities?': flag,
  'CanApplyToEquity?': flag,
});

export const taxRatesSchema = type({ TaxRates: taxRateSchema.array() });
export const accountsSchema = type({ Accounts: accountSchema.array() });
export const currenciesSchema = type({ Currencies: type({ Code: 'string' }).array() });
export const attachmentsSchema = type({ Attachments: type({ FileName: 'string' }).array() });

export type Invoice = typeof invoiceSchema.infer;
export type TaxRate = typeof taxRateSchema.infer;
export type Account = typeof accountSchema.infer;
