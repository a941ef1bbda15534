import { multiplyDivide, ONE_MILLI } from '../values/decimal';
import { type Cohort, compareDrawOrder, isSamePart } from './cohort';

type Take = (cohort: Cohort, quantityMilli: number) => void;

/**
 * Cohorts in the order that they are drawn. One that is emptied stays until the whole list is next
 * read, so that taking one animal from thousands shifts none of the others.
 */
export class CohortQueue {
  quantityMilli = 0;
  private cohorts: Cohort[] = [];
  private first = 0;

  list(): readonly Cohort[] {
    this.first = 0;
    return (this.cohorts = this.cohorts.filter((cohort) => cohort.quantityMilli > 0));
  }

  oldest(): Cohort | undefined {
    while (this.cohorts[this.first]?.quantityMilli === 0) this.first++;
    return this.cohorts[this.first];
  }

  takeOldest(quantityMilli: number, take: Take): void {
    let wanted = quantityMilli;
    let cohort = this.oldest();
    for (let at = this.first; cohort && wanted > 0; cohort = this.cohorts[++at]) {
      const milli = wanted < cohort.quantityMilli ? wanted : cohort.quantityMilli;
      if (milli > 0) take(cohort, milli);
      wanted -= milli;
    }
    if (this.quantityMilli === 0) this.cohorts.length = this.first = 0;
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
    const { cohorts } = this;
    this.quantityMilli += part.quantityMilli;
    let at = this.first;
    let end = cohorts.length;
    // The search starts at the youngest, since most arrivals go last.
    for (let probe = end - 1; at < end; probe = (at + end) >> 1) {
      if (compareDrawOrder(cohorts[probe] ?? part, part) <= 0) at = probe + 1;
      else end = probe;
    }
    while (
      at > this.first &&
      cohorts[at - 1]?.quantityMilli === 0 &&
      cohorts[at - 1]?.madeOrder === part.madeOrder
    )
      at--;
    const before = at > 0 ? cohorts[at - 1] : undefined;
    if (mayJoin && before?.quantityMilli && isSamePart(before, part)) {
      before.quantityMilli += part.quantityMilli;
      before.arrivedMilli = Math.max(before.arrivedMilli, part.arrivedMilli);
      return false;
    }
    if (at === cohorts.length) cohorts.push(part);
    else cohorts.splice(at, 0, part);
    return true;
  }
}
