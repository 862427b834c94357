import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';

import { CardImage } from '@/components/cards/CardImage';
import { AppText } from '@/components/common/AppText';
import { TableSurface } from '@/components/common/TableSurface';
import { getCard } from '@/content/cards';
import type { Deck } from '@/domain/entities/Deck';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useTodayKey } from '@/hooks/useTodayKey';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';

import { createWidgetDay } from '../services/createWidgetDays';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

/** Shows today's draw as the widget lays it out. */
export function WidgetSample({ deck }: { deck: Deck }) {
  const day = createWidgetDay(parseISO(useTodayKey()));
  const cardWidth = useContentWidth() * 0.23;

  return (
    <TableSurface
      accessible
      role="img"
      aria-label={day.accessibilityLabel}
      className="items-center gap-2.5 rounded-3xl p-4"
    >
      <AppText variant="overline" tone="highlight" {...TEXT_PROPS}>
        {day.title}
      </AppText>
      <View className="flex-row gap-3.5">
        {day.cardNumbers.map((cardNumber) => (
          <View key={cardNumber} className="items-center gap-1.5">
            <CardImage deck={deck} slot={cardNumber} width={cardWidth} hasShadow />
            <AppText variant="labelStrong" tone="on-table" {...TEXT_PROPS}>
              {getCard(cardNumber).name}
            </AppText>
          </View>
        ))}
      </View>
    </TableSurface>
  );
}
