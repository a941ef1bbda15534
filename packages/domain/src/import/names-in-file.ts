import { fieldsReferringTo } from '../model/record';
import type { NamedTable } from '../model/record-fields/description';
import { NAMED_TABLES } from '../model/setup';
import { ONE_MILLI } from '../values/decimal';
import { addToGroup } from '../values/group-by';
import { MapOf } from '../values/map-of';
import type { ImportedRow } from './imported-row';
import { looseKey, usualSpellings } from './name-keys';
import { soundsLike } from './stock-words';

export const REFERRING = {
  stockTypes: fieldsReferringTo('stockTypes'),
  locations: fieldsReferringTo('locations'),
  contacts: fieldsReferringTo('contacts'),
};

function saysNoMore(a: ImportedRow, b: ImportedRow): boolean {
  const isWhole = ({ fields }: ImportedRow): boolean => fields.quantityMilli % ONE_MILLI === 0;
  return (
    a.fields.kind === b.fields.kind &&
    a.names.toStockTypeId === b.names.toStockTypeId &&
    isWhole(a) === isWhole(b)
  );
}

/** What a file's rows together say of its names. */
export class NamesInFile {
  /** By a stock type's `looseKey`. One row that names the unit is enough, wherever in the file it is. */
  readonly units = new Map<string, string>();
  /** By stock type as it is written, the first row of each thing that happens to it. */
  readonly examples = new Map<string, ImportedRow[]>();
  private readonly times = new MapOf<NamedTable, Map<string, number>>(() => new Map());
  private readonly keys = new MapOf(looseKey);

  note(row: ImportedRow): void {
    const { stockType, names, unit } = row;
    if (!this.examples.get(stockType)?.some((each) => saysNoMore(each, row)))
      addToGroup(this.examples, stockType, row);
    this.count('stockTypes', stockType);
    this.count('locations', row.location);
    this.count('locations', row.toLocation);
    for (const table of NAMED_TABLES)
      for (const field of REFERRING[table]) this.count(table, names[field]);
    for (const name of [stockType, names.toStockTypeId ?? stockType])
      if (unit && !this.units.has(this.keys.at(name))) this.units.set(this.keys.at(name), unit);
  }

  spellingsOf(table: NamedTable): Map<string, string> {
    return usualSpellings(this.times.at(table));
  }

  /** With hay or the like and no unit for it, the other names need not be of livestock either. */
  hasBareSupplies(): boolean {
    return [...this.examples.keys()].some(
      (name) => !this.units.has(this.keys.at(name)) && soundsLike(name) === 'other',
    );
  }

  private count(table: NamedTable, name: string | undefined): void {
    const times = this.times.at(table);
    if (name) times.set(name, (times.get(name) ?? 0) + 1);
  }
}
