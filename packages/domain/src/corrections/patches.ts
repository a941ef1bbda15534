import { ageInMonths } from '../ledger/age';
import { orderBetween } from '../ledger/day-order';
import { asKind, type StockRecord } from '../model/record';
import { toDayNumber } from '../values/day';
import { multiplyDivide, sumOfQuantities } from '../values/decimal';
import type { RecordPatch } from './book';
import type { Mend } from './check';

/** The average weight stays as it was. */
export function withQuantity(record: StockRecord, quantityMilli: number): RecordPatch {
  const { totalWeightMilli: total } = record;
  return {
    quantityMilli,
    totalWeightMilli: total && multiplyDivide(total, quantityMilli, record.quantityMilli),
  };
}

export function justAfter(record: StockRecord, { date, dayOrder }: StockRecord): RecordPatch {
  const { lastDoseOn } = record;
  return {
    date,
    dayOrder: dayOrder + 1,
    lastDoseOn: lastDoseOn && lastDoseOn > date ? lastDoseOn : undefined,
  };
}

/** The animals were younger then. */
export function aheadOf(record: StockRecord, { date, dayOrder }: StockRecord): RecordPatch {
  const { ageMonths } = record;
  const months = ageInMonths(toDayNumber(date), toDayNumber(record.date));
  return {
    date,
    dayOrder: orderBetween(undefined, dayOrder),
    ageMonths: ageMonths && Math.max(0, ageMonths - months),
  };
}

const NOT_COUNTED = { totalWeightMilli: undefined, averageWeightMilli: undefined, mob: undefined };

/** Makes one count of a place's opening records. */
export function asCount(openings: readonly StockRecord[], nowMs: number): Mend {
  const count = { ...asKind('count'), ...NOT_COUNTED, quantityMilli: sumOfQuantities(openings) };
  return openings.map((record, index) => ({ record, patch: index ? { deletedAt: nowMs } : count }));
}
