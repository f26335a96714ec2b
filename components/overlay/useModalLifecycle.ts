import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Platform, type ModalProps } from 'react-native';

const FADE_DURATION_MS = 150;
const PRESENTATION_TIMEOUT_MS = 3000;

interface ModalLifecycle {
  modalProps: Pick<ModalProps, 'visible' | 'onShow' | 'onDismiss'>;
  /** True once the system has presented the modal. */
  isShown: boolean;
  opacity: Animated.Value;
}

/** Fades a Modal in, fades it out when isClosing, and calls onClosed once the system has removed it. */
export function useModalLifecycle(isClosing: boolean, onClosed: () => void): ModalLifecycle {
  const [opacity] = useState(() => new Animated.Value(0));
  const [isShown, setIsShown] = useState(false);
  const [isVisible, setIsVisible] = useState(true);
  const reportClosed = useEffectEvent(onClosed);

  // iOS refuses a modal while the share sheet is presented, and then sends no event for it.
  useEffect(() => {
    if (isShown) return undefined;
    const timer = setTimeout(() => reportClosed(), PRESENTATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  useEffect(() => {
    if (!isShown) return;
    const config = { toValue: isClosing ? 0 : 1, duration: FADE_DURATION_MS, useNativeDriver: true };
    Animated.timing(opacity, config).start(() => {
      if (!isClosing) return;
      setIsVisible(false);
      // Android has no onDismiss event, and it can show the next modal at once.
      if (Platform.OS === 'android') reportClosed();
    });
  }, [isClosing, isShown, opacity]);

  return {
    modalProps: { visible: isVisible, onShow: () => setIsShown(true), onDismiss: onClosed },
    isShown,
    opacity,
  };
}
