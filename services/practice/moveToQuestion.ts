import type { ServiceContext } from '@/services/serviceContext';
import { getSessionQuestion } from '@/services/storage/sessionOrderRepository';
import { updateSessionIndex } from '@/services/storage/sessionRepository';
import type { SessionQuestion } from '@/types/session';

/** Stores questionIndex as the session's position and returns the question there. */
export function moveToQuestion(
  { database, getCurrentTime }: ServiceContext,
  sessionId: string,
  questionIndex: number,
): Promise<SessionQuestion> {
  return database.runTransaction(async (transaction) => {
    await updateSessionIndex(transaction, sessionId, questionIndex, getCurrentTime());
    return getSessionQuestion(transaction, sessionId, questionIndex);
  });
}
