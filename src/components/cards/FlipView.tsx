import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

// Reduce Motion keeps the timing, and replaces the turn with a cross-fade.
const FLIP_TIMING = { duration: 380, reduceMotion: ReduceMotion.Never };

interface FlipViewProps {
  /** Sets the size of the view, and shows until `isFlipped`. */
  firstSide: ReactNode;
  secondSide: ReactNode;
  isFlipped: boolean;
}

/** Two sides of the same size that turn over when `isFlipped` changes. */
export function FlipView({ firstSide, secondSide, isFlipped }: FlipViewProps) {
  const secondProgress = useDerivedValue<number>(() => withTiming(isFlipped ? 1 : 0, FLIP_TIMING));
  const firstProgress = useDerivedValue(() => 1 - secondProgress.get());
  const firstStyle = useSideStyle(firstProgress);
  const secondStyle = useSideStyle(secondProgress);
  return (
    // In a flattened parent, iOS would draw half of a turning side behind the table.
    <View collapsable={false}>
      <Animated.View style={firstStyle}>{firstSide}</Animated.View>
      <Animated.View style={[{ position: 'absolute' }, secondStyle]}>{secondSide}</Animated.View>
    </View>
  );
}

/** A side faces the reader at progress 1, is edge-on at 0.5, and is hidden below that. */
function useSideStyle(progress: Readonly<SharedValue<number>>) {
  const isMotionReduced = useReducedMotion();
  return useAnimatedStyle(() => {
    if (isMotionReduced) return { opacity: progress.get() };
    return {
      opacity: progress.get() > 0.5 ? 1 : 0,
      transform: [{ perspective: 800 }, { rotateY: `${(1 - progress.get()) * 180}deg` }],
    };
  });
}
