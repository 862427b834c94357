import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.4;
const DOUBLE_TAP_DELAY_MS = 220;

function clampOffset(offset: number, viewportSize: number, contentScale: number) {
  'worklet';
  const limit = (viewportSize * (contentScale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

function recordTime(time: SharedValue<number>) {
  'worklet';
  time.set(Date.now());
}

/** Pinch, pan and double-tap zoom for content that fills a viewport of the given size. */
export function useZoomGesture(width: number, height: number) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const lastGestureTime = useSharedValue(0);

  /** Returns the offsets that keep the content under (x, y) still when zooming to `nextScale`. */
  function getZoomOffsets(nextScale: number, x: number, y: number) {
    'worklet';
    const ratio = nextScale / scale.get();
    const focalX = x - width / 2;
    const focalY = y - height / 2;
    return {
      x: clampOffset(focalX + (offsetX.get() - focalX) * ratio, width, nextScale),
      y: clampOffset(focalY + (offsetY.get() - focalY) * ratio, height, nextScale),
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const offsets = getZoomOffsets(nextScale, focalX, focalY);
    offsetX.set(offsets.x);
    offsetY.set(offsets.y);
    scale.set(nextScale);
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    })
    .onEnd(() => recordTime(lastGestureTime));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offsets = getZoomOffsets(nextScale, x, y);
      offsetX.set(withTiming(offsets.x));
      offsetY.set(withTiming(offsets.y));
      scale.set(withTiming(nextScale));
      recordTime(lastGestureTime);
    });

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), style, lastGestureTime };
}
