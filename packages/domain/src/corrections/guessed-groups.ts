import { type GroupKey, groupMeant, mobKey } from '../ledger/cohort';
import { comparePositions, placeKey } from '../ledger/placement';
import type { RecordChange } from '../ledger/record-change';
import type { StockRecord } from '../model/record';
import { KINDS, takesStock } from '../records/kinds';
import { atPlace } from '../records/name-record';
import type { Check } from './check';
import type { Outcome } from './outcome';

/** Whether it adds to, takes from or counts that group by name. */
function names(record: StockRecord | undefined, group: GroupKey | undefined): boolean {
  if (!record) return false;
  return [groupMeant(record) ?? record.id, record.toMob && mobKey(record.toMob)].includes(group);
}

function onlyAdds({ before, after }: RecordChange): boolean {
  if (after.deletedAt || KINDS[after.kind].effect !== 'in') return false;
  if (!before || before.deletedAt) return true;
  return (
    after.quantityMilli >= before.quantityMilli &&
    placeKey(after) === placeKey(before) &&
    groupMeant(after) === groupMeant(before) &&
    comparePositions(after, before) <= 0
  );
}

/**
 * The stored records that may lack some of their group only by the book's guess at which animals an
 * earlier one took. A change that can lessen that group has no such excuse, nor one that takes stock and can say which.
 */
export async function shortByGuess(check: Check): Promise<Outcome[]> {
  const { shortages, outcomes } = await check.compare();
  if (shortages.length === 0) return [];
  const lessening = check.changes.filter((each) => !onlyAdds(each));
  return shortages.flatMap(({ at, cause: { after } }) => {
    const outcome = outcomes.get(at.id)?.after;
    const isTaking = takesStock(after.kind) && !after.deletedAt;
    if (!outcome?.couldBeEnough || isTaking || check.isEntered(at)) return [];
    const group = groupMeant(at);
    const isOwn = lessening.some((each) => names(each.before, group) || names(each.after, group));
    return isOwn ? [] : outcome;
  });
}

export function askAboutGuesses(check: Check, short: readonly Outcome[]): void {
  const { setup, format } = check.book;
  const notes = short
    .filter(({ record }) => check.raise('guess', record))
    .map(({ record, meantMilli }) => ({
      recordId: record.id,
      text: `The book would have ${meantMilli > 0 ? `only ${format.quantity(meantMilli)}` : 'none'} of ${record.mob ?? 'that group'}${atPlace(record, setup)} for the ${check.name(record)}. A record before it does not say which ones it took.`,
    }));
  if (notes.length === 0) return;
  check.ask({ title: 'A later record is short', notes }, [
    check.anyway('The rest are taken from the others there.'),
  ]);
}
