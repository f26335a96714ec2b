import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/components/ui/layout';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/**
 * 'bottom' is a sheet; the others are dialogs. A dialog with a text input uses 'top', because Android does
 * not reliably report the keyboard to a Modal.
 */
export type OverlayPlacement = 'top' | 'center' | 'bottom';

const ANIMATION_DURATION_MS = 150;
const TOP_MARGIN = 40;
const SLIDE_DISTANCES: Record<OverlayPlacement, number> = { top: 12, center: 12, bottom: 80 };

interface OverlayModalProps {
  placement: OverlayPlacement;
  /** Starts the exit animation, after which onClosed is called. */
  isClosing: boolean;
  onRequestClose: () => void;
  onClosed: () => void;
  children: ReactNode;
}

export function OverlayModal({
  placement,
  isClosing,
  onRequestClose,
  onClosed,
  children,
}: OverlayModalProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));
  const [isVisible, setIsVisible] = useState(true);

  const hideModal = useEffectEvent(() => {
    setIsVisible(false);
    // Android has no onDismiss event, and it can show the next modal at once.
    if (Platform.OS === 'android') onClosed();
  });

  useEffect(() => {
    const config = { toValue: isClosing ? 0 : 1, duration: ANIMATION_DURATION_MS, useNativeDriver: true };
    Animated.timing(opacity, config).start(() => {
      if (isClosing) hideModal();
    });
  }, [isClosing, opacity]);

  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCES[placement], 0],
  });
  const isSheet = placement === 'bottom';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      onRequestClose={onRequestClose}
      onDismiss={onClosed}
    >
      <Animated.View style={[layout.fill, { opacity, backgroundColor: colors.backdrop }]}>
        <KeyboardAvoidingView behavior="padding" style={layout.fill} onAccessibilityEscape={onRequestClose}>
          <View style={[styles.area, styles[placement], { paddingTop: insets.top + TOP_MARGIN }]}>
            <Animated.View
              style={[
                isSheet ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog,
                { backgroundColor: colors.surface, transform: [{ translateY }] },
              ]}
            >
              {children}
            </Animated.View>
            {/* Last in the tree, so that a screen reader starts with the content. */}
            <Pressable
              role="button"
              aria-label="Dismiss"
              onPress={onRequestClose}
              style={StyleSheet.absoluteFill}
            />
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center' },
  top: { justifyContent: 'flex-start', padding: SPACING.gutter },
  center: { justifyContent: 'center', padding: SPACING.gutter },
  bottom: { justifyContent: 'flex-end' },
  dialog: { zIndex: 1, flexShrink: 1, width: '100%', maxWidth: 380, borderRadius: RADII.overlay },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADII.overlay,
    borderTopRightRadius: RADII.overlay,
  },
});
