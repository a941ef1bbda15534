import { mdiFitToScreenOutline, mdiMinus, mdiPlus } from '@mdi/js';
import { BrowserMap } from '@stockbook/browser-map/browser-map';
import type { MapBase } from '@stockbook/domain/map/base';
import type { MapDisplay, MapEvents, MapPress } from '@stockbook/domain/map/display';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Icon } from '../ui/art';

const FONTS = {
  figure: { family: 'Bitter', weight: 700 },
  caption: { family: '"Source Sans 3 Variable"', weight: 600 },
};

const BUTTONS: { label: string; icon: string; act: (map: BrowserMap) => void }[] = [
  { label: 'Zoom in', icon: mdiPlus, act: (map) => map.zoomBy(1) },
  { label: 'Zoom out', icon: mdiMinus, act: (map) => map.zoomBy(-1) },
  { label: 'Show the whole farm', icon: mdiFitToScreenOutline, act: (map) => map.showWholeFarm() },
];

export function MapCanvas({
  base,
  scene,
  chosenId,
  ...events
}: MapDisplay & MapEvents & { base: MapBase }): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  const map = useRef<BrowserMap>(undefined);
  const onPress = useEffectEvent((press: MapPress) => events.onPress(press));
  const onTilesFail = useEffectEvent(() => events.onTilesFail?.());
  const display = useEffectEvent(() => ({ scene, chosenId }));

  useEffect(() => {
    if (!holder.current) return;
    const made = new BrowserMap(holder.current, display(), {
      base,
      fonts: FONTS,
      onPress,
      onTilesFail,
    });
    map.current = made;
    return () => made.remove();
  }, [base]);
  useEffect(() => map.current?.show({ scene, chosenId }), [scene, chosenId]);
  useEffect(() => {
    const marker = display().scene.markers.find(({ placeId }) => placeId === chosenId);
    if (marker) map.current?.reveal(marker.at, 0);
  }, [chosenId]);

  return (
    <div className="map">
      <div ref={holder} role="group" aria-label="Farm map" />
      <div className="actions">
        {BUTTONS.map(({ label, icon, act }) => (
          <button
            key={label}
            className="button"
            aria-label={label}
            title={label}
            onClick={() => map.current && act(map.current)}
          >
            <Icon path={icon} />
          </button>
        ))}
      </div>
    </div>
  );
}
