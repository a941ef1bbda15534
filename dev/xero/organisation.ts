import { createHash } from 'node:crypto';

export interface HeldAccount {
  AccountID: string;
  Code: string;
  Name: string;
  Type: string;
  Class: string;
  TaxType: string;
  Status: 'ACTIVE' | 'ARCHIVED';
  SystemAccount?: string;
}

export interface HeldTaxRate {
  TaxType: string;
  Name: string;
  EffectiveRate: number;
  Status: 'ACTIVE' | 'DELETED';
  CanApplyToRevenue: boolean;
  CanApplyToExpenses: boolean;
}

export interface HeldContact {
  ContactID: string;
  Name: string;
  ContactStatus: 'ACTIVE' | 'ARCHIVED';
}

export interface HeldLine {
  Description: string;
  Quantity: number;
  UnitAmount: number;
  LineAmount: number;
  TaxAmount: number;
  TaxType?: string;
  AccountCode?: string;
}

export interface HeldInvoice {
  InvoiceID: string;
  Type: string;
  Status: string;
  InvoiceNumber: string;
  Reference: string;
  Contact: HeldContact;
  Date: string;
  DateString: string;
  DueDateString?: string;
  CurrencyCode: string;
  LineAmountTypes: string;
  LineItems: HeldLine[];
  SubTotal: number;
  TotalTax: number;
  Total: number;
  AmountDue: number;
  FullyPaidOnDate?: string;
  HasAttachments: boolean;
  Attachments: { FileName: string; MimeType: string; ContentLength: number }[];
  UpdatedDateUTCString: string;
}

export interface Organisation {
  tenantId: string;
  name: string;
  /** The first is the base currency. */
  currencies: [string, ...string[]];
  /** Nothing can be dated on or before this day. */
  lockedUntil?: string;
  accounts: HeldAccount[];
  taxRates: HeldTaxRate[];
  contacts: HeldContact[];
  invoices: HeldInvoice[];
}

function taxRate(TaxType: string, Name: string, EffectiveRate: number): HeldTaxRate {
  const CanApplyToRevenue = !TaxType.includes('INPUT');
  const CanApplyToExpenses = !/OUTPUT|ZERO/.test(TaxType);
  return { TaxType, Name, EffectiveRate, Status: 'ACTIVE', CanApplyToRevenue, CanApplyToExpenses };
}

/** New Zealand's, where the plain codes belong to an old rate. */
const taxRates = (): HeldTaxRate[] => [
  { ...taxRate('OUTPUT', '12.5% GST on Income', 12.5), Status: 'DELETED' },
  taxRate('ZERORATED', 'Zero Rated', 0),
  taxRate('INPUT2', '15% GST on Expenses', 15),
  taxRate('OUTPUT2', '15% GST on Income', 15),
  taxRate('NONE', 'No GST', 0),
  taxRate('TAX001', 'Australian GST', 10),
  taxRate('TAX002', 'British VAT', 20),
];

/** The same on every start, so that a farm in the dev database can reconnect after a restart. */
export function steadyId(name: string): string {
  const digits = createHash('sha256').update(name).digest('hex');
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

function account(Code: string, Name: string, Type: string, Class: string): HeldAccount {
  const TaxType = { REVENUE: 'OUTPUT2', EXPENSE: 'INPUT2' }[Class] ?? 'NONE';
  return { AccountID: steadyId(Code), Code, Name, Type, Class, TaxType, Status: 'ACTIVE' };
}

function chartOfAccounts(): HeldAccount[] {
  return [
    account('090', 'Farm Cheque Account', 'BANK', 'ASSET'),
    account('200', 'Sales', 'REVENUE', 'REVENUE'),
    account('210', 'Sheep Sales', 'REVENUE', 'REVENUE'),
    account('220', 'Cattle Sales', 'REVENUE', 'REVENUE'),
    account('230', 'Wool Sales', 'REVENUE', 'REVENUE'),
    { ...account('240', 'Deer Sales', 'REVENUE', 'REVENUE'), Status: 'ARCHIVED' },
    account('270', 'Interest Income', 'OTHERINCOME', 'REVENUE'),
    account('300', 'Livestock Purchases', 'DIRECTCOSTS', 'EXPENSE'),
    account('310', 'Sheep Purchases', 'DIRECTCOSTS', 'EXPENSE'),
    account('320', 'Cattle Purchases', 'DIRECTCOSTS', 'EXPENSE'),
    account('404', 'Bank Fees', 'OVERHEADS', 'EXPENSE'),
    account('410', 'Feed and Grazing', 'EXPENSE', 'EXPENSE'),
    account('425', 'Freight', 'EXPENSE', 'EXPENSE'),
    account('430', 'Commission and Levies', 'EXPENSE', 'EXPENSE'),
    { ...account('610', 'Accounts Receivable', 'CURRENT', 'ASSET'), SystemAccount: 'DEBTORS' },
    account('640', 'Livestock on Hand', 'CURRENT', 'ASSET'),
    { ...account('820', 'GST', 'CURRLIAB', 'LIABILITY'), SystemAccount: 'GST' },
  ];
}

export function createOrganisation(
  name: string,
  currencies: Organisation['currencies'],
): Organisation {
  const chart = { accounts: chartOfAccounts(), taxRates: taxRates() };
  return { tenantId: steadyId(name), name, currencies, ...chart, contacts: [], invoices: [] };
}
