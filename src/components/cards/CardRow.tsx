import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Deck } from '@/domain/entities/Deck';

import { AppText } from '../common/AppText';
import { CardImage } from './CardImage';

const DEFAULT_CARD_WIDTH = 38;

interface CardRowProps {
  deck: Deck;
  cardNumbers: number[];
  title: string;
  text: string;
  overline?: string;
  trailing?: ReactNode;
  cardWidth?: number;
  onPress: () => void;
}

/** A card or a pair of cards beside its reading. */
export function CardRow({ cardWidth = DEFAULT_CARD_WIDTH, ...props }: CardRowProps) {
  const { deck, cardNumbers, title, text, overline, trailing, onPress } = props;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      <View className="flex-row gap-1">
        {cardNumbers.map((cardNumber, index) => (
          <CardImage key={index} deck={deck} slot={cardNumber} width={cardWidth} hasShadow />
        ))}
      </View>
      <View className="flex-1">
        {!!overline && (
          <AppText variant="caption" tone="accent">
            {overline}
          </AppText>
        )}
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="label" tone="muted">
          {text}
        </AppText>
      </View>
      {trailing}
    </Pressable>
  );
}
