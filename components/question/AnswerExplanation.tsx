import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

interface AnswerExplanationProps {
  answerText: string;
  explanation: string | null;
}

export function AnswerExplanation({ answerText, explanation }: AnswerExplanationProps): ReactElement {
  return (
    <>
      <AppText variant="bodyStrong">Correct answer: {answerText}</AppText>
      {explanation ? (
        <AppText selectable variant="detail" color="textMuted">
          {explanation}
        </AppText>
      ) : null}
    </>
  );
}
