import { useState, type ReactElement } from 'react';

import { getAccuracyPercent } from '@/services/stats/metrics';
import type { DailyTotal } from '@/types/statistics';
import { formatNumber, formatPercent } from '@/utils/format';
import { formatShortDay } from '@/utils/localDay';

import { getAxisMaximum } from './chartGeometry';
import { BarSeries, LineSeries } from './ChartSeries';
import { DailyChart } from './DailyChart';

/** The two charts share one selected day, which starts as today. */
export function TrendCharts({ dailyTotals }: { dailyTotals: DailyTotal[] }): ReactElement {
  const todayIndex = dailyTotals.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(todayIndex);
  const dayLabels = dailyTotals.map(({ day }, index) =>
    index === todayIndex ? 'Today' : formatShortDay(day),
  );
  const answerCounts = dailyTotals.map((total) => total.answerCount);
  const barValues = answerCounts.map((count) => (count === 0 ? null : count));
  const accuracyPercents = dailyTotals.map(getAccuracyPercent);
  const selectedAccuracy = accuracyPercents[selectedIndex];
  const sharedProps = { dayLabels, selectedIndex, onSelect: setSelectedIndex };

  return (
    <>
      <DailyChart
        {...sharedProps}
        title="Answers per day"
        selectedValueText={formatNumber(answerCounts[selectedIndex])}
        axisMaximum={getAxisMaximum(Math.max(...answerCounts))}
        formatValue={formatNumber}
        renderSeries={(scale) => <BarSeries scale={scale} values={barValues} selectedIndex={selectedIndex} />}
      />
      <DailyChart
        {...sharedProps}
        title="Accuracy"
        selectedValueText={selectedAccuracy === null ? 'no answers' : formatPercent(selectedAccuracy)}
        axisMaximum={100}
        formatValue={formatPercent}
        renderSeries={(scale) => (
          <LineSeries scale={scale} values={accuracyPercents} selectedIndex={selectedIndex} />
        )}
      />
    </>
  );
}
