import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { formatPercent } from '@/utils/format';

import { ControlText } from './AppText';

const RING_SIZES = {
  regular: { diameter: 108, strokeWidth: 10, textVariant: 'metric' },
  large: { diameter: 172, strokeWidth: 16, textVariant: 'display' },
} as const;

interface ProgressRingProps {
  /** Null when there is no data. */
  percent: number | null;
  label: string;
  size?: keyof typeof RING_SIZES;
}

export function ProgressRing({ percent, label, size = 'regular' }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const { diameter, strokeWidth, textVariant } = RING_SIZES[size];
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const arcLength = (circumference * (percent ?? 0)) / 100;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatPercent(percent)} ${label}`}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        {arcLength > 0 && (
          <Circle
            {...circle}
            stroke={colors.brand}
            strokeLinecap="round"
            strokeDasharray={[arcLength, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <ControlText variant={textVariant}>{formatPercent(percent)}</ControlText>
      <ControlText variant="caption" color="textMuted">
        {label}
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
