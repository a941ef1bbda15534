import { deleteSqlite } from '../sqlite';

export const mediaCacheName = (accountId: string, farmId = ''): string =>
  `media/${accountId}/${farmId}`;

/** Its database must be closed. Photos go last, so that no record is left without its own. */
export async function eraseAccountStorage(accountId: string): Promise<void> {
  await deleteSqlite(accountId);
  for (const name of await caches.keys()) {
    if (name.startsWith(mediaCacheName(accountId))) await caches.delete(name);
  }
}
