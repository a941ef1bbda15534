import { matchesSearch } from '@stockbook/domain/values/search';

/** A list longer than this is given a search field. */
export const LONG_LIST = 8;

export function matching<Item>(
  items: readonly Item[],
  search: string,
  textOf: (item: Item) => string,
): readonly Item[] {
  return search ? items.filter((item) => matchesSearch(textOf(item), search)) : items;
}
