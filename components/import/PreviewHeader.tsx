import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { validateBankName } from '@/services/library/bankName';
import { countCardsByStatus, type PreviewStore } from '@/stores/previewStore';
import { formatNumber } from '@/utils/format';

import { BulkReviewActions } from './BulkReviewActions';

export function PreviewHeader({ store }: { store: PreviewStore }): ReactElement {
  const bankName = useStore(store, (state) => state.bankName);
  const filter = useStore(store, (state) => state.filter);
  const cardCount = useStore(store, (state) => state.cardIds.length);
  const flaggedCount = cardCount - useStore(store, (state) => countCardsByStatus(state).ready);
  const excludedCount = useStore(store, (state) => state.excludedItems.length);
  const { setBankName, selectFilter } = store.getState();

  return (
    <View style={[layout.column, layout.listItem]}>
      <TextField
        label="Bank name"
        value={bankName}
        error={validateBankName(bankName)}
        returnKeyType="done"
        onChangeText={setBankName}
        trailing={<Icon name="pencil" color="textMuted" />}
        style={styles.name}
      />
      <View role="radiogroup" aria-label="Filter" style={layout.wrappingRow}>
        <Chip
          label={`All ${formatNumber(cardCount)}`}
          isSelected={filter === 'all'}
          onPress={() => selectFilter('all')}
        />
        <Chip
          label={`To review ${formatNumber(flaggedCount)}`}
          tone={flaggedCount > 0 ? 'warning' : undefined}
          isSelected={filter === 'review'}
          onPress={() => selectFilter('review')}
        />
        <Chip
          label={`Left out ${formatNumber(excludedCount)}`}
          isSelected={filter === 'excluded'}
          onPress={() => selectFilter('excluded')}
        />
      </View>
      {filter === 'review' && <BulkReviewActions store={store} />}
      {filter === 'excluded' && excludedCount > 0 && (
        <AppText variant="caption" color="textMuted">
          These items have no options to choose from, so they are not saved unless you add them.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { fontWeight: '700' },
});
