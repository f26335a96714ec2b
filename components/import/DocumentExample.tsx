import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function DocumentExample(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        What a document can look like
      </AppText>
      <View style={[styles.example, { backgroundColor: colors.surfaceMuted }]}>
        <AppText variant="detail">1. Which planet is the largest?</AppText>
        <AppText variant="detail">{'A. Mars   B. Jupiter   C. Venus'}</AppText>
        <AppText variant="label" color="success">
          Answer: B
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        Answers in parentheses and an answer key at the end work too.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  example: { gap: 2, padding: 14, borderRadius: RADII.control },
});
