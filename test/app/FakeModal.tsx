import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** Behaves like Modal on iOS: it hides its siblings from queries and calls onDismiss once hidden. */
export default function FakeModal({ visible, onDismiss, onRequestClose, children }) {
  const reportDismissal = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!visible) reportDismissal();
  }, [visible]);

  return (
    <View aria-modal testID="modal" onRequestClose={onRequestClose}>
      {children}
    </View>
  );
}
