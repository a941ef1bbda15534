import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { useColours } from '@/ui/theme';

const FAR_HILL = 'M0 58C44 30 88 28 136 48S214 52 258 28 356 6 400 34V140H0Z';
const NEAR_HILL = 'M0 84C56 92 100 62 164 68S262 92 320 72 380 60 400 64V140H0Z';
const GROUND = 'M0 126C52 114 108 120 170 129S314 120 400 126V141H0Z';
const FENCE =
  'M6 87v-13M30 87v-13M54 84v-13M78 79v-13M102 74v-13M126 70v-13' +
  'M0 77C50 81 86 62 126 60M0 82C50 86 86 67 126 65';
const COW =
  'M-19-25c2-2 8-2 14-1s12 0 17-1l5-2 1-2 2 2 3 1 5 7c0 2-1 3-3 3l-6-1c-2 4-4 7-6 9l-1 10h-3l-1-9' +
  'c-5 1-11 1-16-1l-4-1-2 5v6h-3l-1-7 1-4c-2-3-2-7-2-10l-2 11h-1c0-6 1-12 3-15Z';

/** Each is an x and y for the feet, and a size. A negative size faces left. */
const POPLARS = [
  [296, 22, 0.8],
  [308, 20, 1],
  [321, 20, 0.85],
  [70, 42, 0.7],
  [80, 42, 0.55],
] as const;
const SHEEP = [
  [58, 110, 1],
  [106, 98, -0.8],
  [140, 114, 1.05],
  [166, 116, -0.6],
  [192, 92, 0.7],
] as const;
const CATTLE = [
  [286, 112, 0.9],
  [350, 96, -0.7],
] as const;

const placed = ([x, y, size]: readonly [number, number, number]): string =>
  `translate(${x} ${y}) scale(${size} ${Math.abs(size)})`;

/** The cover's hills, with stock on them. */
export function Pasture(): ReactElement {
  const colours = useColours();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 -16 400 156" preserveAspectRatio="none">
        {POPLARS.map((tree) => (
          <Ellipse
            key={tree[0]}
            transform={placed(tree)}
            cy={-16}
            rx={5}
            ry={18}
            fill={colours.farHill}
          />
        ))}
        <Path d={FAR_HILL} fill={colours.farHill} />
        <Path d={FENCE} stroke={colours.nearHill} strokeWidth={1.2} fill="none" />
        <Path d={NEAR_HILL} fill={colours.nearHill} />
        {SHEEP.map((sheep) => (
          <G key={sheep[0]} transform={placed(sheep)}>
            <Path
              d="M-6 0v-7M5 0v-7"
              stroke={colours.cover}
              strokeWidth={2}
              strokeLinecap="round"
            />
            <Ellipse cy={-11} rx={11} ry={7} fill={colours.onCover} />
            <Ellipse
              transform="translate(12 -13) rotate(35)"
              rx={4.6}
              ry={3}
              fill={colours.cover}
            />
          </G>
        ))}
        {CATTLE.map((cow) => (
          <Path key={cow[0]} transform={placed(cow)} d={COW} fill={colours.cover} />
        ))}
        <Path d={GROUND} fill={colours.ground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Overlaps the page, or rounding leaves a green hairline under the hills.
  frame: { width: '100%', aspectRatio: 400 / 156, marginBottom: -1 },
});
