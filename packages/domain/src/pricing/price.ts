import type { Fee, RecordInput } from '../model/record';
import { divideBig, multiplyDivide, ONE_MILLI, sumOf } from '../values/decimal';

export type PriceInput = Pick<
  RecordInput,
  | 'kind'
  | 'quantityMilli'
  | 'totalWeightMilli'
  | 'averageWeightMilli'
  | 'totalCents'
  | 'pricePerHeadE4'
  | 'pricePerWeightE4'
  | 'perHundredweight'
  | 'fees'
>;

export interface TradeAmounts {
  /** Zero while the trade has no price. */
  grossCents: number;
  fees: { label: string; cents: number }[];
  feesCents: number;
  netCents: number;
}

/** What can be worked out from the typed figures. Weights are in the farm's unit, to 1 decimal. */
export interface PriceFigures {
  totalCents?: number;
  perHeadE4?: number;
  /** Per kg or lb, or per 100 of them when the record is priced that way. */
  perWeightE4?: number;
  totalWeight?: number;
  averageWeight?: number;
}

const E4_PER_CENT = 100;
const MICRO_PER_UNIT = 1_000_000;

/** In millionths, which hold an average weight times a decimal quantity exactly. */
export function totalWeightMicro(record: PriceInput): number | undefined {
  const { totalWeightMilli, averageWeightMilli, quantityMilli } = record;
  if (totalWeightMilli) return totalWeightMilli * ONE_MILLI;
  return averageWeightMilli && quantityMilli ? averageWeightMilli * quantityMilli : undefined;
}

/** A weight in millionths, as the 1 decimal that is shown. */
export function roundWeight(weightMicro: number): number {
  return multiplyDivide(weightMicro, 10, MICRO_PER_UNIT) / 10;
}

function pricedWeightMicro(record: PriceInput): number {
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
  const weightMicro = totalWeightMicro(record);
  if (pricePerWeightE4 !== undefined && weightMicro) {
    return [pricePerWeightE4, weightMicro, pricedWeightMicro(record) * E4_PER_CENT];
  }
  return totalCents === undefined ? undefined : [totalCents, 1, 1];
}

function totalCentsOf(record: PriceInput): number | undefined {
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

function feeCents({ basis, valueE4 }: Fee, quantityMilli: number, grossCents: number): number {
  if (basis === 'percent') return multiplyDivide(valueE4, grossCents, 100 * 10_000);
  const timesMilli = basis === 'perHead' ? quantityMilli : ONE_MILLI;
  return multiplyDivide(valueE4, timesMilli, ONE_MILLI * E4_PER_CENT);
}

/** Fees come off a sale and go on a purchase. Each is rounded by itself, as on a docket. */
export function tradeAmounts(record: PriceInput): TradeAmounts {
  const grossCents = totalCentsOf(record) ?? 0;
  const fees = (record.fees ?? []).map((fee) => ({
    label: fee.label,
    cents: feeCents(fee, record.quantityMilli, grossCents),
  }));
  const feesCents = sumOf(fees, (fee) => fee.cents);
  const netCents = record.kind === 'sale' ? grossCents - feesCents : grossCents + feesCents;
  return { grossCents, fees, feesCents, netCents };
}

/**
 * Fills in every figure that the typed ones settle, for a whole record or a half-filled form
 * (where a quantity of 0 is "not typed yet"). None is worked out from another rounded figure.
 */
export function priceFigures(record: PriceInput): PriceFigures {
  const { quantityMilli, averageWeightMilli } = record;
  const weightMicro = totalWeightMicro(record);
  let averageWeight = averageWeightMilli && roundWeight(averageWeightMilli * ONE_MILLI);
  if (weightMicro && quantityMilli) {
    averageWeight = multiplyDivide(weightMicro, 10, quantityMilli * ONE_MILLI) / 10;
  }
  return {
    totalCents: totalCentsOf(record),
    perHeadE4: record.pricePerHeadE4 ?? derivedRateE4(record, ONE_MILLI, quantityMilli),
    perWeightE4:
      record.pricePerWeightE4 ?? derivedRateE4(record, pricedWeightMicro(record), weightMicro),
    totalWeight: weightMicro && roundWeight(weightMicro),
    averageWeight,
  };
}
