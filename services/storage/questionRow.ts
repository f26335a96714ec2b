import type { Question } from '@/types/question';

export type QuestionRow = Omit<Question, 'options' | 'correct' | 'needsReview'> & {
  options: string;
  correct: string;
  needsReview: number;
};

/** The select list that produces a QuestionRow. */
export const QUESTION_COLUMNS = `
  questions.id, questions.bank_id AS bankId, sort_order AS "order", type, stem, options, correct,
  explanation, needs_review AS needsReview, revision`;

export function mapQuestionRow(row: QuestionRow): Question {
  return {
    id: row.id,
    bankId: row.bankId,
    order: row.order,
    type: row.type,
    stem: row.stem,
    options: JSON.parse(row.options),
    correct: JSON.parse(row.correct),
    explanation: row.explanation,
    needsReview: row.needsReview === 1,
    revision: row.revision,
  };
}
