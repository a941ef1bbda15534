import { comparePositions } from '../ledger/placement';
import type { LedgerSource } from '../ledger/source';
import type { StockRecord } from '../model/record';
import type { Day } from '../values/day';
import { CENTS, E4, MILLI, multiplyDivide } from '../values/decimal';

export type Valuation = StockRecord & { valueE4: number };

/** The valuation in force, by stock type. */
export type Values = Map<string, Valuation>;

export function isValuation(record: StockRecord): record is Valuation {
  return record.valueE4 !== undefined;
}

/** As that day ends. */
export async function valuesAsAt(
  source: Pick<LedgerSource, 'valuesOn'>,
  day: Day,
): Promise<Values> {
  const latest = (await source.valuesOn(day)).filter(isValuation).sort(comparePositions);
  return new Map(latest.map((valuation) => [valuation.stockTypeId, valuation]));
}

/** Undefined, and never 0, for stock that has no value. */
export function worthCents(quantityMilli: number, valueE4: number | undefined): number | undefined {
  if (quantityMilli === 0) return 0;
  return valueE4 === undefined
    ? undefined
    : multiplyDivide(quantityMilli, valueE4, 10 ** (MILLI + E4 - CENTS));
}

/** Undefined when any part is. */
export function sumIfKnown(parts: readonly (number | undefined)[]): number | undefined {
  return parts.reduce(
    (sum, part) => (sum === undefined || part === undefined ? undefined : sum + part),
    0,
  );
}

export function less(cents: number | undefined): number | undefined {
  return cents && -cents;
}
