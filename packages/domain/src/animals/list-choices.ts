import type { Mob } from '../ledger/mobs';
import { SEXES } from '../model/animal';
import type { Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { STATUS_LABELS } from './herd';

export interface AnimalChoice {
  name: 'status' | 'stockTypeId' | 'locationId' | 'mob' | 'sex';
  label: string;
  any: string;
  options: { value: string; label: string }[];
}

/** Each way to sort, and whether it starts from the largest. */
export const ANIMAL_ORDERS = [
  { sort: 'tag', descending: false, label: 'By tag' },
  { sort: 'weight', descending: true, label: 'Heaviest first' },
  { sort: 'weight', descending: false, label: 'Lightest first' },
  { sort: 'gain', descending: true, label: 'Best gain first' },
  { sort: 'gain', descending: false, label: 'Worst gain first' },
  { sort: 'age', descending: true, label: 'Oldest first' },
  { sort: 'age', descending: false, label: 'Youngest first' },
  { sort: 'location', descending: false, label: 'By location' },
] as const;

const labelled = (labels: Record<string, string>): AnimalChoice['options'] =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

const named = (rows: readonly { id: string; name: string }[]): AnimalChoice['options'] =>
  rows.map(({ id, name }) => ({ value: id, label: name }));

/** The filters of a list of animals, in the app and on the website. */
export function animalChoices(setup: Setup, mobs: readonly Mob[]): AnimalChoice[] {
  const choices: AnimalChoice[] = [
    {
      name: 'status',
      label: 'Here or gone',
      any: 'Every animal',
      options: labelled(STATUS_LABELS),
    },
    {
      name: 'stockTypeId',
      label: 'Stock type',
      any: 'Any stock type',
      options: named(setup.stockTypes.filter(isLivestock)),
    },
    { name: 'locationId', label: 'Location', any: 'Any location', options: named(setup.locations) },
    {
      name: 'mob',
      label: 'Mob',
      any: 'Any mob',
      options: mobs.map(({ mob }) => ({ value: mob, label: mob })),
    },
    { name: 'sex', label: 'Sex', any: 'Any sex', options: labelled(SEXES) },
  ];
  return choices.filter(({ options }) => options.length > 0);
}
