import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { SPACING } from '@/constants/theme';
import { countUnattempted, getMasteryPercent } from '@/services/stats/metrics';
import type { Bank } from '@/types/bank';
import { formatNumber } from '@/utils/format';

export function MasteryCard({ bank }: { bank: Bank }): ReactElement {
  const counts = [
    { label: 'Questions', count: bank.questionCount },
    { label: 'Mastered', count: bank.masteredCount },
    { label: 'Mistakes', count: bank.mistakeCount },
    { label: 'Not tried', count: countUnattempted(bank) },
  ];
  return (
    <Card style={[layout.row, styles.card]}>
      <ProgressRing percent={getMasteryPercent(bank)} label="mastery" />
      <View style={styles.counts}>
        {counts.map(({ label, count }) => (
          <View key={label} accessible aria-label={`${label}: ${count}`} style={styles.countRow}>
            <ControlText variant="detail" color="textMuted">
              {label}
            </ControlText>
            <ControlText variant="bodyStrong">{formatNumber(count)}</ControlText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter },
  counts: { flex: 1, gap: SPACING.small },
  countRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
