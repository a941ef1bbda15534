import type { Setup } from '@stockbook/domain/model/setup';
import type { Test } from '@stockbook/domain/records/conditions';
import { conditionsOf, type RecordFilter } from '@stockbook/domain/records/filter';
import { type RawBuilder, sql } from 'kysely';
import { snakeCase } from '../farms/columns';

function sqlOf(test: Test): RawBuilder<unknown> {
  if ('word' in test) return sql`strpos(words, ${test.word}) > 0`;
  if ('fromCents' in test) {
    const inRange = sql`BETWEEN ${test.fromCents} AND ${test.toCents}`;
    return sql`gross_cents ${inRange} OR net_cents ${inRange}`;
  }
  const column = sql.ref(snakeCase(test.field));
  if ('among' in test) return sql`${column} = ANY(${test.among})`;
  return test.given ? sql`${column} IS NOT NULL` : sql`${column} IS NULL`;
}

export function candidatesOf(filter: RecordFilter, setup: Setup): RawBuilder<unknown> {
  const conditions = [
    filter.from && sql`date >= ${filter.from}`,
    filter.to && sql`date <= ${filter.to}`,
    ...conditionsOf(filter, setup).map((tests) => sql`(${sql.join(tests.map(sqlOf), sql` OR `)})`),
  ];
  return sql.join(conditions.filter(Boolean), sql` AND `);
}
