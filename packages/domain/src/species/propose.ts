import type { Scheme } from '../model/farm';
import type { Setup } from '../model/setup';
import { isLivestock, type StockType } from '../model/stock-type';
import { anyWord, classOf, usualUnitsMilli } from './classes';
import { type KnownSpecies, knownSpecies } from './species';
import { schemeOf } from './stock-units';

export type Traits = Pick<StockType, 'species' | 'stockUnitsMilli' | 'bornAsId' | 'growsIntoId'>;

/** The first that fits wins: "Dairy goats" are goats, and "Fallow does" deer. */
const SPECIES_WORDS: [KnownSpecies, RegExp][] = [
  ['deer', anyWord('deer|hind|stag|fawn|spiker|fallow|wapiti')],
  ['goats', anyWord('goat|doe|buck|kid|nanny|nannie|billy|billie|boer|angora')],
  ['pigs', anyWord('pig|piglet|sow|boar|gilt|porker|baconer')],
  [
    'sheep',
    anyWord('sheep|ewe|lamb|hogget|hogg|ram|tup|wether|tooth|2th|gimmer|shearling|merino|romney'),
  ],
  ['dairy', anyWord('dairy|milking|milker|bobby|bobbie|jersey|holstein')],
  ['beef', anyWord('beef|steer|bullock|stocker|suckler|angus|hereford|charolais|brahman|wagyu')],
];
const ANY_CATTLE = anyWord('cattle|cow|calf|calve|heifer|bull');
const SEXES = [
  anyWord('ewe|gimmer|cow|heifer|milker|hind|doe|nanny|nannie|sow|gilt'),
  anyWord('ram|tup|bull|stag|spiker|buck|billy|billie|boar'),
  anyWord('wether|steer|bullock'),
];
const [EITHER, FEMALE] = [-1, 0];

type Named = Pick<StockType, 'name' | 'species'>;

function speciesNamed({ name, species }: Named): string | undefined {
  return species ?? SPECIES_WORDS.find(([, words]) => words.test(name))?.[0];
}

/** A name such as Heifers or Weaners goes by what else the farm runs. */
export function likelySpecies(name: string, others: readonly Named[]): string | undefined {
  const named = speciesNamed({ name });
  if (named) return named;
  const run = [...new Set(others.flatMap((other) => knownSpecies(speciesNamed(other)) ?? []))];
  const cattle = run.includes('dairy') && !run.includes('beef') ? 'dairy' : 'beef';
  if (ANY_CATTLE.test(name)) return cattle;
  const hasCattle = run.includes(cattle) || others.some((other) => ANY_CATTLE.test(other.name));
  if (hasCattle && classOf(name, cattle)) return cattle;
  const [only, another] = run.filter((species) => classOf(name, species));
  return another ? undefined : only;
}

function classOfType({ name, species }: Named): ReturnType<typeof classOf> {
  const known = knownSpecies(species);
  return known && classOf(name, known);
}

export function likelyUnitsMilli(stockType: Named, scheme: Scheme): number | undefined {
  const stockClass = classOfType(stockType);
  return stockClass && usualUnitsMilli(stockClass, scheme);
}

/** A factor that the farm changed keeps its proportion. One for a name that says nothing is lost. */
export function unitsInScheme(
  stockType: Named & Traits,
  from: Scheme,
  to: Scheme,
): number | undefined {
  const { stockUnitsMilli } = stockType;
  if (from === to) return stockUnitsMilli;
  const [was, now] = [likelyUnitsMilli(stockType, from), likelyUnitsMilli(stockType, to)];
  return was && now && stockUnitsMilli !== undefined
    ? Math.round((stockUnitsMilli * now) / was)
    : now;
}

const sexOf = ({ name }: Named): number => SEXES.findIndex((words) => words.test(name));

/** Mixed young stock grows into the females, since those are mostly the ones kept. */
function likelyRelatives(stockType: StockType, all: readonly StockType[]): Traits {
  const [age, sex] = [classOfType(stockType)?.age, sexOf(stockType)];
  if (age === undefined) return {};
  const kin = all
    .filter((other) => other.species === stockType.species && other.ownerId === stockType.ownerId)
    .flatMap((other) => {
      const stockClass = other.archived ? undefined : classOfType(other);
      return stockClass ? { ...other, age: stockClass.age, sex: sexOf(other) } : [];
    })
    .sort((a, b) => a.age - b.age || a.name.length - b.name.length);
  const older = kin.filter(
    (other) => other.age > age && [EITHER, Math.max(sex, FEMALE)].includes(other.sex),
  );
  const next = older.find((other) => other.age === older[0]?.age && other.sex === sex) ?? older[0];
  const breeds = age >= 2 && sex <= FEMALE;
  return { growsIntoId: next?.id, bornAsId: kin.find((other) => breeds && other.age === 0)?.id };
}

/** The farm's livestock, with what their names suggest wherever they lack a species or stock units. */
export function withLikelyTraits(stockTypes: readonly StockType[], scheme: Scheme): StockType[] {
  const livestock = stockTypes.filter(isLivestock);
  const classed = livestock.map((each) => ({
    ...each,
    species: each.species ?? likelySpecies(each.name, livestock),
  }));
  return classed.map((each) =>
    each.stockUnitsMilli === undefined
      ? {
          ...likelyRelatives(each, classed),
          ...each,
          stockUnitsMilli: likelyUnitsMilli(each, scheme),
        }
      : each,
  );
}

/** A new type takes them from its name, once the farm has accepted species at all. */
export function traitsOfNew(name: string, { farm, stockTypes }: Setup): Traits {
  if (!stockTypes.some(({ species }) => species)) return {};
  const species = likelySpecies(name, stockTypes.filter(isLivestock));
  return { species, stockUnitsMilli: likelyUnitsMilli({ name, species }, schemeOf(farm)) };
}

/** Whether any name suggests a species that its type has not been given. */
export function hasSpeciesToOffer(stockTypes: readonly StockType[]): boolean {
  return stockTypes.some(
    (each) => isLivestock(each) && !each.species && !each.archived && likelySpecies(each.name, []),
  );
}
