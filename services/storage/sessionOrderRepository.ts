import type { QuestionOutcome, SessionPosition, SessionQuestion } from '@/types/session';

import { readRequiredRow, type RowReader, type Transaction } from './database';
import { QUESTION_JSON } from './questionJson';

interface SessionOrderEntry {
  questionId: string;
  optionOrder: number[];
}

export type Direction = 'previous' | 'next';

interface SessionQuestionRow {
  question: string;
  optionOrder: string;
  /** Null when the question is unanswered, as are isCorrect and questionRevision. */
  chosen: string | null;
  isCorrect: number;
  questionRevision: number;
}

/** The questions of session ?1, each with its attempt in that session if it has one. */
const ENTRIES_WITH_ATTEMPTS = `
  session_questions AS entries
  LEFT JOIN attempts ON attempts.session_id = ?1 AND attempts.question_id = entries.question_id
  WHERE entries.session_id = ?1`;

const ADJACENT_INDEX_CLAUSES: Record<Direction, string> = {
  previous: 'question_index < ? ORDER BY question_index DESC',
  next: 'question_index > ? ORDER BY question_index',
};

export async function getSessionQuestion(
  reader: RowReader,
  sessionId: string,
  questionIndex: number,
): Promise<SessionQuestion> {
  const row = await readRequiredRow<SessionQuestionRow>(
    reader,
    `SELECT ${QUESTION_JSON} AS question, option_order AS optionOrder,
       chosen, is_correct AS isCorrect, question_revision AS questionRevision
     FROM questions, ${ENTRIES_WITH_ATTEMPTS} AND question_index = ?2 AND questions.id = entries.question_id`,
    [sessionId, questionIndex],
  );
  const { chosen, isCorrect, questionRevision } = row;
  return {
    questionIndex,
    question: JSON.parse(row.question),
    optionOrder: JSON.parse(row.optionOrder),
    attempt:
      chosen === null ? null : { chosen: JSON.parse(chosen), isCorrect: isCorrect === 1, questionRevision },
  };
}

export function getSessionPosition(
  reader: RowReader,
  sessionId: string,
  questionIndex: number,
): Promise<SessionPosition> {
  return readRequiredRow<SessionPosition>(
    reader,
    `SELECT count(*) FILTER (WHERE question_index <= ?) AS questionNumber, count(*) AS questionCount
     FROM session_questions WHERE session_id = ?`,
    [questionIndex, sessionId],
  );
}

export async function hasSessionQuestions(reader: RowReader, sessionId: string): Promise<boolean> {
  const rows = await reader.readRows('SELECT 1 FROM session_questions WHERE session_id = ? LIMIT 1', [
    sessionId,
  ]);
  return rows.length > 0;
}

/** Returns the index before or after questionIndex, or null at that end of the session. */
export async function findAdjacentIndex(
  reader: RowReader,
  sessionId: string,
  questionIndex: number,
  direction: Direction,
): Promise<number | null> {
  const [row] = await reader.readRows<{ questionIndex: number }>(
    `SELECT question_index AS questionIndex FROM session_questions
     WHERE session_id = ? AND ${ADJACENT_INDEX_CLAUSES[direction]} LIMIT 1`,
    [sessionId, questionIndex],
  );
  return row?.questionIndex ?? null;
}

/** Returns the index of the first unanswered question at or after startIndex. */
export async function findUnansweredIndex(
  reader: RowReader,
  sessionId: string,
  startIndex: number,
): Promise<number | null> {
  const [row] = await reader.readRows<{ questionIndex: number }>(
    `SELECT question_index AS questionIndex FROM ${ENTRIES_WITH_ATTEMPTS}
       AND question_index >= ?2 AND attempts.session_id IS NULL
     ORDER BY question_index LIMIT 1`,
    [sessionId, startIndex],
  );
  return row?.questionIndex ?? null;
}

/** Returns the outcome of every question, in session order. */
export function listOutcomes(reader: RowReader, sessionId: string): Promise<QuestionOutcome[]> {
  return reader.readRows<QuestionOutcome>(
    `SELECT question_index AS questionIndex,
       CASE is_correct WHEN 1 THEN 'correct' WHEN 0 THEN 'wrong' ELSE 'unanswered' END AS outcome
     FROM ${ENTRIES_WITH_ATTEMPTS} ORDER BY question_index`,
    [sessionId],
  );
}

export function insertSessionOrder(
  transaction: Transaction,
  sessionId: string,
  entries: SessionOrderEntry[],
): Promise<void> {
  return transaction.runStatement(
    `INSERT INTO session_questions (session_id, question_index, question_id, option_order)
     SELECT ?, key, value ->> 'questionId', value -> 'optionOrder' FROM json_each(?)`,
    [sessionId, JSON.stringify(entries)],
  );
}

export function updateOptionOrder(
  transaction: Transaction,
  sessionId: string,
  entry: SessionOrderEntry,
): Promise<void> {
  return transaction.runStatement(
    'UPDATE session_questions SET option_order = ? WHERE question_id = ? AND session_id = ?',
    [JSON.stringify(entry.optionOrder), entry.questionId, sessionId],
  );
}

export function deleteSessionOrder(transaction: Transaction, sessionId: string): Promise<void> {
  return transaction.runStatement('DELETE FROM session_questions WHERE session_id = ?', [sessionId]);
}
