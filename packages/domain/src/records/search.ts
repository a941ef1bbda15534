import { fieldsReferringTo, fieldsWith } from '../model/record';
import { DECIMALS } from '../model/record-fields/description';
import { NAMED_TABLES, type Setup } from '../model/setup';
import { CENTS, parseDecimal } from '../values/decimal';
import { searchKey, searchWords } from '../values/search';
import { possibleDecimals } from '../values/typed-number';
import { anyAmong, type Condition, type TestedField } from './conditions';
import { KINDS, RECORD_KINDS } from './kinds';

const AMOUNT_UNITS = ['quantity', 'weight', 'money', 'rate'] as const;

export const FIELDS_FOUND_BY_NAME: TestedField[] = ['kind', ...fieldsWith({ holds: 'reference' })];
export const AMOUNT_FIELDS: TestedField[] = AMOUNT_UNITS.flatMap((unit) => fieldsWith({ unit }));

function ofKind(word: string): Condition {
  const kinds = RECORD_KINDS.filter((kind) => {
    const { label, words } = KINDS[kind];
    return searchKey(`${label}s|${words}`)
      .split(/[ |]/)
      .some((each) => each.startsWith(word));
  });
  return anyAmong(['kind'], kinds);
}

function ofName(word: string, setup: Setup): Condition {
  return NAMED_TABLES.flatMap((table) => {
    const ids = setup[table].flatMap(({ id, name }) => (searchKey(name).includes(word) ? id : []));
    return anyAmong(fieldsReferringTo(table), ids);
  });
}

/** A figure that was typed, or a trade's gross or net, which people remember without the cents. */
function ofAmount(word: string): Condition {
  return possibleDecimals(word.replace(/^[a-z]*[$£€¥]|(€|kg|lb)$/g, '')).flatMap((amount) => {
    const typed = AMOUNT_UNITS.flatMap((unit) => {
      const figure = parseDecimal(amount, DECIMALS[unit]);
      return figure ? anyAmong(fieldsWith({ unit }), [figure]) : [];
    });
    const cents = parseDecimal(amount, CENTS);
    if (!cents) return typed;
    return [...typed, { fromCents: cents, toCents: /\.\d/.test(amount) ? cents : cents + 99 }];
  });
}

/** Each word must be the record's kind, in a name that it refers to, an amount, or in its own words. */
export function searchConditions(search: string, setup: Setup): Condition[] {
  return searchWords(search).map((word) => [
    ...ofKind(word),
    ...ofName(word, setup),
    ...ofAmount(word),
    { word },
  ]);
}
