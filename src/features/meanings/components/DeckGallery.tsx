import { Pressable, View } from 'react-native';

import { CardImage } from '@/components/cards/CardImage';
import { AppText } from '@/components/common/AppText';
import { SectionTitle } from '@/components/common/SectionTitle';
import type { Card } from '@/domain/entities/Card';
import type { Deck } from '@/domain/entities/Deck';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useDecks } from '@/queries/decks';
import { meaningStrings } from '@/strings/meanings';

const COLUMN_COUNT = 3;
const GAP = 12;

interface DeckGalleryProps {
  card: Card;
  onPressDeck: (deck: Deck) => void;
}

/** One card as every deck that has an image of it draws it. */
export function DeckGallery({ card, onPressDeck }: DeckGalleryProps) {
  const decks = useDecks().filter((deck) => deck.builtIn || deck.imagesBySlot[card.number]);
  const width = Math.floor((useContentWidth() - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT);
  return (
    <View className="gap-2">
      <SectionTitle title={meaningStrings.inEachDeck} />
      <View className="flex-row flex-wrap" style={{ gap: GAP }}>
        {decks.map((deck) => (
          <Pressable
            key={deck.id}
            role="button"
            aria-label={meaningStrings.inDeck(card.name, deck.name)}
            onPress={() => onPressDeck(deck)}
            className="gap-1.5 active:opacity-70"
            style={{ width }}
          >
            <CardImage deck={deck} slot={card.number} width={width} hasShadow />
            <AppText variant="label" tone="muted" numberOfLines={2} className="text-center">
              {deck.name}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
