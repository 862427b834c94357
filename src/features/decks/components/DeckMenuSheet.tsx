import { useRouter } from 'expo-router';
import { useState } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { ErrorBanner, WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { ROUTES } from '@/constants/routes';
import { isDeckComplete, type Deck } from '@/domain/entities/Deck';
import { useDependentReadingCount } from '@/queries/readingLists';
import { deckDeletionStrings, deckStrings } from '@/strings/decks';

import { useDefaultDeckChoice } from '../hooks/useDefaultDeckChoice';
import { DeleteDeckSheet } from './DeleteDeckSheet';
import { MoveReadingsSheet } from './MoveReadingsSheet';

interface DeckMenuSheetProps {
  deck: Deck;
  /** Adds a row that opens the deck, for a screen that does not show it. */
  hasOpenAction?: boolean;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeckMenuSheet({ deck, hasOpenAction, onDeleted, onClose }: DeckMenuSheetProps) {
  const router = useRouter();
  const [step, setStep] = useState<'menu' | 'delete' | 'move'>('menu');
  const { isDefault, makeDefault, error } = useDefaultDeckChoice(deck, onClose);
  const readingCountQuery = useDependentReadingCount({ deckId: deck.id });
  const readingCount = readingCountQuery.data ?? 0;
  const isComplete = isDeckComplete(deck);

  function openRoute(route: string) {
    onClose();
    router.navigate(route);
  }

  function finishDeletion() {
    onClose();
    onDeleted?.();
  }

  if (step === 'move') {
    return <MoveReadingsSheet deckId={deck.id} readingCount={readingCount} onClose={onClose} />;
  }
  if (step === 'delete') {
    return (
      <DeleteDeckSheet
        deck={deck}
        readingCountQuery={readingCountQuery}
        onMoveReadings={() => setStep('move')}
        onDeleted={finishDeletion}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={deck.name} onClose={onClose}>
      <WriteErrorBanner error={error} onRetry={makeDefault} />
      {readingCountQuery.isError && (
        <ErrorBanner
          message={deckDeletionStrings.countFailed}
          onRetry={readingCountQuery.refetch}
        />
      )}
      <RowGroup>
        {hasOpenAction && (
          <ListRow
            icon="decks"
            title={deck.builtIn ? deckStrings.browse : deckStrings.edit}
            onPress={() => openRoute(ROUTES.deck(deck.id))}
          />
        )}
        <ListRow
          icon="defaultDeck"
          title={isDefault ? deckStrings.isDefault : deckStrings.makeDefault}
          description={isComplete ? undefined : deckStrings.needsAllCards}
          onPress={isComplete && !isDefault ? makeDefault : undefined}
        />
        {!deck.builtIn && (
          <ListRow
            icon="edit"
            title={deckStrings.rename}
            onPress={() => openRoute(ROUTES.renameDeck(deck.id))}
          />
        )}
        {!deck.builtIn && readingCount > 0 && (
          <ListRow
            icon="swap"
            title={deckDeletionStrings.moveAction}
            onPress={() => setStep('move')}
          />
        )}
        {!deck.builtIn && (
          <ListRow
            icon="delete"
            title={deckDeletionStrings.action}
            isDestructive
            onPress={() => setStep('delete')}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
