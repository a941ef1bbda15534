import type { KnownSpecies } from '@stockbook/domain/species/species';

interface Enterprise {
  name: string;
  species: KnownSpecies;
  stockTypes: string[];
}

export const ENTERPRISES: Enterprise[] = [
  { name: 'Sheep', species: 'sheep', stockTypes: ['Ewes', 'Lambs', 'Hoggets', 'Rams'] },
  { name: 'Beef', species: 'beef', stockTypes: ['Cows', 'Calves', 'Heifers', 'Steers', 'Bulls'] },
  {
    name: 'Dairy',
    species: 'dairy',
    stockTypes: ['Milking cows', 'Dry cows', 'Calves', 'Heifers', 'Bulls'],
  },
  { name: 'Deer', species: 'deer', stockTypes: ['Hinds', 'Fawns', 'Weaner deer', 'Stags'] },
  { name: 'Goats', species: 'goats', stockTypes: ['Does', 'Kids', 'Bucks'] },
  { name: 'Pigs', species: 'pigs', stockTypes: ['Sows', 'Piglets', 'Growers', 'Boars'] },
];

interface Starter {
  name: string;
  species: KnownSpecies;
}

/** Beside a beef herd's Calves, a dairy herd has Dairy calves. */
export function starterStockTypes(enterprises: readonly string[]): Starter[] {
  const starters: Starter[] = [];
  for (const { name: enterprise, species, stockTypes } of ENTERPRISES) {
    for (const name of enterprises.includes(enterprise) ? stockTypes : []) {
      const taken = starters.some((other) => other.name === name);
      starters.push({ name: taken ? `${enterprise} ${name.toLowerCase()}` : name, species });
    }
  }
  return starters;
}
