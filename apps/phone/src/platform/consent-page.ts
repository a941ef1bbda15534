import { createURL, parse } from 'expo-linking';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';

export const returnUrlFor = (path: string): string => createURL(path);

/** Shows another service's consent page. Its answer arrives as the parameters of `path`. */
export async function openConsentPage(url: string, path: string): Promise<void> {
  const result = await openAuthSessionAsync(url, returnUrlFor(path));
  // Android delivers the answer as a link, which the router follows by itself.
  if (result.type !== 'success' || process.env.EXPO_OS === 'android') return;
  router.navigate({ pathname: path, params: parse(result.url).queryParams ?? {} });
}
