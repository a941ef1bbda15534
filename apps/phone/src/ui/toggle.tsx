import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';
import type { FieldProps } from './field';
import { Text } from './text';
import { EDGE, MAIN_TARGET, ruledLine, themedStyles, useColours } from './theme';

export interface ToggleProps extends FieldProps<boolean> {
  /** Draws it as a ruled row, to stand among others in a Section. */
  ruled?: boolean;
}

export function Toggle({
  label,
  hint,
  error,
  value = false,
  onChange,
  ruled,
}: ToggleProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  // react-native-web has its own name for the thumb of a switch that is on.
  const thumb = { thumbColor: colours.onCover, activeThumbColor: colours.onCover };
  return (
    <View style={[styles.toggle, ruled && styles.ruled]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text variant="label">{label}</Text>
        {(error ?? hint) ? (
          <Text variant="detail" colour={error ? 'red' : 'muted'}>
            {error ?? hint}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colours.outline, true: colours.nearHill }}
        ios_backgroundColor={colours.outline}
        {...thumb}
        style={styles.switch}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  ruled: { paddingHorizontal: EDGE, paddingVertical: 4, ...ruledLine(colours) },
  words: { flex: 1, minHeight: MAIN_TARGET, justifyContent: 'center', paddingVertical: 8 },
  switch: process.env.EXPO_OS === 'web' ? { height: 28 } : {},
}));
