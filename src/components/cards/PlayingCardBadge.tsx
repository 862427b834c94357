import { View } from 'react-native';

import { cardStrings } from '@/strings/cards';

import { AppText } from '../common/AppText';

/** Stops phones from drawing the suit symbol as an emoji. */
const TEXT_PRESENTATION_SELECTOR = '\uFE0E';

export function PlayingCardBadge({ playingCard }: { playingCard: string }) {
  return (
    <View
      accessible
      role="img"
      aria-label={cardStrings.playingCard(playingCard)}
      className="rounded-2xl border border-border bg-surface px-3.5 py-1.5"
    >
      <AppText variant="heading" tone={/[♥♦]/.test(playingCard) ? 'danger' : 'foreground'}>
        {playingCard + TEXT_PRESENTATION_SELECTOR}
      </AppText>
    </View>
  );
}
