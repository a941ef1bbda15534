import type { StockRecord } from '../model/record';
import { KINDS } from '../records/kinds';
import { type Day, fromDayNumber } from '../values/day';
import type { Format } from '../values/format';
import type { Cohort, GroupKey, Which } from './cohort';
import type { Holding } from './holding';
import { groupFigures, type StockFigures } from './stock-on-hand';
import { describeAgeRange } from './stock-words';

/** A mob, or the animals of one arrival that are in none. */
export interface Group extends StockFigures {
  /** What a record holds to mean it. */
  which: Which;
  /** The day that its oldest came onto the farm. */
  cameOn: Day;
  /** How an unnamed group came, where its record has been looked up. */
  cameBy?: StockRecord['kind'];
}

/** One season's young are born up to about this many months apart. */
const ALIKE_MONTHS = 3;
const ALIKE_WEIGHT_RATIO = 1.15;

/** Oldest first. */
export function groupsOf(holding: Holding, day: Day): Group[] {
  const oldest = new Map<GroupKey, Cohort>();
  for (const cohort of holding.cohorts.list())
    if (!oldest.has(cohort.group)) oldest.set(cohort.group, cohort);
  const figuresOf = groupFigures(day);
  return [...oldest].map(([group, { mob, madeOn }]) => ({
    which: mob === undefined ? { groupId: group } : { mob },
    cameOn: fromDayNumber(madeOn),
    ...figuresOf(holding, group),
  }));
}

function spreadOf(figures: readonly number[]): [least: number, most: number] {
  return figures.reduce(
    ([least, most], each) => [Math.min(least, each), Math.max(most, each)],
    [Infinity, 0],
  );
}

/** Whether it could matter which of them a record means: by name, age, weight or withholding. */
export function groupsDiffer(groups: readonly Group[]): boolean {
  const sorts = new Set(
    groups.map(({ which, ageMonths, withheld }) =>
      [which.mob, !ageMonths, withheld?.products[0].clearOn].join(),
    ),
  );
  const [youngest, oldest] = spreadOf(groups.flatMap(({ ageMonths }) => ageMonths?.oldest ?? []));
  const [lightest, heaviest] = spreadOf(
    groups.flatMap(({ averageWeight }) => averageWeight?.weight ?? []),
  );
  return (
    sorts.size > 1 || oldest - youngest > ALIKE_MONTHS || heaviest > lightest * ALIKE_WEIGHT_RATIO
  );
}

/** A move of part of a place starts on the group of exactly that size, if there is just one. */
export function startingGroup(groups: readonly Group[], quantityMilli: number): Group | undefined {
  const [only, other] = groups.filter((group) => group.quantityMilli === quantityMilli);
  return other ? undefined : only;
}

/** "Tops" or "Bought 1 Oct 2026", and "7 months, 230.0 kg". */
export function describeGroup(
  { which, cameOn, cameBy, ageMonths, averageWeight }: Group,
  weightUnit: 'kg' | 'lb',
  format: Format,
): { label: string; detail: string } {
  const came =
    cameBy && KINDS[cameBy].effect === 'in' && cameBy !== 'opening'
      ? KINDS[cameBy].title.replace('#', '').trim()
      : 'on hand since';
  const figures = [
    ageMonths && describeAgeRange(ageMonths),
    averageWeight && format.weight(averageWeight.weight, weightUnit),
  ];
  return {
    label: which.mob ?? `${came.charAt(0).toUpperCase()}${came.slice(1)} ${format.day(cameOn)}`,
    detail: figures.filter(Boolean).join(', '),
  };
}
