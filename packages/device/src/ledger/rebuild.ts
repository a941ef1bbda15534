import { januaryOf, LEDGER_VERSION } from '@stockbook/domain/ledger/checkpoint';
import { buildCheckpoints, type LedgerSource } from '@stockbook/domain/ledger/source';
import { ANY_LOT } from '@stockbook/domain/ledger/tagged/lot';
import {
  addMonths,
  type Day,
  daysBetween,
  FIRST_DAY,
  laterDay,
  startOfMonth,
} from '@stockbook/domain/values/day';
import { type FarmCopy, liveCopies } from '../store/farm-copy';
import { setting } from '../store/settings';
import type { Store } from '../store/store';
import {
  checkpointMonth,
  monthlyFrom,
  OF_STOCK_TYPES,
  readCheckpoint,
  readLedgerMonth,
  stockTypeFilter,
  writeCheckpoint,
} from './checkpoints';
import { readInOrder, readListingTypes, readReclassPairs, readSpan } from './read-records';
import { writeHoldings } from './holdings';
import { observeForStore } from './observe';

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
): Promise<string[]> {
  const month = await checkpointMonth(farm, from);
  const links = [
    await readTypesJoinedByTags(farm, month),
    ...(await readReclassPairs(farm, month)),
  ];
  const related = new Set(ids);
  for (const id of related) {
    for (const link of links) if (link.includes(id)) link.forEach((each) => related.add(each));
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
  for (const table of ['findings', 'passages']) {
    await sql.run(`DELETE FROM ${table} WHERE copy = ?1 AND ${OF_STOCK_TYPES} AND date >= ?3`, [
      ...ofTypes,
      start.day,
    ]);
  }

  const everyMonthFrom = (await monthlyFrom(farm).read(sql)) ?? FIRST_DAY;
  const { observer, write } = observeForStore(farm);
  const records: LedgerSource['records'] = (range) => readInOrder(farm, range, typeIds);
  const ledger = await buildCheckpoints(
    start,
    { from: span.from, to: lastMonth },
    records,
    (month, held) => {
      onProgress?.(daysBetween(span.from, month) / daysBetween(span.from, lastMonth));
      const wanted = month >= everyMonthFrom || month === januaryOf(month);
      return wanted && writeCheckpoint(farm, month, held);
    },
    observer,
  );
  for (const record of await records({ from: lastMonth, to: span.to }))
    ledger.apply(record, observer);
  await write();
  await writeHoldings(farm, ledger.everHeld());
  await sql.run('UPDATE farm_copies SET ledger_month = ? WHERE copy = ?', [lastMonth, copy]);
}

/** Derives a whole farm's stock. Older years' monthly checkpoints are left for `fillOldCheckpoints`. */
export async function buildLedger(
  farm: FarmCopy,
  onProgress?: Rebuild['onProgress'],
): Promise<void> {
  const span = await readSpan(farm);
  const recent = span && januaryOf(addMonths(span.to, -12));
  await monthlyFrom(farm).write(farm.sql, recent && span.from < recent ? recent : undefined);
  await rebuildLedger(farm, { onProgress });
}

async function fillYearBefore(farm: FarmCopy, january: Day): Promise<void> {
  const year = { from: addMonths(january, -12), to: addMonths(january, -1) };
  await buildCheckpoints(
    await readCheckpoint(farm, year.from, undefined, 'everHeld'),
    year,
    (range) => readInOrder(farm, range),
    (month, held) => writeCheckpoint(farm, month, held),
  );
  const more = ((await readSpan(farm))?.from ?? year.from) < year.from;
  await monthlyFrom(farm).write(farm.sql, more ? year.from : undefined);
}

/** Writes the monthly checkpoints of one year that lacks them. False when none did. */
export function fillOldCheckpoints(store: Store): Promise<boolean> {
  return store.writeRepeatable(async (sql) => {
    for (const farm of await liveCopies(sql)) {
      const january = await monthlyFrom(farm).read(sql);
      if (!january) continue;
      await fillYearBefore(farm, january);
      return true;
    }
    return false;
  });
}

const storedLedgerVersion = setting<number>('ledgerVersion');

export async function rebuildOutdatedLedgers(store: Store): Promise<void> {
  if ((await store.read((sql) => storedLedgerVersion.read(sql))) === LEDGER_VERSION) return;
  await store.write(async (sql) => {
    for (const farm of await liveCopies(sql)) await buildLedger(farm);
    await storedLedgerVersion.write(sql, LEDGER_VERSION);
  });
}
