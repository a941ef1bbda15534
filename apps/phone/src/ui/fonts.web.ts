import { Bitter_700Bold } from '@expo-google-fonts/bitter/700Bold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import slabLatin from '@fontsource/bitter/files/bitter-latin-700-normal.woff2';
import regularLatin from '@fontsource/source-sans-3/files/source-sans-3-latin-400-normal.woff2';
import semiboldLatin from '@fontsource/source-sans-3/files/source-sans-3-latin-600-normal.woff2';
import { latin as unicodeRange } from '@fontsource/source-sans-3/unicode.json';
import { APP_SESSION_KEY } from '@stockbook/protocol/website';
import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';
import { createSignal, useWatched } from '@/services/signal';
import { FONTS } from './theme';

const FACES = [
  { family: FONTS.slab, whole: Bitter_700Bold, latin: slabLatin },
  { family: FONTS.regular, whole: SourceSans3_400Regular, latin: regularLatin },
  { family: FONTS.semibold, whole: SourceSans3_600SemiBold, latin: semiboldLatin },
];

const sourceOf = (asset: number): string => `url("${Asset.fromModule(asset).uri}")`;

// A browser tries the last face of a family first, and fetches another only for a missing letter.
const loading = FACES.map(({ family, whole, latin }) => {
  const usual = new FontFace(family, sourceOf(latin), { unicodeRange });
  document.fonts.add(new FontFace(family, sourceOf(whole), { display: 'swap' }));
  document.fonts.add(usual);
  return usual.load();
});

// Sign-in has no icons, and the first one that is drawn fetches their font.
const icons = localStorage.getItem(APP_SESSION_KEY) ? [loadAsync(MaterialCommunityIcons.font)] : [];

const settled = createSignal(false);
void Promise.allSettled([...loading, ...icons]).then(() => settled.set(true));

export function useFontsSettled(): boolean {
  return useWatched(settled);
}
