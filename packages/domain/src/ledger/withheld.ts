import type { StockRecord } from '../model/record';
import type { Day } from '../values/day';
import { ONE_MILLI } from '../values/decimal';
import { clearDayOf, type Period, PERIODS } from './placement';

/** At most this many are withheld until `clearOn`, which is that treatment's clear day. */
export type Step = readonly [clearOn: Day, quantityMilli: number, treatmentId: string];

/** The soonest day first, so the quantities fall. */
type Steps = readonly Step[];

/**
 * The most of some animals that could be withheld, from day to day: for each period ("meat"), and
 * for each product in it ("meat:Drench", or "meat=Drench" where it was given by tag). One is shared
 * freely, so it is never changed.
 */
export type Withheld = Readonly<Record<string, Steps>>;

export const NONE_WITHHELD: Withheld = {};

const NO_STEPS: Steps = [];

type Operation = (aMilli: number, bMilli: number) => number;

/** Where both have a step on one day, it names the treatment of `a`. */
function combineSteps(a: Steps, b: Steps, operation: Operation): Steps {
  const steps: Step[] = [];
  let inA = 0;
  let inB = 0;
  for (;;) {
    const ofA = a[inA];
    const ofB = b[inB];
    const next = ofA && (!ofB || ofA[0] <= ofB[0]) ? ofA : ofB;
    const milli = operation(ofA?.[1] ?? 0, ofB?.[1] ?? 0);
    if (!next || milli <= 0) return steps;
    if (steps[steps.length - 1]?.[1] === milli) steps.pop();
    steps.push(milli === next[1] ? next : [next[0], milli, next[2]]);
    if (ofA?.[0] === next[0]) inA++;
    if (ofB?.[0] === next[0]) inB++;
  }
}

/**
 * Gives `a` itself where nothing changed, which lets later work on it be skipped. With one product,
 * its steps and its period's are one list, and so are worked out once.
 */
function combine<Given>(
  a: Withheld,
  b: Withheld,
  join: (ofA: Steps, ofB: Steps, given: Given) => Steps,
  given?: Given,
): Withheld {
  let changed: Record<string, Steps> | undefined;
  let lastA, lastB;
  let joined = NO_STEPS;
  let hasAny = false;
  for (const key in a) {
    const ofA = a[key] as Steps;
    const ofB = b === a ? ofA : (b[key] ?? NO_STEPS);
    if (ofA !== lastA || ofB !== lastB) joined = join((lastA = ofA), (lastB = ofB), given as Given);
    hasAny ||= joined.length > 0;
    if (joined !== ofA) (changed ??= { ...a })[key] = joined;
  }
  return hasAny ? (changed ? withoutCleared(changed) : a) : NONE_WITHHELD;
}

function withoutCleared(withheld: Withheld): Withheld {
  for (const key in withheld) {
    if (withheld[key]?.length === 0)
      return Object.fromEntries(Object.entries(withheld).filter(([, steps]) => steps.length > 0));
  }
  return withheld;
}

function addSteps(a: Steps, b: Steps): Steps {
  return combineSteps(a, b, (x, y) => x + y);
}

/** Most often `a` is the lesser throughout, and is kept as it is. */
function lesserSteps(a: Steps, b: Steps): Steps {
  let inB = b.length - 1;
  for (let inA = a.length - 1; a !== b && inA >= 0; inA--) {
    const step = a[inA] as Step;
    while (inB > 0 && (b[inB - 1] as Step)[0] >= step[0]) inB--;
    const limit = b[inB];
    if (!limit || limit[0] < step[0] || limit[1] < step[1]) return combineSteps(a, b, Math.min);
  }
  return a;
}

/** For two sets of animals together, or for two treatments that may have been of different ones. */
export function plus(a: Withheld, b: Withheld): Withheld {
  if (a === NONE_WITHHELD) return b;
  return b === NONE_WITHHELD ? a : { ...a, ...combine(b, a, addSteps) };
}

/** Takes back what `plus` added. */
export function minus(a: Withheld, b: Withheld): Withheld {
  if (b === NONE_WITHHELD) return a;
  return combine(a, b, (ofA, ofB) => combineSteps(ofA, ofB, (x, y) => x - y));
}

/** For two limits on the same animals. */
export function lesser(a: Withheld, b: Withheld): Withheld {
  return a === b || a === NONE_WITHHELD ? a : combine(a, b, lesserSteps);
}

function capSteps(steps: Steps, _: Steps, quantityMilli: number): Steps {
  if ((steps[0]?.[1] ?? 0) <= quantityMilli) return steps;
  let at = steps.length - 1;
  while ((steps[at] as Step)[1] < quantityMilli) at--;
  const kept = steps.slice(at);
  const capped = steps[at] as Step;
  kept[0] = [capped[0], quantityMilli, capped[2]];
  return kept;
}

export function atMost(withheld: Withheld, quantityMilli: number): Withheld {
  if (quantityMilli <= 0 || withheld === NONE_WITHHELD) return NONE_WITHHELD;
  return combine(withheld, withheld, capSteps, quantityMilli);
}

/** For animals that turn up beside `sizeMilli` others: whatever all of those could have had. */
export function sharedByAll(withheld: Withheld, sizeMilli: number, foundMilli: number): Withheld {
  return combine(withheld, withheld, (steps) =>
    combineSteps(steps, [], (milli) => (milli >= sizeMilli ? foundMilli : 0)),
  );
}

function stepsAfter(steps: Steps, _: Steps, day: Day): Steps {
  return (steps[0]?.[0] ?? day) > day ? steps : steps.filter(([clearOn]) => clearOn > day);
}

export function stillOn(withheld: Withheld, day: Day): Withheld {
  return combine(withheld, withheld, stepsAfter, day);
}

export function withheldBy(treatment: StockRecord, quantityMilli: number, byTag = false): Withheld {
  const withheld: Record<string, Steps> = {};
  for (const period of PERIODS) {
    const clearOn = clearDayOf(treatment, period);
    if (!clearOn || quantityMilli <= 0) continue;
    const steps: Steps = [[clearOn, quantityMilli, treatment.id]];
    withheld[period] = withheld[`${period}${byTag ? '=' : ':'}${treatment.product ?? ''}`] = steps;
  }
  return stillOn(withheld, treatment.date);
}

/** What any one of them could have had, which leaves out what was given to others by tag. */
export function ofAnyOne(withheld: Withheld): Withheld {
  let any = NONE_WITHHELD;
  for (const [key, steps] of Object.entries(withheld)) {
    const period = PERIODS.find((each) => key.startsWith(`${each}:`));
    if (period) any = plus(any, { [period]: steps, [key]: steps });
  }
  return atMost(any, ONE_MILLI);
}

export function withheldMilli(withheld: Withheld, day: Day, period: Period = 'meat'): number {
  return withheld[period]?.find(([clearOn]) => clearOn > day)?.[1] ?? 0;
}

/** Which treatments they name makes no difference. */
export function same(a: Withheld, b: Withheld): boolean {
  const sameSteps = ([key, steps]: [string, Steps]): boolean =>
    steps.length === b[key]?.length &&
    b[key].every(([clearOn, milli], at) => clearOn === steps[at]?.[0] && milli === steps[at][1]);
  return (
    a === b ||
    (Object.keys(a).length === Object.keys(b).length && Object.entries(a).every(sameSteps))
  );
}
