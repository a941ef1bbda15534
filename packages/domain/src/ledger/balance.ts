import { type Place, placeKey } from './placement';
import type { Holding } from './holding';
import type { Stays } from './stays';
import type { Withheld } from './withheld';
import { withheldParts } from './withheld-stock';

/** A holding without its cohorts: all that Home, pickers and the map need. */
export interface Balance extends Place {
  /** Its `placeKey`. */
  id: string;
  quantityMilli: number;
  /** For `withheldOn`. */
  withheldParts: Withheld[];
  /** In name order. Absent when none is named. */
  mobs?: { mob: string; quantityMilli: number }[];
  /** Some that are here, or were when last heard of, have tags. */
  tagged?: true;
  /** For `grazingOn`. */
  stays: Stays;
}

export function balanceOf(holding: Holding): Balance {
  const { stockTypeId, locationId, quantityMilli, stays } = holding;
  const id = placeKey(holding);
  const mobs = holding.cohorts
    .named()
    .map(({ mob, group }) => ({ mob, quantityMilli: holding.cohorts.sizeOf(group) }));
  return {
    id,
    stockTypeId,
    locationId,
    quantityMilli,
    withheldParts: withheldParts(holding),
    ...(mobs.length > 0 && { mobs }),
    ...(Boolean(holding.tagged?.length) && { tagged: true }),
    stays,
  };
}
