import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/layout';
import { MetricTiles } from '@/components/ui/MetricTiles';
import { SPACING } from '@/constants/theme';
import type { Library } from '@/services/library/bankQueries';
import { getAccuracyPercent, sumMistakeCounts } from '@/services/stats/metrics';
import { formatNumber, formatPercent } from '@/utils/format';

export function LibrarySummary({ library }: { library: Library }): ReactElement {
  const { banks, todayTotal } = library;
  return (
    <View style={[layout.listItem, styles.summary]}>
      <MetricTiles
        metrics={[
          { icon: 'create-outline', label: 'Answers today', value: formatNumber(todayTotal.answerCount) },
          {
            icon: 'trending-up-outline',
            label: 'Accuracy',
            value: formatPercent(getAccuracyPercent(todayTotal)),
          },
          { icon: 'bookmarks-outline', label: 'Mistakes', value: formatNumber(sumMistakeCounts(banks)) },
        ]}
      />
      <AppText role="heading" variant="sectionTitle">
        Your banks
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.gutter },
});
