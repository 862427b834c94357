import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Header } from '@/components/common/Header';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Screen } from '@/components/common/Screen';
import { detectCropOutline } from '@/domain/decks/cardOutline';
import type { SlotAddress } from '@/domain/decks/slotImages';
import { parseSlot } from '@/domain/decks/slots';
import type { DeckImage } from '@/domain/entities/Deck';
import { ImageErrorBanner } from '@/features/decks/components/ImageErrorBanner';
import { useRouteDeck } from '@/features/decks/hooks/useRouteDeck';
import { getSlotTitle } from '@/features/decks/services/slotNames';
import { useGoBack } from '@/hooks/useGoBack';
import { useSingleMutation } from '@/hooks/useSingleMutation';
import { useServices } from '@/services/useServices';
import { commonStrings } from '@/strings/common';
import { slotStrings } from '@/strings/decks';
import { scannerStrings } from '@/strings/scanner';
import { PALETTES } from '@/theme/palettes';

import { OutlineEditor } from '../components/OutlineEditor';
import { getOutlineHint, OutlineFooter } from '../components/OutlineFooter';
import { OutlineTools } from '../components/OutlineTools';
import { ScannerTheme } from '../components/ScannerTheme';
import { useOutlineDraft } from '../hooks/useOutlineDraft';

/** Keeps the handles at the corners of the image clear of the system's edge gestures. */
const IMAGE_INSET = 32;

export function CropScreen() {
  const deck = useRouteDeck();
  const slot = parseSlot(useLocalSearchParams<{ slot?: string }>().slot);
  if (!deck || deck.builtIn || slot === undefined) return <NotFoundScreen />;
  const image = deck.imagesBySlot[slot];
  if (!image) return <NotFoundScreen />;
  return (
    <ScannerTheme>
      <CropEditor address={{ deckId: deck.id, slot }} image={image} />
    </ScannerTheme>
  );
}

function CropEditor({ address, image }: { address: SlotAddress; image: DeckImage }) {
  const { imageStorage } = useServices();
  const goBack = useGoBack();
  const draft = useOutlineDraft({
    address,
    source: image.source,
    detectOutline: detectCropOutline,
    onSaved: goBack,
  });
  const loading = useSingleMutation(() => draft.load(imageStorage.getUri(image.fileName)));
  const loadImage = useEffectEvent(() => loading.run());
  useEffect(() => loadImage(), []);

  return (
    <Screen
      header={<Header title={getSlotTitle(address.slot)} subtitle={getOutlineHint(draft)} />}
      footer={
        <OutlineFooter
          draft={draft}
          cancelLabel={commonStrings.cancel}
          confirmLabel={scannerStrings.saveCrop}
          onCancel={goBack}
        />
      }
    >
      <View className="flex-1 justify-center px-4">
        {loading.isPending && (
          <ActivityIndicator aria-label={commonStrings.loading} color={PALETTES.dark.primary} />
        )}
        <ImageErrorBanner
          error={loading.error}
          fallbackMessage={slotStrings.unreadable}
          onRetry={loading.retry}
        />
        {draft.outline && (
          <OutlineEditor
            outline={draft.outline}
            nudgedCornerIndex={draft.nudgedCornerIndex}
            inset={IMAGE_INSET}
            onChange={draft.setOutline}
          />
        )}
      </View>
      <OutlineTools draft={draft}>
        <AppText variant="label" tone="muted">
          {scannerStrings.cropWarning}
        </AppText>
      </OutlineTools>
    </Screen>
  );
}
