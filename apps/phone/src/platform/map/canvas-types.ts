import type { MapBase } from '@stockbook/domain/map/base';
import type { MapControls, MapDisplay, MapEvents } from '@stockbook/domain/map/display';
import type { Ref } from 'react';

/** A canvas fills its parent. `base` must be the same object until the base really changes. */
export interface MapCanvasProps<Base extends MapBase = MapBase> extends MapDisplay, MapEvents {
  base: Base;
  /** Makes it a picture, which takes no touch and no focus. */
  still?: boolean;
  ref?: Ref<MapControls | undefined>;
}
