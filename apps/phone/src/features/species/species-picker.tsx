import { KNOWN_SPECIES, speciesCalled, speciesName } from '@stockbook/domain/species/species';
import { MILLI } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { refuse } from '@stockbook/domain/values/refusal';
import { readTyped } from '@stockbook/domain/values/typed-number';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import type { FieldProps } from '@/ui/field';
import { Picker } from '@/ui/picker';

/** A species of the user's own is only a word, which lasts as long as a stock type has it. */
export function SpeciesPicker(field: FieldProps<string>): ReactElement {
  const own = useFarm().setup.stockTypes.map(({ species }) => species);
  const listed = [...new Set([...KNOWN_SPECIES, ...own, field.value])].flatMap(
    (each) => each || [],
  );
  const options = listed.map((value) => ({ value, label: speciesName(value) }));
  return (
    <Picker
      {...field}
      options={[...options, { value: '', label: 'Not given' }]}
      create={{ noun: 'species', save: (name) => Promise.resolve(speciesCalled(name)) }}
    />
  );
}

export function readUnitsMilli(typed: string, format: Format, field: string): number | undefined {
  if (!typed.trim()) return undefined;
  return readTyped(typed, MILLI, format) ?? refuse(field, 'Enter a number, such as 5.5.');
}
