import type { MediaFiles } from '@stockbook/device/media/media-files';
import { type MediaKey, UNKNOWN_TYPE } from '@stockbook/domain/model/media';
import { mediaCacheName } from './browser/account-storage';

/** In the browser's Cache Storage, which lasts as long as the database beside it. */
export function openMediaFiles(accountId: string): MediaFiles {
  const uris = new Map<string, string>();
  const cacheName = (farmId: string): string => mediaCacheName(accountId, farmId);
  const find = ({ farmId, mediaId }: MediaKey): Promise<Response | undefined> =>
    caches.match(`/${mediaId}`, { cacheName: cacheName(farmId) });

  return {
    async write({ farmId, mediaId }, bytes) {
      // An image view finds the real type by itself, and no tab will run this one as a page.
      const stored = new Response(bytes, { headers: { 'content-type': UNKNOWN_TYPE } });
      await (await caches.open(cacheName(farmId))).put(`/${mediaId}`, stored);
    },
    async read(key) {
      const stored = await find(key);
      return stored && new Uint8Array(await stored.arrayBuffer());
    },
    async uri(key) {
      const stored = uris.has(key.mediaId) ? undefined : await find(key);
      if (stored) uris.set(key.mediaId, URL.createObjectURL(await stored.blob()));
      return uris.get(key.mediaId);
    },
    async remove({ farmId, mediaId }) {
      uris.delete(mediaId);
      await (await caches.open(cacheName(farmId))).delete(`/${mediaId}`);
    },
    async removeFarm(farmId) {
      uris.clear();
      await caches.delete(cacheName(farmId));
    },
  };
}
