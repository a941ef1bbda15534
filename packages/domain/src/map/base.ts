import type { Layer } from './pins';

/** What lies under the paddocks and pins. */
export type MapBase =
  | {
      kind: 'tiles';
      urlTemplate: string;
      /** Only what is cached can be shown. */ offline?: boolean;
    }
  | { kind: 'image'; uri: string; width: number; height: number }
  | { kind: 'grid' };

export type TileBase = Extract<MapBase, { kind: 'tiles' }>;
export type ImageBase = Extract<MapBase, { kind: 'image' }>;

export interface TileSettings {
  /** A public Mapbox token. With none, no tile is ever asked for. */
  token?: string;
  /** Defaults to Mapbox's own. */
  apiUrl?: string;
}

const GRID: MapBase = { kind: 'grid' };

export const TILE_STYLE = 'satellite-streets-v12';
/** A tile of 256 points, at twice the density. */
export const TILE_PIXELS = 512;
export const MOST_TILE_ZOOM = 19;

/** Mapbox's terms require these links, and its logo, wherever its tiles are shown. */
export const MAPBOX_URL = 'https://www.mapbox.com/';
export const TILE_CREDITS = [
  { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { label: '© Maxar', url: 'https://www.maxar.com/' },
  { label: 'Improve this map', url: 'https://www.mapbox.com/map-feedback/' },
] as const;
/** The round mark of the logo, 20 by 20. */
export const MAPBOX_MARK_PATH =
  'M10 0a10 10 0 1 0 0 20a10 10 0 0 0 0-20ZM4.7 15.3C4.2 11.5 4.7 7.4 7.2 5.1a5.3 5.3 0 0 1 7.7 7.7C12.6 15.3 8.5 15.8 4.7 15.3ZM11.1 5.7l-1 2.2l-2.2 1l2.2 1l1 2.2l1-2.2l2.2-1l-2.2-1Z';

export function tileUrlTemplate({
  token,
  apiUrl = 'https://api.mapbox.com',
}: TileSettings): string | undefined {
  if (!token) return undefined;
  const style = `${apiUrl.replace(/\/$/, '')}/styles/v1/mapbox/${TILE_STYLE}`;
  return `${style}/tiles/256/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(token)}`;
}

const PROBE_TIMEOUT_MS = 5000;

/** Fetches one tile, since the phone's map does not say when tiles fail. */
export async function probeTiles(urlTemplate: string): Promise<boolean> {
  const giveUp = new AbortController();
  const timer = setTimeout(() => giveUp.abort(), PROBE_TIMEOUT_MS);
  try {
    const url = urlTemplate.replace('{z}/{x}/{y}', '0/0/0');
    return (await fetch(url, { cache: 'no-store', signal: giveUp.signal })).ok;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/**
 * `tiles` is undefined with no token, or when they fail. The image then stands in, unless the
 * user asked for the provider's layer, whose paddocks and pins only the grid can show.
 */
export function chooseBase(
  chosen: Layer | undefined,
  tiles?: TileBase,
  image?: ImageBase,
): MapBase {
  const inOrder = chosen === 'provider' ? [tiles] : chosen ? [image, tiles] : [tiles, image];
  return inOrder.find(Boolean) ?? GRID;
}

export function layerOf({ kind }: MapBase): Layer {
  return kind === 'image' ? 'image' : 'provider';
}
