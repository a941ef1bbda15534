import type { StockRecord } from '../model/record';
import { ONE_MILLI } from '../values/decimal';
import { type Cohort, type GroupKey, groupMeant, isMob, UNLISTED } from './cohort';
import type { Chosen, Cohorts, Taken } from './cohorts';
import { PERIODS } from './placement';
import { type Carried, carriedBy, endWithholding, type Holding, NO_WEIGHINGS } from './holding';
import {
  atMost,
  lesser,
  NONE_WITHHELD,
  plus,
  stillOn,
  type Withheld,
  withheldMilli,
} from './withheld';
import type { Withholding } from './withholding';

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
  /** The listed animals that are certainly withheld from slaughter. */
  animalIds?: string[];
}

/** What a record's tags settle about the animals that it takes. */
export interface ByTag {
  chosen: readonly Chosen[];
  withheld?: WithheldFrom;
  /** Gives them their weights. */
  drawn?: (cohorts: readonly Cohort[]) => void;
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

/** How many of each group the book took, and the most that came with it. */
function groupsIn({ cohorts }: Taken): Map<GroupKey, { milli: number; arrivedMilli: number }> {
  const groups = new Map<GroupKey, { milli: number; arrivedMilli: number }>();
  for (const { group, quantityMilli, arrivedMilli } of cohorts) {
    groups.set(group, { milli: (groups.get(group)?.milli ?? 0) + quantityMilli, arrivedMilli });
  }
  return groups;
}

/**
 * For a move that names no group. Where the book guesses, any that it takes could be any of the
 * withheld, and so could any group that can be asked for where they are going.
 */
function carriedOpenly(
  from: Holding,
  to: Holding,
  taken: Taken,
  all: Withheld,
): Carried | undefined {
  const { withholding, cohorts } = from;
  if (!withholding || all === NONE_WITHHELD) return undefined;
  const guessed = cohorts.sizeOf() > 0;
  const listed = groupsIn(taken);
  const shared = guessed ? cohorts.sharedWith(to.cohorts) : [];
  const groups = [...listed.keys(), ...(taken.unsure?.keys() ?? []), ...(shared ?? []), UNLISTED];
  const byGroup = new Map<GroupKey, Withheld>();
  for (const group of new Set(groups.sort())) {
    const { milli = 0, arrivedMilli = Infinity } = listed.get(group) ?? {};
    const mostMilli =
      isMob(group) && group !== UNLISTED
        ? milli + (taken.unsure?.get(group) ?? 0)
        : Math.min(milli + taken.guessedMilli, Math.max(milli, arrivedMilli));
    const withheld = atMost(
      guessed && milli > 0 ? all : lesser(withholding.limitOf(group), all),
      mostMilli,
    );
    if (withheld !== NONE_WITHHELD) byGroup.set(group, withheld);
  }
  const strays = guessed ? NONE_WITHHELD : withholding.state.strays;
  return { all, byGroup, strays: shared ? strays : all };
}

export interface Drawn extends Taken {
  /** The most of them that could be withheld. */
  withheld?: Withheld;
  carried?: Carried;
}

/** Takes the animals that a record means. They come to less than the quantity in a shortfall. */
export function draw(
  holding: Holding,
  entered: StockRecord,
  quantityMilli: number,
  to?: Holding,
  byTag?: ByTag,
): Drawn {
  const chosen = byTag?.chosen;
  // Tags count for more than the group that the record names.
  const record = chosen?.some(({ part }) => part.group !== groupMeant(entered))
    ? { ...entered, mob: undefined, groupId: undefined }
    : entered;
  holding.quantityMilli -= quantityMilli;
  holding.openWeighings = NO_WEIGHINGS;
  const { cohorts, withholding } = holding;
  if (!withholding) return cohorts.take(quantityMilli, groupMeant(record), record.evenMix, chosen);

  const named = groupTaken(holding, record, quantityMilli);
  const { going, settled } = byTag?.withheld ?? withheldFrom(holding, record, quantityMilli);
  if (named !== undefined) withholding.setApart(named, quantityMilli);
  const mayStayMilli = cohorts.mostOf(named) - quantityMilli;
  const taken = cohorts.take(quantityMilli, groupMeant(record), record.evenMix, chosen);
  const carried =
    to &&
    (named === undefined ? carriedOpenly(holding, to, taken, going) : carriedBy(named, going));

  if (cohorts.sizeOf() === 0 || (named === undefined && settled === 'went'))
    endWithholding(holding);
  else {
    if (named !== undefined)
      withholding.change(named, (before) => atMost(before, settled === 'went' ? 0 : mayStayMilli));
    noteLeaving(withholding, cohorts, taken, named === undefined);
  }
  const { guessedMilli, unsure } = taken;
  return { cohorts: taken.cohorts, guessedMilli, unsure, withheld: going, carried };
}

function noteLeaving(
  withholding: Withholding,
  cohorts: Cohorts,
  taken: Taken,
  guessed: boolean,
): void {
  const { state } = withholding;
  groupsIn(taken).forEach(({ milli, arrivedMilli }, group) => {
    const listedMilli = cohorts.sizeOf(group);
    // Those that the book took may truly have stayed, while others went.
    const strayMilli = guessed ? Math.min(milli, cohorts.sizeOf() - listedMilli) : 0;
    state.strays = plus(state.strays, atMost(withholding.limitOf(group), strayMilli));
    if (listedMilli === 0 && !isMob(group))
      withholding.unlist(group, Math.min(arrivedMilli, cohorts.guessedMilli));
  });
  withholding.tighten();
}
