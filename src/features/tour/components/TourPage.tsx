import { ScrollView, useWindowDimensions, View } from 'react-native';

import { CardFan } from '@/components/cards/CardFan';
import { AppText } from '@/components/common/AppText';
import { TableSurface } from '@/components/common/TableSurface';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useDefaultDeck } from '@/queries/decks';

const FAN_WIDTH_RATIO = 0.8;
const MAX_CARD_WIDTH_TO_WINDOW_HEIGHT = 0.19;

export interface TourPageContent {
  title: string;
  text: string;
  cardNumbers: number[];
  /** As in `CardFan`. */
  overlap: number;
}

interface TourPageProps extends TourPageContent {
  width: number;
  isCurrent: boolean;
}

export function TourPage({ title, text, cardNumbers, overlap, width, isCurrent }: TourPageProps) {
  const deck = useDefaultDeck();
  const fanWidthInCards = 1 + (cardNumbers.length - 1) * (1 - overlap);
  const cardWidth = Math.min(
    (useContentWidth() * FAN_WIDTH_RATIO) / fanWidthInCards,
    useWindowDimensions().height * MAX_CARD_WIDTH_TO_WINDOW_HEIGHT,
  );

  return (
    <View aria-hidden={!isCurrent} className="h-full" style={{ width }}>
      <ScrollView contentContainerClassName="grow gap-5 px-4 pb-4">
        <TableSurface className="grow justify-center rounded-3xl py-4">
          <CardFan deck={deck} slots={cardNumbers} cardWidth={cardWidth} overlap={overlap} />
        </TableSurface>
        <View className="min-h-[156px] gap-2">
          <AppText role="heading" variant="display" className="text-center">
            {title}
          </AppText>
          <AppText tone="muted" className="text-center">
            {text}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
}
