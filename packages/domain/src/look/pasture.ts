import type { ColourName } from './colours';

const FAR_HILL = 'M0 58C44 30 88 28 136 48S214 52 258 28 356 6 400 34V140H0Z';
const NEAR_HILL = 'M0 84C56 92 100 62 164 68S262 92 320 72 380 60 400 64V140H0Z';
const GROUND = 'M0 126C52 114 108 120 170 129S314 120 400 126V141H0Z';
const FENCE =
  'M6 87v-13M30 87v-13M54 84v-13M78 79v-13M102 74v-13M126 70v-13' +
  'M0 77C50 81 86 62 126 60M0 82C50 86 86 67 126 65';
const COW =
  'M-19-25c2-2 8-2 14-1s12 0 17-1l5-2 1-2 2 2 3 1 5 7c0 2-1 3-3 3l-6-1c-2 4-4 7-6 9l-1 10h-3l-1-9' +
  'c-5 1-11 1-16-1l-4-1-2 5v6h-3l-1-7 1-4c-2-3-2-7-2-10l-2 11h-1c0-6 1-12 3-15Z';

/** Each is an x and y for the feet, and a size. A negative size faces left. */
const POPLARS = [
  [296, 22, 0.8],
  [308, 20, 1],
  [321, 20, 0.85],
  [70, 42, 0.7],
  [80, 42, 0.55],
] as const;
const SHEEP = [
  [58, 110, 1],
  [106, 98, -0.8],
  [140, 114, 1.05],
  [166, 116, -0.6],
  [192, 92, 0.7],
] as const;
const CATTLE = [
  [286, 112, 0.9],
  [350, 96, -0.7],
] as const;

const placed = ([x, y, size]: readonly [number, number, number]): string =>
  `translate(${x} ${y}) scale(${size} ${Math.abs(size)})`;

const ellipse = (y: number, across: number, down: number): string =>
  `M${-across} ${y}a${across} ${down} 0 1 0 ${across * 2} 0a${across} ${down} 0 1 0 ${-across * 2} 0Z`;

/** An SVG path, which is filled unless it has a stroke's width. */
export interface Shape {
  d: string;
  colour: ColourName;
  transform?: string;
  strokeWidth?: number;
}

export const PASTURE_VIEW_BOX = '0 -16 400 156';

/** The cover's hills, with stock on them, from the back to the front. */
export const PASTURE: readonly Shape[] = [
  ...POPLARS.map((tree): Shape => ({
    d: ellipse(-16, 5, 18),
    colour: 'farHill',
    transform: placed(tree),
  })),
  { d: FAR_HILL, colour: 'farHill' },
  { d: FENCE, colour: 'nearHill', strokeWidth: 1.2 },
  { d: NEAR_HILL, colour: 'nearHill' },
  ...SHEEP.map(placed).flatMap((transform): Shape[] => [
    { d: 'M-6 0v-7M5 0v-7', colour: 'cover', strokeWidth: 2, transform },
    { d: ellipse(-11, 11, 7), colour: 'onCover', transform },
    {
      d: ellipse(0, 4.6, 3),
      colour: 'cover',
      transform: `${transform} translate(12 -13) rotate(35)`,
    },
  ]),
  ...CATTLE.map((cow): Shape => ({ d: COW, colour: 'cover', transform: placed(cow) })),
  { d: GROUND, colour: 'ground' },
];
