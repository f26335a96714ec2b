import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { OptionRow } from '@/components/question/OptionRow';
import { QuestionBadges } from '@/components/question/QuestionBadges';
import { QuestionStem } from '@/components/question/QuestionStem';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { layout } from '@/components/ui/layout';
import { MODE_ICONS, MODE_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { countMovableOptions } from '@/services/practice/countMovableOptions';
import { getFeedback, listDisplayedOptions } from '@/services/practice/displayQuestion';
import type { SessionStep } from '@/services/practice/resumeSession';
import type { MistakeChange } from '@/types/mistake';

import { FeedbackCard } from './FeedbackCard';

interface PracticeQuestionProps {
  step: SessionStep;
  selectedIndexes: number[];
  /** Not null only directly after answering. */
  mistakeChange: MistakeChange | null;
  onPressOption: (displayIndex: number) => void;
}

export function PracticeQuestion({
  step,
  selectedIndexes,
  mistakeChange,
  onPressOption,
}: PracticeQuestionProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const { mode, sessionQuestion } = step;
  const { question } = sessionQuestion;
  const feedback = getFeedback(sessionQuestion);
  const isOrderLocked =
    mode === 'shuffled' && question.type !== 'truefalse' && countMovableOptions(question) === 0;
  useAnnouncement(question.stem);

  function scrollToFeedback(event: LayoutChangeEvent): void {
    if (mistakeChange === null) return;
    const y = event.nativeEvent.layout.y - SPACING.gap;
    // scrollTo clamps y to the content size, which includes the feedback from the next frame on.
    requestAnimationFrame(() => scrollRef.current?.scrollTo({ y }));
  }

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={layout.scrollContent}>
      <QuestionBadges question={question}>
        <Badge label={MODE_LABELS[mode]} icon={MODE_ICONS[mode]} />
        {isOrderLocked && <Badge label="Original order kept" icon="lock-closed-outline" />}
      </QuestionBadges>
      <QuestionStem stem={question.stem} />
      {listDisplayedOptions(sessionQuestion, selectedIndexes).map((option, displayIndex) => (
        <OptionRow
          key={displayIndex}
          {...option}
          displayIndex={displayIndex}
          questionType={question.type}
          onPress={feedback ? undefined : () => onPressOption(displayIndex)}
        />
      ))}
      {!feedback && question.type === 'multiple' && (
        <AppText variant="caption" color="textMuted">
          Select all that apply.
        </AppText>
      )}
      {feedback && (
        <View onLayout={scrollToFeedback}>
          <FeedbackCard feedback={feedback} mistakeChange={mistakeChange} />
        </View>
      )}
    </ScrollView>
  );
}
