import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { useEffect } from 'react';
import { useOnline } from '@/services/online';
import type { PlotModule } from './plot-types';

/** Long enough for the app to have opened and backed up. */
const FETCH_AFTER_MS = 10_000;

/** In a browser Skia is 8 MB of WebAssembly, fetched from our own host. */
export async function loadPlot(): Promise<PlotModule> {
  if (!('CanvasKit' in globalThis)) {
    // Skia never tries again after a failed download of its own.
    const wasm = await (await fetch(Asset.fromModule(canvasKit).uri)).blob();
    await LoadSkiaWeb({ locateFile: () => URL.createObjectURL(wasm) });
  }
  return import('./plot');
}

/** Fetches Skia while there is a connection, so that the first chart does not need one. */
export function KeepPlotAtHand(): null {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const timer = setTimeout(() => void loadPlot().catch(() => undefined), FETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [online]);
  return null;
}
