import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { getMasteryPercent } from '@/services/stats/metrics';
import type { Bank } from '@/types/bank';
import { formatPercent } from '@/utils/format';

export function MasteryBar({ label, bank }: { label: string; bank: Bank }): ReactElement {
  const percent = getMasteryPercent(bank);
  return (
    <View accessible aria-label={`${label}: ${formatPercent(percent)}`} style={styles.bar}>
      <View style={layout.row}>
        <AppText variant="bodyStrong" numberOfLines={2} style={layout.fill}>
          {label}
        </AppText>
        <AppText variant="cardTitle" color="success">
          {formatPercent(percent)}
        </AppText>
      </View>
      <ProgressBar label="Mastery" percent={percent} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.small },
});
