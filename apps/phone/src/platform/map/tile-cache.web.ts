/** The app keeps no tiles in a browser, whose own cache follows Mapbox's headers. */
export function evictOldTiles(): Promise<number> {
  return Promise.resolve(0);
}
