import type { Day } from '../values/day';
import { type Cohort, compareDrawOrder, isSamePart } from './cohort';
import type { Place } from './entry';
import type { Stays } from './stays';
import type { Weight } from './weight';
import { combineWithholdings, type Withholdings } from './withholding';

/** What there is of one stock type at one location. */
export interface Holding extends Place {
  /** Below zero when devices that were apart took more than there was. */
  quantityMilli: number;
  /** In the order that they are drawn. They add up to the quantity, or to none in a shortfall. */
  cohorts: Cohort[];
  /** The latest weighing, until stock comes or goes. Another on the same day joins it. */
  openWeighing: Weight | undefined;
  stays: Stays;
}

export function emptyHolding(stockTypeId: string, locationId: string | undefined): Holding {
  return {
    stockTypeId,
    locationId,
    quantityMilli: 0,
    cohorts: [],
    openWeighing: undefined,
    stays: [],
  };
}

/** Takes from the front of the list, splitting the last cohort that it reaches. */
function takeOldest(cohorts: Cohort[], quantityMilli: number): Cohort[] {
  let wanted = quantityMilli;
  let whole = 0;
  let next = cohorts[0];
  while (next && next.quantityMilli <= wanted) {
    wanted -= next.quantityMilli;
    next = cohorts[++whole];
  }
  const taken = cohorts.splice(0, whole);
  if (next && wanted > 0) {
    next.quantityMilli -= wanted;
    taken.push({ ...next, quantityMilli: wanted });
  }
  return taken;
}

function joinSameParts(cohorts: readonly Cohort[]): Cohort[] {
  const joined: Cohort[] = [];
  let last: Cohort | undefined;
  for (const cohort of cohorts) {
    if (last?.madeOrder === cohort.madeOrder && isSamePart(last, cohort)) {
      last.quantityMilli += cohort.quantityMilli;
    } else {
      joined.push((last = cohort));
    }
  }
  return joined;
}

/** Of two parts of one cohort, the one here longest stays first. */
function insert(cohorts: Cohort[], part: Cohort): void {
  let at = 0;
  let end = cohorts.length;
  // The search starts at the youngest, since most arrivals go last.
  for (let probe = end - 1; at < end; probe = (at + end) >> 1) {
    if (compareDrawOrder(cohorts[probe] ?? part, part) <= 0) at = probe + 1;
    else end = probe;
  }
  const before = at > 0 ? cohorts[at - 1] : undefined;
  if (before && isSamePart(before, part)) before.quantityMilli += part.quantityMilli;
  else if (at === cohorts.length) cohorts.push(part);
  else cohorts.splice(at, 0, part);
}

/** Gives the cohorts drawn, which come to less than the quantity in a shortfall. */
export function draw(holding: Holding, quantityMilli: number): Cohort[] {
  holding.quantityMilli -= quantityMilli;
  holding.openWeighing = undefined;
  return takeOldest(holding.cohorts, quantityMilli);
}

/** `arriving` is in draw order and adds up to the quantity. It fills any shortfall first. */
export function receive(holding: Holding, arriving: Cohort[], quantityMilli: number): void {
  if (holding.quantityMilli < 0) takeOldest(arriving, -holding.quantityMilli);
  holding.quantityMilli += quantityMilli;
  holding.openWeighing = undefined;
  for (const part of arriving) insert(holding.cohorts, part);
}

export function weigh(holding: Holding, weight: Weight): void {
  for (const cohort of holding.cohorts) cohort.weight = weight;
  holding.cohorts = joinSameParts(holding.cohorts);
  holding.openWeighing = holding.cohorts.length > 0 ? weight : undefined;
}

export function withhold(holding: Holding, added: Withholdings, day: Day): void {
  const combined = new Map<Withholdings, Withholdings>();
  for (const cohort of holding.cohorts) {
    const before = cohort.withheld;
    if (!combined.has(before)) combined.set(before, combineWithholdings(before, added, day));
    cohort.withheld = combined.get(before);
  }
}

/** Nobody knows which animals of a mixed mob are about to be moved, so all are marked alike. */
export function shareWithholdings(holding: Holding, day: Day): void {
  let shared: Withholdings;
  let previous: Withholdings;
  for (const { withheld } of holding.cohorts) {
    if (!withheld || withheld === previous) continue;
    shared = combineWithholdings(shared, withheld, day);
    previous = withheld;
  }
  if (previous) for (const cohort of holding.cohorts) cohort.withheld = shared;
}
