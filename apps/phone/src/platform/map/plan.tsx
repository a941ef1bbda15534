import { LONG_PRESS_MS, paddockAt, wholeFarmBox } from '@stockbook/domain/map/display';
import type { Point } from '@stockbook/domain/map/geometry';
import { type ReactElement, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { TARGET } from '@/ui/theme';
import type { MapCanvasProps } from './canvas-types';
import { HereDot, MarkerArt, usePlacedMarkers } from './marker-art';
import { GridGround, ImageGround } from './plan-ground';
import { type Camera, planeOf, type Size, Viewport } from './viewport';

function Pinned({
  spot: [translateX, translateY],
  ...props
}: ViewProps & { spot: Point }): ReactElement {
  return (
    <View
      {...props}
      style={[styles.pinned, props.style, { transform: [{ translateX }, { translateY }] }]}
    />
  );
}

/** The farm image or the grid, with pan and pinch. It needs no map service, key or signal. */
export function Plan(props: MapCanvasProps & { size: Size }): ReactElement {
  const { ref, base, size, scene, chosenId, here, onPress, onLongPress } = props;
  const plane = useMemo(() => planeOf(base), [base]);
  const [camera, setCamera] = useState<Camera>();
  const viewportAt = (moved: Camera | undefined): Viewport =>
    new Viewport(plane, size, moved ?? Viewport.fitting(plane, size, wholeFarmBox(base, scene)));
  const viewport = viewportAt(camera);
  const placed = usePlacedMarkers(props, plane, viewport.camera.scale);
  useImperativeHandle(ref, () => viewport.controls(setCamera));

  const tap = (spot: Point): void => {
    const distanceTo = (at: Point): number => {
      const [x, y] = viewport.toScreen(at);
      return Math.hypot(x - spot[0], y - spot[1]);
    };
    const [nearest] = placed
      .filter(
        ({ marker, parts }) =>
          (marker.pinId ?? parts[0]?.kind === 'tag') && distanceTo(marker.at) <= TARGET * 0.6,
      )
      .sort((a, b) => distanceTo(a.marker.at) - distanceTo(b.marker.at));
    const at = viewport.fromScreen(spot);
    onPress(nearest?.marker ?? { at, placeId: paddockAt(scene, at) });
  };
  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .withTestId('pan')
        .runOnJS(true)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) =>
          setCamera((from) => viewportAt(from).dragged([changeX, changeY])),
        ),
      Gesture.Pinch()
        .withTestId('pinch')
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) =>
          setCamera((from) => viewportAt(from).zoomed(scaleChange, [focalX, focalY])),
        ),
    ),
    Gesture.LongPress()
      .withTestId('long-press')
      .runOnJS(true)
      .minDuration(LONG_PRESS_MS)
      .onStart(({ x, y }) => {
        // Holds the view still, where the new pin would change what "the whole farm" is.
        setCamera(viewport.camera);
        onLongPress?.(viewport.fromScreen([x, y]));
      }),
    Gesture.Tap()
      .withTestId('tap')
      .runOnJS(true)
      .onStart(({ x, y }) => tap([x, y])),
  );

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {base.kind === 'image' ? (
            <ImageGround {...{ base, viewport }} />
          ) : (
            <GridGround {...{ scene, chosenId, viewport }} />
          )}
          {placed.map(({ marker, parts }) => (
            <Pinned
              key={marker.id}
              spot={viewport.toScreen(marker.at)}
              style={{ zIndex: parts.length }}
              accessible
              role="button"
              aria-label={marker.spoken}
              accessibilityActions={[{ name: 'activate' }]}
              onAccessibilityAction={() => onPress(marker)}
            >
              <MarkerArt
                {...{ marker, parts }}
                palette={scene.palette}
                chosen={marker.placeId === chosenId}
              />
            </Pinned>
          ))}
          {here && (
            <Pinned spot={viewport.toScreen(here)} style={styles.onTop}>
              <HereDot palette={scene.palette} />
            </Pinned>
          )}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  pinned: {
    position: 'absolute',
    left: -TARGET / 2,
    top: -TARGET / 2,
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onTop: { zIndex: 4 },
});
