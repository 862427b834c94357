import { BACK_SLOT, countDeckCards, isDeckComplete } from '@/domain/entities/Deck';
import { useDecks } from '@/queries/decks';
import { cardStrings } from '@/strings/cards';

import { AppText } from '../common/AppText';
import { HorizontalScroller } from '../common/HorizontalScroller';
import { SelectableCard } from '../forms/SelectableCard';
import { CardFan } from './CardFan';

const COVER_SLOTS = [BACK_SLOT, 2];

interface DeckSelectorProps {
  deckId: string;
  excludedDeckId?: string;
  onChange: (deckId: string) => void;
}

/** Lists every deck. An incomplete deck shows its card count and cannot be chosen. */
export function DeckSelector({ deckId, excludedDeckId, onChange }: DeckSelectorProps) {
  const decks = useDecks().filter((deck) => deck.id !== excludedDeckId);
  return (
    <HorizontalScroller>
      {decks.map((deck) => (
        <SelectableCard
          key={deck.id}
          label={deck.name}
          isSelected={deck.id === deckId}
          disabled={!isDeckComplete(deck)}
          onPress={() => onChange(deck.id)}
          className="min-w-[108px] max-w-[168px] items-center gap-1"
        >
          <CardFan deck={deck} slots={COVER_SLOTS} cardWidth={48} angle={14} />
          <AppText variant="labelStrong" numberOfLines={1} className="max-w-full">
            {deck.name}
          </AppText>
          {!isDeckComplete(deck) && (
            <AppText variant="caption">{cardStrings.incompleteDeck(countDeckCards(deck))}</AppText>
          )}
        </SelectableCard>
      ))}
    </HorizontalScroller>
  );
}
