import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import { layout } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { MAX_OPTION_COUNT } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import type { EditableQuestion, QuestionType } from '@/types/question';
import { addOption, changeQuestionType } from '@/utils/questionEdits';
import { validateQuestion, type ValidationError } from '@/utils/validateQuestion';

import { OptionField } from './OptionField';

const TYPE_CHIPS: { type: QuestionType; label: string }[] = [
  { type: 'single', label: 'Single' },
  { type: 'multiple', label: 'Multiple' },
  { type: 'truefalse', label: 'True/false' },
];

interface QuestionFormProps {
  question: EditableQuestion;
  onChange: (question: EditableQuestion) => void;
}

/** The fields of one question, for a preview card and for the editor. */
export function QuestionForm({ question, onChange }: QuestionFormProps): ReactElement {
  const errors = validateQuestion(question);

  function findError(field: ValidationError['field'], optionIndex?: number): string | null {
    return (
      errors.find((error) => error.field === field && error.optionIndex === optionIndex)?.message ?? null
    );
  }

  return (
    <View style={layout.column}>
      <View role="radiogroup" aria-label="Question type" style={layout.wrappingRow}>
        {TYPE_CHIPS.map(({ type, label }) => (
          <Chip
            key={type}
            label={label}
            isSelected={type === question.type}
            onPress={() => onChange(changeQuestionType(question, type))}
          />
        ))}
      </View>
      <TextField
        label="Question"
        multiline
        value={question.stem}
        error={findError('stem')}
        onChangeText={(stem) => onChange({ ...question, stem })}
      />
      <View style={styles.options}>
        <AppText variant="caption" color="textMuted">
          Options · tap a letter to mark it correct
        </AppText>
        {question.options.map((_, optionIndex) => (
          <OptionField
            key={optionIndex}
            question={question}
            optionIndex={optionIndex}
            error={findError('options', optionIndex)}
            onChange={onChange}
          />
        ))}
        <ErrorText message={findError('options')} />
        <ErrorText message={findError('correct')} />
        {question.type !== 'truefalse' && question.options.length < MAX_OPTION_COUNT && (
          <Button
            label="Add option"
            icon="add"
            variant="secondary"
            isCompact
            onPress={() => onChange(addOption(question))}
          />
        )}
      </View>
      <TextField
        label="Explanation"
        placeholder="Optional"
        multiline
        value={question.explanation ?? ''}
        onChangeText={(text) => onChange({ ...question, explanation: text === '' ? null : text })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.small },
});
