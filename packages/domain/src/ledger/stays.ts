import { type Day, toDayNumber } from '../values/day';

/**
 * The latest times that one stock type was at one location, as day numbers: came, went, came…
 * An odd length means that it is there now. They travel in checkpoints, so days grazed and
 * rested need no reading of the history.
 */
export type Stays = number[];

/** Stands for the start of a stay, and for any before it, that is too many stays ago to keep. */
const FORGOTTEN = -1;
const MOST_STAYS = 4;

/** Call after each entry that changes a balance. Stock that is back on the day it left never went. */
export function noteStay(stays: Stays, stocked: boolean, day: Day): void {
  if (stocked === (stays.length % 2 === 1)) return;
  const dayNumber = toDayNumber(day);
  if (stocked && stays[stays.length - 1] === dayNumber) stays.pop();
  else if (stays.push(dayNumber) > MOST_STAYS * 2) stays.splice(0, 3, FORGOTTEN);
}

export interface Grazing {
  state: 'grazed' | 'rested';
  days: number;
  /** Mobs have overlapped here for more stays than are kept, so it may have been longer. */
  orMore?: true;
}

/** From the stays of every kind of livestock at one location. Undefined if none was ever there. */
export function grazingOn(staysOfTypes: readonly Readonly<Stays>[], day: Day): Grazing | undefined {
  const spells: { came: number; went: number }[] = [];
  for (const stays of staysOfTypes) {
    for (let at = 0; at < stays.length; at += 2)
      spells.push({ came: stays[at] ?? FORGOTTEN, went: stays[at + 1] ?? Infinity });
  }
  spells.sort((a, b) => (a.went === b.went ? 0 : b.went - a.went));
  const [latest] = spells;
  if (!latest) return undefined;
  const daysSince = (dayNumber: number): number => Math.max(0, toDayNumber(day) - dayNumber);
  if (latest.went < Infinity) return { state: 'rested', days: daysSince(latest.went) };

  let since = latest.came;
  for (const { came, went } of spells) {
    if (went >= since && came !== FORGOTTEN) since = Math.min(since, came);
  }
  const orMore = spells.some(({ came, went }) => came === FORGOTTEN && went >= since);
  return { state: 'grazed', days: daysSince(since), ...(orMore && { orMore }) };
}
