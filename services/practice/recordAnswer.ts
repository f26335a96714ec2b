import type { ServiceContext } from '@/services/serviceContext';
import { insertAttempt } from '@/services/storage/attemptRepository';
import type { Transaction } from '@/services/storage/database';
import { deleteMistakeEntry, upsertMistakeEntry } from '@/services/storage/mistakeRepository';
import { getSessionQuestion } from '@/services/storage/sessionOrderRepository';
import { updateSessionIndex } from '@/services/storage/sessionRepository';
import type { MistakeChange } from '@/types/mistake';
import type { Question } from '@/types/question';
import type { SessionQuestion } from '@/types/session';
import { formatLocalDay } from '@/utils/localDay';

import { isAnswerCorrect, mapToOptionIndexes } from './grading';

export interface RecordedAnswer {
  sessionQuestion: SessionQuestion;
  mistakeChange: MistakeChange;
}

async function updateMistakeBook(
  transaction: Transaction,
  { id: questionId, bankId }: Question,
  isCorrect: boolean,
  answeredAt: number,
): Promise<MistakeChange> {
  if (isCorrect) {
    const hadEntry = await deleteMistakeEntry(transaction, questionId);
    return hadEntry ? 'removed' : 'none';
  }
  const wrongCount = await upsertMistakeEntry(transaction, { questionId, bankId, addedAt: answeredAt });
  return wrongCount === 1 ? 'added' : 'incremented';
}

/**
 * Grades displayIndexes and writes the attempt, the mistake change and Session.index in one transaction.
 * A question that this session has already answered is returned unchanged.
 */
export function recordAnswer(
  { database, getCurrentTime }: ServiceContext,
  sessionId: string,
  questionIndex: number,
  displayIndexes: number[],
): Promise<RecordedAnswer> {
  return database.runTransaction(async (transaction) => {
    const sessionQuestion = await getSessionQuestion(transaction, sessionId, questionIndex);
    if (sessionQuestion.attempt) return { sessionQuestion, mistakeChange: 'none' };

    const { question, optionOrder } = sessionQuestion;
    const chosen = mapToOptionIndexes(displayIndexes, optionOrder);
    const isCorrect = isAnswerCorrect(chosen, question.correct);
    const attempt = { chosen, isCorrect, questionRevision: question.revision };
    const answeredAt = getCurrentTime();
    await insertAttempt(transaction, {
      ...attempt,
      questionId: question.id,
      bankId: question.bankId,
      sessionId,
      answeredAt,
      day: formatLocalDay(answeredAt),
    });
    const mistakeChange = await updateMistakeBook(transaction, question, isCorrect, answeredAt);
    await updateSessionIndex(transaction, sessionId, questionIndex, answeredAt);
    return { sessionQuestion: { ...sessionQuestion, attempt }, mistakeChange };
  });
}
