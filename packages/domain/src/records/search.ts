import { fieldsReferringTo, fieldsWith } from '../model/record';
import { NAMED_TABLES, type Setup } from '../model/setup';
import { searchKey, searchWords } from '../values/search';
import { anyAmong, type Condition, type TestedField } from './conditions';
import { KINDS, RECORD_KINDS } from './kinds';

export const FIELDS_FOUND_BY_VALUE: TestedField[] = ['kind', ...fieldsWith({ holds: 'reference' })];

/** Each word must be in the record's kind, a name that it refers to, or its own words. */
export function searchConditions(search: string, setup: Setup): Condition[] {
  return searchWords(search).map((word) => [
    ...anyAmong(
      ['kind'],
      RECORD_KINDS.filter((kind) => searchKey(`${KINDS[kind].label}s`).startsWith(word)),
    ),
    ...NAMED_TABLES.flatMap((table) => {
      const ids = setup[table].flatMap(({ id, name }) =>
        searchKey(name).includes(word) ? id : [],
      );
      return anyAmong(fieldsReferringTo(table), ids);
    }),
    { word },
  ]);
}
