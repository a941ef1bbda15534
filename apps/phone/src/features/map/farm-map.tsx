import type { MapPreferences } from '@stockbook/device/map/preferences';
import { layerOf, type MapBase } from '@stockbook/domain/map/base';
import type { MapControls } from '@stockbook/domain/map/display';
import type { Point } from '@stockbook/domain/map/geometry';
import type { ShadeBy } from '@stockbook/domain/map/shading';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MapCanvas } from '@/platform/map/map-canvas';
import { currentPosition } from '@/platform/position';
import { useHeld } from '@/services/farm';
import { themedStyles, useIsWide } from '@/ui/theme';
import { FirstSteps } from './first-steps';
import { MapButtons } from './map-buttons';
import { MapKey } from './map-key';
import { PlaceCard } from './place-card';
import { PlaceList, PlacePicker } from './place-picker';
import { type TaskState, useTaskSteps } from './task';
import { TaskPrompt } from './task-prompt';
import type { FarmBase } from './use-base';
import { useScene } from './use-scene';

interface FarmMapProps extends FarmBase, TaskState {
  base: MapBase;
  shadeBy: ShadeBy;
  prefer: (changed: MapPreferences) => void;
}

/** On a screen shorter than this, the buttons would cover what a paddock's card leaves of the map. */
const SHORT_SCREEN = 700;

export function FarmMap(props: FarmMapProps): ReactElement {
  const { base, places, task, setTask, shadeBy, prefer, notice, onTilesFail } = props;
  const styles = useStyles();
  const layer = layerOf(base);
  const scene = useScene(places, useHeld('mapPins'), layer, shadeBy);
  const steps = useTaskSteps(props, layer);
  const controls = useRef<MapControls>(undefined);
  const [here, setHere] = useState<Point>();
  const [keyHeight, setKeyHeight] = useState(0);
  const place = places.get(task.placeId ?? '');
  const wide = useIsWide();
  const cramped =
    useWindowDimensions().height < SHORT_SCREEN &&
    !wide &&
    task.doing === 'viewing' &&
    place !== undefined;

  const paddockCount = scene.paddocks.length;
  const choosingDestination = task.doing === 'movingStock';
  useEffect(() => controls.current?.showWholeFarm(), [paddockCount, choosingDestination, wide]);
  const revealAbove = (cardHeight: number, pinId?: string): void => {
    const marker = scene.markers.find((each) =>
      pinId ? each.pinId === pinId : each.placeId === place?.id,
    );
    if (marker) controls.current?.reveal(marker.at, wide ? 0 : Math.max(0, cardHeight - keyHeight));
  };
  const locate = async (): Promise<void> => {
    const position = await currentPosition();
    setHere(position);
    controls.current?.centreOn(position);
  };

  return (
    <View style={[styles.fill, wide && styles.across]}>
      <View style={styles.map}>
        <MapCanvas
          ref={controls}
          {...{ base, scene, onTilesFail }}
          chosenId={task.placeId}
          here={layer === 'provider' ? here : undefined}
          onPress={steps.press}
          onLongPress={(at) => setTask({ doing: 'linkingPin', at })}
        />
        {!cramped && (
          <MapButtons controls={controls} onLocate={layer === 'provider' ? locate : undefined} />
        )}
      </View>
      <View
        onLayout={({ nativeEvent }) => setKeyHeight(nativeEvent.layout.height)}
        style={[styles.key, wide && styles.side]}
      >
        <TaskPrompt {...{ task, setTask, places }}>
          {layer === 'provider' && !scene.bounds ? (
            <FirstSteps
              hasImage={props.hasImage}
              prefer={prefer}
              onAddPin={() => setTask({ doing: 'placingPin' })}
            />
          ) : (
            <MapKey
              {...{ scene, shadeBy, prefer, notice }}
              onAddPin={() => setTask({ doing: 'placingPin' })}
            />
          )}
        </TaskPrompt>
        {wide && task.doing === 'looking' && <PlaceList {...{ places, setTask }} />}
      </View>
      {task.doing === 'viewing' && place && (
        <View
          key={task.pinId ?? place.id}
          style={[styles.card, wide && [styles.side, styles.sideCard]]}
          onLayout={({ nativeEvent }) => revealAbove(nativeEvent.layout.height, task.pinId)}
        >
          <PlaceCard
            {...{ place, setTask }}
            pinId={task.pinId ?? scene.markers.find(({ placeId }) => placeId === place.id)?.pinId}
            onMap={scene.markers.some(({ placeId }) => placeId === place.id)}
          />
        </View>
      )}
      <PlacePicker {...{ task, setTask, places, steps, scene }} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  side: { width: 360, maxHeight: '100%', borderLeftWidth: 1, borderLeftColor: colours.rule },
  sideCard: { top: 0, left: 'auto' },
  map: { flex: 1, borderTopWidth: 1, borderColor: colours.rule },
  key: {
    maxHeight: '60%',
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  card: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '75%',
    borderTopWidth: 2,
    borderColor: colours.green,
    backgroundColor: colours.surface,
  },
}));
