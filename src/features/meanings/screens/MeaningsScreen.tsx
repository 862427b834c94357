import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { StateCard } from '@/components/common/StateCard';
import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import { SearchField } from '@/components/forms/SearchField';
import { CARDS } from '@/content/cards';
import { createSearchIndex, searchCards } from '@/domain/meanings/searchCards';
import { useCardNotes } from '@/queries/cardNotes';
import { useDefaultDeck } from '@/queries/decks';
import { commonStrings } from '@/strings/common';
import { meaningStrings } from '@/strings/meanings';

import { MeaningRow } from '../components/MeaningRow';

export function MeaningsScreen() {
  const deck = useDefaultDeck();
  const { data: notes, isError, refetch } = useCardNotes({ subscribed: useIsFocused() });
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(() => createSearchIndex(CARDS, notes ?? []), [notes]);
  const matches = searchCards(searchIndex, query);

  const header = (
    <>
      <Header title={meaningStrings.title} subtitle={commonStrings.cardCount(matches.length)} />
      <View className="gap-3 px-4 pb-2">
        <SearchField label={meaningStrings.search} value={query} onChangeText={setQuery} />
        {isError && <ErrorBanner message={meaningStrings.notesFailed} onRetry={refetch} />}
      </View>
    </>
  );

  return (
    <ScrollScreen header={header} scrollResetKey={query}>
      {matches.length === 0 && (
        <StateCard
          icon="search"
          title={meaningStrings.noResultsTitle}
          message={meaningStrings.noResultsMessage}
        >
          <Button variant="secondary" label={meaningStrings.showAll} onPress={() => setQuery('')} />
        </StateCard>
      )}
      {matches.map(({ card, field }) => (
        <View key={card.number} className="rounded-2xl border border-border bg-surface px-3 py-1">
          <MeaningRow
            deck={deck}
            card={card}
            field={field}
            personalKeywords={notes?.find((note) => note.cardNumber === card.number)?.keywords}
          />
        </View>
      ))}
    </ScrollScreen>
  );
}
