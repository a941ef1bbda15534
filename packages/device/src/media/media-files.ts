import type { MediaKey } from '@stockbook/domain/model/media';

export type Bytes = Uint8Array<ArrayBuffer>;

/** One account's photos and files, in the app's own storage. */
export interface MediaFiles {
  /** Whole or not at all. */
  write(key: MediaKey, bytes: Bytes): Promise<void>;
  read(key: MediaKey): Promise<Bytes | undefined>;
  /** An address that an image view can load with no signal. */
  uri(key: MediaKey): Promise<string | undefined>;
  remove(key: MediaKey): Promise<void>;
  removeFarm(farmId: string): Promise<void>;
}
