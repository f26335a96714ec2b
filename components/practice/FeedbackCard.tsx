import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AnswerExplanation } from '@/components/question/AnswerExplanation';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Feedback } from '@/services/practice/displayQuestion';
import type { MistakeChange } from '@/types/mistake';

const RESULTS = {
  correct: { label: 'Correct', icon: 'checkmark-circle', color: 'success' },
  wrong: { label: 'Wrong', icon: 'close-circle', color: 'danger' },
} as const;

const MISTAKE_CHANGE_LABELS: Record<Exclude<MistakeChange, 'none'>, string> = {
  added: 'Added to mistakes',
  incremented: 'Still in mistakes',
  removed: 'Removed from mistakes',
};

interface FeedbackCardProps {
  feedback: Feedback;
  /** Null on a revisited question, where the stem is announced instead of the result. */
  mistakeChange: MistakeChange | null;
}

export function FeedbackCard({ feedback, mistakeChange }: FeedbackCardProps): ReactElement {
  const { label, icon, color } = RESULTS[feedback.isCorrect ? 'correct' : 'wrong'];
  const announcement = feedback.isCorrect ? label : `${label}. Correct answer: ${feedback.answerText}`;
  useAnnouncement(mistakeChange === null ? null : announcement);
  return (
    <Card>
      <View style={layout.wrappingRow}>
        <Icon name={icon} color={color} />
        <AppText variant="cardTitle" color={color} style={layout.grow}>
          {label}
        </AppText>
        {mistakeChange !== null && mistakeChange !== 'none' && (
          <AppText variant="caption" color="textMuted">
            {MISTAKE_CHANGE_LABELS[mistakeChange]}
          </AppText>
        )}
        {feedback.isOutdated && <Badge label="Edited since you answered" tone="warning" icon="pencil" />}
      </View>
      <AnswerExplanation answerText={feedback.answerText} explanation={feedback.explanation} />
    </Card>
  );
}
