import type { Fee } from '@stockbook/domain/model/record';
import { type PriceInput, typedFeesCents, typedTotalCents } from '@stockbook/domain/pricing/price';
import { CENTS, E4 } from '@stockbook/domain/values/decimal';
import { merged } from '@stockbook/domain/values/merged';
import type { CellReader } from './cell-reader';
import { PRICE_FIELDS } from './fields';
import { readFees } from './read-fees';
import { moneyIn, readMoney } from './read-money';
import { asTotal, type PriceFields, type Priced, readPrice } from './read-price';
import type { TableRow } from './table';

const A_LARGE_TOTAL = 1e10;

const MONEY_FIELDS = [...PRICE_FIELDS, 'netPrice', 'fees', 'namedFees'] as const;

export function hasMoney(reader: CellReader, row: TableRow): boolean {
  return MONEY_FIELDS.some((field) => reader.text(row, field));
}

/** A row's price and fees. Its total may be from before the fees or after them. */
export function readTrade(
  reader: CellReader,
  row: TableRow,
  { trade, ...priced }: Priced & { trade: PriceInput },
  leaveOut: (message: string) => void,
): { price: PriceFields; fees?: Fee[] } {
  const { farm } = priced;
  const sign = trade.kind === 'sale' ? -1 : 1;
  const feesAt = (price: PriceFields): Fee[] | undefined =>
    readFees(reader, row, (fees) => typedFeesCents({ fees, ...trade, ...price }), farm);
  const netAt = (price: PriceFields, fees = feesAt(price)): number =>
    (typedTotalCents(merged(trade, price)) ?? 0) +
    sign * typedFeesCents({ fees, ...trade, ...price });

  /** Fees rise in a straight line with the price, but for their rounding. */
  const grossFor = (netCents: number): PriceFields => {
    const fees = feesAt(asTotal(netCents));
    const [fixed = 0, large = 0] = [0, A_LARGE_TOTAL].map((cents) => netAt(asTotal(cents), fees));
    const near = Math.round(((netCents - fixed) * A_LARGE_TOTAL) / (large - fixed || 1));
    const exact = [0, -1, 1].find((off) => netAt(asTotal(near + off), fees) === netCents);
    return asTotal(near + (exact ?? 0));
  };

  let price = readPrice(reader, row, priced, (rate, netCents, roundingCents) => {
    const gapCents = Math.abs(netAt(rate) - netCents);
    if (gapCents > roundingCents) return undefined;
    return gapCents === 0 ? rate : grossFor(netCents);
  });
  const [net] = readMoney(reader, row, 'netPrice', farm);
  if (!net?.value) return { price, fees: feesAt(price) };

  const netCents = moneyIn(net, CENTS);
  if (!typedTotalCents(merged(trade, price))) price = grossFor(netCents);
  const fees = feesAt(price) ?? [];
  const unexplainedCents = sign * (netCents - netAt(price));
  if (unexplainedCents > 0) {
    const valueE4 = unexplainedCents * 10 ** (E4 - CENTS);
    fees.push({ label: fees.length > 0 ? 'Other fees' : 'Fees', basis: 'amount', valueE4 });
  } else if (unexplainedCents < 0) {
    leaveOut(`${net.column.header} is left out, since no fee would bring the price to it.`);
  }
  return { price, fees: fees.length > 0 ? fees : undefined };
}
