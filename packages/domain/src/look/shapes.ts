/** An SVG path in a 64 by 64 box. Its hole needs the even-odd fill rule. */
export const EAR_TAG_PATH =
  'M32 2c-5.5 0-9.5 4-9.5 9.5v2.5c0 3-1.5 5-4 6.5l-8 4.8C7.6 27 6 29.6 6 33v22c0 4 3 7 7 7h38c4 0 7-3 7-7V33c0-3.4-1.6-6-4.5-7.7l-8-4.8c-2.5-1.5-4-3.5-4-6.5v-2.5C41.5 6 37.5 2 32 2Z' +
  'M32 8a3.6 3.6 0 1 1 0 7.2A3.6 3.6 0 0 1 32 8Z';

/** SVG paths in a 400 by 60 box, from the back to the front. The last takes the page's colour. */
export const HILL_PATHS = {
  farHill: 'M0 34C40 18 78 16 124 28S208 30 252 14 352 0 400 18V60H0Z',
  nearHill: 'M0 44C52 50 96 30 158 34S262 50 318 34 380 26 400 30V60H0Z',
  ground: 'M0 50C48 40 104 44 166 52S312 44 400 50V61H0Z',
} as const;

/** Five, as stock is tallied through a gate. It is stroked on the face of the ear tag. */
export const TALLY_PATH = 'M20.5 34v19M28.2 34v19M35.8 34v19M43.5 34v19M15 49.5L49 37.5';
