import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './text-field';

export interface NumberFieldProps extends TextFieldProps {
  /** Shows a keypad with no decimal key. */
  whole?: boolean;
}

/** Its value is the text as typed. `readTyped` reads it, with a decimal point or comma. */
export function NumberField({ whole, ...field }: NumberFieldProps): ReactElement {
  return (
    <TextField
      inputMode={whole ? 'numeric' : 'decimal'}
      autoCorrect={false}
      maxLength={20}
      {...field}
    />
  );
}
