import type { ServiceContext } from '@/services/serviceContext';
import { listOptionCounts } from '@/services/storage/questionRepository';
import { insertSessionOrder } from '@/services/storage/sessionOrderRepository';
import { findOpenSession, insertSession } from '@/services/storage/sessionRepository';
import type { PracticeMode, SessionScope } from '@/types/session';

import { shuffleOptionIndexes } from './createOptionOrder';
import { createSeededRandom } from './createSeededRandom';
import { closeSession } from './endSession';
import { shuffleItems } from './shuffleItems';

/** Replaces the bank's open session with a new one and stores its whole order. Returns the session id. */
export function startSession(
  { database, createSeed, getCurrentTime }: ServiceContext,
  bankId: string,
  mode: PracticeMode,
  scope: SessionScope = 'all',
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const questions = await listOptionCounts(transaction, bankId, mode === 'mistakes' ? 'mistakes' : scope);
    if (questions.length === 0) {
      throw new Error(`bankId=${bankId} has no questions for mode=${mode} and scope=${scope}`);
    }
    const getRandomValue = createSeededRandom(createSeed());
    const isShuffled = mode === 'shuffled';
    const orderedQuestions = isShuffled ? shuffleItems(questions, getRandomValue) : questions;
    const entries = orderedQuestions.map(({ questionId, optionCount, movableCount }) => ({
      questionId,
      optionOrder: shuffleOptionIndexes(optionCount, isShuffled ? movableCount : 0, getRandomValue),
    }));

    const openSession = await findOpenSession(transaction, bankId);
    if (openSession) await closeSession(transaction, openSession.id, getCurrentTime());
    const sessionId = await insertSession(transaction, bankId, mode, getCurrentTime());
    await insertSessionOrder(transaction, sessionId, entries);
    return sessionId;
  });
}
