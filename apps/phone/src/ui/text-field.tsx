import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Field, type FieldProps, useFieldStyles } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { FONTS, TARGET, useColours } from './theme';

export interface TextFieldProps
  extends
    FieldProps<string>,
    Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'style'> {
  icon?: IconName;
  /** Before and after the value, inside the box: "$", "kg". */
  prefix?: string;
  unit?: string;
  /** An icon button or a quiet button at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    hideLabel,
    hint,
    error,
    value = '',
    onChange,
    icon,
    prefix,
    unit,
    trailing,
    ...input
  } = props;
  const box = useFieldStyles();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error }}>
      <View style={[box.box, focused && box.focused, Boolean(error) && box.invalid]}>
        {icon && <Icon name={icon} colour="muted" />}
        {prefix ? <Text colour="muted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colours.outline}
          cursorColor={colours.green}
          autoComplete="off"
          {...input}
          value={value}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.lines, { color: colours.ink }]}
        />
        {unit ? <Text colour="muted">{unit}</Text> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      hideLabel
      icon="magnify"
      placeholder={props.label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The box around the input shows the focus, in place of a browser's own outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 18,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailing: { marginRight: -8 },
  lines: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
});
