import { type AnimalNow, type AnimalStatus, STATUS_LABELS } from '@stockbook/domain/animals/herd';
import type { AnimalLife } from '@stockbook/domain/animals/life';
import { ANIMAL_SORTS } from '@stockbook/domain/animals/list';
import { animalSchema, type Sex, SEXES } from '@stockbook/domain/model/animal';
import { day, id, text } from '@stockbook/domain/model/fields';
import { recordSchema } from '@stockbook/domain/model/record';
import { type } from 'arktype';
import { EXPORT_TYPES } from './exports';
import { route } from './route';
import { flag, LEDGER_MS, ofFarm } from './view';

export const ANIMALS_PER_PAGE = 100;

const animalsQuery = type({
  day,
  'search?': text(100),
  'status?': type.enumerated(...(Object.keys(STATUS_LABELS) as AnimalStatus[])),
  'stockTypeId?': id,
  'locationId?': id,
  'mob?': text(60),
  'sex?': type.enumerated(...(Object.keys(SEXES) as Sex[])),
  'withheld?': flag,
  'sort?': type.enumerated(...ANIMAL_SORTS),
  'descending?': flag,
  'offset?': type(/^\d{1,6}$/).pipe(Number),
});

export type AnimalsQuery = typeof animalsQuery.infer;

export const viewAnimals = route({
  ...ofFarm,
  path: '/view/farms/:farmId/animals',
  summary: 'One page of the tagged animals that match, as a day ends',
  query: animalsQuery,
  reply: type({ animals: type('object').as<AnimalNow>().array(), total: 'number' }),
  timeoutMs: LEDGER_MS,
});

export const viewAnimal = route({
  ...ofFarm,
  path: '/view/farms/:farmId/animals/:animalId',
  summary: "A tagged animal's life up to a day",
  params: type({ farmId: id, animalId: id }),
  query: type({ day }),
  reply: type('object').as<AnimalLife>(),
  timeoutMs: LEDGER_MS,
});

export const viewRecordAnimals = route({
  ...ofFarm,
  path: '/view/farms/:farmId/records/:recordId/animals',
  summary: 'The animals that a record lists, in its order, each with its weight on it',
  params: type({ farmId: id, recordId: id }),
  reply: type({ animal: animalSchema, 'weightMilli?': 'number' }).array(),
});

export const viewToReport = route({
  ...ofFarm,
  path: '/view/farms/:farmId/movements',
  summary: 'The movements of tagged animals that are not ticked off as reported, oldest first',
  reply: recordSchema.array(),
});

export const exportMovement = route({
  method: 'GET',
  path: '/export/movements/:layout',
  summary: "A record's tags as a file for a movement register",
  access: 'farm',
  needsSubscription: true,
  params: type({ layout: "'nlis' | 'eids'" }),
  query: type({ farmId: id, recordId: id, 'marked?': "'true'" }),
  reply: 'bytes',
  replyTypes: [EXPORT_TYPES.csv],
});
