import type { Readable } from 'node:stream';
import {
  type MediaKey,
  type MediaKind,
  MOST_MEDIA_BYTES,
  PHOTO_TYPES,
  tooLargeMessage,
} from '@stockbook/domain/model/media';
import { ApiError } from '@stockbook/protocol/api-error';
import {
  MEDIA_QUOTA_BYTES,
  quotaFull,
  type upload,
  type uploadPiece,
} from '@stockbook/protocol/media';
import { sql } from 'kysely';
import { farmNotFound } from '../farms/read-rows';
import type { Call } from '../http/serve';
import type { ServerParts } from '../parts';
import type { IncomingMedia } from '../services/media-store';
import { holdToQuota, usedBytes } from './quota';

const tooLarge = (kind: MediaKind): ApiError => new ApiError('tooLarge', tooLargeMessage(kind));

/** Counts what really arrives, since a body may be compressed or give no length. */
async function* withinLimit(body: Readable, kind: MediaKind): AsyncIterable<Uint8Array> {
  let byteCount = 0;
  try {
    // Destroying the request would cut the connection before the refusal is sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > MOST_MEDIA_BYTES[kind]) break;
      yield chunk;
    }
  } catch (cause) {
    throw new ApiError('invalid', `The ${kind} did not arrive whole.`, { cause });
  }
  if (byteCount > MOST_MEDIA_BYTES[kind]) throw tooLarge(kind);
  if (byteCount === 0) throw new ApiError('invalid', `The ${kind} is empty.`);
}

function keep(
  { db, media, mediaQuotaBytes = MEDIA_QUOTA_BYTES }: ServerParts,
  userId: string,
  key: MediaKey,
  incoming: IncomingMedia,
): Promise<void> {
  const { byteCount, sha256 } = incoming;
  return db.transaction().execute(async (transaction) => {
    // One account's uploads take turns from here, whichever process received them.
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${`media/${userId}`}, 0))`.execute(
      transaction,
    );
    // The farm may have been deleted while the bytes were arriving.
    await transaction
      .selectFrom('farms')
      .select('id')
      .where('id', '=', key.farmId)
      .where('deleted_at', 'is', null)
      .forShare()
      .executeTakeFirstOrThrow(farmNotFound);
    const stored = await transaction
      .insertInto('media')
      .values({ farm_id: key.farmId, id: key.mediaId, byte_count: byteCount, sha256 })
      .onConflict((conflict) =>
        conflict
          .columns(['farm_id', 'id'])
          .doUpdateSet({ sha256 })
          .where('media.sha256', '=', sha256),
      )
      .returning('id')
      .executeTakeFirst();
    if (!stored)
      throw new ApiError('conflict', 'A different file is already stored under that id.');

    const forgotten = await holdToQuota(transaction, userId, mediaQuotaBytes);
    await incoming.keep(key);
    for (const each of forgotten) await media.remove(each);
  });
}

async function checkAndKeep(
  parts: ServerParts,
  userId: string,
  { kind, farmId, mediaId }: MediaKey & { kind: MediaKind },
  incoming: IncomingMedia,
): Promise<void> {
  try {
    if (kind === 'photo' && !PHOTO_TYPES.includes(incoming.type)) {
      throw new ApiError('unsupportedType', 'A photo must be a JPEG, PNG, WebP or GIF.');
    }
    await keep(parts, userId, { farmId, mediaId }, incoming);
  } finally {
    await incoming.discard();
  }
}

export async function receiveUpload(
  parts: ServerParts,
  { userId, query: { kind, ...key }, body, request, reply }: Call<typeof upload>,
): Promise<void> {
  if (Number(request.headers['content-length']) > MOST_MEDIA_BYTES[kind]) throw tooLarge(kind);
  const incoming = await parts.media.receive(withinLimit(body, kind)).catch((error: unknown) => {
    // The rest of the body is unread, so the connection is of no more use.
    reply.header('connection', 'close');
    throw error;
  });
  await checkAndKeep(parts, userId, { ...key, kind }, incoming);
}

async function isStored({ db, media }: ServerParts, key: MediaKey, size: number): Promise<boolean> {
  const ofFarm = db.selectFrom('media').select('id').where('farm_id', '=', key.farmId);
  const row = await ofFarm.where('id', '=', key.mediaId).executeTakeFirst();
  return row !== undefined && (await media.open(key))?.byteCount === size;
}

/** Gives how many of the bytes the server has. With the last of them, the file is kept. */
export async function receivePiece(
  parts: ServerParts,
  { userId, query: { offset, ...file }, body }: Call<typeof uploadPiece>,
): Promise<number> {
  const { db, media, mediaQuotaBytes = MEDIA_QUOTA_BYTES } = parts;
  const { kind, size } = file;
  if (size > MOST_MEDIA_BYTES[kind]) throw tooLarge(kind);
  if (body.length === 0 || offset + body.length > size) {
    throw new ApiError('invalid', `That piece is empty, or runs past the end of the ${kind}.`);
  }
  if (await isStored(parts, file, size)) return size;
  // Saves sending a whole photo, over and over, only to hear that there is no room for it.
  if (offset === 0 && (await usedBytes(db, userId)) + size > mediaQuotaBytes) {
    throw quotaFull(mediaQuotaBytes);
  }

  const unfinished = { ...file, userId };
  const received = await media.pieces.add(unfinished, offset, body);
  if (received < size) return received;
  const incoming = await media.receive(media.pieces.stream(unfinished));
  // A repeat of the last piece may have finished it first.
  if (incoming.byteCount < size) return incoming.discard().then(() => 0);
  await checkAndKeep(parts, userId, file, incoming);
  await media.pieces.remove(unfinished);
  return size;
}
