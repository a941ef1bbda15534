import { comparePositions } from '../ledger/placement';
import type { StockRecord } from '../model/record';
import { nameKey } from '../model/setup';
import { KINDS } from '../records/kinds';
import { atPlace, kindNoun } from '../records/name-record';
import type { Check, Mend } from './check';
import { lastClearDay } from './outcome';
import { aheadOf, justAfter } from './patches';
import { meets } from './reach';

/** Makes a treatment of one mob or group mean the arrival's animals, if it does not already. */
function pointAt(treatment: StockRecord, { id, mob }: StockRecord): Mend {
  const meansOthers = treatment.mob
    ? nameKey(treatment.mob) !== nameKey(mob ?? '')
    : treatment.groupId;
  return meansOthers ? [{ record: treatment, patch: { mob, groupId: mob ? undefined : id } }] : [];
}

const HOUR_MS = 3_600_000;

/** It is at the same place, and is of as many head or follows closely on the deleting. */
export function mayBeEnteredAgain(deleted: StockRecord, arrival: StockRecord): boolean {
  const followsClosely = arrival.updatedAt - (deleted.deletedAt ?? 0) < HOUR_MS;
  return (
    meets(deleted, arrival) && (followsClosely || deleted.quantityMilli === arrival.quantityMilli)
  );
}

export function mayHaveCovered(treatment: StockRecord, arrival: StockRecord): boolean {
  return comparePositions(arrival, treatment) < 0 && pointAt(treatment, arrival).length === 0;
}

/** Stock that is entered again may be what a treatment was left without. */
export async function askIfTheOnesTreated(check: Check): Promise<void> {
  const { book } = check;
  const arrivals = check
    .entered()
    .filter(({ before, after }) => !before && KINDS[after.kind].effect === 'in');
  if (!arrivals[0]) return;

  for (const treatment of await book.treatmentsMissingStock(arrivals[0].after)) {
    const arrival = arrivals.find(
      ({ after }) =>
        meets(treatment, after) &&
        !mayHaveCovered(treatment, after) &&
        after.date < lastClearDay(treatment),
    )?.after;
    if (!arrival || !check.raise('cover', treatment)) continue;
    const text = `The ${check.name(treatment)}${atPlace(treatment, book.setup)} is missing stock that it was of.`;
    const rename = pointAt(treatment, arrival);
    const cameLater = comparePositions(treatment, arrival) < 0;
    const noun = kindNoun(arrival, book.setup);
    check.ask({ title: 'Are these the ones treated?', notes: [{ text, recordId: arrival.id }] }, [
      {
        value: 'before',
        label: 'Yes, these were treated',
        detail:
          arrival.date > treatment.date
            ? `Dates the ${noun} ${book.format.day(treatment.date)}.`
            : undefined,
        likely: true,
        mend: [
          ...(cameLater ? [{ record: arrival, patch: aheadOf(arrival, treatment) }] : []),
          ...rename,
        ],
      },
      arrival.date > treatment.date && {
        value: 'follow',
        label: 'Yes, and move the treatment',
        detail: `Dates the treatment ${book.format.day(arrival.date)}.`,
        mend: [{ record: treatment, patch: justAfter(treatment, arrival) }, ...rename],
      },
      { value: 'after', label: 'No, these are others', goesAhead: true },
    ]);
    return;
  }
}
