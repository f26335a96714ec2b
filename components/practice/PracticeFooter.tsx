import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import type { SessionStep } from '@/services/practice/resumeSession';
import type { Direction } from '@/services/storage/sessionOrderRepository';

interface PracticeFooterProps {
  step: SessionStep;
  hasSelection: boolean;
  onSubmit: () => void;
  onMove: (direction: Direction) => void;
  onFinish: () => void;
}

/** Submit appears above Previous and Next, so that those two never move. */
export function PracticeFooter({
  step,
  hasSelection,
  onSubmit,
  onMove,
  onFinish,
}: PracticeFooterProps): ReactElement {
  const { question, attempt } = step.sessionQuestion;
  const { questionNumber, questionCount } = step.position;
  const isLast = questionNumber === questionCount;
  return (
    <>
      {question.type === 'multiple' && !attempt && (
        <Button label="Submit" isDisabled={!hasSelection} onPress={onSubmit} />
      )}
      <View style={layout.row}>
        <Button
          label="Previous"
          icon="chevron-back"
          variant="secondary"
          isDisabled={questionNumber === 1}
          onPress={() => onMove('previous')}
          style={layout.fill}
        />
        <Button
          label={isLast ? 'Finish' : 'Next'}
          trailingIcon={isLast ? 'flag-outline' : 'chevron-forward'}
          variant={attempt ? 'primary' : 'secondary'}
          onPress={isLast ? onFinish : () => onMove('next')}
          style={layout.fill}
        />
      </View>
    </>
  );
}
