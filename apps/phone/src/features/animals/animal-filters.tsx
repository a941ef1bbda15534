import type { AnimalQuery } from '@stockbook/domain/animals/list';
import { ANIMAL_ORDERS, animalChoices } from '@stockbook/domain/animals/list-choices';
import { mobsOf } from '@stockbook/domain/ledger/mobs';
import { type ReactElement, useState } from 'react';
import { useFarm, useHeld } from '@/services/farm';
import { Chip, ChipRow } from '@/ui/chips';
import { PickerSheet } from '@/ui/picker-sheet';

interface AnimalFiltersProps {
  query: AnimalQuery;
  /** Given the parts that changed. */
  onChange: (parts: AnimalQuery) => void;
}

export function AnimalFilters({ query, onChange }: AnimalFiltersProps): ReactElement {
  const choices = animalChoices(useFarm().setup, mobsOf(useHeld('balances')));
  const [opened, open] = useState<string>();
  const { sort = 'tag', descending = false, withheld } = query;
  const order = ANIMAL_ORDERS.find((each) => each.sort === sort && each.descending === descending);
  const choosing = choices.find(({ name }) => name === opened);
  const close = (): void => open(undefined);
  return (
    <>
      <ChipRow scroll>
        <Chip icon="sort" label={order?.label ?? 'Sort'} onPress={() => open('sort')} />
        {choices.map(({ name, label, options }) => {
          const chosen = options.find(({ value }) => value === query[name]);
          return (
            <Chip
              key={name}
              label={chosen?.label ?? label}
              selected={Boolean(query[name])}
              onPress={() => open(name)}
            />
          );
        })}
        <Chip
          role="checkbox"
          label="Withheld"
          selected={withheld}
          onPress={() => onChange({ withheld: !withheld || undefined })}
        />
      </ChipRow>
      {opened === 'sort' && (
        <PickerSheet
          title="Sort"
          options={ANIMAL_ORDERS.map(({ label }) => ({ value: label, label }))}
          value={order?.label}
          onChange={(label) => {
            const chosen = ANIMAL_ORDERS.find((each) => each.label === label);
            onChange({ sort: chosen?.sort, descending: chosen?.descending });
          }}
          onClose={close}
        />
      )}
      {choosing && (
        <PickerSheet
          title={choosing.label}
          options={[{ value: '', label: choosing.any }, ...choosing.options]}
          value={query[choosing.name] ?? ''}
          onChange={(value) => onChange({ [choosing.name]: value || undefined })}
          onClose={close}
        />
      )}
    </>
  );
}
