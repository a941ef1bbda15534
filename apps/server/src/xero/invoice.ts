import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { isLivestock, unitOf } from '@stockbook/domain/model/stock-type';
import { priceFigures, tradeAmounts } from '@stockbook/domain/pricing/price';
import { xeroDocument } from '@stockbook/domain/records/xero-copy';
import { CENTS, ONE_MILLI, toNumber } from '@stockbook/domain/values/decimal';
import { createFormat } from '@stockbook/domain/values/format';
import type { XeroSettings } from '@stockbook/protocol/xero';
import type { Invoice, InvoiceLine, NewInvoice } from './api/shapes';

const format = createFormat('en');

const LINE_AMOUNT_TYPES = {
  exclusive: 'Exclusive',
  inclusive: 'Inclusive',
  none: 'NoTax',
} as const;

/** Names the record inside Xero. An id begins with a time, so this takes its random end. */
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

function contactName(record: StockRecord, setup: Setup): string {
  const fallback = record.kind === 'sale' ? 'Unnamed stock buyer' : 'Unnamed stock seller';
  return singleSpaced(setup.contact(record.contactId)?.name ?? fallback);
}

function describeStock(record: StockRecord, setup: Setup): string {
  const stockType = setup.stockType(record.stockTypeId);
  const unit = isLivestock(stockType) ? '' : ` ${unitOf(stockType)}`;
  const name = setup.stockTypeName(record.stockTypeId);
  const parts = [`${format.quantity(record.quantityMilli)}${unit} ${name}`];
  const { weightUnit, currency } = setup.farm;
  const { totalWeight, carcassWeight } = priceFigures(record);
  if (totalWeight) parts.push(`${format.weight(totalWeight, weightUnit)} live weight`);
  if (carcassWeight) parts.push(`${format.weight(carcassWeight, weightUnit)} carcass weight`);
  if (record.pricePerWeightE4 !== undefined) {
    const per = record.perHundredweight ? `100 ${weightUnit}` : weightUnit;
    parts.push(`at ${format.rate(record.pricePerWeightE4, currency)} per ${per}`);
  }
  return parts.join(', ');
}

/** Xero rounds a unit price, so a total that does not divide by the quantity goes as one lot. */
function line(Description: string, AccountCode: string, cents: number, units = 1): InvoiceLine {
  const Quantity = Number.isInteger(units) && cents % units === 0 ? units : 1;
  return { Description, Quantity, UnitAmount: toNumber(cents / Quantity, CENTS), AccountCode };
}

/** A sale that goes as a bill has its signs turned, so that the bill is what the farm owes. */
function signOf(record: Pick<StockRecord, 'kind'>, invoiceType: string): number {
  return (record.kind === 'sale') === (invoiceType === 'ACCREC') ? 1 : -1;
}

export function buildInvoice(
  record: StockRecord,
  setup: Setup,
  settings: XeroSettings,
  xeroContactId?: string,
): NewInvoice {
  const isSale = record.kind === 'sale';
  const Type = xeroDocument(record) === 'invoice' ? 'ACCREC' : 'ACCPAY';
  const stockType = setup.stockType(record.stockTypeId);
  const stockAccount = isSale
    ? stockType?.xeroSalesAccount || settings.salesAccount
    : stockType?.xeroPurchasesAccount || settings.purchasesAccount;
  const { grossCents, fees } = tradeAmounts(record);
  const stockCents = signOf(record, Type) * grossCents;
  const feeSign = Type === 'ACCREC' ? -1 : 1;
  return {
    Type,
    Status: 'DRAFT',
    Contact: xeroContactId ? { ContactID: xeroContactId } : { Name: contactName(record, setup) },
    Date: record.date,
    DueDate: record.date,
    CurrencyCode: setup.farm.currency,
    LineAmountTypes: LINE_AMOUNT_TYPES[record.taxRateE4 ? 'exclusive' : settings.tax],
    [Type === 'ACCREC' ? 'Reference' : 'InvoiceNumber']: referenceOf(record),
    LineItems: [
      line(
        describeStock(record, setup),
        stockAccount,
        stockCents,
        record.quantityMilli / ONE_MILLI,
      ),
      ...fees.map((fee) => line(fee.label, settings.feesAccount, feeSign * fee.cents)),
    ],
  };
}

/** What Xero holds, in the terms of the record's own net. */
export function netCentsInXero(invoice: Invoice, record: Pick<StockRecord, 'kind'>): number {
  const amount = invoice.LineAmountTypes === 'Inclusive' ? invoice.Total : invoice.SubTotal;
  return signOf(record, invoice.Type) * Math.round(Number(amount) * 10 ** CENTS);
}

/** The `where` filter that finds exactly this invoice. */
export function exactFilter({ Type, Reference, InvoiceNumber = '' }: NewInvoice): string {
  const match = Reference ? `Reference=="${Reference}"` : `InvoiceNumber=="${InvoiceNumber}"`;
  return `Type=="${Type}" AND ${match}`;
}
