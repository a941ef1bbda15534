import type { Bytes } from '@stockbook/device/media/media-files';

/** The bytes at an address that a picker gave. */
export async function readPicked(uri: string): Promise<Bytes> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}
