import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { getItemAt } from '@/domain/getItemAt';
import type { BoardLayout } from '@/domain/layout/fitBoardLayout';

const DEAL_TIMING = { duration: 520, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
/** The fraction of the deal that one card spends moving. The rest staggers the cards. */
const FLIGHT_FRACTION = 0.5;

/** Runs from 0 to 1 once, on the UI thread, and drives every `DealAnimation` of a board. */
export function useDealProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, DEAL_TIMING)), [progress]);
  return progress;
}

interface DealAnimationProps extends PropsWithChildren {
  progress: SharedValue<number>;
  layout: BoardLayout;
  index: number;
}

/** Moves a card from the bottom centre of the board to its position. */
export function DealAnimation({ progress, layout, index, children }: DealAnimationProps) {
  const isMotionReduced = useReducedMotion();
  const { left, top } = getItemAt(layout.offsets, index);
  const distanceX = (layout.width - layout.cardWidth) / 2 - left;
  const distanceY = layout.height - layout.cardHeight / 2 - top;
  const start = (index / layout.offsets.length) * (1 - FLIGHT_FRACTION);

  const style = useAnimatedStyle(() => {
    if (isMotionReduced) return { opacity: progress.get() };
    const flightProgress = Math.min(1, Math.max(0, (progress.get() - start) / FLIGHT_FRACTION));
    const remainingFraction = (1 - flightProgress) ** 3;
    return {
      opacity: Math.min(1, flightProgress * 5),
      transform: [
        { translateX: distanceX * remainingFraction },
        { translateY: distanceY * remainingFraction },
      ],
    };
  });

  return <Animated.View style={style}>{children}</Animated.View>;
}
