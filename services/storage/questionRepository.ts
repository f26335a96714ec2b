import { countMovableOptions } from '@/services/practice/countMovableOptions';
import type { Question, QuestionContent, QuestionListItem } from '@/types/question';

import { readRequiredRow, type RowReader, type Transaction } from './database';
import { QUESTION_JSON } from './questionJson';

interface QuestionRow {
  question: string;
}

interface OptionCounts {
  questionId: string;
  optionCount: number;
  /** The result of countMovableOptions when the question was last written. */
  movableCount: number;
}

const FILTER_CONDITIONS = {
  all: 'TRUE',
  unattempted: 'last_attempt_correct IS NULL',
  mistakes: 'EXISTS (SELECT 1 FROM mistake_entries WHERE question_id = questions.id)',
};

/** SQLite folds case for ASCII only, so stems and queries are folded here. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the bank's questions in bank order. */
export async function listQuestions(reader: RowReader, bankId: string): Promise<Question[]> {
  const sql = `SELECT ${QUESTION_JSON} AS question FROM questions WHERE bank_id = ? ORDER BY sort_order`;
  const rows = await reader.readRows<QuestionRow>(sql, [bankId]);
  return rows.map((row) => JSON.parse(row.question));
}

/** Returns what a new session needs of the questions that match filter, in bank order. It reads no text. */
export function listOptionCounts(
  reader: RowReader,
  bankId: string,
  filter: keyof typeof FILTER_CONDITIONS,
): Promise<OptionCounts[]> {
  return reader.readRows<OptionCounts>(
    `SELECT CAST(id AS TEXT) AS questionId, json_array_length(options) AS optionCount,
       movable_option_count AS movableCount
     FROM questions WHERE bank_id = ? AND ${FILTER_CONDITIONS[filter]} ORDER BY sort_order`,
    [bankId],
  );
}

/** Returns the first rowLimit questions whose stem contains query, ignoring case and character width. */
export async function searchQuestions(
  reader: RowReader,
  bankId: string,
  query: string,
  rowLimit: number,
): Promise<QuestionListItem[]> {
  // CROSS JOIN makes numbered the outer loop, so rows arrive in order and the scan stops at rowLimit.
  const rows = await reader.readRows<Omit<QuestionListItem, 'needsReview'> & { needsReview: number }>(
    `WITH numbered AS (
       SELECT id, row_number() OVER (ORDER BY sort_order) AS questionNumber
       FROM questions WHERE bank_id = ?
     )
     SELECT CAST(id AS TEXT) AS id, questionNumber, type, stem, needs_review AS needsReview
     FROM numbered CROSS JOIN questions USING (id)
     WHERE instr(search_text, ?) > 0 LIMIT ?`,
    [bankId, normalizeSearchText(query), rowLimit],
  );
  return rows.map((row) => ({ ...row, needsReview: row.needsReview === 1 }));
}

export async function getQuestion(reader: RowReader, questionId: string): Promise<Question> {
  const sql = `SELECT ${QUESTION_JSON} AS question FROM questions WHERE id = ?`;
  const row = await readRequiredRow<QuestionRow>(reader, sql, [questionId]);
  return JSON.parse(row.question);
}

/** Inserts all questions with one statement, because each statement is a native call on a phone. */
export function insertQuestions(
  transaction: Transaction,
  bankId: string,
  questions: (QuestionContent & Pick<Question, 'needsReview'>)[],
): Promise<void> {
  const rows = questions.map((question) => ({
    ...question,
    searchText: normalizeSearchText(question.stem),
    movableCount: countMovableOptions(question),
  }));
  return transaction.runStatement(
    `INSERT INTO questions (bank_id, sort_order, type, needs_review, stem, search_text,
       options, correct, explanation, movable_option_count)
     SELECT ?, key, value ->> 'type', value ->> 'needsReview', value ->> 'stem', value ->> 'searchText',
       value -> 'options', value -> 'correct', value ->> 'explanation', value ->> 'movableCount'
     FROM json_each(?)`,
    [bankId, JSON.stringify(rows)],
  );
}

export function updateQuestion(transaction: Transaction, question: Question): Promise<void> {
  return transaction.runStatement(
    `UPDATE questions SET type = ?, needs_review = ?, revision = ?, stem = ?, search_text = ?,
       options = ?, correct = ?, explanation = ?, movable_option_count = ?
     WHERE id = ?`,
    [
      question.type,
      Number(question.needsReview),
      question.revision,
      question.stem,
      normalizeSearchText(question.stem),
      JSON.stringify(question.options),
      JSON.stringify(question.correct),
      question.explanation,
      countMovableOptions(question),
      question.id,
    ],
  );
}

/** Deletes the question with its mistake entry and its session row. Its attempts remain. */
export function deleteQuestionRows(transaction: Transaction, questionId: string): Promise<void> {
  return transaction.runStatement('DELETE FROM questions WHERE id = ?', [questionId]);
}
