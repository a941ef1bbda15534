import type { Farm } from '@stockbook/domain/model/farm';
import type { RecordInput } from '@stockbook/domain/model/record';
import { CENTS, divideBig, E4 } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { toScaled } from '../sheet/numbers';
import { type CellReader, type Figure, onlyWith } from './cell-reader';
import { type Field, PRICE_FIELDS } from './fields';
import { moneyIn, readMoney } from './read-money';
import { readBasis, type SheetWeight } from './read-weight';
import type { TableRow } from './table';
import { unitsIn, WEIGHT_SIZES } from './units';

export type PriceFields = Pick<
  RecordInput,
  | 'priceMode'
  | 'totalCents'
  | 'pricePerHeadE4'
  | 'pricePerWeightE4'
  | 'perHundredweight'
  | 'weightBasis'
>;

/** What is being priced. */
export interface Priced {
  quantity: number;
  weights: SheetWeight[];
  farm: Farm;
}

export function asTotal(totalCents: number): PriceFields {
  return { priceMode: 'total', totalCents };
}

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
    weightBasis: weight.basis,
  });
  const amounts: [number, number][] = [
    [weight.value, 1],
    [weight.times, 1],
    [WEIGHT_SIZES[weight.unit] / WEIGHT_SIZES.kg, WEIGHT_SIZES[per] / WEIGHT_SIZES.kg],
  ];
  const quote = quoteAt(rate, amounts, inFarmUnit && weight.fields ? typed : undefined);
  // The weight may itself have been rounded to 1 decimal.
  quote.roundingCents += (quote.totalCents * 0.05) / weight.value;
  return quote;
}

/** The cell's own words, as in "$4.15/kg" or "$150 each", count before its column's. */
function fieldOf(figure: Figure): Field | undefined {
  const { rest, written, column } = onlyWith(figure, /^(per \S+|per|each|ea|total)$/);
  if (unitsIn(written).weight) return 'pricePerWeight';
  if (rest === '') return column.field;
  return rest === 'total' ? 'totalPrice' : 'pricePerHead';
}

/**
 * Several prices must agree within rounding, and then the total wins. Where one does not, `ifNet`
 * gives the price if that total is what the rate comes to after fees.
 */
export function readPrice(
  reader: CellReader,
  row: TableRow,
  { quantity, weights, farm }: Priced,
  ifNet: (rate: PriceFields, netCents: number, roundingCents: number) => PriceFields | undefined,
): PriceFields {
  // A formula for the price per kg divides by zero in a row with no weight.
  const unworked = (field: Field): boolean =>
    field === 'pricePerWeight' &&
    weights.length === 0 &&
    reader.texts(row, field).every((text) => text === '#DIV/0!');
  const figures = PRICE_FIELDS.flatMap((field) =>
    unworked(field) ? [] : readMoney(reader, row, field, farm),
  );
  if (figures.length === 0) return {};
  const money = (field: Field): Figure[] => figures.filter((figure) => fieldOf(figure) === field);
  // Where nothing says which, a carcass weight prices the sale.
  const weightFor = ({
    basis = readBasis(reader, row, 'pricedOn'),
  }: Figure): SheetWeight | undefined =>
    basis ? weights.find((weight) => weight.basis === basis) : weights.at(-1);

  const byWeight = money('pricePerWeight');
  const given: Quote[] = [
    ...money('totalPrice').map((total) => quoteAt(total, [])),
    ...money('pricePerHead').map((rate) =>
      quoteAt(rate, [[quantity, 1]], (pricePerHeadE4) => ({
        priceMode: 'perHead',
        pricePerHeadE4,
      })),
    ),
    ...byWeight.flatMap((rate) => {
      const weight = weightFor(rate);
      return weight ? quoteByWeight(rate, weight, farm) : [];
    }),
  ];
  // A formula leaves 0 in the price columns that a row does not use.
  const priced = given.filter(({ totalCents }) => totalCents > 0);
  const unweighed = byWeight.find((rate) => rate.value > 0 && !weightFor(rate));
  if (unweighed && priced.length === 0) {
    const { column, basis } = unweighed;
    refuse('', `${column.header} needs a ${basis ? `${basis} ` : ''}weight.`);
  }

  const [best = given[0], ...others] = priced;
  if (!best) return {};
  const fieldsOf = ({ rate, totalCents }: Quote): PriceFields => rate ?? asTotal(totalCents);
  const beforeFees = others.flatMap((other) => {
    const roundingCents = other.roundingCents + best.roundingCents;
    if (Math.abs(other.totalCents - best.totalCents) <= roundingCents) return [];
    return (
      ifNet(fieldsOf(other), best.totalCents, roundingCents) ??
      refuse('', `${best.header} and ${other.header} do not agree. Correct or clear one.`)
    );
  });
  return beforeFees[0] ?? fieldsOf(best);
}
