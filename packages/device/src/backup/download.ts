import { cursorsAfter } from '@stockbook/protocol/sync/cursor';
import type { Page } from '@stockbook/protocol/sync/page';
import { startRestore } from '@stockbook/protocol/sync/routes';
import { putRows } from '../store/rows';
import { keepInFlight } from './in-flight';
import type { SyncTarget } from './sync-target';
import { fetchPage } from './receive';
import type { SyncState } from './sync-state';

const PAGES_IN_FLIGHT = 3;

/** Fills a copy that no screen reads yet with all that the server has. */
export async function downloadFarm(
  target: SyncTarget,
  copy: number,
  onProgress: (fraction: number) => void,
): Promise<SyncState> {
  const { device, client, farmId } = target;
  const deviceId = device.newId();
  const started = await client.call(startRestore, { params: { farmId }, body: { deviceId } });
  const { pass, pageEnds } = started;
  let cursors = [started.cursor];

  async function download(after: number, until?: number): Promise<Page> {
    const carried = cursors;
    const page = await fetchPage(target, { deviceId, pass, cursors }, { after, until });
    cursors = cursorsAfter(cursors, carried, page.cursor);
    await device.store.writeRepeatable(async (sql) => {
      for (const { table, json } of page.tables) await putRows({ sql, farmId, copy }, table, json);
    });
    return page;
  }

  /** With no `until`, it goes on to the farm's latest change. Gives the last that it reached. */
  async function downloadRange(after: number, until?: number): Promise<number> {
    const { fetchedTo, cursor } = await download(after, until);
    return fetchedTo < (until ?? cursor.changeNumber) ? downloadRange(fetchedTo, until) : fetchedTo;
  }

  let begun = 0;
  let done = 0;
  await keepInFlight(PAGES_IN_FLIGHT, async () => {
    const index = begun++;
    if (index >= pageEnds.length) return false;
    await downloadRange(pageEnds[index - 1] ?? 0, pageEnds[index]);
    onProgress(++done / pageEnds.length);
    return true;
  });
  // A row that was rewritten meanwhile has left its page for a later change.
  const fetchedTo = await downloadRange(started.cursor.changeNumber);
  return { deviceId, pass, cursors, fetchedTo, ownChanges: [] };
}
