import type { StockRecord } from '../model/record';
import { type GroupKey, groupMeant } from './cohort';
import { Cohorts, type Taken } from './cohorts';
import type { Place } from './placement';
import type { Stays } from './stays';
import type { Lot } from './tagged/lot';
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
  openWeighings: readonly { group?: GroupKey; weight: Weight }[];
  stays: Stays;
  /** The tagged animals that are here, or were when last heard of. */
  tagged: Lot[] | undefined;
}

export const NO_WEIGHINGS: Holding['openWeighings'] = [];

export function emptyHolding(stockTypeId: string, locationId: string | undefined): Holding {
  return {
    stockTypeId,
    locationId,
    quantityMilli: 0,
    cohorts: new Cohorts(),
    withholding: undefined,
    openWeighings: NO_WEIGHINGS,
    stays: [],
    tagged: undefined,
  };
}

/** The most that could be withheld among animals on their way to a place. */
export interface Carried {
  all: Withheld;
  /** A group that is not here has none. */
  byGroup: Map<GroupKey, Withheld>;
  strays: Withheld;
}

export function carriedBy(group: GroupKey, all: Withheld): Carried | undefined {
  return all === NONE_WITHHELD
    ? undefined
    : { all, byGroup: new Map([[group, all]]), strays: NONE_WITHHELD };
}

/** The cohorts add up to the quantity. They fill any shortfall first. */
export function receive(
  holding: Holding,
  arriving: Taken,
  quantityMilli: number,
  carried?: Carried,
): void {
  const { cohorts } = holding;
  const withholding = carried
    ? (holding.withholding ??= new Withholding(cohorts))
    : holding.withholding;
  withholding?.arrive(arriving, quantityMilli, carried?.byGroup);
  cohorts.add(arriving);
  if (holding.quantityMilli < 0) cohorts.take(-holding.quantityMilli);
  holding.quantityMilli += quantityMilli;
  holding.openWeighings = NO_WEIGHINGS;
  if (!withholding || !carried) return;
  withholding.state.all = plus(withholding.all, carried.all);
  withholding.state.strays = plus(withholding.state.strays, carried.strays);
  withholding.tighten();
}

export function endWithholding(holding: Holding): void {
  holding.withholding = undefined;
  holding.cohorts.relax();
}

/** A treatment of a group that the book does not have here could have been of any that it has. */
export function treat(holding: Holding, treatment: StockRecord, groupIsLost: boolean): void {
  const { cohorts } = holding;
  const group = groupIsLost ? undefined : groupMeant(treatment);
  const mostMilli = Math.min(treatment.quantityMilli || Infinity, cohorts.mostOf(group));
  withhold(holding, withheldBy(treatment, mostMilli), group);
}

export function withhold(holding: Holding, added: Withheld, group?: GroupKey): void {
  if (added !== NONE_WITHHELD && holding.quantityMilli > 0)
    (holding.withholding ??= new Withholding(holding.cohorts)).treat(added, group);
}
