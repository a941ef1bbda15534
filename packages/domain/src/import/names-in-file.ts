import { fieldsReferringTo } from '../model/record';
import type { NamedTable } from '../model/record-fields/description';
import type { ImportedRow } from './imported-row';
import { usualSpellings } from './name-keys';

export const REFERRING = {
  stockTypes: fieldsReferringTo('stockTypes'),
  locations: fieldsReferringTo('locations'),
  contacts: fieldsReferringTo('contacts'),
};

function* namesIn(
  rows: readonly ImportedRow[],
  table: NamedTable,
  own: (row: ImportedRow) => (string | undefined)[] = () => [],
): Generator<string> {
  for (const row of rows) {
    for (const name of own(row)) if (name) yield name;
    for (const field of REFERRING[table]) if (row.names[field]) yield row.names[field];
  }
}

export function spellingsIn(rows: readonly ImportedRow[]): Record<NamedTable, Map<string, string>> {
  return {
    stockTypes: usualSpellings(namesIn(rows, 'stockTypes', (row) => [row.stockType])),
    locations: usualSpellings(namesIn(rows, 'locations', (row) => [row.location, row.toLocation])),
    contacts: usualSpellings(namesIn(rows, 'contacts')),
  };
}
