import { IMPLICIT_PLACE } from '@stockbook/domain/model/location';
import { RECORD_KINDS } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { NONE, type RecordFilter } from '@stockbook/domain/records/filter';
import { filterFromParams } from '@stockbook/domain/records/filter-params';
import { KINDS } from '@stockbook/domain/records/kinds';
import { type ReactElement, useState } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Chip, ChipRow } from '@/ui/chips';
import type { Option } from '@/ui/option';
import { PickerSheet } from '@/ui/picker-sheet';
import { DatesSheet, describeDates } from './dates-filter';

interface Choice {
  part: keyof RecordFilter;
  title: string;
  options: Option[];
}

interface FilterProps {
  filter: RecordFilter;
  /** Given the parts that changed. */
  onChange: (parts: RecordFilter) => void;
}

function choicesOf({ stockTypes, locations, contacts }: Setup): Choice[] {
  const named = (rows: readonly { id: string; name: string }[]): Option[] =>
    rows.map(({ id, name }) => ({ value: id, label: name }));
  const kinds = RECORD_KINDS.map((kind) => ({
    value: kind,
    label: KINDS[kind].label,
    icon: KINDS[kind].icon,
  }));
  const states = [
    { value: 'false', label: 'Not reconciled' },
    { value: 'true', label: 'Reconciled' },
  ];
  return [
    { part: 'kind', title: 'Kind', options: kinds },
    { part: 'stockTypeId', title: 'Stock type', options: named(stockTypes) },
    {
      part: 'locationId',
      title: 'Location',
      options: named([...locations, { id: NONE, name: IMPLICIT_PLACE }]),
    },
    {
      part: 'contactId',
      title: 'Contact',
      options: named([...contacts, { id: NONE, name: 'No contact' }]),
    },
    { part: 'reconciled', title: 'Status', options: states },
  ];
}

function ChoiceFilter({
  part,
  title,
  options,
  filter,
  onChange,
}: Choice & FilterProps): ReactElement {
  const [open, setOpen] = useState(false);
  const value = String(filter[part] ?? '');
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip label={chosen?.label ?? title} selected={value !== ''} onPress={() => setOpen(true)} />
      {open && (
        <PickerSheet
          title={title}
          options={[{ value: '', label: `Any ${title.toLowerCase()}` }, ...options]}
          value={value}
          onChange={(picked) =>
            onChange({ [part]: undefined, ...filterFromParams({ [part]: picked }) })
          }
          onClose={() => setOpen(false)}
        />
      )}
    </>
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
    ...choicesOf(useFarm().setup).map((choice) => ({
      on: filter[choice.part] !== undefined,
      chip: <ChoiceFilter key={choice.part} {...choice} {...{ filter, onChange }} />,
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
