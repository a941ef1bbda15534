import { MAP_PALETTES } from '@stockbook/domain/look/map-colours';
import { areaUnitOf } from '@stockbook/domain/map/area';
import type { Layer } from '@stockbook/domain/map/pins';
import type { MapPlace } from '@stockbook/domain/map/places';
import { type MapScene, mapScene } from '@stockbook/domain/map/scene';
import type { ShadeBy } from '@stockbook/domain/map/shading';
import type { MapPin } from '@stockbook/domain/model/map';
import { useMemo } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useScheme } from '@/ui/theme';

export type Places = ReadonlyMap<string, MapPlace>;

export function useScene(
  places: Places,
  pins: readonly MapPin[],
  layer: Layer,
  shadeBy: ShadeBy,
): MapScene {
  const format = useFormat();
  const areaUnit = areaUnitOf(useFarm().setup.farm);
  const palette = MAP_PALETTES[useScheme()];
  return useMemo(
    () => mapScene(places, pins, { layer, shadeBy, areaUnit, palette, format }),
    [places, pins, layer, shadeBy, areaUnit, palette, format],
  );
}
