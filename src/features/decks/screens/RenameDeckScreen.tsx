import { Button } from '@/components/common/Button';
import { DiscardSheet } from '@/components/common/DiscardSheet';
import { Header } from '@/components/common/Header';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { updateDeck } from '@/domain/decks/deckRecords';
import type { CustomDeck } from '@/domain/entities/Deck';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/services/useServices';
import { commonStrings } from '@/strings/common';
import { deckStrings } from '@/strings/decks';

import { DeckNameField, useDeckNameForm } from '../components/DeckNameField';
import { useDeckMutation } from '../hooks/useDeckMutation';
import { useRouteDeck } from '../hooks/useRouteDeck';

export function RenameDeckScreen() {
  const deck = useRouteDeck();
  return deck && !deck.builtIn ? <RenameForm deck={deck} /> : <NotFoundScreen />;
}

function RenameForm({ deck }: { deck: CustomDeck }) {
  const services = useServices();
  const goBack = useGoBack();
  const { control, handleSubmit, formState } = useDeckNameForm(deck.name);
  const leaveGuard = useLeaveGuard(formState.isDirty);

  const rename = useDeckMutation(
    (name: string) => updateDeck(services, deck.id, () => ({ name })),
    () => {
      leaveGuard.disable();
      goBack();
    },
  );
  const submit = () => handleSubmit(({ name }) => rename.run(name))();

  return (
    <ScrollScreen
      header={<Header title={deckStrings.renameTitle} />}
      footer={
        <>
          <WriteErrorBanner error={rename.error} onRetry={submit} />
          <Button label={commonStrings.save} isBusy={rename.isPending} onPress={submit} />
        </>
      }
    >
      <DeckNameField control={control} />
      <DiscardSheet
        leaveGuard={leaveGuard}
        title={deckStrings.discardNameTitle}
        message={deckStrings.discardNameMessage}
      />
    </ScrollScreen>
  );
}
