import { DARK, LIGHT } from './colours';

/** The colours of the map itself, which the phone and the website share. */
export interface MapPalette {
  ground: string;
  grid: string;
  fence: string;
  /** A soft band around the whole farm. */
  verge: string;
  /** The dot for the user's own position. */
  here: string;
  ink: string;
  halo: string;
  tags: Record<'location' | 'stockType' | 'supplies' | 'withheld', { fill: string; ink: string }>;
  fills: {
    /** Where paddocks are shown without their stock. */
    plain: string;
    unknown: string;
    /** Off the scale: empty when shading by stocking, and being grazed when shading by rest. */
    blank: string;
    /** Lightly to heavily stocked. */
    stocking: readonly string[];
    /** Bare soil to long grass. */
    rest: readonly string[];
  };
}

const TAGS: MapPalette['tags'] = {
  location: { fill: LIGHT.surface, ink: LIGHT.green },
  stockType: { fill: LIGHT.green, ink: LIGHT.onGreen },
  supplies: { fill: '#EADBC0', ink: '#4A2F12' },
  withheld: { fill: LIGHT.tag, ink: LIGHT.ink },
};

export const MAP_PALETTES: Record<'light' | 'dark', MapPalette> = {
  light: {
    ground: '#F1ECDD',
    grid: '#E0D9C4',
    fence: '#33452F',
    verge: '#CFD3B4',
    here: '#1463D8',
    ink: LIGHT.ink,
    halo: LIGHT.surface,
    tags: TAGS,
    fills: {
      plain: '#C5DEA3',
      unknown: '#D8D5CA',
      blank: '#FAF6E4',
      stocking: ['#D5E7B0', '#A5CF8A', '#68AC6C', '#2F7F52'],
      rest: ['#D2AE7E', '#E6DC9F', '#B3D48D', '#5FA567'],
    },
  },
  dark: {
    ground: DARK.ground,
    grid: '#1F261E',
    fence: '#B4C2A8',
    verge: '#27321F',
    here: '#6FB1FF',
    ink: DARK.ink,
    halo: DARK.ground,
    tags: TAGS,
    fills: {
      plain: '#2D4429',
      unknown: '#41443E',
      blank: '#20271D',
      stocking: ['#2D4429', '#386538', '#468B4E', '#69B872'],
      rest: ['#66492A', '#66642F', '#467038', '#4E9E5A'],
    },
  },
};
