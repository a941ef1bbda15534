import { animalName } from '@stockbook/domain/animals/tags';
import { type ReactElement, useState } from 'react';
import { Field, FieldButton, type FieldProps } from '@/ui/field';
import { FindAnimalSheet } from './find-animal-sheet';

/** An animal in the book, or just a name, as of a bull whose straws were bought. */
export interface Parent {
  id: string;
  name: string;
}

export function ParentField({
  value,
  onChange,
  childId,
  ...words
}: FieldProps<Parent> & { childId?: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const { name = '' } = value ?? {};
  return (
    <Field label={words.label} error={words.error}>
      <FieldButton
        label={words.label}
        shown={name || 'Not known'}
        empty={!name}
        invalid={Boolean(words.error)}
        icon="magnify"
        onPress={() => setOpen(true)}
      />
      {open && (
        <FindAnimalSheet
          title={words.label}
          exceptId={childId}
          onPick={({ animal }) => onChange({ id: animal.id, name: animalName(animal) })}
          typed={{
            label: (text) => `“${text}”, not in the book`,
            onUse: (text) => onChange({ id: '', name: text }),
          }}
          otherwise={{ label: 'Not known', onPress: () => onChange({ id: '', name: '' }) }}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
