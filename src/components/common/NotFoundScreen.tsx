import { useRouter } from 'expo-router';

import { ROUTES } from '@/constants/routes';
import { BACK_SLOT } from '@/domain/entities/Deck';
import { useDefaultDeck } from '@/queries/decks';
import { commonStrings } from '@/strings/common';
import { errorStrings } from '@/strings/errors';

import { CardFan } from '../cards/CardFan';
import { Button } from './Button';
import { Header } from './Header';
import { ScrollScreen } from './ScrollScreen';
import { StateCard } from './StateCard';

export function NotFoundScreen() {
  const router = useRouter();
  const deck = useDefaultDeck();
  return (
    <ScrollScreen header={<Header title={commonStrings.appName} />}>
      <StateCard
        illustration={<CardFan deck={deck} slots={[BACK_SLOT, 6, BACK_SLOT]} cardWidth={92} />}
        title={errorStrings.notFoundTitle}
        message={errorStrings.notFoundMessage}
      >
        <Button label={errorStrings.goHome} onPress={() => router.dismissTo(ROUTES.home)} />
      </StateCard>
    </ScrollScreen>
  );
}
