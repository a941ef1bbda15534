import type { MediaFiles } from '@stockbook/device/media/media-files';
import type { MediaKey } from '@stockbook/domain/model/media';
import { Directory, File, Paths } from 'expo-file-system';

/** In the documents folder, which the system never clears to make room as it does the cache. */
export function openMediaFiles(accountId: string): MediaFiles {
  const folderOf = (farmId: string): Directory =>
    new Directory(Paths.document, 'media', accountId, farmId);
  const fileOf = ({ farmId, mediaId }: MediaKey): File => new File(folderOf(farmId), mediaId);
  const existing = <Entry extends File | Directory>(entry: Entry): Promise<Entry | undefined> =>
    Promise.resolve(entry.exists ? entry : undefined);

  return {
    async write(key, bytes) {
      const partial = new File(folderOf(key.farmId), `${key.mediaId}.part`);
      partial.create({ intermediates: true, overwrite: true });
      partial.write(bytes);
      await partial.move(fileOf(key), { overwrite: true });
    },
    read: async (key) => (await existing(fileOf(key)))?.bytes(),
    uri: async (key) => (await existing(fileOf(key)))?.uri,
    remove: async (key) => (await existing(fileOf(key)))?.delete(),
    removeFarm: async (farmId) => (await existing(folderOf(farmId)))?.delete(),
  };
}
