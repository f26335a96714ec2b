import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { layout } from '@/components/ui/layout';
import { QUESTION_TYPE_LABELS } from '@/constants/labels';
import type { Tone } from '@/constants/theme';
import type { Question } from '@/types/question';

interface QuestionBadgesProps {
  question: Pick<Question, 'type' | 'needsReview'>;
  typeTone?: Tone;
  /** Further badges, shown after the type. */
  children?: ReactNode;
}

export function QuestionBadges({
  question,
  typeTone = 'success',
  children,
}: QuestionBadgesProps): ReactElement {
  return (
    <View style={[layout.wrappingRow, layout.shrink]}>
      <Badge label={QUESTION_TYPE_LABELS[question.type]} tone={typeTone} />
      {children}
      {question.needsReview && <Badge label="Picture missing" tone="warning" icon="warning" />}
    </View>
  );
}
