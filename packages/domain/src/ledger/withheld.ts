import type { StockRecord } from '../model/record';
import { type Day, LAST_DAY } from '../values/day';
import { clearDayOf, type Period, PERIODS } from './entry';

/** At most this many are withheld until `clearOn`, which is that treatment's clear day. */
export type Step = readonly [clearOn: Day, quantityMilli: number, treatmentId: string];

/** The soonest day first, so the quantities fall. */
type Steps = readonly Step[];

/**
 * The most of some animals that could be withheld, from day to day: for each period ("meat"), and
 * for each product in it ("meat:Drench"). One is shared freely, so it is never changed.
 */
export type Withheld = Readonly<Record<string, Steps>>;

export const NONE_WITHHELD: Withheld = {};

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

/** Gives `withheld` itself where nothing changed, which lets later work on it be skipped. */
function mapSteps(withheld: Withheld, change: (steps: Steps, key: string) => Steps): Withheld {
  let changed: Record<string, Steps> | undefined;
  let differs = false;
  for (const key in withheld) {
    const steps = change(withheld[key] ?? [], key);
    differs ||= steps !== withheld[key];
    if (steps.length > 0) (changed ??= {})[key] = steps;
  }
  if (!changed) return NONE_WITHHELD;
  return differs ? changed : withheld;
}

/** For two sets of animals together, or for two treatments that may have been of different ones. */
export function plus(a: Withheld, b: Withheld): Withheld {
  if (a === NONE_WITHHELD) return b;
  if (b === NONE_WITHHELD) return a;
  return {
    ...a,
    ...mapSteps(b, (steps, key) => combineSteps(steps, a[key] ?? [], (x, y) => x + y)),
  };
}

/** Takes back what `plus` added. */
export function minus(a: Withheld, b: Withheld): Withheld {
  if (b === NONE_WITHHELD) return a;
  return mapSteps(a, (steps, key) => combineSteps(steps, b[key] ?? [], (x, y) => x - y));
}

/** For two limits on the same animals. */
export function lesser(a: Withheld, b: Withheld): Withheld {
  if (a === b) return a;
  return mapSteps(a, (steps, key) => combineSteps(steps, b[key] ?? [], Math.min));
}

export function atMost(withheld: Withheld, quantityMilli: number): Withheld {
  if (quantityMilli <= 0 || withheld === NONE_WITHHELD) return NONE_WITHHELD;
  // Past any clear day, however late a course's last dose is dated.
  const limit: Steps = [[`9${LAST_DAY}`, quantityMilli, '']];
  return mapSteps(withheld, (steps) =>
    (steps[0]?.[1] ?? 0) > quantityMilli ? combineSteps(steps, limit, Math.min) : steps,
  );
}

/** For animals that turn up beside `sizeMilli` others: whatever all of those could have had. */
export function sharedByAll(withheld: Withheld, sizeMilli: number, foundMilli: number): Withheld {
  return mapSteps(withheld, (steps) =>
    combineSteps(steps, [], (milli) => (milli >= sizeMilli ? foundMilli : 0)),
  );
}

export function stillOn(withheld: Withheld, day: Day): Withheld {
  return mapSteps(withheld, (steps) =>
    (steps[0]?.[0] ?? day) > day ? steps : steps.filter(([clearOn]) => clearOn > day),
  );
}

export function withheldBy(treatment: StockRecord, quantityMilli: number): Withheld {
  const withheld: Record<string, Steps> = {};
  for (const period of PERIODS) {
    const clearOn = clearDayOf(treatment, period);
    if (!clearOn || quantityMilli <= 0) continue;
    const steps: Steps = [[clearOn, quantityMilli, treatment.id]];
    withheld[period] = withheld[`${period}:${treatment.product ?? ''}`] = steps;
  }
  return stillOn(withheld, treatment.date);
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
