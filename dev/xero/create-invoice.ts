import { randomUUID } from 'node:crypto';
import { multiplyDivide, sumOf } from '@stockbook/domain/values/decimal';
import { type } from 'arktype';
import {
  type HeldContact,
  type HeldInvoice,
  type HeldLine,
  type Organisation,
  TAX_PERCENT,
} from './organisation';

const day = type(/^\d{4}-\d\d-\d\d$/);

const lineSchema = type({
  Description: '1 <= string <= 4000',
  Quantity: 'number = 1',
  UnitAmount: 'number',
  'LineAmount?': 'number',
  'AccountCode?': 'string <= 10',
});

const requestSchema = type({
  Type: "'ACCREC' | 'ACCPAY'",
  Status: "'DRAFT' | 'SUBMITTED' | 'AUTHORISED' = 'DRAFT'",
  LineAmountTypes: "'Exclusive' | 'Inclusive' | 'NoTax' = 'Exclusive'",
  Contact: { 'ContactID?': 'string', 'Name?': '1 <= string <= 255' },
  LineItems: lineSchema.array().atLeastLength(1),
  'Date?': day,
  'DueDate?': day,
  'CurrencyCode?': 'string',
  'Reference?': 'string <= 255',
  'InvoiceNumber?': /^[ -~]{0,255}$/,
});

type Request = typeof requestSchema.infer;

export interface Circumstances {
  nowMs: number;
  /** The decimal places that unit prices are rounded to. */
  unitPlaces: 2 | 4;
}

export type Outcome = { errors: string[] } | { invoice: HeldInvoice; warnings: string[] };

const MOST_LINE_AMOUNT = 9_999_999_999.99;

const toCents = (amount: number): number => Math.round(amount * 100);

function priceLines(organisation: Organisation, request: Request, unitPlaces: number): HeldLine[] {
  return request.LineItems.map(({ Description, Quantity, UnitAmount, AccountCode }) => {
    const scale = 10 ** unitPlaces;
    const unit = Math.round(UnitAmount * scale);
    const cents = multiplyDivide(unit, Math.round(Quantity * 10_000), scale * 100);
    const account = organisation.accounts.find(
      ({ Code, Status }) => Code === AccountCode && Status === 'ACTIVE',
    );
    const taxed = request.LineAmountTypes !== 'NoTax';
    const percent = (taxed && account && TAX_PERCENT[account.TaxType]) || 0;
    const base = request.LineAmountTypes === 'Inclusive' ? 100 + percent : 100;
    return {
      Description,
      Quantity,
      UnitAmount: unit / scale,
      LineAmount: cents / 100,
      TaxAmount: multiplyDivide(cents, percent, base) / 100,
      AccountCode: account?.Code,
    };
  });
}

function findContact({ contacts }: Organisation, { Contact }: Request): HeldContact | undefined {
  const { ContactID, Name } = Contact;
  if (ContactID || !Name) return contacts.find((contact) => contact.ContactID === ContactID);
  const known = contacts.find((each) => each.Name === Name && each.ContactStatus === 'ACTIVE');
  return known ?? { ContactID: randomUUID(), Name, ContactStatus: 'ACTIVE' };
}

function draft(
  organisation: Organisation,
  request: Request,
  Contact: HeldContact,
  { nowMs, unitPlaces }: Circumstances,
): HeldInvoice {
  const LineItems = priceLines(organisation, request, unitPlaces);
  const lineCents = sumOf(LineItems, (line) => toCents(line.LineAmount));
  const taxCents = sumOf(LineItems, (line) => toCents(line.TaxAmount));
  const totalCents = request.LineAmountTypes === 'Inclusive' ? lineCents : lineCents + taxCents;
  const now = new Date(nowMs).toISOString();
  const date = request.Date ?? now.slice(0, 10);
  const isSale = request.Type === 'ACCREC';
  const nextNumber = `INV-${String(organisation.invoices.length + 1).padStart(4, '0')}`;
  return {
    InvoiceID: randomUUID(),
    Type: request.Type,
    Status: request.Status,
    InvoiceNumber: request.InvoiceNumber ?? (isSale ? nextNumber : ''),
    Reference: isSale ? (request.Reference ?? '') : '',
    Contact,
    Date: `/Date(${Date.parse(date)}+0000)/`,
    DateString: `${date}T00:00:00`,
    DueDateString: request.DueDate && `${request.DueDate}T00:00:00`,
    CurrencyCode: request.CurrencyCode ?? organisation.currencies[0],
    LineAmountTypes: request.LineAmountTypes,
    LineItems,
    SubTotal: (totalCents - taxCents) / 100,
    TotalTax: taxCents / 100,
    Total: totalCents / 100,
    HasAttachments: false,
    Attachments: [],
    UpdatedDateUTCString: now,
  };
}

function* problems(
  { currencies, lockedUntil, invoices }: Organisation,
  request: Request,
  invoice: HeldInvoice,
): Generator<string> {
  if (invoice.Contact.ContactStatus === 'ARCHIVED') {
    yield 'The contact with the specified contact details has been archived';
  }
  if (!currencies.includes(invoice.CurrencyCode)) {
    yield `Organisation is not subscribed to currency ${invoice.CurrencyCode}`;
  }
  if (lockedUntil && invoice.DateString.slice(0, 10) <= lockedUntil) {
    yield `The document date cannot be before the period lock date, currently set at ${lockedUntil}`;
  }
  const sameNumber = ({ Type, InvoiceNumber }: HeldInvoice): boolean =>
    Type === 'ACCREC' && InvoiceNumber === invoice.InvoiceNumber;
  if (invoice.Type === 'ACCREC' && invoices.some(sameNumber)) yield 'Invoice # must be unique';
  if (invoice.Total < 0) yield 'The Total for this document must be greater than or equal to zero';
  for (const [index, { LineAmount }] of invoice.LineItems.entries()) {
    const given = request.LineItems[index]?.LineAmount ?? LineAmount;
    if (given !== LineAmount) {
      yield `The line total ${given} does not match the expected line total ${LineAmount}`;
    }
    if (Math.abs(LineAmount) > MOST_LINE_AMOUNT) yield 'The line amount is too large';
  }
}

/** Checks and prices one invoice by Xero's rules, and keeps it if it passes. */
export function createInvoice(
  organisation: Organisation,
  sent: unknown,
  circumstances: Circumstances,
): Outcome {
  const request = requestSchema(sent);
  if (request instanceof type.errors) return { errors: [request.summary] };
  const contact = findContact(organisation, request);
  if (!contact) return { errors: ['A Contact must be specified for this type of transaction'] };
  const invoice = draft(organisation, request, contact, circumstances);
  const errors = [...problems(organisation, request, invoice)];
  if (errors.length > 0) return { errors };

  if (!organisation.contacts.includes(contact)) organisation.contacts.push(contact);
  organisation.invoices.push(invoice);
  const warnings = request.LineItems.flatMap(({ AccountCode }, index) =>
    AccountCode && !invoice.LineItems[index]?.AccountCode
      ? `Account code '${AccountCode}' has been removed as it does not match a recognised account.`
      : [],
  );
  return { invoice, warnings };
}
