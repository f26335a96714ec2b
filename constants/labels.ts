import type { IconName } from '@/components/ui/Icon';
import type { QuestionType } from '@/types/question';
import type { PracticeMode } from '@/types/session';

export const QUESTION_TYPE_LABELS: Record<QuestionType, string> = {
  single: 'Single choice',
  multiple: 'Multiple choice',
  truefalse: 'True/false',
};

export const MODE_LABELS: Record<PracticeMode, string> = {
  sequential: 'Sequential',
  shuffled: 'Shuffled',
  mistakes: 'Mistakes',
};

export const MODE_ICONS: Record<PracticeMode, IconName> = {
  sequential: 'list',
  shuffled: 'shuffle',
  mistakes: 'refresh',
};
