import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../theme';
import { CenteredStatus } from './CenteredStatus';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** An image that fills its parent. Pinching and double-tapping zoom, and dragging pans. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const center = useSharedValue({ x: 0, y: 0 });
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  function clampOffset(scale: number, x: number, y: number) {
    'worklet';
    const maxX = center.value.x * (scale - 1);
    const maxY = center.value.y * (scale - 1);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the part of the image under the focal point in place. */
  function calculateZoom(requestedScale: number, focalX: number, focalY: number) {
    'worklet';
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const ratio = scale / zoom.value.scale;
    return clampOffset(
      scale,
      zoom.value.x * ratio + (focalX - center.value.x) * (1 - ratio),
      zoom.value.y * ratio + (focalY - center.value.y) * (1 - ratio),
    );
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(calculateZoom(zoom.value.scale * scaleChange, focalX, focalY));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      zoom.set(clampOffset(zoom.value.scale, zoom.value.x + changeX, zoom.value.y + changeY));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      'worklet';
      const target = calculateZoom(zoom.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y);
      zoom.set(withTiming(target, { duration: ANIMATION_DURATION_MS }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: zoom.value.x },
      { translateY: zoom.value.y },
      { scale: zoom.value.scale },
    ],
  }));

  if (uri === undecodableUri) {
    return (
      <CenteredStatus
        icon="image-outline"
        tone="neutral"
        title="Can’t show this image"
        message="It is damaged, or in a format that this phone can’t open."
      />
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          center.set({ x: layout.width / 2, y: layout.height / 2 })
        }
        style={styles.frame}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            // Android would otherwise decode only as many pixels as the unzoomed view has.
            resizeMethod="scale"
            onError={() => setUndecodableUri(uri)}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
