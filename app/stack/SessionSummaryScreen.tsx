import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MasteryBar } from '@/components/bank/MasteryBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { MetricTiles } from '@/components/ui/MetricTiles';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { ScrollScreen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { MODE_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { useFocusQuery } from '@/hooks/useFocusQuery';
import { useRouteActions } from '@/hooks/useRouteActions';
import { useSessionStarter } from '@/hooks/useSessionStarter';
import { loadBankDetail } from '@/services/library/bankQueries';
import { getAccuracyPercent } from '@/services/stats/metrics';
import { formatCount, formatNumber } from '@/utils/format';

import type { StackScreenProps } from './screenProps';

export function SessionSummaryScreen({
  navigation,
  route,
}: StackScreenProps<'SessionSummary'>): ReactElement {
  const { bankId, mode, outcomeCounts } = route.params;
  const query = useFocusQuery(useCallback((services) => loadBankDetail(services, bankId), [bankId]));
  const { replaceRoute } = useRouteActions();
  const { startMode } = useSessionStarter((sessionId) => replaceRoute('Practice', { sessionId }));

  if (query.status !== 'loaded')
    return <PendingScreen header={<StackHeader backButton="close" />} query={query} />;

  const { bank } = query.data;
  const { correct: correctCount, wrong: wrongCount, unanswered: unansweredCount } = outcomeCounts;
  const accuracyPercent = getAccuracyPercent({ correctCount, answerCount: correctCount + wrongCount });
  return (
    <ScrollScreen
      footer={
        <>
          {bank.mistakeCount > 0 && (
            <Button
              label={`Retrain ${formatCount(bank.mistakeCount, 'mistake')}`}
              icon="refresh"
              variant="secondary"
              onPress={() => startMode(bankId, 'mistakes')}
            />
          )}
          <Button label="Done" onPress={navigation.goBack} />
        </>
      }
    >
      <View style={styles.result}>
        <ProgressRing size="large" percent={accuracyPercent} label="accuracy" />
        <AppText role="heading" variant="pageTitle" style={styles.title}>
          Session complete
        </AppText>
        <AppText variant="detail" color="textMuted" style={layout.centeredText}>
          {bank.name} · {MODE_LABELS[mode]}
        </AppText>
      </View>
      <MetricTiles
        metrics={[
          { icon: 'checkmark-circle-outline', label: 'Correct', value: formatNumber(correctCount) },
          { icon: 'close-circle-outline', label: 'Wrong', value: formatNumber(wrongCount) },
          { icon: 'remove-circle-outline', label: 'Unanswered', value: formatNumber(unansweredCount) },
        ]}
      />
      <Card>
        <MasteryBar label="Bank mastery" bank={bank} />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', gap: 2, paddingTop: 36, paddingBottom: 4 },
  title: { marginTop: SPACING.card, textAlign: 'center' },
});
