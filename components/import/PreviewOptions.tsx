import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LetterBubble } from '@/components/question/LetterBubble';
import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { QuestionContent } from '@/types/question';
import { formatOptionLabel } from '@/utils/format';

interface PreviewOptionsProps {
  question: QuestionContent;
  /** Without it the options are read-only. */
  onToggle?: (optionIndex: number) => void;
}

export function PreviewOptions({ question, onToggle }: PreviewOptionsProps): ReactElement {
  return (
    <View>
      {question.options.map((text, optionIndex) => {
        const isCorrect = question.correct.includes(optionIndex);
        return (
          <Touchable
            key={optionIndex}
            role="checkbox"
            aria-label={`${formatOptionLabel(optionIndex)}. ${text}`}
            aria-checked={isCorrect}
            disabled={!onToggle}
            onPress={() => onToggle?.(optionIndex)}
            style={[styles.option, onToggle && styles.touchTarget]}
          >
            <LetterBubble
              index={optionIndex}
              questionType={question.type}
              fill={isCorrect ? 'primary' : 'muted'}
              size={28}
            />
            <AppText
              variant={isCorrect ? 'bodyStrong' : 'body'}
              color={isCorrect ? 'success' : 'text'}
              style={layout.fill}
            >
              {text}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 5 },
  touchTarget: { minHeight: MIN_TOUCH_SIZE },
});
