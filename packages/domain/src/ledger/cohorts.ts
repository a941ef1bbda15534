import { compareNames } from '../model/setup';
import {
  type Cohort,
  compareDrawOrder,
  copyOf,
  type GroupKey,
  isMob,
  isSamePart,
  UNLISTED,
} from './cohort';
import { CohortQueue } from './cohort-queue';
import type { Weight } from './weight';

/** How far the book's groups could be from the truth, since it guessed which animals records took. */
export interface Doubt {
  /** The most that could be listed under another group than their own. */
  guessedMilli: number;
  /** For each mob, how many more there could be than are listed. */
  unsure?: Map<GroupKey, number>;
}

/** Animals on their way from or to a place, in draw order. */
export interface Taken extends Doubt {
  cohorts: Cohort[];
}

/** Some of a part, which tags say are the ones meant. */
export interface Chosen {
  part: Cohort;
  taken: Cohort;
}

type Queues = Map<GroupKey, CohortQueue>;

/** A mob at a place: how many the book has, and the most that there could truly be. */
interface MobHere {
  mob: GroupKey;
  queue: CohortQueue;
  listedMilli: number;
  mostMilli: number;
}

const NOBODY = new CohortQueue();
const MOST_COMPARED = 100;

function enter(queues: Queues, cohort: Cohort): void {
  const queue = queues.get(cohort.group) ?? new CohortQueue();
  queues.set(cohort.group, queue);
  queue.add(cohort);
}

/** The cohorts at one place, as a whole and by group. A method given no group means them all. */
export class Cohorts implements Doubt {
  guessedMilli = 0;
  unsure: Doubt['unsure'];
  private readonly whole: CohortQueue;
  private byMob: Queues | undefined;
  /** Made only when needed, since most places never have an unnamed group singled out. */
  private byArrival: Queues | undefined;

  constructor(inDrawOrder: Cohort[] = []) {
    this.whole = new CohortQueue(inDrawOrder);
    for (const cohort of inDrawOrder)
      if (cohort.mob !== undefined) enter((this.byMob ??= new Map() as Queues), cohort);
  }

  list(group?: GroupKey): readonly Cohort[] {
    return this.queue(group).list();
  }

  oldest(group?: GroupKey): Cohort | undefined {
    return this.queue(group).oldest();
  }

  sizeOf(group?: GroupKey): number {
    return (group === undefined ? this.whole : this.queue(group)).quantityMilli;
  }

  /** The most that could truly be here. */
  mostOf(group?: GroupKey): number {
    const hereMilli = this.whole.quantityMilli;
    if (group === undefined) return hereMilli;
    if (group === UNLISTED) return this.guessedMilli;
    const queue = this.queue(group);
    if (isMob(group))
      return Math.min(hereMilli, queue.quantityMilli + (this.unsure?.get(group) ?? 0));
    const arrivedMilli = Math.max(queue.oldest()?.arrivedMilli ?? 0, queue.quantityMilli);
    return Math.min(hereMilli, queue.quantityMilli + this.guessedMilli, arrivedMilli);
  }

  /** The mobs that the book has here, in name order. */
  named(): { mob: string; group: GroupKey }[] {
    return [...(this.byMob ?? [])]
      .map(([group, queue]) => ({ mob: queue.oldest()?.mob ?? '', group }))
      .sort((a, b) => compareNames(a.mob, b.mob));
  }

  /** The unnamed groups that both places have. Undefined when both have too many to compare for each move. */
  sharedWith(other: Cohorts): GroupKey[] | undefined {
    const [ours, theirs] = [this.arrivals(), other.arrivals()];
    const [fewer, more] = ours.size < theirs.size ? [ours, theirs] : [theirs, ours];
    return fewer.size > MOST_COMPARED
      ? undefined
      : [...fewer.keys()].filter((group) => more.has(group));
  }

  /** Stops keeping up the list of unnamed groups, where it is short enough to make again. */
  relax(): void {
    if ((this.byArrival?.size ?? 0) <= MOST_COMPARED) this.byArrival = undefined;
  }

  add({ cohorts, guessedMilli, unsure }: Taken): void {
    for (const part of cohorts) {
      const queues = part.mob === undefined ? this.byArrival : (this.byMob ??= new Map() as Queues);
      if (this.whole.add(part, true)) {
        if (queues) enter(queues, part);
      } else if (queues) this.queue(part.group).quantityMilli += part.quantityMilli;
    }
    this.guessedMilli += guessedMilli;
    unsure?.forEach((milli, mob) => {
      this.unsure ??= new Map();
      this.unsure.set(mob, (this.unsure.get(mob) ?? 0) + milli);
    });
  }

  /** A group that has too few is made up from the oldest of the others, as far as they go. */
  take(
    quantityMilli: number,
    group?: GroupKey,
    evenMix?: boolean,
    chosen?: readonly Chosen[],
  ): Taken {
    const { whole } = this;
    const queue = this.queue(group);
    const leavingMilli = Math.min(quantityMilli, whole.quantityMilli);
    const stayingMilli = whole.quantityMilli - leavingMilli;
    const certain = queue !== whole && quantityMilli <= queue.quantityMilli && stayingMilli > 0;
    const guessing = !certain && stayingMilli > 0 && !this.isOneGroup();
    const mobs = (this.byMob ?? this.unsure) && this.mobsHere();

    const cohorts =
      queue === whole && !evenMix && !chosen
        ? this.takeOldest(quantityMilli)
        : this.takeFrom(queue, quantityMilli, evenMix, chosen);

    const guessedMilli = this.guessedMilli + (guessing ? Math.min(leavingMilli, stayingMilli) : 0);
    this.guessedMilli = Math.min(guessedMilli, stayingMilli);
    const taken: Taken = {
      cohorts,
      guessedMilli: certain ? 0 : Math.min(guessedMilli, leavingMilli),
      unsure: undefined,
    };
    if (mobs) this.doubtMobs(mobs, taken, certain ? 0 : leavingMilli);
    return taken;
  }

  /** Takes them out with no guess, to be added again or to leave. */
  lift({ part, taken }: Chosen): Cohort {
    this.lessen(part, taken.quantityMilli);
    return taken;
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

  private takeOldest(quantityMilli: number): Cohort[] {
    const cohorts = this.whole.shift(quantityMilli);
    if (!this.byMob && !this.byArrival) return cohorts;
    for (const part of cohorts) {
      if (part.mob === undefined && !this.byArrival) continue;
      this.queue(part.group).follow(part);
      this.lessenGroup(part, part.quantityMilli);
    }
    return cohorts;
  }

  private takeFrom(
    queue: CohortQueue,
    quantityMilli: number,
    evenMix?: boolean,
    chosen: readonly Chosen[] = [],
  ): Cohort[] {
    const { whole } = this;
    const hereMilli = whole.quantityMilli;
    const openMilli = (): number => quantityMilli - (hereMilli - whole.quantityMilli);
    const cohorts = chosen.map((each) => this.lift(each));
    const take = (cohort: Cohort, milli: number): void => {
      cohorts.push(copyOf(cohort, milli));
      this.lessen(cohort, milli);
    };
    if (evenMix) queue.takeEvenly(openMilli(), take);
    else queue.takeOldest(openMilli(), take);
    return openMilli() > 0 && whole.quantityMilli > 0
      ? cohorts.concat(this.takeOldest(openMilli())).sort(compareDrawOrder)
      : cohorts;
  }

  private lessen(cohort: Cohort, milli: number): void {
    cohort.quantityMilli -= milli;
    this.whole.quantityMilli -= milli;
    this.lessenGroup(cohort, milli);
  }

  private lessenGroup(cohort: Cohort, milli: number): void {
    const queues = cohort.mob === undefined ? this.byArrival : this.byMob;
    if (queues && (this.queue(cohort.group).quantityMilli -= milli) === 0)
      queues.delete(cohort.group);
    if (this.byMob?.size === 0) this.byMob = undefined;
  }

  private isOneGroup(): boolean {
    const oldest = this.whole.oldest();
    return (
      (oldest?.mob ? this.sizeOf(oldest.group) : oldest?.quantityMilli) === this.whole.quantityMilli
    );
  }

  private mobsHere(): MobHere[] {
    const hereMilli = this.whole.quantityMilli;
    const mobs: MobHere[] = [];
    const { byMob, unsure } = this;
    byMob?.forEach((queue, mob) => {
      const listedMilli = queue.quantityMilli;
      const mostMilli = Math.min(hereMilli, listedMilli + (unsure?.get(mob) ?? 0));
      mobs.push({ mob, queue, listedMilli, mostMilli });
    });
    unsure?.forEach((milli, mob) => {
      if (!byMob?.has(mob))
        mobs.push({ mob, queue: NOBODY, listedMilli: 0, mostMilli: Math.min(hereMilli, milli) });
    });
    return mobs;
  }

  /** As many of a mob as there could have been could have stayed, or be among the `openMilli` that left unnamed. */
  private doubtMobs(before: readonly MobHere[], taken: Taken, openMilli: number): void {
    this.unsure = undefined;
    for (const { mob, queue, listedMilli, mostMilli } of before) {
      const goneMilli = listedMilli - queue.quantityMilli;
      const mayStayMilli = Math.min(
        mostMilli - (openMilli ? 0 : goneMilli),
        this.whole.quantityMilli,
      );
      const here = mayStayMilli - queue.quantityMilli;
      const there = Math.min(mostMilli, openMilli) - goneMilli;
      if (here > 0) (this.unsure ??= new Map()).set(mob, here);
      if (there > 0) (taken.unsure ??= new Map()).set(mob, there);
    }
  }

  private queue(group: GroupKey | undefined): CohortQueue {
    if (group === undefined) return this.whole;
    return (isMob(group) ? this.byMob : this.arrivals())?.get(group) ?? NOBODY;
  }

  private arrivals(): Queues {
    if (this.byArrival) return this.byArrival;
    this.byArrival = new Map();
    for (const cohort of this.list()) if (cohort.mob === undefined) enter(this.byArrival, cohort);
    return this.byArrival;
  }
}
