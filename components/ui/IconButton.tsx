import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isOutlined?: boolean;
}

export function IconButton({ icon, label, onPress, isOutlined = false }: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const outline = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface };
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, isOutlined && outline]}>
      <Icon name={icon} size={isOutlined ? 22 : 20} color={isOutlined ? 'text' : 'textMuted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
