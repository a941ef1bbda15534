import { type ColourName, type Colours, DARK, LIGHT } from '@stockbook/domain/look/colours';
import { StyleSheet, useColorScheme, useWindowDimensions, type ViewStyle } from 'react-native';

export const EDGE = 16;
export const RADIUS = 8;
export const TARGET = 48;
export const FIELD_HEIGHT = 52;
export const MAIN_TARGET = 56;
export const SCRIM = 'rgba(8, 12, 8, 0.6)';

/** Keeps lines readable on a tablet or in a desktop browser. */
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const FONTS = {
  slab: 'Bitter_700Bold',
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
} as const;

export const STATUS_COLOURS = {
  neutral: { text: 'muted', ground: 'sunken' },
  good: { text: 'green', ground: 'greenSoft' },
  attention: { text: 'amber', ground: 'amberSoft' },
  error: { text: 'red', ground: 'redSoft' },
} as const satisfies Record<string, { text: ColourName; ground: ColourName }>;

export type Status = keyof typeof STATUS_COLOURS;

/** One line of the book. */
export function ruledLine({ rule, surface }: Colours): ViewStyle {
  return { borderBottomWidth: 1, borderColor: rule, backgroundColor: surface };
}

/** The edge and ground of a field, a key or a tile. */
export function boxed({ surface }: Colours, borderColor: string): ViewStyle {
  return { borderWidth: 1, borderRadius: RADIUS, borderColor, backgroundColor: surface };
}

/** There is room for things side by side, as at a desk. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 900;
}

export function useScheme(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColours(): Colours {
  return useScheme() === 'dark' ? DARK : LIGHT;
}

/** Makes a hook that gives the light or the dark version of a style sheet. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colours: Colours) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(describe(LIGHT)),
    dark: StyleSheet.create(describe(DARK)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
