import { takesStock } from '../records/kinds';
import { atPlace } from '../records/name-record';
import type { Check } from './check';
import type { Outcome } from './outcome';

/**
 * The stored records that lack some of their group only by the book's guess at which animals an
 * earlier one took. A change that takes stock can say which itself, so it has no such excuse.
 */
export async function shortByGuess(check: Check): Promise<Outcome[]> {
  const { shortages, outcomes } = await check.compare();
  return shortages.flatMap(({ at, cause: { after } }) => {
    const outcome = outcomes.get(at.id)?.after;
    const isTaking = takesStock(after.kind) && !after.deletedAt;
    return outcome?.couldBeEnough && !isTaking && !check.isEntered(at) ? outcome : [];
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
  check.ask({ title: 'The book may have the wrong ones', notes }, [
    check.anyway('The rest are taken from the others there.'),
  ]);
}
