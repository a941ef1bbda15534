import polylabel from 'polylabel';
import type { Boundary } from '../model/location';

/** Longitude and latitude on the provider's map; fractions of width and height on the farm image. */
export type Point = readonly [x: number, y: number];

export interface Box {
  min: Point;
  max: Point;
}

const RADIANS = Math.PI / 180;
const MOST_MAPPED_LATITUDE = 85;

export function boxOf(points: Iterable<Point>): Box | undefined {
  let [left, low, right, high] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    low = Math.min(low, y);
    high = Math.max(high, y);
  }
  return left <= right ? { min: [left, low], max: [right, high] } : undefined;
}

export function centreOf({ min, max }: Box): Point {
  return [(min[0] + max[0]) / 2, (min[1] + max[1]) / 2];
}

/** Web Mercator: the world as a square from 0 to 1, with north at the top. */
export function project([longitude, latitude]: Point): Point {
  const mapped = Math.max(-MOST_MAPPED_LATITUDE, Math.min(MOST_MAPPED_LATITUDE, latitude));
  return [longitude / 360 + 0.5, 0.5 - Math.asinh(Math.tan(mapped * RADIANS)) / (2 * Math.PI)];
}

export function unproject([x, y]: Point): Point {
  return [(x - 0.5) * 360, Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS];
}

const labelPoints = new WeakMap<Boundary, Point | undefined>();

/** The point farthest from a fence. A centroid can fall in a pond, or outside an L-shaped paddock. */
export function labelPoint(boundary: Boundary): Point | undefined {
  if (labelPoints.has(boundary)) return labelPoints.get(boundary);
  let best: { at: Point; distance: number } | undefined;
  for (const polygon of boundary) {
    const rings = polygon.map((ring) => ring.map((point): [number, number] => [...project(point)]));
    const box = boxOf(rings[0] ?? []);
    if (!box) continue;
    const precision = Math.min(box.max[0] - box.min[0], box.max[1] - box.min[1]) / 25;
    const { 0: x, 1: y, distance } = polylabel(rings, precision);
    if (!best || distance > best.distance) best = { at: unproject([x, y]), distance };
  }
  labelPoints.set(boundary, best?.at);
  return best?.at;
}

/** A point is inside when a line due east of it crosses an odd number of fences. */
export function contains(boundary: Boundary, [x, y]: Point): boolean {
  return boundary.some((polygon) => {
    let inside = false;
    for (const ring of polygon) {
      for (const [at, [x1, y1]] of ring.entries()) {
        const [x2, y2] = ring[at + 1] ?? [x1, y1];
        if (y1 > y !== y2 > y && x < x1 + ((y - y1) / (y2 - y1)) * (x2 - x1)) inside = !inside;
      }
    }
    return inside;
  });
}
