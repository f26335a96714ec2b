import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

/** A test returns false from this to simulate iOS refusing to present a modal. */
export const canPresentModal = jest.fn(() => true);

/** Hides its siblings from queries and sends the platform's events: onShow, and on iOS onDismiss. */
export default function FakeModal({ visible, onShow, onDismiss, children }) {
  const sendEvent = useEffectEvent((isVisible) => {
    if (isVisible && canPresentModal()) onShow();
    if (!isVisible && Platform.OS === 'ios') onDismiss();
  });
  useEffect(() => sendEvent(visible), [visible]);

  return (
    <View aria-modal testID="modal">
      {children}
    </View>
  );
}
