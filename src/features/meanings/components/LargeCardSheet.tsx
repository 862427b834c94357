import { useWindowDimensions, View } from 'react-native';

import { CardImage } from '@/components/cards/CardImage';
import { Sheet } from '@/components/common/Sheet';
import { CARD_ASPECT_RATIO, type Card } from '@/domain/entities/Card';
import type { Deck } from '@/domain/entities/Deck';
import { useContentWidth } from '@/hooks/useContentWidth';
import { meaningStrings } from '@/strings/meanings';

const MAX_WINDOW_HEIGHT_RATIO = 0.7;

interface LargeCardSheetProps {
  card: Card;
  deck: Deck;
  onClose: () => void;
}

export function LargeCardSheet({ card, deck, onClose }: LargeCardSheetProps) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const width = Math.min(useContentWidth(), maxHeight * CARD_ASPECT_RATIO);
  return (
    <Sheet title={meaningStrings.inDeck(card.name, deck.name)} onClose={onClose}>
      <View className="items-center">
        <CardImage deck={deck} slot={card.number} width={width} hasShadow />
      </View>
    </Sheet>
  );
}
