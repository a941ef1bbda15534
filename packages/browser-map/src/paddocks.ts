import type { MapBase } from '@stockbook/domain/map/base';
import { paddockPaint } from '@stockbook/domain/map/display';
import type { MapScene, Paddock } from '@stockbook/domain/map/scene';
import * as L from 'leaflet';

function shape({ boundary }: Paddock, options: L.PolylineOptions): L.Polygon {
  return L.polygon(L.GeoJSON.coordsToLatLngs(boundary, 2) as L.LatLng[][][], options);
}

function outline(paddock: Paddock, color: string, weight: number): L.Polygon {
  return shape(paddock, { color, weight, fill: false, interactive: false });
}

export function paddockLayers(
  scene: MapScene,
  base: MapBase,
  onPress: (placeId: string, at: L.LatLng) => void,
): L.Layer[] {
  const verges = base.kind === 'grid' ? scene.paddocks : [];
  const filled = scene.paddocks.map((paddock) => {
    const { fence, fillOpacity } = paddockPaint(base, scene, paddock.fill);
    const paint = { color: fence, weight: 1.25, fillColor: paddock.fill, fillOpacity };
    const layer = shape(paddock, { ...paint, bubblingMouseEvents: false });
    return layer.on('click', ({ latlng }) => onPress(paddock.placeId, latlng));
  });
  return [...verges.map((paddock) => outline(paddock, scene.palette.verge, 12)), ...filled];
}

export function chosenOutline({ paddocks, palette }: MapScene, chosenId?: string): L.Layer[] {
  const chosen = paddocks.find(({ placeId }) => placeId === chosenId);
  return chosen ? [outline(chosen, palette.halo, 7), outline(chosen, palette.ink, 3)] : [];
}
