import { type } from 'arktype';
import { destinationOf } from '../ledger/entry';
import { day, id, text } from '../model/fields';
import { RECORD_KINDS, type RecordKind, type StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { searchKey, searchWords } from '../values/search';
import { isTrade, KINDS } from './kinds';

export const SEARCH_LENGTH = 100;

/** In place of an id: records at the implicit place, or with no contact. */
export const NONE = 'none';

/** Every part that is given must hold. A type or location matches at either end of a move. */
export const recordFilterSchema = type({
  'kind?': type.enumerated(...RECORD_KINDS),
  'stockTypeId?': id,
  'locationId?': id.or(type.unit(NONE)),
  'contactId?': id.or(type.unit(NONE)),
  'from?': day,
  'to?': day,
  /** Only purchases and sales are one or the other. */
  'reconciled?': 'boolean',
  'search?': text(SEARCH_LENGTH),
});

export type RecordFilter = typeof recordFilterSchema.infer;

/** One word of a search, with everything whose name has it. */
export interface SearchTerm {
  word: string;
  kinds: RecordKind[];
  stockTypeIds: string[];
  locationIds: string[];
  contactIds: string[];
}

export function searchTerms(search: string | undefined, setup: Setup): SearchTerm[] {
  return searchWords(search ?? '').map((word) => {
    const named = (rows: readonly { id: string; name: string }[]): string[] =>
      rows.filter(({ name }) => searchKey(name).includes(word)).map((row) => row.id);
    return {
      word,
      kinds: RECORD_KINDS.filter((kind) => searchKey(`${KINDS[kind].label}s`).startsWith(word)),
      stockTypeIds: named(setup.stockTypes),
      locationIds: named(setup.locations),
      contactIds: named(setup.contacts),
    };
  });
}

/** What a search finds in the record itself, apart from the names that it refers to. */
export function ownWords({ reference, notes, cause, customValues = {} }: StockRecord): string {
  const words = [reference, notes, cause, ...Object.values(customValues)].filter(Boolean);
  return words.length > 0 ? searchKey(words.join(' ')) : '';
}

function hasTerm(record: StockRecord, term: SearchTerm): boolean {
  const among = (ids: string[], ...own: (string | undefined)[]): boolean =>
    ids.some((each) => own.includes(each));
  return (
    term.kinds.includes(record.kind) ||
    among(term.stockTypeIds, record.stockTypeId, record.toStockTypeId) ||
    among(term.locationIds, record.locationId, record.toLocationId) ||
    among(term.contactIds, record.contactId) ||
    ownWords(record).includes(term.word)
  );
}

/** The definition of a filter. A query may narrow the candidates first, but this has the last word. */
export function recordMatcher(
  filter: RecordFilter,
  setup: Setup,
): (record: StockRecord) => boolean {
  const { kind, stockTypeId, locationId, contactId, from, to, reconciled } = filter;
  const terms = searchTerms(filter.search, setup);
  return (record) =>
    !record.deletedAt &&
    (!kind || record.kind === kind) &&
    (!stockTypeId || record.stockTypeId === stockTypeId || record.toStockTypeId === stockTypeId) &&
    (!locationId ||
      [record, destinationOf(record)].some((end) => (end.locationId ?? NONE) === locationId)) &&
    (!contactId || (record.contactId ?? NONE) === contactId) &&
    (!from || record.date >= from) &&
    (!to || record.date <= to) &&
    (reconciled === undefined ||
      (isTrade(record.kind) && Boolean(record.reconciledAt) === reconciled)) &&
    terms.every((term) => hasTerm(record, term));
}
