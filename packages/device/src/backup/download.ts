import { FORMAT } from '@stockbook/domain/model/format';
import { sumOf } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { cursorsAfter } from '@stockbook/protocol/sync/cursor';
import { unpackRows } from '@stockbook/protocol/sync/packed-rows';
import { type Position, type Sender, startRestore } from '@stockbook/protocol/sync/routes';
import { addCopy } from '../store/farm-copy';
import { putRows } from '../store/rows';
import { farmSetting, type Setting } from '../store/settings';
import type { Sqlite } from '../store/sqlite';
import { fetchPage, pageTransfer } from './receive';
import type { SyncTarget } from './sync-target';
import { retryIfCut } from './transfer';

const PAGES_AT_ONCE = 3;

/** The download's share of a restore's progress. Working out the stock takes the rest. */
export const DOWNLOAD_SHARE = 0.8;

/** The changes after `from`, up to `until` or else to the latest, and how far they are fetched. */
interface Range {
  from: number;
  until?: number;
  next: Position;
}

/** A restore that has begun. It commits with each page, so that it can go on after a restart. */
export interface Download extends Sender {
  format: number;
  /** The copy of the farm that it fills, which no screen reads yet. */
  copy: number;
  /** The last is open: a row that is rewritten meanwhile leaves its range for a later change. */
  ranges: Range[];
  /** The last outbox entry that the user chose to give up. */
  discardTo?: number;
}

export function storedDownload(farmId: string): Setting<Download> {
  return farmSetting(farmId, 'download');
}

export async function requireDownload(sql: Sqlite, farmId: string): Promise<Download> {
  return (await storedDownload(farmId).read(sql)) ?? refuse('', 'The restore was stopped.');
}

export function downloadedShare({ ranges }: Download): number {
  const shareOf = ({ from, until, next }: Range): number =>
    until === undefined ? 0 : (next.after - from) / (until - from);
  return (DOWNLOAD_SHARE * sumOf(ranges, shareOf)) / Math.max(1, ranges.length - 1);
}

/** The last change that a download which has ended holds. */
export function downloadedTo({ ranges }: Download): number {
  return ranges.at(-1)?.next.after ?? 0;
}

/** Takes up the download that has begun, or else begins one. */
export async function readyDownload(
  { device, client, farmId }: SyncTarget,
  discardTo: number | undefined,
): Promise<void> {
  const stored = storedDownload(farmId);
  const hasBegun = await device.store.write(async (sql) => {
    const begun = await stored.read(sql);
    if (begun?.format !== FORMAT) return false;
    await stored.write(sql, { ...begun, discardTo });
    return true;
  });
  if (hasBegun) return;

  const deviceId = device.newId();
  const { pass, cursor, pageEnds } = await retryIfCut(() =>
    client.call(startRestore, { params: { farmId }, body: { deviceId } }),
  );
  const ranges = [0, ...pageEnds].map((from, at) => ({
    from,
    until: pageEnds[at],
    next: { after: from },
  }));
  await device.store.writeRepeatable(async (sql) => {
    const { copy } = await addCopy(sql, farmId, false);
    const sender = { deviceId, pass, cursors: [cursor] };
    await stored.write(sql, { ...sender, format: FORMAT, copy, ranges, discardTo });
  });
}

/** Fetches what is missing of the ranges that were planned at the start, or of the open one. */
export async function downloadRanges(
  target: SyncTarget,
  which: 'planned' | 'open',
  onProgress?: (share: number) => void,
): Promise<void> {
  const { device, farmId } = target;
  let download = await device.store.read((sql) => requireDownload(sql, farmId));
  const isWanted = ({ until, next }: Range): boolean =>
    until === undefined ? which === 'open' : next.after < until;
  const taken = new Set<number>();

  await pageTransfer(device, PAGES_AT_ONCE).run(
    async (allowance) => {
      const asked = download;
      const range = asked.ranges.find((each) => isWanted(each) && !taken.has(each.from));
      if (!range) return undefined;
      const { from, until } = range;
      taken.add(from);
      const page = await fetchPage(target, asked, { ...range.next, until }, allowance);
      const { next, cursor } = page;
      // Outside the store's turn, so that SQLite's thread can meanwhile write the page before.
      const tables = Object.entries(page.rows).map(
        ([table, rows]) => [table, JSON.stringify(unpackRows(rows))] as const,
      );
      download = await device.store.writeRepeatable(async (sql) => {
        const before = await requireDownload(sql, farmId);
        for (const [table, json] of tables)
          await putRows({ sql, farmId, copy: before.copy }, table, json);
        const after = {
          ...before,
          cursors: cursorsAfter(before.cursors, asked.cursors, cursor),
          ranges: before.ranges.map((each) => (each.from === from ? { ...each, next } : each)),
        };
        await storedDownload(farmId).write(sql, after);
        return after;
      });
      if (next.after < (until ?? cursor.changeNumber)) taken.delete(from);
      onProgress?.(downloadedShare(download));
      return page.size;
    },
    () => taken.clear(),
  );
}
