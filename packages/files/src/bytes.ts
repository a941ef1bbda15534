import { Refusal, refuse } from '@stockbook/domain/values/refusal';
import { unzipSync, type Unzipped } from 'fflate';

export const MEGABYTE = 1_000_000;

/** Refuses anything else with `whenNot`, since a guess at the encoding would garble names. */
export function readUtf8(bytes: Uint8Array, whenNot: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuse('', whenNot);
  }
}

export function startsWith(bytes: Uint8Array, start: readonly number[]): boolean {
  return start.every((byte, at) => bytes[at] === byte);
}

export function isZip(bytes: Uint8Array): boolean {
  return startsWith(bytes, [0x50, 0x4b, 3, 4]);
}

/** Unpacks the wanted files. None gets more room than the size that the archive gives for it. */
export function unzipWithin(
  bytes: Uint8Array,
  mostMegabytes: number,
  wanted: (name: string) => boolean,
): Unzipped {
  let unpacked = 0;
  try {
    return unzipSync(bytes, {
      filter: ({ name, size, originalSize }) => {
        if (!wanted(name)) return false;
        unpacked += Math.max(size, originalSize);
        if (unpacked <= mostMegabytes * MEGABYTE) return true;
        return refuse('', `This file unpacks to more than the limit of ${mostMegabytes} MB.`);
      },
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    return refuse('', 'This file is damaged. Save or download it again.');
  }
}
