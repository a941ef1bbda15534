import type { Fee, RecordInput } from '../model/record';
import type { Setup } from '../model/setup';
import { farmTax } from '../pricing/tax';
import { E4_PER_CENT } from '../values/decimal';
import type { Format } from '../values/format';
import { docketAmounts } from './amounts';

export interface Difference {
  title: string;
  message: string;
  /** What would account for it, once it has a name. Absent when there is nothing to account for. */
  fee?: Fee;
}

/** How the amount paid compares with what the lines come to. Undefined until both are known. */
export function explainDifference(
  lines: readonly RecordInput[],
  { farm }: Setup,
  format: Format,
): Difference | undefined {
  const amounts = docketAmounts(lines);
  const { priced, differenceCents, roundingCents, payableCents } = amounts;
  if (!priced || lines[0]?.amountPaidCents === undefined) return undefined;
  const money = (cents: number): string => format.money(Math.abs(cents), farm.currency);
  if (differenceCents === 0) {
    const message = roundingCents
      ? `${money(roundingCents)} is kept as rounding.`
      : 'It agrees to the cent.';
    return { title: 'Matches the docket', message };
  }

  const figures = [
    { label: farmTax(farm).taxName, cents: amounts.taxCents, taxCents: 0 },
    ...amounts.docketFees,
  ];
  const alike = figures.find(({ cents, taxCents }) =>
    [cents, cents + taxCents].map(Math.abs).includes(Math.abs(differenceCents)),
  );
  const isMore = differenceCents > 0 === payableCents >= 0;
  const feeCents = lines[0].kind === 'sale' ? -differenceCents : differenceCents;
  return {
    title: `Paid ${money(differenceCents)} ${isMore ? 'more' : 'less'}`,
    message: `Your figures come to ${money(payableCents)}. ${alike ? `The difference is the same as the ${alike.label}.` : 'Check each head, weight, price and fee.'}`,
    fee: { label: '', basis: 'amount', valueE4: feeCents * E4_PER_CENT, untaxed: true },
  };
}
