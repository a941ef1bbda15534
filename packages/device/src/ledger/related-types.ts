import { stockTypeIdsOf } from '@stockbook/domain/corrections/reach';
import { ANY_LOT } from '@stockbook/domain/ledger/tagged/lot';
import type { StockRecord } from '@stockbook/domain/model/record';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import { type Day, type DayRange, LAST_DAY } from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { checkpointMonth } from './checkpoints';
import { readListingTypes, readReclassPairs } from './read-records';

/** The book may have a listed animal under any stock type. */
export function typesChangedBy(versions: readonly StockRecord[]): string[] {
  return versions.some(({ animals }) => animals)
    ? [ALL_LIVESTOCK]
    : [...stockTypeIdsOf(versions)].sort();
}

/** A tag can turn up under any type, so a record that lists one may take it from any that has tags. */
async function readTypesJoinedByTags(farm: FarmCopy, month: Day): Promise<string[]> {
  const listing = await readListingTypes(farm, month);
  if (listing.length === 0) return [];
  const tagged = await farm.sql.all<{ id: string }>(
    'SELECT stock_type_id AS id FROM checkpoints WHERE copy = ? AND month = ? AND instr(stocked, ?)',
    [farm.copy, month, ANY_LOT],
  );
  return [...listing, ...tagged.map(({ id }) => id)];
}

async function treatsAllLivestock(
  { sql, copy }: FarmCopy,
  { from, to }: DayRange,
): Promise<boolean> {
  const query = `SELECT 1 FROM records INDEXED BY treatment_records
    WHERE copy = ? AND kind = 'treatment' AND deleted_at IS NULL
      AND date BETWEEN ? AND ? AND stock_type_id = ? LIMIT 1`;
  return (await sql.all(query, [copy, from, to, ALL_LIVESTOCK])).length > 0;
}

/**
 * The types to replay along with these, or undefined for them all. Stock crosses between types only
 * by reclass or by tag, but a treatment of all livestock finds its animals among every one.
 */
export async function withRelatedTypes(
  farm: FarmCopy,
  from: Day,
  ids: readonly string[],
  to: Day = LAST_DAY,
): Promise<string[] | undefined> {
  const range = { from: await checkpointMonth(farm, from), to };
  if (ids.includes(ALL_LIVESTOCK) || (await treatsAllLivestock(farm, range))) return undefined;
  const links = [
    await readTypesJoinedByTags(farm, range.from),
    ...(await readReclassPairs(farm, range)),
  ];
  const related = new Set(ids);
  for (const id of related) {
    for (const link of links) if (link.includes(id)) link.forEach((each) => related.add(each));
  }
  return [...related];
}
