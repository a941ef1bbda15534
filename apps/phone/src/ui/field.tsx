import type { PropsWithChildren, ReactElement } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text, type TextProps } from './text';
import { boxed, FIELD_HEIGHT, themedStyles } from './theme';

export interface FieldWords {
  label: string;
  /** Leaves the label to screen readers, where the field's place already says what it is. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export interface FieldProps<Value> extends FieldWords {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function FieldError({
  error,
  ...text
}: TextProps & { error?: string }): ReactElement | null {
  if (!error) return null;
  return (
    <Text variant="detail" colour="red" role="alert" aria-live="polite" {...text}>
      {error}
    </Text>
  );
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: PropsWithChildren<FieldWords>): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      <FieldError error={error} />
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </View>
  );
}

interface FieldButtonProps {
  label: string;
  shown: string;
  figure?: string;
  empty: boolean;
  invalid: boolean;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a text field, and opens a way to choose its value. */
export function FieldButton({
  label,
  shown,
  figure,
  empty,
  invalid,
  icon,
  onPress,
}: FieldButtonProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={({ pressed }) => [styles.box, invalid && styles.invalid, pressed && styles.sunken]}
    >
      <View style={[styles.shown, styles.withFigure]}>
        <Text colour={empty ? 'muted' : 'ink'} style={styles.name}>
          {shown}
        </Text>
        {figure ? <Text variant="detail">{figure}</Text> : null}
      </View>
      <Icon name={icon} colour="muted" />
    </Pressable>
  );
}

export const useFieldStyles = themedStyles((colours) => ({
  field: { gap: 4 },
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    ...boxed(colours, colours.outline),
  },
  focused: { borderWidth: 2, paddingHorizontal: 11, borderColor: colours.green },
  invalid: { borderWidth: 2, paddingHorizontal: 11, borderColor: colours.red },
  sunken: { backgroundColor: colours.sunken },
  shown: { flex: 1, paddingVertical: 8 },
  withFigure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { flexGrow: 1, flexShrink: 1 },
}));
