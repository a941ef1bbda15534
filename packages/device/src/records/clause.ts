import type { SqlValue } from '../store/sqlite';

/** A piece of SQL with the values of its `?`s. What users type is only ever among the values. */
export interface Clause {
  text: string;
  params: SqlValue[];
}

export function clause(text: string, ...params: SqlValue[]): Clause {
  return { text, params };
}

export function join(word: 'AND' | 'OR', clauses: Clause[]): Clause {
  const parts = [...new Map(clauses.map((part) => [JSON.stringify(part), part])).values()];
  return {
    text: `(${parts.map(({ text }) => text).join(` ${word} `)})`,
    params: parts.flatMap(({ params }) => params),
  };
}
