import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Skeleton } from '@/components/common/Skeleton';
import { StateCard } from '@/components/common/StateCard';
import { ROUTES } from '@/constants/routes';
import { listScanSlots, parseSlot } from '@/domain/decks/slots';
import type { CustomDeck } from '@/domain/entities/Deck';
import { RightsSheet } from '@/features/decks/components/RightsSheet';
import { useDeckImporter } from '@/features/decks/hooks/useDeckImporter';
import { useRouteDeck } from '@/features/decks/hooks/useRouteDeck';
import { useSettings } from '@/queries/settings';
import { commonStrings } from '@/strings/common';
import { scannerStrings } from '@/strings/scanner';

import { CameraNotice } from '../components/CameraNotice';
import { ScannerTheme } from '../components/ScannerTheme';
import { ScanSession } from '../components/ScanSession';
import { useCameraPermission } from '../hooks/useCameraPermission';

export function ScannerScreen() {
  const deck = useRouteDeck();
  const startSlot = parseSlot(useLocalSearchParams<{ slot?: string }>().slot);
  if (!deck || deck.builtIn) return <NotFoundScreen />;
  return (
    <ScannerTheme>
      <Scanner deck={deck} startSlot={startSlot} />
    </ScannerTheme>
  );
}

function Scanner({ deck, startSlot }: { deck: CustomDeck; startSlot: number | undefined }) {
  const router = useRouter();
  const startImport = useDeckImporter();
  const { rightsAcknowledged } = useSettings();
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [remainingSlots, setRemainingSlots] = useState(() => listScanSlots(deck, startSlot));
  const [slot, nextSlot] = remainingSlots;

  const returnToDeck = () => router.dismissTo(ROUTES.deck(deck.id));

  function importInstead() {
    returnToDeck();
    void startImport({ deckId: deck.id, slots: remainingSlots });
  }

  if (slot !== undefined && rightsAcknowledged && permission === 'granted' && !hasCameraFailed) {
    return (
      <ScanSession
        deck={deck}
        slot={slot}
        nextSlot={nextSlot}
        onAdvance={() =>
          nextSlot === undefined ? returnToDeck() : setRemainingSlots(remainingSlots.slice(1))
        }
        onRescan={(previousSlot) =>
          setRemainingSlots([...new Set([previousSlot, ...remainingSlots])])
        }
        onCameraError={() => setHasCameraFailed(true)}
      />
    );
  }

  function renderNotice() {
    if (!rightsAcknowledged) return <RightsSheet onClose={returnToDeck} />;
    if (slot === undefined) {
      const { completeTitle, completeMessage } = scannerStrings;
      return (
        <StateCard icon="check" title={completeTitle} message={completeMessage}>
          <Button label={commonStrings.done} onPress={returnToDeck} />
        </StateCard>
      );
    }
    if (permission === null) return <Skeleton />;
    return (
      <CameraNotice
        problem={permission === 'granted' ? 'unavailable' : permission}
        onRequestPermission={requestPermission}
        onRetry={() => setHasCameraFailed(false)}
        onImport={importInstead}
      />
    );
  }

  return (
    <ScrollScreen header={<Header title={scannerStrings.title} subtitle={deck.name} />}>
      {renderNotice()}
    </ScrollScreen>
  );
}
