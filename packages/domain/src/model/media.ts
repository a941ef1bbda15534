/** Names the bytes of a photo, a file or a farm image, on a device and on the server alike. */
export interface MediaKey {
  farmId: string;
  mediaId: string;
}

/** A farm image is a photo. */
export type MediaKind = 'photo' | 'file';

export const MEGABYTE = 1_000_000;

export const MOST_MEDIA_BYTES: Record<MediaKind, number> = {
  photo: 10 * MEGABYTE,
  file: 25 * MEGABYTE,
};

/** What every phone, browser and the server can draw. None of them can carry a script. */
export const PHOTO_TYPES: readonly string[] = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
];

export const UNKNOWN_TYPE = 'application/octet-stream';

export function tooLargeMessage(kind: MediaKind): string {
  return `A ${kind} can be at most ${MOST_MEDIA_BYTES[kind] / MEGABYTE} MB.`;
}

export function describeSize(bytes: number): string {
  if (bytes < MEGABYTE) return `${Math.ceil(bytes / 1000)} kB`;
  const megabytes = Math.round(bytes / MEGABYTE);
  return megabytes < 1000 ? `${megabytes} MB` : `${Math.round(megabytes / 1000)} GB`;
}
