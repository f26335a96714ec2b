import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { RADII, SPACING, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const TOAST_TYPES = {
  success: { icon: 'checkmark-circle', durationMs: 2200 },
  danger: { icon: 'alert-circle', durationMs: 6000 },
} as const;

type ToastType = keyof typeof TOAST_TYPES;

function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: TOAST_TYPES[type].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}

export function showErrorToast(message: string): void {
  showToast('danger', message);
}

function ToastBody({ type, message }: { type: ToastType; message?: string }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[type];
  return (
    <View
      style={[
        layout.compactRow,
        styles.toast,
        { backgroundColor: colors[background], borderColor: colors[foreground] },
      ]}
    >
      <Icon name={TOAST_TYPES[type].icon} color={foreground} />
      <AppText variant="label" style={layout.shrink}>
        {message}
      </AppText>
    </View>
  );
}

// A hidden toast stays mounted, where a screen reader would still find its text.
const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastBody type="success" message={text1} />,
  danger: ({ text1, isVisible }) => isVisible && <ToastBody type="danger" message={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.gap} />;
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: 'none',
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.card,
    paddingVertical: 11,
    borderRadius: RADII.bankCard,
    borderWidth: 1,
  },
});
