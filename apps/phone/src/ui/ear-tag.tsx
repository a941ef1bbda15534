import type { ColourName } from '@stockbook/domain/look/colours';
import { EAR_TAG_PATH, TALLY_PATH } from '@stockbook/domain/look/shapes';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColours } from './theme';

interface EarTagProps extends PropsWithChildren {
  size: number;
  colour?: ColourName;
}

/** The app's one ornament. Its children are printed on the tag, or else a tally of five. */
export function EarTag({ size, colour = 'green', children }: EarTagProps): ReactElement {
  const colours = useColours();
  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
        <Path d={EAR_TAG_PATH} fill={colours[colour]} fillRule="evenodd" />
        {!children && (
          <Path d={TALLY_PATH} stroke={colours.cover} strokeWidth={3.4} strokeLinecap="round" />
        )}
      </Svg>
      <View style={styles.face}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    top: '32%',
    bottom: '4%',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
