import type { Attempt } from '@/types/session';
import type { DailyTotal } from '@/types/statistics';

import type { RowReader, Transaction } from './database';

/** Triggers on this insert update the question's last result, the bank's counts and the day's totals. */
export function insertAttempt(transaction: Transaction, attempt: Omit<Attempt, 'id'>): Promise<void> {
  return transaction.runStatement(
    `INSERT INTO attempts
       (question_id, bank_id, session_id, question_revision, chosen, is_correct, answered_at, day)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      attempt.questionId,
      attempt.bankId,
      attempt.sessionId,
      attempt.questionRevision,
      JSON.stringify(attempt.chosen),
      Number(attempt.isCorrect),
      attempt.answeredAt,
      attempt.day,
    ],
  );
}

/** Returns totals over all banks from firstDay to lastDay inclusive. Days without attempts are absent. */
export function listDailyTotals(reader: RowReader, firstDay: string, lastDay: string): Promise<DailyTotal[]> {
  return reader.readRows<DailyTotal>(
    `SELECT day, sum(answer_count) AS answerCount, sum(correct_count) AS correctCount
     FROM daily_totals WHERE day BETWEEN ? AND ? GROUP BY day`,
    [firstDay, lastDay],
  );
}
