import { useRouter } from 'expo-router';
import { Pressable } from 'react-native';

import { CardFan } from '@/components/cards/CardFan';
import { AppText } from '@/components/common/AppText';
import { TableSurface } from '@/components/common/TableSurface';
import { ROUTES } from '@/constants/routes';
import { getCard } from '@/content/cards';
import { drawDailyCards } from '@/domain/daily-draw/drawDailyCards';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useDefaultDeck } from '@/queries/decks';
import { homeStrings } from '@/strings/home';

export function DailyDrawCard({ dateKey }: { dateKey: string }) {
  const router = useRouter();
  const deck = useDefaultDeck();
  const cardWidth = useContentWidth() * 0.285;
  const cardNumbers = drawDailyCards(dateKey).cards;
  const cards = cardNumbers.map(getCard);
  const summary = cards.map((card) => card.summary).join(' · ');

  return (
    <Pressable
      role="button"
      aria-label={homeStrings.todayLabel(cards.map((card) => card.name))}
      accessibilityHint={homeStrings.openToday}
      onPress={() => router.navigate(ROUTES.daily(dateKey))}
      className="active:opacity-90"
    >
      <TableSurface className="items-center rounded-3xl px-2 py-4">
        <AppText variant="overline" tone="highlight" className="pb-1.5">
          {homeStrings.todaysCards}
        </AppText>
        <CardFan deck={deck} slots={cardNumbers} cardWidth={cardWidth} overlap={-0.1} angle={4} />
        <AppText variant="heading" tone="on-table" className="pt-2 text-center">
          {summary.charAt(0).toUpperCase() + summary.slice(1)}
        </AppText>
        <AppText variant="caption" tone="on-table-muted">
          {homeStrings.openToday}
        </AppText>
      </TableSurface>
    </Pressable>
  );
}
