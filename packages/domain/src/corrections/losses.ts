import { comparePositions, placeKey } from '../ledger/placement';
import type { RecordChange } from '../ledger/record-change';
import type { StockRecord } from '../model/record';
import { KINDS } from '../records/kinds';
import { sumOf } from '../values/decimal';
import type { Comparison } from './compare';
import { type Outcome, uncoveredBy, withholds } from './outcome';
import { touches } from './reach';

/** A treatment or weighing that misses animals that it was of. */
export interface Loss {
  after: Outcome;
  /** Of those it treated, how many are on the farm with no withholding. */
  liftedMilli: number;
  /** The records that put those out of its reach. */
  liftedBy: StockRecord[];
}

/** The most animals that a change puts at another place or time, and not out of the book. */
export function displacedBy({ before, after }: RecordChange): number {
  const { effect } = KINDS[after.kind];
  if (effect === 'move') return Math.max(after.quantityMilli, before?.quantityMilli ?? 0);
  if (effect !== 'in' || !before || after.deletedAt) return 0;
  const stays =
    comparePositions(before, after) === 0 &&
    placeKey(before) === placeKey(after) &&
    before.mob === after.mob;
  return stays ? 0 : after.quantityMilli;
}

export function bearsOn({ before, after }: RecordChange, treatment: StockRecord): boolean {
  return [before, after].some(
    (each) => each && comparePositions(each, treatment) < 0 && touches(each, treatment),
  );
}

export function findLosses({ outcomes }: Comparison, changes: readonly RecordChange[]): Loss[] {
  const displacing = changes.filter(displacedBy);
  const losses: Loss[] = [];
  outcomes.forEach(({ before, after }) => {
    if (after?.record.kind !== 'treatment' && after?.record.kind !== 'weighing') return;
    const missedMilli =
      before && withholds(after.record) ? before.meantMilli - after.meantMilli : 0;
    const causes = missedMilli > 0 ? displacing.filter((each) => bearsOn(each, after.record)) : [];
    if (causes.length === 0 && uncoveredBy(after) <= (before ? uncoveredBy(before) : 0)) return;
    const liftedMilli = Math.min(Math.max(0, missedMilli), sumOf(causes, displacedBy));
    losses.push({ after, liftedMilli, liftedBy: causes.map((each) => each.after) });
  });
  return losses;
}
