import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

import { ControlText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';
import { layout } from './layout';

const BACK_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface StackHeaderProps {
  title?: string;
  titleAccessibilityLabel?: string;
  backButton?: keyof typeof BACK_BUTTONS;
  action?: IconButtonProps;
}

export function StackHeader({
  title,
  titleAccessibilityLabel,
  backButton = 'back',
  action,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[layout.compactRow, styles.header]}>
      <IconButton {...BACK_BUTTONS[backButton]} isOutlined onPress={navigation.goBack} />
      <View style={layout.fill}>
        {title !== undefined && (
          <ControlText
            role="heading"
            aria-label={titleAccessibilityLabel}
            variant="sectionTitle"
            numberOfLines={1}
            style={layout.centeredText}
          >
            {title}
          </ControlText>
        )}
      </View>
      <View style={styles.action}>{action && <IconButton {...action} isOutlined />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
  action: { width: MIN_TOUCH_SIZE },
});
