import type { Scheme } from '../model/farm';
import { ONE_MILLI } from '../values/decimal';
import type { KnownSpecies } from './species';

/** An age and sex of one species, as people name it. */
interface StockClass {
  named: RegExp;
  /** From 0 for the newborn. Classes of one age differ by sex. */
  age: number;
  factors: Record<Exclude<Scheme, 'AE'>, number>;
}

const DSE_PER_AE = 8.4;

export function anyWord(words: string): RegExp {
  return new RegExp(`\\b(${words})s?\\b`, 'i');
}

type Line = [words: string, age: number, SU: number, DSE: number, LU: number, AU: number];

function classes(...lines: Line[]): StockClass[] {
  return lines.map(([words, age, SU, DSE, LU, AU]) => ({
    named: anyWord(words),
    age,
    factors: { SU, DSE, LU, AU },
  }));
}

// An AU is a cow with her calf, so the calf adds none.
const CATTLE: Line[] = [
  ['weaner|weanling|r1|rising (1|one)', 1, 3.5, 5, 0.4, 0.55],
  ['calf|calve|bobbie', 0, 2, 3, 0.4, 0],
  ['heifer', 2, 4.5, 7, 0.7, 0.8],
  ['steer|bullock', 2, 5, 8.4, 0.7, 0.8],
  ['yearling|stocker|feeder|r2', 2, 4.5, 7, 0.7, 0.8],
  ['bull', 3, 5.5, 12, 1, 1.25],
];

/** The first that a name fits is its class, so "Ewe lambs" are lambs. docs/species.md has the sources. */
const CLASSES: Record<KnownSpecies, StockClass[]> = {
  sheep: classes(
    ['lamb', 0, 0.5, 0.7, 0.1, 0.15],
    ['weaner', 1, 0.5, 0.8, 0.1, 0.15],
    ['hogget|hogg|yearling', 2, 0.7, 1, 0.1, 0.2],
    ['wether', 4, 0.7, 1, 0.1, 0.2],
    ['ram|tup', 4, 0.8, 2, 0.1, 0.2],
    ['tooth|2th|gimmer|shearling', 3, 1, 1.5, 0.1, 0.2],
    ['ewe|sheep', 4, 1, 1.5, 0.1, 0.2],
  ),
  beef: classes(...CATTLE, ['cow|cattle|pair', 3, 5.5, 8, 0.8, 1]),
  dairy: classes(...CATTLE, ['dry', 3, 6.5, 8, 1, 1], ['cow|milker|cattle', 3, 7.5, 20, 1, 1.4]),
  deer: classes(
    ['fawn|calf|calve', 0, 0.8, 1.2, 0.1, 0.15],
    ['weaner', 1, 1.3, 2, 0.2, 0.25],
    ['yearling|spiker', 2, 1.8, 2.5, 0.2, 0.3],
    ['stag|buck', 3, 2.2, 3.3, 0.4, 0.45],
    ['hind|doe|deer', 3, 1.9, 2.8, 0.3, 0.35],
  ),
  goats: classes(
    ['kid', 0, 0.5, 0.7, 0.1, 0.1],
    ['doe|nanny|nannie|buck|billy|billie|wether|goat', 2, 0.8, 1.5, 0.1, 0.15],
  ),
  pigs: classes(
    ['piglet|sucker', 0, 0.1, 0.2, 0.027, 0.05],
    ['grower|weaner|porker|baconer|finisher|gilt', 1, 1, 1.5, 0.3, 0.3],
    ['boar', 2, 1.6, 2.5, 0.3, 0.4],
    ['sow|pig', 2, 1.6, 2.5, 0.5, 0.4],
  ),
};

/** "Ewes in lamb" and "Cows with calves" are the grown ones. */
const THEIR_YOUNG = /\b(in|with|and)[ -](lamb|calf|calve|fawn|kid|pig)s?\b|(?<=cow)[ /-]calf\b/gi;

export function classOf(name: string, species: KnownSpecies): StockClass | undefined {
  const subject = name.replace(THEIR_YOUNG, '');
  return CLASSES[species].find(({ named }) => named.test(subject));
}

export function usualUnitsMilli({ factors }: StockClass, scheme: Scheme): number {
  if (scheme !== 'AE') return Math.round(factors[scheme] * ONE_MILLI);
  return Math.round((factors.DSE / DSE_PER_AE) * 100) * 10;
}
