import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { BACK_SLOT, type Deck } from '@/domain/entities/Deck';

import { CardImage } from './CardImage';

// Reduce Motion keeps the timing, and replaces the turn with a cross-fade.
const FLIP_TIMING = { duration: 380, reduceMotion: ReduceMotion.Never };

interface FlipCardProps {
  deck: Deck;
  cardNumber: number;
  width: number;
  isFaceUp: boolean;
}

/** A card that turns over when `isFaceUp` changes. */
export function FlipCard({ deck, cardNumber, width, isFaceUp }: FlipCardProps) {
  const faceProgress = useDerivedValue<number>(() => withTiming(isFaceUp ? 1 : 0, FLIP_TIMING));
  const backProgress = useDerivedValue(() => 1 - faceProgress.get());
  const backStyle = useSideStyle(backProgress);
  const faceStyle = useSideStyle(faceProgress);
  return (
    <View>
      <Animated.View style={backStyle}>
        <CardImage deck={deck} slot={BACK_SLOT} width={width} hasShadow />
      </Animated.View>
      <Animated.View style={[{ position: 'absolute' }, faceStyle]}>
        <CardImage deck={deck} slot={cardNumber} width={width} hasShadow />
      </Animated.View>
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
