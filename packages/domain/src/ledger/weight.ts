import type { StockRecord } from '../model/record';
import { toDayNumber } from '../values/day';
import { ONE_MILLI } from '../values/decimal';

/** A mean weight kept as total ÷ head, so that it is never rounded. */
export interface Weight {
  totalMilli: number;
  head: number;
  dayNumber: number;
}

/** A decimal quantity is never livestock. */
export function liveWeightOf(record: StockRecord): Weight | undefined {
  const head = record.quantityMilli / ONE_MILLI;
  const totalMilli = record.totalWeightMilli ?? (record.averageWeightMilli ?? 0) * head;
  if (!totalMilli || !head || !Number.isInteger(head)) return undefined;
  return { totalMilli, head, dayNumber: toDayNumber(record.date) };
}

export function combineWeights(a: Weight, b: Weight): Weight {
  return { totalMilli: a.totalMilli + b.totalMilli, head: a.head + b.head, dayNumber: b.dayNumber };
}

export function sameWeight(a: Weight | undefined, b: Weight | undefined): boolean {
  if (!a || !b) return a === b;
  return a.totalMilli === b.totalMilli && a.head === b.head && a.dayNumber === b.dayNumber;
}
