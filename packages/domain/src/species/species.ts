import { compareNames, nameKey } from '../model/setup';
import { isLivestock, type StockType } from '../model/stock-type';
import { groupBy } from '../values/group-by';

/** The species that the app knows, in the order that lists show them. */
const SPECIES = {
  sheep: 'Sheep',
  beef: 'Beef cattle',
  dairy: 'Dairy cattle',
  deer: 'Deer',
  goats: 'Goats',
  pigs: 'Pigs',
};

export type KnownSpecies = keyof typeof SPECIES;

export const KNOWN_SPECIES = Object.keys(SPECIES) as KnownSpecies[];

export function knownSpecies(species: string | undefined): KnownSpecies | undefined {
  return KNOWN_SPECIES.find((known) => known === species);
}

export function speciesName(species: string): string {
  const known = knownSpecies(species);
  return known ? SPECIES[known] : species;
}

/** "Beef cattle" and "BEEF" are beef. Any other word is a species of the user's own. */
export function speciesCalled(name: string): string {
  const said = [nameKey(name), `${nameKey(name)}s`];
  const isSaid = (known: KnownSpecies): boolean =>
    said.includes(known) || said.includes(nameKey(SPECIES[known]));
  return KNOWN_SPECIES.find(isSaid) ?? name.trim();
}

type Classed = Pick<StockType, 'category' | 'species'>;

const NO_SPECIES = '';
const SUPPLIES = ' supplies';

/** Equal for stock that is subtotalled together. Livestock with no species is one group. */
export function speciesKey(stockType: Classed | undefined): string {
  return isLivestock(stockType) ? nameKey(stockType?.species ?? NO_SPECIES) : SUPPLIES;
}

export interface SpeciesGroup<Item> {
  key: string;
  name: string;
  /** False for feed and supplies, whose quantities cannot be added up. */
  livestock: boolean;
  items: Item[];
}

function rankOf(key: string): number {
  const known = knownSpecies(key);
  if (known) return KNOWN_SPECIES.indexOf(known);
  return KNOWN_SPECIES.length + 1 + [NO_SPECIES, SUPPLIES].indexOf(key);
}

/** Known species, the user's own, livestock with none, then supplies. Items keep their order. */
export function groupBySpecies<Item>(
  items: Iterable<Item>,
  typeOf: (item: Item) => Classed | undefined,
): SpeciesGroup<Item>[] {
  const names = new Map<string, string>();
  const groups = groupBy(items, (item) => {
    const stockType = typeOf(item);
    const key = speciesKey(stockType);
    if (stockType?.species && key !== SUPPLIES) names.set(key, speciesName(stockType.species));
    return key;
  });
  names.set(NO_SPECIES, names.size > 0 ? 'Other livestock' : 'Livestock');
  return [...groups]
    .map(([key, grouped]) => ({
      key,
      name: names.get(key) ?? 'Feed and supplies',
      livestock: key !== SUPPLIES,
      items: grouped,
    }))
    .sort((a, b) => rankOf(a.key) - rankOf(b.key) || compareNames(a.name, b.name));
}
