import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { MasteryBar } from '@/components/bank/MasteryBar';
import { TrendCharts } from '@/components/stats/TrendCharts';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/CardSegment';
import { layout } from '@/components/ui/layout';
import { MessageCard } from '@/components/ui/MessageCard';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { SPACING } from '@/constants/theme';
import { useFocusQuery } from '@/hooks/useFocusQuery';
import { CHART_DAY_COUNT, loadStatistics } from '@/services/stats/loadStatistics';

export function StatsScreen(): ReactElement {
  const query = useFocusQuery(loadStatistics);

  const header = <TabHeader caption={`Last ${CHART_DAY_COUNT} days`} title="Stats" />;
  if (query.status !== 'loaded') return <PendingScreen header={header} query={query} />;

  const { dailyTotals, banks } = query.data;
  const trends = dailyTotals.some((total) => total.answerCount > 0) ? (
    <TrendCharts dailyTotals={dailyTotals} />
  ) : (
    <MessageCard
      icon="stats-chart-outline"
      title="Practise to see trends"
      message="Your answers per day and your accuracy will appear here."
    />
  );
  return (
    <Screen isTab header={header}>
      <FlatList
        data={banks}
        contentContainerStyle={layout.listContent}
        ListHeaderComponent={<View style={[layout.column, layout.listItem]}>{trends}</View>}
        ListFooterComponent={<View style={layout.listItem} />}
        renderItem={({ item: bank, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === banks.length - 1}>
            {index === 0 && (
              <AppText role="heading" variant="cardTitle" style={styles.title}>
                Mastery by bank
              </AppText>
            )}
            <View style={styles.row}>
              <MasteryBar label={bank.name} bank={bank} />
            </View>
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.card, paddingBottom: 4 },
  row: { paddingBottom: SPACING.card },
});
