import type { Bytes } from '@stockbook/device/media/media-files';
import { MOST_MEDIA_BYTES, tooLargeMessage } from '@stockbook/domain/model/media';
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

/** The longest side, in the order tried. The first still shows a docket's small print. */
const SIDES = [4096, 3072, 2048];

/** Android ends an app that draws a bitmap of over 100 MB, at 4 bytes a pixel. */
const MOST_PIXELS = 25_000_000;

const UNREADABLE = 'That picture cannot be opened here. Save it as a JPEG or PNG, and try again.';

/** Goes by the first bytes, since a HEIC that has been shared is often named .jpg. */
function plainType([first, second]: Bytes): string | undefined {
  if (first === 0xff && second === 0xd8) return 'image/jpeg';
  return first === 0x89 && second === 0x50 ? 'image/png' : undefined;
}

async function toJpeg({ uri, width, height }: Picture, side: number): Promise<Picture> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > side) {
    context.resize(width > height ? { width: side } : { height: side });
  }
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  } finally {
    image.release();
    context.release();
  }
}

async function ifFit({ uri, width, height }: Picture): Promise<Photo | undefined> {
  if (width * height > MOST_PIXELS) return undefined;
  const bytes = await readPicked(uri);
  const mediaType = plainType(bytes);
  // A picker gives no width for a picture that it could not decode.
  if (!mediaType || width <= 0 || bytes.length > MOST_MEDIA_BYTES.photo) return undefined;
  return { kind: 'photo', bytes, mediaType, width, height };
}

/** A JPEG or PNG of up to 10 MB and 25 megapixels is kept. Anything else becomes a JPEG that fits. */
export async function preparePhoto(picked: Picture): Promise<Photo> {
  let photo = await ifFit(picked);
  for (const side of SIDES) {
    photo ??= await ifFit(await toJpeg(picked, side).catch(() => refuse('', UNREADABLE)));
  }
  return photo ?? refuse('', tooLargeMessage('photo'));
}
