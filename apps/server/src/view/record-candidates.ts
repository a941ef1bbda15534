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

function mayHave({ word, kinds, stockTypeIds, locationIds, contactIds }: SearchTerm): Condition {
  const named = Object.entries({
    kind: kinds,
    contact_id: contactIds,
    stock_type_id: stockTypeIds,
    to_stock_type_id: stockTypeIds,
    location_id: locationIds,
    to_location_id: locationIds,
  }).flatMap(([column, values]) => (values.length ? sql`${sql.ref(column)} = ANY(${values})` : []));
  return sql`(${sql.join([...named, sql`strpos(words, ${word}) > 0`], sql` OR `)})`;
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
