import type { Farm } from '../model/farm';
import { E4 } from '../values/decimal';
import type { Format } from '../values/format';

export type AreaUnit = NonNullable<Farm['areaUnit']>;

const SQUARE_METRES: Record<AreaUnit, number> = { ha: 10_000, acres: 4046.856_422_4 };

/** Until it is chosen, a farm that weighs in pounds measures in acres. */
export function areaUnitOf({
  areaUnit,
  weightUnit,
}: Pick<Farm, 'areaUnit' | 'weightUnit'>): AreaUnit {
  return areaUnit ?? (weightUnit === 'lb' ? 'acres' : 'ha');
}

export function toArea(squareMetres: number, unit: AreaUnit): number {
  return squareMetres / SQUARE_METRES[unit];
}

export function toSquareMetres(area: number, unit: AreaUnit): number {
  return Math.round(area * SQUARE_METRES[unit]);
}

/** The shortest figure that gives this area, which is how it was typed: 40 acres, and not 39.9999. */
export function areaAsTyped(squareMetres: number, unit: AreaUnit): number {
  for (let decimals = 0; ; decimals += 1) {
    const area = Number(toArea(squareMetres, unit).toFixed(decimals));
    if (decimals === E4 || toSquareMetres(area, unit) === squareMetres) return area;
  }
}

export function describeArea(squareMetres: number, unit: AreaUnit, format: Format): string {
  const figure = format.measure(toArea(squareMetres, unit));
  return `${figure} ${figure === '1' ? singleUnit(unit) : unit}`;
}

export function singleUnit(unit: AreaUnit): string {
  return unit === 'acres' ? 'acre' : unit;
}
