import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';

import { ChartAxes } from './ChartAxes';
import { CHART_HEIGHT, clampDayIndex, createChartScale, type ChartScale } from './chartGeometry';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DailyChartProps {
  title: string;
  /** One label for each day. */
  dayLabels: string[];
  selectedIndex: number;
  selectedValueText: string;
  axisMaximum: number;
  formatValue: (value: number) => string;
  onSelect: (dayIndex: number) => void;
  renderSeries: (scale: ChartScale) => ReactNode;
}

/** A chart card. A tap anywhere on the plot selects the nearest day; a screen reader steps through days. */
export function DailyChart({
  title,
  dayLabels,
  selectedIndex,
  selectedValueText,
  axisMaximum,
  formatValue,
  onSelect,
  renderSeries,
}: DailyChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const dayCount = dayLabels.length;
  const scale = createChartScale(width, dayCount, axisMaximum);
  const selectionText = `${dayLabels[selectedIndex]} · ${selectedValueText}`;
  const axisDayLabels = [0, Math.floor(dayCount / 2), dayCount - 1].map((dayIndex) => dayLabels[dayIndex]);

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    onSelect(clampDayIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1), dayCount));
  }

  return (
    <Card>
      <View style={layout.wrappingRow}>
        <AppText role="heading" variant="cardTitle" style={layout.grow}>
          {title}
        </AppText>
        <Badge label={selectionText} tone="success" />
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`${title} chart`}
        aria-valuetext={selectionText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => onSelect(scale.getNearestDayIndex(nativeEvent.locationX))}
      >
        {/* The plot takes no touches, so that locationX is relative to its parent. */}
        <View style={styles.plot}>
          <ChartAxes
            scale={scale}
            axisMaximum={axisMaximum}
            formatValue={formatValue}
            dayLabels={axisDayLabels}
          />
          <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
            {renderSeries(scale)}
          </Svg>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT, pointerEvents: 'none' },
});
