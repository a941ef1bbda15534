import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import {
  NONE,
  type RecordFilter,
  type SearchTerm,
  searchTerms,
} from '@stockbook/domain/records/filter';
import { UNRECONCILED } from '../store/farm-summary';
import { type Clause, clause, join } from './clause';

export function indexFor({ reconciled }: RecordFilter): string {
  return reconciled === false
    ? `records INDEXED BY unreconciled WHERE ${UNRECONCILED}`
    : 'records INDEXED BY records_by_date WHERE deleted_at IS NULL';
}

export function bodyField(name: keyof StockRecord): string {
  return `(body ->> '$.${name}')`;
}

/** What the user wrote in a record, still as JSON text. */
export const OWN_WORDS = (['reference', 'notes', 'cause', 'customValues'] as const)
  .map((name) => `ifnull(body -> '$.${name}', '')`)
  .join(' || ');

/** A word as it stands in JSON text. */
export function asStored(word: string): string {
  return JSON.stringify(word).slice(1, -1);
}

function among(values: readonly string[], ...columns: string[]): Clause[] {
  if (values.length === 0) return [];
  return columns.map((column) =>
    clause(`${column} IN (SELECT value FROM json_each(?))`, JSON.stringify(values)),
  );
}

function mayHave(term: SearchTerm): Clause {
  const pattern = `%${asStored(term.word).replace(/[%_!]/g, '!$&')}%`;
  return join('OR', [
    ...among(term.kinds, 'kind'),
    ...among(term.stockTypeIds, 'stock_type_id', 'to_stock_type_id'),
    ...among(term.locationIds, bodyField('locationId'), bodyField('toLocationId')),
    ...among(term.contactIds, bodyField('contactId')),
    // The first test spares most records the parsing that the second needs.
    clause(`(body LIKE ? ESCAPE '!' AND ${OWN_WORDS} LIKE ? ESCAPE '!')`, pattern, pattern),
    // SQLite folds only ASCII, so a record with any other character is left to the matcher.
    clause('length(body) < octet_length(body)'),
  ]);
}

/** Lets through every record that `recordMatcher` would accept, and few others. */
export function narrowing(filter: RecordFilter, setup: Setup): Clause {
  const { kind, stockTypeId, locationId, contactId, reconciled, search } = filter;
  return join('AND', [
    kind && clause('kind = ?', kind),
    stockTypeId && clause('? IN (stock_type_id, to_stock_type_id)', stockTypeId),
    reconciled && clause('reconciled_at IS NOT NULL'),
    ...[locationId, contactId].map((id) => id && id !== NONE && clause('body GLOB ?', `*${id}*`)),
    ...searchTerms(search, setup).map(mayHave),
  ]);
}
