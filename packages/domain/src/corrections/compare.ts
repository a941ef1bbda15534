import { balanceEffects } from '../ledger/balances';
import {
  type Aftermath,
  differencesOf,
  followDifferences,
  ledgersOf,
  type Sides,
} from '../ledger/differences';
import { changesLedger, comparePositions, placeKey } from '../ledger/placement';
import type { Holding } from '../ledger/holding';
import type { Ledger, LedgerObserver } from '../ledger/ledger';
import type { RecordChange } from '../ledger/record-change';
import { NONE_WITHHELD } from '../ledger/withheld';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { KINDS, takesStock } from '../records/kinds';
import { sumOf } from '../values/decimal';
import { filterInSteps, forEachInSteps, type OnProgress, pauseIfLong } from '../values/steps';
import type { History } from './book';
import { lacking, type Outcome, outcomeOf, uncoveredBy } from './outcome';
import { placesOf } from './reach';
import { isLikeLastWeight } from './unlikely-weight';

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

/** What one record meets. A side that lacks the record is absent. */
type Outcomes = Partial<Sides<Outcome>>;

/** Each ledger is of the stock concerned, after its last record. */
export interface Comparison extends Sides<Ledger> {
  /**
   * By record id: the changed records but for plain additions, and every other that takes, counts,
   * weighs or treats, if it is in their months or they can alter what it meets.
   */
  outcomes: Map<string, Outcomes>;
  /** The changed records whose weight follows on from those animals' own last one. */
  likeLastWeight: Set<StockRecord>;
  shortages: Shortage[];
  /** Of the history's later months, if it has any and there is no shortage. */
  aftermath?: Aftermath;
}

type Side = keyof Outcomes;

interface Step {
  record: StockRecord;
  sides: readonly Side[];
  change?: RecordChange;
}

const BOTH: readonly Side[] = ['before', 'after'];
const ONLY = { before: ['before'], after: ['after'] } as const;

/** The changes by which the ledger loses a version, and those by which it gains one. */
async function lostAndGained(
  changes: readonly RecordChange[],
): Promise<{ lost: Step[]; gained: readonly RecordChange[] }> {
  const lost: Step[] = [];
  const gained = await filterInSteps(changes, (change) => {
    const { before, after } = change;
    if (!changesLedger(before, after)) return false;
    if (before && !before.deletedAt) lost.push({ record: before, sides: ONLY.before, change });
    return !after.deletedAt;
  });
  return { lost, gained };
}

/** A gain waits its turn as the change itself, since an import has too many for a step each. */
function asStep(turn: Step | RecordChange): Step {
  return 'sides' in turn ? turn : { record: turn.after, sides: ONLY.after, change: turn };
}

/** The versions that the ledger gains or loses. */
export async function versionsOf(changes: readonly RecordChange[]): Promise<StockRecord[]> {
  const { lost, gained } = await lostAndGained(changes);
  const versions = gained.map(({ after }) => after);
  for (const { record } of lost) versions.push(record);
  return versions;
}

/** Of one stock type, over all its places. */
export function totalOf(
  held: readonly Pick<Holding, 'stockTypeId' | 'quantityMilli'>[],
  id: string,
): number {
  return sumOf(held, (each) => (each.stockTypeId === id ? each.quantityMilli : 0));
}

/** A new record that met nothing that a rule asks about. An import has very many. */
function isPlainAddition(change: RecordChange, outcome: Outcome, isLikeLast: boolean): boolean {
  const { record, withheld, lastWeights } = outcome;
  const { kind, treatedOnes } = record;
  if (change.before || treatedOnes || (lastWeights && !isLikeLast)) return false;
  if (withheld && withheld.among !== NONE_WITHHELD) return false;
  if (kind === 'weighing') return Boolean(change.placed) && uncoveredBy(outcome) === 0;
  return kind !== 'opening' && (KINDS[kind].effect === 'in' || takesStock(kind));
}

async function turnsInOrder(
  history: History,
  changes: readonly RecordChange[],
): Promise<(Step | RecordChange)[]> {
  const { lost, gained } = await lostAndGained(changes);
  const turns = (lost as (Step | RecordChange)[]).concat(gained);
  const changedIds = new Set<string>();
  await forEachInSteps(history.records.length > 0 ? turns : [], (turn) =>
    changedIds.add(asStep(turn).record.id),
  );
  for (const record of history.records) {
    if (!changedIds.has(record.id)) turns.push({ record, sides: BOTH });
  }
  await pauseIfLong(turns);
  return turns.sort((a, b) => comparePositions(asStep(a).record, asStep(b).record));
}

/** Runs the ledger with and without the changes, side by side. */
export async function compareLedgers(
  history: History,
  changes: readonly RecordChange[],
  setup: Setup,
  onProgress?: OnProgress,
): Promise<Comparison> {
  const comparison: Comparison = {
    outcomes: new Map(),
    likeLastWeight: new Set(),
    shortages: [],
    ...ledgersOf(history.holdings),
  };
  const watch = new ShortageWatch(comparison);
  const take = (step: Step, next?: Step | RecordChange, ofAfter?: LedgerObserver): void => {
    const { record, sides, change } = step;
    const noted = change ?? KINDS[record.kind].effect !== 'in';
    const difference = comparison.outcomes.get(record.id) ?? {
      before: undefined,
      after: undefined,
    };
    for (const side of sides) {
      if (noted) difference[side] = outcomeOf(comparison[side], record, setup, !!change);
      comparison[side].apply(record, side === 'after' ? ofAfter : undefined);
    }
    const met = record === change?.after && difference.after;
    const isLikeLast = !!met && isLikeLastWeight(met, setup);
    if (isLikeLast) comparison.likeLastWeight.add(record);
    if (noted && !(met && isPlainAddition(change, met, isLikeLast)))
      comparison.outcomes.set(record.id, difference);
    watch.note(step);
    // Both versions of a record that kept its place apply before the balances are compared.
    if (!next || comparePositions(record, asStep(next).record) !== 0)
      watch.look(record, difference);
  };
  const turns = await turnsInOrder(history, changes);
  await forEachInSteps(turns, (turn, index) => take(asStep(turn), turns[index + 1]), onProgress);

  const { later } = history;
  if (!later) return comparison;
  // The mend for a shortage may lower moves that the changes themselves never reach.
  const isShort = (): boolean => comparison.shortages.length > 0;
  const aftermath = await followDifferences(
    later,
    differencesOf(comparison),
    (ledgers, record, ofAfter) => {
      Object.assign(comparison, ledgers);
      take({ record, sides: BOTH }, undefined, ofAfter);
    },
    isShort,
  );
  const rest = await later.rest(
    isShort() ? later.months[aftermath.months.length]?.from : undefined,
  );
  Object.assign(comparison, ledgersOf(rest.holdings, aftermath.left));
  await forEachInSteps(rest.records, (record) => take({ record, sides: BOTH }));
  return isShort() ? comparison : { ...comparison, aftermath };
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

  look(at: StockRecord, difference: Outcomes): void {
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
