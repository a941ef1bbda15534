import { DARK } from '@stockbook/domain/look/colours';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/ui/icon-button';

const MOST_SCALE = 8;
const SWIPE = 60;

interface ZoomedPhotoProps {
  uri: string;
  label: string;
  /** A swipe across a photo that is not zoomed: 1 for the next, -1 for the one before. */
  onTurn: (by: number) => void;
}

export function ZoomedPhoto({ uri, label, onTurn }: ZoomedPhotoProps): ReactElement {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const place = (scale: number, x: number, y: number): void => {
    'worklet';
    const slack = (scale - 1) / 2;
    view.set({
      scale,
      x: clamp(x, -width * slack, width * slack),
      y: clamp(y, -height * slack, height * slack),
    });
  };
  /** Keeps still the point that is `fromX` and `fromY` from the frame's centre. */
  const zoom = (by: number, fromX: number, fromY: number): void => {
    'worklet';
    const { scale, x, y } = view.get();
    const next = clamp(scale * by, 1, MOST_SCALE);
    place(next, fromX + ((x - fromX) * next) / scale, fromY + ((y - fromY) * next) / scale);
  };

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      zoom(scaleChange, focalX - width / 2, focalY - height / 2);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(SWIPE / 2)
      .onEnd(({ x, y }) => {
        zoom(view.get().scale > 1 ? 0 : 3, x - width / 2, y - height / 2);
      }),
    Gesture.Pan()
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = view.get();
        place(scale, x + changeX, y + changeY);
      })
      .onEnd(({ translationX }) => {
        const swiped = view.get().scale === 1 && Math.abs(translationX) > SWIPE;
        if (swiped) scheduleOnRN(onTurn, -Math.sign(translationX));
      }),
  );
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.photo, placed]}>
            <Image
              source={uri}
              accessibilityLabel={label}
              contentFit="contain"
              allowDownscaling={false}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton raised label="Zoom out" icon="minus" onPress={() => zoom(0.5, 0, 0)} />
        <IconButton raised label="Zoom in" icon="plus" onPress={() => zoom(2, 0, 0)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: DARK.ground },
  fill: { flex: 1 },
  // A browser would otherwise start dragging the image out of the page.
  photo: { flex: 1, pointerEvents: 'none' },
  buttons: { position: 'absolute', right: 12, bottom: 12, flexDirection: 'row', gap: 8 },
});
