import { Pressable, Text, useWindowDimensions, View } from 'react-native';

import { CardImage } from '@/components/cards/CardImage';
import { CardOutline } from '@/components/cards/CardOutline';
import { PositionLayer } from '@/components/cards/PositionLayer';
import { TableSurface } from '@/components/common/TableSurface';
import { getCard } from '@/content/cards';
import type { Deck } from '@/domain/entities/Deck';
import type { Reading } from '@/domain/entities/Reading';
import { fitBoardLayout } from '@/domain/layout/fitBoardLayout';
import { useContentWidth } from '@/hooks/useContentWidth';
import { pickStrings } from '@/strings/readings';

/** Larger spreads get more height, so that their positions remain large enough to tap. */
const MAX_COMPACT_CARD_COUNT = 9;

interface PickMiniatureProps {
  deck: Deck;
  reading: Reading;
  activeIndex: number;
  onPressPosition: (index: number) => void;
}

export function PickMiniature({ deck, reading, activeIndex, onPressPosition }: PickMiniatureProps) {
  const { positions } = reading.spread;
  const heightRatio = positions.length > MAX_COMPACT_CARD_COUNT ? 0.29 : 0.17;
  const layout = fitBoardLayout(positions, {
    maxWidth: useContentWidth(),
    maxHeight: useWindowDimensions().height * heightRatio,
    maxCardWidth: 64,
  });
  const { cardWidth, cardHeight } = layout;

  function renderPosition(index: number) {
    const cardNumber = reading.placements[index];
    return (
      <Pressable
        role="button"
        aria-label={
          cardNumber
            ? pickStrings.filledPosition(index + 1, getCard(cardNumber).name)
            : pickStrings.emptyPosition(index + 1)
        }
        onPress={() => onPressPosition(index)}
        className="active:opacity-60"
      >
        {cardNumber ? (
          <CardImage deck={deck} slot={cardNumber} width={cardWidth} />
        ) : (
          <View
            className="items-center justify-center rounded-sm border border-dashed border-on-table-muted"
            style={{ height: cardHeight }}
          >
            <Text
              allowFontScaling={false}
              className="font-text text-on-table"
              style={{ fontSize: Math.min(16, cardWidth * 0.42) }}
            >
              {index + 1}
            </Text>
          </View>
        )}
        {index === activeIndex && <CardOutline cardWidth={cardWidth} />}
      </Pressable>
    );
  }

  return (
    <TableSurface className="items-center py-3 sm:mx-4 sm:rounded-3xl">
      <PositionLayer layout={layout} renderPosition={renderPosition} />
    </TableSurface>
  );
}
