import type { Checkpoint } from '@stockbook/domain/ledger/checkpoint';
import type { Ledger } from '@stockbook/domain/ledger/ledger';
import { buildCheckpoints, type LedgerSource } from '@stockbook/domain/ledger/source';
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
import { forgetSummaries } from './summaries';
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
  const ledger = await buildCheckpoints(
    start,
    { from: span.from, to: lastMonth },
    records,
    (month, held) => {
      onProgress?.(daysBetween(span.from, month) / daysBetween(span.from, lastMonth));
      return isInGap(gap, month) || writeCheckpoint(farm, month, held);
    },
    observer,
  );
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
