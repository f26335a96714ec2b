import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MasteryCard } from '@/components/bank/MasteryCard';
import { ModeList } from '@/components/bank/ModeList';
import { NoQuestionsCard } from '@/components/bank/NoQuestionsCard';
import { ControlText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { ScrollScreen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { MODE_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { useBankActions } from '@/hooks/useBankActions';
import { useFocusQuery } from '@/hooks/useFocusQuery';
import { useRouteActions } from '@/hooks/useRouteActions';
import { useSessionStarter } from '@/hooks/useSessionStarter';
import { loadBankDetail } from '@/services/library/bankQueries';
import { formatPosition } from '@/utils/format';

import type { StackScreenProps } from './screenProps';

export function BankDetailScreen({ navigation, route }: StackScreenProps<'BankDetail'>): ReactElement {
  const { bankId } = route.params;
  const query = useFocusQuery(useCallback((services) => loadBankDetail(services, bankId), [bankId]));
  const { closeRoute } = useRouteActions();
  const runBankAction = useBankActions({ onRenamed: query.reloadData, onDeleted: closeRoute });
  const openSession = (sessionId: string): void => navigation.navigate('Practice', { sessionId });
  const { startMode, startingMode } = useSessionStarter(openSession);

  if (query.status !== 'loaded') return <PendingScreen header={<StackHeader />} query={query} />;

  const { bank, resumePoint } = query.data;
  const openMenu = (): void => runBankAction(bank, 'menu');
  return (
    <ScrollScreen
      header={
        <StackHeader action={{ icon: 'ellipsis-horizontal', label: 'Bank options', onPress: openMenu }} />
      }
    >
      <ControlText role="heading" variant="pageTitle">
        {bank.name}
      </ControlText>
      {bank.questionCount === 0 ? (
        <NoQuestionsCard>
          <Button
            label="Delete bank"
            icon="trash-outline"
            variant="secondary"
            onPress={() => runBankAction(bank, 'delete')}
          />
        </NoQuestionsCard>
      ) : (
        <>
          <MasteryCard bank={bank} />
          {resumePoint && (
            <Button
              label={`Continue · ${MODE_LABELS[resumePoint.mode]} ${formatPosition(resumePoint)}`}
              icon="play"
              isDisabled={startingMode !== null}
              onPress={() => openSession(resumePoint.sessionId)}
            />
          )}
          <ModeList
            startingMode={startingMode}
            mistakeCount={bank.mistakeCount}
            onStart={(mode) => startMode(bankId, mode)}
          />
          <View style={[layout.wrappingRow, styles.actions]}>
            <Button
              label="Browse questions"
              icon="search"
              variant="secondary"
              onPress={() => navigation.navigate('QuestionBrowser', { bankId })}
              style={layout.grow}
            />
            <Button
              label="Export"
              icon="share-outline"
              variant="secondary"
              onPress={() => runBankAction(bank, 'export')}
              style={layout.grow}
            />
          </View>
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.gap },
});
