import type { Lines } from '@stockbook/domain/dockets/docket';
import type { StockRecord } from '@stockbook/domain/model/record';
import { nameKey, type Setup } from '@stockbook/domain/model/setup';
import { CENTS, ONE_MILLI, sumOf, toNumber } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import {
  type ContentLine,
  invoiceContent,
  settlesItsTax,
} from '@stockbook/domain/xero/invoice-content';
import { contactNameFor } from '@stockbook/domain/xero/mismatch';
import type { XeroSettings } from '@stockbook/protocol/xero';
import type { Invoice, InvoiceLine, NewInvoice } from './api/shapes';
import { type Chart, taxTypeFor, usableAccounts } from './chart';
import { toCents } from './held-copy';

interface Coding {
  setup: Setup;
  settings: XeroSettings;
  chart: Chart;
}

const LINE_AMOUNT_TYPES = {
  exclusive: 'Exclusive',
  inclusive: 'Inclusive',
  none: 'NoTax',
} as const;

/** Names the docket inside Xero. An id begins with a time, so this takes its random end. */
export function markerOf(recordId: string): string {
  return `SB-${recordId.slice(-12)}`;
}

/** Printable ASCII, without the characters that would break a look-up. */
function referenceOf({ id, reference = '' }: StockRecord): string {
  const waybill = reference
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/\p{Dash}/gu, '-')
    .replace(/[^ -~]|["',\\<>]/g, ' ');
  return singleSpaced(`${singleSpaced(waybill).slice(0, 200)} ${markerOf(id)}`);
}

function singleSpaced(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function accountFor({ stock, description }: ContentLine, { setup, settings }: Coding): string {
  if (!stock) {
    const own = settings.feeAccounts?.find(({ name }) => nameKey(name) === nameKey(description));
    return own?.account ?? settings.feesAccount;
  }
  const stockType = setup.stockType(stock.stockTypeId);
  return stock.kind === 'sale'
    ? stockType?.xeroSalesAccount || settings.salesAccount
    : stockType?.xeroPurchasesAccount || settings.purchasesAccount;
}

function invoiceLine(line: ContentLine, { taxRateE4 }: StockRecord, coding: Coding): InvoiceLine {
  const AccountCode = accountFor(line, coding);
  // Xero may take a draft with an unknown code and quietly drop the code.
  if (!usableAccounts(coding.chart.accounts).some(({ code }) => code === AccountCode)) {
    refuse('', `Xero has no account ${AccountCode} in use. Choose another in Xero settings.`);
  }
  // Xero rounds a unit price, so a total that does not divide by the quantity goes as one lot.
  const units = (line.stock?.quantityMilli ?? ONE_MILLI) / ONE_MILLI;
  const Quantity = Number.isInteger(units) && line.cents % units === 0 ? units : 1;
  return {
    Description: line.description,
    Quantity,
    UnitAmount: toNumber(line.cents / Quantity, CENTS),
    AccountCode,
    ...(taxRateE4 !== undefined && {
      TaxType: taxTypeFor(coding.chart, AccountCode, line.untaxed ? 0 : taxRateE4),
      TaxAmount: toNumber(line.taxCents, CENTS),
    }),
  };
}

function taxTreatment(first: StockRecord, { tax }: XeroSettings): XeroSettings['tax'] {
  if (first.taxRateE4 !== undefined) return first.pricesIncludeTax ? 'inclusive' : 'exclusive';
  return tax === 'exclusive' && settlesItsTax(first) ? 'none' : tax;
}

export function buildInvoice(docket: Lines, coding: Coding, xeroContactId?: string): NewInvoice {
  const [first] = docket;
  const { setup, settings } = coding;
  const { document, date, lines } = invoiceContent(docket, setup);
  return {
    ...namingOf(first, document),
    Status: 'DRAFT',
    Contact: xeroContactId ? { ContactID: xeroContactId } : { Name: contactNameFor(first, setup) },
    Date: date,
    DueDate: date,
    CurrencyCode: setup.farm.currency,
    LineAmountTypes: LINE_AMOUNT_TYPES[taxTreatment(first, settings)],
    LineItems: lines.map((line) => invoiceLine(line, first, coding)),
  };
}

type Naming = Pick<NewInvoice, 'Type' | 'Reference' | 'InvoiceNumber'>;

export function namingOf(record: StockRecord, document: 'invoice' | 'bill'): Naming {
  return document === 'invoice'
    ? { Type: 'ACCREC', Reference: referenceOf(record) }
    : { Type: 'ACCPAY', InvoiceNumber: referenceOf(record) };
}

/** The `where` filter that finds exactly this invoice. */
export function exactFilter({ Type, Reference, InvoiceNumber = '' }: Naming): string {
  const match = Reference ? `Reference=="${Reference}"` : `InvoiceNumber=="${InvoiceNumber}"`;
  return `Type=="${Type}" AND ${match}`;
}

/** What a request came to and what Xero made of it, with the tax where the request stated that. */
export function totalsOf(
  sent: NewInvoice,
  made: Invoice,
): { sentCents: number; madeCents: number } {
  const addsTax = sent.LineAmountTypes === 'Exclusive';
  const leftToXero = addsTax && sent.LineItems.every(({ TaxAmount }) => TaxAmount === undefined);
  return {
    sentCents: sumOf(
      sent.LineItems,
      (line) => line.Quantity * toCents(line.UnitAmount) + (addsTax ? toCents(line.TaxAmount) : 0),
    ),
    madeCents: toCents(leftToXero ? made.SubTotal : made.Total),
  };
}
