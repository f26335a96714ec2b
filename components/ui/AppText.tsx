import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { CONTROL_MAX_FONT_SCALE, TEXT_STYLES, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return <Text {...textProps} style={[TEXT_STYLES[variant], { color: colors[color] }, style]} />;
}

/** Text inside a control of limited size. It follows the system text size only up to a cap. */
export function ControlText(props: AppTextProps): ReactElement {
  return <AppText maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} {...props} />;
}
