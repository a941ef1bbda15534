import { ONE_MILLI, multiplyDivide, sumOf } from '../../values/decimal';
import { groupBy } from '../../values/group-by';
import type { Cohort, GroupKey } from '../cohort';
import type { Chosen } from '../cohorts';
import type { Holding } from '../holding';
import { sameWeight, type Weight } from '../weight';
import { cohortKey, type Lot } from './lot';
import { isFollowed } from './passage';
import { type Batch, lotsNotGone } from './roll';

/** A batch, or some of it, with the part of a cohort that it is counted in. It has none in a shortfall. */
export interface Pick extends Batch {
  chosen?: Chosen;
}

/** Their own last weights, which are all of one day. */
export function lastWeightOf({ members }: Batch): Weight | undefined {
  const { last } = members[0] ?? {};
  const totalMilli = sumOf(members, (member) => member.last?.totalMilli ?? 0);
  return last && { totalMilli, head: members.length, dayNumber: last.dayNumber };
}

/** Hands out the head of a holding's cohorts, each once. */
class Shares {
  private readonly given = new Map<Cohort, number>();
  private readonly byKey: Map<string | undefined, Cohort[]>;

  constructor({ cohorts }: Holding) {
    this.byKey = groupBy(cohorts.list(), cohortKey);
  }

  /** The parts of a lot's cohort, its own first. */
  partsOf(lot: Lot | undefined): Cohort[] {
    const rank = (part: Cohort): number =>
      2 * Number(part.group === lot?.group) + Number(sameWeight(part.weight, lot?.weight));
    return [...(this.byKey.get(lot?.cohort) ?? [])].sort((a, b) => rank(b) - rank(a));
  }

  take(parts: readonly Cohort[], quantityMilli: number): Chosen[] {
    const chosen: Chosen[] = [];
    let wanted = quantityMilli;
    for (const part of parts) {
      if (wanted === 0) break;
      const givenMilli = this.given.get(part) ?? 0;
      const milli = Math.min(wanted, part.quantityMilli - givenMilli);
      if (milli === 0) continue;
      this.given.set(part, givenMilli + milli);
      chosen.push({ part, taken: { ...part, quantityMilli: milli } });
      wanted -= milli;
    }
    return chosen;
  }

  takeLots(lots: readonly Lot[]): Chosen[] {
    return lots.flatMap((lot) => this.take(this.partsOf(lot), lot.members.byId.size * ONE_MILLI));
  }

  giveBack(chosen: readonly Chosen[]): void {
    for (const { part, taken } of chosen)
      this.given.set(part, (this.given.get(part) ?? 0) - taken.quantityMilli);
  }
}

/** The head of a group that these lots are counted in, up to a quantity. */
export function partsOfLots(
  holding: Holding,
  lots: readonly Lot[],
  mostMilli: number,
  group?: GroupKey,
): Chosen[] {
  const shares = new Shares(holding);
  let leftMilli = Math.max(0, mostMilli);
  return lots.flatMap((lot) => {
    const parts = shares.partsOf(lot).filter((part) => part.group === (group ?? part.group));
    const chosen = shares.take(parts, Math.min(leftMilli, lot.members.byId.size * ONE_MILLI));
    leftMilli -= sumOf(chosen, ({ taken }) => taken.quantityMilli);
    return chosen;
  });
}

/**
 * Call it once the batches are struck from their lots. An animal with no cohort here is one of the
 * oldest that no other tag accounts for.
 */
export function pick(holding: Holding, batches: readonly Batch[], group?: GroupKey): Pick[] {
  const shares = new Shares(holding);
  const picks: Pick[] = [];
  const share = (from: readonly Batch[], partsFor: (batch: Batch) => readonly Cohort[]): Batch[] =>
    from.flatMap((batch) => {
      const members = [...batch.members];
      for (const chosen of shares.take(partsFor(batch), members.length * ONE_MILLI)) {
        const head = chosen.taken.quantityMilli / ONE_MILLI;
        picks.push({ ...batch, members: members.splice(0, head), chosen });
      }
      return members.length > 0 ? { ...batch, members } : [];
    });

  let rest = share(batches, ({ from }) => shares.partsOf(from));
  takeOwnWeights(holding, picks);
  if (rest.length > 0) {
    const claimed = shares.takeLots(lotsNotGone(holding).filter(isFollowed));
    const [meant, all] = [holding.cohorts.list(group), holding.cohorts.list()];
    rest = share(rest, ({ from }) => (from?.group ? holding.cohorts.list(from.group) : []));
    rest = share(rest, () => meant);
    shares.giveBack(claimed);
    for (const parts of [meant, all]) rest = share(rest, () => parts);
  }
  for (const each of picks) {
    const [own, taken] = [lastWeightOf(each), each.chosen?.taken];
    if (own && taken && own.dayNumber >= (taken.weight?.dayNumber ?? 0)) taken.weight = own;
  }
  return picks.concat(rest);
}

/** Where a part's weight is the mean of its animals' own, those that stay keep the mean of theirs. */
function takeOwnWeights({ tagged = [] }: Holding, picks: readonly Pick[]): void {
  const inTheMean = picks.filter(
    ({ from, chosen, members }) =>
      from?.weight?.dayNumber === (members[0]?.last?.dayNumber ?? NaN) &&
      sameWeight(from.weight, chosen?.part.weight),
  );
  if (inTheMean.length === 0) return;
  const lots = groupBy(tagged, ({ cohort }) => cohort);
  groupBy(inTheMean, ({ chosen }) => chosen?.part).forEach((going, part) => {
    const mean = part?.weight;
    if (!mean) return;
    const wasHead = Math.max(mean.head, part.quantityMilli / ONE_MILLI);
    const head = wasHead - sumOf(going, ({ members }) => members.length);
    const totalMilli =
      multiplyDivide(mean.totalMilli, wasHead, mean.head) -
      sumOf(going, (each) => lastWeightOf(each)?.totalMilli ?? 0);
    if (head <= 0 || totalMilli <= 0) return;
    part.weight = { totalMilli, head, dayNumber: mean.dayNumber };
    for (const lot of lots.get(cohortKey(part)) ?? [])
      if (sameWeight(lot.weight, mean)) lot.weight = part.weight;
  });
}
