import { addMonths, type Day, toDayNumber } from '../values/day';
import { groupBy } from '../values/group-by';
import { decodeHoldings, encodeHoldings } from './encode-holdings';
import type { Holding } from './holding';
import type { PlaceTest } from './place-set';

/** Raise this with any change to the encoding or to what the ledger derives: stores then rebuild. */
export const LEDGER_VERSION = 7;

/**
 * Holdings as a month began. After years of rotation, most are places that stock has left. Only
 * days grazed and rested need those, so they are kept apart, and in full only once a year.
 */
export interface EncodedCheckpoint {
  stocked: string;
  /** In January, every place that stock has left. Otherwise, those left in the month before. */
  emptied: string;
}

/** `stocked` gives the right stock, but stays are right only with the emptied places too. */
export type Extent = 'stocked' | 'everHeld';

/** The holdings as `day` began. */
export interface Checkpoint {
  day: Day;
  holdings: Holding[];
}

export function januaryOf(day: Day): Day {
  return `${day.slice(0, 4)}-01-01`;
}

export function encodeCheckpoint(everHeld: readonly Holding[], month: Day): EncodedCheckpoint {
  const since = month === januaryOf(month) ? 0 : toDayNumber(addMonths(month, -1));
  const leftSince = ({ stays }: Holding): boolean =>
    stays.length % 2 === 0 && (stays[stays.length - 1] ?? -1) >= since;
  return {
    stocked: encodeHoldings(
      everHeld.filter((holding) => holding.quantityMilli !== 0 || holding.tagged),
    ),
    // A shortfall is in both, since it may be made good without stock ever being there again.
    emptied: encodeHoldings(
      everHeld.filter(leftSince).map((each) => ({ ...each, quantityMilli: 0, tagged: undefined })),
    ),
  };
}

export type CheckpointOfType = EncodedCheckpoint & { stockTypeId: string };

export function encodeByType(everHeld: readonly Holding[], month: Day): CheckpointOfType[] {
  return [...groupBy(everHeld, ({ stockTypeId }) => stockTypeId)].map(([stockTypeId, held]) => ({
    stockTypeId,
    ...encodeCheckpoint(held, month),
  }));
}

/** `read` gives one part of each stored checkpoint from a month up to `month`, oldest first. */
export async function loadCheckpoint(
  month: Day,
  extent: Extent | undefined,
  read: (part: keyof EncodedCheckpoint, from: Day) => Promise<{ text: string }[]>,
  wanted?: PlaceTest,
): Promise<Checkpoint> {
  const emptied = extent === 'everHeld' ? await read('emptied', januaryOf(month)) : [];
  // Of two holdings of one place, a `Ledger` takes the later.
  const parts = [...emptied, ...(await read('stocked', month))];
  return { day: month, holdings: parts.flatMap(({ text }) => decodeHoldings(text, wanted)) };
}
