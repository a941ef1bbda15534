import type { StockRecord } from '../model/record';
import { nameKey } from '../model/setup';
import { KINDS } from '../records/kinds';
import { shiftMonths, toDayNumber } from '../values/day';
import { sameWeight, type Weight } from './weight';

/** What a record can single out at a place: a mob, or the animals of one arrival that are in none. */
export type GroupKey = string;

export type Which = Pick<StockRecord, 'mob' | 'groupId'>;

/** Starts a mob's key, and no record's id. */
export const MOB = '#';

/** A mob with no name: whatever could be left of the unnamed groups that the book no longer lists. */
export const UNLISTED: GroupKey = mobKey('');

export function mobKey(mob: string): GroupKey {
  return MOB + nameKey(mob);
}

export function isMob(group: GroupKey): boolean {
  return group[0] === MOB;
}

/** Undefined for a record that could mean any of the animals at its place. */
export function groupMeant({ mob, groupId }: Which): GroupKey | undefined {
  return mob === undefined ? groupId : mobKey(mob);
}

/** Animals that arrived together, or the part of them that is at one place. */
export interface Cohort {
  /** A day number. For an unknown age, the day of arrival, which is how it is drawn. */
  bornOn: number;
  ageKnown: boolean;
  /** The day number and day order of the arrival, which settle ties of age. */
  madeOn: number;
  madeOrder: number;
  quantityMilli: number;
  /** How many came, and so the most that there can be of an unnamed group. */
  arrivedMilli: number;
  weight: Weight | undefined;
  group: GroupKey;
  /** As it was typed. */
  mob: string | undefined;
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
    arrivedMilli: quantityMilli,
    weight,
    group: groupMeant(record) ?? record.id,
    mob: record.mob,
  };
}

/** Field by field, since a spread is slower and every move copies each cohort that it takes. */
export function copyOf(cohort: Cohort, quantityMilli: number): Cohort {
  const { bornOn, ageKnown, madeOn, madeOrder, arrivedMilli, weight, group, mob } = cohort;
  return { bornOn, ageKnown, madeOn, madeOrder, quantityMilli, arrivedMilli, weight, group, mob };
}

/** Oldest first, then the cohort made first. */
export function compareDrawOrder(a: Cohort, b: Cohort): number {
  return a.bornOn - b.bornOn || a.madeOn - b.madeOn || a.madeOrder - b.madeOrder;
}

/** Parts that nothing tells apart are kept as one, so that mobs do not splinter over the years. */
export function isSamePart(a: Cohort, b: Cohort): boolean {
  return (
    a.madeOrder === b.madeOrder &&
    compareDrawOrder(a, b) === 0 &&
    a.ageKnown === b.ageKnown &&
    a.group === b.group &&
    sameWeight(a.weight, b.weight)
  );
}
