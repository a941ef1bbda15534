import { constants, createReadStream } from 'node:fs';
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { id } from '@stockbook/domain/model/fields';
import type { PieceStore, Upload } from '../services/media-store';

/** These count toward no quota, so an account can have only a few. */
const MOST_UNFINISHED = 8;

export function ifMissing(error: unknown): undefined {
  if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
}

/** The files whose names hold `word`, the last to be written first. */
export async function filesByAge(
  folder: string,
  word = '',
): Promise<{ path: string; mtimeMs: number }[]> {
  const files = [];
  for (const name of (await readdir(folder).catch(ifMissing)) ?? []) {
    const path = join(folder, name);
    const found = name.includes(word) && (await stat(path).catch(ifMissing));
    if (found) files.push({ path, mtimeMs: found.mtimeMs });
  }
  return files.sort((a, b) => b.mtimeMs - a.mtimeMs);
}

export async function removeFiles(files: readonly { path: string }[]): Promise<void> {
  for (const { path } of files) await rm(path, { force: true });
}

/** A file in `folder` for each unfinished upload, named for its account, farm, id and size. */
export function diskPieces(folder: string): PieceStore {
  const pathOf = ({ userId, farmId, mediaId, size }: Upload): string =>
    join(folder, [...id.array().assert([userId, farmId, mediaId]), size].join('.'));

  return {
    async add(upload, offset, bytes) {
      const held = (await stat(pathOf(upload)).catch(ifMissing))?.size ?? 0;
      if (offset > held || offset + bytes.length <= held) return held;
      if (held === 0) {
        await mkdir(folder, { recursive: true });
        await removeFiles((await filesByAge(folder, upload.userId)).slice(MOST_UNFINISHED - 1));
      }
      const file = await open(pathOf(upload), constants.O_WRONLY | constants.O_CREAT, 0o600);
      try {
        // It may have been finished and removed since, and a piece must never leave a hole.
        if (offset > (await file.stat()).size) return 0;
        // At its own place, so that a piece which arrives twice at once does no harm.
        await file.write(bytes, 0, bytes.length, offset);
        await file.datasync();
        return (await file.stat()).size;
      } finally {
        await file.close();
      }
    },
    stream: (upload) => createReadStream(pathOf(upload)),
    remove: (upload) => rm(pathOf(upload), { force: true }),
  };
}
