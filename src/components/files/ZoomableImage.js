import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { applyPan, applyZoom, IDENTITY_TRANSFORM } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;

/**
 * A local picture that fills its parent, with pinch, double-tap and drag gestures.
 * @param {{ uri: string, title: string, onError: () => void }} props
 */
export function ZoomableImage({ uri, title, onError }) {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { gesture, animatedStyle } = useZoomGesture(viewport);
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) => setViewport(layout)}
      >
        <Animated.View style={[styles.content, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={title}
            source={{ uri }}
            contentFit="contain"
            // A bitmap that is scaled to the view is blurred when zoomed.
            allowDownscaling={false}
            // The disk cache would keep a copy after sign-out.
            cachePolicy="none"
            style={styles.content}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function useZoomGesture(viewport) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const [isZoomed, setIsZoomed] = useState(false);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));

  // Until the picture is zoomed, a drag belongs to the scroll view or the navigator around it.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, viewport));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const factor = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(applyZoom(IDENTITY_TRANSFORM, factor, { x, y }, viewport)));
      scheduleOnRN(setIsZoomed, !isZoomed);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), animatedStyle };
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
