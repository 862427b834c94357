import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEvent, Haptics } from '@/domain/services/Haptics';

const EFFECTS: Record<HapticEvent, () => Promise<void>> = {
  shuffle: () => impactAsync(ImpactFeedbackStyle.Light),
  deal: () => impactAsync(ImpactFeedbackStyle.Medium),
  pick: () => selectionAsync(),
  ignoredTap: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  play(event) {
    // The call rejects on a device without a vibrator, which must not fail the user's action.
    EFFECTS[event]().catch(() => undefined);
  },
};
