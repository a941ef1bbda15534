export const TILE_PIXELS = 256;

const LUSH = [78, 108, 52];
const DRY = [142, 140, 84];
const BUSH = [30, 56, 34];

function latticeValue(x: number, y: number): number {
  const mixed = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 8) / 2 ** 24;
}

const blend = (from: number, to: number, share: number): number => from + (to - from) * share;
const ease = (share: number): number => share * share * (3 - 2 * share);

/** Smooth noise from 0 to 1, with finer detail for each octave. */
function noise(x: number, y: number, octaves: number): number {
  const [left, top] = [Math.floor(x), Math.floor(y)];
  const along = (row: number): number =>
    blend(latticeValue(left, row), latticeValue(left + 1, row), ease(x - left));
  const value = blend(along(top), along(top + 1), ease(y - top));
  // Each octave is turned, so that no grid shows.
  return octaves > 1
    ? blend(value, noise(1.6 * x + 1.2 * y, 1.6 * y - 1.2 * x, octaves - 1), 0.46)
    : value;
}

/** Hills, pasture and patches of bush, as RGB bytes that join up from tile to tile. */
export function landscapeTile(zoom: number, column: number, row: number): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(TILE_PIXELS ** 2 * 3);
  // About a hill to the unit.
  const unitsPerTile = 2 ** (15.5 - zoom);
  for (let pixel = 0; pixel < TILE_PIXELS ** 2; pixel++) {
    const x = (column + (pixel % TILE_PIXELS) / TILE_PIXELS) * unitsPerTile;
    const y = (row + Math.floor(pixel / TILE_PIXELS) / TILE_PIXELS) * unitsPerTile;
    const height = noise(x, y, 5);
    const grain = noise(x * 40, y * 40, 2);
    const light = 0.92 + (noise(x + 0.02, y + 0.02, 5) - height) * 8 + grain * 0.16;
    const wooded = height + grain * 0.1 < 0.36;
    LUSH.forEach((lush, channel) => {
      const cover = wooded
        ? (BUSH[channel] ?? 0) * (0.6 + grain)
        : blend(lush, DRY[channel] ?? 0, height);
      pixels[pixel * 3 + channel] = cover * light;
    });
  }
  return pixels;
}
