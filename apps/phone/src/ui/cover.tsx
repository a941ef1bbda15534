import { HILL_PATHS } from '@stockbook/domain/look/shapes';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EDGE, themedStyles, useColours } from './theme';

/** The book's green cover, ending in a line of hills. Its screen keeps the status bar green. */
export function Cover({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const focused = useIsFocused();
  return (
    <View style={styles.cover}>
      {focused && <StatusBar style="light" />}
      <View style={styles.overscroll} />
      <View style={styles.content}>{children}</View>
      <Svg
        aria-hidden
        width="100%"
        height={52}
        viewBox="0 0 400 60"
        preserveAspectRatio="none"
        style={styles.hills}
      >
        <Path d={HILL_PATHS.farHill} fill={colours.farHill} />
        <Path d={HILL_PATHS.nearHill} fill={colours.nearHill} />
        <Path d={HILL_PATHS.ground} fill={colours.ground} />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  cover: { backgroundColor: colours.cover },
  // What iOS shows when the page is pulled down past its top.
  overscroll: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: 1000,
    backgroundColor: colours.cover,
  },
  content: { paddingHorizontal: EDGE },
  // Overlaps the page, or rounding leaves a green hairline under the hills.
  hills: { marginBottom: -1 },
}));
