// Draws the app's icons into apps/phone. Run `npm run icons` after changing the look.
import { fileURLToPath } from 'node:url';
import { LIGHT } from '@stockbook/domain/look/colours';
import { EAR_TAG_PATH, HILL_PATHS, TALLY_PATH } from '@stockbook/domain/look/shapes';
import sharp from 'sharp';

/** The tag in the middle of a 100 by 100 picture. The tally is cut out, so one colour will do. */
function tag(height: number, colour: string): string {
  const corner = (100 - height) / 2;
  return `<g transform="translate(${corner} ${corner}) scale(${height / 64})">
    <mask id="tally"><rect width="64" height="64" fill="white"/>
      <path d="${TALLY_PATH}" stroke="black" stroke-width="3.4" stroke-linecap="round"/></mask>
    ${colour === LIGHT.tag ? `<rect x="10" y="28" width="44" height="30" fill="${LIGHT.cover}"/>` : ''}
    <path d="${EAR_TAG_PATH}" fill="${colour}" fill-rule="evenodd" mask="url(#tally)"/></g>`;
}

const COVER = `<rect width="100" height="100" fill="${LIGHT.cover}"/>
  <g transform="translate(-30 58) scale(0.36 0.72)">
    <path d="${HILL_PATHS.farHill}" fill="${LIGHT.farHill}"/>
    <path d="${HILL_PATHS.nearHill}" fill="${LIGHT.nearHill}"/></g>`;

const TILE = `<rect width="100" height="100" rx="20" fill="${LIGHT.cover}"/>${tag(82, LIGHT.tag)}`;

// Android may crop an adaptive icon, or a splash icon, to a circle of 61% of its width.
const PICTURES: [name: string, pixels: number, drawing: string][] = [
  ['assets/icon', 1024, COVER + tag(72, LIGHT.tag)],
  ['assets/adaptive-background', 432, COVER],
  ['assets/adaptive-foreground', 432, tag(48, LIGHT.tag)],
  ['assets/adaptive-monochrome', 432, tag(48, 'white')],
  ['assets/splash', 1024, tag(76, LIGHT.tag)],
  ['assets/notification', 96, tag(92, 'white')],
  ['assets/favicon', 48, TILE],
  ['public/icon-192', 192, TILE],
  ['public/icon-512', 512, TILE],
  ['public/icon-maskable', 512, COVER + tag(62, LIGHT.tag)],
];

for (const [name, pixels, drawing] of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${drawing}</svg>`;
  const file = fileURLToPath(new URL(`../apps/phone/${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(file);
}
