import type { StockRecord } from '../model/record';
import { idsOf } from '../model/row';
import type { DayRange } from '../values/day';
import { forEachInSteps } from '../values/steps';
import { decodeHoldings, encodeHoldings } from './encode-holdings';
import type { Holding } from './holding';
import { Ledger, type LedgerObserver } from './ledger';
import { type QuietMonths, readReached } from './quiet-months';
import { type Trail, watchTrail } from './trail';

/*
 * A change of years ago alters only a few holdings at a time, and in the end often none. Every other
 * is as its checkpoint has it, so each later month replays only the records that bear on those few.
 */

/** Without a change, and with it. */
export interface Sides<Value> {
  before: Value;
  after: Value;
}

/** The holdings that a change alters. */
export interface Differences extends Sides<readonly Holding[]> {
  /** `after`, encoded in a set order. */
  text: string;
}

/** What a change does to one quiet month. */
export interface AlteredMonth {
  month: DayRange;
  /** The altered holdings as it ends, encoded. */
  text: string;
  /** The records that were replayed, and their trail. */
  recordIds: string[];
  trail: Trail;
}

/** All that follows from the differences of `text`. */
export interface Aftermath {
  text: string;
  months: AlteredMonth[];
  left: Differences;
}

export function ledgersOf(holdings: readonly Holding[], differences?: Differences): Sides<Ledger> {
  const text = encodeHoldings(holdings);
  return {
    before: new Ledger(decodeHoldings(text).concat(differences?.before ?? [])),
    after: new Ledger(decodeHoldings(text).concat(differences?.after ?? [])),
  };
}

export function differencesOf({ before, after }: Sides<Ledger>): Differences {
  const held = new Set(after.everHeld().concat(before.everHeld().map((at) => after.holding(at))));
  const texts: string[] = [];
  const altered = [...held].filter((holding) => {
    const text = encodeHoldings([holding]);
    return text !== encodeHoldings([before.holding(holding)]) && texts.push(text.slice(1, -1));
  });
  return {
    before: altered.map((place) => before.holding(place)),
    after: altered,
    text: `[${texts.sort().join()}]`,
  };
}

type Apply = (ledgers: Sides<Ledger>, record: StockRecord, ofAfter: LedgerObserver) => void;

const applyToBoth: Apply = ({ before, after }, record, ofAfter) => {
  before.apply(record);
  after.apply(record, ofAfter);
};

/** Goes through the months until no difference is left, or until `stops`. */
export async function followDifferences(
  quiet: QuietMonths,
  first: Differences,
  apply = applyToBoth,
  stops?: () => boolean,
): Promise<Aftermath> {
  const { observer, take } = watchTrail();
  const months: AlteredMonth[] = [];
  let left = first;
  for (const month of quiet.months) {
    if (left.after.length === 0 || stops?.()) break;
    const { holdings, records } = await readReached(quiet, month, left.after);
    if (records.length > 0) {
      const ledgers = ledgersOf(holdings, left);
      await forEachInSteps(records, (record) => apply(ledgers, record, observer));
      left = differencesOf(ledgers);
    }
    months.push({ month, text: left.text, recordIds: idsOf(records), trail: take() });
  }
  return { text: first.text, months, left };
}
