import { multiplyDivide, ONE_MILLI } from '../values/decimal';
import { type Cohort, compareDrawOrder, isSamePart } from './cohort';

/** How many of one cohort are to leave. */
export type Share = [cohort: Cohort, quantityMilli: number];

/**
 * Cohorts in the order that they are drawn. One that is emptied stays until the whole list is next
 * read, so that taking one animal from thousands shifts none of the others.
 */
export class CohortQueue {
  quantityMilli = 0;
  private first = 0;

  constructor(private cohorts: Cohort[] = []) {
    for (const cohort of cohorts) this.quantityMilli += cohort.quantityMilli;
  }

  list(): readonly Cohort[] {
    this.first = 0;
    return (this.cohorts = this.cohorts.filter((cohort) => cohort.quantityMilli > 0));
  }

  oldest(): Cohort | undefined {
    while (this.cohorts[this.first]?.quantityMilli === 0) this.first++;
    return this.cohorts[this.first];
  }

  oldestShares(quantityMilli: number): Share[] {
    const shares: Share[] = [];
    let wanted = quantityMilli;
    let cohort = this.oldest();
    for (let at = this.first; cohort && wanted > 0; cohort = this.cohorts[++at]) {
      const milli = Math.min(wanted, cohort.quantityMilli);
      if (milli > 0) shares.push([cohort, milli]);
      wanted -= milli;
    }
    return shares;
  }

  /** In whole head. Rounding the running total spreads the odd ones evenly over the ages. */
  evenShares(quantityMilli: number): Share[] {
    const whole = quantityMilli % ONE_MILLI === 0 && this.quantityMilli % ONE_MILLI === 0;
    if (!whole || quantityMilli >= this.quantityMilli) return this.oldestShares(quantityMilli);
    let [passedMilli, takenMilli] = [0, 0];
    return this.list().flatMap((cohort): Share[] => {
      passedMilli += cohort.quantityMilli;
      const due = multiplyDivide(passedMilli, quantityMilli / ONE_MILLI, this.quantityMilli);
      const milli = Math.min(due * ONE_MILLI - takenMilli, cohort.quantityMilli);
      takenMilli += milli;
      return milli > 0 ? [[cohort, milli]] : [];
    });
  }

  /** The part already here that `part` would stand behind, if nothing tells them apart. */
  twinOf(part: Cohort): Cohort | undefined {
    const before = this.cohorts[this.placeFor(part) - 1];
    return before && before.quantityMilli > 0 && isSamePart(before, part) ? before : undefined;
  }

  insert(part: Cohort): void {
    this.cohorts.splice(this.placeFor(part), 0, part);
  }

  /** Of two parts of one cohort, the one here longest stays first. */
  private placeFor(part: Cohort): number {
    let at = this.first;
    let end = this.cohorts.length;
    // The search starts at the youngest, since most arrivals go last.
    for (let probe = end - 1; at < end; probe = (at + end) >> 1) {
      if (compareDrawOrder(this.cohorts[probe] ?? part, part) <= 0) at = probe + 1;
      else end = probe;
    }
    return at;
  }
}
