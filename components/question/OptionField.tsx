import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_OPTION_COUNT } from '@/constants/limits';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { QuestionContent } from '@/types/question';
import { formatOptionLabel } from '@/utils/format';
import { markCorrectOption, removeOption, setOptionText } from '@/utils/questionEdits';

import { LetterBubble } from './LetterBubble';

interface OptionFieldProps {
  question: QuestionContent;
  optionIndex: number;
  error: string | null;
  onChange: (question: QuestionContent) => void;
}

export function OptionField({ question, optionIndex, error, onChange }: OptionFieldProps): ReactElement {
  const letter = formatOptionLabel(optionIndex);
  const isCorrect = question.correct.includes(optionIndex);
  const isEditable = question.type !== 'truefalse';
  const isRemovable = isEditable && question.options.length > MIN_OPTION_COUNT;
  const removeButton = (
    <IconButton
      icon="close"
      label={`Remove option ${letter}`}
      onPress={() => onChange(removeOption(question, optionIndex))}
    />
  );
  return (
    <View style={styles.row}>
      <Touchable
        role={question.type === 'multiple' ? 'checkbox' : 'radio'}
        aria-label={`Option ${letter} is correct`}
        aria-checked={isCorrect}
        onPress={() => onChange(markCorrectOption(question, optionIndex))}
        style={styles.mark}
      >
        <LetterBubble
          index={optionIndex}
          questionType={question.type}
          fill={isCorrect ? 'primary' : 'muted'}
        />
      </Touchable>
      <View style={layout.fill}>
        <TextField
          label={`Option ${letter}`}
          isLabelHidden
          placeholder={`Option ${letter}`}
          multiline
          error={error}
          readOnly={!isEditable}
          value={question.options[optionIndex]}
          onChangeText={(text) => onChange(setOptionText(question, optionIndex, text))}
          trailing={isRemovable && removeButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  mark: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, marginTop: 2, justifyContent: 'center' },
});
