import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';

interface OverlayBodyProps {
  title: string;
  message?: string;
  children: ReactNode;
}

export function OverlayBody({ title, message, children }: OverlayBodyProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, padding: SPACING.gutter, paddingTop: 24 },
  message: { marginBottom: 4 },
});
