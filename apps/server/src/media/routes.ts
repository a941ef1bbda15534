import type { Readable } from 'node:stream';
import { PHOTO_TYPES, UNKNOWN_TYPE } from '@stockbook/domain/model/media';
import { DAY_MS } from '@stockbook/domain/values/day';
import { ApiError } from '@stockbook/protocol/api-error';
import {
  getMedia,
  getMediaUsage,
  getThumbnail,
  listMedia,
  MEDIA_QUOTA_BYTES,
  upload,
  uploadPiece,
} from '@stockbook/protocol/media';
import type { FastifyReply } from 'fastify';
import { removeFilesOfDeleted } from '../farms/deleted-farms';
import { readStoredMedia } from '../farms/stored-media';
import type { FeatureParts } from '../feature';
import type { StoredMedia } from '../services/media-store';
import { usedBytes } from './quota';
import { receivePiece, receiveUpload } from './upload';

const MONTH_MS = 30 * DAY_MS;

/** Only a real photo is shown in place. Anything else is a download that no browser will run. */
function send(reply: FastifyReply, stored: StoredMedia | undefined): Readable {
  if (!stored) throw new ApiError('notFound', 'This has not been backed up yet.');
  const isPhoto = PHOTO_TYPES.includes(stored.type);
  const { byteCount } = stored;
  // Only the range that resumes a download is heeded. Any other gets the whole file.
  const asked = Number(/^bytes=(\d+)-$/.exec(reply.request.headers.range ?? '')?.[1] ?? 0);
  const from = asked < byteCount ? asked : 0;
  if (from > 0)
    reply.code(206).header('content-range', `bytes ${from}-${byteCount - 1}/${byteCount}`);
  reply.headers({
    'content-type': isPhoto ? stored.type : UNKNOWN_TYPE,
    'content-length': byteCount - from,
    'content-disposition': isPhoto ? 'inline' : 'attachment',
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
    // The bytes never change, but the next person to sign in on a browser must not be given them.
    'cache-control': 'private, max-age=86400, immutable',
    vary: 'origin, cookie, authorization',
  });
  return stored.stream(from);
}

export function serveMedia(parts: FeatureParts): void {
  const { serve, app, clock, db, media, mediaQuotaBytes = MEDIA_QUOTA_BYTES } = parts;

  serve(upload, async (call) => {
    await receiveUpload(parts, call);
    return { url: `${parts.publicUrl}/farms/${call.farmId}/media/${call.query.mediaId}` };
  });

  serve(uploadPiece, async (call) => ({ received: await receivePiece(parts, call) }));

  serve(getMedia, async ({ params, reply }) => send(reply, await media.open(params)));

  serve(getThumbnail, async ({ params, reply }) => send(reply, await media.thumbnail(params)));

  serve(listMedia, async ({ farmId, query }) => {
    const { digest, mediaIds } = await readStoredMedia(parts, farmId);
    return digest === query.known ? { digest } : { digest, mediaIds };
  });

  serve(getMediaUsage, async ({ userId }) => ({
    usedBytes: await usedBytes(db, userId),
    quotaBytes: mediaQuotaBytes,
  }));

  // A process may have been killed between deleting a farm's rows and its files.
  app.addHook('onListen', () => removeFilesOfDeleted(parts, clock() - MONTH_MS));
  app.addHook('onReady', () => media.removeAbandoned());
}
