import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/types/services';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  correct: () => impactAsync(ImpactFeedbackStyle.Light),
  wrong: () => impactAsync(ImpactFeedbackStyle.Medium),
};

export const haptics: Haptics = {
  playEffect(effect) {
    EFFECT_PLAYERS[effect]().catch(() => {
      // Every effect accompanies visible feedback, so a failure needs no handling.
    });
  },
};
