import type { AnimalQuery } from '@stockbook/domain/animals/list';
import { ANIMAL_ORDERS, animalChoices } from '@stockbook/domain/animals/list-choices';
import { mobsOf } from '@stockbook/domain/ledger/mobs';
import type { ReactElement } from 'react';
import { useFarm, useHeld } from '@/services/farm';
import { Chip, ChipRow } from '@/ui/chips';
import { PickerChip } from '@/ui/picker-sheet';

interface AnimalFiltersProps {
  query: AnimalQuery;
  /** Given the parts that changed. */
  onChange: (parts: AnimalQuery) => void;
}

export function AnimalFilters({ query, onChange }: AnimalFiltersProps): ReactElement {
  const choices = animalChoices(useFarm().setup, mobsOf(useHeld('balances')));
  const { sort = 'tag', descending = false, withheld } = query;
  const order = ANIMAL_ORDERS.find((each) => each.sort === sort && each.descending === descending);
  return (
    <ChipRow scroll>
      <PickerChip
        icon="sort"
        label={order?.label ?? 'Sort'}
        title="Sort"
        options={ANIMAL_ORDERS.map(({ label }) => ({ value: label, label }))}
        value={order?.label}
        onChange={(label) => {
          const chosen = ANIMAL_ORDERS.find((each) => each.label === label);
          onChange({ sort: chosen?.sort, descending: chosen?.descending });
        }}
      />
      {choices.map(({ name, label, any, options }) => (
        <PickerChip
          key={name}
          label={options.find(({ value }) => value === query[name])?.label ?? label}
          selected={Boolean(query[name])}
          title={label}
          options={[{ value: '', label: any }, ...options]}
          value={query[name] ?? ''}
          onChange={(value) => onChange({ [name]: value || undefined })}
        />
      ))}
      <Chip
        role="checkbox"
        label="Withheld"
        selected={withheld}
        onPress={() => onChange({ withheld: !withheld || undefined })}
      />
    </ChipRow>
  );
}
