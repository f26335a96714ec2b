import type { Question } from '@/types/question';

/** The fields of a question that determine which option orders keep its meaning. */
export type QuestionText = Pick<Question, 'type' | 'stem' | 'options' | 'explanation'>;
