import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';

import { CardImage } from '@/components/cards/CardImage';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { TableSurface } from '@/components/common/TableSurface';
import { CARD_COUNT, type Card } from '@/domain/entities/Card';
import type { Deck } from '@/domain/entities/Deck';
import { useDefaultDeck } from '@/queries/decks';
import { meaningStrings } from '@/strings/meanings';

import { CardLoader } from '../components/CardLoader';
import { DeckGallery } from '../components/DeckGallery';
import { LargeCardSheet } from '../components/LargeCardSheet';
import { MeaningDetails } from '../components/MeaningDetails';

const CARD_WIDTH_TO_WINDOW_HEIGHT = 0.21;

export function MeaningScreen() {
  return <CardLoader Content={MeaningContent} />;
}

function MeaningContent({ card }: { card: Card }) {
  const router = useRouter();
  const defaultDeck = useDefaultDeck();
  const cardWidth = useWindowDimensions().height * CARD_WIDTH_TO_WINDOW_HEIGHT;
  const [enlargedDeck, setEnlargedDeck] = useState<Deck | null>(null);

  function showNeighbour(offset: number) {
    const cardIndex = (card.number - 1 + offset + CARD_COUNT) % CARD_COUNT;
    router.setParams({ number: String(cardIndex + 1) });
  }

  const actions = (
    <>
      <IconButton
        icon="previous"
        label={meaningStrings.previousCard}
        onPress={() => showNeighbour(-1)}
      />
      <IconButton icon="next" label={meaningStrings.nextCard} onPress={() => showNeighbour(1)} />
    </>
  );

  return (
    <ScrollScreen
      header={<Header title={meaningStrings.title} actions={actions} />}
      scrollResetKey={card.number}
    >
      <Pressable
        role="button"
        aria-label={meaningStrings.enlarge(card.name)}
        onPress={() => setEnlargedDeck(defaultDeck)}
        className="active:opacity-90"
      >
        <TableSurface className="items-center rounded-3xl py-5">
          <CardImage deck={defaultDeck} slot={card.number} width={cardWidth} hasShadow />
        </TableSurface>
      </Pressable>
      <MeaningDetails card={card} />
      <DeckGallery card={card} onPressDeck={setEnlargedDeck} />
      {enlargedDeck && (
        <LargeCardSheet card={card} deck={enlargedDeck} onClose={() => setEnlargedDeck(null)} />
      )}
    </ScrollScreen>
  );
}
