import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ControlText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Defaults to success when selected and neutral otherwise. */
  tone?: Tone;
}

/** One choice in a radio group. */
export function Chip({ label, isSelected, onPress, tone }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone ?? (isSelected ? 'success' : 'neutral')];
  const borderColor = colors[isSelected ? foreground : 'border'];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors[background], borderColor }]}
    >
      <ControlText variant="label" color={foreground}>
        {label}
      </ControlText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
