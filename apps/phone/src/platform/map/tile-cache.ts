import { TILE_STYLE } from '@stockbook/domain/map/base';
import { DAY_MS } from '@stockbook/domain/values/day';
import { Directory, type File, Paths } from 'expo-file-system';

/** Mapbox allows a tile to stay this long on the device that fetched it. */
const MOST_TILE_AGE_MS = 30 * DAY_MS;
/** An older tile is fetched again when there is signal, so that the farm's own rarely run out. */
export const TILE_REFRESH_SECONDS = 7 * 86_400;

export function tileFolder(): Directory {
  return new Directory(Paths.cache, 'map-tiles', TILE_STYLE);
}

const MOST_ERROR_BYTES = 2000;

/** On iOS the map keeps whatever came back, even an error in JSON or HTML, and then never asks again. */
function isErrorReply(file: File): boolean {
  return (
    file.size <= MOST_ERROR_BYTES && '{<'.includes(String.fromCharCode(file.bytesSync()[0] ?? 0))
  );
}

async function evictFrom(folder: Directory, oldestMs: number): Promise<number> {
  // The file calls are synchronous, so the screen gets a turn between folders.
  await new Promise((resume) => setTimeout(() => resume(undefined)));
  let kept = 0;
  for (const entry of folder.list()) {
    if (entry instanceof Directory) kept += await evictFrom(entry, oldestMs);
    else if ((entry.lastModified ?? 0) > oldestMs && !isErrorReply(entry)) kept += 1;
    else entry.delete();
  }
  return kept;
}

/** Gives how many tiles are left. react-native-maps never deletes one itself. */
export async function evictOldTiles(nowMs: number): Promise<number> {
  const folder = tileFolder();
  return folder.exists ? evictFrom(folder, nowMs - MOST_TILE_AGE_MS) : 0;
}
