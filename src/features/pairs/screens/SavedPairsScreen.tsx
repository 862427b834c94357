import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardFan } from '@/components/cards/CardFan';
import { getPairTitle, PairRow } from '@/components/cards/PairRow';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { StateCard } from '@/components/common/StateCard';
import { ROUTES } from '@/constants/routes';
import { BACK_SLOT } from '@/domain/entities/Deck';
import type { SavedPair } from '@/domain/entities/SavedPair';
import { useDefaultDeck } from '@/queries/decks';
import { useSavedPairs } from '@/queries/savedPairs';
import { pairStrings } from '@/strings/pairs';
import { GUTTER } from '@/theme/metrics';

import { DeletePairSheet } from '../components/DeletePairSheet';

export function SavedPairsScreen() {
  const pairsQuery = useSavedPairs();
  const [pairToDelete, setPairToDelete] = useState<SavedPair | null>(null);
  return (
    <>
      {pairsQuery.data?.length ? (
        <SavedPairList pairs={pairsQuery.data} onDelete={setPairToDelete} />
      ) : (
        <ScrollScreen header={<Header title={pairStrings.savedPairs} />}>
          <QueryBoundary query={pairsQuery}>{() => <EmptyState />}</QueryBoundary>
        </ScrollScreen>
      )}
      {pairToDelete && (
        <DeletePairSheet pair={pairToDelete} onClose={() => setPairToDelete(null)} />
      )}
    </>
  );
}

interface SavedPairListProps {
  pairs: SavedPair[];
  onDelete: (pair: SavedPair) => void;
}

function SavedPairList({ pairs, onDelete }: SavedPairListProps) {
  const insets = useSafeAreaInsets();

  function renderPair({ item: pair }: { item: SavedPair }) {
    return (
      <View className="mb-3 flex-row items-center gap-2 rounded-2xl border border-border bg-surface px-3 py-1.5">
        <View className="flex-1">
          <PairRow pair={pair} />
        </View>
        <IconButton
          icon="delete"
          label={pairStrings.deletePair(getPairTitle(pair))}
          onPress={() => onDelete(pair)}
        />
      </View>
    );
  }

  return (
    <Screen
      header={
        <Header title={pairStrings.savedPairs} subtitle={pairStrings.pairCount(pairs.length)} />
      }
    >
      <FlashList
        data={pairs}
        keyExtractor={(pair) => pair.id}
        renderItem={renderPair}
        // A pair that is saved while this screen is in the stack must appear at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom }}
      />
    </Screen>
  );
}

function EmptyState() {
  const router = useRouter();
  const deck = useDefaultDeck();
  return (
    <StateCard
      illustration={<CardFan deck={deck} slots={[BACK_SLOT, BACK_SLOT]} cardWidth={92} />}
      title={pairStrings.emptyTitle}
      message={pairStrings.emptyMessage}
    >
      <Button
        icon="shuffle"
        label={pairStrings.drawPair}
        onPress={() => router.dismissTo(ROUTES.pairing)}
      />
    </StateCard>
  );
}
