import { TABLE_NAMES, TABLES } from '@stockbook/domain/model/tables';
import { type } from 'arktype';
import { expect, test } from 'vitest';

test.each(TABLE_NAMES)('checking each field of %s by itself misses none of its rules', (table) => {
  const { schema } = TABLES[table];
  const fields = schema.props.map(({ key, kind, value }) => [
    kind === 'required' ? key : `${key}?`,
    value,
  ]);
  expect(type.raw(Object.fromEntries(fields)).equals(schema)).toBe(true);
});
