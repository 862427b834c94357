import { useRef, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { detectScanOutline } from '@/domain/decks/cardOutline';
import type { CustomDeck } from '@/domain/entities/Deck';
import { ImageErrorBanner } from '@/features/decks/components/ImageErrorBanner';
import { getSlotName, getSlotTitle } from '@/features/decks/services/slotNames';
import { useSingleMutation } from '@/hooks/useSingleMutation';
import type { CameraHandle } from '@/services/Camera';
import { useServices } from '@/services/useServices';
import { scannerStrings } from '@/strings/scanner';

import { useOutlineDraft } from '../hooks/useOutlineDraft';
import { CaptureControls } from './CaptureControls';
import { OutlineEditor } from './OutlineEditor';
import { getOutlineHint, OutlineFooter } from './OutlineFooter';
import { OutlineTools } from './OutlineTools';
import { ScanProgress } from './ScanProgress';
import { Viewfinder } from './Viewfinder';

interface ScanSessionProps {
  deck: CustomDeck;
  slot: number;
  nextSlot: number | undefined;
  /** Called when `slot` has been saved or skipped. */
  onAdvance: () => void;
  onRescan: (slot: number) => void;
  onCameraError: () => void;
}

/** Captures `slot` and lets the user adjust its outline. The camera runs throughout. */
export function ScanSession(props: ScanSessionProps) {
  const { deck, slot, nextSlot, onAdvance, onRescan, onCameraError } = props;
  const { temporaryPhotos, haptics } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const draft = useOutlineDraft({
    address: { deckId: deck.id, slot },
    source: 'scanned',
    detectOutline: detectScanOutline,
    onSaved: finishSlot,
  });
  const { outline } = draft;

  const capture = useSingleMutation(async () => {
    const uri = await cameraRef.current?.capturePhoto();
    if (uri) await draft.load(uri).finally(() => temporaryPhotos.deleteFile(uri));
  });

  function finishSlot() {
    haptics.play('pick');
    AccessibilityInfo.announceForAccessibility(scannerStrings.saved(getSlotName(slot)));
    // After the last slot, the photo stays while the screen closes.
    if (nextSlot !== undefined) draft.discard();
    onAdvance();
  }

  const footer = outline ? (
    <OutlineFooter
      draft={draft}
      cancelLabel={scannerStrings.retake}
      confirmLabel={scannerStrings.confirm}
      onCancel={draft.discard}
    />
  ) : (
    <>
      <ImageErrorBanner error={capture.error} fallbackMessage={scannerStrings.captureFailed} />
      <CaptureControls
        isCameraReady={isCameraReady}
        isCapturing={capture.isPending}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onCapture={capture.run}
        onSkip={onAdvance}
      />
    </>
  );
  const hint = outline ? getOutlineHint(draft) : scannerStrings.frameHint;

  return (
    <Screen header={<Header title={getSlotTitle(slot)} subtitle={hint} />} footer={footer}>
      <View className="flex-1">
        <View aria-hidden={outline !== null} collapsable={false} className="flex-1">
          <Viewfinder
            ref={cameraRef}
            label={scannerStrings.cameraView(getSlotName(slot))}
            isTorchOn={isTorchOn}
            onReady={() => setIsCameraReady(true)}
            onError={onCameraError}
          />
        </View>
        {outline && (
          <View className="absolute inset-0 bg-background">
            <OutlineEditor
              outline={outline}
              nudgedCornerIndex={draft.nudgedCornerIndex}
              onChange={draft.setOutline}
            />
          </View>
        )}
      </View>
      <OutlineTools draft={draft}>
        <ScanProgress
          deck={deck}
          slot={slot}
          nextSlot={nextSlot}
          canRescan={!outline && !capture.isPending}
          onRescan={onRescan}
        />
      </OutlineTools>
    </Screen>
  );
}
