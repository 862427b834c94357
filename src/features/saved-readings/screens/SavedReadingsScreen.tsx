import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { CardFan } from '@/components/cards/CardFan';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { StateCard } from '@/components/common/StateCard';
import { SearchField } from '@/components/forms/SearchField';
import { ROUTES } from '@/constants/routes';
import { BACK_SLOT } from '@/domain/entities/Deck';
import type { ReadingFilter } from '@/domain/repositories/ReadingRepository';
import { useDefaultDeck } from '@/queries/decks';
import { useSavedReadingCount } from '@/queries/readingLists';
import { commonStrings } from '@/strings/common';
import { savedReadingsStrings } from '@/strings/savedReadings';

import { FilterBar } from '../components/FilterBar';
import { ReadingList } from '../components/ReadingList';

export function SavedReadingsScreen() {
  const router = useRouter();
  const deck = useDefaultDeck();
  const readingCount = useSavedReadingCount().data;
  const [filter, setFilter] = useState<ReadingFilter>({});
  const updateFilter = (changes: ReadingFilter) => setFilter({ ...filter, ...changes });
  const startReading = () => router.navigate(ROUTES.newReading());

  if (readingCount === 0) {
    return (
      <ScrollScreen header={<Header title={savedReadingsStrings.title} />}>
        <StateCard
          illustration={
            <CardFan deck={deck} slots={[BACK_SLOT, BACK_SLOT, BACK_SLOT]} cardWidth={92} />
          }
          title={savedReadingsStrings.emptyTitle}
          message={savedReadingsStrings.emptyMessage}
        >
          <Button icon="add" label={commonStrings.newReading} onPress={startReading} />
        </StateCard>
      </ScrollScreen>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={savedReadingsStrings.title}
          subtitle={readingCount ? savedReadingsStrings.readingCount(readingCount) : undefined}
          actions={
            <IconButton icon="add" label={commonStrings.newReading} onPress={startReading} />
          }
        />
      }
    >
      <View className="gap-3 px-4 pb-2">
        <SearchField
          label={savedReadingsStrings.search}
          value={filter.searchText ?? ''}
          onChangeText={(searchText) => updateFilter({ searchText })}
        />
        <FilterBar filter={filter} onChange={updateFilter} />
      </View>
      <ReadingList filter={filter} onClearFilter={() => setFilter({})} />
    </Screen>
  );
}
