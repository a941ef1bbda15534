import type { MapPalette } from '@stockbook/domain/look/map-colours';
import type { MapDisplay } from '@stockbook/domain/map/display';
import type { Point } from '@stockbook/domain/map/geometry';
import {
  CAPTION_SIZE,
  DOT_RADIUS,
  FIGURE_SIZE,
  frameOf,
  type MarkerPart,
  type PlacedMarker,
  placeMarkers,
} from '@stockbook/domain/map/marker-drawing';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { FONTS } from '@/ui/theme';
import type { Plane } from './viewport';

interface Look {
  palette: MapPalette;
  chosen: boolean;
}

/** Labels are placed again at each eighth of a zoom level, and not at each frame of a pinch. */
export function usePlacedMarkers(
  { scene: { markers }, chosenId }: MapDisplay,
  { flatten }: Plane,
  scale: number,
): PlacedMarker[] {
  const stepped = 2 ** (Math.floor(Math.log2(scale) * 8) / 8);
  return useMemo(() => {
    const toScreen = (at: Point): Point => {
      const [x, y] = flatten(at);
      return [x * stepped, y * stepped];
    };
    return placeMarkers(markers, toScreen, chosenId);
  }, [markers, chosenId, flatten, stepped]);
}

function Part({ part, palette, chosen }: Look & { part: MarkerPart }): ReactElement {
  const line = { y: part.baseline, textAnchor: 'middle', children: part.text } as const;
  if (part.kind === 'tag') {
    return (
      <>
        <Path
          d={part.path}
          fill={part.fill}
          fillRule="evenodd"
          stroke={part.ink}
          strokeWidth={chosen ? 3 : 1.25}
        />
        <Text {...line} fontFamily={FONTS.slab} fontSize={FIGURE_SIZE} fill={part.ink} />
      </>
    );
  }
  const caption = { ...line, fontFamily: FONTS.semibold, fontSize: CAPTION_SIZE };
  return (
    <>
      <Text {...caption} stroke={palette.halo} strokeWidth={3.5} strokeLinejoin="round" />
      <Text {...caption} fill={palette.ink} />
    </>
  );
}

/** Its middle is the marker's spot on the map. */
export const MarkerArt = memo(function MarkerArt({
  marker: { tag },
  parts,
  ...look
}: PlacedMarker & Look): ReactElement {
  const { left, top, width, height } = frameOf(parts);
  return (
    <Svg
      pointerEvents="none"
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
    >
      {parts.map((part) => (
        <Part key={part.kind} part={part} {...look} />
      ))}
      {tag && parts.length === 0 && (
        <Circle r={DOT_RADIUS} fill={tag.fill} stroke={tag.ink} strokeWidth={2} />
      )}
    </Svg>
  );
});

export function HereDot({ palette }: Pick<Look, 'palette'>): ReactElement {
  const colours = { borderColor: palette.halo, backgroundColor: palette.here };
  return (
    <View
      accessible
      aria-label="You are here"
      style={{ width: 20, height: 20, borderRadius: 10, borderWidth: 3, ...colours }}
    />
  );
}
