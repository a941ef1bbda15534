import type { MapControls } from '@stockbook/domain/map/display';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/icon-button';

interface MapButtonsProps {
  controls: RefObject<MapControls | undefined>;
  onLocate?: () => Promise<void>;
}

export function MapButtons({ controls, onLocate }: MapButtonsProps): ReactElement {
  return (
    <>
      <View style={[styles.corner, styles.left]}>
        <IconButton
          raised
          label="Zoom out"
          icon="minus"
          onPress={() => controls.current?.zoomBy(-1)}
        />
        <IconButton
          raised
          label="Zoom in"
          icon="plus"
          onPress={() => controls.current?.zoomBy(1)}
        />
      </View>
      <View style={[styles.corner, styles.right]}>
        {onLocate && (
          <IconButton raised label="Show where I am" icon="crosshairs-gps" onPress={onLocate} />
        )}
        <IconButton
          raised
          label="Show the whole farm"
          icon="fit-to-screen-outline"
          onPress={() => controls.current?.showWholeFarm()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 8, flexDirection: 'row', gap: 4 },
  left: { left: 8 },
  right: { right: 8 },
});
