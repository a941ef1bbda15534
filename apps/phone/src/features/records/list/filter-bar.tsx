import { mobsOf } from '@stockbook/domain/ledger/mobs';
import type { RecordFilter } from '@stockbook/domain/records/filter';
import { type FilterChoice, filterChoices } from '@stockbook/domain/records/filter-choices';
import { filterFromParams } from '@stockbook/domain/records/filter-params';
import { type ReactElement, useState } from 'react';
import { useFormat } from '@/services/device';
import { useFarm, useHeld } from '@/services/farm';
import { Chip, ChipRow } from '@/ui/chips';
import { PickerChip } from '@/ui/picker-sheet';
import { DatesSheet, describeDates } from './dates-filter';

interface FilterProps {
  filter: RecordFilter;
  /** Given the parts that changed. */
  onChange: (parts: RecordFilter) => void;
}

function ChoiceFilter({
  name,
  label,
  unset,
  options,
  filter,
  onChange,
}: FilterChoice & FilterProps): ReactElement {
  const value = String(filter[name] ?? '');
  const selected = value !== '';
  const pick = (picked: string): void =>
    onChange({ [name]: undefined, ...filterFromParams({ [name]: picked }) });
  const [only] = options;
  if (unset && only) {
    const toggle = (): void => pick(selected ? '' : only.value);
    return <Chip role="checkbox" label={only.label} selected={selected} onPress={toggle} />;
  }
  const chosen = options.find((option) => option.value === value);
  return (
    <PickerChip
      label={chosen?.label ?? label}
      selected={selected}
      title={label}
      options={[{ value: '', label: `Any ${label.toLowerCase()}` }, ...options]}
      value={value}
      onChange={pick}
    />
  );
}

/** The filters in force come first, so that none narrows the list from out of sight. */
export function FilterBar({ filter, onChange }: FilterProps): ReactElement {
  const { from, to } = filter;
  const [choosingDates, setChoosingDates] = useState(false);
  const dates = describeDates({ from, to }, useFormat());
  const dated = Boolean(from ?? to);
  const chips = [
    {
      on: dated,
      chip: (
        <Chip key="dates" label={dates} selected={dated} onPress={() => setChoosingDates(true)} />
      ),
    },
    ...filterChoices(useFarm().setup, filter, mobsOf(useHeld('balances'))).map((choice) => ({
      on: filter[choice.name] !== undefined,
      chip: <ChoiceFilter key={choice.name} {...choice} {...{ filter, onChange }} />,
    })),
  ];
  return (
    <>
      {/* A new key takes the row back to its start, where a filter that was just set has gone. */}
      <ChipRow scroll key={chips.filter(({ on }) => on).length}>
        {chips.sort((a, b) => Number(b.on) - Number(a.on)).map(({ chip }) => chip)}
      </ChipRow>
      {/* Its chip moves while it is open, and iOS closes a sheet that is moved. */}
      {choosingDates && (
        <DatesSheet {...{ from, to, onChange }} onClose={() => setChoosingDates(false)} />
      )}
    </>
  );
}
