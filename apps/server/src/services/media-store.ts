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
  stream(fromByte?: number): Readable;
}

/** A photo or file that is arriving in pieces. */
export interface Upload extends MediaKey {
  userId: string;
  size: number;
}

export interface PieceStore {
  /** Gives how many bytes it now holds. It passes over a piece that does not carry on from those. */
  add(upload: Upload, offset: number, bytes: Uint8Array): Promise<number>;
  stream(upload: Upload): Readable;
  remove(upload: Upload): Promise<void>;
}

/** The bytes of photos, files and farm images. Callers check who owns the farm. */
export interface MediaStore {
  pieces: PieceStore;
  receive(body: AsyncIterable<Uint8Array>): Promise<IncomingMedia>;
  /** Undefined until the device that holds it has uploaded it. */
  open(key: MediaKey): Promise<StoredMedia | undefined>;
  /** A small JPEG. Undefined for anything but a photo. */
  thumbnail(key: MediaKey): Promise<StoredMedia | undefined>;
  mediaIds(farmId: string): Promise<string[]>;
  remove(key: MediaKey): Promise<void>;
  removeFarm(farmId: string): Promise<void>;
  /** Clears uploads that were left unfinished long ago. */
  removeAbandoned(): Promise<void>;
}
