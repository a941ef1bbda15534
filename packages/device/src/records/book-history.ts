import type { Book, History } from '@stockbook/domain/corrections/book';
import type { Extent } from '@stockbook/domain/ledger/checkpoint';
import type { Stretch } from '@stockbook/domain/ledger/quiet-months';
import { comparePositions } from '@stockbook/domain/ledger/placement';
import type { StockRecord } from '@stockbook/domain/model/record';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import {
  addDays,
  type Day,
  type DayRange,
  laterDay,
  startOfMonth,
} from '@stockbook/domain/values/day';
import type { FarmChange } from '../farm-change';
import { readCheckpoint } from '../ledger/checkpoints';
import { readHoldingsFor } from '../ledger/holdings';
import { readQuietMonths } from '../ledger/quiet-months';
import { countRecordsFrom, readInOrder } from '../ledger/read-records';
import { typesChangedBy, withRelatedTypes } from '../ledger/related-types';
import type { FarmCopy } from '../store/farm-copy';

/** The everyday save comes after every other record, and needs only its own holdings. */
async function readIfLatest(
  farm: FarmCopy,
  first: StockRecord,
  versions: readonly StockRecord[],
): Promise<History | undefined> {
  const reachesFar = versions.some((each) => each.everywhere ?? each.stockTypeId === ALL_LIVESTOCK);
  if (reachesFar || (await countRecordsFrom(farm, first)) > 0) return undefined;
  const { holdings } = await readHoldingsFor(farm, versions);
  return { holdings, records: [] };
}

async function readSince(
  farm: FarmChange,
  range: DayRange,
  versions: readonly StockRecord[],
): Promise<History> {
  const related = await withRelatedTypes(farm, range.from, typesChangedBy(versions), range.to);
  // Records that this change has already written may have outdated the later checkpoints.
  const quiet = !farm.ledger.from && (await readQuietMonths(farm, versions, related, range.to));
  const read = async (from: Day, to = range.to, extent?: Extent): Promise<Stretch> => {
    const { day, holdings } = await readCheckpoint(farm, from, related, extent);
    return { holdings, records: await readInOrder(farm, { from: day, to }, related) };
  };
  if (!quiet) return read(range.from);
  const later = { ...quiet, rest: (from = quiet.until) => read(from) };
  return { ...(await read(range.from, addDays(quiet.from, -1), 'everHeld')), later };
}

export function historyReader(farm: FarmChange, until: Day): Book['history'] {
  // Each mend that is tried needs the same history again.
  let kept: { key: string; history: History } | undefined;
  return async (versions) => {
    if (versions.length === 0) return { holdings: [], records: [] };
    const first = versions.reduce((a, b) => (comparePositions(a, b) <= 0 ? a : b));
    const latest = await readIfLatest(farm, first, versions);
    if (latest) return latest;
    const from = startOfMonth(first.date);
    const lastDay = versions.reduce((day, { date }) => laterDay(day, date), from);
    const key = [from, startOfMonth(lastDay), typesChangedBy(versions)].join();
    if (kept?.key !== key)
      kept = { key, history: await readSince(farm, { from, to: until }, versions) };
    return kept.history;
  };
}
