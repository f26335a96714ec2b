import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/types/services';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  correct: () => notificationAsync(NotificationFeedbackType.Success),
  wrong: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playEffect(effect) {
    EFFECT_PLAYERS[effect]().catch(() => {
      // Every effect accompanies visible feedback, so a failure needs no handling.
    });
  },
};
