import { Bitter_700Bold } from '@expo-google-fonts/bitter/700Bold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

/** True once the faces have loaded, or failed to, when the system's own take their place. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({
    Bitter_700Bold,
    SourceSans3_400Regular,
    SourceSans3_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
  return loaded || error !== null;
}
