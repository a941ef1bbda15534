import {
  type ImageBase,
  type MapBase,
  MAPBOX_MARK_PATH,
  MAPBOX_URL,
  MOST_TILE_ZOOM,
  TILE_CREDITS,
  type TileBase,
} from '@stockbook/domain/map/base';
import { MOST_ZOOM } from '@stockbook/domain/map/display';
import type { Point } from '@stockbook/domain/map/geometry';
import * as L from 'leaflet';
import { svg } from './svg';

/** How a base's points become Leaflet's. */
export interface Plane {
  options: L.MapOptions;
  toLatLng: (point: Point) => L.LatLng;
  toPoint: (latLng: L.LatLng) => Point;
}

const WORLD: Plane = {
  options: { minZoom: 2, maxZoom: MOST_ZOOM },
  toLatLng: ([longitude, latitude]) => L.latLng(latitude, longitude),
  toPoint: ({ lng, lat }) => [lng, lat],
};

/** At zoom 0 any image is 100 pixels on its longer side, so the same zooms suit every size. */
function imagePlane(image: ImageBase): Plane {
  const unit = 100 / Math.max(image.width, image.height);
  const [width, height] = [image.width * unit, image.height * unit];
  const toLatLng = ([x, y]: Point): L.LatLng => L.latLng(-y * height, x * width);
  return {
    options: { crs: L.CRS.Simple, minZoom: 0, maxZoom: 7 },
    toLatLng,
    toPoint: ({ lng, lat }) => [lng / width, -lat / height],
  };
}

export function planeOf(base: MapBase): Plane {
  return base.kind === 'image' ? imagePlane(base) : WORLD;
}

class Grid extends L.GridLayer {
  protected override createTile(): HTMLElement {
    const tile = document.createElement('div');
    const line = 'var(--map-grid) 1px, transparent 1px';
    tile.style.backgroundImage = `linear-gradient(${line}), linear-gradient(90deg, ${line})`;
    tile.style.backgroundSize = '32px 32px';
    return tile;
  }
}

export const CREDITS_HEIGHT = 24;

function link(url: string, content: Node | string): HTMLElement {
  const anchor = Object.assign(document.createElement('a'), {
    href: url,
    target: '_blank',
    rel: 'noreferrer',
  });
  Object.assign(anchor.style, {
    color: 'inherit',
    display: 'flex',
    alignItems: 'center',
    minHeight: `${CREDITS_HEIGHT}px`,
  });
  anchor.append(content);
  return anchor;
}

class Credits extends L.Control {
  override onAdd(): HTMLElement {
    const logo = svg(
      'svg',
      {
        width: 66,
        height: 16,
        viewBox: '0 0 82 20',
        role: 'img',
        'aria-label': 'Mapbox',
        fill: 'currentColor',
      },
      svg('path', { d: MAPBOX_MARK_PATH, 'fill-rule': 'evenodd' }),
      svg('text', { x: 23, y: 15, 'font-size': 15, 'font-weight': 700 }, 'mapbox'),
    );
    const bar = document.createElement('div');
    bar.style.cssText = `display: flex; flex-wrap: wrap; justify-content: end; gap: 0 6px; margin: 0;
      padding: 0 6px; font-size: 10px; color: var(--map-ink); background: var(--map-halo)`;
    bar.append(link(MAPBOX_URL, logo), ...TILE_CREDITS.map(({ url, label }) => link(url, label)));
    L.DomEvent.disableClickPropagation(bar);
    return bar;
  }
}

/** One missing tile is no failure. A whole view's worth is. */
function tileLayer({ urlTemplate }: TileBase, onFail?: () => void): L.Layer {
  let anyLoaded = false;
  return L.tileLayer(urlTemplate, {
    maxZoom: MOST_ZOOM,
    maxNativeZoom: MOST_TILE_ZOOM,
    // A token that is restricted to a site is refused without the page's origin.
    referrerPolicy: 'strict-origin',
  }).on({
    loading: () => (anyLoaded = false),
    tileload: ({ tile }) => {
      anyLoaded = true;
      // Between whole zoom levels, tiles that only just meet show a seam.
      Object.assign(tile.style, { width: '257px', height: '257px', mixBlendMode: 'normal' });
    },
    load: () => {
      if (!anyLoaded) onFail?.();
    },
  });
}

export function addBase(map: L.Map, base: MapBase, onTilesFail?: () => void): void {
  if (base.kind === 'tiles') {
    map.addLayer(tileLayer(base, onTilesFail)).addControl(new Credits({ position: 'bottomright' }));
  } else if (base.kind === 'image') {
    const { toLatLng } = planeOf(base);
    const corners = L.latLngBounds(toLatLng([0, 0]), toLatLng([1, 1]));
    map.addLayer(L.imageOverlay(base.uri, corners, { alt: 'Farm image' }));
  } else {
    map.addLayer(new Grid());
  }
}
