import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ControlText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface MetricTilesProps {
  metrics: { icon: IconName; value: string; label: string }[];
}

export function MetricTiles({ metrics }: MetricTilesProps): ReactElement {
  return (
    <View style={styles.row}>
      {metrics.map(({ icon, value, label }) => (
        <Card key={label} accessible aria-label={`${label}: ${value}`} style={styles.tile}>
          <Icon name={icon} color="success" />
          <ControlText variant="metric" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </ControlText>
          <ControlText variant="caption" color="textMuted" style={layout.centeredText}>
            {label}
          </ControlText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  tile: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 4, paddingVertical: SPACING.gap },
});
