import type { StockRecord } from '../model/record';
import { type PriceInput, tradeAmounts } from '../pricing/price';

/** Xero has no negative invoice, so a sale whose fees exceed its price is a bill for the rest. */
export function xeroDocument(record: PriceInput): 'invoice' | 'bill' {
  return record.kind === 'sale' && tradeAmounts(record).netCents >= 0 ? 'invoice' : 'bill';
}

/** Both nets, when the record no longer comes to what Xero holds. */
export function xeroDifference(
  record: StockRecord,
): { netCents: number; xeroNetCents: number } | undefined {
  const { xeroNetCents } = record;
  const { netCents } = tradeAmounts(record);
  if (xeroNetCents === undefined || xeroNetCents === netCents) return undefined;
  return { netCents, xeroNetCents };
}
