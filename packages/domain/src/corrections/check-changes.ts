import type { Aftermath } from '../ledger/differences';
import type { RecordChange } from '../ledger/record-change';
import { type Problem, refuseAny } from '../values/refusal';
import { forEachInSteps, pauseIfLong, stageOf } from '../values/steps';
import { type Acceptance, acceptedBy } from './accepted';
import { askIfBeforeOpening, askIfOpenedTwice } from './before-opening';
import type { Book } from './book';
import { Check, type CheckOptions } from './check';
import { totalOf } from './compare';
import { askIfCountsRise } from './counts';
import { askIfCoverIsLost } from './cover';
import { askIfWithholdingLifts } from './lifted-withholding';
import { askIfTheOnesTreated } from './ones-treated';
import { refuseShortages } from './shortages';
import { askIfPriceIsUnlikely, askIfWeightIsUnlikely } from './unlikely-figures';
import { askWhichCameFirst } from './which-came-first';
import { askIfSoldEarlier, limitAnswers, stopWithheldSales } from './withheld-sales';

/** In the order that they ask: first what settles where a record stands, then what follows from that. */
const RULES: readonly ((check: Check) => Promise<void>)[] = [
  askIfBeforeOpening,
  askIfOpenedTwice,
  askWhichCameFirst,
  refuseShortages,
  askIfTheOnesTreated,
  askIfCoverIsLost,
  askIfWithholdingLifts,
  askIfCountsRise,
  askIfWeightIsUnlikely,
  askIfPriceIsUnlikely,
  limitAnswers,
  askIfSoldEarlier,
  stopWithheldSales,
];

export interface Checked {
  /** What to write: what was entered, in its own order, then whatever a mend adds. */
  changes: readonly RecordChange[];
  accepted: Acceptance[];
  /** What that adds to today's stock of a type. */
  gainOf: (stockTypeId: string) => number;
  /** For the store, which then need not work it out again. */
  aftermath?: Aftermath;
}

/** The one check of every write of records. It throws a Refusal, which may be an `Unanswered` question. */
export async function checkChanges(
  book: Book,
  entered: readonly RecordChange[],
  options: CheckOptions,
): Promise<Checked> {
  const check = new Check(book, entered, options);
  for (let checked; checked !== check.changes;) {
    checked = check.changes;
    const problems: Problem[] = [];
    const noteProblems = (change: RecordChange): void => {
      for (const each of check.problemsOf(change))
        problems.push({ ...each, line: check.lineOf(change.after) });
    };
    await forEachInSteps(checked, noteProblems, stageOf(options.onProgress, 0, 0.4));
    refuseAny(problems);
    // A mend is a change like any other, so the rules start again after one.
    for (const rule of RULES) {
      if (checked === check.changes) await rule(check);
      await pauseIfLong(checked);
    }
  }
  const { before, after, aftermath } = await check.compare();
  const [was, now] = [before.holdings(), after.holdings()];
  return {
    changes: check.changes,
    accepted: await acceptedBy(check),
    gainOf: (id) => totalOf(now, id) - totalOf(was, id),
    aftermath,
  };
}
