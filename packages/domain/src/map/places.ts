import type { Balance } from '../ledger/balance';
import { type Grazing, grazingOn } from '../ledger/stays';
import { type WithheldStock, withheldOn } from '../ledger/withheld-stock';
import type { Scheme } from '../model/farm';
import type { Boundary, Location } from '../model/location';
import type { MapPin } from '../model/map';
import { compareNames, type Setup } from '../model/setup';
import { isLivestock, unitOf } from '../model/stock-type';
import { countsStockUnits, schemeOf, stockUnitsOf } from '../species/stock-units';
import type { Day } from '../values/day';
import { ONE_MILLI, sumOf, sumOfQuantities } from '../values/decimal';
import { groupBy } from '../values/group-by';
import { areaUnitOf, toArea } from './area';

export interface StockLine extends Pick<Balance, 'id' | 'stockTypeId' | 'locationId' | 'mobs'> {
  /** At a location, the stock type. For a stock type, the location. */
  name: string;
  quantityMilli: number;
  unit: string;
  livestock: boolean;
}

/** What a pin or a paddock stands for: a location, or a stock type wherever it is. */
export interface MapPlace {
  id: string;
  type: MapPin['linkType'];
  name: string;
  head: number;
  /** Livestock first, then the most first. */
  stock: StockLine[];
  withheld?: WithheldStock;
  boundary?: Boundary;
  areaSquareMetres?: number;
  /** What its stocking is counted in. */
  countedIn?: Scheme | 'Head';
  /** Per hectare or acre, whichever the farm measures in. */
  stockingRate?: number;
  offFarm?: boolean;
  grazing?: Grazing;
}

/**
 * Every location and stock type as `day` ends, by id. Archived ones stay while they have stock.
 * `balances` must include the emptied ones, from `Ledger.everHeld`.
 */
export function mapPlaces(
  balances: readonly Balance[],
  day: Day,
  setup: Setup,
): Map<string, MapPlace> {
  const atLocation = groupBy(balances, (balance) => balance.locationId);
  const ofStockType = groupBy(balances, (balance) => balance.stockTypeId);
  const places = new Map<string, MapPlace>();
  const add = (place: MapPlace, archived?: boolean): void => {
    if (!archived || place.stock.length > 0) places.set(place.id, place);
  };
  const countedIn = countsStockUnits(setup) ? schemeOf(setup.farm) : 'Head';
  for (const location of setup.locations) {
    const here = atLocation.get(location.id) ?? [];
    add(locationPlace({ ...location, countedIn }, here, day, setup), location.archived);
  }
  for (const { id, name, archived } of setup.stockTypes) {
    const held = stockIn(ofStockType.get(id) ?? [], day, setup, ({ locationId }) =>
      setup.locationName(locationId),
    );
    add({ id, type: 'stockType', name, ...held }, archived);
  }
  return places;
}

function livestockOf(balances: readonly Balance[], setup: Setup): Balance[] {
  return balances.filter(({ stockTypeId }) => isLivestock(setup.stockType(stockTypeId)));
}

/** Unknown if any of it has none, since the paddock would look lighter than it is. */
function allStockUnits(stock: readonly StockLine[], setup: Setup): number | undefined {
  const each = stock.flatMap((line) => (line.livestock ? [stockUnitsOf([line], setup)] : []));
  return each.includes(undefined) ? undefined : sumOf(each, Number);
}

function locationPlace(
  location: Location & Pick<MapPlace, 'countedIn'>,
  balances: readonly Balance[],
  day: Day,
  setup: Setup,
): MapPlace {
  const { id, name, boundary, areaSquareMetres, offFarm, countedIn } = location;
  const held = stockIn(balances, day, setup, ({ stockTypeId }) => setup.stockTypeName(stockTypeId));
  const stays = livestockOf(balances, setup).map((balance) => balance.stays);
  const stocking = countedIn === 'Head' ? held.head : allStockUnits(held.stock, setup);
  return {
    id,
    type: 'location',
    name,
    ...held,
    boundary,
    areaSquareMetres,
    countedIn,
    stockingRate:
      areaSquareMetres && stocking && stocking / toArea(areaSquareMetres, areaUnitOf(setup.farm)),
    offFarm,
    grazing: grazingOn(stays, day),
  };
}

function stockIn(
  balances: readonly Balance[],
  day: Day,
  setup: Setup,
  nameOf: (balance: Balance) => string,
): Pick<MapPlace, 'head' | 'stock' | 'withheld'> {
  const livestock = livestockOf(balances, setup);
  const stock = balances
    .filter((balance) => balance.quantityMilli !== 0)
    .map((balance) => {
      const { id, stockTypeId, locationId, mobs, quantityMilli } = balance;
      const stockType = setup.stockType(balance.stockTypeId);
      return {
        ...{ id, stockTypeId, locationId, mobs },
        name: nameOf(balance),
        quantityMilli,
        unit: unitOf(stockType),
        livestock: isLivestock(stockType),
      };
    })
    .sort(
      (a, b) =>
        Number(b.livestock) - Number(a.livestock) ||
        b.quantityMilli - a.quantityMilli ||
        compareNames(a.name, b.name),
    );
  const withheldParts = livestock.flatMap((balance) => balance.withheldParts);
  return {
    head: sumOfQuantities(livestock) / ONE_MILLI,
    stock,
    withheld: withheldOn(withheldParts, day),
  };
}
