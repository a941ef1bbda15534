import type { Place } from '../ledger/placement';
import type { Holding } from '../ledger/holding';
import { ONE_MILLI } from '../values/decimal';

/** Day numbers: the first day that ended with stock there, and the day after the last. */
export type Spell = [start: number, end: number];

/** One stock type's use of one location. */
export interface PlaceGrazed extends Place {
  headDays: number;
  /** In order. */
  spells: Spell[];
}

interface Running extends PlaceGrazed {
  head: number;
  since: number;
}

/** Adds up the head at each place as each day ends, with no work for a day when nothing moved. */
export class GrazingTally {
  private readonly places = new Map<Holding, Running>();

  /** Call whenever the holding may have changed. */
  note(holding: Holding, dayNumber: number): void {
    const { stockTypeId, locationId, quantityMilli } = holding;
    let place = this.places.get(holding);
    if (!place) {
      place = { stockTypeId, locationId, headDays: 0, spells: [], head: 0, since: dayNumber };
      this.places.set(holding, place);
    }
    const { head, since, spells } = place;
    if (head > 0 && dayNumber > since) {
      place.headDays += head * (dayNumber - since);
      extend(spells, since, dayNumber);
    }
    place.head = quantityMilli / ONE_MILLI;
    place.since = dayNumber;
  }

  /** `end` is the day after the last. */
  finish(end: number): PlaceGrazed[] {
    for (const holding of this.places.keys()) this.note(holding, end);
    return [...this.places.values()];
  }
}

function extend(spells: Spell[], start: number, end: number): void {
  const last = spells[spells.length - 1];
  if (last && last[1] >= start) last[1] = Math.max(last[1], end);
  else spells.push([start, end]);
}

/** The times when any of them was grazing. */
export function joinSpells(spells: readonly Spell[]): Spell[] {
  const joined: Spell[] = [];
  for (const spell of [...spells].sort((a, b) => a[0] - b[0])) extend(joined, spell[0], spell[1]);
  return joined;
}
