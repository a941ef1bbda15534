import type { StockRecord } from '../model/record';
import { idsOf } from '../model/row';
import { addDays, type DayRange } from '../values/day';
import { forEachInSteps } from '../values/steps';
import { type CheckpointOfType, encodeByType } from './checkpoint';
import { decodeHoldings, encodeHoldings } from './encode-holdings';
import type { Holding } from './holding';
import { Ledger, type LedgerObserver } from './ledger';
import { PlaceSet } from './place-set';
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
export type Differences = Sides<readonly Holding[]>;

/** What a change does to one quiet month. */
export interface AlteredMonth {
  month: DayRange;
  /** The altered holdings, as the next month's checkpoint is to have them. */
  patch: CheckpointOfType[];
  places: PlaceSet;
  /** The records that were replayed, and their trail. */
  recordIds: string[];
  trail: Trail;
}

/** All that follows from the differences whose `textOf` is `text`. */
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
  const altered = [...held].filter((now) => {
    const was = before.holding(now);
    return (
      now.quantityMilli !== was.quantityMilli || encodeHoldings([now]) !== encodeHoldings([was])
    );
  });
  return { before: altered.map((place) => before.holding(place)), after: altered };
}

export function textOf({ after }: Differences): string {
  return after
    .map((holding) => encodeHoldings([holding]))
    .sort()
    .join();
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
  // Before any record is applied to them.
  const text = textOf(first);
  let left = first;
  for (const month of quiet.months) {
    if (left.after.length === 0 || stops?.()) break;
    const { holdings, records } = await readReached(quiet, month, left.after);
    if (records.length > 0) {
      const ledgers = ledgersOf(holdings, left);
      await forEachInSteps(records, (record) => apply(ledgers, record, observer));
      left = differencesOf(ledgers);
    }
    const patch = encodeByType(left.after, addDays(month.to, 1));
    const places = new PlaceSet(left.after);
    months.push({ month, patch, places, recordIds: idsOf(records), trail: take() });
  }
  return { text, months, left };
}
