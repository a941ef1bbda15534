import sharp from 'sharp';

/** A picture of one colour, to be given a format. */
export const picture = (background = 'green', width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background } });

/** A photo as the phone's pickers hand it over. */
export async function testPhoto(background?: string) {
  const bytes = new Uint8Array(await picture(background).jpeg().toBuffer());
  return { kind: 'photo', bytes, mediaType: 'image/jpeg' } as const;
}
