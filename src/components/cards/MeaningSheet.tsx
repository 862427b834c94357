import { useRouter } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { getCard } from '@/content/cards';
import type { Deck } from '@/domain/entities/Deck';
import { useCardNotes } from '@/queries/cardNotes';
import { cardStrings } from '@/strings/cards';

import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { CardImage } from './CardImage';
import { KeywordList } from './KeywordList';
import { PlayingCardBadge } from './PlayingCardBadge';

interface MeaningSheetProps extends PropsWithChildren {
  deck: Deck;
  cardNumber: number;
  onClose: () => void;
}

/** A card's meaning. Its children say what the card means where it lies. */
export function MeaningSheet({ deck, cardNumber, onClose, children }: MeaningSheetProps) {
  const router = useRouter();
  const card = getCard(cardNumber);
  const note = useCardNotes().data?.find((candidate) => candidate.cardNumber === cardNumber);

  function openMeaningScreen() {
    onClose();
    router.push(ROUTES.meaning(cardNumber));
  }

  return (
    <Sheet title={card.name} onClose={onClose}>
      <View className="flex-row gap-4">
        <CardImage deck={deck} slot={cardNumber} width={124} hasShadow />
        <View className="flex-1 gap-2">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <AppText variant="overline" tone="accent">
              {cardStrings.cardNumber(cardNumber)}
            </AppText>
            <PlayingCardBadge playingCard={card.playingCard} />
          </View>
          <KeywordList keywords={card.keywords} personalKeywords={note?.keywords} />
        </View>
      </View>
      <AppText>{card.meaning}</AppText>
      {children}
      <RowGroup>
        {!!note?.text && (
          <ListRow icon="edit" title={cardStrings.yourNotes} description={note.text} />
        )}
        <ListRow icon="timing" title={cardStrings.timing} description={card.timing} />
        <ListRow icon="combinations" title={cardStrings.fullMeaning} onPress={openMeaningScreen} />
      </RowGroup>
    </Sheet>
  );
}
