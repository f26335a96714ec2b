import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { PreviewCard } from '@/services/library/previewCard';
import type { QuestionContent } from '@/types/question';
import { toggleAnswerAndInferType } from '@/utils/questionEdits';

import { describeReview } from './describeReview';
import { PreviewOptions } from './PreviewOptions';

interface PreviewCardBodyProps {
  card: PreviewCard;
  onChange: (content: QuestionContent) => void;
  onConfirm: () => void;
}

/** A card outside edit mode. On a flagged card, a tap on an option toggles it as correct. */
export function PreviewCardBody({ card, onChange, onConfirm }: PreviewCardBodyProps): ReactElement {
  const { content, status, wasFlagged } = card;
  const toggleAnswer = (optionIndex: number): void =>
    onChange(toggleAnswerAndInferType(content, optionIndex));
  return (
    <>
      <AppText variant="bodyStrong">{content.stem}</AppText>
      <PreviewOptions question={content} onToggle={wasFlagged ? toggleAnswer : undefined} />
      {content.explanation !== null && (
        <AppText variant="caption" color="textMuted" numberOfLines={wasFlagged ? undefined : 2}>
          {content.explanation}
        </AppText>
      )}
      {wasFlagged && (
        <AppText variant="caption" color={status === 'ready' ? 'textMuted' : 'warning'}>
          {describeReview(card)}
        </AppText>
      )}
      {status === 'unconfirmed' && (
        <Button label="Confirm" icon="checkmark" variant="secondary" isCompact onPress={onConfirm} />
      )}
    </>
  );
}
