import type { Format } from '../values/format';
import { type AreaUnit, singleUnit } from './area';
import type { MapPalette } from '../look/map-colours';
import type { MapPlace } from './places';

export const SHADINGS = [
  { value: 'stocking', label: 'Stocking' },
  { value: 'rest', label: 'Rest' },
] as const;

export type ShadeBy = (typeof SHADINGS)[number]['value'];

export interface Shade {
  label: string;
  fill: string;
}

export interface Shading {
  title: string;
  legend: Shade[];
  shadeOf(place: MapPlace): Shade;
}

export interface ShadingOptions {
  shadeBy: ShadeBy;
  areaUnit: AreaUnit;
  palette: MapPalette;
  format: Format;
}

const REST_BREAKS_DAYS = [14, 30, 60];

/** "<5", "5–10", "10–20", "20+". A figure on a break belongs to the band above it. */
function bands(breaks: readonly number[], fills: readonly string[], format: Format): Shade[] {
  const figures = breaks.map((each) => format.measure(each));
  return fills.map((fill, at) => {
    const [from, to] = [figures[at - 1], figures[at]];
    return { fill, label: from ? `${from}${to ? `–${to}` : '+'}` : `<${to ?? ''}` };
  });
}

/** The largest of … 0.5, 1, 2, 5, 10, 20 … that is no more than `value`. */
function roundStepBelow(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find((step) => step * power <= value) ?? 1);
}

/** Round figures about the farm's own median, since a station and a feedlot differ a thousandfold. */
function stockingBreaks(paddocks: readonly MapPlace[]): number[] {
  const rates = paddocks
    .map(({ stockingRate = 0 }) => stockingRate)
    .filter((rate) => rate > 0)
    .sort((a, b) => a - b);
  const middle = roundStepBelow((rates[rates.length >> 1] ?? 10) * 1.4);
  return [roundStepBelow(middle * 0.9), middle, roundStepBelow(middle * 2.6)];
}

export function shading(paddocks: readonly MapPlace[], options: ShadingOptions): Shading {
  const {
    shadeBy,
    areaUnit,
    format,
    palette: { fills },
  } = options;
  const byRest = shadeBy === 'rest';
  const breaks = byRest ? REST_BREAKS_DAYS : stockingBreaks(paddocks);
  const scale = bands(breaks, fills[shadeBy], format);
  const offScale = { label: byRest ? 'Grazing' : 'Empty', fill: fills.blank };
  const lacksUnits = paddocks.some(
    (each) => each.areaSquareMetres && each.stockingRate === undefined,
  );
  const whyUnknown = lacksUnits ? 'Not known' : 'No area';
  const unknown = { label: byRest ? 'Unused' : whyUnknown, fill: fills.unknown };

  const shadeOf = ({ head, stockingRate, grazing }: MapPlace): Shade => {
    if (byRest ? grazing?.state === 'grazed' : head <= 0) return offScale;
    const figure = byRest ? grazing?.days : stockingRate;
    if (figure === undefined) return unknown;
    return scale[breaks.filter((each) => figure >= each).length] ?? unknown;
  };
  const anyUnknown = paddocks.some((paddock) => shadeOf(paddock) === unknown);
  return {
    title: byRest
      ? 'Days rested'
      : `${paddocks[0]?.countedIn ?? 'Head'} per ${singleUnit(areaUnit)}`,
    legend: [offScale, ...scale, ...(anyUnknown ? [unknown] : [])],
    shadeOf,
  };
}
