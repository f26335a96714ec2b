import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '@/components/ui/AppText';
import { useTheme } from '@/hooks/useTheme';

import { PLOT_LEFT, type ChartScale } from './chartGeometry';

interface ChartAxesProps {
  scale: ChartScale;
  axisMaximum: number;
  formatValue: (value: number) => string;
  dayLabels: string[];
}

/** Three labelled grid lines and the day labels, positioned behind the plot. */
export function ChartAxes({ scale, axisMaximum, formatValue, dayLabels }: ChartAxesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {[0, axisMaximum / 2, axisMaximum].map((value) => (
        <View key={value} style={[styles.gridRow, { top: scale.getY(value) - GRID_ROW_HEIGHT / 2 }]}>
          <ControlText
            variant="axis"
            color="textMuted"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.valueLabel}
          >
            {formatValue(value)}
          </ControlText>
          <View style={[styles.gridLine, { backgroundColor: colors.border }]} />
        </View>
      ))}
      <View style={styles.dayLabels}>
        {dayLabels.map((label) => (
          <ControlText key={label} variant="axis" color="textMuted">
            {label}
          </ControlText>
        ))}
      </View>
    </>
  );
}

const GRID_ROW_HEIGHT = 20;

const styles = StyleSheet.create({
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: GRID_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  valueLabel: { width: PLOT_LEFT, paddingRight: 6, textAlign: 'right' },
  gridLine: { flex: 1, height: 1 },
  dayLabels: {
    position: 'absolute',
    left: PLOT_LEFT,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
