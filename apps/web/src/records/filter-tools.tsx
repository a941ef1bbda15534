import { mobsOf } from '@stockbook/domain/ledger/mobs';
import type { RecordFilter } from '@stockbook/domain/records/filter';
import { describeFilter, filterChoices } from '@stockbook/domain/records/filter-choices';
import { viewStock } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { useRead } from '../api/client';
import { format, today } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import type { Params } from '../shell/paths';
import { DateField, SearchField, Select } from '../ui/controls';

export function FilterTools({
  filter,
  change,
}: {
  filter: RecordFilter;
  change: (changed: Params) => void;
}): ReactElement {
  const setup = useSetup();
  const stock = useRead(viewStock, { params: { farmId: setup.farm.id }, query: { day: today() } });
  const mobs = mobsOf(stock.data?.stockTypes.flatMap(({ locations }) => locations) ?? []);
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
        {describeFilter(filter, setup, format).length > 0 && (
          <button className="button quiet" onClick={clear}>
            Clear filters
          </button>
        )}
      </div>
      <div className="tools">
        {filterChoices(setup, filter, mobs).map(({ name, label, unset = 'Any', options }) => (
          <Select
            key={name}
            label={label}
            options={[{ value: '', label: unset }, ...options]}
            value={filter[name]?.toString()}
            onChange={(value) => change({ [name]: value })}
          />
        ))}
      </div>
    </search>
  );
}
