import type { RecordChange } from '../ledger/record-change';
import { refuseAny } from '../values/refusal';
import { askIfBeforeOpening, askIfOpenedTwice } from './before-opening';
import type { Book } from './book';
import { Check, type CheckOptions } from './check';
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

/**
 * The one check of every write of records. It gives what to write: the changes in their own order,
 * then any that a chosen mend adds. It throws a Refusal, which may be an `Unanswered` question.
 */
export async function checkChanges(
  book: Book,
  entered: readonly RecordChange[],
  options: CheckOptions,
): Promise<Check> {
  const check = new Check(book, entered, options);
  for (let checked; checked !== check.changes;) {
    checked = check.changes;
    refuseAny(
      checked.flatMap((change) =>
        check.problemsOf(change).map((each) => ({ ...each, line: check.lineOf(change.after) })),
      ),
    );
    // A mend is a change like any other, so the rules start again after one.
    for (const rule of RULES) if (checked === check.changes) await rule(check);
  }
  return check;
}
