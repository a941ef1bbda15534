import type { Readable } from 'node:stream';
import type { MediaKey } from '@stockbook/domain/model/media';

/** An upload that has arrived whole, and that nobody can fetch until it is kept. */
export interface IncomingMedia {
  byteCount: number;
  sha256: string;
  /** What the bytes really are, whatever the sender called them. */
  type: string;
  keep(key: MediaKey): Promise<void>;
  /** Does nothing once it has been kept. */
  discard(): Promise<void>;
}

export interface StoredMedia {
  /** What the bytes really are, with its usual file name extension. */
  type: string;
  extension: string;
  byteCount: number;
  stream(): Readable;
}

/** The bytes of photos, files and farm images. Callers check who owns the farm. */
export interface MediaStore {
  receive(body: AsyncIterable<Uint8Array>): Promise<IncomingMedia>;
  /** Undefined until the device that holds it has uploaded it. */
  open(key: MediaKey): Promise<StoredMedia | undefined>;
  /** A small JPEG. Undefined for anything but a photo. */
  thumbnail(key: MediaKey): Promise<StoredMedia | undefined>;
  mediaIds(farmId: string): Promise<string[]>;
  remove(key: MediaKey): Promise<void>;
  removeFarm(farmId: string): Promise<void>;
  /** Clears uploads that a killed process left half written. */
  removeAbandoned(): Promise<void>;
}
