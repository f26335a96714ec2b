import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, ControlText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { getMasteryPercent } from '@/services/stats/metrics';
import type { Bank } from '@/types/bank';
import { formatCount, formatPercent } from '@/utils/format';

interface BankCardProps {
  bank: Bank;
  onPress: () => void;
  onOpenMenu: () => void;
}

function CountLabel({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.countLabel}>
      <Icon name={icon} size={15} color="textMuted" />
      <AppText variant="caption" color="textMuted">
        {text}
      </AppText>
    </View>
  );
}

export function BankCard({ bank, onPress, onOpenMenu }: BankCardProps): ReactElement {
  const { colors } = useTheme();
  const masteryPercent = getMasteryPercent(bank);
  const questionText = formatCount(bank.questionCount, 'question');
  const mistakeText = formatCount(bank.mistakeCount, 'mistake');
  const sessionText = bank.hasOpenSession ? ', session to continue' : '';
  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: colors.brand }]} />
      <Touchable
        aria-label={`${bank.name}, ${questionText}, ${masteryPercent}% mastery, ${mistakeText}${sessionText}`}
        onPress={onPress}
        // BankRow handles the long press. Having a handler here stops onPress from following it.
        onLongPress={() => undefined}
        style={styles.content}
      >
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" numberOfLines={2} style={layout.fill}>
            {bank.name}
          </AppText>
          <ControlText variant="sectionTitle" color="success">
            {formatPercent(masteryPercent)}
          </ControlText>
        </View>
        <View style={layout.wrappingRow}>
          <CountLabel icon="document-text-outline" text={questionText} />
          <View style={layout.grow}>
            <CountLabel icon="close-circle-outline" text={mistakeText} />
          </View>
          {bank.hasOpenSession && <Badge label="Continue" tone="success" />}
        </View>
        <ProgressBar label="Mastery" percent={masteryPercent} />
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton icon="ellipsis-vertical" label={`Options for ${bank.name}`} onPress={onOpenMenu} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, borderRadius: RADII.bankCard, overflow: 'hidden' },
  stripe: { width: 6 },
  content: { flex: 1, gap: 10, padding: 18 },
  titleRow: { flexDirection: 'row', gap: 10, paddingRight: 28 },
  countLabel: { flexDirection: 'row', alignItems: 'center', gap: 5, minHeight: 24 },
  menuButton: { position: 'absolute', top: 8, right: 4 },
});
