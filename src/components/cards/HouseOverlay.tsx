import { Text, View } from 'react-native';

import { getCard } from '@/content/cards';
import type { Deck } from '@/domain/entities/Deck';

import { CardImage } from './CardImage';

interface HouseOverlayProps {
  deck: Deck;
  houseNumber: number;
  cardWidth: number;
}

/** Lays the house card over a card's top corner, and the house's name over its printed name. */
export function HouseOverlay({ deck, houseNumber, cardWidth }: HouseOverlayProps) {
  return (
    <>
      <View className="absolute left-0 top-0 rounded-br-sm bg-table-edge pb-px pr-px">
        <CardImage deck={deck} slot={houseNumber} width={cardWidth * 0.36} />
      </View>
      <View className="absolute inset-x-0 bottom-0 items-center bg-table-edge">
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          className="font-text-strong text-highlight"
          style={{ fontSize: cardWidth * 0.185, lineHeight: cardWidth * 0.28 }}
        >
          {getCard(houseNumber).name}
        </Text>
      </View>
    </>
  );
}
