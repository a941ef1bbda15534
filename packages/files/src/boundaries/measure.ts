import type { Boundary } from '@stockbook/domain/model/location';
import { area } from '@turf/area';
import simplify from 'simplify-js';

/** Whole square metres, less any holes. */
export function boundaryArea(coordinates: Boundary): number {
  return Math.round(area({ type: 'MultiPolygon', coordinates }));
}

/** About 20 cm, doubling to about 100 m. */
const TOLERANCES_DEGREES = Array.from({ length: 10 }, (_, step) => 2e-6 * 2 ** step);

/** A fence is thinned a stretch at a time, since a jagged one takes the square of its length. */
const STRETCH = 500;

function simplified(boundary: Boundary, tolerance: number): Boundary {
  return boundary.map((polygon) =>
    polygon.map((ring) => {
      const points = ring.map(([x, y]) => ({ x, y }));
      const kept = points.slice(0, 1);
      for (let start = 0; start < points.length - 1; start += STRETCH) {
        kept.push(...simplify(points.slice(start, start + STRETCH + 1), tolerance).slice(1));
      }
      return kept.length < 4 ? ring : kept.map(({ x, y }): [number, number] => [x, y]);
    }),
  );
}

/** Thins a boundary no more than it takes to fit. Undefined if it has too many parts ever to fit. */
export function thinnedTo(boundary: Boundary, mostPoints: number): Boundary | undefined {
  let thinned = boundary;
  for (const tolerance of TOLERANCES_DEGREES) {
    if (thinned.flat(2).length <= mostPoints) return thinned;
    thinned = simplified(thinned, tolerance);
  }
  return undefined;
}
