import { Refusal } from '@stockbook/domain/values/refusal';

/** Long enough for a page that is being reloaded to let go. */
const PATIENCE_MS = 2000;
const IN_USE = 'Stock Book is already open in another tab. Close that tab, then try again.';

let claimed = false;

/** A browser lets one tab open the database files. The lock is held until this tab closes. */
export async function claimStorage(): Promise<void> {
  if (claimed) return;
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('stockbook-storage', { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new Refusal([{ field: '', message: IN_USE }])));
  });
  claimed = true;
  // Without this, a browser that is short of space may clear records that are not backed up.
  void navigator.storage.persist();
}
