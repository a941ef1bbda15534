import type { AccountOfSpecies } from '../reports/trading-account';
import { divideBig, E4_PER_CENT, ONE_MILLI, sumOf } from '../values/decimal';

export function headOn(
  line: 'opening' | 'purchased' | 'born',
  { types }: AccountOfSpecies,
): number {
  return sumOf(types, ({ milli }) => milli[line]) / ONE_MILLI;
}

/** One value for each head of a species, to the cent, or else what stands in the way. */
export function averageCost(
  account: AccountOfSpecies,
  birthRateE4: number | undefined,
): { valueE4: number; lacking?: undefined } | { valueE4?: undefined; lacking: string } {
  const { opening, purchases = 0 } = account.cents;
  const born = headOn('born', account);
  const head = headOn('opening', account) + headOn('purchased', account) + born;
  if (opening === undefined) return { lacking: 'Value the stock that the year opened with first.' };
  if (account.unpriced.purchase > 0) return { lacking: 'Give each purchase its price first.' };
  if (head <= 0) return { lacking: 'None were on hand, bought or born in this year.' };
  if (born > 0 && birthRateE4 === undefined) return { lacking: 'Enter a cost for each one born.' };
  const costE4 =
    BigInt(opening + purchases) * BigInt(E4_PER_CENT) + BigInt(born) * BigInt(birthRateE4 ?? 0);
  return { valueE4: divideBig(costE4, BigInt(head * E4_PER_CENT)) * E4_PER_CENT };
}
