import { LEDGER_VERSION, loadCheckpoint } from '@stockbook/domain/ledger/checkpoint';
import type { Trail } from '@stockbook/domain/ledger/trail';
import { fetchOldYears } from '@stockbook/protocol/sync/routes';
import { type OldYears, readEndOfOldYears } from '../ledger/whole-farm';
import { downloadedTo, requireDownload } from './download';
import { senderOf } from './sync-state';
import type { SyncTarget } from './sync-target';

/** For a download that has ended. It only saves time, so the restore goes on without an answer. */
export async function askForOldYears({
  device,
  client,
  farmId,
}: SyncTarget): Promise<OldYears | undefined> {
  const download = await device.store.read((sql) => requireDownload(sql, farmId));
  const day = await device.store.read((sql) =>
    readEndOfOldYears({ sql, farmId, copy: download.copy }),
  );
  if (!day) return undefined;
  const body = {
    ...senderOf(download),
    fetchedTo: downloadedTo(download),
    ledgerVersion: LEDGER_VERSION,
    day,
  };
  const reply = await client
    .call(fetchOldYears, { params: { farmId }, body })
    .catch(() => undefined);
  const given = reply?.oldYears;
  if (!given) return undefined;
  const checkpoint = await loadCheckpoint(given.day, 'everHeld', (part) =>
    Promise.resolve([{ text: given[part] }]),
  );
  return { ...(given as Trail), ...checkpoint };
}
