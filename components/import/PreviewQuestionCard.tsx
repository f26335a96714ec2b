import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { QuestionForm } from '@/components/question/QuestionForm';
import { ControlText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { QUESTION_TYPE_LABELS } from '@/constants/labels';
import { usePrompts } from '@/hooks/usePrompts';
import { useTheme } from '@/hooks/useTheme';
import type { PreviewStore } from '@/stores/previewStore';
import type { QuestionContent } from '@/types/question';
import { formatNumber } from '@/utils/format';

import { STATUS_BADGE_LABELS } from './describeReview';
import { PreviewCardBody } from './PreviewCardBody';

interface PreviewQuestionCardProps {
  store: PreviewStore;
  cardId: number;
}

export const PreviewQuestionCard = memo(function PreviewQuestionCard({
  store,
  cardId,
}: PreviewQuestionCardProps): ReactElement {
  const { colors } = useTheme();
  const { confirmAction } = usePrompts();
  const card = useStore(store, (state) => state.cards[cardId]);
  const isEditing = useStore(store, (state) => state.editingCardId === cardId);
  const { confirmCards, removeCards, setEditingCard, updateCard } = store.getState();
  const cardNumber = formatNumber(cardId + 1);
  const changeContent = (content: QuestionContent): void => updateCard(cardId, content);

  async function promptDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete question ${cardNumber}?`,
      message: 'It will not be in the bank. Your document is not changed.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) removeCards([cardId]);
  }

  return (
    <View style={layout.listItem}>
      <Card style={card.status !== 'ready' && { borderColor: colors.warningBorder }}>
        <View style={styles.header}>
          <View style={[layout.wrappingRow, styles.badges]}>
            <ControlText variant="label" color="textMuted">
              {cardNumber}
            </ControlText>
            <Badge label={QUESTION_TYPE_LABELS[card.content.type]} />
            {card.status !== 'ready' && (
              <Badge label={STATUS_BADGE_LABELS[card.status]} tone="warning" icon="warning" />
            )}
            {card.status === 'ready' && card.wasFlagged && (
              <Badge label="Reviewed" tone="success" icon="checkmark" />
            )}
          </View>
          <IconButton
            icon={isEditing ? 'chevron-up' : 'create-outline'}
            label={`${isEditing ? 'Stop editing' : 'Edit'} question ${cardNumber}`}
            onPress={() => setEditingCard(isEditing ? null : cardId)}
          />
          <IconButton icon="trash-outline" label={`Delete question ${cardNumber}`} onPress={promptDelete} />
        </View>
        {isEditing ? (
          <View style={layout.column}>
            <QuestionForm question={card.content} onChange={changeContent} />
            <Button label="Done" isCompact onPress={() => setEditingCard(null)} />
          </View>
        ) : (
          <PreviewCardBody card={card} onChange={changeContent} onConfirm={() => confirmCards([cardId])} />
        )}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', marginTop: -10, marginRight: -10, marginBottom: -6 },
  badges: { flex: 1, rowGap: 4, columnGap: 6, paddingVertical: 10 },
});
