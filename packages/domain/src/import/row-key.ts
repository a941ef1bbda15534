import { nameKey } from '../model/setup';
import type { FileFacts, ImportedRow } from './imported-row';
import { looseKey } from './name-keys';

/**
 * What a row itself says, which no later edit or renaming on the farm can change. Stored ids are
 * made from it, so it must stay the same for the same row in every release.
 */
export function rowKey(
  row: ImportedRow,
  facts: FileFacts,
  stockTypeIdOf: (name: string) => string,
): string {
  const said: Record<string, unknown> = {
    // The user picks these two from the farm's own names, which can change.
    stockType: facts.stockTypeGiven ? stockTypeIdOf(row.stockType) : looseKey(row.stockType),
    location: facts.locationGiven ? undefined : row.location,
    toLocation: row.toLocation,
    animals: row.animals?.map(({ eid, vid }) => eid ?? vid).sort(),
    ...row.fields,
    ...row.names,
  };
  let key = '';
  for (const field of Object.keys(said)
    .filter((each) => said[each] !== undefined)
    .sort()) {
    const value = said[field];
    key += `${field}=${typeof value === 'string' ? nameKey(value) : JSON.stringify(value)}\n`;
  }
  return key;
}
