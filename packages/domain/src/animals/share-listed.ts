import type { StockRecord } from '../model/record';
import { ONE_MILLI } from '../values/decimal';
import { refuse } from '../values/refusal';
import { packReadings, type Reading, readingsOf } from './readings';

type Listing = Partial<Pick<StockRecord, 'animals' | 'quantityMilli'>>;

/**
 * The lists of the lines that one trade is split into. Each keeps its own animals as far as its
 * head goes, and the others go in order to the lines with room, so that every tag stays on the trade.
 */
export function shareListed(
  had: readonly Listing[],
  lines: readonly Listing[],
): (string | undefined)[] {
  const headOf = ({ quantityMilli = 0 }: Listing): number => quantityMilli / ONE_MILLI;
  const own = lines.map((line) => readingsOf(line).slice(0, headOf(line)));
  const placed = new Set(own.flat().map(({ id }) => id));
  const spare = had.flatMap(readingsOf).filter(({ id }) => !placed.has(id));
  const lists = lines.map((line, at) => {
    const readings: Reading[] = own[at] ?? [];
    return packReadings(readings.concat(spare.splice(0, headOf(line) - readings.length)));
  });
  if (spare.length > 0)
    refuse(
      '',
      'The trade lists more tags than these lines have head. Edit it first, and take off the tags of those that are not on the docket.',
    );
  return lists;
}

/** A record's list without the animals that these others list. */
export function withoutListed(record: Listing, others: readonly Listing[]): string | undefined {
  const gone = new Set(others.flatMap(readingsOf).map(({ id }) => id));
  return packReadings(readingsOf(record).filter(({ id }) => !gone.has(id)));
}
