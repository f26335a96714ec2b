import type { ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/components/ui/layout';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useModalLifecycle } from './useModalLifecycle';

/**
 * 'bottom' is a sheet; the others are dialogs. A dialog with a text input uses 'top', because Android does
 * not reliably report the keyboard to a Modal.
 */
export type OverlayPlacement = 'top' | 'center' | 'bottom';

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
  const { modalProps, isShown, opacity } = useModalLifecycle(isClosing, onClosed);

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
      {...modalProps}
      onRequestClose={onRequestClose}
    >
      <Animated.View
        onAccessibilityEscape={onRequestClose}
        style={[layout.fill, { opacity, backgroundColor: colors.backdrop }]}
      >
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <View style={[styles.area, styles[placement], { paddingTop: insets.top + TOP_MARGIN }]}>
            <Pressable aria-hidden onPress={onRequestClose} style={StyleSheet.absoluteFill} />
            <Animated.View
              style={[
                isSheet ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog,
                { backgroundColor: colors.surface, transform: [{ translateY }] },
              ]}
            >
              {/* Android ignores autoFocus on an input that mounts before its window is shown. */}
              {isShown && children}
            </Animated.View>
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
  dialog: { flexShrink: 1, width: '100%', maxWidth: 380, borderRadius: RADII.overlay },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADII.overlay,
    borderTopRightRadius: RADII.overlay,
  },
});
