import type { Checkpoint } from '@stockbook/domain/ledger/checkpoint';
import { buildCheckpoints, type LedgerSource } from '@stockbook/domain/ledger/source';
import { ANY_LOT } from '@stockbook/domain/ledger/tagged/lot';
import { watchTrail } from '@stockbook/domain/ledger/trail';
import {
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
  checkpointMonth,
  isInGap,
  OF_STOCK_TYPES,
  readCheckpoint,
  readLedgerMonth,
  stockTypeFilter,
  writeCheckpoint,
} from './checkpoints';
import { readInOrder, readListingTypes, readReclassPairs, readSpan } from './read-records';
import { writeHoldings } from './holdings';
import { writeTrail } from './trail';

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

/** Stock crosses between types only by reclass or by tag, so no other type can be affected. */
export async function withRelatedTypes(
  farm: FarmCopy,
  from: Day,
  ids: Iterable<string>,
  to: Day = LAST_DAY,
): Promise<string[]> {
  const month = await checkpointMonth(farm, from);
  const links = [
    await readTypesJoinedByTags(farm, month),
    ...(await readReclassPairs(farm, { from: month, to })),
  ];
  const related = new Set(ids);
  for (const id of related) {
    for (const link of links) if (link.includes(id)) link.forEach((each) => related.add(each));
  }
  return [...related];
}

interface Rebuild {
  from?: Day;
  /** To start from, in place of a stored one. */
  checkpoint?: Checkpoint;
  changedTypeIds?: Iterable<string>;
  onProgress?: (fraction: number) => void;
}

/** Derives the checkpoints and current holdings again, from the month of `from` on. */
export async function rebuildLedger(
  farm: FarmCopy,
  { from = FIRST_DAY, checkpoint, changedTypeIds, onProgress }: Rebuild = {},
): Promise<void> {
  const { sql, copy } = farm;
  const ledgerMonth = await readLedgerMonth(farm);
  const span = (await readSpan(farm)) ?? { from: ledgerMonth, to: ledgerMonth };
  const lastMonth = laterDay(ledgerMonth, startOfMonth(span.to));
  // A new month needs a checkpoint for every stock type.
  const typeIds =
    changedTypeIds && lastMonth === ledgerMonth
      ? await withRelatedTypes(farm, from, changedTypeIds)
      : undefined;

  const start = checkpoint ?? (await readCheckpoint(farm, from, typeIds, 'everHeld'));
  const ofTypes = [copy, stockTypeFilter(typeIds)];
  await sql.run(`DELETE FROM holdings WHERE copy = ?1 AND ${OF_STOCK_TYPES}`, ofTypes);
  await sql.run(`DELETE FROM checkpoints WHERE copy = ?1 AND ${OF_STOCK_TYPES} AND month > ?3`, [
    ...ofTypes,
    start.day,
  ]);
  await sql.run('DELETE FROM summaries WHERE copy = ? AND month >= ?', [copy, start.day]);
  for (const table of ['findings', 'passages']) {
    await sql.run(`DELETE FROM ${table} WHERE copy = ?1 AND ${OF_STOCK_TYPES} AND date >= ?3`, [
      ...ofTypes,
      start.day,
    ]);
  }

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
  for (const record of await records({ from: lastMonth, to: span.to }))
    ledger.apply(record, observer);
  await writeTrail(farm, take());
  await writeHoldings(farm, ledger.everHeld());
  await sql.run('UPDATE farm_copies SET ledger_month = ? WHERE copy = ?', [lastMonth, copy]);
}
