import type { Fee, RecordInput } from '../model/record';
import {
  divideBig,
  E4_PER_CENT,
  multiplyDivide,
  ONE_MILLI,
  sumOf,
  WHOLE_PERCENT_E4,
} from '../values/decimal';
import { type Taxed, type TaxTerms, withTax } from './tax';

export type PriceInput = Pick<
  RecordInput,
  | 'kind'
  | 'quantityMilli'
  | 'totalWeightMilli'
  | 'averageWeightMilli'
  | 'carcassWeightMilli'
  | 'averageCarcassWeightMilli'
  | 'weightBasis'
  | 'totalCents'
  | 'pricePerHeadE4'
  | 'pricePerWeightE4'
  | 'perHundredweight'
  | 'fees'
  | 'untaxed'
  | keyof TaxTerms
  | 'docketFees'
  | 'docketShare'
  | 'amountPaidCents'
>;

/** The gross, fees and net are before tax. The payable is what reaches the bank, or leaves it. */
export interface Money {
  grossCents: number;
  feesCents: number;
  netCents: number;
  taxCents: number;
  roundingCents: number;
  payableCents: number;
}

export interface FeeAmount extends Taxed {
  label: string;
}

export interface TradeAmounts extends Money {
  /** The tax on the gross alone. */
  grossTaxCents: number;
  /** Its own, and then its shares of its docket's. */
  fees: FeeAmount[];
}

/** What can be worked out from the typed figures. Weights are in the farm's unit, to 1 decimal. */
export interface PriceFigures {
  totalCents?: number;
  perHeadE4?: number;
  /** Per kg or lb, or per 100 of them when the record is priced that way. */
  perWeightE4?: number;
  totalWeight?: number;
  averageWeight?: number;
  carcassWeight?: number;
  averageCarcassWeight?: number;
  /** The carcass as a percentage of the live weight, to 1 decimal. */
  yieldE4?: number;
}

const MICRO_PER_UNIT = 1_000_000;
const MOST_ROUNDING_CENTS = 5;

/** In millionths, which hold an average weight times a decimal quantity exactly. */
function inMicro(
  quantityMilli: number,
  totalMilli?: number,
  averageMilli?: number,
): number | undefined {
  if (totalMilli) return totalMilli * ONE_MILLI;
  return averageMilli && quantityMilli ? averageMilli * quantityMilli : undefined;
}

/** The live weight. */
export function totalWeightMicro(record: PriceInput): number | undefined {
  return inMicro(record.quantityMilli, record.totalWeightMilli, record.averageWeightMilli);
}

export function carcassWeightMicro(record: PriceInput): number | undefined {
  return inMicro(record.quantityMilli, record.carcassWeightMilli, record.averageCarcassWeightMilli);
}

function pricedWeightMicro(record: PriceInput): number | undefined {
  return record.weightBasis === 'carcass' ? carcassWeightMicro(record) : totalWeightMicro(record);
}

/** A percentage to 1 decimal, from two whole numbers of one unit. */
export function yieldE4Of(carcass: number, live: number): number {
  return multiplyDivide(carcass, 1000, live) * (WHOLE_PERCENT_E4 / 1000);
}

/** A weight in millionths, as the 1 decimal that is shown. */
export function roundWeight(weightMicro: number): number {
  return multiplyDivide(weightMicro, 10, MICRO_PER_UNIT) / 10;
}

function quotedWeightMicro(record: PriceInput): number {
  return record.perHundredweight ? 100 * MICRO_PER_UNIT : MICRO_PER_UNIT;
}

/** The total in cents before any rounding: price × amount ÷ divisor. */
function exactTotal(
  record: PriceInput,
): [price: number, amount: number, divisor: number] | undefined {
  const { totalCents, pricePerHeadE4, pricePerWeightE4, quantityMilli } = record;
  if (pricePerHeadE4 !== undefined && quantityMilli) {
    return [pricePerHeadE4, quantityMilli, ONE_MILLI * E4_PER_CENT];
  }
  // A condemned line is worth nothing, and is often given no weight.
  if (pricePerWeightE4 === 0) return [0, 1, 1];
  const weightMicro = pricedWeightMicro(record);
  if (pricePerWeightE4 !== undefined && weightMicro) {
    return [pricePerWeightE4, weightMicro, quotedWeightMicro(record) * E4_PER_CENT];
  }
  return totalCents === undefined ? undefined : [totalCents, 1, 1];
}

/** With the tax in it where prices include that. Undefined while the trade has no price. */
export function typedTotalCents(record: PriceInput): number | undefined {
  const total = exactTotal(record);
  return total && multiplyDivide(...total);
}

/** The price of `share` out of `whole`, to the cent, from the unrounded total. */
function derivedRateE4(record: PriceInput, share: number, whole?: number): number | undefined {
  const total = exactTotal(record);
  if (!total || !whole) return undefined;
  const [price, amount, divisor] = total;
  const dividend = BigInt(price) * BigInt(amount) * BigInt(share);
  return divideBig(dividend, BigInt(divisor) * BigInt(whole)) * E4_PER_CENT;
}

function typedFeeCents({ basis, valueE4 }: Fee, quantityMilli: number, typedCents: number): number {
  if (basis === 'percent') return multiplyDivide(valueE4, typedCents, WHOLE_PERCENT_E4);
  const timesMilli = basis === 'perHead' ? quantityMilli : ONE_MILLI;
  return multiplyDivide(valueE4, timesMilli, ONE_MILLI * E4_PER_CENT);
}

/** A line's own fees as a sheet has them: on the same terms as its price, and even with none yet. */
export function typedFeesCents(line: PriceInput): number {
  const typedCents = typedTotalCents(line) ?? 0;
  return sumOf(line.fees ?? [], (fee) => typedFeeCents(fee, line.quantityMilli, typedCents));
}

/** Each fee is rounded by itself, and so is the tax on it, as on a docket. */
export function feeAmount(fee: Fee, trade: PriceInput, typedCents: number): FeeAmount {
  const typed = typedFeeCents(fee, trade.quantityMilli, typedCents);
  const { cents, taxCents } = withTax(typed, trade, fee.untaxed);
  return { label: fee.label, cents, taxCents };
}

/** How far the amount paid is above what was worked out. Fees can turn a sale into a bill. */
export function differenceOf(paidCents: number | undefined, workedCents: number): number {
  if (paidCents === undefined) return 0;
  return (workedCents < 0 ? -paidCents : paidCents) - workedCents;
}

/** A difference from the amount paid is rounding up to 5 cents, or a cent for each line. */
export function roundingOf(paidCents: number | undefined, workedCents: number, lines = 1): number {
  const differenceCents = differenceOf(paidCents, workedCents);
  return Math.abs(differenceCents) <= Math.max(MOST_ROUNDING_CENTS, lines) ? differenceCents : 0;
}

const UNPRICED: TradeAmounts = {
  grossCents: 0,
  grossTaxCents: 0,
  fees: [],
  feesCents: 0,
  netCents: 0,
  taxCents: 0,
  roundingCents: 0,
  payableCents: 0,
};

/** Fees come off a sale and go on a purchase. A trade with no price yet comes to nothing at all. */
export function tradeAmounts(record: PriceInput): TradeAmounts {
  const typedCents = typedTotalCents(record);
  if (typedCents === undefined) return UNPRICED;
  const { docketFees, docketShare } = record;
  const gross = withTax(typedCents, record, record.untaxed);
  const fees = record.fees?.map((fee) => feeAmount(fee, record, typedCents)) ?? [];
  docketShare?.fees.forEach(({ cents, taxCents }, at) => {
    fees.push({ label: docketFees?.[at]?.label ?? '', cents, taxCents });
  });

  const sign = record.kind === 'sale' ? -1 : 1;
  let feesCents = 0;
  let taxCents = gross.taxCents;
  for (const fee of fees) {
    feesCents += fee.cents;
    taxCents += sign * fee.taxCents;
  }
  const netCents = gross.cents + sign * feesCents;
  const roundingCents = docketShare
    ? (docketShare.roundingCents ?? 0)
    : roundingOf(record.amountPaidCents, netCents + taxCents);
  return {
    grossCents: gross.cents,
    grossTaxCents: gross.taxCents,
    fees,
    feesCents,
    netCents,
    taxCents,
    roundingCents,
    payableCents: netCents + taxCents + roundingCents,
  };
}

function averageOf(
  quantityMilli: number,
  totalMicro?: number,
  typedMilli?: number,
): number | undefined {
  if (totalMicro && quantityMilli)
    return multiplyDivide(totalMicro, 10, quantityMilli * ONE_MILLI) / 10;
  return typedMilli && roundWeight(typedMilli * ONE_MILLI);
}

/**
 * Fills in every figure that the typed ones settle, for a whole record or a half-filled form
 * (where a quantity of 0 is "not typed yet"). None is worked out from another rounded figure.
 */
export function priceFigures(record: PriceInput): PriceFigures {
  const { quantityMilli } = record;
  const [live, carcass] = [totalWeightMicro(record), carcassWeightMicro(record)];
  return {
    totalCents: typedTotalCents(record),
    perHeadE4: record.pricePerHeadE4 ?? derivedRateE4(record, ONE_MILLI, quantityMilli),
    perWeightE4:
      record.pricePerWeightE4 ??
      derivedRateE4(record, quotedWeightMicro(record), pricedWeightMicro(record)),
    totalWeight: live && roundWeight(live),
    averageWeight: averageOf(quantityMilli, live, record.averageWeightMilli),
    carcassWeight: carcass && roundWeight(carcass),
    averageCarcassWeight: averageOf(quantityMilli, carcass, record.averageCarcassWeightMilli),
    yieldE4: live && carcass && yieldE4Of(carcass, live),
  };
}
