import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOverlay } from '@/components/overlay/OverlayProvider';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMutation } from '@/hooks/useMutation';
import { usePrompts, type SheetAction } from '@/hooks/usePrompts';
import { countOutcomes } from '@/services/practice/countOutcomes';
import type { SessionStep } from '@/services/practice/resumeSession';
import type { PracticeState } from '@/stores/practiceStore';
import type { QuestionOutcome } from '@/types/session';
import { formatCount, formatPosition } from '@/utils/format';

import { PracticeFooter } from './PracticeFooter';
import { PracticeQuestion } from './PracticeQuestion';
import { QuestionGrid, type GridSelection } from './QuestionGrid';

const UNANSWERED_ACTIONS: SheetAction<'answer' | 'finish'>[] = [
  {
    value: 'answer',
    icon: 'arrow-undo-outline',
    label: 'Keep answering',
    description: 'Go to the first unanswered one',
  },
  {
    value: 'finish',
    icon: 'flag-outline',
    label: 'Finish session',
    description: 'They will not count as mistakes',
  },
];

interface PracticeSessionProps {
  step: SessionStep;
  practice: PracticeState;
}

export function PracticeSession({ step, practice }: PracticeSessionProps): ReactElement {
  const { showOverlay } = useOverlay();
  const { chooseAction } = usePrompts();
  // All actions share one guard, so that an answer cannot overlap a move to another question.
  const runAction = useMutation((action: () => Promise<void>) => action());
  const { position, sessionQuestion } = step;
  const { questionNumber, questionCount } = position;

  function showOutcome(outcomes: QuestionOutcome[], outcomeIndex: number): Promise<void> {
    return practice.showQuestion(outcomes[outcomeIndex].questionIndex, outcomeIndex + 1);
  }

  async function openGrid(): Promise<void> {
    const outcomes = await practice.listOutcomes();
    const selection = await showOverlay<GridSelection>('bottom', (close) => (
      <QuestionGrid outcomes={outcomes} currentIndex={questionNumber - 1} onSelect={close} />
    ));
    if (selection === 'finish') await promptFinish(outcomes);
    else if (selection !== null) await showOutcome(outcomes, selection);
  }

  async function promptFinish(outcomes: QuestionOutcome[]): Promise<void> {
    const unansweredCount = countOutcomes(outcomes).unanswered;
    const title = `${formatCount(unansweredCount, 'question')} unanswered`;
    const choice =
      unansweredCount === 0 ? 'finish' : await chooseAction({ title, actions: UNANSWERED_ACTIONS });
    if (choice === 'finish') await practice.finishSession();
    if (choice === 'answer') {
      const firstUnansweredIndex = outcomes.findIndex(({ outcome }) => outcome === 'unanswered');
      await showOutcome(outcomes, firstUnansweredIndex);
    }
  }

  function pressOption(displayIndex: number): void {
    if (sessionQuestion.question.type === 'multiple') practice.toggleOption(displayIndex);
    else runAction(() => practice.submitAnswer([displayIndex]));
  }

  return (
    <Screen
      header={
        <StackHeader
          backButton="close"
          title={formatPosition(position)}
          titleAccessibilityLabel={`Question ${questionNumber} of ${questionCount}`}
          action={{ icon: 'grid-outline', label: 'All questions', onPress: () => runAction(openGrid) }}
        />
      }
      footer={
        <PracticeFooter
          step={step}
          hasSelection={practice.selectedIndexes.length > 0}
          onSubmit={() => runAction(() => practice.submitAnswer(practice.selectedIndexes))}
          onMove={(direction) => runAction(() => practice.showAdjacentQuestion(direction))}
          onFinish={() => runAction(() => practice.listOutcomes().then(promptFinish))}
        />
      }
    >
      <View style={layout.listContent}>
        <ProgressBar label="Session progress" percent={(questionNumber * 100) / questionCount} />
      </View>
      {/* The key resets the scroll position, so that each question starts at the top. */}
      <PracticeQuestion
        key={sessionQuestion.questionIndex}
        step={step}
        selectedIndexes={practice.selectedIndexes}
        mistakeChange={practice.mistakeChange}
        onPressOption={pressOption}
      />
    </Screen>
  );
}
