import type { ReactElement } from 'react';
import { Circle, Polyline, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import type { ChartScale } from './chartGeometry';

const BAR_WIDTH_RATIO = 0.68;
const MIN_BAR_HEIGHT = 3;

interface SeriesProps {
  scale: ChartScale;
  /** One value for each day. A day with null is not drawn. */
  values: (number | null)[];
  selectedIndex: number;
}

interface ChartPoint {
  dayIndex: number;
  x: number;
  y: number;
  isSelected: boolean;
}

function listPoints({ scale, values, selectedIndex }: SeriesProps): ChartPoint[] {
  return values.flatMap((value, dayIndex) =>
    value === null
      ? []
      : {
          dayIndex,
          x: scale.getCenterX(dayIndex),
          y: scale.getY(value),
          isSelected: dayIndex === selectedIndex,
        },
  );
}

export function BarSeries(props: SeriesProps): ReactElement[] {
  const { colors } = useTheme();
  const width = props.scale.dayWidth * BAR_WIDTH_RATIO;
  const baselineY = props.scale.getY(0);
  return listPoints(props).map(({ dayIndex, x, y, isSelected }) => {
    const height = Math.max(MIN_BAR_HEIGHT, baselineY - y);
    return (
      <Rect
        key={dayIndex}
        x={x - width / 2}
        y={baselineY - height}
        width={width}
        height={height}
        rx={Math.min(3, height / 2)}
        fill={isSelected ? colors.success : colors.brand}
      />
    );
  });
}

export function LineSeries(props: SeriesProps): ReactElement {
  const { colors } = useTheme();
  const points = listPoints(props);
  return (
    <>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.brand}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(({ dayIndex, x, y, isSelected }) => (
        <Circle key={dayIndex} cx={x} cy={y} r={isSelected ? 5 : 2.75} fill={colors.success} />
      ))}
    </>
  );
}
