/** The colours of LOOK.md, for the app, the website and the PDF alike. */
export const LIGHT = {
  ground: '#F7F3E8',
  surface: '#FFFDF7',
  sunken: '#ECE6D6',
  ink: '#1B1F1A',
  muted: '#44493F',
  rule: '#D9D2BE',
  outline: '#77796C',
  green: '#14472F',
  onGreen: '#FFFDF7',
  greenSoft: '#DFEADB',
  cover: '#14472F',
  onCover: '#FFFDF7',
  amber: '#633F00',
  amberSoft: '#FBEBC4',
  red: '#8A1A12',
  redSoft: '#FBE4DF',
  /** Purchases in charts, beside sales in green. */
  soil: '#8A5A2B',
  /** A third species in the rotation. */
  sky: '#3F7CAC',
  farHill: '#24603F',
  nearHill: '#5E9463',
  /** The yellow of an ear tag, for the emblem on the cover. */
  tag: '#F2C14E',
};

export type Colours = typeof LIGHT;
export type ColourName = keyof Colours;

export const DARK: Colours = {
  ground: '#111511',
  surface: '#1A201A',
  sunken: '#262D25',
  ink: '#F1EEE3',
  muted: '#BFC4B6',
  rule: '#343C32',
  outline: '#828A7C',
  green: '#9AD7AE',
  onGreen: '#0B2416',
  greenSoft: '#1C3124',
  cover: '#143524',
  onCover: '#F1EEE3',
  amber: '#F6CB72',
  amberSoft: '#382B0E',
  red: '#FFB4A8',
  redSoft: '#3F1813',
  soil: '#D2A26E',
  sky: '#6FA8D6',
  farHill: '#1C4630',
  nearHill: '#2C5C3E',
  tag: '#F2C14E',
};

/** One for each of AGE_BANDS: youngest to oldest, then an unknown age. */
export const AGE_COLOURS = {
  light: ['#B5D688', '#74AD62', '#3A7D4B', '#14472F', '#ABA493'],
  dark: ['#DDF0B4', '#A3D48A', '#62AB6C', '#367A50', '#777365'],
} as const;
