import type { ColourName } from '@stockbook/domain/look/colours';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { noteSecondTap } from './second-tap';
import { Text } from './text';
import { MAIN_TARGET, RADIUS, TARGET, themedStyles, useColours } from './theme';
import { type PressHandler, usePress } from './use-press';

const TEXT_COLOURS = {
  primary: 'onGreen',
  secondary: 'green',
  quiet: 'green',
  danger: 'red',
} as const satisfies Record<string, ColourName>;

export interface Action {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof TEXT_COLOURS;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  /** For a Delete that does not ask, and is left under the thumb when a form above it closes. */
  ignoresSecondTap?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, spokenLabel = label, icon, variant = 'primary', disabled = false, style } = props;
  const styles = useStyles();
  const colours = useColours();
  const { press, busy: pressBusy } = usePress(props.onPress);
  const busy = pressBusy || props.busy === true;
  const colour = TEXT_COLOURS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={(event) => {
        if (!noteSecondTap(event) || !props.ignoresSecondTap) press();
      }}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[colour]} />
      ) : (
        icon && <Icon name={icon} colour={colour} size={22} />
      )}
      <Text variant="label" colour={colour} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Buttons side by side, which stack when their words need the room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  primary: { minHeight: MAIN_TARGET, backgroundColor: colours.green },
  secondary: { borderWidth: 1, borderColor: colours.green, backgroundColor: colours.surface },
  danger: { borderWidth: 1, borderColor: colours.red, backgroundColor: colours.surface },
  quiet: { paddingHorizontal: 8 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  cell: { flexGrow: 1, maxWidth: '100%' },
}));
