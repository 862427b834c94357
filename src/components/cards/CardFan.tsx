import { View } from 'react-native';

import type { Deck } from '@/domain/entities/Deck';

import { CardImage } from './CardImage';

interface CardFanProps {
  deck: Deck;
  slots: number[];
  cardWidth: number;
  /** The fraction of each card that the next one covers. A negative value leaves a gap. */
  overlap?: number;
  /** Degrees between neighbouring cards. */
  angle?: number;
}

export function CardFan({ deck, slots, cardWidth, overlap = 0.45, angle = 9 }: CardFanProps) {
  const centerIndex = (slots.length - 1) / 2;
  return (
    <View aria-hidden className="flex-row justify-center" style={{ padding: cardWidth * 0.06 }}>
      {slots.map((slot, index) => (
        <View
          key={index}
          style={{
            marginLeft: index === 0 ? 0 : -cardWidth * overlap,
            transform: [
              { translateY: Math.abs(index - centerIndex) * cardWidth * 0.04 },
              { rotate: `${(index - centerIndex) * angle}deg` },
            ],
          }}
        >
          <CardImage deck={deck} slot={slot} width={cardWidth} hasShadow />
        </View>
      ))}
    </View>
  );
}
