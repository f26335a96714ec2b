import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { BankRow } from '@/components/library/BankRow';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { LibrarySummary } from '@/components/library/LibrarySummary';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useBankActions } from '@/hooks/useBankActions';
import { useFocusQuery } from '@/hooks/useFocusQuery';
import { useImportPicker } from '@/hooks/useImportPicker';
import { useRouteActions } from '@/hooks/useRouteActions';
import { loadLibrary } from '@/services/library/bankQueries';
import { formatLongDay } from '@/utils/localDay';

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const { pushRoute } = useRouteActions();
  const query = useFocusQuery(loadLibrary);
  const runBankAction = useBankActions({ onRenamed: query.reloadData, onDeleted: query.reloadData });
  const pickFile = useImportPicker((importId) => pushRoute('Import', { importId }));

  const plainHeader = <TabHeader caption="Quizleaf" title="Library" />;
  if (query.status !== 'loaded') return <PendingScreen header={plainHeader} query={query} />;

  const library = query.data;
  if (library.banks.length === 0) {
    return (
      <ScrollScreen isTab header={plainHeader}>
        <EmptyLibrary onImport={pickFile} />
      </ScrollScreen>
    );
  }

  const importButton = <Button label="Import" icon="add" isCompact onPress={pickFile} />;
  return (
    <Screen
      isTab
      header={
        <TabHeader caption={formatLongDay(library.todayTotal.day)} title="Library" action={importButton} />
      }
    >
      <FlatList
        data={library.banks}
        contentContainerStyle={layout.listContent}
        ListHeaderComponent={<LibrarySummary library={library} />}
        renderItem={({ item: bank }) => (
          <BankRow
            bank={bank}
            onOpen={() => navigation.navigate('BankDetail', { bankId: bank.id })}
            onAction={(action) => runBankAction(bank, action)}
          />
        )}
      />
    </Screen>
  );
}
