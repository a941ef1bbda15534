import { docketAmounts } from '../dockets/amounts';
import { docketDate, type Lines } from '../dockets/docket';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { isLivestock, unitOf } from '../model/stock-type';
import { type FeeAmount, priceFigures } from '../pricing/price';
import type { Taxed } from '../pricing/tax';
import type { Day } from '../values/day';
import { createFormat } from '../values/format';

/** Signed as on the document. */
export interface ContentLine extends Taxed {
  description: string;
  untaxed: boolean;
  /** Absent on a fee. */
  stock?: StockRecord;
}

/** What a docket's invoice or bill says, before any account is chosen. */
export interface InvoiceContent {
  document: 'invoice' | 'bill';
  date: Day;
  /** Their `cents` include the tax where the docket's prices do. */
  lines: ContentLine[];
  payableCents: number;
}

/** Not the reader's, so that the server and every phone word a line alike. */
const format = createFormat('en');

function describeLine(record: StockRecord, setup: Setup): string {
  const stockType = setup.stockType(record.stockTypeId);
  const unit = isLivestock(stockType) ? '' : ` ${unitOf(stockType)}`;
  const { weightUnit, currency } = setup.farm;
  const { totalWeight, carcassWeight } = priceFigures(record);
  const per = record.perHundredweight ? `100 ${weightUnit}` : weightUnit;
  const parts = [
    `${format.quantity(record.quantityMilli)}${unit} ${setup.stockTypeName(record.stockTypeId)}`,
    record.grade,
    totalWeight && `${format.weight(totalWeight, weightUnit)} live weight`,
    carcassWeight && `${format.weight(carcassWeight, weightUnit)} carcass weight`,
    record.pricePerWeightE4 !== undefined &&
      `at ${format.rate(record.pricePerWeightE4, currency)} per ${per}`,
  ];
  return parts.filter(Boolean).join(', ');
}

/** Xero has no negative invoice, so a sale whose fees exceed its price is a bill for the rest. */
export function documentFor(
  { kind }: StockRecord,
  payableCents: number,
): InvoiceContent['document'] {
  const [usual, turned] =
    kind === 'sale' ? (['invoice', 'bill'] as const) : (['bill', 'invoice'] as const);
  return payableCents < 0 ? turned : usual;
}

/** −1 where a sale is on a bill, or a purchase on an invoice. */
export function signOn(document: InvoiceContent['document'], { kind }: StockRecord): number {
  return (kind === 'sale') === (document === 'invoice') ? 1 : -1;
}

export function invoiceContent(docket: Lines, setup: Setup): InvoiceContent {
  const [first] = docket;
  const amounts = docketAmounts(docket);
  const { payableCents, roundingCents } = amounts;
  const document = documentFor(first, payableCents);
  const sign = signOn(document, first);
  const line = (description: string, amount: Taxed, by: number, untaxed = false): ContentLine => ({
    description,
    untaxed,
    // Adding 0 turns −0 into 0.
    cents: by * (amount.cents + (first.pricesIncludeTax ? amount.taxCents : 0)) + 0,
    taxCents: by * amount.taxCents + 0,
  });
  const feeLines = (typed: StockRecord['fees'] = [], worked: FeeAmount[]): ContentLine[] =>
    worked
      .slice(0, typed.length)
      .map((fee, at) => line(fee.label, fee, document === 'invoice' ? -1 : 1, typed[at]?.untaxed));

  const lines = amounts.lines.flatMap(({ grossCents, grossTaxCents, fees }, at) => {
    const stock = docket[at] ?? first;
    const gross = { cents: grossCents, taxCents: grossTaxCents };
    const own = line(describeLine(stock, setup), gross, sign, stock.untaxed);
    return [{ ...own, stock }, ...feeLines(stock.fees, fees)];
  });
  lines.push(...feeLines(first.docketFees, amounts.docketFees));
  if (roundingCents)
    lines.push(line('Rounding', { cents: roundingCents, taxCents: 0 }, sign, true));
  return { document, date: docketDate(docket), lines, payableCents };
}

/** With a rate of its own, or a figure from the bank, nothing may be added to a docket's payable. */
export function settlesItsTax({ taxRateE4, amountPaidCents }: StockRecord): boolean {
  return (taxRateE4 ?? amountPaidCents) !== undefined;
}
