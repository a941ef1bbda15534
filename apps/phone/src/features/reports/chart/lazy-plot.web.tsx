import { WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';
import type { PlotProps } from './plot-types';

/** In a browser Skia is 8 MB of WebAssembly, fetched from our own host by the first chart. */
export function LazyPlot(props: PlotProps): ReactElement {
  return (
    <WithSkiaWeb
      opts={{ locateFile: () => Asset.fromModule(canvasKit).uri }}
      getComponent={() => import('./plot')}
      componentProps={props}
    />
  );
}
