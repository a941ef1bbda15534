import type { Checkpoint } from '@stockbook/domain/ledger/checkpoint';
import type { Holding } from '@stockbook/domain/ledger/holding';
import type { Ledger } from '@stockbook/domain/ledger/ledger';
import { bothObservers, type LedgerObserver } from '@stockbook/domain/ledger/observer';
import { buildCheckpoints, type LedgerSource } from '@stockbook/domain/ledger/source';
import { emptySummary, type Summary, summaryObserver } from '@stockbook/domain/ledger/summary';
import { watchTrail } from '@stockbook/domain/ledger/trail';
import {
  addDays,
  type Day,
  daysBetween,
  FIRST_DAY,
  LAST_DAY,
  laterDay,
  startOfMonth,
} from '@stockbook/domain/values/day';
import { MapOf } from '@stockbook/domain/values/map-of';
import type { FarmCopy } from '../store/farm-copy';
import {
  checkpointGap,
  isInGap,
  OF_STOCK_TYPES,
  readCheckpoint,
  readLedgerMonth,
  stockTypeFilter,
  writeCheckpoint,
} from './checkpoints';
import { readInOrder, readSpan } from './read-records';
import { writeHoldings } from './holdings';
import { firstMonthKept, forgetSummaries, writeSummary } from './summaries';
import { forgetTrail, writeTrail } from './trail';

interface Rebuild {
  from?: Day;
  /** The month to stop at, once it has its checkpoint. */
  until?: Day;
  /** To start from, in place of a stored one. */
  checkpoint?: Checkpoint;
  /** As `withRelatedTypes` gives them. */
  relatedTypeIds?: readonly string[];
  onProgress?: (fraction: number) => void;
}

/** Derives the checkpoints and current holdings again, from the month of `from` on. */
export async function rebuildLedger(
  farm: FarmCopy,
  { from = FIRST_DAY, until, checkpoint, relatedTypeIds, onProgress }: Rebuild = {},
): Promise<Ledger> {
  const { sql, copy } = farm;
  const ledgerMonth = await readLedgerMonth(farm);
  const span = (await readSpan(farm)) ?? { from: ledgerMonth, to: ledgerMonth };
  const lastMonth = until ?? laterDay(ledgerMonth, startOfMonth(span.to));
  // A new month needs a checkpoint for every stock type.
  const typeIds = lastMonth > ledgerMonth ? undefined : relatedTypeIds;

  const start = checkpoint ?? (await readCheckpoint(farm, from, typeIds, 'everHeld'));
  const ofTypes = [copy, stockTypeFilter(typeIds)];
  await sql.run(
    `DELETE FROM checkpoints WHERE copy = ?1 AND ${OF_STOCK_TYPES} AND month > ?3 AND month <= ?4`,
    [...ofTypes, start.day, lastMonth],
  );
  const replayed = { from: start.day, to: until ? addDays(until, -1) : LAST_DAY };
  await forgetSummaries(farm, replayed);
  await forgetTrail(farm, replayed, typeIds);

  const gap = await checkpointGap(farm).read(sql);
  const { observer, take } = watchTrail();
  const records: LedgerSource['records'] = (range) => readInOrder(farm, range, typeIds);
  const keep = async (month: Day, held: Holding[]): Promise<void> => {
    onProgress?.(daysBetween(span.from, month) / daysBetween(span.from, lastMonth));
    if (!isInGap(gap, month)) await writeCheckpoint(farm, month, held);
  };
  // A replay of every type gives each month's summary for little more.
  const summaries = new MapOf<Day, Summary>(emptySummary);
  const keptFrom = typeIds ? LAST_DAY : firstMonthKept(laterDay(ledgerMonth, lastMonth));
  const observerOf = (month: Day): LedgerObserver =>
    month < keptFrom ? observer : bothObservers(observer, summaryObserver(summaries.at(month)));
  const months = { from: span.from, to: lastMonth };
  const ledger = await buildCheckpoints(start, months, records, keep, observerOf);
  for (const [month, summary] of summaries.made) await writeSummary(farm, month, summary);
  if (!until) {
    for (const record of await records({ from: lastMonth, to: span.to }))
      ledger.apply(record, observer);
    await sql.run(`DELETE FROM holdings WHERE copy = ?1 AND ${OF_STOCK_TYPES}`, ofTypes);
    await writeHoldings(farm, ledger.everHeld());
    await sql.run('UPDATE farm_copies SET ledger_month = ? WHERE copy = ?', [lastMonth, copy]);
  }
  await writeTrail(farm, take());
  return ledger;
}
