import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { QueryFallback } from '@/components/common/QueryBoundary';
import { StateCard } from '@/components/common/StateCard';
import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import type { ReadingSummary } from '@/domain/entities/Reading';
import type { ReadingFilter } from '@/domain/repositories/ReadingRepository';
import { DeleteReadingSheet } from '@/features/readings/components/DeleteReadingSheet';
import { getReadingTitle } from '@/features/readings/services/getReadingTitle';
import { useSavedReadings } from '@/queries/readingLists';
import { savedReadingsStrings } from '@/strings/savedReadings';
import { GUTTER } from '@/theme/metrics';

import { insertMonthHeadings, type ReadingListItem } from '../services/insertMonthHeadings';
import { ReadingRow } from './ReadingRow';

interface ReadingListProps {
  filter: ReadingFilter;
  onClearFilter: () => void;
}

export function ReadingList({ filter, onClearFilter }: ReadingListProps) {
  const insets = useSafeAreaInsets();
  const query = useSavedReadings(filter);
  const items = useMemo(() => insertMonthHeadings(query.data?.pages.flat() ?? []), [query.data]);
  const [summaryToDelete, setSummaryToDelete] = useState<ReadingSummary | null>(null);
  const closeSheet = () => setSummaryToDelete(null);
  const listRef = useRef<FlashListRef<ReadingListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function loadNextPage() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderItem({ item }: { item: ReadingListItem }) {
    if (item.type === 'reading') {
      return <ReadingRow summary={item.summary} onDelete={setSummaryToDelete} />;
    }
    return (
      <AppText role="heading" variant="overline" tone="accent" className="px-4 pb-3 pt-2">
        {item.title}
      </AppText>
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 pt-2"
      >
        {query.data ? (
          <StateCard
            icon="search"
            title={savedReadingsStrings.noResultsTitle}
            message={savedReadingsStrings.noResultsMessage}
          >
            <Button variant="tinted" label={savedReadingsStrings.showAll} onPress={onClearFilter} />
          </StateCard>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollView>
    );
  }

  return (
    <>
      {query.isError && (
        <View className="px-4 pb-2">
          <ErrorBanner
            message={savedReadingsStrings.refreshFailed}
            onRetry={query.isFetchNextPageError ? loadNextPage : query.refetch}
          />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        // Anchoring would hide the results that a wider filter inserts above the first visible row.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}
      />
      {summaryToDelete && (
        <DeleteReadingSheet
          readingId={summaryToDelete.id}
          readingTitle={getReadingTitle(summaryToDelete)}
          onDeleted={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
