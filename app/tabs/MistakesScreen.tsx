import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import { MistakeGroupHeader } from '@/components/mistakes/MistakeGroupHeader';
import { MistakeRow } from '@/components/mistakes/MistakeRow';
import { layout } from '@/components/ui/layout';
import { MessageCard } from '@/components/ui/MessageCard';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useFocusQuery } from '@/hooks/useFocusQuery';
import { useSessionStarter } from '@/hooks/useSessionStarter';
import { loadMistakeBook, type ExpansionOverrides } from '@/services/library/mistakeBook';
import { sumMistakeCounts } from '@/services/stats/metrics';
import { formatCount } from '@/utils/format';

export function MistakesScreen(): ReactElement {
  const navigation = useNavigation();
  const [expansionOverrides, setExpansionOverrides] = useState<ExpansionOverrides>({});
  const query = useFocusQuery(
    useCallback((services) => loadMistakeBook(services, expansionOverrides), [expansionOverrides]),
  );
  const { startMode } = useSessionStarter((sessionId) => navigation.navigate('Practice', { sessionId }));

  if (query.status !== 'loaded') {
    return <PendingScreen header={<TabHeader caption="Mistake book" title="Mistakes" />} query={query} />;
  }

  const groups = query.data;
  const mistakeCount = sumMistakeCounts(groups.map((group) => group.bank));
  const caption = mistakeCount === 0 ? 'Mistake book' : `${formatCount(mistakeCount, 'question')} to clear`;
  return (
    <Screen isTab header={<TabHeader caption={caption} title="Mistakes" />}>
      <SectionList
        sections={groups.map((group) => ({ ...group, key: group.bank.id, data: group.entries }))}
        keyExtractor={(entry) => entry.questionId}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        contentContainerStyle={layout.listContent}
        renderSectionHeader={({ section: { bank, isExpanded } }) => (
          <MistakeGroupHeader
            bank={bank}
            isExpanded={isExpanded}
            onToggle={() => setExpansionOverrides({ ...expansionOverrides, [bank.id]: !isExpanded })}
            onRetrain={() => startMode(bank.id, 'mistakes')}
          />
        )}
        renderItem={({ item: entry, index, section }) => (
          <MistakeRow
            entry={entry}
            isLast={index === section.entries.length - 1}
            onPress={() =>
              navigation.navigate('MistakeDetail', {
                questionId: entry.questionId,
                wrongCount: entry.wrongCount,
              })
            }
          />
        )}
        renderSectionFooter={() => <View style={layout.listItem} />}
        ListEmptyComponent={
          <MessageCard
            icon="checkmark-done"
            title="No mistakes — nice work"
            message="A question that you miss stays here until you answer it correctly."
          />
        }
      />
    </Screen>
  );
}
