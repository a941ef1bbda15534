import { type Place, placeKey } from './entry';
import type { Holding } from './holding';
import type { Stays } from './stays';
import { type WithheldPart, withheldParts } from './withheld-stock';

/** A holding without its cohorts: all that Home, pickers and the map need. */
export interface Balance extends Place {
  /** Its `placeKey`. */
  id: string;
  quantityMilli: number;
  /** For `withheldOn`. */
  withheldParts: WithheldPart[];
  /** For `grazingOn`. */
  stays: Stays;
}

export function balanceOf(holding: Holding): Balance {
  const { stockTypeId, locationId, quantityMilli, stays } = holding;
  const id = placeKey(holding);
  return {
    id,
    stockTypeId,
    locationId,
    quantityMilli,
    withheldParts: withheldParts(holding),
    stays,
  };
}
