import {
  type Condition,
  SEARCHED_FIELDS,
  type Test,
  type TestedField,
} from '@stockbook/domain/records/conditions';
import type { RecordFilter } from '@stockbook/domain/records/filter';
import { UNRECONCILED } from '../store/farm-summary';
import { type Clause, clause, join } from './clause';

export function indexFor({ reconciled, deleted }: RecordFilter): string {
  if (deleted) return 'records INDEXED BY deleted_records WHERE deleted_at IS NOT NULL';
  return reconciled === false
    ? `records INDEXED BY unreconciled WHERE ${UNRECONCILED}`
    : 'records INDEXED BY records_by_date WHERE deleted_at IS NULL';
}

/** The generated columns, which are quicker to read than the JSON. */
const COLUMNS: Partial<Record<TestedField, string>> = {
  kind: 'kind',
  stockTypeId: 'stock_type_id',
  toStockTypeId: 'to_stock_type_id',
  reconciledAt: 'reconciled_at',
  deletedAt: 'deleted_at',
};

export function fieldSql(field: TestedField): string {
  return COLUMNS[field] ?? `(body ->> '$.${field}')`;
}

/** What the user wrote in a record, still as JSON text. */
export const OWN_WORDS = `json_extract(body, ${SEARCHED_FIELDS.map((name) => `'$.${name}'`).join()})`;

/** A word as it stands in JSON text. */
function asStored(word: string | number): string {
  return JSON.stringify(String(word)).slice(1, -1);
}

export function contains(column: string, word: string | number): Clause {
  return clause(`${column} GLOB ?`, `*${asStored(word).replace(/[*?[]/g, '[$&]')}*`);
}

export function recordMayPass(test: Test): Clause {
  if ('given' in test) return clause(`${fieldSql(test.field)} IS ${test.given ? 'NOT' : ''} NULL`);
  if ('fromCents' in test) return contains('body', 'priceMode');
  if ('among' in test) {
    const [only, second] = test.among;
    // An id is found sooner in the text than by parsing it.
    return typeof only === 'string' && !second && !COLUMNS[test.field]
      ? contains('body', only)
      : clause(
          `${fieldSql(test.field)} IN (SELECT value FROM json_each(?))`,
          JSON.stringify(test.among),
        );
  }
  const pattern = `%${asStored(test.word).replace(/[%_!]/g, '!$&')}%`;
  return join('OR', [
    // The first test spares most records the parsing that the second needs.
    clause(`(body LIKE ? ESCAPE '!' AND ${OWN_WORDS} LIKE ? ESCAPE '!')`, pattern, pattern),
    // SQLite folds only ASCII, so a record with any other character is left to the matcher.
    clause('length(body) < octet_length(body)'),
  ]);
}

/** Lets through all that `recordMatcher` would accept, and little else. */
export function narrowing(conditions: Condition[], mayPass: (test: Test) => Clause): Clause {
  const clauses = conditions.map((tests) => join('OR', tests.map(mayPass)));
  return join('AND', clauses);
}
