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

/** Enough for a 10 MB photo on one bar of signal. */
const TRANSFER_MS = 10 * 60_000;

export const upload = route({
  method: 'POST',
  path: '/upload',
  summary: 'Store the bytes of a photo or file. Sending the same bytes again changes nothing',
  access: 'farm',
  query: type({ farmId: id, mediaId: id, kind: "'photo' | 'file'" }),
  body: 'bytes',
  streamsBody: true,
  bodyLimitBytes: MOST_MEDIA_BYTES.file,
  reply: type({ url: 'string' }),
  timeoutMs: TRANSFER_MS,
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
