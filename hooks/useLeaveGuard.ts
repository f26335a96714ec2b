import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useOverlay } from '@/components/overlay/OverlayProvider';

/**
 * While isEnabled, the screen closes only after confirmLeave resolves to true. This covers header
 * buttons, Android's back button and the iOS swipe. Call the returned function before navigating away
 * without a confirmation, as after a save.
 */
export function useLeaveGuard(isEnabled: boolean, confirmLeave: () => Promise<boolean>): () => void {
  const navigation = useNavigation();
  const { dismissOverlay } = useOverlay();
  const isBypassed = useRef(false);

  usePreventRemove(isEnabled, async ({ data }) => {
    if (isBypassed.current || (await confirmLeave())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isBypassed.current = true;
    // A confirmation that was opened during the write no longer applies.
    dismissOverlay();
  }, [dismissOverlay]);
}
