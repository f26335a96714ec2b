import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ControlText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

const PALETTES: Record<
  ButtonVariant | 'disabled',
  Record<'background' | 'border' | 'foreground', ColorName>
> = {
  primary: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', border: 'border', foreground: 'text' },
  danger: { background: 'danger', border: 'danger', foreground: 'onDanger' },
  disabled: { background: 'border', border: 'border', foreground: 'textMuted' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isDimmed = isDisabled && variant === 'secondary';
  const { background, border, foreground } = PALETTES[isDisabled && !isDimmed ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDimmed && styles.dimmed,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <ControlText variant={isCompact ? 'label' : 'bodyStrong'} color={foreground} style={styles.label}>
        {label}
      </ControlText>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: BUTTON_HEIGHT,
    padding: SPACING.small,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 15, borderRadius: RADII.control },
  dimmed: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center', fontWeight: '800' },
});
