import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import type { NamedFile } from './share-file-types';

const GRANT_READ_URI_PERMISSION = 1;

/** Other apps go by a file's name, so each gets a copy under its own, in the cache. */
function copyOut({ name, bytes }: NamedFile): File {
  const safeName = name.replace(/^\.+|[/\\:*?"<>|%#[\]{}^`]/g, '-').slice(-80);
  const file = new File(new Directory(Paths.cache, 'shared'), safeName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

/** Hands a file to the system's share sheet. */
export async function shareFile(file: NamedFile): Promise<void> {
  await shareAsync(copyOut(file).uri, { mimeType: file.mimeType, dialogTitle: file.name });
}

/** Android opens it in the app for its type. On iOS the share sheet lists those apps. */
export async function openFile(file: NamedFile): Promise<void> {
  if (process.env.EXPO_OS !== 'android') return shareFile(file);
  await startActivityAsync('android.intent.action.VIEW', {
    data: copyOut(file).contentUri,
    type: file.mimeType,
    flags: GRANT_READ_URI_PERMISSION,
  }).catch(() => shareFile(file));
}
