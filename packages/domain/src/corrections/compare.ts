import { balanceEffects } from '../ledger/balances';
import { groupMeant } from '../ledger/cohort';
import { decodeHoldings, encodeHoldings } from '../ledger/encode-holdings';
import { changesLedger, comparePositions, placeKey } from '../ledger/placement';
import type { Holding } from '../ledger/holding';
import { Ledger } from '../ledger/ledger';
import type { RecordChange } from '../ledger/record-change';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { KINDS, takesStock } from '../records/kinds';
import { sumOf } from '../values/decimal';
import { forEachInSteps, type OnProgress, pauseIfLong } from '../values/steps';
import type { History } from './book';
import { type Outcome, outcomeOf } from './outcome';
import { placesOf } from './reach';

/** A point at which the changes take a balance below zero, or further below. */
export interface Shortage {
  /** The `placeKey` of that balance. */
  place: string;
  at: StockRecord;
  /** How much more there would have to be there by then. */
  shortMilli: number;
  /** The part of that which is new at this point. */
  riseMilli: number;
  /** The last change to reach that place. */
  cause: RecordChange;
}

/** What one record meets, with and without the changes. A side that lacks the record is absent. */
export interface Difference {
  before?: Outcome;
  after?: Outcome;
}

export interface Comparison {
  /** By record id: the changed records but for plain additions, and every other that takes, counts, weighs or treats. */
  outcomes: Map<string, Difference>;
  shortages: Shortage[];
  /** The stock concerned, after its last record. */
  before: Ledger;
  after: Ledger;
}

type Side = keyof Difference;

interface Step {
  record: StockRecord;
  sides: readonly Side[];
  change?: RecordChange;
}

const BOTH: readonly Side[] = ['before', 'after'];
const ONLY = { before: ['before'], after: ['after'] } as const;

function forEachVersion(
  changes: readonly RecordChange[],
  visit: (record: StockRecord, side: Side, change: RecordChange) => unknown,
): void {
  for (const change of changes) {
    const { before, after } = change;
    if (!changesLedger(before, after)) continue;
    if (before && !before.deletedAt) visit(before, 'before', change);
    if (!after.deletedAt) visit(after, 'after', change);
  }
}

/** The versions that the ledger gains or loses. */
export function versionsOf(changes: readonly RecordChange[]): StockRecord[] {
  const versions: StockRecord[] = [];
  forEachVersion(changes, (record) => versions.push(record));
  return versions;
}

/** Of one stock type, over all its places. */
export function totalOf(
  held: readonly Pick<Holding, 'stockTypeId' | 'quantityMilli'>[],
  id: string,
): number {
  return sumOf(held, (each) => (each.stockTypeId === id ? each.quantityMilli : 0));
}

/** How many more a record takes than there are of the mob or group that it names. */
function lacking(outcome: Outcome | undefined): number {
  if (!outcome || !takesStock(outcome.record.kind)) return 0;
  const { record, meantMilli } = outcome;
  return groupMeant(record) ? Math.max(0, record.quantityMilli - meantMilli) : 0;
}

/** A new record that only adds, takes or moves stock. No rule asks what it met, and an import has very many. */
function isPlainAddition(change: RecordChange | undefined, outcome: Outcome | undefined): boolean {
  if (!change || change.before || !outcome || outcome.withheld || outcome.lastWeights) return false;
  const { kind } = outcome.record;
  return kind !== 'opening' && (KINDS[kind].effect === 'in' || takesStock(kind));
}

/** Runs the ledger with and without the changes, side by side. */
export async function compareLedgers(
  history: History,
  changes: readonly RecordChange[],
  setup: Setup,
  onProgress?: OnProgress,
): Promise<Comparison> {
  const start = encodeHoldings(history.holdings);
  const comparison: Comparison = {
    outcomes: new Map(),
    shortages: [],
    before: new Ledger(decodeHoldings(start)),
    after: new Ledger(decodeHoldings(start)),
  };
  const steps: Step[] = [];
  forEachVersion(changes, (record, side, change) =>
    steps.push({ record, sides: ONLY[side], change }),
  );
  const changedIds = new Set(
    history.records.length > 0 ? steps.map(({ record }) => record.id) : [],
  );
  for (const record of history.records) {
    if (!changedIds.has(record.id)) steps.push({ record, sides: BOTH });
  }
  await pauseIfLong(steps);
  steps.sort((a, b) => comparePositions(a.record, b.record));

  const watch = new ShortageWatch(comparison);
  const take = (step: Step, index: number): void => {
    const { record, sides, change } = step;
    const noted = change ?? KINDS[record.kind].effect !== 'in';
    const difference = comparison.outcomes.get(record.id) ?? {
      before: undefined,
      after: undefined,
    };
    for (const side of sides) {
      if (noted) difference[side] = outcomeOf(comparison[side], record, setup, !!change);
      comparison[side].apply(record);
    }
    if (noted && !isPlainAddition(change, difference.after))
      comparison.outcomes.set(record.id, difference);
    watch.note(step);
    // Both versions of a record that kept its place apply before the balances are compared.
    const next = steps[index + 1];
    if (!next || comparePositions(record, next.record) !== 0) watch.look(record, difference);
  };
  await forEachInSteps(steps, take, onProgress);
  return comparison;
}

class ShortageWatch {
  private readonly shortAt = new Map<string, number>();
  private readonly causeAt = new Map<string, RecordChange>();
  private lastChange: RecordChange | undefined;
  private applied: StockRecord[] = [];

  constructor(private readonly comparison: Comparison) {}

  note({ record, change }: Step): void {
    if (change) {
      this.lastChange = change;
      for (const [place] of balanceEffects(record)) this.causeAt.set(place, change);
    }
    if (this.lastChange && KINDS[record.kind].effect !== 'none') this.applied.push(record);
  }

  look(at: StockRecord, difference: Difference): void {
    const { before, after } = this.comparison;
    const reported = this.comparison.shortages.length;
    for (const record of this.applied.splice(0)) {
      for (const place of placesOf(record)) {
        const nowMilli = after.holding(place).quantityMilli;
        if (nowMilli >= 0 && this.shortAt.size === 0) continue;
        const key = placeKey(place);
        const shortMilli = Math.max(0, Math.min(0, before.holding(place).quantityMilli) - nowMilli);
        this.report(key, at, shortMilli, shortMilli - (this.shortAt.get(key) ?? 0));
        this.shortAt.set(key, shortMilli);
      }
    }
    const ofMob = lacking(difference.after) - lacking(difference.before);
    const ofPlace = this.comparison.shortages[reported]?.riseMilli ?? 0;
    if (ofMob > ofPlace) this.report(placeKey(at), at, ofMob, ofMob);
  }

  private report(place: string, at: StockRecord, shortMilli: number, riseMilli: number): void {
    const cause = this.causeAt.get(place) ?? this.lastChange;
    if (cause && riseMilli > 0)
      this.comparison.shortages.push({ place, at, shortMilli, riseMilli, cause });
  }
}
