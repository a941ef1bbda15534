import { compareNames, type Setup } from '../model/setup';
import { isOwnStock } from '../model/stock-type';
import { groupBy } from '../values/group-by';
import { groupBySpecies, type SpeciesGroup } from './species';

export interface StockGroup<Item> extends SpeciesGroup<Item> {
  own: boolean;
}

/** The farm's own livestock by species, then each other owner's, then supplies. */
export function groupStock<Item extends { stockTypeId: string }>(
  items: readonly Item[],
  setup: Setup,
): StockGroup<Item>[] {
  const bySpecies = (some: readonly Item[]): SpeciesGroup<Item>[] =>
    groupBySpecies(some, ({ stockTypeId }) => setup.stockType(stockTypeId));
  const isOwn = ({ stockTypeId }: Item): boolean => isOwnStock(setup.stockType(stockTypeId));
  const own = bySpecies(items.filter(isOwn)).map((group) => ({ ...group, own: true }));
  const byOwner = groupBy(
    items.filter((item) => !isOwn(item)),
    ({ stockTypeId }) => setup.stockType(stockTypeId)?.ownerId ?? '',
  );
  const others = [...byOwner].flatMap(([ownerId, theirs]) =>
    bySpecies(theirs).map((group, _, all) => ({
      ...group,
      own: false,
      key: `${ownerId} ${group.key}`,
      name: `${all.length > 1 ? `${group.name} grazing` : 'Grazing'} for ${ownerName(ownerId, setup)}`,
    })),
  );
  return [
    ...own.filter(({ livestock }) => livestock),
    ...others.sort((a, b) => compareNames(a.name, b.name)),
    ...own.filter(({ livestock }) => !livestock),
  ];
}

export function ownerName(ownerId: string | undefined, setup: Setup): string {
  return setup.contact(ownerId)?.name ?? 'another owner';
}

/** A farm with one species, all its own, is shown no headings or subtotals. */
export function needsHeadings(groups: readonly StockGroup<unknown>[]): boolean {
  return groups.filter(({ livestock }) => livestock).length > 1 || groups.some(({ own }) => !own);
}
