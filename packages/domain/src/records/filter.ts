import { type Type, type } from 'arktype';
import { day, id, requiredText, text } from '../model/fields';
import { fieldsReferringTo, type StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { FIRST_DAY, LAST_DAY } from '../values/day';
import { searchWords } from '../values/search';
import { anyAmong, type Condition, passes, type TestedField } from './conditions';
import { isTrade, MOVES, RECORD_KINDS, TRADES } from './kinds';
import { FIELDS_FOUND_BY_NAME, searchConditions } from './search';

export const SEARCH_LENGTH = 100;

/** In place of an id: records at the implicit place, or with no contact. */
export const NONE = 'none';

interface Filter<Value> {
  schema: { infer: Value };
  /** Those that it tests, which a phone notes for each month so that it can pass over years. */
  fields: TestedField[];
  conditions(value: Value, setup: Setup): Condition[];
}

/** With no conditions of its own, a filter finds its value in any of its fields. */
function filterOn<Value extends string | boolean>(
  fields: TestedField[],
  schema: { infer: Value },
  own?: (value: Value, setup: Setup) => Condition[] | false,
): Filter<Value> {
  const conditions = (value: Value, setup: Setup): Condition[] => {
    const special = own?.(value, setup);
    return Array.isArray(special) ? special : [anyAmong(fields, [String(value)])];
  };
  return { schema, fields, conditions };
}

const idOrNone = id.or(type.unit(NONE));
const FROM_NO_PLACE = { field: 'locationId', given: false } as const;
const AT_NO_PLACE: Condition[] = [
  [FROM_NO_PLACE, { field: 'toLocationId', given: false }],
  [FROM_NO_PLACE, { field: 'kind', among: MOVES }],
];

/** A type or location matches at either end of a move. */
const FILTERS = {
  kind: filterOn(['kind'], type.enumerated(...RECORD_KINDS)),
  stockTypeId: filterOn(fieldsReferringTo('stockTypes'), id),
  locationId: filterOn(
    fieldsReferringTo('locations'),
    idOrNone,
    (at) => at === NONE && AT_NO_PLACE,
  ),
  contactId: filterOn(
    fieldsReferringTo('contacts'),
    idOrNone,
    (contact) => contact === NONE && [[{ field: 'contactId', given: false }]],
  ),
  mob: filterOn([], requiredText(60), (named) => [
    (['mob', 'toMob'] as const).map((field) => ({ field, given: true, named })),
    ...searchWords(named).map((word) => [{ word }]),
  ]),
  startedFromId: filterOn(['startedFromId'], id),
  trade: filterOn(['kind'], type('boolean'), (wanted) => [
    [{ field: 'kind', among: RECORD_KINDS.filter((kind) => isTrade(kind) === wanted) }],
  ]),
  /** Only purchases and sales are one or the other. */
  reconciled: filterOn(['kind', 'reconciledAt'], type('boolean'), (given) => [
    [{ field: 'kind', among: TRADES }],
    [{ field: 'reconciledAt', given }],
  ]),
  /** False when it is not given. */
  deleted: filterOn([], type('boolean'), (given) => [[{ field: 'deletedAt', given }]]),
  search: filterOn(FIELDS_FOUND_BY_NAME, text(SEARCH_LENGTH), searchConditions),
};

const ENTRIES = Object.entries(FILTERS) as [keyof typeof FILTERS, Filter<string | boolean>][];

export const FILTERED_FIELDS = [...new Set(ENTRIES.flatMap(([, { fields }]) => fields))];

type FilterValues = { [Name in keyof typeof FILTERS]?: (typeof FILTERS)[Name]['schema']['infer'] };

const valuesSchema = type.raw(
  Object.fromEntries(ENTRIES.map(([name, { schema }]) => [`${name}?`, schema])),
) as Type<FilterValues>;

/** Every part that is given must hold. The dates are no condition, since stores index them. */
export const recordFilterSchema = valuesSchema.merge({ 'from?': day, 'to?': day });

export type RecordFilter = typeof recordFilterSchema.infer;

export function conditionsOf(filter: RecordFilter, setup: Setup): Condition[] {
  const values = { ...filter, deleted: filter.deleted ?? false };
  return ENTRIES.flatMap(([name, entry]) => {
    const value = values[name];
    return value === undefined ? [] : entry.conditions(value, setup);
  });
}

/** A query may narrow the candidates first, but this has the last word. */
export function recordMatcher(
  { from = FIRST_DAY, to = LAST_DAY, ...filter }: RecordFilter,
  setup: Setup,
): (record: StockRecord) => boolean {
  const conditions = conditionsOf(filter, setup);
  return (record) =>
    record.date >= from &&
    record.date <= to &&
    conditions.every((tests) => tests.some((test) => passes(record, test)));
}

/** Whether it picks among the records of its dates. */
export function isNarrowed(filter: Partial<Record<keyof RecordFilter, unknown>>): boolean {
  return ENTRIES.some(([name]) => filter[name] !== undefined);
}
