import type { Bytes, MediaFiles } from '@stockbook/device/media/media-files';
import type { MediaKey } from '@stockbook/domain/model/media';

/** Photos and files for the device's code when it runs in Node, beside its in-memory database. */
export function memoryMediaFiles(): MediaFiles {
  const farms = new Map<string, Map<string, Bytes>>();
  const find = ({ farmId, mediaId }: MediaKey): Bytes | undefined =>
    farms.get(farmId)?.get(mediaId);

  return {
    write({ farmId, mediaId }, bytes) {
      farms.set(farmId, (farms.get(farmId) ?? new Map<string, Bytes>()).set(mediaId, bytes));
      return Promise.resolve();
    },
    read: (key) => Promise.resolve(find(key)),
    uri: (key) => Promise.resolve(find(key) && `memory://${key.farmId}/${key.mediaId}`),
    remove: ({ farmId, mediaId }) => Promise.resolve(void farms.get(farmId)?.delete(mediaId)),
    removeFarm: (farmId) => Promise.resolve(void farms.delete(farmId)),
  };
}
