import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { showSuccessToast } from '@/components/overlay/toast';
import { Button } from '@/components/ui/Button';
import { usePrompts } from '@/hooks/usePrompts';
import { countCardsByStatus, listCardIds, type PreviewStore } from '@/stores/previewStore';
import { formatCount, formatNumber } from '@/utils/format';

export function BulkReviewActions({ store }: { store: PreviewStore }): ReactElement {
  const { confirmAction } = usePrompts();
  const counts = useStore(store, useShallow(countCardsByStatus));
  // A button that has nothing left to do is disabled, not removed, so that the cards below do not move.
  const [initialCounts] = useState(counts);

  async function removeUnanswered(): Promise<void> {
    const questionText = formatCount(counts.unanswered, 'question');
    const isConfirmed = await confirmAction({
      title: `Remove ${questionText}?`,
      message: 'Questions without an answer will not be in the bank. Your document is not changed.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const state = store.getState();
    state.removeCards(listCardIds(state, 'unanswered'));
    showSuccessToast(`${questionText} removed`);
  }

  async function confirmAll(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Confirm ${formatCount(counts.unconfirmed, 'question')}?`,
      message: 'The options and answers are kept as shown. You can edit them after saving.',
      confirmLabel: 'Confirm all',
    });
    const state = store.getState();
    if (isConfirmed) state.confirmCards(listCardIds(state, 'unconfirmed'));
  }

  return (
    <>
      {initialCounts.unanswered > 1 && (
        <Button
          label={
            counts.unanswered > 0
              ? `Remove all ${formatNumber(counts.unanswered)} without an answer`
              : 'All have an answer'
          }
          icon={counts.unanswered > 0 ? 'trash-outline' : 'checkmark'}
          variant="secondary"
          isCompact
          isDisabled={counts.unanswered === 0}
          onPress={removeUnanswered}
        />
      )}
      {initialCounts.unconfirmed > 1 && (
        <Button
          label={
            counts.unconfirmed > 0
              ? `Confirm all ${formatNumber(counts.unconfirmed)} as shown`
              : 'All confirmed'
          }
          icon="checkmark"
          variant="secondary"
          isCompact
          isDisabled={counts.unconfirmed === 0}
          onPress={confirmAll}
        />
      )}
    </>
  );
}
