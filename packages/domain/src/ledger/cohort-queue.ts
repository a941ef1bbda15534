import { multiplyDivide, ONE_MILLI } from '../values/decimal';
import { type Cohort, compareDrawOrder, copyOf, isSamePart } from './cohort';

type Take = (cohort: Cohort, quantityMilli: number) => void;

const hasAny = (cohort: Cohort): boolean => cohort.quantityMilli > 0;

/**
 * Cohorts in the order that they are drawn. One that is emptied stays until the whole list is next
 * read, so that taking one animal from thousands shifts none of the others.
 * Those before `first` are no longer its own.
 */
export class CohortQueue {
  quantityMilli = 0;
  private first = 0;

  /** Takes the list as its own. */
  constructor(private cohorts: Cohort[] = []) {
    // Not `sumOfQuantities`, whose call for each cohort slows reading a checkpoint without a JIT.
    for (let at = 0; at < cohorts.length; at++)
      this.quantityMilli += (cohorts[at] as Cohort).quantityMilli;
  }

  list(): readonly Cohort[] {
    this.cohorts = this.cohorts.slice(this.first).filter(hasAny);
    this.first = 0;
    return this.cohorts;
  }

  oldest(): Cohort | undefined {
    while (this.cohorts[this.first]?.quantityMilli === 0) this.first++;
    return this.cohorts[this.first];
  }

  /** Gives up its oldest. Only one that is split is copied. */
  shift(quantityMilli: number): Cohort[] {
    const { cohorts } = this;
    const taken: Cohort[] = [];
    let wanted = quantityMilli < this.quantityMilli ? quantityMilli : this.quantityMilli;
    let at = this.first;
    this.quantityMilli -= wanted;
    for (; wanted > 0; at++) {
      const cohort = cohorts[at] as Cohort;
      const milli = cohort.quantityMilli;
      if (milli > wanted) {
        cohort.quantityMilli -= wanted;
        taken.push(copyOf(cohort, wanted));
        break;
      }
      if (milli > 0) taken.push(cohort);
      wanted -= milli;
    }
    this.first = at;
    if (this.quantityMilli === 0) this.clear();
    return taken;
  }

  /** For a part that a queue with the same cohorts has given up. */
  follow(part: Cohort): void {
    if (this.oldest() === part) this.first++;
  }

  private clear(): void {
    this.cohorts = [];
    this.first = 0;
  }

  takeOldest(quantityMilli: number, take: Take): void {
    let wanted = quantityMilli;
    let cohort = this.oldest();
    for (let at = this.first; cohort && wanted > 0; cohort = this.cohorts[++at]) {
      const milli = wanted < cohort.quantityMilli ? wanted : cohort.quantityMilli;
      if (milli > 0) take(cohort, milli);
      wanted -= milli;
    }
    if (this.quantityMilli === 0) this.clear();
  }

  /** In whole head. Rounding the running total spreads the odd ones evenly over the ages. */
  takeEvenly(quantityMilli: number, take: Take): void {
    const sizeMilli = this.quantityMilli;
    let [passedMilli, takenMilli] = [0, 0];
    for (const cohort of quantityMilli < sizeMilli ? this.list() : []) {
      passedMilli += cohort.quantityMilli;
      const due = multiplyDivide(passedMilli, Math.floor(quantityMilli / ONE_MILLI), sizeMilli);
      const milli = Math.min(due * ONE_MILLI - takenMilli, cohort.quantityMilli);
      if (milli > 0) take(cohort, milli);
      takenMilli += milli;
    }
    this.takeOldest(quantityMilli - takenMilli, take);
  }

  /** Of two parts of one cohort, the one here longest stays first. False if it joined one just like it. */
  add(part: Cohort, mayJoin = false): boolean {
    const { cohorts, first } = this;
    const { bornOn, madeOrder, quantityMilli } = part;
    this.quantityMilli += quantityMilli;
    let at = first;
    let end = cohorts.length;
    // The search starts at the youngest, since most arrivals go last.
    for (let probe = end - 1; at < end; probe = (at + end) >> 1) {
      const other = cohorts[probe] as Cohort;
      if ((other.bornOn - bornOn || compareDrawOrder(other, part)) <= 0) at = probe + 1;
      else end = probe;
    }
    for (; at > first; at--) {
      const before = cohorts[at - 1] as Cohort;
      if (before.madeOrder !== madeOrder || compareDrawOrder(before, part) !== 0) break;
      if (before.quantityMilli === 0) continue;
      if (!mayJoin || !isSamePart(before, part)) break;
      before.quantityMilli += quantityMilli;
      before.arrivedMilli = Math.max(before.arrivedMilli, part.arrivedMilli);
      return false;
    }
    if (at === cohorts.length) cohorts.push(part);
    else cohorts.splice(at, 0, part);
    return true;
  }
}
