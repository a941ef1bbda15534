import { id } from '@stockbook/domain/model/fields';
import {
  describeSize,
  MEGABYTE,
  MOST_MEDIA_BYTES,
  PHOTO_TYPES,
  UNKNOWN_TYPE,
} from '@stockbook/domain/model/media';
import { type } from 'arktype';
import { ApiError } from './api-error';
import { route } from './route';

/** What one account's photos and files may take up, unless the server is set otherwise. */
export const MEDIA_QUOTA_BYTES = 10_000 * MEGABYTE;

export function quotaFull(quotaBytes: number): ApiError {
  return new ApiError(
    'quotaFull',
    `Your ${describeSize(quotaBytes)} for photos and files is full. Delete some to make room.`,
  );
}

const uploadQuery = type({ farmId: id, mediaId: id, kind: "'photo' | 'file'" });

export const upload = route({
  method: 'POST',
  path: '/upload',
  summary: 'Store the bytes of a photo or file. Sending the same bytes again changes nothing',
  access: 'farm',
  query: uploadQuery,
  body: 'bytes',
  streamsBody: true,
  bodyLimitBytes: MOST_MEDIA_BYTES.file,
  reply: type({ url: 'string' }),
  // Nothing arrives until the whole file has gone.
  timeoutMs: 10 * 60_000,
});

const byteCount = type(/^\d{1,15}$/).pipe(Number);

export const uploadPiece = route({
  method: 'PUT',
  path: '/upload',
  summary: 'Store the piece at `offset` of a photo or file of `size` bytes. Go on from `received`',
  access: 'farm',
  query: uploadQuery.merge({ size: byteCount, offset: byteCount }),
  body: 'bytes',
  bodyLimitBytes: 1024 * 1024,
  /** Once it equals `size`, the whole is stored. */
  reply: type({ received: 'number.integer >= 0' }),
});

export const listMedia = route({
  method: 'GET',
  path: '/farms/:farmId/media',
  summary: 'The ids of the stored photos and files, left out if their digest is the known one',
  access: 'farm',
  params: type({ farmId: id }),
  query: type({ 'known?': 'string <= 64' }),
  reply: type({ digest: 'string', 'mediaIds?': 'string[]' }),
});

const download = {
  method: 'GET',
  access: 'farm',
  params: type({ farmId: id, mediaId: id }),
  reply: 'bytes',
  replyTypes: [...PHOTO_TYPES, UNKNOWN_TYPE],
  resumes: true,
} as const;

export const getMedia = route({
  ...download,
  path: '/farms/:farmId/media/:mediaId',
  summary: 'A photo to show, or any other file to save',
});

export const getThumbnail = route({
  ...download,
  path: '/farms/:farmId/media/:mediaId/thumbnail',
  summary: 'A photo as a small JPEG',
});

export const getMediaUsage = route({
  method: 'GET',
  path: '/media/usage',
  summary: "How much of the account's quota its photos and files take up",
  access: 'user',
  reply: type({ usedBytes: 'number', quotaBytes: 'number' }),
});
