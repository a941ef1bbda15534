import type { Mob } from '../ledger/mobs';
import { IMPLICIT_PLACE } from '../model/location';
import { nameKey, type Setup } from '../model/setup';
import type { Format } from '../values/format';
import { NONE, type RecordFilter } from './filter';
import { KINDS, RECORD_KINDS, type RecordKind } from './kinds';

interface Option {
  value: string;
  label: string;
  icon?: (typeof KINDS)[RecordKind]['icon'];
}

/** A filter that is picked from a list, in the app and on the website. */
export interface FilterChoice {
  name: keyof RecordFilter;
  label: string;
  /** What having no such filter is called, where "Any" would be wrong. */
  unset?: string;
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

/** Only on a farm that has mobs. One that has all gone is still found by a search or a link. */
function mobChoice(onHand: readonly Mob[], chosen: string | undefined): FilterChoice[] {
  const names = [...onHand.map(({ mob }) => mob), ...(chosen ? [chosen] : [])];
  const options = [
    ...new Map(names.map((name) => [nameKey(name), { value: name, label: name }])).values(),
  ];
  return options.length > 0 ? [{ name: 'mob', label: 'Mob', options }] : [];
}

export function filterChoices(
  setup: Setup,
  filter: RecordFilter,
  mobs: readonly Mob[] = [],
): FilterChoice[] {
  const locations = [...setup.locations, { id: NONE, name: IMPLICIT_PLACE }];
  const contacts = [...setup.contacts, { id: NONE, name: 'No contact' }];
  return [
    {
      name: 'kind',
      label: 'Kind',
      options: RECORD_KINDS.map((value) => ({
        value,
        label: KINDS[value].label,
        icon: KINDS[value].icon,
      })),
    },
    {
      name: 'stockTypeId',
      label: 'Stock type',
      options: optionsOf(setup.stockTypes, setup.stockType(filter.stockTypeId)),
    },
    ...mobChoice(mobs, filter.mob),
    {
      name: 'locationId',
      label: 'Location',
      options: optionsOf(locations, setup.location(filter.locationId)),
    },
    {
      name: 'contactId',
      label: 'Contact',
      options: optionsOf(contacts, setup.contact(filter.contactId)),
    },
    {
      name: 'reconciled',
      label: 'Status',
      options: [
        { value: 'false', label: 'Not reconciled' },
        { value: 'true', label: 'Reconciled' },
      ],
    },
    {
      name: 'deleted',
      label: 'Show',
      unset: 'In the book',
      options: [{ value: 'true', label: 'Deleted' }],
    },
  ];
}

/** The filter in words, which is all that a printed page has of it. */
export function describeFilter(filter: RecordFilter, setup: Setup, format: Format): string[] {
  const { from, to, search, trade } = filter;
  const trades = trade ? 'Sales and purchases only' : 'No sales or purchases';
  const chosen = filterChoices(setup, filter).map(
    ({ name, options }) => options.find(({ value }) => value === String(filter[name]))?.label,
  );
  const dates = [from && `from ${format.day(from)}`, to && `to ${format.day(to)}`].join(' ').trim();
  return [trade !== undefined && trades, ...chosen, dates, search && `“${search}”`].filter(
    (words): words is string => Boolean(words),
  );
}
