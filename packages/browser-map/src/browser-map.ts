import 'leaflet/dist/leaflet.css';
import type { MapBase } from '@stockbook/domain/map/base';
import {
  CLOSE_ZOOM,
  MAP_MARGIN,
  type MapControls,
  type MapDisplay,
  type MapEvents,
  REVEAL_MARGIN,
  wholeFarmBox,
} from '@stockbook/domain/map/display';
import type { Point } from '@stockbook/domain/map/geometry';
import { placeMarkers } from '@stockbook/domain/map/marker-drawing';
import * as L from 'leaflet';
import { addBase, CREDITS_HEIGHT, type Plane, planeOf } from './bases';
import { watchLongPress } from './long-press';
import { type MapFonts, markerIcon } from './markers';
import { chosenOutline, paddockLayers } from './paddocks';

export interface BrowserMapOptions extends MapEvents {
  base: MapBase;
  fonts: MapFonts;
}

/**
 * The farm's map in an element that has a size of its own. Make a new one for another base.
 * It writes no markup and no style attribute, so it runs under a strict content security policy.
 */
export class BrowserMap implements MapControls {
  private readonly map: L.Map;
  private readonly plane: Plane;
  private readonly paddocks = L.layerGroup();
  private readonly highlights = L.layerGroup();
  private readonly listening = new AbortController();
  private readonly resizing = new ResizeObserver(() => this.resized());
  private markers = new Map<string, L.Marker>();
  /** Until the user moves the map, it keeps the whole farm in view. */
  private following = true;

  constructor(
    private readonly element: HTMLElement,
    private display: MapDisplay,
    private readonly options: BrowserMapOptions,
  ) {
    const { base, onPress, onLongPress, onTilesFail } = options;
    const { signal } = this.listening;
    const { toPoint } = (this.plane = planeOf(base));
    const bare = { zoomControl: false, attributionControl: false, trackResize: false, zoomSnap: 0 };
    this.map = L.map(element, {
      ...bare,
      ...this.plane.options,
      layers: [this.paddocks, this.highlights],
    });
    this.showWholeFarm();
    addBase(this.map, base, onTilesFail);
    this.map.on('click', ({ latlng }) => onPress({ at: toPoint(latlng) }));
    this.map.on('zoomend', () => this.drawMarkers());
    for (const name of ['pointerdown', 'wheel', 'keydown']) {
      element.addEventListener(name, () => (this.following = false), { signal, passive: true });
    }
    if (onLongPress) {
      watchLongPress(element, signal, (event) =>
        onLongPress(toPoint(this.map.mouseEventToLatLng(event))),
      );
    }
    this.resizing.observe(element);
    // Laying the page out for paper tells no observer.
    matchMedia('print').addEventListener('change', () => this.resized(), { signal });
    this.drawLand();
    this.show(display);
  }

  show(display: MapDisplay): void {
    const { scene } = this.display;
    this.display = display;
    if (display.scene !== scene) this.drawLand();
    this.drawHighlights();
    this.drawMarkers();
  }

  readonly showWholeFarm = (): void => {
    const { min, max } = wholeFarmBox(this.options.base, this.display.scene);
    const { top, side } = MAP_MARGIN;
    const bottom = MAP_MARGIN.bottom + (this.options.base.kind === 'tiles' ? CREDITS_HEIGHT : 0);
    const bounds = L.latLngBounds([min, max].map(this.plane.toLatLng));
    this.following = true;
    if (this.isHidden())
      this.map.setView(bounds.getCenter(), this.map.getMinZoom(), { animate: false });
    else
      this.map.fitBounds(bounds, {
        paddingTopLeft: [side, top],
        paddingBottomRight: [side, bottom],
        animate: false,
      });
  };

  readonly zoomBy = (steps: number): void => {
    this.following = false;
    this.map.setZoom(this.map.getZoom() + steps);
  };

  readonly centreOn = (at: Point): void => {
    this.following = false;
    this.map.setView(this.plane.toLatLng(at), Math.max(this.map.getZoom(), CLOSE_ZOOM));
  };

  readonly reveal = (at: Point, coveredHeight: number): void => {
    this.following = false;
    this.map.panInside(this.plane.toLatLng(at), {
      paddingTopLeft: [REVEAL_MARGIN, REVEAL_MARGIN],
      paddingBottomRight: [REVEAL_MARGIN, REVEAL_MARGIN + coveredHeight],
    });
  };

  remove(): void {
    this.listening.abort();
    this.resizing.disconnect();
    this.map.remove();
  }

  private isHidden(): boolean {
    return this.element.clientHeight <= MAP_MARGIN.top + MAP_MARGIN.bottom;
  }

  private resized(): void {
    if (this.isHidden()) return;
    this.map.invalidateSize({ pan: false });
    if (this.following) this.showWholeFarm();
  }

  private drawLand(): void {
    const { scene } = this.display;
    const { style } = this.element;
    style.backgroundColor = scene.palette.ground;
    // Keeps Leaflet's own high z-indexes under whatever the page lays over the map.
    style.isolation = 'isolate';
    for (const name of ['grid', 'ink', 'halo'] as const)
      style.setProperty(`--map-${name}`, scene.palette[name]);

    const { base, onPress } = this.options;
    const layers = paddockLayers(scene, base, (placeId, at) =>
      onPress({ placeId, at: this.plane.toPoint(at) }),
    );
    this.paddocks.clearLayers();
    for (const layer of layers) this.paddocks.addLayer(layer);
  }

  private drawHighlights(): void {
    const { scene, chosenId, here } = this.display;
    this.highlights.clearLayers();
    for (const layer of chosenOutline(scene, chosenId)) this.highlights.addLayer(layer);
    if (!here) return;
    const dot = {
      radius: 8,
      color: scene.palette.halo,
      fillColor: scene.palette.here,
      fillOpacity: 1,
    };
    // This pane lies over the pins.
    this.highlights.addLayer(
      L.circleMarker(this.plane.toLatLng(here), {
        ...dot,
        interactive: false,
        pane: 'tooltipPane',
      }),
    );
  }

  /** A marker that stays keeps its element, and so the keyboard's focus. */
  private drawMarkers(): void {
    const { scene, chosenId } = this.display;
    const { fonts, onPress } = this.options;
    const toScreen = (at: Point): Point => {
      const { x, y } = this.map.project(this.plane.toLatLng(at));
      return [x, y];
    };
    const before = this.markers;
    this.markers = new Map();
    for (const each of placeMarkers(scene.markers, toScreen, chosenId)) {
      const { id, at, placeId, pinId, spoken } = each.marker;
      const latLng = this.plane.toLatLng(at);
      const icon = markerIcon(each, {
        palette: scene.palette,
        fonts,
        chosen: placeId === chosenId,
      });
      const drawn = (before.get(id) ?? L.marker(latLng))
        .setIcon(icon)
        .setLatLng(latLng)
        .setZIndexOffset(each.parts.length * 1000);
      drawn.off('click keypress').on({
        click: () => onPress({ at, placeId, pinId }),
        keypress: ({ originalEvent: { key } }) => {
          if (key === 'Enter' || key === ' ') onPress({ at, placeId, pinId });
        },
      });
      drawn.addTo(this.map).getElement()?.setAttribute('aria-label', spoken);
      this.markers.set(id, drawn);
    }
    for (const [id, drawn] of before) if (!this.markers.has(id)) drawn.remove();
  }
}
