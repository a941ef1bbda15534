import type { Row } from '@stockbook/domain/model/row';
import { isTableName, type RowOf, type TableName } from '@stockbook/domain/model/tables';
import { accountsFor, resolve } from '@stockbook/protocol/sync/conflict';
import { cursorsAfter } from '@stockbook/protocol/sync/cursor';
import { SYNC_LIMITS } from '@stockbook/protocol/sync/limits';
import { unpackRows } from '@stockbook/protocol/sync/packed-rows';
import {
  fetchChanges,
  type Page,
  type PageRequest,
  type Sender,
} from '@stockbook/protocol/sync/routes';
import equal from 'fast-deep-equal';
import { noteArrivals, putRightAfterFetch } from '../attention/arrivals';
import { type Device, readFarm } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import type { FarmCopy } from '../store/farm-copy';
import { putRows, readRows } from '../store/rows';
import { syncTransaction, type SyncTarget } from './sync-target';
import type { TableCount } from './outbox';
import { readSyncState, senderOf, type SyncState, updateSyncState } from './sync-state';
import { type Allowance, CHARACTERS_PER_BYTE, Transfer } from './transfer';

export function pageTransfer({ now }: Device, mostAtOnce: number, firstBytes?: number): Transfer {
  const sizes = { mostSize: SYNC_LIMITS.pageSize, fullSize: SYNC_LIMITS.pageSize / 4 };
  return new Transfer(now, { ...sizes, unitsPerByte: CHARACTERS_PER_BYTE, mostAtOnce }, firstBytes);
}

export function fetchPage(
  { client, farmId }: SyncTarget,
  sender: Sender,
  range: Omit<PageRequest, keyof Sender | 'size'>,
  { size, timeoutMs }: Allowance,
): Promise<Page> {
  const body = { ...senderOf(sender), ...range, size };
  return client.call(fetchChanges, { params: { farmId }, body, timeoutMs });
}

/**
 * An unsent version stays until the server has ruled on it. Whatever it rules is a new change,
 * so the version that was passed over here comes again if it wins.
 */
export function keepUnsent<Version extends Row>(fetched: Version, unsent: Version): Version {
  return accountsFor(fetched, unsent) ? resolve(fetched, unsent).current : unsent;
}

async function queuedAmong(
  { sql, copy }: FarmCopy,
  table: TableName,
  ids: string[],
): Promise<Set<string>> {
  const queued = await sql.all<{ id: string }>(
    `SELECT row_id AS id FROM outbox
     WHERE copy = ? AND table_name = ? AND row_id IN (SELECT value FROM json_each(?))`,
    [copy, table, JSON.stringify(ids)],
  );
  return new Set(queued.map(({ id }) => id));
}

/** Gives the number of rows that it changed. */
async function acceptRows(
  change: FarmChange,
  table: TableName,
  fetched: RowOf<TableName>[],
): Promise<number> {
  const ids = fetched.map(({ id }) => id);
  const held = new Map((await readRows(change, table, ids)).map((row) => [row.id, row]));
  const unsent = await queuedAmong(change, table, ids);
  const changes = fetched.flatMap((row) => {
    const before = held.get(row.id);
    const after = before && unsent.has(row.id) ? keepUnsent(row, before) : row;
    return equal(before, after) ? [] : { before, after };
  });
  if (changes.length > 0) await change.accept(table, changes);
  await noteArrivals(change, table, changes);
  return changes.length;
}

async function acceptPage(change: FarmChange, page: Page): Promise<TableCount[]> {
  const counts: TableCount[] = [];
  for (const [table, packed] of Object.entries(page.rows)) {
    const rows = unpackRows(packed) as RowOf<TableName>[];
    if (isTableName(table)) counts.push({ table, count: await acceptRows(change, table, rows) });
    else await putRows(change, table, JSON.stringify(rows));
  }
  return counts;
}

function notePage(farm: FarmCopy, sender: Sender, page: Page): Promise<SyncState> {
  return updateSyncState(farm, ({ cursors }) => ({
    cursors: cursorsAfter(cursors, sender.cursors, page.cursor),
    fetchedTo: page.next.after,
    fetchedToId: page.next.afterId,
  }));
}

/** Fetches what other devices and the server have written. Each page commits with its cursor. */
export async function receiveChanges(
  target: SyncTarget,
  onReceived: (counts: TableCount[]) => void,
  firstBytes?: number,
): Promise<void> {
  const { device, farmId } = target;
  let more = true;
  await pageTransfer(device, 1, firstBytes).run(async (allowance) => {
    if (!more) return undefined;
    const asked = await readFarm(device, farmId, readSyncState);
    const nextOwn = asked.ownChanges[SYNC_LIMITS.exceptedChanges];
    const range = {
      after: asked.fetchedTo,
      afterId: asked.fetchedToId,
      until: nextOwn && nextOwn - 1,
      except: asked.ownChanges.slice(0, SYNC_LIMITS.exceptedChanges),
    };
    const page = await fetchPage(target, asked, range, allowance);
    const [counts, state] =
      Object.keys(page.rows).length === 0
        ? [[], await syncTransaction(target, (farm) => notePage(farm, asked, page))]
        : await changeFarm(device, farmId, async (change) => {
            return [await acceptPage(change, page), await notePage(change, asked, page)] as const;
          });
    onReceived(counts);
    more = state.fetchedTo < page.cursor.changeNumber;
    return page.size;
  });
  await putRightAfterFetch(device, farmId);
}
