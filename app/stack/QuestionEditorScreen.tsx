import { useState, type ReactElement } from 'react';

import { showSuccessToast } from '@/components/overlay/toast';
import { QuestionForm } from '@/components/question/QuestionForm';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { ScrollScreen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMutation } from '@/hooks/useMutation';
import { usePrompts } from '@/hooks/usePrompts';
import { useQuestionQuery } from '@/hooks/useQuestionQuery';
import { useRouteActions } from '@/hooks/useRouteActions';
import { useServices } from '@/hooks/useServices';
import { useSubmit } from '@/hooks/useSubmit';
import { deleteQuestion, editQuestion } from '@/services/library/questionCommands';
import type { Question } from '@/types/question';
import { hasSameContent } from '@/utils/compareQuestions';
import { pickQuestionContent } from '@/utils/questionContent';
import { validateQuestion } from '@/utils/validateQuestion';

import type { StackScreenProps } from './screenProps';

const TITLE = 'Edit question';

function QuestionEditor({ question }: { question: Question }): ReactElement {
  const { closeRoute } = useRouteActions();
  const services = useServices();
  const { confirmAction } = usePrompts();
  const [content, setContent] = useState(() => pickQuestionContent(question));

  const bypassLeaveGuard = useLeaveGuard(!hasSameContent(content, question), () =>
    confirmAction({
      title: 'Discard your changes?',
      message: 'The question stays as it was.',
      confirmLabel: 'Discard',
      isDestructive: true,
    }),
  );

  function closeEditor(toastMessage: string): void {
    showSuccessToast(toastMessage);
    bypassLeaveGuard();
    closeRoute();
  }

  const { submitForm, isSubmitting, submitError } = useSubmit('Save', async () => {
    await editQuestion(services, question.id, content);
    closeEditor('Question saved');
  });

  const promptDelete = useMutation(async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this question?',
      message: "It leaves the bank and the mistake book. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteQuestion(services, question.id);
    closeEditor('Question deleted');
  });

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={TITLE}
          action={{ icon: 'trash-outline', label: 'Delete question', onPress: promptDelete }}
        />
      }
      footer={
        <>
          <ErrorText message={submitError} />
          <Button
            label="Save"
            isDisabled={validateQuestion(content).length > 0}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <QuestionForm question={content} onChange={setContent} />
    </ScrollScreen>
  );
}

export function QuestionEditorScreen({ route }: StackScreenProps<'QuestionEditor'>): ReactElement {
  const query = useQuestionQuery(route.params.questionId);
  if (query.status !== 'loaded')
    return <PendingScreen header={<StackHeader title={TITLE} />} query={query} />;
  return <QuestionEditor key={query.data.id} question={query.data} />;
}
