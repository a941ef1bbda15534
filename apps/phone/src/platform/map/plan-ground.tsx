import type { ImageBase } from '@stockbook/domain/map/base';
import type { MapDisplay } from '@stockbook/domain/map/display';
import { type Point, project } from '@stockbook/domain/map/geometry';
import type { Boundary } from '@stockbook/domain/model/location';
import { Image } from 'expo-image';
import { memo, type ReactElement, useMemo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { Viewport } from './viewport';

const GRID_STEP = 32;
/** Fences are drawn once, at about a metre to the unit, and then only moved and scaled. */
const DRAWN_SCALE = 2 ** 25;
/** The image is decoded at this size: sharp when zoomed, and within what a phone can draw. */
const IMAGE_SIDE = 1200;

function pathOf(boundary: Boundary, origin: Point): string {
  const [left, top] = project(origin);
  const corner = (at: Point): string => {
    const [x, y] = project(at);
    return `${((x - left) * DRAWN_SCALE).toFixed(2)} ${((y - top) * DRAWN_SCALE).toFixed(2)}`;
  };
  return boundary
    .flat()
    .map((ring) => `M${ring.map(corner).join('L')}Z`)
    .join('');
}

const NOWHERE: Point = [0, 0];

/** `pen` is the width that comes out as one point on the screen. */
const Paddocks = memo(function Paddocks({
  scene,
  chosenId,
  origin,
  pen,
}: MapDisplay & { origin: Point; pen: number }): ReactElement {
  const { palette, paddocks } = scene;
  const drawn = useMemo(
    () => paddocks.map((each) => ({ ...each, d: pathOf(each.boundary, origin) })),
    [paddocks, origin],
  );
  const chosen = drawn.find(({ placeId }) => placeId === chosenId);
  return (
    <G fill="none" fillRule="evenodd" strokeLinejoin="round">
      <Path d={drawn.map(({ d }) => d).join('')} stroke={palette.verge} strokeWidth={12 * pen} />
      {drawn.map(({ placeId, d, fill }) => (
        <Path key={placeId} d={d} fill={fill} stroke={palette.fence} strokeWidth={1.25 * pen} />
      ))}
      {chosen && <Path d={chosen.d} stroke={palette.halo} strokeWidth={7 * pen} />}
      {chosen && <Path d={chosen.d} stroke={palette.ink} strokeWidth={3 * pen} />}
    </G>
  );
});

export function GridGround({
  scene,
  chosenId,
  viewport,
}: MapDisplay & { viewport: Viewport }): ReactElement {
  const { width, height } = viewport.size;
  const origin = scene.bounds?.min ?? NOWHERE;
  const [left, top] = viewport.toScreen(origin);
  const scale = viewport.camera.scale / DRAWN_SCALE;
  const rules = (start: number, length: number, rule: (at: number) => string): string =>
    Array.from({ length: length / GRID_STEP + 2 }, (_, count) =>
      rule((start % GRID_STEP) + count * GRID_STEP),
    ).join('');
  const grid =
    rules(left, width, (x) => `M${x} 0V${height}`) + rules(top, height, (y) => `M0 ${y}H${width}`);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={grid} stroke={scene.palette.grid} />
      <G transform={[scale, 0, 0, scale, left, top]}>
        <Paddocks
          {...{ scene, chosenId, origin }}
          pen={2 ** (Math.round(Math.log2(scale) * 2) / -2)}
        />
      </G>
    </Svg>
  );
}

export function ImageGround({
  base,
  viewport,
}: {
  base: ImageBase;
  viewport: Viewport;
}): ReactElement {
  const [across, down] = viewport.plane.flatten([1, 1]);
  const [translateX, translateY] = viewport.toScreen([0, 0]);
  return (
    <Image
      source={base.uri}
      alt="Farm image"
      style={{
        position: 'absolute',
        width: across * IMAGE_SIDE,
        height: down * IMAGE_SIDE,
        transformOrigin: 'left top',
        transform: [{ translateX }, { translateY }, { scale: viewport.camera.scale / IMAGE_SIDE }],
      }}
    />
  );
}
