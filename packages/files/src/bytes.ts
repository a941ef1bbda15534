import { refuse } from '@stockbook/domain/values/refusal';

export const MEGABYTE = 1_000_000;

/** Small enough to be parsed between two frames on a phone. */
const TEXT_PIECE_BYTES = 32_768;

export function startsWith(bytes: Uint8Array, start: readonly number[], from = 0): boolean {
  return start.every((byte, at) => bytes[from + at] === byte);
}

/** Views of the bytes, not copies. */
export function piecesOf(bytes: Uint8Array, size = TEXT_PIECE_BYTES): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, at) =>
    bytes.subarray(at * size, (at + 1) * size),
  );
}

/** Takes a file's pieces in turn. It refuses another encoding with `whenNot`, since a guess would garble names. */
export function utf8Reader(whenNot: string): (piece: Uint8Array, isLast: boolean) => string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (piece, isLast) => {
    try {
      return decoder.decode(piece, { stream: !isLast });
    } catch {
      return refuse('', whenNot);
    }
  };
}

export function readUtf8(bytes: Uint8Array, whenNot: string): string {
  return utf8Reader(whenNot)(bytes, true);
}
