import { LONG_PRESS_MS } from '@stockbook/domain/map/display';

const MOST_DRIFT_PX = 8;

/** A held finger or mouse button, or a right click. Leaflet knows only some of those. */
export function watchLongPress(
  element: HTMLElement,
  signal: AbortSignal,
  onLongPress: (event: MouseEvent) => void,
): void {
  let down: PointerEvent | undefined;
  let timer: number | undefined;
  let fired = false;
  const cancel = (): void => window.clearTimeout(timer);
  const fire = (event: MouseEvent): void => {
    cancel();
    if (!fired) onLongPress(event);
    fired = true;
  };
  const on = <Name extends keyof HTMLElementEventMap>(
    name: Name,
    listener: (event: HTMLElementEventMap[Name]) => void,
  ): void => element.addEventListener(name, listener, { signal, capture: true });

  on('pointerdown', (event) => {
    cancel();
    fired = false;
    down = event;
    if (event.isPrimary) timer = window.setTimeout(() => fire(event), LONG_PRESS_MS);
  });
  on('pointermove', ({ x, y }) => {
    if (down && Math.hypot(x - down.x, y - down.y) > MOST_DRIFT_PX) cancel();
  });
  on('contextmenu', (event) => {
    event.preventDefault();
    fire(event);
  });
  for (const name of ['pointerup', 'pointercancel'] as const) on(name, cancel);
  // Letting go must not also tap the map, or whatever the press has opened over it.
  for (const name of ['touchend', 'click'] as const) {
    on(name, (event) => {
      if (fired && event.cancelable) event.preventDefault();
      if (fired && name === 'click') event.stopPropagation();
    });
  }
  signal.addEventListener('abort', cancel);
}
