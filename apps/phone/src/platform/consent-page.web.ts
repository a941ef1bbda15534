export const returnUrlFor = (path: string): string =>
  location.origin + (process.env.EXPO_BASE_URL ?? '') + path;

/** In this tab, since a second one could not open the database when the page returns to the app. */
export function openConsentPage(url: string): Promise<void> {
  location.assign(url);
  return Promise.resolve();
}
