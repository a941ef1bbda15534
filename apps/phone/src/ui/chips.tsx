import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { Action } from './button';
import { Field } from './field';
import { Icon } from './icon';
import type { ChoiceProps } from './segmented';
import { Text } from './text';
import { boxed, EDGE, TARGET, themedStyles, useIsWide } from './theme';
import { usePress } from './use-press';

export interface ChipProps extends Action {
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  onPress,
  selected = false,
  role = 'button',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { press } = usePress(onPress);
  const wide = useIsWide();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={press}
      style={({ pressed }) => [
        styles.chip,
        wide && styles.dense,
        selected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {icon && <Icon name={icon} colour={selected ? 'onGreen' : 'green'} size={22} />}
      <Text variant="label" colour={selected ? 'onGreen' : 'ink'} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Chips that wrap, or with `scroll` one line of them that runs from edge to edge. */
export function ChipRow({
  scroll,
  children,
}: PropsWithChildren<{ scroll?: boolean }>): ReactElement {
  const styles = useStyles();
  // A mouse cannot scroll sideways.
  const wide = useIsWide();
  if (!scroll || wide)
    return <View style={[styles.wrapped, scroll && styles.line]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

/** One choice from more, or longer, options than Segmented has room for. */
export function Chips<Value extends string>({
  options,
  value,
  onChange,
  ...words
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Field {...words}>
      <View role="radiogroup" aria-label={words.label} style={styles.wrapped}>
        {options.map(({ value: own, label, icon }) => (
          <Chip
            key={own}
            role="radio"
            label={label}
            icon={icon}
            selected={own === value}
            onPress={() => onChange(own)}
          />
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    ...boxed(colours, colours.outline),
  },
  dense: { minHeight: 40, paddingHorizontal: 8, paddingVertical: 4 },
  selected: { borderColor: colours.green, backgroundColor: colours.green },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { gap: 8, paddingHorizontal: EDGE },
}));
