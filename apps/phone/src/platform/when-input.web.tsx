import { isDay } from '@stockbook/domain/values/day';
import { type ReactElement, useState } from 'react';
import { FIELD_HEIGHT, FONTS, RADIUS, useColours, useScheme } from '@/ui/theme';
import type { WhenInputProps } from './when-input-types';

/** The browser's own date or time input. */
export function WhenInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: WhenInputProps): ReactElement {
  const colours = useColours();
  const colorScheme = useScheme();
  // On the way to 2026 the year reads 0002, which is shown and not passed on.
  const [unfinished, setUnfinished] = useState<string>();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={unfinished ?? value}
      min={min}
      max={max}
      onChange={({ target }) => {
        const whole = mode === 'date' ? isDay(target.value) : target.value !== '';
        setUnfinished(whole ? undefined : target.value);
        if (whole) onChange(target.value);
      }}
      onBlur={() => setUnfinished(undefined)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        minHeight: FIELD_HEIGHT,
        padding: '0 12px',
        border: `1px solid ${invalid ? colours.red : colours.outline}`,
        borderRadius: RADIUS,
        outlineColor: colours.green,
        background: colours.surface,
        color: value ? colours.ink : colours.muted,
        colorScheme,
        fontFamily: FONTS.regular,
        fontSize: 18,
      }}
    />
  );
}
