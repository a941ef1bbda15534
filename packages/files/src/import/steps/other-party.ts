import { looseKey } from '@stockbook/domain/import/name-keys';
import { takesStock } from '@stockbook/domain/records/kinds';
import { groupBy } from '@stockbook/domain/values/group-by';
import { columnOf, type Grid, rewrite, textIn, type Values } from '../grid';
import { type KindMeaning, kindMeanings, kindOf } from '../kind-words';
import { ask, type Reading, type Step } from '../reading';
import type { TableRow } from '../table';

/** What the rest of the file and the farm show "From" to be on a purchase, if they do. */
function likelyMeaning(
  grid: Grid,
  byKind: Map<KindMeaning, TableRow[]>,
  { setup }: Reading,
): 'vendor' | 'place' | undefined {
  const [at, from, to] = (['location', 'fromLocation', 'toLocation'] as const).map((field) =>
    columnOf(grid, field),
  );
  const purchases = (byKind.get('purchase') ?? []).filter((row) => textIn(row, from));
  if (purchases.some((row) => textIn(row, at) + textIn(row, to))) return 'vendor';

  const takings = [...byKind].flatMap(([meaning, rows]) => {
    const kind = kindOf(meaning);
    return kind && takesStock(kind) ? rows : [];
  });
  const keys = (names: string[]): Set<string> => new Set([...new Set(names)].map(looseKey));
  const named = [...keys(purchases.map((row) => textIn(row, from)))];
  const among = (names: string[]): boolean => {
    const known = keys(names);
    return named.some((name) => known.has(name));
  };
  const sources = takings.map((row) => textIn(row, from));
  if (among(setup.locations.map(({ name }) => name).concat(sources))) return 'place';
  return among(setup.contacts.map(({ name }) => name)) || sources.includes('')
    ? 'vendor'
    : undefined;
}

/** A bare "From" on a purchase may be the vendor, and "To" on a sale is the buyer. */
export const findOtherParty: Step = (grid, reading) => {
  const bare = (field: 'fromLocation' | 'toLocation'): typeof kind =>
    grid.columns.find((each) => each.field === field && !each.units.rest.includes(' '));
  const kind = columnOf(grid, 'kind');
  const [from, to] = [bare('fromLocation'), bare('toLocation')];
  if (!from && !to) return grid;
  const meanings = kindMeanings(reading.answers);
  const meaningOf = (row: TableRow): KindMeaning => meanings.at(textIn(row, kind));
  const byKind = groupBy(grid.rows, meaningOf);

  const bought = byKind.get('purchase')?.find((row) => textIn(row, from));
  const isVendor =
    bought &&
    ask(reading, {
      key: 'from',
      text: `On a purchase, what is a name under From, such as “${textIn(bought, from)}”?`,
      answer: [
        { value: 'vendor', label: 'The vendor' },
        { value: 'place', label: 'Where they were put' },
      ],
      assumed: likelyMeaning(grid, byKind, reading),
    }) === 'vendor';
  if (!isVendor && !byKind.get('sale')?.some((row) => textIn(row, to))) return grid;

  const contact = columnOf(grid, 'contact');
  return rewrite(grid, ['contact'], (row): Values => {
    const party = (name: string): Values => (textIn(row, contact) ? {} : { contact: name });
    if (meaningOf(row) === 'sale' && to) return { toLocation: '', ...party(textIn(row, to)) };
    if (meaningOf(row) !== 'purchase' || !isVendor) return {};
    return { fromLocation: '', ...party(textIn(row, from)) };
  });
};
