import { type Reading, readingsOf } from '@stockbook/domain/animals/readings';
import { showEid } from '@stockbook/domain/animals/tags';
import { type Animal, SEXES } from '@stockbook/domain/model/animal';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { MILLI, toNumber } from '@stockbook/domain/values/decimal';
import { vidCell } from '../import/tag-cells';
import { recordsSheetColumns, type SheetValue } from './write';

/** A record's figures are on its first row alone, so that every column still adds up. */
const ON_EVERY_ROW = ['Date', 'Kind', 'Stock type', 'Location', 'To location', 'Id'];

type AnimalColumn = [header: string, value: (animal: Animal, reading: Reading) => SheetValue];

function animalColumns({ farm }: Setup, byId: Map<string | undefined, Animal>): AnimalColumn[] {
  const parent = (id: string | undefined, name: string | undefined): SheetValue => {
    const { eid, vid = name } = byId.get(id) ?? {};
    return eid ? showEid(eid) : vid && vidCell(vid);
  };
  return [
    ['EID', ({ eid }) => eid && showEid(eid)],
    ['VID', ({ vid }) => vid && vidCell(vid)],
    [
      `Own weight (${farm.weightUnit})`,
      (_, { weightMilli }) => weightMilli && toNumber(weightMilli, MILLI),
    ],
    ['Tag colour', ({ vidColour }) => vidColour],
    [
      'Old tags',
      ({ formerEids = [], formerVids = [] }) =>
        [...formerEids.map(showEid), ...formerVids.map(vidCell)].join('; '),
    ],
    ['Sex', ({ sex }) => sex && SEXES[sex]],
    ['Breed', ({ breed }) => breed],
    ['Birth date', ({ bornOn }) => bornOn],
    ['Dam', ({ damId, damName }) => parent(damId, damName)],
    ['Sire', ({ sireId, sireName }) => parent(sireId, sireName)],
    ['Animal notes', ({ notes }) => notes],
    ['Animal key', ({ id }) => id],
  ];
}

/** A record has a row for each animal that it lists. A farm with none has no columns for them. */
export function recordsSheet(
  setup: Setup,
  animals: readonly Animal[],
  options?: Parameters<typeof recordsSheetColumns>[1],
): { headers: string[]; rowsOf: (record: StockRecord) => SheetValue[][] } {
  const columns = recordsSheetColumns(setup, options);
  const repeated = columns.map(({ header }) => ON_EVERY_ROW.includes(header));
  const byId = new Map<string | undefined, Animal>(animals.map((animal) => [animal.id, animal]));
  const ofAnimal = animals.length > 0 ? animalColumns(setup, byId) : [];
  const noAnimal = ofAnimal.map(() => undefined);
  return {
    headers: [...columns.map(({ header }) => header), ...ofAnimal.map(([header]) => header)],
    rowsOf(record) {
      const first = columns.map(({ value }) => value(record));
      if (!record.animals) return [first.concat(noAnimal)];
      const listed = readingsOf(record).flatMap((reading) => {
        const animal = byId.get(reading.id);
        return animal ? [ofAnimal.map(([, value]) => value(animal, reading))] : [];
      });
      if (listed.length === 0) listed.push(noAnimal);
      const later = first.map((value, at) => (repeated[at] ? value : undefined));
      return listed.map((cells, at) => (at === 0 ? first : later).concat(cells));
    },
  };
}
