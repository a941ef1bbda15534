import { chooseBase } from '@stockbook/domain/map/base';
import type { MapPlace } from '@stockbook/domain/map/places';
import type { FencedLocation } from '@stockbook/domain/model/location';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { MapCanvas } from '@/platform/map/map-canvas';
import { themedStyles } from '@/ui/theme';
import { useTiles } from '../use-base';
import { useScene } from '../use-scene';

const NO_PINS = [] as const;

/** A still picture of boundaries, which lets the page under it scroll. */
export function OutlineMap({ outlines }: { outlines: readonly FencedLocation[] }): ReactElement {
  const styles = useStyles();
  const { tiles, onTilesFail } = useTiles();
  const places = useMemo(() => {
    const list = outlines.map((each, at): MapPlace => ({
      ...each,
      id: String(at),
      type: 'location',
      head: 0,
      stock: [],
    }));
    return new Map(list.map((place) => [place.id, place]));
  }, [outlines]);
  const empty = useScene(places, NO_PINS, 'provider', 'stocking');
  const scene = useMemo(
    () => ({
      ...empty,
      paddocks: empty.paddocks.map((each) => ({ ...each, fill: empty.palette.fills.plain })),
    }),
    [empty],
  );
  return (
    <View style={styles.map}>
      <MapCanvas
        still
        base={chooseBase('provider', tiles)}
        {...{ scene, onTilesFail }}
        onPress={() => undefined}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  map: { height: 280, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colours.rule },
}));
