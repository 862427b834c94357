import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { ROUTES } from '@/constants/routes';
import { listEmptySlots } from '@/domain/decks/slots';
import type { CustomDeck } from '@/domain/entities/Deck';
import { useServices } from '@/services/useServices';
import {
  dismissFinishedImport,
  isImportRunning,
  updateDeckImport,
  useDeckImportStore,
} from '@/state/deckImportStore';
import { commonStrings } from '@/strings/common';
import { importStrings, slotStrings } from '@/strings/decks';

import { useDeckImporter } from '../hooks/useDeckImporter';
import { useRightsGate } from '../hooks/useRightsGate';
import { useSlotSwap } from '../hooks/useSlotSwap';
import { getSlotName } from '../services/slotNames';
import { DeckHeader } from './DeckHeader';
import { DefaultDeckButton } from './DefaultDeckButton';
import { ImageErrorBanner } from './ImageErrorBanner';
import { ImageSourceButtons } from './ImageSourceButtons';
import { ImportProgress } from './ImportProgress';
import { RejectionSheet } from './RejectionSheet';
import { SlotGrid } from './SlotGrid';
import { SlotSheet, type SlotAction } from './SlotSheet';

export function DeckEditor({ deck }: { deck: CustomDeck }) {
  const router = useRouter();
  const { haptics } = useServices();
  const startImport = useDeckImporter();
  const deckImport = useDeckImportStore((state) => state.importsByDeckId[deck.id]);
  const { runWithRights, rightsSheet } = useRightsGate();
  const swap = useSlotSwap(deck.id);
  const [openSlot, setOpenSlot] = useState<number | null>(null);
  const emptySlots = listEmptySlots(deck);
  useEffect(() => () => dismissFinishedImport(deck.id), [deck.id]);

  const importSlots = (slots: number[]) =>
    runWithRights(() => startImport({ deckId: deck.id, slots }));

  function openScanner(route: string) {
    dismissFinishedImport(deck.id);
    runWithRights(() => router.navigate(route));
  }

  function selectSlot(slot: number) {
    if (isImportRunning(deckImport)) haptics.play('ignoredTap');
    else if (swap.sourceSlot === null) setOpenSlot(slot);
    else swap.finish(slot);
  }

  function runSlotAction(action: SlotAction, slot: number) {
    setOpenSlot(null);
    if (action === 'import') importSlots([slot]);
    if (action === 'scan') openScanner(ROUTES.scanSlot(deck.id, slot));
    if (action === 'crop') router.navigate(ROUTES.cropSlot(deck.id, slot));
    if (action === 'swap') swap.start(slot);
  }

  function renderActions() {
    if (deckImport?.status === 'importing' || deckImport?.status === 'cancelling') {
      return <ImportProgress deckId={deck.id} deckImport={deckImport} />;
    }
    if (swap.sourceSlot !== null)
      return <SwapPrompt slot={swap.sourceSlot} onCancel={swap.cancel} />;
    if (emptySlots.length === 0) return <DefaultDeckButton deck={deck} />;
    return (
      <ImageSourceButtons
        isImportBusy={deckImport?.status === 'picking'}
        onImport={() => importSlots(emptySlots)}
        onScan={() => openScanner(ROUTES.scanDeck(deck.id))}
      />
    );
  }

  return (
    <ScrollScreen
      header={<DeckHeader deck={deck} />}
      footer={
        <>
          <ImageErrorBanner
            error={deckImport?.error ?? null}
            fallbackMessage={
              deckImport?.photoCount ? importStrings.failed : importStrings.pickerFailed
            }
          />
          <WriteErrorBanner error={swap.error} onRetry={swap.retry} />
          {renderActions()}
        </>
      }
    >
      <SlotGrid deck={deck} selectedSlot={swap.sourceSlot} onPressSlot={selectSlot} />
      {openSlot !== null && (
        <SlotSheet
          deck={deck}
          slot={openSlot}
          onChangeSlot={setOpenSlot}
          onAction={(action) => runSlotAction(action, openSlot)}
          onClose={() => setOpenSlot(null)}
        />
      )}
      {deckImport?.status === 'finished' && (
        <RejectionSheet
          outcomes={deckImport.outcomes}
          onClose={() => updateDeckImport(deck.id, { outcomes: [] })}
        />
      )}
      {rightsSheet}
    </ScrollScreen>
  );
}

function SwapPrompt({ slot, onCancel }: { slot: number; onCancel: () => void }) {
  return (
    <View className="flex-row items-center gap-4">
      <AppText role="alert" variant="bodyStrong" className="flex-1">
        {slotStrings.swapPrompt(getSlotName(slot))}
      </AppText>
      <Button
        variant="secondary"
        label={commonStrings.cancel}
        onPress={onCancel}
        className="min-w-[104px]"
      />
    </View>
  );
}
