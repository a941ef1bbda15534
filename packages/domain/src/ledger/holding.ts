import type { StockRecord } from '../model/record';
import { type Cohort, type GroupKey, groupMeant, UNLISTED } from './cohort';
import { Cohorts } from './cohorts';
import type { Place } from './entry';
import type { Stays } from './stays';
import type { Weight } from './weight';
import { NONE_WITHHELD, plus, type Withheld, withheldBy } from './withheld';
import { Withholding } from './withholding';

/** What there is of one stock type at one location. */
export interface Holding extends Place {
  /** Below zero when devices that were apart took more than there was. */
  quantityMilli: number;
  /** They add up to the quantity, or to none in a shortfall. */
  cohorts: Cohorts;
  /** Absent while nothing here is withheld. */
  withholding: Withholding | undefined;
  /** The latest weighing of all here or of each group, until stock comes or goes. Another that day joins it. */
  openWeighings: { group?: GroupKey; weight: Weight }[];
  stays: Stays;
}

export function emptyHolding(stockTypeId: string, locationId: string | undefined): Holding {
  return {
    stockTypeId,
    locationId,
    quantityMilli: 0,
    cohorts: new Cohorts(),
    withholding: undefined,
    openWeighings: [],
    stays: [],
  };
}

/** What is known of one group among animals that are on their way. */
export interface TravellingGroup {
  group: GroupKey;
  quantityMilli: number;
  mostMilli: number;
  withheld: Withheld;
}

/** Animals on their way to a place. */
export interface Travelling {
  /** In draw order. */
  cohorts: Cohort[];
  groups: TravellingGroup[];
  withheld: Withheld;
  strays: Withheld;
}

/** For cohorts that are all of one group. */
export function asOneGroup(
  cohorts: Cohort[],
  quantityMilli: number,
  withheld = NONE_WITHHELD,
): Travelling {
  const groups = [
    { group: cohorts[0]?.group ?? UNLISTED, quantityMilli, mostMilli: quantityMilli, withheld },
  ];
  return { cohorts, groups, withheld, strays: NONE_WITHHELD };
}

/** The cohorts add up to the quantity. They fill any shortfall first. */
export function receive(holding: Holding, arriving: Travelling, quantityMilli: number): void {
  const { cohorts } = holding;
  if (arriving.withheld !== NONE_WITHHELD) holding.withholding ??= new Withholding(cohorts);
  const { withholding } = holding;
  for (const each of arriving.groups)
    withholding?.arrive(each.group, each.withheld, each.mostMilli);
  for (const { group, mostMilli, quantityMilli: milli } of arriving.groups) {
    if (mostMilli > milli) cohorts.doubt(group, mostMilli - milli);
  }
  for (const part of arriving.cohorts) cohorts.add(part);
  if (holding.quantityMilli < 0) cohorts.take(cohorts.sharesOf(-holding.quantityMilli));
  holding.quantityMilli += quantityMilli;
  holding.openWeighings.length = 0;
  if (!withholding) return;
  withholding.state.all = plus(withholding.all, arriving.withheld);
  withholding.state.strays = plus(withholding.state.strays, arriving.strays);
  if (arriving.withheld !== NONE_WITHHELD) withholding.tighten();
}

/** A treatment of a group that the book does not have here could have been of any that it has. */
export function treat(holding: Holding, treatment: StockRecord, groupIsLost: boolean): void {
  const { cohorts } = holding;
  const group = groupIsLost ? undefined : groupMeant(treatment);
  const mostMilli = Math.min(treatment.quantityMilli || Infinity, cohorts.mostOf(group));
  const added = withheldBy(treatment, mostMilli);
  if (added !== NONE_WITHHELD)
    (holding.withholding ??= new Withholding(cohorts)).treat(added, group);
}
