import { BrowserMap } from '@stockbook/browser-map/browser-map';
import { type ReactElement, useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { FONTS } from '@/ui/theme';
import type { MapCanvasProps } from './canvas-types';

const MAP_FONTS = { figure: { family: FONTS.slab }, caption: { family: FONTS.semibold } };

export function canShowTiles(): boolean {
  return true;
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { ref, base, scene, chosenId, here } = props;
  const holder = useRef<HTMLDivElement>(null);
  const map = useRef<BrowserMap>(undefined);
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  useLayoutEffect(() => {
    if (!holder.current) return;
    const made = new BrowserMap(holder.current, latest.current, {
      base,
      fonts: MAP_FONTS,
      onPress: (press) => latest.current.onPress(press),
      onLongPress: (at) => latest.current.onLongPress?.(at),
      onTilesFail: () => latest.current.onTilesFail?.(),
    });
    map.current = made;
    return () => made.remove();
  }, [base]);
  useImperativeHandle(ref, () => map.current);
  useEffect(() => map.current?.show({ scene, chosenId, here }), [scene, chosenId, here]);

  return (
    <div
      ref={holder}
      inert={props.still}
      role="group"
      aria-label="Farm map"
      style={{ position: 'absolute', inset: 0 }}
    />
  );
}
