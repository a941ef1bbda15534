import { type ReactElement, useState } from 'react';
import { Field, FieldButton, type FieldProps } from './field';
import type { Option } from './option';
import { type Creation, PickerSheet } from './picker-sheet';

export interface PickerProps<Value extends string = string> extends FieldProps<Value> {
  /** Where "none" is a choice, give it an option whose value is ''. */
  options: readonly Option<Value>[];
  placeholder?: string;
  create?: Creation<Value>;
}

export function Picker<Value extends string>(props: PickerProps<Value>): ReactElement {
  const { options, value, onChange, placeholder = 'Choose', create, ...words } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <Field {...words}>
      <FieldButton
        label={words.label}
        shown={chosen?.label ?? placeholder}
        figure={chosen?.figure}
        empty={!chosen}
        invalid={Boolean(words.error)}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={words.label}
          onClose={() => setOpen(false)}
          {...{ options, value, onChange, create }}
        />
      )}
    </Field>
  );
}
