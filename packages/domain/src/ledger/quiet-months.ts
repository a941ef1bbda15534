import type { StockRecord } from '../model/record';
import { KINDS } from '../records/kinds';
import type { Day, DayRange } from '../values/day';
import type { Holding } from './holding';
import { PlaceSet, type PlaceTest } from './place-set';
import { destinationOf, type Place } from './placement';

/** Holdings at some point, and the stored records of that stock since, in order. */
export interface Stretch {
  holdings: readonly Holding[];
  records: readonly StockRecord[];
}

/** Months that each have a checkpoint, and no record that is changed or lists animals. */
export interface QuietMonths {
  months: readonly DayRange[];
  /** `ALL_LIVESTOCK` among the types asks for every one. */
  records(month: DayRange, stockTypeIds: readonly string[]): Promise<StockRecord[]>;
  holdings(month: Day, stockTypeIds: readonly string[], wanted: PlaceTest): Promise<Holding[]>;
}

const isMove = ({ kind }: StockRecord): boolean => KINDS[kind].effect === 'move';

/** Those that the places can alter, with all that they draw on. Their places join the set. */
function bearingOn(places: PlaceSet, records: readonly StockRecord[]): StockRecord[] {
  for (const record of records) {
    if ((record.everywhere ?? isMove(record)) && places.meets(record))
      places.add(record.everywhere ? record : destinationOf(record));
  }
  // Backwards, since stock that comes to one of them depends on all that it met before.
  const bearing = [...records].reverse().filter((record) => {
    const bears = places.meets(record) || (isMove(record) && places.meets(destinationOf(record)));
    if (bears) places.add(record);
    return bears;
  });
  return bearing.reverse();
}

/** The part of a quiet month that these places reach, without their own holdings. */
export async function readReached(
  quiet: QuietMonths,
  month: DayRange,
  differing: readonly Place[],
  typeIds = new PlaceSet(differing).stockTypeIds(),
): Promise<Stretch> {
  const places = new PlaceSet(differing);
  const records = bearingOn(places, await quiet.records(month, typeIds));
  const unread = places.stockTypeIds().filter((id) => !typeIds.includes(id));
  if (unread.length > 0) return readReached(quiet, month, differing, typeIds.concat(unread));
  if (records.length === 0) return { holdings: [], records };
  const own = new PlaceSet(differing);
  const wanted: PlaceTest = (place) => places.meets(place) && !own.meets(place);
  return { holdings: await quiet.holdings(month.from, places.stockTypeIds(), wanted), records };
}
