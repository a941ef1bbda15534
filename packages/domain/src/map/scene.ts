import type { Boundary } from '../model/location';
import type { MapPin } from '../model/map';
import { type Box, boxOf, centreOf, labelPoint, type Point } from './geometry';
import type { MapPalette } from '../look/map-colours';
import { type Layer, pinPoint } from './pins';
import { describeAmount, describeDays, mainAmount, stockNames } from './place-words';
import type { MapPlace } from './places';
import { type Shade, shading, type ShadingOptions } from './shading';

export interface Paddock {
  placeId: string;
  boundary: Boundary;
  fill: string;
}

/** A pin, or the label of a paddock that has no pin. */
export interface Marker {
  id: string;
  placeId: string;
  pinId?: string;
  at: Point;
  /** The ear tag with its count. An empty paddock has none. */
  tag?: { figure: string; fill: string; ink: string };
  name: string;
  note: string;
  /** Under the note, so that it hides nothing. */
  warning?: string;
  /** For screen readers: "North, 20 head". */
  spoken: string;
}

/** All that is drawn over the base. Leaflet, the phone's map and the plan each draw this. */
export interface MapScene {
  palette: MapPalette;
  paddocks: Paddock[];
  /** Those that matter most come first, and keep their labels when there is no room for all. */
  markers: Marker[];
  legend: { title: string; shades: Shade[] };
  /** What "the whole farm" shows. Undefined when there is nothing on the map. */
  bounds?: Box;
}

export const MOST_CAPTION_LETTERS = 20;

/** A pin further than this from the paddocks would shrink the farm to a speck. */
const NEARBY_DEGREES = 0.25;

export function mapScene(
  places: ReadonlyMap<string, MapPlace>,
  pins: readonly MapPin[],
  options: ShadingOptions & { layer: Layer },
): MapScene {
  const fenced = options.layer === 'image' ? [] : [...places.values()].filter(isFenced);
  const shades = shading(fenced, options);
  const pinned = pins.flatMap((pin) => {
    const place = places.get(pin.linkId);
    const at = pinPoint(pin);
    const shown = place && at && !pin.deletedAt && pin.baseLayer === options.layer;
    return shown ? markerOf(place, at, options, pin.id) : [];
  });
  const labels = fenced.flatMap((place) => {
    const at = labelPoint(place.boundary);
    return at && !pinned.some((pin) => pin.placeId === place.id)
      ? markerOf(place, at, options)
      : [];
  });
  const importance = ({ placeId }: Marker): number => {
    const place = places.get(placeId);
    return place?.withheld ? Number.MAX_VALUE : (place?.head ?? 0);
  };
  return {
    palette: options.palette,
    // Largest first, so that yards inside a paddock are drawn over it and can be tapped.
    paddocks: fenced
      .sort((a, b) => (b.areaSquareMetres ?? 0) - (a.areaSquareMetres ?? 0))
      .map((place) => ({
        placeId: place.id,
        boundary: place.boundary,
        fill: shades.shadeOf(place).fill,
      })),
    markers: [...pinned, ...labels].sort((a, b) => importance(b) - importance(a)),
    legend: { title: shades.title, shades: shades.legend },
    bounds: boundsOf(fenced, pinned),
  };
}

function isFenced(place: MapPlace): place is MapPlace & { boundary: Boundary } {
  return place.boundary !== undefined;
}

function boundsOf(
  fenced: readonly { boundary: Boundary }[],
  pins: readonly Marker[],
): Box | undefined {
  const points = pins.map((pin) => pin.at);
  const land = boxOf(fenced.flatMap(({ boundary }) => boundary.flat(2)));
  if (!land) return boxOf(points);
  const [x, y] = centreOf(land);
  const nearby = points.filter((at) => Math.hypot(at[0] - x, at[1] - y) < NEARBY_DEGREES);
  return boxOf([land.min, land.max, ...nearby]);
}

function markerOf(place: MapPlace, at: Point, options: ShadingOptions, pinId?: string): Marker {
  const { id, name, withheld, stock } = place;
  const amount = describeAmount(mainAmount(place), options.format);
  return {
    id: pinId ?? id,
    placeId: id,
    pinId,
    at,
    tag: pinId || stock.length > 0 ? tagOf(place, options) : undefined,
    name,
    note: noteOf(place, options),
    warning:
      withheld &&
      (withheld.head < place.head ? `${options.format.count(withheld.head)} withheld` : 'Withheld'),
    spoken: `${name}, ${amount}${withheld ? ', withheld' : ''}`,
  };
}

/** A bare figure is always head. */
function tagOf(place: MapPlace, { format, palette: { tags } }: ShadingOptions): Marker['tag'] {
  if (place.stock[0]?.livestock === false)
    return { figure: describeAmount(mainAmount(place), format), ...tags.supplies };
  return { figure: format.count(place.head), ...tags[place.withheld ? 'withheld' : place.type] };
}

function noteOf(place: MapPlace, { shadeBy, format }: ShadingOptions): string {
  const { type, grazing, stock } = place;
  const [first, ...others] = stockNames(place);
  if (shadeBy === 'rest' && grazing?.state === 'rested') return describeDays(grazing, format);
  if (!first) return '';
  if (type === 'stockType') return 'Whole farm';
  if (others.length === 0) return first;
  const types = stock.map(({ name }) => name);
  const wordings = [
    [first, ...others].join(', '),
    types.join(', '),
    `${types[0] ?? first} and others`,
  ];
  return wordings.find(({ length }) => length <= MOST_CAPTION_LETTERS) ?? 'Mixed stock';
}
