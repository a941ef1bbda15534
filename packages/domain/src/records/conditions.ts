import { fieldsWith, type StockRecord } from '../model/record';
import { nameKey } from '../model/setup';
import { tradeAmounts } from '../pricing/price';
import { searchKey } from '../values/search';

export type TestedField = keyof StockRecord;

export type Test =
  | { field: TestedField; among: readonly (string | number)[] }
  /** Only the matcher tests `named`, since SQL cannot tell which names are the same. */
  | { field: TestedField; given: boolean; named?: string }
  | { word: string }
  /** A priced trade whose gross or net is in this range. */
  | { fromCents: number; toCents: number };

/** A record meets a condition by passing any of its tests. Each store turns tests into its own SQL. */
export type Condition = Test[];

export const SEARCHED_FIELDS = fieldsWith({ searched: true });

export function anyAmong(fields: TestedField[], among: readonly (string | number)[]): Condition {
  return among.length > 0 ? fields.map((field) => ({ field, among })) : [];
}

function textsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(textsIn) : [];
}

/** What a search finds in the record itself, apart from the names that it refers to. */
export function ownWords(record: StockRecord): string {
  const texts: string[] = [];
  for (const field of SEARCHED_FIELDS) if (record[field]) texts.push(...textsIn(record[field]));
  return texts.length > 0 ? searchKey(texts.join(' ')) : '';
}

export function searchedTotals(record: StockRecord): number[] {
  if (!record.priceMode) return [];
  const { grossCents, netCents } = tradeAmounts(record);
  return [grossCents, netCents];
}

export function passes(record: StockRecord, test: Test): boolean {
  if ('word' in test) return ownWords(record).includes(test.word);
  if ('fromCents' in test) {
    return searchedTotals(record).some((cents) => cents >= test.fromCents && cents <= test.toCents);
  }
  const value = record[test.field];
  if ('among' in test) return test.among.some((each) => each === value);
  if (test.named !== undefined)
    return typeof value === 'string' && nameKey(value) === nameKey(test.named);
  return (value !== undefined) === test.given;
}
