import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import type { PlotModule } from './plot-types';

/** In a browser Skia is 8 MB of WebAssembly, fetched from our own host. */
export async function loadPlot(): Promise<PlotModule> {
  if (!('CanvasKit' in globalThis)) {
    // Skia never tries again after a failed download of its own.
    const wasm = await (await fetch(Asset.fromModule(canvasKit).uri)).blob();
    await LoadSkiaWeb({ locateFile: () => URL.createObjectURL(wasm) });
  }
  return import('./plot');
}
