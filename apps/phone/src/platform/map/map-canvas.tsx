import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { MapCanvasProps } from './canvas-types';
import { Plan } from './plan';
import { TileMap } from './tile-map';
import type { Size } from './viewport';

/** Android draws tiles on Google Maps, which crashes as it mounts if the build has no key. */
export function canShowTiles(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

export function MapCanvas({ base, still, ...props }: MapCanvasProps): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      aria-label="Farm map"
      aria-hidden={still}
      pointerEvents={still ? 'none' : 'auto'}
      style={[
        StyleSheet.absoluteFill,
        { overflow: 'hidden', backgroundColor: props.scene.palette.ground },
      ]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) setSize(layout);
      }}
    >
      {size &&
        (base.kind === 'tiles' ? (
          <TileMap {...props} base={base} size={size} />
        ) : (
          <Plan
            key={base.kind === 'image' ? base.uri : base.kind}
            {...props}
            base={base}
            size={size}
          />
        ))}
    </View>
  );
}
