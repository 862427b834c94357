import { Text, View } from 'react-native';

import { getCard } from '@/content/cards';
import { BACK_SLOT } from '@/domain/entities/Deck';

import { Icon } from '../common/Icon';

/** Fills its parent in place of a missing image. Its text scales with the card, as printing does. */
export function PlaceholderCard({ slot, width }: { slot: number; width: number }) {
  const isBack = slot === BACK_SLOT;
  return (
    <View
      className={`flex-1 ${isBack ? 'bg-table' : 'bg-paper'}`}
      style={{ padding: width * 0.06 }}
    >
      <View
        className={`flex-1 items-center justify-center border ${isBack ? 'border-highlight' : 'border-table'}`}
      >
        {isBack ? (
          <Icon name="cardBack" size={width * 0.36} tone="highlight" />
        ) : (
          <>
            <Text
              allowFontScaling={false}
              className="font-heading-strong text-table"
              style={{ fontSize: width * 0.34 }}
            >
              {slot}
            </Text>
            <Text
              allowFontScaling={false}
              className="font-heading text-ink"
              style={{ fontSize: width * 0.14 }}
            >
              {getCard(slot).name}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}
