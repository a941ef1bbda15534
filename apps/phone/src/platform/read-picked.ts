import type { Bytes } from '@stockbook/device/media/media-files';
import { File } from 'expo-file-system';

/** The bytes at an address that a picker gave. */
export function readPicked(uri: string): Promise<Bytes> {
  return new File(uri).bytes();
}
