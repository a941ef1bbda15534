import { ALL_LIVESTOCK } from '../model/stock-type';
import type { Place, Reach } from './placement';

export type PlaceTest = (place: Place) => boolean;

const EVERYWHERE = 'everywhere';

type Locations = Set<string | undefined>;

function isAmong(locations: Locations | undefined, { locationId, everywhere }: Reach): boolean {
  return !!locations && (!!everywhere || locations.has(locationId) || locations.has(EVERYWHERE));
}

export class PlaceSet {
  private readonly byStockType = new Map<string, Locations>();

  constructor(places: readonly Reach[] = []) {
    for (const place of places) this.add(place);
  }

  add({ stockTypeId, locationId, everywhere }: Reach): void {
    const locations = this.byStockType.get(stockTypeId) ?? new Set();
    this.byStockType.set(stockTypeId, locations.add(everywhere ? EVERYWHERE : locationId));
  }

  /** Whether it has any of these places. */
  meets(reach: Reach): boolean {
    const { byStockType } = this;
    return reach.stockTypeId === ALL_LIVESTOCK
      ? [...byStockType.values()].some((locations) => isAmong(locations, reach))
      : isAmong(byStockType.get(reach.stockTypeId), reach) ||
          isAmong(byStockType.get(ALL_LIVESTOCK), reach);
  }

  stockTypeIds(): string[] {
    return [...this.byStockType.keys()];
  }
}
