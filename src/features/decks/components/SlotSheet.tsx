import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { clearSlot, rotateSlotImage } from '@/domain/decks/slotImages';
import type { CustomDeck, DeckImage } from '@/domain/entities/Deck';
import { useServices } from '@/services/useServices';
import { slotStrings } from '@/strings/decks';

import { useDeckMutation } from '../hooks/useDeckMutation';
import { getSlotName, getSlotTitle } from '../services/slotNames';
import { ImageErrorBanner } from './ImageErrorBanner';
import { SlotViewer } from './SlotViewer';

export type SlotAction = 'import' | 'scan' | 'crop' | 'swap';

interface SlotSheetProps {
  deck: CustomDeck;
  slot: number;
  onChangeSlot: (slot: number) => void;
  /** Called for the actions that continue outside the sheet. */
  onAction: (action: SlotAction) => void;
  onClose: () => void;
}

export function SlotSheet({ deck, slot, onChangeSlot, onAction, onClose }: SlotSheetProps) {
  const services = useServices();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const address = { deckId: deck.id, slot };
  const image = deck.imagesBySlot[slot];
  const rotation = useDeckMutation((currentImage: DeckImage) =>
    rotateSlotImage(services, address, currentImage),
  );
  const removal = useDeckMutation(() => clearSlot(services, address), onClose);

  function changeSlot(nextSlot: number) {
    if (rotation.error) rotation.reset();
    onChangeSlot(nextSlot);
  }

  if (isConfirmingRemoval) {
    return (
      <ConfirmSheet
        title={slotStrings.clearTitle}
        message={slotStrings.clearMessage(getSlotName(slot))}
        onClose={onClose}
      >
        <WriteErrorBanner error={removal.error} onRetry={removal.retry} />
        <Button
          variant="danger"
          label={slotStrings.clearConfirm}
          isBusy={removal.isPending}
          onPress={removal.run}
        />
      </ConfirmSheet>
    );
  }

  const editButtonProps = { variant: 'secondary', className: 'min-w-[104px] flex-1' } as const;
  return (
    <Sheet title={getSlotTitle(slot)} onClose={onClose}>
      <SlotViewer deck={deck} slot={slot} maxCardWidth={190} onChangeSlot={changeSlot} />
      <ImageErrorBanner error={rotation.error} />
      {image && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            {...editButtonProps}
            icon="rotate"
            label={slotStrings.rotate}
            isBusy={rotation.isPending}
            onPress={() => rotation.run(image)}
          />
          {(['crop', 'swap'] as const).map((action) => (
            <Button
              {...editButtonProps}
              key={action}
              icon={action}
              label={slotStrings[action]}
              disabled={rotation.isPending}
              onPress={() => onAction(action)}
            />
          ))}
        </View>
      )}
      <RowGroup>
        <ListRow
          icon="image"
          title={image ? slotStrings.replace : slotStrings.import}
          onPress={() => onAction('import')}
        />
        <ListRow
          icon="camera"
          title={image ? slotStrings.rescan : slotStrings.scan}
          onPress={() => onAction('scan')}
        />
        {image && (
          <ListRow
            icon="delete"
            title={slotStrings.clear}
            isDestructive
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
