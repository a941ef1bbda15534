import type { StockRecord } from '../model/record';
import { KINDS } from '../records/kinds';
import { shiftMonths, toDayNumber } from '../values/day';
import { sameWeight, type Weight } from './weight';
import { sameWithholdings, type Withholdings } from './withholding';

/** Animals that arrived together, or the part of them that is at one place. */
export interface Cohort {
  /** A day number. For an unknown age, the day of arrival, which is how it is drawn. */
  bornOn: number;
  ageKnown: boolean;
  /** The day number and day order of the arrival, which settle ties of age. */
  madeOn: number;
  madeOrder: number;
  quantityMilli: number;
  weight: Weight | undefined;
  withheld: Withholdings;
}

/** Stock that `record` brings in. Only an arrival can give it an age. */
export function newCohort(record: StockRecord, quantityMilli: number, weight?: Weight): Cohort {
  const madeOn = toDayNumber(record.date);
  const typedAge = KINDS[record.kind].takesAge ? record.ageMonths : undefined;
  return {
    bornOn: typedAge ? shiftMonths(madeOn, -typedAge) : madeOn,
    ageKnown: typedAge !== undefined || record.kind === 'birth',
    madeOn,
    madeOrder: record.dayOrder,
    quantityMilli,
    weight,
    withheld: undefined,
  };
}

/** Oldest first, then the cohort made first. */
export function compareDrawOrder(a: Cohort, b: Cohort): number {
  return a.bornOn - b.bornOn || a.madeOn - b.madeOn || a.madeOrder - b.madeOrder;
}

/** Parts that nothing tells apart are kept as one, so that mobs do not splinter over the years. */
export function isSamePart(a: Cohort, b: Cohort): boolean {
  return (
    compareDrawOrder(a, b) === 0 &&
    a.ageKnown === b.ageKnown &&
    sameWeight(a.weight, b.weight) &&
    sameWithholdings(a.withheld, b.withheld)
  );
}
