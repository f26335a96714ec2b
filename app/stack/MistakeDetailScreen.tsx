import type { ReactElement } from 'react';

import { showSuccessToast } from '@/components/overlay/toast';
import { AnswerExplanation } from '@/components/question/AnswerExplanation';
import { OptionRow } from '@/components/question/OptionRow';
import { QuestionBadges } from '@/components/question/QuestionBadges';
import { QuestionStem } from '@/components/question/QuestionStem';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { ScrollScreen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMutation } from '@/hooks/useMutation';
import { useQuestionQuery } from '@/hooks/useQuestionQuery';
import { useRouteActions } from '@/hooks/useRouteActions';
import { useServices } from '@/hooks/useServices';
import { removeMistake } from '@/services/library/mistakeBook';
import { formatAnswer } from '@/services/practice/displayQuestion';
import { formatCount } from '@/utils/format';

import type { StackScreenProps } from './screenProps';

export function MistakeDetailScreen({ route }: StackScreenProps<'MistakeDetail'>): ReactElement {
  const { questionId, wrongCount } = route.params;
  const services = useServices();
  const { closeRoute } = useRouteActions();
  const query = useQuestionQuery(questionId);

  const removeFromBook = useMutation(async () => {
    await removeMistake(services, questionId);
    showSuccessToast('Removed from the book');
    closeRoute();
  });

  const header = <StackHeader title="Mistake" />;
  if (query.status !== 'loaded') return <PendingScreen header={header} query={query} />;

  const question = query.data;
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label="Remove from book"
          icon="bookmark-outline"
          variant="secondary"
          onPress={removeFromBook}
        />
      }
    >
      <QuestionBadges question={question}>
        <Badge label={`Missed ${formatCount(wrongCount, 'time')}`} tone="danger" />
      </QuestionBadges>
      <QuestionStem stem={question.stem} />
      {question.options.map((text, optionIndex) => (
        <OptionRow
          key={optionIndex}
          displayIndex={optionIndex}
          questionType={question.type}
          text={text}
          mark={question.correct.includes(optionIndex) ? 'correct' : 'idle'}
        />
      ))}
      <Card>
        <AnswerExplanation
          answerText={formatAnswer(question, question.correct)}
          explanation={question.explanation}
        />
      </Card>
    </ScrollScreen>
  );
}
