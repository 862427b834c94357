import { useEffect, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { FlipCard } from '@/components/cards/FlipCard';
import { MeaningSheet } from '@/components/cards/MeaningSheet';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { TableSurface } from '@/components/common/TableSurface';
import { getCard } from '@/content/cards';
import type { CardPair } from '@/domain/pairing/cardPair';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useDefaultDeck } from '@/queries/decks';
import { pairStrings } from '@/strings/pairs';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';

/** The width of the swap button and the padding beside the cards. */
const RESERVED_WIDTH = 84;
const MAX_CARD_WIDTH_TO_WINDOW_HEIGHT = 0.19;
const REVEAL_DELAY_MS = 80;

export function PairTable({ pair, onSwap }: { pair: CardPair; onSwap: () => void }) {
  const deck = useDefaultDeck();
  const [openCardNumber, setOpenCardNumber] = useState<number | null>(null);
  const cardWidth = Math.min(
    (useContentWidth() - RESERVED_WIDTH) / 2,
    useWindowDimensions().height * MAX_CARD_WIDTH_TO_WINDOW_HEIGHT,
  );

  function renderCard(cardNumber: number, role: string) {
    return (
      <Pressable
        role="button"
        aria-label={pairStrings.cardLabel(getCard(cardNumber).name, role)}
        onPress={() => setOpenCardNumber(cardNumber)}
        className="gap-2.5 self-start active:opacity-80"
        style={{ width: cardWidth }}
      >
        <RevealedCard key={cardNumber} cardNumber={cardNumber} width={cardWidth} />
        <AppText
          variant="overline"
          tone="highlight"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="text-center"
        >
          {role}
        </AppText>
      </Pressable>
    );
  }

  return (
    <TableSurface className="flex-row items-center justify-center gap-1.5 rounded-3xl pb-4 pt-6">
      {renderCard(pair.subjectCardNumber, pairStrings.subject)}
      <View className="pb-6">
        <IconButton icon="swap" label={pairStrings.swap} onPress={onSwap} />
      </View>
      {renderCard(pair.modifierCardNumber, pairStrings.modifier)}
      {openCardNumber !== null && (
        <MeaningSheet
          deck={deck}
          cardNumber={openCardNumber}
          onClose={() => setOpenCardNumber(null)}
        />
      )}
    </TableSurface>
  );
}

/** Mounts face down, then turns over. */
function RevealedCard({ cardNumber, width }: { cardNumber: number; width: number }) {
  const deck = useDefaultDeck();
  const [isFaceUp, setIsFaceUp] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsFaceUp(true), REVEAL_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return <FlipCard deck={deck} cardNumber={cardNumber} width={width} isFaceUp={isFaceUp} />;
}
