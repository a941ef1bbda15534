import type { Boundary } from '@stockbook/domain/model/location';
import { refuse } from '@stockbook/domain/values/refusal';
import { inSteps } from '@stockbook/domain/values/steps';
import { MOST_NESTING, MOST_PADDOCKS, MOST_POINTS_READ, TOO_DEEP } from './limits';

export interface Outline {
  name: string | undefined;
  boundary: Boundary;
}

type Ring = Boundary[number][number];
type Members = Partial<Record<string, unknown>>;

/** Where mapping programs keep a paddock's name, best first, without case or punctuation. */
const NAME_PROPERTIES = [
  /^(paddock|pdk|pad|field|pasture)nam?e?$/,
  /^name$/,
  /^(paddock|field|pasture|title|label)$/,
  /^(paddock|pdk|field|pasture)(no|num|number|id)$/,
];
const NO_REAL_NAME = /^(untitled( polygon| placemark)?|polygon|unnamed|null)?$/i;

const membersOf = (value: unknown): Members => (typeof value === 'object' && value) || {};

function listOf(value: unknown): unknown[] {
  return Array.isArray(value)
    ? value
    : refuse('', 'A shape in this file is damaged. Export it again.');
}

function nameIn(properties: unknown): string | undefined {
  const named = Object.entries(membersOf(properties));
  for (const wanted of NAME_PROPERTIES) {
    for (const [key, value] of named) {
      if (typeof value !== 'string' && typeof value !== 'number') continue;
      if (!wanted.test(key.toLowerCase().replace(/[^a-z]/g, ''))) continue;
      const name = String(value)
        .normalize()
        .replace(/[\s\p{Cc}\p{Cs}\u200b]+/gu, ' ')
        .trim();
      if (!NO_REAL_NAME.test(name)) return name;
    }
  }
  return undefined;
}

/** Drops the altitude, and decimals finer than a centimetre. */
function pointOf(position: unknown): Ring[number] {
  const [x, y] = listOf(position);
  if (typeof x !== 'number' || typeof y !== 'number') {
    return refuse(
      '',
      'A shape in this file has coordinates that are not numbers. Export it again.',
    );
  }
  if (Math.abs(x) <= 180 && Math.abs(y) <= 90)
    return [Math.round(x * 1e7) / 1e7, Math.round(y * 1e7) / 1e7];
  const swapped = Math.abs(x) <= 90 && Math.abs(y) <= 180;
  return refuse(
    '',
    swapped
      ? `This file has latitude before longitude (${x}, ${y}). Export it again with longitude first.`
      : `This file has projected coordinates (${x}, ${y}), not longitude and latitude. Export it again in WGS 84 (EPSG:4326).`,
  );
}

/** The features and bare shapes, from inside any collections. */
function* shapesAmong(members: Iterable<unknown>, depth = 0): Generator {
  if (depth > MOST_NESTING) refuse('', TOO_DEEP);
  for (const member of members) {
    const { features, geometries } = membersOf(member);
    const inner = Array.isArray(member) ? member : (features ?? geometries);
    if (inner) yield* shapesAmong(listOf(inner), depth + 1);
    else yield member;
  }
}

/** Gathers the polygons of GeoJSON that nothing has checked yet. */
export class OutlineCollector {
  readonly outlines: Outline[] = [];
  /** Points, lines, overlays and shapes with fewer than three corners. */
  strays = 0;
  private points = 0;

  addAll(members: Iterable<unknown>): Promise<void> {
    return inSteps(shapesAmong(members), (shape) => this.add(shape));
  }

  private add(shape: unknown): void {
    const { type, geometry, properties } = membersOf(shape);
    // togeojson gives a KML's picture overlays and links as polygons too, with this mark.
    const isPicture = '@geometry-type' in membersOf(properties);
    const boundary = isPicture ? [] : this.polygonsOf(type === 'Feature' ? geometry : shape, 0);
    if (boundary.length === 0) this.strays += 1;
    else if (this.outlines.push({ name: nameIn(properties), boundary }) > MOST_PADDOCKS) {
      refuse(
        '',
        `This file has more than the limit of ${MOST_PADDOCKS.toLocaleString('en')} paddocks.`,
      );
    }
  }

  private polygonsOf(geometry: unknown, depth: number): Boundary {
    if (depth > MOST_NESTING) refuse('', TOO_DEEP);
    const { type, coordinates, geometries } = membersOf(geometry);
    if (type === 'GeometryCollection')
      return listOf(geometries).flatMap((each) => this.polygonsOf(each, depth + 1));
    if (typeof type !== 'string' || /^(Multi)?(Point|LineString)$/.test(type)) return [];
    if (type !== 'Polygon' && type !== 'MultiPolygon') {
      refuse(
        '',
        `This file has a shape of type “${type.slice(0, 30)}”, which GeoJSON does not have.`,
      );
    }
    return (type === 'Polygon' ? [coordinates] : listOf(coordinates)).flatMap((polygon) => {
      const [outer, ...holes] = listOf(polygon).map((ring) => this.ringOf(listOf(ring)));
      return outer ? [[outer, ...holes.filter((hole) => hole !== undefined)]] : [];
    });
  }

  /** Closed, whether or not the file closed it. */
  private ringOf(positions: readonly unknown[]): Ring | undefined {
    this.points += positions.length;
    if (this.points > MOST_POINTS_READ) {
      refuse(
        '',
        `This file has more than the limit of ${MOST_POINTS_READ.toLocaleString('en')} boundary points.`,
      );
    }
    const ring = positions.map(pointOf);
    const [first] = ring;
    if (first && String(first) !== String(ring[ring.length - 1])) ring.push(first);
    return ring.length >= 4 ? ring : undefined;
  }
}
