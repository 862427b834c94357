import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Sheet } from '@/components/common/Sheet';
import { getCard } from '@/content/cards';
import { BACK_SLOT, type BuiltInDeck } from '@/domain/entities/Deck';

import { getSlotTitle } from '../services/slotNames';
import { DeckHeader } from './DeckHeader';
import { DefaultDeckButton } from './DefaultDeckButton';
import { SlotGrid } from './SlotGrid';
import { SlotViewer } from './SlotViewer';

export function DeckBrowser({ deck }: { deck: BuiltInDeck }) {
  const [openSlot, setOpenSlot] = useState<number | null>(null);
  return (
    <ScrollScreen header={<DeckHeader deck={deck} />} footer={<DefaultDeckButton deck={deck} />}>
      <SlotGrid deck={deck} onPressSlot={setOpenSlot} />
      {openSlot !== null && (
        <Sheet title={getSlotTitle(openSlot)} onClose={() => setOpenSlot(null)}>
          <SlotViewer deck={deck} slot={openSlot} maxCardWidth={360} onChangeSlot={setOpenSlot} />
          <AppText tone="muted" className="min-h-12 text-center">
            {openSlot === BACK_SLOT ? deck.name : getCard(openSlot).keywords.join(' · ')}
          </AppText>
        </Sheet>
      )}
    </ScrollScreen>
  );
}
