import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { id } from '@stockbook/domain/model/fields';
import { type MediaKey, PHOTO_TYPES, UNKNOWN_TYPE } from '@stockbook/domain/model/media';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { IncomingMedia, MediaStore, StoredMedia } from '../services/media-store';
import { diskPieces, filesByAge, ifMissing, removeFiles } from './disk-pieces';

const THUMBNAIL_PIXELS = 400;
const ABANDONED_AFTER_MS = 7 * 24 * 3_600_000;

async function describe(path: string): Promise<StoredMedia> {
  const [{ size }, found] = await Promise.all([stat(path), fileTypeFromFile(path)]);
  return {
    type: found?.mime ?? UNKNOWN_TYPE,
    extension: found?.ext ?? 'bin',
    byteCount: size,
    stream: (start) => createReadStream(path, { start }),
  };
}

async function moveInto(from: string, to: string): Promise<void> {
  await mkdir(dirname(to), { recursive: true });
  await rename(from, to);
}

/** sharp shares Node's four background threads with the token checks and gzip of every backup. */
const inTurn = pLimit(2);

/** Undefined for a picture that is damaged, or has more pixels than sharp will decode. */
function shrink(path: string): Promise<Buffer | undefined> {
  return sharp(path, { autoOrient: true, failOn: 'error' })
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(() => undefined);
}

/**
 * A folder per farm under `root`. A file is written aside and then renamed, so that no reader,
 * in this process or another, ever sees half of one.
 */
export function diskMediaStore(root: string): MediaStore {
  const aside = join(root, 'incoming');
  const folderOf = (farmId: string): string => join(root, id.assert(farmId));
  const pathOf = (key: MediaKey): string => join(folderOf(key.farmId), id.assert(key.mediaId));
  const thumbnailOf = (key: MediaKey): string => `${pathOf(key)}.thumbnail`;

  async function writeAside(
    body: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  ): Promise<string> {
    const path = join(aside, randomUUID());
    await mkdir(aside, { recursive: true });
    try {
      await pipeline(body, createWriteStream(path, { flush: true, mode: 0o600 }));
      return path;
    } catch (error) {
      await rm(path, { force: true });
      throw error;
    }
  }

  async function receive(body: AsyncIterable<Uint8Array>): Promise<IncomingMedia> {
    const hash = createHash('sha256');
    async function* hashed(): AsyncIterable<Uint8Array> {
      for await (const chunk of body) {
        hash.update(chunk);
        yield chunk;
      }
    }
    const path = await writeAside(hashed());
    const { type, byteCount } = await describe(path);
    return {
      type,
      byteCount,
      sha256: hash.digest('hex'),
      keep: (key) => moveInto(path, pathOf(key)),
      discard: () => rm(path, { force: true }),
    };
  }

  const open = (key: MediaKey): Promise<StoredMedia | undefined> =>
    describe(pathOf(key)).catch(ifMissing);

  async function thumbnail(key: MediaKey): Promise<StoredMedia | undefined> {
    const made = await describe(thumbnailOf(key)).catch(ifMissing);
    if (made) return made;
    // The check keeps SVG, which sharp would draw, away from its parser.
    const isPhoto = PHOTO_TYPES.includes((await open(key))?.type ?? UNKNOWN_TYPE);
    const small = isPhoto ? await inTurn(shrink, pathOf(key)) : undefined;
    if (!small) return undefined;
    // Keeping it only saves making it again, so a full disk need not stop it being shown.
    await writeAside([small])
      .then((path) => rename(path, thumbnailOf(key)))
      .catch(() => undefined);
    const stream = (start?: number): Readable => Readable.from(small.subarray(start));
    return { type: 'image/jpeg', extension: 'jpg', byteCount: small.length, stream };
  }

  async function removeAbandoned(): Promise<void> {
    const files = await filesByAge(aside);
    await removeFiles(files.filter(({ mtimeMs }) => Date.now() - mtimeMs > ABANDONED_AFTER_MS));
  }

  return {
    pieces: diskPieces(aside),
    removeAbandoned,
    receive,
    open,
    thumbnail,
    mediaIds: async (farmId) =>
      ((await readdir(folderOf(farmId)).catch(ifMissing)) ?? []).filter((name) => id.allows(name)),
    async remove(key) {
      await rm(thumbnailOf(key), { force: true });
      await rm(pathOf(key), { force: true });
    },
    async removeFarm(farmId) {
      await rm(folderOf(farmId), { recursive: true, force: true });
      await removeFiles(await filesByAge(aside, farmId));
    },
  };
}
