import { schemaProblems } from '@stockbook/domain/values/refusal';
import { codeField } from '@stockbook/protocol/auth';
import { LIMITS } from '@stockbook/protocol/limits';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type Binding, useField } from '@/ui/form';
import { IconButton } from '@/ui/icon-button';
import { TextField, type TextFieldProps } from '@/ui/text-field';

type Bound<Values extends FieldValues> = Binding<Values> & Partial<TextFieldProps>;

/** Phones offer to fill this in from the email. `onComplete` fires on the last digit. */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  onComplete,
}: Bound<Values> & { onComplete?: () => unknown }): ReactElement {
  const field = useField<string, Values>({ control, name });
  return (
    <TextField
      {...field}
      label="Code"
      hint={`It works for ${LIMITS.codeMinutes} minutes. If it is slow, look in your junk mail.`}
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      onChange={(typed) => {
        field.onChange(typed);
        if (schemaProblems(codeField, typed).length === 0) onComplete?.();
      }}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values>): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label="Password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      secureTextEntry={!shown}
      trailing={
        <IconButton
          label={shown ? 'Hide what I type' : 'Show what I type'}
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
      {...useField<string, Values>({ control, name })}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: Bound<Values>): ReactElement {
  return (
    <PasswordField
      label="New password"
      hint={`${LIMITS.leastPasswordLength} or more characters.`}
      autoComplete="new-password"
      {...props}
    />
  );
}
