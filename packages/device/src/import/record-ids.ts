import { localIdOf } from '@stockbook/domain/import/already-held';
import type { ImportedRow } from '@stockbook/domain/import/imported-row';
import type { RowList } from '@stockbook/domain/import/row-list';
import type { Day } from '@stockbook/domain/values/day';
import { MapOf } from '@stockbook/domain/values/map-of';
import { derivedRecordId } from './derived-id';

/** Gives each of `rows`, asked in turn, the id of its record. Rows that say the same are numbered. */
export function recordIds(
  farmId: string,
  rows: RowList,
  keyOf: (row: ImportedRow) => string,
): (row: ImportedRow) => string {
  const leftOn = new Map(rows.countOn);
  // An id that is made from a row is of its day, so it is forgotten with that day's last row.
  const seenOn = new MapOf<Day, Map<string, number>>(() => new Map());
  const exported = new Map<string, number>();
  return (row) => {
    const { date } = row.fields;
    const local = localIdOf(row.id, farmId);
    const first = local ?? derivedRecordId(farmId, date, keyOf(row));
    const seen = local ? exported : seenOn.at(date);
    const times = seen.get(first) ?? 0;
    seen.set(first, times + 1);
    leftOn.set(date, (leftOn.get(date) ?? 0) - 1);
    if (leftOn.get(date) === 0) seenOn.made.delete(date);
    return times === 0 ? first : derivedRecordId(farmId, date, `${first} ${times}`);
  };
}
