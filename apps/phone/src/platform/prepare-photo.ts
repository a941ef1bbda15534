import type { Bytes } from '@stockbook/device/media/media-files';
import { MEGABYTE, MOST_MEDIA_BYTES, tooLargeMessage } from '@stockbook/domain/model/media';
import { refuse } from '@stockbook/domain/values/refusal';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { readPicked } from './read-picked';

interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface Photo extends Omit<Picture, 'uri'> {
  kind: 'photo';
  bytes: Bytes;
  mediaType: string;
}

/** For each level of detail, the longest side and the quality of each JPEG to try, in order. */
const DETAILS = {
  /** Small enough for one bar of signal. At 2,560 pixels, 6 point print on A4 is 18 high. */
  usual: {
    mostBytes: 1.2 * MEGABYTE,
    tries: [
      [2560, 0.75],
      [2560, 0.5],
      [2048, 0.5],
      [1400, 0.5],
    ],
  },
  /** For a picture of the whole farm, which is zoomed far in on. */
  fine: {
    mostBytes: MOST_MEDIA_BYTES.photo,
    tries: [
      [4096, 0.8],
      [3072, 0.8],
      [2048, 0.8],
    ],
  },
} as const;

export type Detail = keyof typeof DETAILS;

/** Android ends an app that draws a bitmap of over 100 MB, at 4 bytes a pixel. */
const MOST_PIXELS = 25_000_000;

const UNREADABLE = 'That picture cannot be opened here. Save it as a JPEG or PNG, and try again.';

/** Goes by the first bytes, since a HEIC that has been shared is often named .jpg. */
function plainType([first, second]: Bytes): string | undefined {
  if (first === 0xff && second === 0xd8) return 'image/jpeg';
  return first === 0x89 && second === 0x50 ? 'image/png' : undefined;
}

async function toJpeg(
  { uri, width, height }: Picture,
  side: number,
  compress: number,
): Promise<Picture> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > side) {
    context.resize(width > height ? { width: side } : { height: side });
  }
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress });
  } finally {
    image.release();
    context.release();
  }
}

async function ifFit(
  { uri, width, height }: Picture,
  mostBytes: number,
): Promise<Photo | undefined> {
  if (width * height > MOST_PIXELS) return undefined;
  const bytes = await readPicked(uri);
  const mediaType = plainType(bytes);
  // A picker gives no width for a picture that it could not decode.
  if (!mediaType || width <= 0 || bytes.length > mostBytes) return undefined;
  return { kind: 'photo', bytes, mediaType, width, height };
}

/** A JPEG or PNG that is small enough is kept. Anything else becomes a JPEG that fits. */
export async function preparePhoto(picked: Picture, detail: Detail = 'usual'): Promise<Photo> {
  const { mostBytes, tries } = DETAILS[detail];
  let photo = await ifFit(picked, mostBytes);
  for (const [side, quality] of tries) {
    if (photo) break;
    const jpeg = await toJpeg(picked, side, quality).catch(() => refuse('', UNREADABLE));
    photo = await ifFit(jpeg, mostBytes);
  }
  return photo ?? refuse('', tooLargeMessage('photo'));
}
