import type { RecordInput } from '../model/record';
import type { Setup } from '../model/setup';
import { knownSpecies, type KnownSpecies, speciesKey } from '../species/species';
import { addDays, type Day } from '../values/day';

interface Gestation {
  days: number;
  /** What a pregnant female is said to be. */
  carrying: string;
  young: string;
}

const GESTATIONS: Record<KnownSpecies, Gestation> = {
  sheep: { days: 147, carrying: 'In lamb', young: 'lambs' },
  beef: { days: 283, carrying: 'In calf', young: 'calves' },
  dairy: { days: 282, carrying: 'In calf', young: 'calves' },
  deer: { days: 233, carrying: 'In fawn', young: 'fawns' },
  goats: { days: 150, carrying: 'In kid', young: 'kids' },
  pigs: { days: 114, carrying: 'In pig', young: 'piglets' },
};

/** Undefined for a species of the user's own, and for stock with none. */
export function gestationOf(stockTypeId: string, setup: Setup): Gestation | undefined {
  const species = knownSpecies(speciesKey(setup.stockType(stockTypeId)));
  return species && GESTATIONS[species];
}

export function firstBirthsAlarm(
  { stockTypeId, date }: Pick<RecordInput, 'stockTypeId' | 'date'>,
  setup: Setup,
): { title: string; dueOn: Day | undefined } {
  const gestation = gestationOf(stockTypeId, setup);
  return {
    title: `${setup.stockTypeName(stockTypeId)}: first ${gestation?.young ?? 'births'} due`,
    dueOn: gestation && addDays(date, gestation.days),
  };
}
