import { MAP_PALETTES, type MapPalette } from '@stockbook/domain/look/map-colours';
import { useSyncExternalStore } from 'react';

const dark = matchMedia('screen and (prefers-color-scheme: dark)');

function watch(onChange: () => void): () => void {
  dark.addEventListener('change', onChange);
  return () => dark.removeEventListener('change', onChange);
}

export function usePalette(): MapPalette {
  return useSyncExternalStore(watch, () => MAP_PALETTES[dark.matches ? 'dark' : 'light']);
}
