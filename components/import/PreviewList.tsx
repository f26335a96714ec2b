import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';

import { FORM_SCROLL_PROPS, layout } from '@/components/ui/layout';
import { MessageCard } from '@/components/ui/MessageCard';
import type { PreviewFilter, PreviewStore } from '@/stores/previewStore';

import { ExcludedItemCard } from './ExcludedItemCard';
import { PreviewHeader } from './PreviewHeader';
import { PreviewQuestionCard } from './PreviewQuestionCard';

const EMPTY_STATES: Record<PreviewFilter, ReactElement> = {
  all: (
    <MessageCard
      icon="file-tray-outline"
      tone="neutral"
      title="No questions left"
      message="Close this preview and import the document again to start over."
    />
  ),
  review: (
    <MessageCard
      icon="checkmark-done"
      title="Nothing to review"
      message="No question needs your attention."
    />
  ),
  excluded: (
    <MessageCard
      icon="checkmark-done"
      title="Nothing left out"
      message="Fill-in and essay items would be listed here."
    />
  ),
};

export function PreviewList({ store }: { store: PreviewStore }): ReactElement {
  const filter = useStore(store, (state) => state.filter);
  const selectionCount = useStore(store, (state) => state.filterSelectionCount);
  const visibleCardIds = useStore(store, (state) => state.visibleCardIds);
  const excludedItems = useStore(store, (state) => state.excludedItems);

  const listProps = {
    ...FORM_SCROLL_PROPS,
    contentContainerStyle: layout.listContent,
    ListHeaderComponent: <PreviewHeader store={store} />,
    ListEmptyComponent: EMPTY_STATES[filter],
    initialNumToRender: 5,
    windowSize: 9,
    // On Android a clipped card loses the focus of its text input.
    removeClippedSubviews: false,
  };

  // The key returns the list to the top each time a filter is selected.
  if (filter === 'excluded') {
    return (
      <FlatList
        key={selectionCount}
        {...listProps}
        data={excludedItems}
        renderItem={({ item }) => (
          <ExcludedItemCard item={item} onAdd={() => store.getState().addExcludedItem(item)} />
        )}
      />
    );
  }
  return (
    <FlatList
      key={selectionCount}
      {...listProps}
      data={visibleCardIds}
      keyExtractor={String}
      renderItem={({ item: cardId }) => <PreviewQuestionCard store={store} cardId={cardId} />}
    />
  );
}
