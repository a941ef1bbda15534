import { Refusal, refuse } from '@stockbook/domain/values/refusal';
import { Inflate, strFromU8, type UnzipFileInfo, unzipSync, type Unzipped } from 'fflate';
import { MEGABYTE, piecesOf, startsWith } from './bytes';

export interface PackedFile extends UnzipFileInfo {
  bytes: Uint8Array;
}

const DAMAGED = 'This file is damaged. Save or download it again.';
/** What stands before each file in an archive. */
const HEADER = { start: [0x50, 0x4b, 3, 4], nameLengthAt: 26, extraLengthAt: 28, length: 30 };
const UNCOMPRESSED = 0;
/** This many can unpack to a thousand times as many. */
const PACKED_PIECE_BYTES = 4096;

export function isZip(bytes: Uint8Array): boolean {
  return startsWith(bytes, HEADER.start);
}

export function orDamaged<Result>(work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    return refuse('', DAMAGED);
  }
}

/** Goes by the sizes that the archive states, and unpacks nothing. */
function listWithin(
  archive: Uint8Array,
  mostMegabytes: number,
  wanted: (name: string) => boolean,
): Map<string, UnzipFileInfo> {
  const listed = new Map<string, UnzipFileInfo>();
  let unpacked = 0;
  const filter = (file: UnzipFileInfo): boolean => {
    // An archive that overstates how many files it has runs on into nameless ones.
    if (file.name === '') refuse('', DAMAGED);
    listed.set(file.name, file);
    if (wanted(file.name)) unpacked += Math.max(file.size, file.originalSize);
    if (unpacked <= mostMegabytes * MEGABYTE) return false;
    return refuse('', `This file unpacks to more than the limit of ${mostMegabytes} MB.`);
  };
  orDamaged(() => unzipSync(archive, { filter }));
  return listed;
}

/**
 * The wanted files by name, still packed. fflate's own stream looks for the end of a file inside
 * its packed bytes, and now and then finds one there by chance.
 */
export function packedFiles(
  archive: Uint8Array,
  mostMegabytes: number,
  wanted: (name: string) => boolean,
): Map<string, PackedFile> {
  const listed = listWithin(archive, mostMegabytes, wanted);
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const files = new Map<string, PackedFile>();
  for (let at = 0; at + HEADER.length <= archive.length; at++) {
    if (!startsWith(archive, HEADER.start, at)) continue;
    const nameEnd = at + HEADER.length + view.getUint16(at + HEADER.nameLengthAt, true);
    const start = nameEnd + view.getUint16(at + HEADER.extraLengthAt, true);
    const file = listed.get(strFromU8(archive.subarray(at + HEADER.length, nameEnd)));
    const end = start + (file?.size ?? 0);
    if (file && wanted(file.name))
      files.set(file.name, { ...file, bytes: archive.subarray(start, end) });
    at = end - 1;
  }
  return files;
}

/** A piece at a time, and never more than the size that the archive states. */
export function* unpack({ bytes, compression, originalSize }: PackedFile): Generator<Uint8Array> {
  if (compression === UNCOMPRESSED) {
    yield* piecesOf(bytes);
    return;
  }
  const ready: Uint8Array[] = [];
  let room = originalSize;
  const inflate = new Inflate((unpacked) => {
    room -= unpacked.length;
    ready.push(...piecesOf(unpacked));
  });
  const pieces = piecesOf(bytes, PACKED_PIECE_BYTES);
  for (const piece of pieces) {
    orDamaged(() => inflate.push(piece, piece === pieces.at(-1)));
    if (room < 0) refuse('', DAMAGED);
    yield* ready.splice(0);
  }
}

/** Unpacks the wanted files whole. None gets more room than the size that the archive states. */
export function unzipWithin(
  archive: Uint8Array,
  mostMegabytes: number,
  wanted: (name: string) => boolean,
): Unzipped {
  listWithin(archive, mostMegabytes, wanted);
  return orDamaged(() => unzipSync(archive, { filter: ({ name }) => wanted(name) }));
}
