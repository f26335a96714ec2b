export type QuestionType = 'single' | 'multiple' | 'truefalse';

/** The fields that an import draft, a stored question and a .tiku entry have in common. */
export interface QuestionContent {
  type: QuestionType;
  stem: string;
  options: string[];
  /** Indexes into options, ascending. */
  correct: number[];
  explanation: string | null;
}

/** Content in a form. */
export interface EditableQuestion extends QuestionContent {
  /** What the type 'truefalse' replaced. Changing the type again restores it. It is never saved. */
  replacedChoices?: Pick<QuestionContent, 'options' | 'correct'>;
}

export interface Question extends QuestionContent {
  id: string;
  bankId: string;
  /** Sort key within the bank. It has gaps after a delete. */
  order: number;
  needsReview: boolean;
  /** Incremented when options or correct change. */
  revision: number;
}

export interface QuestionListItem extends Pick<Question, 'id' | 'type' | 'stem' | 'needsReview'> {
  /** Position in the bank, starting at 1. */
  questionNumber: number;
}
