import type { ReactElement } from 'react';
import { WhenInput } from '@/platform/when-input';
import { useFormat } from '@/services/device';
import { Field, type FieldProps } from './field';

/** Its value is a wall-clock time, as HH:mm. */
export function TimeField({ value = '', onChange, ...words }: FieldProps<string>): ReactElement {
  const { locale } = useFormat();
  const { label, error } = words;
  const shown = value
    ? new Date(`2000-01-01T${value}:00`).toLocaleTimeString(locale, {
        hour: 'numeric',
        minute: '2-digit',
      })
    : 'Choose a time';
  return (
    <Field {...words}>
      <WhenInput mode="time" invalid={Boolean(error)} {...{ label, value, shown, onChange }} />
    </Field>
  );
}
