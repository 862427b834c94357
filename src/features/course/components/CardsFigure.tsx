import { Pressable, View } from 'react-native';

import { CardImage } from '@/components/cards/CardImage';
import { getLabelHeight, PositionLabel } from '@/components/cards/PositionLabel';
import { PositionLayer } from '@/components/cards/PositionLayer';
import { getCard } from '@/content/cards';
import type { CardsBlock } from '@/domain/entities/Lesson';
import { getItemAt } from '@/domain/getItemAt';
import { createLineCells } from '@/domain/layout/createCells';
import { fitBoardLayout } from '@/domain/layout/fitBoardLayout';
import { useDefaultDeck } from '@/queries/decks';

import { useFigureConstraints } from '../hooks/useFigureConstraints';
import { Figure } from './Figure';

interface CardsFigureProps {
  block: CardsBlock;
  onOpenCard: (cardNumber: number) => void;
}

export function CardsFigure({ block, onOpenCard }: CardsFigureProps) {
  const deck = useDefaultDeck();
  const layout = fitBoardLayout(createLineCells(block.cards.length), {
    ...useFigureConstraints(),
    labelHeight: getLabelHeight(1),
  });

  function renderCard(index: number) {
    const card = getCard(getItemAt(block.cards, index));
    return (
      <View>
        <Pressable
          role="button"
          aria-label={card.name}
          onPress={() => onOpenCard(card.number)}
          className="active:opacity-70"
        >
          <CardImage deck={deck} slot={card.number} width={layout.cardWidth} hasShadow />
        </Pressable>
        <PositionLabel label={card.name} lineCount={1} layout={layout} />
      </View>
    );
  }

  return (
    <Figure caption={block.caption}>
      <PositionLayer layout={layout} renderPosition={renderCard} />
    </Figure>
  );
}
