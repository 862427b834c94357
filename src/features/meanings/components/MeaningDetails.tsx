import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { KeywordList } from '@/components/cards/KeywordList';
import { PlayingCardBadge } from '@/components/cards/PlayingCardBadge';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import { ROUTES } from '@/constants/routes';
import type { Card } from '@/domain/entities/Card';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCardNotes } from '@/queries/cardNotes';
import { cardStrings } from '@/strings/cards';
import { meaningStrings } from '@/strings/meanings';

export function MeaningDetails({ card }: { card: Card }) {
  const router = useRouter();
  const { data: notes, isError, refetch } = useCardNotes();
  const note = notes?.find(({ cardNumber }) => cardNumber === card.number);
  const hasNote = !!note && (note.text !== '' || note.keywords.length > 0);
  useAnnouncement(card.name);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="overline" tone="accent">
            {cardStrings.cardNumber(card.number)}
          </AppText>
          <AppText role="heading" variant="display">
            {card.name}
          </AppText>
          {card.aliases.length > 0 && (
            <AppText variant="label" tone="muted">
              {meaningStrings.aliases(card.aliases)}
            </AppText>
          )}
        </View>
        <PlayingCardBadge playingCard={card.playingCard} />
      </View>
      <KeywordList keywords={card.keywords} personalKeywords={note?.keywords} />
      <AppText>{card.meaning}</AppText>
      {isError && <ErrorBanner message={meaningStrings.notesFailed} onRetry={refetch} />}
      <RowGroup>
        <ListRow icon="timing" title={cardStrings.timing} description={card.timing} />
        <ListRow
          icon="combinations"
          title={meaningStrings.withOtherCards}
          onPress={() => router.navigate(ROUTES.combinations(card.number))}
        />
        <View>
          <ListRow
            icon="edit"
            title={cardStrings.yourNotes}
            value={notes && (hasNote ? meaningStrings.edit : meaningStrings.add)}
            onPress={() => router.navigate(ROUTES.cardNotes(card.number))}
          />
          {!!note?.text && (
            <AppText selectable className="pb-4">
              {note.text}
            </AppText>
          )}
        </View>
      </RowGroup>
    </>
  );
}
