import { PASTURE, PASTURE_VIEW_BOX } from '@stockbook/domain/look/pasture';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColours } from '@/ui/theme';

export function Pasture(): ReactElement {
  const colours = useColours();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={PASTURE_VIEW_BOX} preserveAspectRatio="none">
        {PASTURE.map(({ colour, ...shape }, index) => (
          <Path
            key={index}
            {...shape}
            strokeLinecap="round"
            fill={shape.strokeWidth ? 'none' : colours[colour]}
            stroke={shape.strokeWidth ? colours[colour] : 'none'}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Overlaps the page, or rounding leaves a green hairline under the hills.
  frame: { width: '100%', aspectRatio: 400 / 156, marginBottom: -1 },
});
