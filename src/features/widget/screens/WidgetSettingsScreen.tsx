import { DeckSelector } from '@/components/cards/DeckSelector';
import { AppText } from '@/components/common/AppText';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ErrorBanner, WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { StorageFullError } from '@/domain/errors';
import { useDecks } from '@/queries/decks';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { requestWidgetUpdate, useWidgetStore } from '@/state/widgetStore';
import { widgetStrings } from '@/strings/widget';

import { AddWidgetSteps } from '../components/AddWidgetSteps';
import { WidgetSample } from '../components/WidgetSample';
import { useWidgetDeck } from '../hooks/useWidgetDeck';

export function WidgetSettingsScreen() {
  const { widgetDeckId } = useSettings();
  const chosenDeck = useDecks().find(({ id }) => id === widgetDeckId);
  const deck = useWidgetDeck();
  const update = useUpdateSettings();
  const widgetError = useWidgetStore((state) => state.updateError);
  const isStorageFull = widgetError instanceof StorageFullError;

  return (
    <ScrollScreen
      header={<Header title={widgetStrings.title} />}
      footer={
        update.isError && (
          <WriteErrorBanner error={update.error} onRetry={() => update.mutate(update.variables)} />
        )
      }
    >
      {widgetError && (
        <ErrorBanner
          message={isStorageFull ? widgetStrings.storageFull : widgetStrings.updateFailed}
          onRetry={requestWidgetUpdate}
        />
      )}
      <WidgetSample deck={deck} />
      <AppText tone="muted">{widgetStrings.introduction}</AppText>

      <SectionTitle title={widgetStrings.deck} />
      <DeckSelector
        deckId={deck.id}
        onChange={(deckId) => update.mutate({ widgetDeckId: deckId })}
      />
      {chosenDeck && chosenDeck.id !== deck.id && (
        <AppText variant="label" tone="muted">
          {widgetStrings.incompleteDeck(chosenDeck.name, deck.name)}
        </AppText>
      )}

      <SectionTitle title={widgetStrings.howToAdd} />
      <AddWidgetSteps />
    </ScrollScreen>
  );
}
