import { Pressable, useWindowDimensions, View } from 'react-native';

import { CardFan } from '@/components/cards/CardFan';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { TableSurface } from '@/components/common/TableSurface';
import { BACK_SLOT, type Deck } from '@/domain/entities/Deck';
import { useContentWidth } from '@/hooks/useContentWidth';
import { deckStrings } from '@/strings/decks';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';

import { describeDeck } from '../services/describeDeck';

const COVER_SLOTS = [BACK_SLOT, 1, 2, 3, 4];
/** With less room than this at normal text size, the badge moves under the name. */
const MIN_TEXT_WIDTH = 96;
const COVER_CARD_WIDTH_RATIO = 0.2;

interface DeckListCardProps {
  deck: Deck;
  isDefault: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function DeckListCard({ deck, isDefault, onPress, onOpenMenu }: DeckListCardProps) {
  const cardWidth = Math.round(useContentWidth() * COVER_CARD_WIDTH_RATIO);
  const fontScale = Math.min(2, useWindowDimensions().fontScale);
  const description = describeDeck(deck);
  const nameParts = [deck.name, description, ...(isDefault ? [deckStrings.defaultBadge] : [])];
  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-surface">
      <Pressable
        role="button"
        aria-label={nameParts.join(', ')}
        onPress={() => onPress()}
        className="active:opacity-80"
      >
        <TableSurface className="pb-3 pt-2.5">
          <CardFan deck={deck} slots={COVER_SLOTS} cardWidth={cardWidth} overlap={0.26} angle={5} />
        </TableSurface>
        <View className="min-h-[64px] flex-row flex-wrap items-center gap-x-3 py-2.5 pl-4 pr-[68px]">
          <View className="flex-1" style={{ minWidth: MIN_TEXT_WIDTH * fontScale }}>
            <AppText variant="heading" numberOfLines={2}>
              {deck.name}
            </AppText>
            <AppText variant="label" tone="muted">
              {description}
            </AppText>
          </View>
          {isDefault && <DefaultBadge />}
        </View>
      </Pressable>
      <View className="absolute bottom-2.5 right-3">
        <IconButton icon="more" label={deckStrings.actionsFor(deck.name)} onPress={onOpenMenu} />
      </View>
    </View>
  );
}

function DefaultBadge() {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-selected px-2.5 py-1">
      <Icon name="defaultDeck" size={13} tone="primary" />
      <AppText variant="labelStrong" tone="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {deckStrings.defaultBadge}
      </AppText>
    </View>
  );
}
