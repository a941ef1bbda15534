import { LEDGER_VERSION } from '@stockbook/domain/ledger/checkpoint';
import type { Entry } from '@stockbook/domain/ledger/entry';
import { type Finding, findingsObserver } from '@stockbook/domain/ledger/findings';
import { buildCheckpoints } from '@stockbook/domain/ledger/source';
import {
  type Day,
  type DayRange,
  daysBetween,
  FIRST_DAY,
  laterDay,
  startOfMonth,
} from '@stockbook/domain/values/day';
import { type FarmCopy, liveCopies } from '../store/farm-copy';
import { setting } from '../store/settings';
import type { Store } from '../store/store';
import {
  OF_STOCK_TYPES,
  readCheckpoint,
  readLedgerMonth,
  stockTypeFilter,
  writeCheckpoint,
} from './checkpoints';
import { readEntries, readReclassPairs, readSpan } from './entries';
import { writeFindings } from './findings';
import { writeHoldings } from './holdings';

/** Cohorts cross between stock types only by reclass, so no other type can be affected. */
export async function withRelatedTypes(
  farm: FarmCopy,
  from: Day,
  ids: Iterable<string>,
): Promise<string[]> {
  const pairs = await readReclassPairs(farm, startOfMonth(from));
  const related = new Set(ids);
  for (const id of related) {
    for (const pair of pairs) if (pair.includes(id)) related.add(pair[0]).add(pair[1]);
  }
  return [...related];
}

interface Rebuild {
  from?: Day;
  changedTypeIds?: Iterable<string>;
  onProgress?: (fraction: number) => void;
}

/** Derives the checkpoints and current holdings again, from the month of `from` on. */
export async function rebuildLedger(
  farm: FarmCopy,
  { from = FIRST_DAY, changedTypeIds, onProgress }: Rebuild = {},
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

  const start = await readCheckpoint(farm, from, typeIds, 'everHeld');
  const ofTypes = [copy, stockTypeFilter(typeIds)];
  await sql.run(`DELETE FROM holdings WHERE copy = ?1 AND ${OF_STOCK_TYPES}`, ofTypes);
  await sql.run(`DELETE FROM checkpoints WHERE copy = ?1 AND ${OF_STOCK_TYPES} AND month > ?3`, [
    ...ofTypes,
    start.day,
  ]);
  await sql.run(`DELETE FROM findings WHERE copy = ?1 AND ${OF_STOCK_TYPES} AND date >= ?3`, [
    ...ofTypes,
    start.day,
  ]);

  const findings: Finding[] = [];
  const observer = findingsObserver(findings);
  const entries = (range: DayRange): Promise<Entry[]> => readEntries(farm, range, typeIds);
  const ledger = await buildCheckpoints(
    start,
    { from: span.from, to: lastMonth },
    entries,
    (month, held) => {
      onProgress?.(daysBetween(span.from, month) / daysBetween(span.from, lastMonth));
      return writeCheckpoint(farm, month, held);
    },
    observer,
  );
  for (const entry of await entries({ from: lastMonth, to: span.to }))
    ledger.apply(entry, observer);
  await writeFindings(farm, findings);
  await writeHoldings(farm, ledger.everHeld());
  await sql.run('UPDATE farm_copies SET ledger_month = ? WHERE copy = ?', [lastMonth, copy]);
}

const storedLedgerVersion = setting<number>('ledgerVersion');

export async function rebuildOutdatedLedgers(store: Store): Promise<void> {
  if ((await store.read((sql) => storedLedgerVersion.read(sql))) === LEDGER_VERSION) return;
  await store.write(async (sql) => {
    for (const farm of await liveCopies(sql)) await rebuildLedger(farm);
    await storedLedgerVersion.write(sql, LEDGER_VERSION);
  });
}
