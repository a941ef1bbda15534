import { isDay } from '@stockbook/domain/values/day';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useFieldStyles } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { FONTS, RADIUS, useColours, useScheme } from '@/ui/theme';
import { WHEN_ICONS, type WhenInputProps } from './when-input-types';

/**
 * The browser's own date or time input. It lies unseen over the value in words, since 01/07 reads
 * two ways, and shows itself for typing.
 */
export function WhenInput(props: WhenInputProps): ReactElement {
  const { mode, label, value, shown, onChange, min, max, invalid } = props;
  const styles = useFieldStyles();
  const colours = useColours();
  const colorScheme = useScheme();
  const [use, setUse] = useState<'focused' | 'typing'>();
  // On the way to 2026 the year reads 0002, which is shown and not passed on.
  const [unfinished, setUnfinished] = useState<string>();
  return (
    <View style={[styles.box, use && styles.focused, invalid && styles.invalid]}>
      <Text aria-hidden colour={value ? 'ink' : 'muted'} style={styles.shown}>
        {shown}
      </Text>
      <Icon name={WHEN_ICONS[mode]} colour="muted" />
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={unfinished ?? value}
        min={min}
        max={max}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setUse('focused')}
        onKeyDown={() => setUse('typing')}
        onChange={({ target }) => {
          const whole = mode === 'date' ? isDay(target.value) : target.value !== '';
          setUnfinished(whole ? undefined : target.value);
          if (whole) onChange(target.value);
        }}
        onBlur={() => {
          setUnfinished(undefined);
          setUse(undefined);
        }}
        style={{
          position: 'absolute',
          inset: 0,
          boxSizing: 'border-box',
          width: '100%',
          height: '100%',
          opacity: use === 'typing' ? 1 : 0,
          padding: '0 11px',
          border: 'none',
          borderRadius: RADIUS,
          outline: 'none',
          background: colours.surface,
          color: colours.ink,
          colorScheme,
          fontFamily: FONTS.regular,
          fontSize: 18,
          cursor: 'pointer',
        }}
      />
    </View>
  );
}
