import type { MapBase } from '@stockbook/domain/map/base';
import {
  CLOSE_ZOOM,
  MAP_MARGIN,
  type MapControls,
  MOST_ZOOM,
  REVEAL_MARGIN,
} from '@stockbook/domain/map/display';
import { type Box, centreOf, type Point, project, unproject } from '@stockbook/domain/map/geometry';

export interface Size {
  width: number;
  height: number;
}

/** A base laid flat, with x to the right and y down: the Mercator square, or the image. */
export interface Plane {
  flatten: (at: Point) => Point;
  unflatten: (flat: Point) => Point;
  mostScale: number;
}

/** The flat point in the middle of the screen, and screen points for each flat unit. */
export interface Camera {
  centre: Point;
  scale: number;
}

const scaleAtZoom = (zoom: number): number => 256 * 2 ** zoom;
const LEAST_SCALE = 100;
const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

export const WORLD: Plane = {
  flatten: project,
  unflatten: unproject,
  mostScale: scaleAtZoom(MOST_ZOOM),
};

export function planeOf(base: MapBase): Plane {
  if (base.kind !== 'image') return WORLD;
  const longest = Math.max(base.width, base.height);
  const [width, height] = [base.width / longest, base.height / longest];
  return {
    flatten: ([x, y]) => [x * width, y * height],
    unflatten: ([x, y]) => [x / width, y / height],
    mostScale: 6000,
  };
}

/** What a phone's map shows, and the camera for each way of moving it. */
export class Viewport {
  constructor(
    readonly plane: Plane,
    readonly size: Size,
    readonly camera: Camera,
  ) {}

  static fitting(plane: Plane, size: Size, box: Box): Camera {
    const { top, side, bottom } = MAP_MARGIN;
    const [min, max] = [plane.flatten(box.min), plane.flatten(box.max)];
    const across = (size.width - 2 * side) / Math.abs(max[0] - min[0]);
    const down = (size.height - top - bottom) / Math.abs(max[1] - min[1]);
    const scale = clamp(Math.min(across, down), LEAST_SCALE, plane.mostScale);
    const [x, y] = centreOf({ min, max });
    return { centre: [x, y - (top - bottom) / 2 / scale], scale };
  }

  toScreen(at: Point): Point {
    const { centre, scale } = this.camera;
    const [x, y] = this.plane.flatten(at);
    return [
      (x - centre[0]) * scale + this.size.width / 2,
      (y - centre[1]) * scale + this.size.height / 2,
    ];
  }

  fromScreen(spot: Point): Point {
    return this.plane.unflatten(this.flatAt(spot));
  }

  /** The centre cannot leave the base, so an image is never dragged out of reach. */
  dragged([across, down]: Point): Camera {
    const { centre, scale } = this.camera;
    return {
      centre: [clamp(centre[0] - across / scale, 0, 1), clamp(centre[1] - down / scale, 0, 1)],
      scale,
    };
  }

  /** What lies under `spot`, or else in the middle, stays there. */
  zoomed(factor: number, spot?: Point): Camera {
    const { centre } = this.camera;
    const scale = clamp(this.camera.scale * factor, LEAST_SCALE, this.plane.mostScale);
    const [x, y] = spot ? this.flatAt(spot) : centre;
    const shrink = this.camera.scale / scale;
    return { centre: [x + (centre[0] - x) * shrink, y + (centre[1] - y) * shrink], scale };
  }

  /** `move` is given undefined for the whole farm. */
  controls(move: (camera: Camera | undefined) => void): MapControls {
    return {
      showWholeFarm: () => move(undefined),
      zoomBy: (steps) => move(this.zoomed(2 ** steps)),
      centreOn: (at) =>
        move({
          centre: this.plane.flatten(at),
          scale: Math.max(this.camera.scale, scaleAtZoom(CLOSE_ZOOM)),
        }),
      reveal: (at, coveredHeight) => {
        const [x, y] = this.toScreen(at);
        const shift = (from: number, room: number): number =>
          clamp(from, REVEAL_MARGIN, room - REVEAL_MARGIN) - from;
        move(this.dragged([shift(x, this.size.width), shift(y, this.size.height - coveredHeight)]));
      },
    };
  }

  private flatAt([x, y]: Point): Point {
    const { centre, scale } = this.camera;
    return [
      centre[0] + (x - this.size.width / 2) / scale,
      centre[1] + (y - this.size.height / 2) / scale,
    ];
  }
}
