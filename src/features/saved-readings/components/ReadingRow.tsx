import { useRouter } from 'expo-router';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { CardFan } from '@/components/cards/CardFan';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ROUTES } from '@/constants/routes';
import type { ReadingSummary } from '@/domain/entities/Reading';
import { getReadingTitle } from '@/features/readings/services/getReadingTitle';
import { useReadingDeck } from '@/queries/decks';
import { commonStrings } from '@/strings/common';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';

import { useSwipeGesture } from '../hooks/useSwipeGesture';
import { getSummaryDetails } from '../services/describeSummary';

const FAN_CARD_COUNT = 3;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: commonStrings.delete }];

interface ReadingRowProps {
  summary: ReadingSummary;
  /** Called on a left swipe, a long press or the screen reader's Delete action. */
  onDelete: (summary: ReadingSummary) => void;
}

export const ReadingRow = memo(function ReadingRow({ summary, onDelete }: ReadingRowProps) {
  const router = useRouter();
  const deck = useReadingDeck(summary.deckId);
  const requestDeletion = () => onDelete(summary);
  const swipe = useSwipeGesture(requestDeletion);

  function openReading() {
    if (!swipe.isActive()) router.navigate(ROUTES.board(summary.id));
  }

  return (
    <View className="mx-4 mb-3">
      <Animated.View style={[StyleSheet.absoluteFill, swipe.indicatorStyle]}>
        <DeleteIndicator />
      </Animated.View>
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View style={swipe.rowStyle}>
          <Pressable
            role="button"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={requestDeletion}
            onPress={openReading}
            onLongPress={requestDeletion}
            className="flex-row items-center gap-2.5 rounded-2xl border border-border bg-surface py-2.5 pl-2 pr-3 active:bg-selected"
          >
            <View className="w-[94px]">
              <CardFan
                deck={deck}
                slots={summary.placements.slice(0, FAN_CARD_COUNT)}
                cardWidth={42}
                overlap={0.52}
                angle={6}
              />
            </View>
            <View className="flex-1 gap-0.5">
              <AppText variant="heading" numberOfLines={2}>
                {getReadingTitle(summary)}
              </AppText>
              <AppText variant="caption" tone="muted">
                {getSummaryDetails(summary)}
              </AppText>
            </View>
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

function DeleteIndicator() {
  return (
    <View
      aria-hidden
      className="w-24 grow items-center justify-center gap-1 self-end rounded-2xl bg-danger"
    >
      <Icon name="delete" tone="on-primary" />
      <AppText variant="labelStrong" tone="on-primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {commonStrings.delete}
      </AppText>
    </View>
  );
}
