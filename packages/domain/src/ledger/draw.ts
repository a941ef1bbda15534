import type { StockRecord } from '../model/record';
import { ONE_MILLI, sumOf } from '../values/decimal';
import { type GroupKey, groupMeant, isMob, UNLISTED } from './cohort';
import { PERIODS } from './entry';
import { asOneGroup, type Holding, type Travelling, type TravellingGroup } from './holding';
import {
  atMost,
  lesser,
  NONE_WITHHELD,
  plus,
  stillOn,
  type Withheld,
  withheldMilli,
} from './withheld';

type Settling = 'stayed' | 'went';

/** Which answers the numbers allow, when some of those there are withheld and some are leaving. */
export function treatedAnswers(there: number, withheld: number, leaving: number): Settling[] {
  const answers: Settling[] = withheld <= there - leaving ? ['stayed'] : [];
  return withheld > 0 && withheld <= leaving && leaving < there ? [...answers, 'went'] : answers;
}

/** The withheld stock that a record could take. */
export interface WithheldFrom {
  /** Among the animals that it draws on. */
  among: Withheld;
  /** Among those that it takes, given its answer. */
  going: Withheld;
  answers: Settling[];
  /** For the record to keep with its answer. */
  treatedHead: number;
  /** Its own answer, unless the numbers no longer allow it or more have since turned out to be withheld. */
  settled?: Settling;
}

const NONE_FROM: WithheldFrom = {
  among: NONE_WITHHELD,
  going: NONE_WITHHELD,
  answers: [],
  treatedHead: 0,
};

/** Naming a group says nothing when everything here goes, or more than the group has. */
function groupTaken(
  { cohorts }: Holding,
  record: StockRecord,
  milli: number,
): GroupKey | undefined {
  const group = groupMeant(record);
  return milli < cohorts.sizeOf() && milli <= cohorts.sizeOf(group) ? group : undefined;
}

export function withheldFrom(
  holding: Holding,
  record: StockRecord,
  quantityMilli: number,
): WithheldFrom {
  const { withholding, cohorts } = holding;
  if (!withholding) return NONE_FROM;
  const group = groupTaken(holding, record, quantityMilli);
  const [among, own] = [stillOn(withholding.among(group), record.date), withholding.of(group)];
  const ownMilli = Math.max(...PERIODS.map((period) => withheldMilli(own, record.date, period)));
  const answers = treatedAnswers(cohorts.mostOf(group), ownMilli, quantityMilli);
  const treatedHead = Math.ceil(withheldMilli(among, record.date) / ONE_MILLI);
  const stands = treatedHead <= (record.treatedHead ?? Infinity);
  const settled = stands ? answers.find((answer) => answer === record.treatedOnes) : undefined;
  const going = settled === 'stayed' ? NONE_WITHHELD : atMost(among, quantityMilli);
  return { among, going, answers, treatedHead, settled };
}

/**
 * Each group that could be among those leaving, as things stand before they do. Where the book
 * guesses, any that it takes could be any of the withheld, and so could any group that can be asked
 * for where they are going.
 */
function groupsLeaving(
  { cohorts, withholding }: Holding,
  to: Holding,
  taken: Map<GroupKey, number>,
  going: Withheld,
): Pick<Travelling, 'groups' | 'strays'> {
  const quantityMilli = sumOf(taken.values(), Number);
  const guessed = quantityMilli < cohorts.sizeOf();
  const shared = guessed ? cohorts.sharedWith(to.cohorts) : [];
  const groups: TravellingGroup[] = [];
  for (const group of new Set([...taken.keys(), ...cohorts.mobs(), ...(shared ?? [])])) {
    const milli = taken.get(group) ?? 0;
    const mostMilli = Math.min(quantityMilli, cohorts.mostOf(group));
    const withheld =
      guessed && milli > 0
        ? atMost(going, mostMilli)
        : lesser(withholding?.of(group) ?? going, going);
    if (mostMilli > 0 || withheld !== NONE_WITHHELD)
      groups.push({ group, quantityMilli: milli, mostMilli, withheld });
  }
  const strays = guessed ? NONE_WITHHELD : (withholding?.state.strays ?? NONE_WITHHELD);
  return { groups, strays: shared ? strays : going };
}

/** An unnamed group is known only while the book has some of it here. */
function forgetEmptied({ cohorts, withholding }: Holding, group: GroupKey): void {
  if (cohorts.sizeOf(group) > 0 || (isMob(group) && cohorts.mostOf(group) > 0)) return;
  withholding?.unlist(group);
  cohorts.doubt(UNLISTED, cohorts.mostOf(group));
  cohorts.unsure.delete(group);
}

/**
 * Takes the animals that a record means. The cohorts come to less than the quantity in a shortfall.
 * What is known of each group is worked out only for those that go to another place.
 */
export function draw(
  holding: Holding,
  record: StockRecord,
  quantityMilli: number,
  to?: Holding,
): Travelling {
  const { cohorts, withholding } = holding;
  const named = groupTaken(holding, record, quantityMilli);
  const { going, settled } = withheldFrom(holding, record, quantityMilli);
  const shares = cohorts.sharesOf(quantityMilli, groupMeant(record), record.evenMix);
  const taken = new Map<GroupKey, number>();
  for (const [{ group }, milli] of shares) taken.set(group, (taken.get(group) ?? 0) + milli);

  const known = to && named === undefined ? groupsLeaving(holding, to, taken, going) : undefined;
  if (named !== undefined) withholding?.setApart(named, quantityMilli);

  const drawn = cohorts.take(shares);
  holding.quantityMilli -= quantityMilli;
  holding.openWeighings.length = 0;
  if (named === undefined) taken.forEach((milli, group) => noteGuess(holding, group, milli));
  else {
    const stayMilli = settled === 'went' ? 0 : cohorts.mostOf(named);
    withholding?.change(named, (before) => atMost(before, stayMilli));
  }
  for (const group of taken.keys()) forgetEmptied(holding, group);
  cohorts.narrowDoubts();
  withholding?.tighten();
  if (withholding?.all === NONE_WITHHELD || (named === undefined && settled === 'went')) {
    holding.withholding = undefined;
  }
  return { ...asOneGroup(drawn, quantityMilli, going), ...known };
}

/** Those that the book took from a group may truly have stayed, while others went. */
function noteGuess({ cohorts, withholding }: Holding, group: GroupKey, takenMilli: number): void {
  const milli = Math.min(takenMilli, cohorts.sizeOf() - cohorts.sizeOf(group));
  if (milli === 0) return;
  cohorts.doubt(group, milli);
  if (!withholding) return;
  withholding.state.strays = plus(withholding.state.strays, atMost(withholding.of(group), milli));
}
