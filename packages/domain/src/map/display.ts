import type { MapBase } from './base';
import { type Box, centreOf, contains, type Point } from './geometry';
import type { MapScene } from './scene';

/* What every way of drawing the map takes and gives: Leaflet, react-native-maps and the plan. */

export interface MapDisplay {
  scene: MapScene;
  /** The place whose paddock and pins stand out. */
  chosenId?: string;
  /** The user's own position. */
  here?: Point;
}

export interface MapPress {
  at: Point;
  placeId?: string;
  pinId?: string;
}

export interface MapEvents {
  onPress: (press: MapPress) => void;
  onLongPress?: (at: Point) => void;
  onTilesFail?: () => void;
}

export interface MapControls {
  showWholeFarm: () => void;
  /** Each step doubles or halves the scale. */
  zoomBy: (steps: number) => void;
  centreOn: (at: Point) => void;
  /** Pans as little as it takes to show a point above something that covers the map's foot. */
  reveal: (at: Point, coveredHeight: number) => void;
}

/** Room around the whole farm for the buttons, and for the labels of its outermost pins. */
export const MAP_MARGIN = { top: 60, side: 20, bottom: 48 } as const;
/** A revealed point keeps this far from every edge. */
export const REVEAL_MARGIN = 64;
/** A few paddocks across: for a lone pin, or the user's own position. */
export const CLOSE_ZOOM = 16;
export const MOST_ZOOM = 21;
export const LONG_PRESS_MS = 500;

/** Over a photograph, shading is a wash and fences are pale, so that the land shows through. */
export function paddockPaint(
  { kind }: MapBase,
  { palette }: MapScene,
  fill: string,
): { fence: string; fillOpacity: number } {
  if (kind !== 'tiles') return { fence: palette.fence, fillOpacity: 1 };
  return {
    fence: palette.tags.location.fill,
    fillOpacity: fill === palette.fills.blank ? 0.2 : 0.7,
  };
}

/** About 100 m, so that a lone pin is not shown at the closest zoom there is. */
const LEAST_REACH_DEGREES = 0.001;

/** What the map opens on. With nothing on it yet, tiles show the world, to find the farm in. */
export function wholeFarmBox({ kind }: MapBase, { bounds, paddocks }: MapScene): Box {
  if (kind === 'image') return { min: [0, 0], max: [1, 1] };
  if (kind === 'tiles' && !bounds) return { min: [-170, -55], max: [180, 70] };
  const { min, max } = bounds ?? { min: [0, 0], max: [0, 0] };
  const [x, y] = centreOf({ min, max });
  // Pins alone need room beside them for their names.
  const share = paddocks.length > 0 ? 0.5 : 0.7;
  const across = Math.max(LEAST_REACH_DEGREES, (max[0] - min[0]) * share);
  const down = Math.max(LEAST_REACH_DEGREES, (max[1] - min[1]) * share);
  return { min: [x - across, y - down], max: [x + across, y + down] };
}

/** The smallest paddock at a point, since yards may lie inside another. */
export function paddockAt({ paddocks }: MapScene, at: Point): string | undefined {
  return paddocks.filter(({ boundary }) => contains(boundary, at)).pop()?.placeId;
}
