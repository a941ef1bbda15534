import { weighedReadings } from '../../animals/readings';
import type { StockRecord } from '../../model/record';
import { KINDS } from '../../records/kinds';
import { toDayNumber } from '../../values/day';
import { multiplyDivide, ONE_MILLI, sumOf } from '../../values/decimal';
import { merged } from '../../values/merged';
import { type Cohort, groupMeant, newCohort } from '../cohort';
import { count, meantAt, move, remove, weigh } from '../effects';
import { carriedBy, type Holding, NO_WEIGHINGS, receive, treat, withhold } from '../holding';
import type { LedgerObserver, Reweighed } from '../observer';
import { liveWeightOf, type Weight } from '../weight';
import { minus, NONE_WITHHELD, plus, type Withheld, withheldBy } from '../withheld';
import { follow, passageAt } from './follow';
import { cohortKey, type Lot, type Marks, Members, withWeight } from './lot';
import {
  broughtBy,
  either,
  limitWithheld,
  marksOf,
  sumMarks,
  withheldAt,
  withheldByTag,
} from './marks';
import { listed, type Passage, reachOf } from './passage';
import { lastWeightOf, partsOfLots, type Pick, pick } from './pick';
import { type Batch, lotsNotGone, milliOf, type Roll } from './roll';

function couldHave({ treated, maybe }: Marks): Withheld {
  return either(treated, maybe);
}

/** Applies one record that lists animals. */
export class Listing {
  private readonly batches: Batch[];
  private readonly passage: Passage;
  private readonly marks = new Map<Lot | undefined, Marks>();
  private readonly dayNumber: number;
  private readonly untaggedMilli: number;
  /** Where the listed animals end up. */
  private readonly lots: Lot[] = [];

  constructor(
    private readonly record: StockRecord,
    private readonly holding: Holding,
    private readonly roll: Roll,
    private readonly observer?: LedgerObserver,
  ) {
    this.batches = roll.batchesOf(weighedReadings(record));
    this.passage = passageAt(record, holding, milliOf(this.batches));
    this.dayNumber = toDayNumber(record.date);
    this.untaggedMilli = record.quantityMilli - milliOf(this.batches);
    for (const batch of this.batches) this.marks.set(batch.from, marksOf(batch, holding, record));
  }

  apply(destination: Holding): void {
    const { record, holding, roll, batches } = this;
    const { effect } = KINDS[record.kind];
    roll.strike(batches);
    if (effect === 'in') this.arrive();
    else if (effect === 'out' || effect === 'move') this.take(effect === 'move' && destination);
    else {
      withhold(holding, broughtBy(batches, holding, record));
      if (effect === 'set') this.count();
      if (record.kind === 'treatment') this.treat();
      this.weigh();
    }
    follow(record, holding, this.passage, roll);
    for (const lot of this.lots) roll.enter(lot);
    this.observer?.passed?.(this.passage);
  }

  private arrive(): void {
    const { record, untaggedMilli } = this;
    const untagged = newCohort(record, record.quantityMilli, this.restWeight());
    const picks = this.batches.map((batch) => {
      const taken = { ...untagged, quantityMilli: milliOf([batch]), weight: undefined };
      const { bornOn = '' } = batch.members[0]?.reading ?? {};
      if (bornOn && bornOn <= record.date)
        Object.assign(taken, { bornOn: toDayNumber(bornOn), ageKnown: true });
      return { ...batch, chosen: { part: taken, taken } };
    });
    this.regroup(picks);
    const cohorts: Cohort[] = picks.map(({ chosen }) => chosen.taken);
    if (untaggedMilli > 0) cohorts.push({ ...untagged, quantityMilli: untaggedMilli });
    const withheld = this.sum(couldHave);
    const carried = carriedBy(untagged.group, withheld);
    receive(this.holding, { cohorts, guessedMilli: 0 }, record.quantityMilli, carried);
  }

  private take(to: Holding | false): void {
    const { record, holding, observer, batches } = this;
    const withheld = withheldByTag(batches, holding, record);
    if (withheld.settled) for (const marks of this.marks.values()) marks.maybe = NONE_WITHHELD;
    withhold(holding, broughtBy(batches, holding, record));
    const staying = minus(withheldAt(holding, record), this.sum());
    const picks = pick(holding, batches, groupMeant(record));
    const chosen = picks.flatMap((each) => each.chosen ?? []);
    const drawn = (cohorts: readonly Cohort[]): void => {
      const tagged = new Set(chosen.map(({ taken }) => taken));
      const untagged = cohorts.filter((part) => !tagged.has(part));
      const reweighed = this.regroup(picks, untagged);
      observer?.weighedByTag?.(record, holding, reweighed);
    };
    if (to) move(record, holding, to, observer, { chosen, withheld, drawn });
    else remove(record, holding, record.quantityMilli, observer, { chosen, withheld, drawn });
    if (to !== holding) limitWithheld(holding, staying);
  }

  /** Those that are missing are the ones that were not read. */
  private count(): void {
    const { record, holding, passage } = this;
    const unseen = lotsNotGone(holding).filter((lot) => reachOf(lot, passage) === 'lost');
    const missingMilli = meantAt(holding, record) - record.quantityMilli;
    const chosen = partsOfLots(holding, unseen, missingMilli, groupMeant(record));
    count(record, holding, this.observer, { chosen });
  }

  private treat(): void {
    const { record, holding, untaggedMilli } = this;
    const others = minus(withheldAt(holding, record), this.sum());
    const dose = withheldBy(record, ONE_MILLI, true);
    for (const marks of this.marks.values()) marks.treated = either(marks.treated, dose);
    const listedMilli = milliOf(this.batches);
    const [group, ...more] = new Set(
      this.batches.map(({ from }) => listed(from, this.passage).group),
    );
    const isOneGroup = more.length === 0 && holding.cohorts.sizeOf(group) >= listedMilli;
    withhold(holding, withheldBy(record, listedMilli, true), isOneGroup ? group : undefined);
    // An animal that is treated twice is still one head.
    limitWithheld(holding, plus(others, this.sum(couldHave)));
    const meantMilli = holding.cohorts.sizeOf(groupMeant(record));
    if (untaggedMilli > 0) treat(holding, { ...record, quantityMilli: untaggedMilli }, !meantMilli);
    if (meantMilli > 0) this.observer?.treated?.(record, holding, meantMilli);
  }

  /** With untagged head, it is also a sample of the others here. */
  private weigh(): void {
    const { record, holding, batches, observer } = this;
    const rest = this.restWeight();
    if (!rest && !this.weightOf(batches)) {
      this.regroup(batches);
      return;
    }
    const meantMilli = meantAt(holding, record);
    const picks = pick(holding, batches, groupMeant(record));
    const cohorts = picks.flatMap(({ chosen }) => (chosen ? holding.cohorts.lift(chosen) : []));
    const others = this.restWeight(meantMilli);
    if (others && this.untaggedMilli > 0) weigh(record, holding, others, observer);
    const reweighed = this.regroup(picks);
    holding.cohorts.add({ cohorts, guessedMilli: 0 });
    holding.openWeighings = NO_WEIGHINGS;
    observer?.weighedByTag?.(record, holding, reweighed);
  }

  /** Makes the new lots, and gives each taken part the mean weight of its lot. */
  private regroup(picks: readonly Pick[], untagged: readonly Cohort[] = []): Reweighed[] {
    const rest = this.restWeight();
    const alike = new Map<string, { lot: Lot; picks: Pick[] }>();
    for (const each of picks) {
      const { from, chosen, members } = each;
      const shared = merged(merged(listed(from, this.passage), this.marks.get(from) as Marks), {
        cohort: chosen ? cohortKey(chosen.taken) : from?.cohort,
        weight: chosen ? (rest ?? chosen.taken.weight) : from?.weight,
      });
      const key = JSON.stringify(
        members[0]?.reading.weightMilli ? { ...shared, weight: 0 } : shared,
      );
      const same = alike.get(key) ?? { lot: merged(shared, { members: new Members() }), picks: [] };
      alike.set(key, same);
      same.picks.push(each);
      const { byId } = same.lot.members;
      for (const { reading, weights } of members) {
        const { id, weightMilli } = reading;
        byId.set(id, weightMilli ? withWeight(weights, weightMilli, this.dayNumber) : weights);
      }
    }

    const reweighed: Reweighed[] = [];
    const reweigh = (cohort: Cohort, kept: Weight, weight = kept, own?: Weight): void => {
      reweighed.push({
        cohort: { ...cohort, weight: own ?? cohort.weight },
        weight,
        kept,
        own: !!own,
      });
      cohort.weight = kept;
    };
    for (const { lot, picks: ofLot } of alike.values()) {
      const mean = this.weightOf(ofLot);
      this.lots.push(Object.assign(lot, { weight: mean ?? lot.weight }));
      for (const each of ofLot) {
        const { taken } = each.chosen ?? {};
        if (taken && mean) reweigh(taken, mean, this.weightOf([each]), lastWeightOf(each));
        else if (taken && rest) reweigh(taken, rest);
      }
    }
    if (rest) for (const cohort of untagged) reweigh(cohort, rest);
    return reweighed;
  }

  private sum(ofOne = (marks: Marks) => marks.treated): Withheld {
    return sumMarks(this.batches, ({ from }) => ofOne(this.marks.get(from) as Marks));
  }

  /** Of those that the record gives a weight of their own. */
  private weightOf(batches: readonly Batch[]): Weight | undefined {
    const weighed = batches.filter(({ members }) => members[0]?.reading.weightMilli);
    const totalMilli = sumOf(weighed, ({ members }) =>
      sumOf(members, ({ reading }) => reading.weightMilli ?? 0),
    );
    const head = milliOf(weighed) / ONE_MILLI;
    return head > 0 ? { totalMilli, head, dayNumber: this.dayNumber } : undefined;
  }

  /** What the record's mean weight leaves for the others, of its own head or of the stock that it samples. */
  private restWeight(sampledMilli = 0): Weight | undefined {
    const [whole, own] = [liveWeightOf(this.record), this.weightOf(this.batches)];
    if (!whole || !own) return whole;
    const head = Math.max(whole.head, Math.floor(sampledMilli / ONE_MILLI));
    const totalMilli = multiplyDivide(whole.totalMilli, head, whole.head) - own.totalMilli;
    return this.untaggedMilli > 0 && totalMilli > 0
      ? { ...whole, totalMilli, head: head - own.head }
      : undefined;
  }
}
