import { fieldsReferringTo } from '../model/record';
import type { NamedTable } from '../model/record-fields/description';
import { NAMED_TABLES } from '../model/setup';
import { ONE_MILLI } from '../values/decimal';
import { MapOf } from '../values/map-of';
import { forEachInSteps } from '../values/steps';
import type { ImportedRow } from './imported-row';
import { looseKey, usualSpellings } from './name-keys';
import { soundsLike } from './stock-words';

export const REFERRING = {
  stockTypes: fieldsReferringTo('stockTypes'),
  locations: fieldsReferringTo('locations'),
  contacts: fieldsReferringTo('contacts'),
};

export interface NamesInFile {
  spellings: Record<NamedTable, Map<string, string>>;
  /** By a stock type's `looseKey`. One row that names the unit is enough, wherever in the file it is. */
  units: Map<string, string>;
  /** By stock type as it is written: its first row of each kind, and one with a fraction. */
  rowsOf: Map<string, ImportedRow[]>;
  /** It has hay or the like with no unit, so its other names need not be of livestock either. */
  hasBareSupplies: boolean;
}

function isAlike({ fields: a }: ImportedRow, { fields: b }: ImportedRow): boolean {
  return a.kind === b.kind && !(a.quantityMilli % ONE_MILLI) === !(b.quantityMilli % ONE_MILLI);
}

export async function namesInFile(rows: readonly ImportedRow[]): Promise<NamesInFile> {
  const times = new MapOf<NamedTable, Map<string, number>>(() => new Map());
  const count = (table: NamedTable, name: string | undefined): void => {
    if (name) times.at(table).set(name, (times.at(table).get(name) ?? 0) + 1);
  };
  const [keys, units] = [new MapOf(looseKey), new Map<string, string>()];
  const rowsOf = new MapOf<string, ImportedRow[]>(() => []);
  await forEachInSteps(rows, (row) => {
    const { stockType, names, unit } = row;
    if (!rowsOf.at(stockType).some((each) => isAlike(each, row))) rowsOf.at(stockType).push(row);
    count('stockTypes', stockType);
    count('locations', row.location);
    count('locations', row.toLocation);
    for (const table of NAMED_TABLES)
      for (const field of REFERRING[table]) count(table, names[field]);
    for (const name of [stockType, names.toStockTypeId ?? stockType])
      if (unit && !units.has(keys.at(name))) units.set(keys.at(name), unit);
  });
  const spellings = {
    stockTypes: usualSpellings(times.at('stockTypes')),
    locations: usualSpellings(times.at('locations')),
    contacts: usualSpellings(times.at('contacts')),
  };
  const hasBareSupplies = [...rowsOf.made.keys()].some(
    (name) => !units.has(keys.at(name)) && soundsLike(name) === 'other',
  );
  return { spellings, units, rowsOf: rowsOf.made, hasBareSupplies };
}
