import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import {
  NONE,
  type RecordFilter,
  type SearchTerm,
  searchTerms,
} from '@stockbook/domain/records/filter';
import { UNRECONCILED } from '../store/farm-summary';
import type { SqlValue } from '../store/sqlite';

/** A piece of SQL with the values of its `?`s. What users type is only ever among the values. */
export interface Clause {
  text: string;
  params: SqlValue[];
}

const clause = (text: string, ...params: SqlValue[]): Clause => ({ text, params });

function join(word: 'AND' | 'OR', parts: (Clause | false | '' | undefined)[]): Clause {
  const given = parts.filter((part) => typeof part === 'object');
  return {
    text: `(${given.map(({ text }) => text).join(` ${word} `) || 'TRUE'})`,
    params: given.flatMap(({ params }) => params),
  };
}

export function indexFor({ reconciled }: RecordFilter): Clause {
  return reconciled === false
    ? clause(`records INDEXED BY unreconciled WHERE ${UNRECONCILED}`)
    : clause('records INDEXED BY records_by_date WHERE deleted_at IS NULL');
}

const field = (name: keyof StockRecord): string => `(body ->> '$.${name}')`;

const OWN_WORDS = (['reference', 'notes', 'cause', 'customValues'] as const)
  .map((name) => `ifnull(body -> '$.${name}', '')`)
  .join(' || ');

function among(values: readonly string[], ...columns: string[]): Clause[] {
  if (values.length === 0) return [];
  return columns.map((column) =>
    clause(`${column} IN (SELECT value FROM json_each(?))`, JSON.stringify(values)),
  );
}

function mayHave(term: SearchTerm): Clause {
  const asStored = JSON.stringify(term.word).slice(1, -1);
  const pattern = `%${asStored.replace(/[%_!]/g, '!$&')}%`;
  return join('OR', [
    ...among(term.kinds, 'kind'),
    ...among(term.stockTypeIds, 'stock_type_id', 'to_stock_type_id'),
    ...among(term.locationIds, field('locationId'), field('toLocationId')),
    ...among(term.contactIds, field('contactId')),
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
