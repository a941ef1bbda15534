import { areaUnitOf, toArea } from '../map/area';
import type { Farm, Scheme } from '../model/farm';
import type { Setup } from '../model/setup';
import { isLivestock, type StockType } from '../model/stock-type';
import { usualSettings } from '../setup/usual-settings';
import { ONE_MILLI, sumOf } from '../values/decimal';

export const SCHEMES: Record<Scheme, { name: string; basis: string }> = {
  SU: { name: 'Stock units', basis: 'New Zealand. A ewe is 1' },
  DSE: { name: 'Dry sheep equivalents', basis: 'Australia. A dry 50 kg sheep is 1' },
  AE: { name: 'Adult equivalents', basis: 'Australia. A 450 kg steer is 1' },
  LU: { name: 'Livestock units', basis: 'Europe. A dairy cow is 1' },
  AU: { name: 'Animal units', basis: 'North America. A cow with her calf is 1' },
};

export function schemeOf({ scheme, currency }: Pick<Farm, 'scheme' | 'currency'>): Scheme {
  return scheme ?? usualSettings(currency).scheme;
}

/** Of one head. Undefined for supplies, and for livestock that has not been given any. */
export function unitsMilliOf(stockType: StockType | undefined): number | undefined {
  return isLivestock(stockType) ? stockType?.stockUnitsMilli : undefined;
}

export function countsStockUnits({ stockTypes }: Pick<Setup, 'stockTypes'>): boolean {
  return stockTypes.some((stockType) => unitsMilliOf(stockType) !== undefined);
}

export interface Held {
  stockTypeId: string;
  locationId?: string;
  quantityMilli: number;
}

export function toTenths(value: number): number {
  return Math.round(Number((value * 10).toPrecision(15))) / 10;
}

/** To three figures, since a station's rate can be a few hundredths. */
export function rateMilli(unitsPerArea: number): number {
  return Math.round(Number(unitsPerArea.toPrecision(3)) * ONE_MILLI);
}

/** Undefined when none of this stock has any. */
export function stockUnitsOf(held: readonly Held[], setup: Setup): number | undefined {
  const micro = held.flatMap(({ stockTypeId, quantityMilli }) => {
    const unitsMilli = unitsMilliOf(setup.stockType(stockTypeId));
    return unitsMilli === undefined ? [] : unitsMilli * quantityMilli;
  });
  return micro.length > 0 ? sumOf(micro, Number) / ONE_MILLI ** 2 : undefined;
}

export interface Stocking {
  /** On the farm, whoever owns them. */
  units: number;
  /** Over the farm's paddocks that have an area, and the stock in them. */
  perArea?: number;
}

export function stockingOf(held: readonly Held[], setup: Setup): Stocking | undefined {
  const onFarm = held.filter(
    ({ locationId, quantityMilli }) => quantityMilli > 0 && !setup.location(locationId)?.offFarm,
  );
  const units = stockUnitsOf(onFarm, setup);
  if (units === undefined) return undefined;
  const measured = onFarm.filter(({ locationId }) => setup.location(locationId)?.areaSquareMetres);
  const stocked = new Set(measured.map(({ locationId }) => locationId));
  const land = sumOf(setup.locations, ({ id, archived, offFarm, areaSquareMetres = 0 }) =>
    offFarm || (archived && !stocked.has(id)) ? 0 : areaSquareMetres,
  );
  const onLand = stockUnitsOf(measured, setup);
  return {
    units,
    perArea: land && onLand ? onLand / toArea(land, areaUnitOf(setup.farm)) : undefined,
  };
}
