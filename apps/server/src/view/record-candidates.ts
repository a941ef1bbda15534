import type { Setup } from '@stockbook/domain/model/setup';
import {
  NONE,
  type RecordFilter,
  type SearchTerm,
  searchTerms,
} from '@stockbook/domain/records/filter';
import { type RawBuilder, sql } from 'kysely';
import { UNRECONCILED } from './tables';

type Condition = RawBuilder<unknown>;

const OWN_WORDS = sql`concat(to_json(reference), to_json(notes), to_json(cause), custom_values)`;

function mayHave({ word, kinds, stockTypeIds, locationIds, contactIds }: SearchTerm): Condition {
  // How PostgreSQL folds case depends on its locale, so text beyond ASCII is left to the matcher.
  return sql`(
    kind = ANY(${kinds}) OR contact_id = ANY(${contactIds})
    OR stock_type_id = ANY(${stockTypeIds}) OR to_stock_type_id = ANY(${stockTypeIds})
    OR location_id = ANY(${locationIds}) OR to_location_id = ANY(${locationIds})
    OR strpos(lower(${OWN_WORDS} COLLATE "C"), ${JSON.stringify(word).slice(1, -1)}) > 0
    OR ${OWN_WORDS} ~ '[^[:ascii:]]')`;
}

/** Lets through every record that `recordMatcher` would accept, and few others. */
export function candidatesOf(filter: RecordFilter, setup: Setup): Condition {
  const { kind, stockTypeId, locationId, contactId, from, to, reconciled, search } = filter;
  const conditions = [
    sql`deleted_at IS NULL`,
    from && sql`date >= ${from}`,
    to && sql`date <= ${to}`,
    kind && sql`kind = ${kind}`,
    stockTypeId && sql`${stockTypeId} IN (stock_type_id, to_stock_type_id)`,
    locationId === NONE
      ? sql`(location_id IS NULL OR to_location_id IS NULL AND kind IN ('transfer', 'reclass'))`
      : locationId && sql`${locationId} IN (location_id, to_location_id)`,
    contactId === NONE ? sql`contact_id IS NULL` : contactId && sql`contact_id = ${contactId}`,
    reconciled === false ? UNRECONCILED : reconciled && sql`reconciled_at IS NOT NULL`,
    ...searchTerms(search, setup).map(mayHave),
  ];
  return sql.join(conditions.filter(Boolean), sql` AND `);
}
