import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/CardSegment';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { Bank } from '@/types/bank';
import { formatCount } from '@/utils/format';

interface MistakeGroupHeaderProps {
  bank: Bank;
  isExpanded: boolean;
  onToggle: () => void;
  onRetrain: () => void;
}

export function MistakeGroupHeader({
  bank,
  isExpanded,
  onToggle,
  onRetrain,
}: MistakeGroupHeaderProps): ReactElement {
  const mistakeText = formatCount(bank.mistakeCount, 'mistake');
  return (
    <CardSegment isFirst isLast={!isExpanded}>
      <View style={layout.compactRow}>
        <Touchable
          aria-label={`${bank.name}, ${mistakeText}`}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={[layout.compactRow, styles.toggle]}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} color="textMuted" />
          <View style={layout.fill}>
            <ControlText variant="cardTitle" numberOfLines={2}>
              {bank.name}
            </ControlText>
            <ControlText variant="caption" color="textMuted">
              {mistakeText}
            </ControlText>
          </View>
        </Touchable>
        <Button label="Retrain" accessibilityLabel={`Retrain ${bank.name}`} isCompact onPress={onRetrain} />
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  toggle: { flex: 1, paddingVertical: SPACING.card },
});
