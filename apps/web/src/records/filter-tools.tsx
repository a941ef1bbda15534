import { IMPLICIT_PLACE } from '@stockbook/domain/model/location';
import { RECORD_KINDS } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { NONE, type RecordFilter } from '@stockbook/domain/records/filter';
import { KINDS } from '@stockbook/domain/records/kinds';
import type { ReactElement } from 'react';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import type { Params } from '../shell/paths';
import { DateField, type Option, SearchField, Select } from '../ui/controls';

interface Choice {
  name: keyof RecordFilter;
  label: string;
  options: Option[];
}

interface Named {
  id: string;
  name: string;
}

/** A link may filter by something that has since been deleted, which must still show as chosen. */
function optionsOf(rows: readonly Named[], chosen: Named | undefined): Option[] {
  const all = chosen && !rows.includes(chosen) ? [...rows, chosen] : rows;
  return all.map(({ id, name }) => ({ value: id, label: name }));
}

function choicesOf(setup: Setup, filter: RecordFilter): Choice[] {
  return [
    {
      name: 'kind',
      label: 'Kind',
      options: RECORD_KINDS.map((value) => ({ value, label: KINDS[value].label })),
    },
    {
      name: 'stockTypeId',
      label: 'Stock type',
      options: optionsOf(setup.stockTypes, setup.stockType(filter.stockTypeId)),
    },
    {
      name: 'locationId',
      label: 'Location',
      options: [
        ...optionsOf(setup.locations, setup.location(filter.locationId)),
        { value: NONE, label: IMPLICIT_PLACE },
      ],
    },
    {
      name: 'contactId',
      label: 'Contact',
      options: [
        ...optionsOf(setup.contacts, setup.contact(filter.contactId)),
        { value: NONE, label: 'No contact' },
      ],
    },
    {
      name: 'reconciled',
      label: 'Status',
      options: [
        { value: 'false', label: 'Not reconciled' },
        { value: 'true', label: 'Reconciled' },
      ],
    },
  ];
}

/** The filter in words, which is all that a printed page has of it. */
export function describeFilter(filter: RecordFilter, setup: Setup): string[] {
  const { from, to, search } = filter;
  const chosen = choicesOf(setup, filter).map(
    ({ name, options }) => options.find(({ value }) => value === String(filter[name]))?.label,
  );
  const dates = [from && `from ${format.day(from)}`, to && `to ${format.day(to)}`].join(' ').trim();
  return [...chosen, dates, search && `“${search}”`].filter((words): words is string =>
    Boolean(words),
  );
}

export function FilterTools({
  filter,
  change,
}: {
  filter: RecordFilter;
  change: (changed: Params) => void;
}): ReactElement {
  const setup = useSetup();
  const clear = (): void =>
    change(Object.fromEntries(Object.keys(filter).map((name) => [name, undefined])));
  return (
    <search className="filters">
      <div className="tools">
        <SearchField
          label="Search records"
          value={filter.search}
          onChange={(search) => change({ search })}
        />
        <DateField label="From" value={filter.from} onChange={(from) => change({ from })} />
        <DateField label="To" value={filter.to} onChange={(to) => change({ to })} />
        {describeFilter(filter, setup).length > 0 && (
          <button className="button quiet" onClick={clear}>
            Clear filters
          </button>
        )}
      </div>
      <div className="tools">
        {choicesOf(setup, filter).map(({ name, label, options }) => (
          <Select
            key={name}
            label={label}
            options={[{ value: '', label: 'Any' }, ...options]}
            value={filter[name]?.toString()}
            onChange={(value) => change({ [name]: value })}
          />
        ))}
      </div>
    </search>
  );
}
