import { randomUUID } from 'node:crypto';
import { multiplyDivide, sumOf } from '@stockbook/domain/values/decimal';
import { type } from 'arktype';
import {
  type HeldContact,
  type HeldInvoice,
  type HeldLine,
  type Organisation,
} from './organisation';

const day = type(/^\d{4}-\d\d-\d\d$/);

const lineSchema = type({
  Description: '1 <= string <= 4000',
  Quantity: 'number = 1',
  UnitAmount: 'number',
  'LineAmount?': 'number',
  'AccountCode?': 'string <= 10',
  'TaxType?': 'string',
  'TaxAmount?': 'number',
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
  return request.LineItems.map(({ Description, Quantity, UnitAmount, AccountCode, ...given }) => {
    const scale = 10 ** unitPlaces;
    const unit = Math.round(UnitAmount * scale);
    const cents = multiplyDivide(unit, Math.round(Quantity * 10_000), scale * 100);
    const account = organisation.accounts.find(
      ({ Code, Status }) => Code === AccountCode && Status === 'ACTIVE',
    );
    const taxed = request.LineAmountTypes !== 'NoTax';
    const TaxType = taxed ? (given.TaxType ?? account?.TaxType) : undefined;
    const percent =
      organisation.taxRates.find((rate) => rate.TaxType === TaxType)?.EffectiveRate ?? 0;
    const base = request.LineAmountTypes === 'Inclusive' ? 100 + percent : 100;
    return {
      Description,
      Quantity,
      UnitAmount: unit / scale,
      LineAmount: cents / 100,
      TaxType,
      TaxAmount:
        (percent ? given.TaxAmount : 0) ?? multiplyDivide(cents, percent * 10, base * 10) / 100,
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
    AmountDue: totalCents / 100,
    HasAttachments: false,
    Attachments: [],
    UpdatedDateUTCString: now,
  };
}

function* taxProblems({ accounts, taxRates }: Organisation, line: HeldLine): Generator<string> {
  const { TaxType, AccountCode = '' } = line;
  const rate = taxRates.find((each) => each.TaxType === TaxType && each.Status === 'ACTIVE');
  const { Class } = accounts.find(({ Code }) => Code === AccountCode) ?? {};
  if (TaxType && !rate) yield `The TaxType code '${TaxType}' does not exist`;
  if (
    rate &&
    ((Class === 'REVENUE' && !rate.CanApplyToRevenue) ||
      (Class === 'EXPENSE' && !rate.CanApplyToExpenses))
  ) {
    yield `The TaxType code '${rate.TaxType}' cannot be used with account code '${AccountCode}'`;
  }
}

function* problems(
  organisation: Organisation,
  request: Request,
  invoice: HeldInvoice,
  before = invoice,
): Generator<string> {
  const { currencies, lockedUntil, invoices } = organisation;
  for (const line of invoice.LineItems) yield* taxProblems(organisation, line);
  const isUnapproved = before.Status === 'AUTHORISED' && invoice.Status !== 'AUTHORISED';
  if (isUnapproved || ['PAID', 'VOIDED', 'DELETED'].includes(before.Status)) {
    yield 'Invoice not of valid status for modification';
  }
  if (before.Type !== invoice.Type) yield 'The type of an invoice cannot be changed';
  if (invoice.Contact.ContactStatus === 'ARCHIVED') {
    yield 'The contact with the specified contact details has been archived';
  }
  if (!currencies.includes(invoice.CurrencyCode)) {
    yield `Organisation is not subscribed to currency ${invoice.CurrencyCode}`;
  }
  if (
    lockedUntil &&
    [before, invoice].some(({ DateString }) => DateString.slice(0, 10) <= lockedUntil)
  ) {
    yield `The document date cannot be before the period lock date, currently set at ${lockedUntil}`;
  }
  const sameNumber = ({ Type, InvoiceNumber, InvoiceID }: HeldInvoice): boolean =>
    Type === 'ACCREC' && InvoiceID !== invoice.InvoiceID && InvoiceNumber === invoice.InvoiceNumber;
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

/** Checks and prices one invoice by Xero's rules, and keeps it if it passes, in place of `before`. */
export function saveInvoice(
  organisation: Organisation,
  sent: unknown,
  circumstances: Circumstances,
  before?: HeldInvoice,
): Outcome {
  const kept = before && { Status: before.Status, InvoiceNumber: before.InvoiceNumber };
  const request = requestSchema({ ...kept, ...(sent as object) });
  if (request instanceof type.errors) return { errors: [request.summary] };
  const contact = findContact(organisation, request);
  if (!contact) return { errors: ['A Contact must be specified for this type of transaction'] };
  const invoice = draft(organisation, request, contact, circumstances);
  if (before) {
    const { InvoiceID, Attachments, HasAttachments } = before;
    Object.assign(invoice, { InvoiceID, Attachments, HasAttachments });
  }
  const errors = [...problems(organisation, request, invoice, before)];
  if (errors.length > 0) return { errors };

  if (!organisation.contacts.includes(contact)) organisation.contacts.push(contact);
  if (before) Object.assign(before, invoice);
  else organisation.invoices.push(invoice);
  const warnings = request.LineItems.flatMap(({ AccountCode }, index) =>
    AccountCode && !invoice.LineItems[index]?.AccountCode
      ? `Account code '${AccountCode}' has been removed as it does not match a recognised account.`
      : [],
  );
  return { invoice, warnings };
}
