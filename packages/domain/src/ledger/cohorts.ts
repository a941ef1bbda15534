import { compareNames } from '../model/setup';
import { type Cohort, compareDrawOrder, type GroupKey, isMob, isSamePart } from './cohort';
import { CohortQueue, type Share } from './cohort-queue';
import type { Weight } from './weight';

interface Index {
  groups: Map<GroupKey, CohortQueue>;
  mobs: Set<GroupKey>;
}

const NOBODY = new CohortQueue();
const MOST_COMPARED = 100;

/** The cohorts at one place, as a whole and by group. A method given no group means them all. */
export class Cohorts {
  private readonly whole: CohortQueue;
  /** Made when first needed, since most places are read without one group being singled out. */
  private index: Index | undefined;

  /**
   * `unsure`: how many more of a group could be here than the book shows, since the book only
   * guessed that they were the ones that left.
   */
  constructor(
    inDrawOrder: Cohort[] = [],
    readonly unsure = new Map<GroupKey, number>(),
  ) {
    this.whole = new CohortQueue(inDrawOrder);
  }

  list(group?: GroupKey): readonly Cohort[] {
    return this.queue(group).list();
  }

  oldest(group?: GroupKey): Cohort | undefined {
    return this.queue(group).oldest();
  }

  sizeOf(group?: GroupKey): number {
    return this.queue(group).quantityMilli;
  }

  /** The most that could truly be here. */
  mostOf(group?: GroupKey): number {
    if (group === undefined) return this.sizeOf();
    return Math.min(this.sizeOf(), this.sizeOf(group) + (this.unsure.get(group) ?? 0));
  }

  /** The mobs that the book has here, in name order. */
  named(): { mob: string; group: GroupKey }[] {
    const names = new Map<GroupKey, string>();
    for (const { group, mob } of this.list()) if (mob !== undefined) names.set(group, mob);
    return [...names]
      .map(([group, mob]) => ({ mob, group }))
      .sort((a, b) => compareNames(a.mob, b.mob));
  }

  /** Every mob that could be here. */
  mobs(): GroupKey[] {
    const mobs = new Set([...this.indexed().mobs, ...this.unsure.keys()]);
    return [...mobs].filter((group) => isMob(group) && this.mostOf(group) > 0).sort();
  }

  /** The groups that both places have. Undefined when both have too many to compare for each move. */
  sharedWith(other: Cohorts): GroupKey[] | undefined {
    const [ours, theirs] = [this.indexed().groups, other.indexed().groups];
    const [fewer, more] = ours.size < theirs.size ? [ours, theirs] : [theirs, ours];
    return fewer.size > MOST_COMPARED
      ? undefined
      : [...fewer.keys()].filter((group) => more.has(group)).sort();
  }

  doubt(group: GroupKey, quantityMilli: number): void {
    this.unsure.set(group, (this.unsure.get(group) ?? 0) + quantityMilli);
  }

  /** No more of a group can be hidden among the others than there are others. */
  narrowDoubts(): void {
    this.unsure.forEach((_, group) => {
      const milli = this.mostOf(group) - this.sizeOf(group);
      if (milli > 0) this.unsure.set(group, milli);
      else this.unsure.delete(group);
    });
  }

  add(part: Cohort): void {
    const twin = this.whole.twinOf(part);
    if (twin) twin.quantityMilli += part.quantityMilli;
    else {
      this.whole.insert(part);
      if (this.index) enter(this.index, part);
    }
    this.count(part, part.quantityMilli);
  }

  /** In draw order. A group that has too few is made up from the oldest of the others. */
  sharesOf(quantityMilli: number, group?: GroupKey, evenMix = false): Share[] {
    const shares = this.queue(group)[evenMix ? 'evenShares' : 'oldestShares'](quantityMilli);
    const shortMilli = quantityMilli - this.sizeOf(group);
    if (group === undefined || shortMilli <= 0) return shares;
    const others = new CohortQueue(this.list().filter((cohort) => cohort.group !== group));
    return shares
      .concat(others.oldestShares(shortMilli))
      .sort(([a], [b]) => compareDrawOrder(a, b));
  }

  take(shares: readonly Share[]): Cohort[] {
    return shares.map(([cohort, milli]) => {
      cohort.quantityMilli -= milli;
      this.count(cohort, -milli);
      return { ...cohort, quantityMilli: milli };
    });
  }

  weigh(weight: Weight, group?: GroupKey): void {
    let last: Cohort | undefined;
    for (const cohort of this.list(group)) {
      cohort.weight = weight;
      if (last?.madeOrder === cohort.madeOrder && isSamePart(last, cohort)) {
        last.quantityMilli += cohort.quantityMilli;
        cohort.quantityMilli = 0;
      } else last = cohort;
    }
  }

  private count({ group }: Cohort, changeMilli: number): void {
    this.whole.quantityMilli += changeMilli;
    const queue = this.index?.groups.get(group);
    if (!queue || (queue.quantityMilli += changeMilli) > 0) return;
    this.index?.groups.delete(group);
    this.index?.mobs.delete(group);
  }

  private queue(group: GroupKey | undefined): CohortQueue {
    return group === undefined ? this.whole : (this.indexed().groups.get(group) ?? NOBODY);
  }

  private indexed(): Index {
    if (this.index) return this.index;
    this.index = { groups: new Map(), mobs: new Set() };
    for (const cohort of this.whole.list())
      enter(this.index, cohort).quantityMilli += cohort.quantityMilli;
    return this.index;
  }
}

function enter({ groups, mobs }: Index, cohort: Cohort): CohortQueue {
  const queue = groups.get(cohort.group) ?? new CohortQueue();
  groups.set(cohort.group, queue);
  if (cohort.mob !== undefined) mobs.add(cohort.group);
  queue.insert(cohort);
  return queue;
}
