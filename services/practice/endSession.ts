import type { ServiceContext } from '@/services/serviceContext';
import type { Transaction } from '@/services/storage/database';
import { deleteSessionOrder, listOutcomes } from '@/services/storage/sessionOrderRepository';
import { getSession, updateSessionState } from '@/services/storage/sessionRepository';
import type { SessionSummary } from '@/types/session';

import { countOutcomes } from './countOutcomes';

/** Marks the session finished and deletes its order, which nothing reads afterwards. */
export async function closeSession(
  transaction: Transaction,
  sessionId: string,
  closedAt: number,
): Promise<void> {
  await updateSessionState(transaction, sessionId, 'finished', closedAt);
  await deleteSessionOrder(transaction, sessionId);
}

export function finishSession(
  { database, getCurrentTime }: ServiceContext,
  sessionId: string,
): Promise<SessionSummary> {
  return database.runTransaction(async (transaction) => {
    const { bankId, mode } = await getSession(transaction, sessionId);
    const outcomeCounts = countOutcomes(await listOutcomes(transaction, sessionId));
    await closeSession(transaction, sessionId, getCurrentTime());
    return { bankId, mode, outcomeCounts };
  });
}

export function pauseSession({ database, getCurrentTime }: ServiceContext, sessionId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { state } = await getSession(transaction, sessionId);
    if (state === 'active') await updateSessionState(transaction, sessionId, 'paused', getCurrentTime());
  });
}
