import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { EDGE } from './theme';

/** Fields, words or buttons, set in from the page's edge. Ruled rows run the full width instead. */
export function Block({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.block, style]} />;
}

/** Fields side by side, which stack when each would be narrower than `least`. */
export function Columns({
  least = 132,
  children,
}: PropsWithChildren<{ least?: number }>): ReactElement {
  const flexBasis = least * useWindowDimensions().fontScale;
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.column, { flexBasis }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: EDGE, gap: 16 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 16 },
  column: { flexGrow: 1, flexShrink: 1 },
});
