import { useRouter } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ROUTES } from '@/constants/routes';
import type { Deck } from '@/domain/entities/Deck';
import { useDecks, useDefaultDeck } from '@/queries/decks';
import { deckStrings } from '@/strings/decks';

import { DeckListCard } from '../components/DeckListCard';
import { DeckMenuSheet } from '../components/DeckMenuSheet';

export function DecksScreen() {
  const router = useRouter();
  const decks = useDecks();
  const defaultDeckId = useDefaultDeck().id;
  const [menuDeck, setMenuDeck] = useState<Deck | null>(null);
  const customDecks = decks.filter((deck) => !deck.builtIn);
  const hasCustomDecks = customDecks.length > 0;

  const renderDeck = (deck: Deck) => (
    <DeckListCard
      key={deck.id}
      deck={deck}
      isDefault={deck.id === defaultDeckId}
      onPress={() => router.navigate(ROUTES.deck(deck.id))}
      onOpenMenu={() => setMenuDeck(deck)}
    />
  );

  return (
    <ScrollScreen
      header={<Header title={deckStrings.title} subtitle={deckStrings.subtitle} />}
      footer={
        <Button
          icon="add"
          label={deckStrings.newDeck}
          onPress={() => router.navigate(ROUTES.newDeck)}
        />
      }
    >
      {hasCustomDecks && <SectionTitle title={deckStrings.yourDecks} />}
      {customDecks.map(renderDeck)}
      {hasCustomDecks && <SectionTitle title={deckStrings.builtInDecks} />}
      {decks.filter((deck) => deck.builtIn).map(renderDeck)}
      {menuDeck && (
        <DeckMenuSheet deck={menuDeck} hasOpenAction onClose={() => setMenuDeck(null)} />
      )}
    </ScrollScreen>
  );
}
