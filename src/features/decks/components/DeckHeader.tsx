import { useState } from 'react';
import { View } from 'react-native';

import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { CARD_COUNT } from '@/domain/entities/Card';
import { countDeckCards, isDeckComplete, type Deck } from '@/domain/entities/Deck';
import { useGoBack } from '@/hooks/useGoBack';
import { commonStrings } from '@/strings/common';
import { deckStrings } from '@/strings/decks';

import { describeDeck } from '../services/describeDeck';
import { DeckMenuSheet } from './DeckMenuSheet';

export function DeckHeader({ deck }: { deck: Deck }) {
  const goBack = useGoBack();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Header
        title={deck.name}
        subtitle={describeDeck(deck)}
        actions={
          !deck.builtIn && (
            <IconButton
              icon="more"
              label={commonStrings.more}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      {!isDeckComplete(deck) && (
        <View className="px-4 pb-2">
          <ProgressBar
            label={deckStrings.progress}
            value={countDeckCards(deck)}
            maximum={CARD_COUNT}
          />
        </View>
      )}
      {isMenuOpen && (
        <DeckMenuSheet deck={deck} onDeleted={goBack} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
