import { type Day, startOfMonth } from '../values/day';
import { type GroupKey, isMob, UNLISTED } from './cohort';
import type { Cohorts, Taken } from './cohorts';
import {
  atMost,
  lesser,
  minus,
  NONE_WITHHELD,
  plus,
  same,
  stillOn,
  type Withheld,
} from './withheld';

/** Past this, treating the whole place stops telling its unnamed groups apart, to stay quick. */
const MOST_APART = 24;

export interface WithholdingState {
  all: Withheld;
  /** Each group that has been singled out, or came with another history than the rest. */
  apart: Map<GroupKey, Withheld>;
  apartSum: Withheld;
  /** The other groups as one, and the most head that they could be. */
  rest: Withheld;
  restMilli: number;
  /** Those that a guess may have left in the book under another unnamed group than their own. */
  strays: Withheld;
  sweptMonth: Day;
}

/**
 * The most at one place that could be withheld, in all and in each group. Every figure is a limit
 * that holds whichever animals a record left open, so the least of them holds too. Groups that
 * share a history share one figure, and no record visits more groups than it names.
 */
export class Withholding {
  readonly state: WithholdingState;

  constructor(
    private readonly cohorts: Cohorts,
    state?: WithholdingState,
  ) {
    this.state = state ?? {
      all: NONE_WITHHELD,
      apart: new Map(),
      apartSum: NONE_WITHHELD,
      rest: NONE_WITHHELD,
      restMilli: cohorts.sizeOf(),
      strays: NONE_WITHHELD,
      sweptMonth: '',
    };
  }

  get all(): Withheld {
    return this.state.all;
  }

  /** Of the animals that truly belong to a group. */
  of(group: GroupKey | undefined): Withheld {
    const { all, apart, rest } = this.state;
    if (group === undefined) return all;
    return lesser(apart.get(group) ?? atMost(rest, this.cohorts.mostOf(group)), all);
  }

  /** Of those that a user who chose the group could mean. They know a mob, but only the book lists the others. */
  among(group: GroupKey | undefined): Withheld {
    if (group === undefined || this.cohorts.sizeOf(group) === this.cohorts.sizeOf())
      return this.all;
    if (isMob(group)) return this.of(group);
    return lesser(plus(this.state.strays, this.of(group)), this.all);
  }

  treat(added: Withheld, group: GroupKey | undefined): void {
    const { state } = this;
    if (group !== undefined) this.setApart(group);
    else state.rest = atMost(plus(state.rest, added), state.restMilli);
    for (const each of group === undefined ? [...state.apart.keys()].sort() : [group]) {
      const mostMilli = this.cohorts.mostOf(each);
      if (mostMilli > 0) this.change(each, (before) => atMost(plus(before, added), mostMilli));
    }
    state.all = plus(state.all, added);
    this.tighten();
    if (group === undefined) this.rejoin(state.apart.size > MOST_APART);
  }

  /** Call it before the group changes size. `certainMilli` are known to be of it. */
  setApart(group: GroupKey, certainMilli = 0): void {
    const { state, cohorts } = this;
    if (state.apart.has(group)) return;
    const own = cohorts.mostOf(group) > 0 ? this.of(group) : NONE_WITHHELD;
    this.change(group, () => own);
    if (cohorts.sizeOf(group) === 0) return;
    state.restMilli -= Math.max(certainMilli, cohorts.sizeOf(group) - cohorts.guessedMilli);
    state.rest = atMost(state.rest, state.restMilli);
  }

  /** For a group that has been set apart. */
  change(group: GroupKey, next: (before: Withheld) => Withheld | undefined): void {
    const { state } = this;
    const before = state.apart.get(group) ?? NONE_WITHHELD;
    const after = next(before);
    state.apartSum = plus(minus(state.apartSum, before), after ?? NONE_WITHHELD);
    if (after) state.apart.set(group, after);
    else state.apart.delete(group);
  }

  /** As `of`, for a group whose size has changed since. */
  limitOf(group: GroupKey): Withheld {
    return this.state.apart.get(group) ?? this.state.rest;
  }

  /** An unnamed group is known only while the book has some of it here. `mostMilli` of it could be left. */
  unlist(group: GroupKey, mostMilli: number): void {
    const { apart } = this.state;
    if (!apart.has(group) && !apart.has(UNLISTED)) return;
    const left = atMost(this.limitOf(group), mostMilli);
    this.change(group, () => undefined);
    if (mostMilli === 0) return;
    this.setApart(UNLISTED);
    this.change(UNLISTED, (before) => plus(before, left));
  }

  /** Call it before they are added to the cohorts. */
  arrive(
    { cohorts, guessedMilli }: Taken,
    quantityMilli: number,
    byGroup?: Map<GroupKey, Withheld>,
  ): void {
    const { state } = this;
    byGroup?.forEach((withheld, group) => {
      this.setApart(group);
      this.change(group, (before) => plus(before, withheld));
    });
    let joiningMilli = guessedMilli;
    for (const { group, quantityMilli: milli } of cohorts) {
      if (state.rest !== NONE_WITHHELD) this.setApart(group);
      else if (!state.apart.has(group)) joiningMilli += milli;
    }
    state.restMilli += Math.min(joiningMilli, quantityMilli);
  }

  /** Brings each limit down to what the others allow. */
  tighten(): void {
    const { state } = this;
    const hereMilli = this.cohorts.sizeOf();
    state.restMilli = Math.min(state.restMilli, hereMilli);
    state.all = lesser(atMost(state.all, hereMilli), plus(state.rest, state.apartSum));
    state.rest = lesser(state.rest, state.all);
    state.strays = lesser(state.strays, state.all);
  }

  /** False once nothing is withheld. Groups that have cleared are looked for once a month. */
  holdsOn(day: Day): boolean {
    const { state } = this;
    state.all = stillOn(state.all, day);
    if (state.all === NONE_WITHHELD) return false;
    if (state.sweptMonth === startOfMonth(day)) return true;
    state.sweptMonth = startOfMonth(day);
    this.tighten();
    this.rejoin(false);
    return true;
  }

  /** Puts groups back with the rest: those of which that says the same, or every unnamed one. */
  private rejoin(unnamed: boolean): void {
    const { state, cohorts } = this;
    for (const group of [...state.apart.keys()].sort()) {
      const [own, mostMilli] = [this.of(group), cohorts.mostOf(group)];
      const asRest = atMost(state.rest, mostMilli);
      if (!(unnamed && !isMob(group)) && !same(own, asRest)) continue;
      this.change(group, () => undefined);
      state.restMilli = Math.min(state.restMilli + mostMilli, cohorts.sizeOf());
      if (own !== NONE_WITHHELD) state.rest = lesser(state.all, plus(state.rest, own));
    }
  }
}
