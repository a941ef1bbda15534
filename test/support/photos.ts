import sharp from 'sharp';

/** A picture of one colour, to be given a format. */
export const picture = (background = 'green', width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background } });

/** A photo as the phone's pickers hand it over. */
export async function testPhoto(background?: string) {
  const bytes = new Uint8Array(await picture(background).jpeg().toBuffer());
  return { kind: 'photo', bytes, mediaType: 'image/jpeg' } as const;
}

/** A 12 megapixel shot of an A4 page of 6 point print, with a camera's grain. */
export function cameraPhotoOfDocket() {
  const [width, height] = [3024, 4032];
  const lines = Array.from(
    { length: 70 },
    (_, at) =>
      `<text x="300" y="${300 + at * 50}">Lot ${at + 1}: ${88 + at} Romney lambs at $142.50, less 5.5% commission, levy $0.83 and yard fee $1.06 a head. GST 138-690-358</text>`,
  );
  const page = `<svg width="${width}" height="${height}" font-size="26" font-family="sans-serif">
    <rect x="200" y="160" width="2620" height="3700" fill="#eee" opacity="0.6"/>${lines.join('')}</svg>`;
  const noise = { type: 'gaussian', mean: 120, sigma: 22 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'black', noise } })
    .composite([{ input: Buffer.from(page) }])
    .jpeg({ quality: 92 })
    .toBuffer();
}
