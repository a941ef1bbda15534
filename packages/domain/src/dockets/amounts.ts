import type { Fee } from '../model/record';
import {
  differenceOf,
  type FeeAmount,
  feeAmount,
  type Money,
  type PriceInput,
  roundingOf,
  type TradeAmounts,
  tradeAmounts,
  typedTotalCents,
} from '../pricing/price';
import type { Taxed } from '../pricing/tax';
import { sumOf } from '../values/decimal';
import { shareOut } from '../values/share';
import { merged } from '../values/merged';

export interface DocketAmounts extends Money {
  /** In the lines' order. Each one's fees are its own, and then its shares of the docket's. */
  lines: TradeAmounts[];
  docketFees: FeeAmount[];
  /** Whether every line has its price. */
  priced: boolean;
  /** How far the amount paid is above the payable. Rounding is no difference. */
  differenceCents: number;
}

function sharesOf(fee: Fee, lines: readonly PriceInput[], terms: PriceInput): Taxed[] {
  const head = lines.map(({ quantityMilli }) => quantityMilli);
  const gross = lines.map((line) => tradeAmounts(line).grossCents);
  const bases = [fee.basis === 'perHead' ? head : gross, head];
  const weights = bases.find((base) => base.some(Boolean)) ?? lines.map(() => 1);
  const typedCents = sumOf(lines, (line) => typedTotalCents(line) ?? 0);
  const whole = feeAmount(fee, { ...terms, quantityMilli: sumOf(head, Number) }, typedCents);
  const taxes = shareOut(whole.taxCents, weights);
  return shareOut(whole.cents, weights).map((cents, at) => ({ cents, taxCents: taxes[at] ?? 0 }));
}

/** Gives each line its share of the docket's fees. Every line must already hold the docket's terms. */
export function withShares<Line extends PriceInput>(lines: readonly Line[]): Line[] {
  const [first] = lines;
  if (!first) return [];
  const byFee = (first.docketFees ?? []).map((fee) => sharesOf(fee, lines, first));
  const share = (line: Line, at: number, roundingCents = 0): Line =>
    merged(line, {
      docketShare: {
        fees: byFee.flatMap((shares) => shares[at] ?? []),
        ...(roundingCents !== 0 && { roundingCents }),
      },
    });
  const shared = lines.map((line, at) => share(line, at));
  const workedCents = sumOf(shared, (line) => tradeAmounts(line).payableCents);
  shared[0] = share(first, 0, roundingOf(first.amountPaidCents, workedCents, lines.length));
  return shared;
}

export function docketAmounts(typedLines: readonly PriceInput[]): DocketAmounts {
  const lines = withShares(typedLines).map(tradeAmounts);
  const sum = (figure: keyof Money): number => sumOf(lines, (line) => line[figure]);
  const payableCents = sum('payableCents');
  const { docketFees = [], amountPaidCents } = typedLines[0] ?? {};
  return {
    lines,
    docketFees: docketFees.map(({ label }, at) => {
      const shares = lines.flatMap(({ fees }) => fees.at(at - docketFees.length) ?? []);
      const [cents, taxCents] = [
        sumOf(shares, (each) => each.cents),
        sumOf(shares, (each) => each.taxCents),
      ];
      return { label, cents, taxCents };
    }),
    priced: typedLines.every((line) => typedTotalCents(line) !== undefined),
    grossCents: sum('grossCents'),
    feesCents: sum('feesCents'),
    netCents: sum('netCents'),
    taxCents: sum('taxCents'),
    roundingCents: sum('roundingCents'),
    payableCents,
    differenceCents: differenceOf(amountPaidCents, payableCents),
  };
}
