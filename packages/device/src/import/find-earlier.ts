import { type Candidate, LINKS, localIdOf } from '@stockbook/domain/import/already-held';
import type { FileFacts } from '@stockbook/domain/import/imported-row';
import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { forEachInSteps, mapInSteps, type OnProgress } from '@stockbook/domain/values/steps';
import { type Device, readFarm } from '../device';
import { readRows } from '../store/rows';
import { derivedRecordId } from './derived-id';

const ROWS_PER_READ = 2000;

function idsIn({ exportedId, record }: Candidate): string[] {
  return [record.id, exportedId, ...LINKS.map((link) => record[link])].filter(
    (id) => id !== undefined,
  );
}

/**
 * Gives the held records by id, with any other that these rows made or name, deleted ones too.
 * A row whose id is another record's moves on to the next in a chain that every device shares.
 */
export async function findEarlier(
  device: Device,
  farmId: string,
  candidates: readonly Candidate[],
  {
    held,
    facts,
    onProgress,
  }: { held: readonly StockRecord[]; facts: FileFacts; onProgress: OnProgress },
): Promise<Map<string, StockRecord>> {
  const known = new Map<string, StockRecord>();
  await forEachInSteps(held, (record) => known.set(record.id, record));
  const deletedFrom = new Map<Candidate, string | undefined>();
  const standing = new Set<string | undefined>();

  const movesOn = (candidate: Candidate): boolean => {
    const { record, exportedId } = candidate;
    const earlier = known.get(record.id);
    if (!earlier) return false;
    // Two paddocks may each have a sheet, with a row that reads the same.
    const isElsewhere =
      facts.locationGiven === 'answered' &&
      !earlier.seen &&
      earlier.locationId !== record.locationId;
    if (!earlier.deletedAt && !isElsewhere) {
      standing.add(earlier.importId);
      return false;
    }
    if (earlier.deletedAt && !localIdOf(exportedId, farmId)) {
      deletedFrom.set(candidate, earlier.importId);
    }
    record.id = derivedRecordId(farmId, record.date, record.id);
    return true;
  };

  for (let start = 0; start < candidates.length; start += ROWS_PER_READ) {
    onProgress(start / candidates.length);
    let looking = candidates.slice(start, start + ROWS_PER_READ);
    while (looking.length > 0) {
      const ids = looking.flatMap(idsIn).filter((id) => !known.has(id));
      const found = await readFarm(device, farmId, (farm) => readRows(farm, RECORDS, ids));
      for (const record of found) known.set(record.id, record);
      const moved = await mapInSteps(looking, movesOn);
      looking = looking.filter((_, at) => moved[at]);
    }
  }
  // With none of its import left, that was undone, and the row is simply new again.
  for (const [candidate, importId] of deletedFrom) candidate.wasDeleted = standing.has(importId);
  return known;
}
