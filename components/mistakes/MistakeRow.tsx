import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardSegment } from '@/components/ui/CardSegment';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { MistakeListItem } from '@/types/mistake';
import { formatCount } from '@/utils/format';

interface MistakeRowProps {
  entry: MistakeListItem;
  isLast: boolean;
  onPress: () => void;
}

export function MistakeRow({ entry, isLast, onPress }: MistakeRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <CardSegment isLast={isLast}>
      <Touchable
        aria-label={`${entry.stem} Missed ${formatCount(entry.wrongCount, 'time')}`}
        onPress={onPress}
        style={[layout.compactRow, styles.row, { borderTopColor: colors.border }]}
      >
        <AppText variant="detail" numberOfLines={2} style={layout.fill}>
          {entry.stem}
        </AppText>
        <Badge label={`${entry.wrongCount}×`} tone="danger" />
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: SPACING.gap, borderTopWidth: 1 },
});
