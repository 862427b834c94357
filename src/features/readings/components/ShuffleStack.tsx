import { useEffect } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { CardImage } from '@/components/cards/CardImage';
import { AppText } from '@/components/common/AppText';
import { TableSurface } from '@/components/common/TableSurface';
import { CARD_ASPECT_RATIO } from '@/domain/entities/Card';
import { BACK_SLOT, type Deck } from '@/domain/entities/Deck';
import { useServices } from '@/services/useServices';
import { shuffleStrings } from '@/strings/readings';

/** Each card's distance from the middle of the fan. */
const FAN_OFFSETS = [-2.5, -1.5, -0.5, 0.5, 1.5, 2.5];

function createRiffle() {
  const easing = Easing.inOut(Easing.quad);
  const timing = { duration: 260, easing, reduceMotion: ReduceMotion.Never };
  return withSequence(ReduceMotion.Never, withTiming(1, timing), withTiming(0, timing));
}

export function ShuffleStack({ deck }: { deck: Deck }) {
  const { haptics } = useServices();
  const cardWidth = Math.min(190, useWindowDimensions().height * 0.175);
  const splitProgress = useSharedValue(0);
  useEffect(() => splitProgress.set(createRiffle()), [splitProgress]);

  function riffleCards() {
    haptics.play('shuffle');
    splitProgress.set(createRiffle());
  }

  return (
    <Pressable role="button" aria-label={shuffleStrings.shuffleDeck} onPress={riffleCards}>
      <TableSurface className="items-center gap-8 rounded-3xl px-4 pb-4 pt-9">
        <View style={{ width: cardWidth, height: cardWidth / CARD_ASPECT_RATIO }}>
          {FAN_OFFSETS.map((fanOffset, index) => (
            <StackCard
              key={fanOffset}
              deck={deck}
              width={cardWidth}
              fanOffset={fanOffset}
              side={index % 2 === 0 ? -1 : 1}
              splitProgress={splitProgress}
            />
          ))}
        </View>
        <AppText variant="label" tone="on-table-muted" className="text-center">
          {shuffleStrings.hint}
        </AppText>
      </TableSurface>
    </Pressable>
  );
}

interface StackCardProps {
  deck: Deck;
  width: number;
  fanOffset: number;
  /** The half of the split deck that the card joins: -1 for left, 1 for right. */
  side: number;
  splitProgress: SharedValue<number>;
}

function StackCard({ deck, width, fanOffset, side, splitProgress }: StackCardProps) {
  const isMotionReduced = useReducedMotion();
  const style = useAnimatedStyle(() => {
    const split = isMotionReduced ? 0 : splitProgress.get();
    const fan = fanOffset * (1 - split);
    return {
      opacity: isMotionReduced ? 1 - 0.7 * splitProgress.get() : 1,
      transform: [
        { translateX: width * (0.11 * fan + 0.56 * side * split) },
        { translateY: Math.abs(fan) * 2 - fanOffset * split * 4 },
        { rotate: `${5.5 * fan + 9 * side * split}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute' }, style]}>
      <CardImage deck={deck} slot={BACK_SLOT} width={width} hasShadow />
    </Animated.View>
  );
}
