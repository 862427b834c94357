import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { CardFan } from '@/components/cards/CardFan';
import { AppText } from '@/components/common/AppText';
import { DiscardSheet } from '@/components/common/DiscardSheet';
import { Header } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { TableSurface } from '@/components/common/TableSurface';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { ROUTES } from '@/constants/routes';
import { FALLBACK_DECK } from '@/content/decks';
import { createDeck } from '@/domain/decks/deckRecords';
import { DECK_SLOTS } from '@/domain/decks/slots';
import { BACK_SLOT } from '@/domain/entities/Deck';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/services/useServices';
import { deckStrings } from '@/strings/decks';

import { DeckNameField, useDeckNameForm } from '../components/DeckNameField';
import { ImageSourceButtons } from '../components/ImageSourceButtons';
import { useDeckImporter } from '../hooks/useDeckImporter';
import { useDeckMutation } from '../hooks/useDeckMutation';
import { useRightsGate } from '../hooks/useRightsGate';

const COVER_SLOTS = [BACK_SLOT, 2, 33];

type ImageSource = 'library' | 'camera';

export function NewDeckScreen() {
  const router = useRouter();
  const services = useServices();
  const startImport = useDeckImporter();
  const { runWithRights, rightsSheet } = useRightsGate();
  const { control, handleSubmit, formState } = useDeckNameForm('');
  const leaveGuard = useLeaveGuard(formState.isDirty);

  const creation = useDeckMutation(
    ({ name }: { name: string; source: ImageSource }) => createDeck(services, name),
    (deck, { source }) => {
      router.replace(ROUTES.deck(deck.id));
      if (source === 'camera') router.push(ROUTES.scanDeck(deck.id));
      else void startImport({ deckId: deck.id, slots: DECK_SLOTS });
    },
  );

  const submit = (source: ImageSource) =>
    handleSubmit(({ name }) => runWithRights(() => creation.run({ name, source })))();

  return (
    <ScrollScreen
      header={<Header title={deckStrings.newDeck} />}
      footer={
        <>
          <WriteErrorBanner error={creation.error} onRetry={creation.retry} />
          <ImageSourceButtons onImport={() => submit('library')} onScan={() => submit('camera')} />
        </>
      }
    >
      <TableSurface className="gap-3 rounded-3xl p-4">
        <CardFan deck={FALLBACK_DECK} slots={COVER_SLOTS} cardWidth={76} overlap={0.2} />
        <AppText variant="heading" tone="on-table" className="text-center">
          {deckStrings.newDeckHeading}
        </AppText>
      </TableSurface>
      <DeckNameField control={control} />
      <View>
        <ListRow icon="camera" title={deckStrings.scanTitle} description={deckStrings.scanHint} />
        <ListRow
          icon="image"
          title={deckStrings.importTitle}
          description={deckStrings.importHint}
        />
      </View>
      <AppText variant="label" tone="muted">
        {deckStrings.newDeckMessage}
      </AppText>
      {rightsSheet}
      <DiscardSheet
        leaveGuard={leaveGuard}
        title={deckStrings.discardNameTitle}
        message={deckStrings.discardNameMessage}
      />
    </ScrollScreen>
  );
}
