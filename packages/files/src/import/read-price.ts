import type { Farm } from '@stockbook/domain/model/farm';
import type { RecordInput } from '@stockbook/domain/model/record';
import { CENTS, divideBig, E4 } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { toScaled } from '../sheet/numbers';
import { type CellReader, type Figure, onlyWith } from './cell-reader';
import type { Field } from './fields';
import type { SheetWeight } from './read-weight';
import type { TableRow } from './table';
import { WEIGHT_SIZES } from './units';

type PriceFields = Pick<
  RecordInput,
  'priceMode' | 'totalCents' | 'pricePerHeadE4' | 'pricePerWeightE4' | 'perHundredweight' | 'fees'
>;

/** One of the ways that a row gives its price. */
interface Quote {
  header: string;
  totalCents: number;
  /** How far the total could be off because the file's figures were rounded. */
  roundingCents: number;
  /** The rate as typed, where a record can hold it: in the farm's unit, to 4 decimals. */
  rate?: PriceFields;
}

const FINE = 9;
const fine = (value: number): bigint => BigInt(toScaled(value, FINE));

function moneyIn({ value, money }: Figure, decimals: number): number {
  return toScaled(value, money === 'cents' ? decimals - CENTS : decimals);
}

/** The rate times each amount, where an amount is a fraction. */
function quoteAt(
  rate: Figure,
  amounts: [number, number][],
  typed?: (rateE4: number) => PriceFields,
): Quote {
  const fineCents = moneyIn(rate, CENTS + FINE);
  const product = (side: 0 | 1): bigint =>
    amounts.reduce((all, amount) => all * fine(amount[side]), 1n);
  const rateE4 = moneyIn(rate, E4);
  return {
    header: rate.column.header,
    totalCents: divideBig(BigInt(fineCents) * product(0), fine(1) * product(1)),
    roundingCents: divideBig(product(0), product(1) * 2n) + 1,
    rate: rateE4 * 10 ** (CENTS + FINE - E4) === fineCents ? typed?.(rateE4) : undefined,
  };
}

function quoteByWeight(rate: Figure, weight: SheetWeight, { weightUnit }: Farm): Quote {
  const per = rate.weight ?? weightUnit;
  const inFarmUnit = weight.unit === weightUnit && (per === 'cwt' ? 'lb' : per) === weightUnit;
  const typed = (pricePerWeightE4: number): PriceFields => ({
    priceMode: 'perKg',
    pricePerWeightE4,
    perHundredweight: per === 'cwt' || undefined,
  });
  const amounts: [number, number][] = [
    [weight.value, 1],
    [weight.times, 1],
    [WEIGHT_SIZES[weight.unit] / WEIGHT_SIZES.kg, WEIGHT_SIZES[per] / WEIGHT_SIZES.kg],
  ];
  const quote = quoteAt(rate, amounts, inFarmUnit ? typed : undefined);
  // The weight may itself have been rounded to 1 decimal.
  return {
    ...quote,
    roundingCents: quote.roundingCents + (quote.totalCents * 0.05) / weight.value,
  };
}

/** Several prices must agree within rounding, and then the total wins. */
export function readPrice(
  reader: CellReader,
  row: TableRow,
  { quantity, weight, farm }: { quantity: number; weight?: SheetWeight; farm: Farm },
): PriceFields {
  const money = (field: Field, allowedWords = /^$/): Figure[] =>
    reader.figures(row, field).map((figure) => {
      const { currency = farm.currency } = figure;
      if (currency === farm.currency) return onlyWith(figure, allowedWords);
      return refuse(
        '',
        `${figure.column.header} is in ${currency}, and the farm uses ${farm.currency}.`,
      );
    });

  const byWeight = money('pricePerWeight', /^per( weight)?$/);
  const given: Quote[] = [
    ...money('totalPrice').map((total) => quoteAt(total, [])),
    ...money('pricePerHead', /^(per \S+|per|each)$/).map((rate) =>
      quoteAt(rate, [[quantity, 1]], (pricePerHeadE4) => ({
        priceMode: 'perHead',
        pricePerHeadE4,
      })),
    ),
    ...(weight ? byWeight.map((rate) => quoteByWeight(rate, weight, farm)) : []),
  ];
  // A formula leaves 0 in the price columns that a row does not use.
  const priced = given.filter(({ totalCents }) => totalCents > 0);
  const [unweighed] = priced.length > 0 || weight ? [] : byWeight.filter(({ value }) => value > 0);
  if (unweighed) refuse('', `${unweighed.column.header} needs a weight.`);

  const [best = given[0], ...others] = priced;
  for (const other of others) {
    if (
      best &&
      Math.abs(other.totalCents - best.totalCents) > other.roundingCents + best.roundingCents
    ) {
      refuse('', `${best.header} and ${other.header} do not agree. Correct or clear one.`);
    }
  }
  const fees = money('fees')
    .filter(({ value }) => value > 0)
    .map((fee) => ({
      label: fee.column.header.slice(0, 60),
      basis: 'amount' as const,
      valueE4: moneyIn(fee, E4),
    }));
  return {
    ...(best && (best.rate ?? { priceMode: 'total', totalCents: best.totalCents })),
    fees: fees.length > 0 ? fees : undefined,
  };
}
