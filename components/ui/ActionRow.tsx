import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ControlText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { layout } from './layout';
import { Touchable } from './Touchable';

export interface ActionRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  description?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function ActionRow({
  icon,
  tone,
  label,
  description,
  isDisabled = false,
  isBusy = false,
  onPress,
}: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} accessibilityHint={description} disabled={isDisabled} onPress={onPress}>
      <Card style={[layout.row, styles.card]}>
        <IconCircle icon={icon} tone={isDisabled ? 'neutral' : tone} />
        <View style={layout.fill}>
          <ControlText variant="cardTitle" color={isDisabled ? 'textMuted' : 'text'}>
            {label}
          </ControlText>
          {description !== undefined && (
            <ControlText variant="caption" color="textMuted">
              {description}
            </ControlText>
          )}
        </View>
        {isBusy && <ActivityIndicator color={colors.brand} />}
        {!isDisabled && !isBusy && <Icon name="chevron-forward" color="textMuted" />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: SPACING.gap },
});
