import { UNKNOWN_TYPE } from '@stockbook/domain/model/media';
import type { NamedFile } from './share-file-types';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

/** A browser saves the file. It has no type, so that no tab can run it as a page of this app. */
export function shareFile({ name, bytes }: NamedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: UNKNOWN_TYPE }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS);
  return Promise.resolve();
}

export const openFile = shareFile;
