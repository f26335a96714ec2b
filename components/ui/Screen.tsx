import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { FORM_SCROLL_PROPS, layout } from './layout';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** A tab screen ends at the tab bar, which already clears the home indicator. */
  isTab?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isTab = false, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[layout.fill, safeAreaPadding, { backgroundColor: colors.background }]}>
      {header}
      {/* An edge-to-edge Android window does not resize for the keyboard. iOS uses FORM_SCROLL_PROPS. */}
      <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
      {footer && <View style={[styles.footer, { borderTopColor: colors.border }]}>{footer}</View>}
    </View>
  );
}

/** A screen whose content is one scrolling column. A screen with a list uses Screen instead. */
export function ScrollScreen({ children, ...screenProps }: ScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollView {...FORM_SCROLL_PROPS} contentContainerStyle={layout.scrollContent}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 10, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap, borderTopWidth: 1 },
});
