import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Field, type FieldProps } from './field';
import type { Option } from './option';
import { Text } from './text';
import { RADIUS, TARGET, themedStyles } from './theme';

export interface ChoiceProps<Value extends string = string> extends FieldProps<Value> {
  options: readonly Option<Value>[];
}

/** Two to four short choices, all in view. Four that need two lines go two and two. */
export function Segmented<Value extends string>({
  options,
  value,
  onChange,
  ...words
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const segments = options.map((option) => {
    const chosen = option.value === value;
    return (
      <Pressable
        key={option.value}
        role="radio"
        aria-checked={chosen}
        onPress={() => onChange(option.value)}
        style={({ pressed }) => [
          styles.segment,
          pressed && styles.pressed,
          chosen && styles.chosen,
        ]}
      >
        <Text variant="label" colour={chosen ? 'onGreen' : 'ink'} align="center">
          {option.label}
        </Text>
      </Pressable>
    );
  });
  return (
    <Field {...words}>
      <View role="radiogroup" aria-label={words.label} style={styles.track}>
        {options.length === 4
          ? [0, 2].map((start) => (
              <View key={start} style={styles.pair}>
                {segments.slice(start, start + 2)}
              </View>
            ))
          : segments}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.outline,
    backgroundColor: colours.outline,
  },
  pair: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 1 },
  segment: {
    flexGrow: 1,
    minWidth: TARGET,
    minHeight: TARGET + 2,
    justifyContent: 'center',
    padding: 8,
    backgroundColor: colours.surface,
  },
  pressed: { backgroundColor: colours.sunken },
  chosen: { backgroundColor: colours.green },
}));
