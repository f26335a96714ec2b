import type { ServiceContext } from '@/services/serviceContext';
import { getSessionQuestion } from '@/services/storage/sessionOrderRepository';
import { updateSessionIndex } from '@/services/storage/sessionRepository';
import { isDiskFullError } from '@/services/storage/storageErrors';
import type { SessionQuestion } from '@/types/session';

/** Stores questionIndex as the session's position and returns the question there. */
export async function moveToQuestion(
  { database, getCurrentTime }: ServiceContext,
  sessionId: string,
  questionIndex: number,
): Promise<SessionQuestion> {
  try {
    await database.runTransaction((transaction) =>
      updateSessionIndex(transaction, sessionId, questionIndex, getCurrentTime()),
    );
  } catch (error) {
    // The user can still review on a full disk. Continue then starts from the last stored position.
    if (!isDiskFullError(error)) throw error;
  }
  return getSessionQuestion(database, sessionId, questionIndex);
}
