import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 12;
const TRIGGER_DISTANCE = 64;
const MAX_DISTANCE = 104;

/** A left swipe that calls `onSwipe`. The row always returns, because the list recycles it. */
export function useSwipeGesture(onSwipe: () => void) {
  const distance = useSharedValue(0);

  const gesture = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => distance.set(clamp(-translationX, 0, MAX_DISTANCE)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && -translationX >= TRIGGER_DISTANCE) scheduleOnRN(onSwipe);
      distance.set(withTiming(0));
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, distance.get() / TRIGGER_DISTANCE),
  }));

  return { gesture, rowStyle, indicatorStyle, isActive: () => distance.get() > 0 };
}
